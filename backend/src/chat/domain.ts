import type { ChatMessage } from '@intro-network/contracts/chat';
import { shorten } from '@intro-network/contracts/text';

import { Refusal } from '../platform/refusal';

const LAST_LINE_CHARACTERS = 80;

/** One answer for strangers, blocks and unknown members alike. */
export const notConnected = () =>
  new Refusal('refused', 'You can only message people you are connected to.');

export const toMessage = (row: Omit<ChatMessage, 'sentAt'> & { sentAt: Date }): ChatMessage => ({
  ...row,
  sentAt: row.sentAt.toISOString(),
});

/** The start of a message, on one line, for the list of conversations. */
export const lastLineOf = (text: string) =>
  shorten(text.replace(/\s+/g, ' '), LAST_LINE_CHARACTERS);
