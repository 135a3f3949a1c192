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
import { and, eq, exists, gt, notExists, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';

import { wasEntitledAt } from '../../entitlements/application';
import { readCursor, toPage } from '../../platform/paging';
import { members } from '../../platform/tables/members';
import { entitlements } from '../../platform/tables/premium';
import type { ReadingAs } from '../../platform/work';
import { connectedPair } from '../../relations/conditions';
import { cardColumns, type CardRow, toCard, visibleTo } from '../cards';
import { matchesAsConnection, matchesFor, sharesWords } from './matching';

const nameKey = z.object({ name: storableString('The name'), id: recordId });
const directoryKey = nameKey.extend({ section: directorySection, asOf: z.int().min(0) });

interface Stretch {
  where: (SQL | undefined)[];
  after: z.infer<typeof nameKey> | undefined;
  count: number;
}

/** Not prepared: the best plan for a search depends on how common its words are. */
function alphabetically({ db, viewerId }: ReadingAs, { where, after, count }: Stretch) {
  const later = after && sql`(${members.name}, ${members.id}) > (${after.name}, ${after.id})`;
  return db
    .select(cardColumns(viewerId))
    .from(members)
    .where(and(visibleTo(viewerId), later, ...where))
    .orderBy(members.name, members.id)
    .limit(count);
}

function inSection({ db }: ReadingAs, section: DirectorySection, asOf: Date) {
  const entitlement = db
    .select({ memberId: entitlements.memberId })
    .from(entitlements)
    .where(and(eq(entitlements.memberId, members.id), wasEntitledAt(asOf)));
  return section === 'premium' ? exists(entitlement) : notExists(entitlement);
}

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
  const filters = [
    matchesFor(reading.viewerId, search),
    search.available ? gt(members.availableUntil, reading.now) : undefined,
  ];

  const rows: (CardRow & { section: DirectorySection })[] = [];
  const first = cursor ? DIRECTORY_SECTIONS.indexOf(cursor.section) : 0;
  for (const section of DIRECTORY_SECTIONS.slice(first)) {
    if (rows.length > search.limit) break;
    const found = await alphabetically(reading, {
      where: [...filters, inSection(reading, section, new Date(asOf))],
      after: section === cursor?.section ? cursor : undefined,
      count: search.limit + 1 - rows.length,
    });
    rows.push(...found.map(row => ({ ...row, section })));
  }

  return toPage(
    rows,
    search.limit,
    ({ name, id, section }) => ({ name, id, section, asOf }),
    row => ({ ...toCard(reading, row), section: row.section }),
  );
}

export async function listConnections(
  reading: ReadingAs,
  search: ConnectionSearch,
): Promise<Page<MemberCard>> {
  const rows = await alphabetically(reading, {
    where: [
      connectedPair(reading.viewerId, members.id),
      matchesAsConnection(search),
      await sharesWords(reading, search),
    ],
    after: readCursor(search.cursor, nameKey),
    count: search.limit + 1,
  });
  return toPage(
    rows,
    search.limit,
    ({ name, id }) => ({ name, id }),
    row => toCard(reading, row),
  );
}
