import type { SignalKind } from '@intro-network/contracts/signals';

import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Thread: { id: string; quote?: SignalKind };
  }
}

export const messagesRoutes = {
  Messages: { path: 'messages', title: 'Messages' },
  Thread: { path: 'messages/:id', title: 'Conversation' },
} satisfies RouteTable;
