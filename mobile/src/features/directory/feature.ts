import type { Feature } from '@core/routes';

import type { directoryRoutes } from './routes';
import { DirectoryScreen } from './screens/DirectoryScreen';
import { MemberScreen } from './screens/MemberScreen';

export const directoryFeature: Feature<typeof directoryRoutes> = {
  screens: { Directory: DirectoryScreen, Member: MemberScreen },
};
