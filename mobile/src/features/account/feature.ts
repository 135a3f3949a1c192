import type { Feature } from '@core/routes';

import type { accountRoutes } from './routes';
import { ResetRequestScreen } from './screens/ResetRequestScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { RulesScreen } from './screens/RulesScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { SuspendedScreen } from './screens/SuspendedScreen';

export const accountFeature: Feature<typeof accountRoutes> = {
  screens: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    ForgotPassword: ResetRequestScreen,
    ResetPassword: NewPasswordScreen,
    Rules: RulesScreen,
    Suspended: SuspendedScreen,
  },
};
