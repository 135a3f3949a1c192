import type { FeedEntry } from '@intro-network/contracts/feed';
import { SIGNAL_KINDS, type SignalKind, type SignalSet } from '@intro-network/contracts/signals';
import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import { CONNECTION_COLUMNS, signalsFor, toHeading, visibleTo } from '../members/cards';
import { type Db, statement } from '../platform/database/database';
import { packed } from '../platform/database/packed';
import { LIMIT, parameter } from '../platform/database/parameter';
import { members } from '../platform/tables/members';
import { connections } from '../platform/tables/relations';
import { feedEntries } from '../platform/tables/updates';
import type { ReadingAs } from '../platform/work';
import { notMutedBy } from './mutes';

const wantedKinds = parameter('kinds', 'text[]');

/**
 * Sorts the positions of the viewer's connections from the index alone, then reads rows only until
 * the page is full. The cost follows the number of connections, and not the page's depth, the age of
 * the entries or the size of the community.
 */
function entriesQuery(db: Db, direction: typeof asc, row: SQL) {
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

  const entry = db
    .select({ row: row.as('row') })
    .from(feedEntries)
    .innerJoin(members, eq(members.id, feedEntries.authorId))
    .where(
      and(
        eq(feedEntries.seq, candidates.position),
        sql`${feedEntries.kinds} && ${wantedKinds}`,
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

/** A key and its value: the author's signal, or null unless both the entry and the reader name it. */
function signalIfNamed(kind: SignalKind) {
  const key = sql.raw(`'${kind}'`);
  const named = sql`${key} = any(${feedEntries.kinds}) and ${key} = any(${wantedKinds})`;
  return sql`${key}, case when ${named} then ${members.signals} -> ${key} end`;
}

const ENTRY_COLUMNS = {
  seq: feedEntries.seq,
  // Reading and writing a page's times in JavaScript took a fourteenth of the request.
  at: sql<string>`to_char(${feedEntries.at} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  ...CONNECTION_COLUMNS,
  signals: sql<SignalSet>`json_build_object(${sql.join(SIGNAL_KINDS.map(signalIfNamed), sql`, `)})`,
};

const finder = (name: string, direction: typeof asc) =>
  statement(db => packed(db, ENTRY_COLUMNS, row => entriesQuery(db, direction, row), name));

const FIND = { older: finder('feed_older', desc), newer: finder('feed_newer', asc) };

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
  const rows = await FIND[towards](reading.db)({
    viewerId: reading.viewerId,
    above: towards === 'newer' ? start : 0,
    below: towards === 'older' ? start : TOP,
    kinds: kind ? [kind] : SIGNAL_KINDS,
    limit,
  });
  return rows.map(row => ({
    id: String(row.seq),
    position: row.seq,
    at: row.at,
    author: toHeading(reading.now, row),
    signals: signalsFor(reading.viewerId, row),
  }));
}
