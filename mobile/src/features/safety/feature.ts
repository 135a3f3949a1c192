import type { Feature } from '@core/routes';

import type { safetyRoutes } from './routes';
import { BlockedScreen } from './screens/BlockedScreen';
import { MemberSafetySheet } from './screens/MemberSafetySheet';
import { ReportScreen } from './screens/ReportScreen';

export const safetyFeature: Feature<typeof safetyRoutes> = {
  screens: { MemberSafety: MemberSafetySheet, Report: ReportScreen, Blocked: BlockedScreen },
};
