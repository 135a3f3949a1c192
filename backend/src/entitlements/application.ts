import { and, eq, gt, lte, type Placeholder } from 'drizzle-orm';

import { entitlements } from '../platform/tables/premium';
import type { Reading } from '../platform/work';

/** The one rule for who is Premium: their entitlement has not ended. */
export const entitledAt = (now: Date | Placeholder) => gt(entitlements.endsAt, now);

/** Who was Premium at an earlier time, whatever has begun or ended since. */
export const wasEntitledAt = (then: Placeholder) =>
  and(lte(entitlements.startedAt, then), entitledAt(then));

/** A member's entitlement, ended or not. */
export async function entitlementOf({ db, now }: Reading, memberId: string) {
  const { source, endsAt, trialUsed } = entitlements;
  const [entitlement] = await db
    .select({ source, endsAt, trialUsed, active: entitledAt(now).mapWith(Boolean) })
    .from(entitlements)
    .where(eq(entitlements.memberId, memberId));
  return entitlement;
}

export async function isPremium(reading: Reading, memberId: string): Promise<boolean> {
  return (await entitlementOf(reading, memberId))?.active ?? false;
}
