import type { Feature } from '@core/routes';

import { NoticeBanner } from './components/NoticeBanner';
import type { noticesRoutes } from './routes';
import { NoticeSettingsScreen } from './screens/NoticeSettingsScreen';

export const noticesFeature: Feature<typeof noticesRoutes> = {
  screens: { NoticeSettings: NoticeSettingsScreen },
  Background: NoticeBanner,
};
