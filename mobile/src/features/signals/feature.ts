import type { Feature } from '@core/routes';

import { CacheScrubber } from './components/CacheScrubber';
import type { signalsRoutes } from './routes';
import { NeedMetScreen } from './screens/NeedMetScreen';
import { FirstProfileScreen } from './screens/FirstProfileScreen';
import { SignalEditorScreen } from './screens/SignalEditorScreen';

export const signalsFeature: Feature<typeof signalsRoutes> = {
  screens: {
    Onboarding: FirstProfileScreen,
    SignalEditor: SignalEditorScreen,
    NeedMet: NeedMetScreen,
  },
  Background: CacheScrubber,
};
