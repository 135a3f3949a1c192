import { recordId } from '@intro-network/contracts/common';
import { type Column, desc, sql } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor } from './paging';

const position = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), recordId]);

/** The condition, order and cursor key of a list that is paged by time, then id. */
export function newestFirst(cursor: string | undefined, time: Column, id: Column) {
  const last = readCursor(cursor, position);
  return {
    older: last && sql`(${time}, ${id}) < (${new Date(last[0]).toISOString()}, ${last[1]})`,
    order: [desc(time), desc(id)],
    keyOf: (row: { at: Date; id: string }) => [row.at.getTime(), row.id],
  };
}
