import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Reading: undefined;
  }
}

export const readingRoutes = {
  Reading: {
    path: 'reading',
    title: 'Reading',
    stages: ['signedOut', 'onboarding', 'suspended', 'member'],
  },
} satisfies RouteTable;
