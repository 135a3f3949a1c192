import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { noticesRoutes } from './routes';

export const noticesFeature: Feature<typeof noticesRoutes> = {
  screens: { NoticeSettings: Unbuilt },
};
