import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Profile: undefined;
  }
}

export const settingsRoutes = {
  Profile: { path: 'profile', title: 'Profile' },
} satisfies RouteTable;
