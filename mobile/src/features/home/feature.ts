import type { Feature } from '@core/routes';

import { CaughtUpKeeper, useHasUnseen } from './hooks/useCaughtUp';
import type { homeRoutes } from './routes';
import { HomeScreen } from './screens/HomeScreen';
import { MutedScreen } from './screens/MutedScreen';

export const homeFeature: Feature<typeof homeRoutes> = {
  screens: { Home: HomeScreen, Muted: MutedScreen },
  useDot: useHasUnseen,
  Background: CaughtUpKeeper,
};
