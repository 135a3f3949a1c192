import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { directoryRoutes } from './routes';

export const directoryFeature: Feature<typeof directoryRoutes> = {
  screens: { Directory: Unbuilt, Member: Unbuilt },
};
