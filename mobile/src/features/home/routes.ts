import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Muted: undefined;
  }
}

export const homeRoutes = {
  Home: { path: '', title: 'Home' },
  Muted: { path: 'settings/muted', title: 'Muted' },
} satisfies RouteTable;
