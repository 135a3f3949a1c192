import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { availabilityRoutes } from './routes';

export const availabilityFeature: Feature<typeof availabilityRoutes> = {
  screens: { NetworkingMode: Unbuilt },
};
