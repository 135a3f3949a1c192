import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { accountRoutes } from './routes';

export const accountFeature: Feature<typeof accountRoutes> = {
  screens: { SignIn: Unbuilt, SignUp: Unbuilt, Rules: Unbuilt, Suspended: Unbuilt },
};
