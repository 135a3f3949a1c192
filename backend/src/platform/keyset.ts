import { recordId } from '@intro-network/contracts/common';
import { storableString } from '@intro-network/contracts/text';
import { asc, desc, sql, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor } from './paging';
import { members } from './tables/members';

const timeKey = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), recordId]);
const nameKey = z.tuple([storableString('The name'), recordId]);

export type Direction = 'earliestFirst' | 'latestFirst';

export const timeKeyOf = (at: Date, id: string) => [at.getTime(), id];

/** The order of a list that is paged by time, then id, and the condition that resumes it. */
export function byTime(
  cursor: string | undefined,
  time: SQLWrapper,
  id: SQLWrapper,
  direction: Direction = 'latestFirst',
) {
  const key = readCursor(cursor, timeKey);
  const [sort, beyond] = direction === 'earliestFirst' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    orderBy: [sort(time), sort(id)],
    resume: key && sql`(${time}, ${id}) ${beyond} (${new Date(key[0]).toISOString()}, ${key[1]})`,
    keyOf: (row: { at: Date; id: string }) => timeKeyOf(row.at, row.id),
  };
}

/** The same for a list of members, alphabetically. */
export function byName(cursor: string | undefined) {
  const key = readCursor(cursor, nameKey);
  return {
    orderBy: [members.name, members.id],
    resume: key && sql`(${members.name}, ${members.id}) > (${key[0]}, ${key[1]})`,
    keyOf: ({ name, id }: { name: string; id: string }) => [name, id],
  };
}
