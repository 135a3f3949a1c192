import { accountsApi } from '@intro-network/contracts/accounts';

import type { Platform } from '../platform/platform';
import { checkPassword, hashPassword } from './passwords';
import { forgetEndedSessions, signIn, signOut, signUp } from './sessions';
import { forgetOldAttempts } from './throttle';

export function mountAccounts({ serve, addChore }: Platform) {
  serve(accountsApi.signUp, {
    prepare: (_, { body }) => hashPassword(body.password),
    run: (work, { body }, passwordHash) => signUp(work, body, passwordHash),
  });
  serve(accountsApi.signIn, {
    prepare: (reading, { body }) => checkPassword(reading, body),
    run: (work, { body }, account) => signIn(work, account, body.inviteCode),
  });
  serve(accountsApi.signOut, signOut);
  serve(accountsApi.revoke, (work, { params }) => signOut({ ...work, sessionId: params.id }));

  addChore(forgetOldAttempts);
  addChore(forgetEndedSessions);
}
