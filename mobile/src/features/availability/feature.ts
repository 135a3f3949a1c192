import type { Feature } from '@core/routes';

import type { availabilityRoutes } from './routes';
import { NetworkingSheet } from './screens/NetworkingSheet';

export const availabilityFeature: Feature<typeof availabilityRoutes> = {
  screens: { NetworkingMode: NetworkingSheet },
};
