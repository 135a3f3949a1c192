import type { Feature } from '@core/routes';

import type { accountRoutes } from './routes';
import { JoinScreen } from './screens/JoinScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { ResetRequestScreen } from './screens/ResetRequestScreen';
import { RulesScreen } from './screens/RulesScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SuspendedScreen } from './screens/SuspendedScreen';

export const accountFeature: Feature<typeof accountRoutes> = {
  screens: {
    SignIn: SignInScreen,
    SignUp: JoinScreen,
    ForgotPassword: ResetRequestScreen,
    ResetPassword: NewPasswordScreen,
    Rules: RulesScreen,
    Suspended: SuspendedScreen,
  },
};
