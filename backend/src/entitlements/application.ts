import { and, eq, gt, lte, type SQL } from 'drizzle-orm';

import { members } from '../platform/tables/members';
import { entitlements } from '../platform/tables/premium';
import type { Reading } from '../platform/work';

/** The one rule for who is Premium: their entitlement has not ended. Null if they never had one. */
export const entitledAt = (now: Date | SQL) => gt(members.premiumUntil, now);

/** Who was Premium at an earlier time, whatever has begun or ended since. */
export const wasEntitledAt = (then: SQL) => and(lte(members.premiumSince, then), entitledAt(then));

/** A member's entitlement, ended or not. */
export async function entitlementOf({ db, now }: Reading, memberId: string) {
  const { source, trialUsed } = entitlements;
  const active = entitledAt(now).mapWith(Boolean);
  const [found] = await db
    .select({ source, trialUsed, active, endsAt: members.premiumUntil })
    .from(entitlements)
    .innerJoin(members, eq(members.id, entitlements.memberId))
    .where(eq(entitlements.memberId, memberId));
  return found?.endsAt ? { ...found, endsAt: found.endsAt } : undefined;
}

export async function isPremium({ db, now }: Reading, memberId: string): Promise<boolean> {
  return (await db.$count(members, and(eq(members.id, memberId), entitledAt(now)))) > 0;
}
