import { and, type SQL } from 'drizzle-orm';

import type { DomainEvents } from '../platform/domainEvents';
import {
  connectRequests,
  introOpenAt,
  intros,
  requestPendingAt,
} from '../platform/tables/introductions';
import type { Work } from '../platform/work';
import { lockMembers } from '../relations/application';
import { introInvolving, requestBetween, requestInvolving } from './conditions';
import { audienceOf, type StoredStatus } from './introRules';
import type { RequestRow } from './requestRules';

/** Closes the pending requests that match, and tells both sides with no notification. */
export async function closeRequests(
  work: Work,
  which: SQL | undefined,
  status: RequestRow['status'],
) {
  const closed = await work.db
    .update(connectRequests)
    .set({ status, respondedAt: work.now })
    .where(and(which, requestPendingAt(work.now)))
    .returning();
  for (const { id, fromId, toId } of closed)
    work.announce([fromId, toId], { topic: 'request', id });
}

/** Closes the open intros that match. Everyone gets the same change, whatever the cause. */
export async function closeIntros(
  work: Work,
  which: SQL | undefined,
  status: StoredStatus,
  withdrawnById?: string,
) {
  const closed = await work.db
    .update(intros)
    .set({ status, withdrawnById })
    .where(and(which, introOpenAt(work.now)))
    .returning();
  for (const intro of closed) work.announce(audienceOf(intro), { topic: 'intro', id: intro.id });
}

/** After a disconnection or a block, nothing that involves both people stays open. */
export async function closeForPair(work: Work, { memberId, otherId }: DomainEvents['pairParted']) {
  await closeRequests(work, requestBetween([memberId, otherId]), 'withdrawn');
  await closeIntros(work, and(introInvolving(memberId), introInvolving(otherId)), 'withdrawn');
}

export async function closeForMember(work: Work, { memberId }: { memberId: string }) {
  await lockMembers(work, [memberId]);
  await closeRequests(work, requestInvolving(memberId), 'withdrawn');
  await closeIntros(work, introInvolving(memberId), 'withdrawn');
}
