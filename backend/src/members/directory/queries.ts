import { DIRECTORY_SECTIONS, type DirectorySection } from '@intro-network/contracts/directory';
import { and, gt, gte, type SQL, sql } from 'drizzle-orm';

import { wasEntitledAt } from '../../entitlements/application';
import { type Db, statement } from '../../platform/database/database';
import { packed } from '../../platform/database/packed';
import { LIMIT, parameter } from '../../platform/database/parameter';
import { unindexed } from '../../platform/database/unindexed';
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
const BELONGS = { premium, standard: sql`(${premium}) is not true` };
const ENTRY_COLUMNS = {
  ...cardColumns(viewer),
  section: sql<DirectorySection>`case when ${premium} then 'premium' else 'standard' end`,
};
const available = gt(members.availableUntil, parameter('now', 'timestamptz'));

/** Matches on what the viewer may see of each member. */
const mayMatch = sql`(${openTerms} @@ ${words}
  or ${members.id} = ${viewer} or ${connectedPair(viewer, members.id)})`;

/** Joins a query's own conditions to the one that resumes the list. */
type Narrowing = (resume: SQL) => SQL | undefined;

function sectionQuery(db: Db, section: DirectorySection, narrow: Narrowing, row: SQL) {
  const rank = sql<number>`${sql.raw(String(DIRECTORY_SECTIONS.indexOf(section)))}`;
  const resumed = (key: SQL, start: string) =>
    sql`case when ${rank} = ${lastRank} then ${key} else ${sql.raw(`'${start}'`)} end`;
  const resume = sql`(${members.name}, ${members.id}) >
    (${resumed(lastName, '')}, ${resumed(lastId, NIL)})`;

  return db
    .select({ row })
    .from(members)
    .where(and(visibleTo(viewer), gte(rank, lastRank), BELONGS[section], narrow(resume)))
    .orderBy(members.name, members.id)
    .limit(LIMIT);
}

/**
 * PostgreSQL runs the halves of this union in turn. Ordering the whole would make it read the second
 * even when the first has filled the page.
 */
const pageQuery = (name: string, narrow: Narrowing) =>
  statement(db => {
    const query = (row: SQL) =>
      sectionQuery(db, 'premium', narrow, row)
        .unionAll(sectionQuery(db, 'standard', narrow, row))
        .limit(LIMIT);
    return packed(db, ENTRY_COLUMNS, query, `directory_${name}`);
  });

const withFilter = (name: string, filter?: SQL) => ({
  browse: pageQuery(`browse_${name}`, resume => and(resume, filter)),
  /** Fetches a section's every match by the search index, and sorts them. */
  lookUp: pageQuery(`look_up_${name}`, resume =>
    and(sql`${members.search} @@ ${words}`, unindexed(resume, filter, mayMatch)),
  ),
  /** Reads alphabetically until the page is full. The function is `@@`, out of the index's reach. */
  walk: pageQuery(`walk_${name}`, resume =>
    and(resume, filter, sql`ts_match_vq(${members.search}, ${words})`, mayMatch),
  ),
});

export const DIRECTORY_QUERIES = {
  everyone: withFilter('everyone'),
  available: withFilter('available', available),
};
