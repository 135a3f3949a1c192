import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { homeRoutes } from './routes';
import { HomeScreen } from './screens/HomeScreen';

export const homeFeature: Feature<typeof homeRoutes> = {
  screens: { Home: HomeScreen, Muted: Unbuilt },
};
