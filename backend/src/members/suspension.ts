import { eq } from 'drizzle-orm';

import { members } from '../platform/tables/members';
import type { Work } from '../platform/work';
import { connectionIdsOf } from '../relations/application';

/** Takes a member out of every list, or puts them back with their connections as they were. */
export async function storeSuspension(work: Work, memberId: string, suspendedAt: Date | null) {
  await work.db.update(members).set({ suspendedAt }).where(eq(members.id, memberId));
  work.announce([memberId], { topic: 'me', id: memberId });
  work.announce(await connectionIdsOf(work, memberId), { topic: 'connection', id: memberId });
}
