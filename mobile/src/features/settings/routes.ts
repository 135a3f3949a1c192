import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Profile: undefined;
    EditProfile: undefined;
    ChangePassword: undefined;
    ExportData: undefined;
    DeleteAccount: undefined;
  }
}

const stages = ['onboarding', 'suspended', 'member'] as const;

export const settingsRoutes = {
  Profile: { path: 'profile', title: 'Profile' },
  EditProfile: { path: 'profile/edit', title: 'Edit profile' },
  ChangePassword: { path: 'settings/password', title: 'Change password', stages },
  ExportData: { path: 'settings/export', title: 'Export my data', stages },
  DeleteAccount: { path: 'settings/delete', title: 'Delete account', stages },
} satisfies RouteTable;
