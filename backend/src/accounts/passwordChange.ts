import type { Work } from '../platform/work';
import { type Account, holdCheckedAccount, storePassword } from './passwords';
import { endSessions } from './sessions';

/** Sets a new password and signs out every device but the caller's. */
export async function changePassword(
  work: Work & { sessionId: string },
  { checked, passwordHash }: { checked: Account | undefined; passwordHash: string },
) {
  const { memberId } = await holdCheckedAccount(work, checked, 'currentPassword');
  await storePassword(work, memberId, passwordHash);
  await endSessions(work, memberId, work.sessionId);
  return {};
}
