import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { introsRoutes } from './routes';

export const introsFeature: Feature<typeof introsRoutes> = {
  screens: { Intros: Unbuilt, RequestComposer: Unbuilt, AskIntro: Unbuilt, MakeIntro: Unbuilt },
};
