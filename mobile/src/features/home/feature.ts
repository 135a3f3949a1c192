import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { homeRoutes } from './routes';

export const homeFeature: Feature<typeof homeRoutes> = {
  screens: { Home: Unbuilt, Muted: Unbuilt },
};
