import type { Page, PageQuery } from '@intro-network/contracts/common';
import type { LoggedAction } from '@intro-network/contracts/curation';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { byTime } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { curatorActions } from '../platform/tables/curation';
import { events } from '../platform/tables/events';
import { members } from '../platform/tables/members';
import type { Reading, WorkAs } from '../platform/work';

/** Logs what a curator did, such as `event.approved`, and to which member or record. */
export async function logCuratorAction(
  { db, now, viewerId }: WorkAs,
  action: string,
  about: { memberId?: string; recordId?: string },
) {
  await db.insert(curatorActions).values({ curatorId: viewerId, action, ...about, at: now });
}

const curator = alias(members, 'curator');

export async function readLog(
  { db }: Reading,
  { cursor, limit }: PageQuery,
): Promise<Page<LoggedAction>> {
  const { orderBy, resume, keyOf } = byTime(cursor, curatorActions.at, curatorActions.id);
  const rows = await db
    .select({
      id: curatorActions.id,
      at: curatorActions.at,
      action: curatorActions.action,
      curator: { id: curator.id, name: curator.name },
      member: { id: members.id, name: members.name },
      recordId: curatorActions.recordId,
      eventTitle: events.title,
    })
    .from(curatorActions)
    .leftJoin(curator, eq(curator.id, curatorActions.curatorId))
    .leftJoin(members, eq(members.id, curatorActions.memberId))
    .leftJoin(events, eq(events.id, curatorActions.recordId))
    .where(resume)
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, row => ({ ...row, at: row.at.toISOString() }));
}
