import type { Feature } from '@core/routes';

import type { settingsRoutes } from './routes';
import { DeletionScreen } from './screens/DeletionScreen';
import { DetailsScreen } from './screens/DetailsScreen';
import { ExportScreen } from './screens/ExportScreen';
import { OwnProfileScreen } from './screens/OwnProfileScreen';
import { PasswordScreen } from './screens/PasswordScreen';

export const settingsFeature: Feature<typeof settingsRoutes> = {
  screens: {
    Profile: OwnProfileScreen,
    EditProfile: DetailsScreen,
    ChangePassword: PasswordScreen,
    ExportData: ExportScreen,
    DeleteAccount: DeletionScreen,
  },
};
