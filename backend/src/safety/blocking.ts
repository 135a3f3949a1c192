import type { Page, PageQuery } from '@intro-network/contracts/common';
import type { BlockedMember } from '@intro-network/contracts/safety';
import { and, eq } from 'drizzle-orm';

import { byTime } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { members } from '../platform/tables/members';
import { blocks } from '../platform/tables/relations';
import type { ReadingAs, WorkAs } from '../platform/work';
import { areConnected, block, disconnect, lockMembers } from '../relations/application';
import { requireKnown } from './known';

/** Does nothing for a pair who are not connected, so it cannot close their open requests. */
export async function endConnection(work: WorkAs, otherId: string) {
  await lockMembers(work, [work.viewerId, otherId]);
  if (await areConnected(work, work.viewerId, otherId)) await disconnect(work, otherId);
  return {};
}

export async function blockMember(work: WorkAs, otherId: string) {
  await lockMembers(work, [work.viewerId, otherId]);
  await requireKnown(work, otherId, 'block');
  await block(work, otherId);
  return {};
}

export async function listBlocked(
  { db, viewerId }: ReadingAs,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedMember>> {
  const { orderBy, resume, keyOf } = byTime(cursor, blocks.createdAt, blocks.blockedId);
  const rows = await db
    .select({ id: members.id, name: members.name, at: blocks.createdAt })
    .from(blocks)
    .innerJoin(members, eq(members.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, viewerId), resume))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, ({ at, ...member }) => ({
    ...member,
    blockedAt: at.toISOString(),
  }));
}
