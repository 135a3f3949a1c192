import { chatApi } from '@intro-network/contracts/chat';

import { useRead } from '@core/api/reads';
import type { Feature } from '@core/routes';

import type { messagesRoutes } from './routes';
import { ConversationsScreen } from './screens/ConversationsScreen';
import { ThreadScreen } from './screens/ThreadScreen';

export const messagesFeature: Feature<typeof messagesRoutes> = {
  screens: { Messages: ConversationsScreen, Thread: ThreadScreen },
  useDot: () => useRead(chatApi.unread, {}).data?.unread ?? false,
};
