import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Event: { id: string };
    Pass: { id: string };
    Door: { id: string };
    GuestList: { id: string };
    Room: { id: string };
    SubmitEvent: undefined;
    Submissions: undefined;
  }
}

export const eventsRoutes = {
  Events: { path: 'events', title: 'Events' },
  SubmitEvent: { path: 'events/new', title: 'Submit event' },
  Submissions: { path: 'events/submitted', title: 'Your submissions' },
  Event: { path: 'events/:id', title: 'Event' },
  Pass: { path: 'events/:id/pass', title: 'Event pass' },
  Door: { path: 'events/:id/door', title: 'Door scanner' },
  GuestList: { path: 'events/:id/guests', title: 'Check in by name' },
  Room: { path: 'events/:id/room', title: 'In the room' },
} satisfies RouteTable;
