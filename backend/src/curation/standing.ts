import type { Page } from '@intro-network/contracts/common';
import type { MemberStanding, StandingQuery } from '@intro-network/contracts/curation';
import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';

import { entitledAt } from '../entitlements/application';
import { matchesDetails } from '../members/searchIndex';
import { byName } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { curators } from '../platform/tables/curation';
import { members } from '../platform/tables/members';
import type { Reading, Work } from '../platform/work';

/** Unlisted and blocked members too. An account with no name yet shows only if it is a curator's. */
export async function findMembers(
  { db, now }: Reading,
  { q, only, cursor, limit }: StandingQuery,
): Promise<Page<MemberStanding>> {
  const { orderBy, resume, keyOf } = byName(cursor);
  const filters = {
    curators: isNotNull(curators.memberId),
    suspended: isNotNull(members.suspendedAt),
    premium: entitledAt(now),
  };
  const rows = await db
    .select({
      id: members.id,
      name: members.name,
      headline: members.headline,
      profileComplete: members.profileComplete,
      suspended: filters.suspended.mapWith(Boolean),
      isCurator: filters.curators.mapWith(Boolean),
      joinedAt: members.createdAt,
      premiumUntil:
        sql<Date | null>`case when ${filters.premium} then ${members.premiumUntil} end`.mapWith(
          members.premiumUntil,
        ),
    })
    .from(members)
    .leftJoin(curators, eq(curators.memberId, members.id))
    .where(
      and(
        only ? filters[only] : or(ne(members.name, ''), filters.curators),
        q ? matchesDetails(q) : undefined,
        resume,
      ),
    )
    .orderBy(...orderBy)
    .limit(limit + 1);

  return toPage(rows, limit, keyOf, row => ({
    ...row,
    joinedAt: row.joinedAt.toISOString(),
    premiumUntil: row.premiumUntil?.toISOString() ?? null,
  }));
}

/** Locks the member whom a curator is acting on. */
export async function holdMember({ db }: Work, memberId: string) {
  const [member] = await db
    .select({ suspendedAt: members.suspendedAt })
    .from(members)
    .where(eq(members.id, memberId))
    .for('no key update');
  if (!member) throw notFound('member');
  return { suspended: member.suspendedAt !== null };
}
