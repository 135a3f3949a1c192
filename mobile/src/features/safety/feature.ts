import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { safetyRoutes } from './routes';

export const safetyFeature: Feature<typeof safetyRoutes> = {
  screens: { MemberSafety: Unbuilt, Report: Unbuilt, Blocked: Unbuilt },
};
