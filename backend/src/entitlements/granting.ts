import { entitlements } from '../platform/tables/premium';
import type { Work } from '../platform/work';

/** Sets when a member's Premium ends, and where it came from. */
export async function setEntitlement(work: Work, entitlement: typeof entitlements.$inferInsert) {
  await work.db
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({ target: entitlements.memberId, set: entitlement });
  work.announce([entitlement.memberId], { topic: 'me', id: entitlement.memberId });
}
