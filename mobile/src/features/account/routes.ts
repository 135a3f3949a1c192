import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    SignIn: undefined;
    SignUp: { code?: string } | undefined;
    Rules: undefined;
    Suspended: undefined;
  }
}

export const accountRoutes = {
  SignIn: { path: 'sign-in', title: 'Sign in', stages: ['signedOut'] },
  SignUp: { path: 'join/:code?', title: 'Create an account', stages: ['signedOut'] },
  Rules: {
    path: 'rules',
    title: 'Rules and privacy',
    stages: ['signedOut', 'onboarding', 'suspended', 'member'],
  },
  Suspended: { path: 'suspended', title: 'Account suspended', stages: ['suspended'] },
} satisfies RouteTable;
