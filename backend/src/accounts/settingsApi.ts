import { accountSettingsApi } from '@intro-network/contracts/accountSettings';

import { createMailer } from '../platform/mail';
import type { Platform } from '../platform/platform';
import { exportData } from './dataExport';
import { deleteAccount } from './deletion';
import { changePassword } from './passwordChange';
import { forgetExpiredLinks, mailResetLink, prepareReset, resetPassword } from './passwordReset';
import { checkOwnPassword, hashPassword } from './passwords';
import { loadRules } from './rules';
import { spendAttempt } from './throttle';

export function mountAccountSettings(platform: Platform) {
  const { serve, addChore, origin, settings } = platform;
  const mailer = createMailer(platform);
  const sections = loadRules(settings.RULES_FILE);

  serve(accountSettingsApi.changePassword, {
    prepare: async (reading, { body }) => ({
      checked: await checkOwnPassword(reading, body.currentPassword),
      passwordHash: await hashPassword(body.newPassword),
    }),
    run: (work, _, prepared) => changePassword(work, prepared),
  });
  serve(accountSettingsApi.requestReset, {
    prepare: (reading, { body }) => spendAttempt(reading, 'reset', body.email),
    async run(work, { body }) {
      if (mailer) await mailResetLink(work, mailer, body.email, origin());
      return { linkFrom: mailer ? 'email' : 'operator' } as const;
    },
  });
  serve(accountSettingsApi.resetPassword, {
    prepare: (reading, { body }) => prepareReset(reading, body.token, body.password),
    run: (work, { body }, passwordHash) => resetPassword(work, body.token, passwordHash),
  });
  serve(accountSettingsApi.exportData, exportData);
  serve(accountSettingsApi.deleteAccount, {
    prepare: (reading, { body }) => checkOwnPassword(reading, body.password),
    run: (work, _, checked) => deleteAccount(work, checked),
  });
  serve(accountSettingsApi.rules, () => Promise.resolve({ sections }));

  addChore(forgetExpiredLinks);
}
