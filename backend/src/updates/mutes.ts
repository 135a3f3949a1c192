import type { Page, PageQuery } from '@intro-network/contracts/common';
import type { MutedMember } from '@intro-network/contracts/feed';
import { and, eq, sql } from 'drizzle-orm';

import { faceColumns, requireCard, toFace, visibleTo } from '../members/cards';
import { byName } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { Refusal } from '../platform/refusal';
import { members } from '../platform/tables/members';
import { mutes } from '../platform/tables/updates';
import type { ReadingAs, WorkAs } from '../platform/work';
import { lockMembers } from '../relations/application';
import type { MemberRef } from '../relations/conditions';

export const notMutedBy = (reader: MemberRef, author: MemberRef) => sql<boolean>`not exists (
  select from ${mutes} where ${mutes.memberId} = ${reader} and ${mutes.mutedId} = ${author})`;

/** Only the caller's own devices hear of a mute. */
export async function mute(work: WorkAs, mutedId: string) {
  const { db, now, viewerId } = work;
  if (mutedId === viewerId) throw new Refusal('invalid', 'You cannot mute yourself.');
  await lockMembers(work, [viewerId, mutedId]);
  await requireCard(work, mutedId);
  await db
    .insert(mutes)
    .values({ memberId: viewerId, mutedId, createdAt: now })
    .onConflictDoNothing();
  work.announce([viewerId], { topic: 'mute', id: mutedId });
  return {};
}

export async function unmute({ db, viewerId, announce }: WorkAs, mutedId: string) {
  await db.delete(mutes).where(and(eq(mutes.memberId, viewerId), eq(mutes.mutedId, mutedId)));
  announce([viewerId], { topic: 'mute', id: mutedId });
  return {};
}

export async function listMuted(
  { db, viewerId }: ReadingAs,
  { cursor, limit }: PageQuery,
): Promise<Page<MutedMember>> {
  const { orderBy, resume, keyOf } = byName(cursor);
  const rows = await db
    .select({ ...faceColumns, headline: members.headline })
    .from(mutes)
    .innerJoin(members, eq(members.id, mutes.mutedId))
    .where(and(eq(mutes.memberId, viewerId), visibleTo(viewerId), resume))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, row => ({ ...toFace(row), headline: row.headline }));
}
