import type { SignalKind } from '@intro-network/contracts/signals';

import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    RequestComposer: { memberId: string };
    Request: { id: string };
    AskIntro: { personId: string; introducerId?: string };
    MakeIntro: { personId?: string; signal?: SignalKind } | undefined;
    Intro: { id: string };
    FulfilAsk: { id: string };
  }
}

export const introsRoutes = {
  Intros: { path: 'intros', title: 'Intros' },
  RequestComposer: { path: 'members/:memberId/connect', title: 'Ask to connect' },
  Request: { path: 'requests/:id', title: 'Request to connect' },
  AskIntro: { path: 'members/:personId/ask', title: 'Ask for an intro' },
  MakeIntro: { path: 'intros/new', title: 'Make an intro' },
  Intro: { path: 'intros/:id', title: 'Introduction' },
  FulfilAsk: { path: 'intros/:id/make', title: 'Make the intro' },
} satisfies RouteTable;
