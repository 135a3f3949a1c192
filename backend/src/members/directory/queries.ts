import { DIRECTORY_SECTIONS, type DirectorySection } from '@intro-network/contracts/directory';
import { and, gt, type SQL, sql } from 'drizzle-orm';

import { wasEntitledAt } from '../../entitlements/application';
import { type Db, statement } from '../../platform/database/database';
import { packed } from '../../platform/database/packed';
import { LIMIT, parameter } from '../../platform/database/parameter';
import { members } from '../../platform/tables/members';
import { connectedPair } from '../../relations/conditions';
import { cardColumns, visibleTo } from '../cards';
import { openTerms } from '../searchIndex';

/** An id below every other. */
export const NIL = '00000000-0000-0000-0000-000000000000';

const viewer = parameter('viewerId', 'uuid');
const words = parameter('words', 'tsquery');
const lastRank = parameter('lastRank', 'int');
const lastName = parameter('lastName', 'text');
const lastId = parameter('lastId', 'uuid');

const premium = wasEntitledAt(parameter('asOf', 'timestamptz'));
const standard = sql`(${premium}) is not true`;
const available = gt(members.availableUntil, parameter('now', 'timestamptz'));

/** Matches on what the viewer may see of each member. */
const mayMatch = sql`(${openTerms} @@ ${words}
  or ${members.id} = ${viewer} or ${connectedPair(viewer, members.id)})`;

/** A section's place in `DIRECTORY_SECTIONS`. */
const rank = sql<number>`(${standard})::int`;

const selectEntries = (db: Db, conditions: (SQL | undefined)[]) =>
  db
    .select({ entry: packed({ ...cardColumns(viewer), rank }) })
    .from(members)
    .where(and(visibleTo(viewer), ...conditions));

/** Fetches every match by the search index, and sorts them. */
function lookUp(db: Db, filter?: SQL) {
  const resume = sql`(${rank}, ${members.name}, ${members.id}) > (${lastRank}, ${lastName}, ${lastId})`;
  return selectEntries(db, [sql`${members.search} @@ ${words}`, mayMatch, filter, resume])
    .orderBy(rank, members.name, members.id)
    .limit(LIMIT);
}

/**
 * Reads the sections alphabetically until the page is full. PostgreSQL runs the halves of this union
 * in turn, and ordering the whole would make it read the second even when the first was enough.
 */
function walk(db: Db, filter?: SQL) {
  function section(name: DirectorySection, belongs?: SQL) {
    const place = sql.raw(String(DIRECTORY_SECTIONS.indexOf(name)));
    const resumed = (key: SQL, start: string) =>
      sql`case when ${place} = ${lastRank} then ${key} else ${sql.raw(`'${start}'`)} end`;
    const resume = sql`${place} >= ${lastRank} and (${members.name}, ${members.id}) > (
      ${resumed(lastName, '')}, ${resumed(lastId, NIL)})`;
    return selectEntries(db, [belongs, filter, resume])
      .orderBy(members.name, members.id)
      .limit(LIMIT);
  }
  return section('premium', premium).unionAll(section('standard', standard)).limit(LIMIT);
}

// As a function, the match is beyond the search index's reach.
const matchesRowByRow = and(sql`ts_match_vq(${members.search}, ${words})`, mayMatch);

const withFilter = (name: string, filter?: SQL) => ({
  browse: statement(db => walk(db, filter).prepare(`browse_${name}`)),
  walk: statement(db => walk(db, and(filter, matchesRowByRow)).prepare(`walk_${name}`)),
  lookUp: statement(db => lookUp(db, filter).prepare(`look_up_${name}`)),
});

export const DIRECTORY_QUERIES = {
  everyone: withFilter('everyone'),
  available: withFilter('available', available),
};
