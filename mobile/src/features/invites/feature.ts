import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { invitesRoutes } from './routes';

export const invitesFeature: Feature<typeof invitesRoutes> = {
  screens: { Invite: Unbuilt },
};
