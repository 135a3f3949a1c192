import type { SignalKind } from '@intro-network/contracts/signals';

import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    MemberSafety: { memberId: string };
    Report: { memberId?: string; signal?: SignalKind; messageId?: string } | undefined;
    Blocked: undefined;
  }
}

export const safetyRoutes = {
  MemberSafety: { path: 'members/:memberId/safety', title: 'Safety', sheet: true },
  Report: { path: 'report', title: 'Report' },
  Blocked: { path: 'settings/blocked', title: 'Blocked' },
} satisfies RouteTable;
