import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Paywall: undefined;
    Viewers: undefined;
  }
}

export const premiumRoutes = {
  Paywall: { path: 'premium', title: 'Premium' },
  Viewers: { path: 'viewers', title: 'Who viewed you' },
} satisfies RouteTable;
