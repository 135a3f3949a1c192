import type { SignalKind } from '@intro-network/contracts/signals';

import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Onboarding: undefined;
    SignalEditor: { kind?: SignalKind } | undefined;
    NeedMet: undefined;
  }
}

export const signalsRoutes = {
  Onboarding: { path: 'welcome', title: 'Your profile', stages: ['onboarding'] },
  SignalEditor: { path: 'signals', title: 'Your signals' },
  NeedMet: { path: 'signals/need-met', title: 'Need met' },
} satisfies RouteTable;
