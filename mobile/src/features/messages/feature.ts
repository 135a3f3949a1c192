import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { messagesRoutes } from './routes';

export const messagesFeature: Feature<typeof messagesRoutes> = {
  screens: { Messages: Unbuilt, Thread: Unbuilt },
};
