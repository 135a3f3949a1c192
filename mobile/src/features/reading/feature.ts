import type { Feature } from '@core/routes';

import type { readingRoutes } from './routes';
import { ReadingScreen } from './screens/ReadingScreen';

export const readingFeature: Feature<typeof readingRoutes> = {
  screens: { Reading: ReadingScreen },
};
