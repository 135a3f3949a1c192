import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { settingsRoutes } from './routes';

export const settingsFeature: Feature<typeof settingsRoutes> = {
  screens: {
    Profile: Unbuilt,
    EditProfile: Unbuilt,
    ChangePassword: Unbuilt,
    ExportData: Unbuilt,
    DeleteAccount: Unbuilt,
  },
};
