import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    SignIn: { code?: string } | undefined;
    SignUp: { code?: string } | undefined;
    ForgotPassword: undefined;
    ResetPassword: { token?: string } | undefined;
    Rules: undefined;
    Suspended: undefined;
  }
}

const stages = ['signedOut', 'onboarding', 'suspended', 'member'] as const;

export const accountRoutes = {
  SignIn: { path: 'sign-in', title: 'Sign in', stages: ['signedOut'] },
  SignUp: { path: 'join/:code?', title: 'Join', stages },
  ForgotPassword: { path: 'forgot-password', title: 'Forgot your password?', stages },
  ResetPassword: { path: 'reset-password', title: 'Choose a new password', stages },
  Rules: { path: 'rules', title: 'Rules and privacy', stages },
  Suspended: { path: 'suspended', title: 'Account suspended', stages: ['suspended'] },
} satisfies RouteTable;
