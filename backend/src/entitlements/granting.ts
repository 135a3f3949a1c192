import { sql } from 'drizzle-orm';

import { entitlements } from '../platform/tables/premium';
import type { Work } from '../platform/work';
import { entitledAt } from './application';

type Grant = Omit<typeof entitlements.$inferInsert, 'startedAt'>;

/** Sets when a member's Premium ends, and where it came from. */
export async function setEntitlement(work: Work, grant: Grant) {
  const startedAt = sql`case when ${entitledAt(work.now)}
    then ${entitlements.startedAt} else excluded.started_at end`;
  await work.db
    .insert(entitlements)
    .values({ ...grant, startedAt: work.now })
    .onConflictDoUpdate({ target: entitlements.memberId, set: { ...grant, startedAt } });
  work.announce([grant.memberId], { topic: 'me', id: grant.memberId });
}
