import { createContext } from 'react';

import type { Chat } from './chat';
import { socketChat } from './socketChat';

/** The chat that screens use. A screen test provides the in-process one instead. */
export const ChatSource = createContext<Chat>(socketChat);
