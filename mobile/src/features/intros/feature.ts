import type { Feature } from '@core/routes';
import { ConnectionKeeper } from '@shared/members/savedConnections';

import { useAnythingAwaiting } from './hooks/useSection';
import type { introsRoutes } from './routes';
import { AskIntroScreen } from './screens/AskIntroScreen';
import { FulfilAskScreen } from './screens/FulfilAskScreen';
import { IntrosScreen } from './screens/IntrosScreen';
import { IntroScreen, RequestScreen } from './screens/ItemScreens';
import { MakeIntroScreen } from './screens/MakeIntroScreen';
import { RequestComposerScreen } from './screens/RequestComposerScreen';

export const introsFeature: Feature<typeof introsRoutes> = {
  screens: {
    Intros: IntrosScreen,
    RequestComposer: RequestComposerScreen,
    Request: RequestScreen,
    AskIntro: AskIntroScreen,
    MakeIntro: MakeIntroScreen,
    Intro: IntroScreen,
    FulfilAsk: FulfilAskScreen,
  },
  useDot: useAnythingAwaiting,
  Background: ConnectionKeeper,
};
