import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { signalsRoutes } from './routes';

export const signalsFeature: Feature<typeof signalsRoutes> = {
  screens: { Onboarding: Unbuilt, SignalEditor: Unbuilt },
};
