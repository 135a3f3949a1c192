import type { RouteInfo, Stage, TabName } from '@core/routes';

import { accountRoutes } from '../features/account/routes';
import { availabilityRoutes } from '../features/availability/routes';
import { directoryRoutes } from '../features/directory/routes';
import { eventsRoutes } from '../features/events/routes';
import { homeRoutes } from '../features/home/routes';
import { introsRoutes } from '../features/intros/routes';
import { invitesRoutes } from '../features/invites/routes';
import { messagesRoutes } from '../features/messages/routes';
import { notesRoutes } from '../features/notes/routes';
import { noticesRoutes } from '../features/notices/routes';
import { premiumRoutes } from '../features/premium/routes';
import { readingRoutes } from '../features/reading/routes';
import { safetyRoutes } from '../features/safety/routes';
import { settingsRoutes } from '../features/settings/routes';
import { signalsRoutes } from '../features/signals/routes';

/** Every screen and sheet. It is plain data, so that the readability sweep can read it too. */
export const ROUTES: Record<string, RouteInfo> = {
  ...accountRoutes,
  ...availabilityRoutes,
  ...directoryRoutes,
  ...eventsRoutes,
  ...homeRoutes,
  ...introsRoutes,
  ...invitesRoutes,
  ...messagesRoutes,
  ...notesRoutes,
  ...noticesRoutes,
  ...premiumRoutes,
  ...readingRoutes,
  ...safetyRoutes,
  ...settingsRoutes,
  ...signalsRoutes,
};

export const TAB_NAMES: TabName[] = ['Home', 'Directory', 'Intros', 'Messages', 'Events'];

export const FIRST_ROUTE: Record<Stage, string> = {
  signedOut: 'SignIn',
  onboarding: 'Onboarding',
  suspended: 'Suspended',
  member: 'Tabs',
};

/** The routes that the stack holds at a stage, starting with its first. */
export function stackRoutesOf(stage: Stage): string[] {
  const open = Object.entries(ROUTES)
    .filter(
      ([name, { stages = ['member'] }]) =>
        stages.includes(stage) && !TAB_NAMES.includes(name as TabName),
    )
    .map(([name]) => name);
  return [...new Set([FIRST_ROUTE[stage], ...open])];
}
