import { type Page, recordId } from '@intro-network/contracts/common';
import {
  type ConnectionSearch,
  DIRECTORY_SECTIONS,
  type DirectoryEntry,
  type DirectorySearch,
  type DirectorySection,
  directorySection,
} from '@intro-network/contracts/directory';
import type { MemberCard } from '@intro-network/contracts/members';
import { storableString } from '@intro-network/contracts/text';
import { and, eq, exists, gt, inArray, isNull, notExists, or, sql } from 'drizzle-orm';
import * as z from 'zod';

import { wasEntitledAt } from '../../entitlements/application';
import { type Db, statement } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/paging';
import { members } from '../../platform/tables/members';
import { entitlements } from '../../platform/tables/premium';
import { connections } from '../../platform/tables/relations';
import type { ReadingAs } from '../../platform/work';
import { cardColumns, toCard, visibleTo } from '../cards';
import { searchQuery } from '../searchIndex';
import { matchesAsConnection, matchesFor, sharesWords } from './matching';

const nameKey = z.object({ name: storableString('The name'), id: recordId });
const directoryKey = nameKey.extend({ section: directorySection, asOf: z.int().min(0) });

const given = sql.placeholder;

const comesAfter = (name: unknown, id: unknown) =>
  sql`(${members.name}, ${members.id}) > (${name}, ${id})`;

function sectionQuery(db: Db, section: DirectorySection) {
  const viewer = given('viewerId');
  const rank = sql.raw(String(DIRECTORY_SECTIONS.indexOf(section)));
  const words = sql`${given('words')}::tsquery`;
  const availableAt = sql`${given('availableAt')}::timestamptz`;
  const entitlement = db
    .select({ memberId: entitlements.memberId })
    .from(entitlements)
    .where(and(eq(entitlements.memberId, members.id), wasEntitledAt(given('asOf'))));

  return db
    .select({ ...cardColumns(viewer), rank: sql<number>`${rank}`.as('rank') })
    .from(members)
    .where(
      and(
        visibleTo(viewer),
        section === 'premium' ? exists(entitlement) : notExists(entitlement),
        or(isNull(words), matchesFor(viewer, words)),
        or(isNull(availableAt), gt(members.availableUntil, availableAt)),
        or(
          gt(rank, given('lastRank')),
          and(eq(rank, given('lastRank')), comesAfter(given('lastName'), given('lastId'))),
        ),
      ),
    )
    .orderBy(members.name, members.id)
    .limit(given('limit'));
}

/**
 * With no name, the statement is planned at each call. The best plan depends on how common the words
 * are, and the planner drops the conditions that were not asked for.
 */
const findInDirectory = statement(db =>
  sectionQuery(db, 'premium')
    .unionAll(sectionQuery(db, 'standard'))
    .orderBy(sql`rank, name, id`)
    .limit(given('limit'))
    .prepare(''),
);

const sectionOf = ({ rank }: { rank: number }) => DIRECTORY_SECTIONS[rank] as DirectorySection;

/**
 * The cursor keeps the time of the first page, and the sections are those of that time. So a member
 * whose Premium begins or ends between two pages is neither skipped nor repeated.
 */
export async function listDirectory(
  reading: ReadingAs,
  search: DirectorySearch,
): Promise<Page<DirectoryEntry>> {
  const cursor = readCursor(search.cursor, directoryKey);
  const asOf = Math.min(cursor?.asOf ?? Infinity, reading.now.getTime());
  const rows = await findInDirectory(reading.db).execute({
    viewerId: reading.viewerId,
    words: search.q ? searchQuery(search.q, search.kind) : null,
    availableAt: search.available ? reading.now.toISOString() : null,
    asOf: new Date(asOf).toISOString(),
    lastRank: cursor ? DIRECTORY_SECTIONS.indexOf(cursor.section) : -1,
    lastName: cursor?.name ?? null,
    lastId: cursor?.id ?? null,
    limit: search.limit + 1,
  });
  return toPage(
    rows,
    search.limit,
    row => ({ name: row.name, id: row.id, section: sectionOf(row), asOf }),
    row => Object.assign(toCard(reading, row), { section: sectionOf(row) }),
  );
}

export async function listConnections(
  reading: ReadingAs,
  search: ConnectionSearch,
): Promise<Page<MemberCard>> {
  const { db, viewerId } = reading;
  const last = readCursor(search.cursor, nameKey);
  const matches = and(matchesAsConnection(search), await sharesWords(reading, search));
  const others = db
    .select({ id: connections.otherId })
    .from(connections)
    .where(eq(connections.memberId, viewerId));
  // The array makes a search start from the connections, and not walk the community by name.
  const listed = matches
    ? and(sql`${members.id} = any(array${others})`, matches)
    : inArray(members.id, others);

  const rows = await db
    .select(cardColumns(viewerId))
    .from(members)
    .where(and(visibleTo(viewerId), listed, last && comesAfter(last.name, last.id)))
    .orderBy(members.name, members.id)
    .limit(search.limit + 1);
  return toPage(
    rows,
    search.limit,
    ({ name, id }) => ({ name, id }),
    row => toCard(reading, row),
  );
}
