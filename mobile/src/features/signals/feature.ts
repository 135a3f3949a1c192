import type { Feature } from '@core/routes';

import { CacheScrubber } from './components/CacheScrubber';
import type { signalsRoutes } from './routes';
import { NeedMetScreen } from './screens/NeedMetScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { SignalEditorScreen } from './screens/SignalEditorScreen';

export const signalsFeature: Feature<typeof signalsRoutes> = {
  screens: {
    Onboarding: OnboardingScreen,
    SignalEditor: SignalEditorScreen,
    NeedMet: NeedMetScreen,
  },
  Background: CacheScrubber,
};
