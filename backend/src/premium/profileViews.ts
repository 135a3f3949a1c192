import type { Page, PageQuery } from '@intro-network/contracts/common';
import type { ProfileViewer } from '@intro-network/contracts/premium';
import { and, eq, gt, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { cardColumns, requireCard, toCard, visibleTo } from '../members/cards';
import { byTime, timeKeyOf } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { members } from '../platform/tables/members';
import { profileViews } from '../platform/tables/premium';
import type { ReadingAs, WorkAs } from '../platform/work';
import { utcDayOf } from './domain';

/** Nothing is announced: a live event would let a free member count their visits. */
export async function recordView(work: WorkAs, viewedId: string) {
  const { db, now, viewerId } = work;
  await requireCard(work, viewedId);
  if (viewedId !== viewerId) {
    await db
      .insert(profileViews)
      .values({ viewerId, viewedId, day: utcDayOf(now), viewedAt: now })
      .onConflictDoNothing();
  }
  return {};
}

const laterViews = alias(profileViews, 'later_views');

/** Each visitor once, at their latest visit. */
export async function listViewers(
  reading: ReadingAs,
  { cursor, limit }: PageQuery,
): Promise<Page<ProfileViewer>> {
  const { db, viewerId: me } = reading;
  const { viewerId, viewedId, viewedAt, day } = profileViews;
  const { orderBy, resume } = byTime(cursor, viewedAt, viewerId);
  const laterView = db
    .select({ day: laterViews.day })
    .from(laterViews)
    .where(
      and(eq(laterViews.viewerId, viewerId), eq(laterViews.viewedId, me), gt(laterViews.day, day)),
    );

  const rows = await db
    .select({ ...cardColumns(me), viewedAt })
    .from(profileViews)
    .innerJoin(members, eq(members.id, viewerId))
    .where(and(eq(viewedId, me), visibleTo(me), notExists(laterView), resume))
    .orderBy(...orderBy)
    .limit(limit + 1);

  return toPage(
    rows,
    limit,
    row => timeKeyOf(row.viewedAt, row.id),
    row => ({ ...toCard(reading, row), viewedAt: row.viewedAt.toISOString() }),
  );
}
