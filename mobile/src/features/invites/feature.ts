import type { Feature } from '@core/routes';

import type { invitesRoutes } from './routes';
import { InviteSheet } from './screens/InviteSheet';

export const invitesFeature: Feature<typeof invitesRoutes> = {
  screens: { Invite: InviteSheet },
};
