import type { RouteTable } from '@core/routes';

export const eventsRoutes = {
  Events: { path: 'events', title: 'Events' },
} satisfies RouteTable;
