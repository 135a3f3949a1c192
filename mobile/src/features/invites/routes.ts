import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Invite: undefined;
  }
}

export const invitesRoutes = {
  Invite: { path: 'invite', title: 'Invite someone', sheet: true },
} satisfies RouteTable;
