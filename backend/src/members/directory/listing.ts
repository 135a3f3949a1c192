import { type Page, recordId } from '@intro-network/contracts/common';
import {
  DIRECTORY_SECTIONS,
  type DirectoryEntry,
  type DirectorySearch,
  directorySection,
} from '@intro-network/contracts/directory';
import { storableString } from '@intro-network/contracts/text';
import * as z from 'zod';

import { readCursor, toPage } from '../../platform/paging';
import type { ReadingAs } from '../../platform/work';
import { toCard } from '../cards';
import { soughtStarts, tsqueryOf } from '../searchIndex';
import { DIRECTORY_QUERIES, NIL } from './queries';
import { isWidespread, type Sample } from './sample';

const directoryKey = z.object({
  section: directorySection,
  name: storableString('The name'),
  id: recordId,
  asOf: z.int().min(0),
});
const BEGINNING = { section: DIRECTORY_SECTIONS[0], name: '', id: NIL, asOf: Infinity };

/**
 * The cursor keeps the time of the first page, and the sections are those of that time. So a member
 * whose Premium begins or ends between two pages is neither skipped nor repeated.
 */
export async function listDirectory(
  reading: ReadingAs,
  { q, kind, available, cursor, limit }: DirectorySearch,
  sample: Sample,
): Promise<Page<DirectoryEntry>> {
  const { db, now, viewerId } = reading;
  const last = readCursor(cursor, directoryKey) ?? BEGINNING;
  const asOf = Math.min(last.asOf, now.getTime());
  const sought = soughtStarts(q ?? '', kind);
  const { browse, walk, lookUp } = DIRECTORY_QUERIES[available ? 'available' : 'everyone'];
  const find = q ? (isWidespread(sample, sought) ? walk : lookUp) : browse;

  const rows = await find(db)({
    viewerId,
    words: tsqueryOf(sought),
    now: now.toISOString(),
    asOf: new Date(asOf).toISOString(),
    lastRank: DIRECTORY_SECTIONS.indexOf(last.section),
    lastName: last.name,
    lastId: last.id,
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    row => ({ name: row.name, id: row.id, section: row.section, asOf }),
    row => Object.assign(toCard(reading, row), { section: row.section }),
  );
}
