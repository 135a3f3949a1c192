import { eq, sql } from 'drizzle-orm';

import { members } from '../platform/tables/members';
import { entitlements } from '../platform/tables/premium';
import type { Work } from '../platform/work';
import { entitledAt } from './application';

type Grant = typeof entitlements.$inferInsert & { endsAt: Date };

/** Sets when a member's Premium ends, and where it came from. */
export async function setEntitlement({ db, now, announce }: Work, { endsAt, ...terms }: Grant) {
  const premiumSince = sql`case when ${entitledAt(now)}
    then ${members.premiumSince} else ${now.toISOString()} end`;
  await db
    .update(members)
    .set({ premiumSince, premiumUntil: endsAt })
    .where(eq(members.id, terms.memberId));
  await db
    .insert(entitlements)
    .values(terms)
    .onConflictDoUpdate({ target: entitlements.memberId, set: terms });
  announce([terms.memberId], { topic: 'me', id: terms.memberId });
}
