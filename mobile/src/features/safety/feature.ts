import type { Feature } from '@core/routes';

import type { safetyRoutes } from './routes';
import { BlockedScreen } from './screens/BlockedScreen';
import { FileReportScreen } from './screens/FileReportScreen';
import { MemberSafetySheet } from './screens/MemberSafetySheet';

export const safetyFeature: Feature<typeof safetyRoutes> = {
  screens: { MemberSafety: MemberSafetySheet, Report: FileReportScreen, Blocked: BlockedScreen },
};
