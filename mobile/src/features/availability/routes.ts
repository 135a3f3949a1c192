import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    NetworkingMode: undefined;
  }
}

export const availabilityRoutes = {
  NetworkingMode: { path: 'networking-mode', title: 'Networking Mode', sheet: true },
} satisfies RouteTable;
