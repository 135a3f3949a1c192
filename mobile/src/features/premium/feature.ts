import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { premiumRoutes } from './routes';

export const premiumFeature: Feature<typeof premiumRoutes> = {
  screens: { Paywall: Unbuilt, Viewers: Unbuilt },
};
