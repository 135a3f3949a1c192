import type { FeedEntry } from '@intro-network/contracts/feed';
import { SIGNAL_KINDS, type SignalKind } from '@intro-network/contracts/signals';
import { and, asc, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { CONNECTION_COLUMNS, signalsFor, toHeading, visibleTo } from '../members/cards';
import { type Db, statement } from '../platform/database/database';
import { packed } from '../platform/database/packed';
import { LIMIT, parameter } from '../platform/database/parameter';
import { members } from '../platform/tables/members';
import { connections } from '../platform/tables/relations';
import { feedEntries } from '../platform/tables/updates';
import type { ReadingAs } from '../platform/work';
import { notMutedBy } from './mutes';

/**
 * Sorts the positions of the viewer's connections from the index alone, then reads rows only until
 * the page is full. The cost follows the number of connections, and not the page's depth, the age of
 * the entries or the size of the community.
 */
function entriesQuery(db: Db, direction: typeof asc) {
  const viewer = parameter('viewerId', 'uuid');
  const authors = db
    .select({ id: connections.otherId })
    .from(connections)
    .where(and(eq(connections.memberId, viewer), notMutedBy(viewer, connections.otherId)));

  // Adding 0, to the order and to the bounds, keeps the planner from walking the whole community's
  // entries by position and testing each against every author.
  const unindexed = sql<number>`${feedEntries.seq} + 0`;
  const position = unindexed.as('position');
  const candidates = db
    .select({ position })
    .from(feedEntries)
    .where(
      and(
        sql`${feedEntries.authorId} = any(array${authors})`,
        gt(unindexed, parameter('above', 'bigint')),
        lt(unindexed, parameter('below', 'bigint')),
      ),
    )
    .orderBy(direction(position))
    .as('candidates');

  const { seq, kinds, at } = feedEntries;
  const row = packed({ seq, kinds, at, ...CONNECTION_COLUMNS });
  const entry = db
    .select({ row: row.as('row') })
    .from(feedEntries)
    .innerJoin(members, eq(members.id, feedEntries.authorId))
    .where(
      and(
        eq(seq, candidates.position),
        sql`${kinds} && ${parameter('kinds', 'text[]')}`,
        visibleTo(viewer),
      ),
    )
    .limit(1)
    .as('entry');

  return db
    .select({ row: entry.row })
    .from(candidates)
    .crossJoinLateral(entry)
    .orderBy(direction(candidates.position))
    .limit(LIMIT);
}

const FIND = {
  older: statement(db => entriesQuery(db, desc).prepare('feed_older')),
  newer: statement(db => entriesQuery(db, asc).prepare('feed_newer')),
};

export interface Stretch {
  /** Which way to read from `start`, which is itself left out. */
  towards: keyof typeof FIND;
  start: number;
  kind?: SignalKind;
  limit: number;
}

/** A position above every entry. */
export const TOP = Number.MAX_SAFE_INTEGER;

/** Entries of the viewer's feed, in one query, with those nearest to `start` first. */
export async function findEntries(
  reading: ReadingAs,
  { towards, start, kind, limit }: Stretch,
): Promise<FeedEntry[]> {
  const rows = await FIND[towards](reading.db).execute({
    viewerId: reading.viewerId,
    above: towards === 'newer' ? start : 0,
    below: towards === 'older' ? start : TOP,
    kinds: kind ? [kind] : SIGNAL_KINDS,
    limit,
  });
  return rows.map(({ row }) => ({
    id: String(row.seq),
    position: row.seq,
    at: row.at.toISOString(),
    author: toHeading(reading.now, row),
    signals: pick(signalsFor(reading.viewerId, row), kind ? [kind] : row.kinds),
  }));
}
