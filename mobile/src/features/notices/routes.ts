import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    NoticeSettings: undefined;
  }
}

export const noticesRoutes = {
  NoticeSettings: { path: 'settings/notifications', title: 'Notifications' },
} satisfies RouteTable;
