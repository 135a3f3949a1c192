import { eq } from 'drizzle-orm';

import { members } from '../platform/tables/members';
import type { Work } from '../platform/work';
import { connectionIdsOf, lockMembers } from '../relations/application';
import { type Account, holdCheckedAccount } from './passwords';
import { forgetAttemptsOn } from './throttle';

/** Removes the member's row. Foreign keys take what they own and anonymise what they leave behind. */
export async function deleteAccount(work: Work, checked: Account | undefined) {
  const { memberId, email } = await holdCheckedAccount(work, checked, 'password');
  await lockMembers(work, [memberId]);

  work.announce(await connectionIdsOf(work, memberId), { topic: 'connection', id: memberId });
  await work.emit('memberLeaving', { memberId });
  await forgetAttemptsOn(work, email);
  await work.db.delete(members).where(eq(members.id, memberId));
  work.endSockets({ memberId });
  return {};
}
