import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { eventsRoutes } from './routes';

export const eventsFeature: Feature<typeof eventsRoutes> = {
  screens: { Events: Unbuilt },
};
