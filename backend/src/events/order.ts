import { recordId } from '@intro-network/contracts/common';
import { storableString } from '@intro-network/contracts/text';
import { asc, desc, sql } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor } from '../platform/paging';
import { events } from '../platform/tables/events';
import { members } from '../platform/tables/members';
import type { EventRow } from './domain';

const timeKey = z.tuple([z.int().min(0).max(Date.UTC(9999)), recordId]);
const nameKey = z.tuple([storableString('The name'), recordId]);

/** The order of a page of events, and the condition that resumes it after a cursor. */
export function byTime(
  field: 'startsAt' | 'createdAt',
  direction: 'earliestFirst' | 'latestFirst',
  cursor?: string,
) {
  const key = readCursor(cursor, timeKey);
  const [sort, beyond] = direction === 'earliestFirst' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    orderBy: [sort(events[field]), sort(events.id)],
    resume:
      key &&
      sql`(${events[field]}, ${events.id}) ${beyond} (${new Date(key[0]).toISOString()}, ${key[1]})`,
    keyOf: ({ event }: { event: EventRow }) => [event[field].getTime(), event.id],
  };
}

/** The same for a page of members, alphabetically. */
export function byName(cursor?: string) {
  const key = readCursor(cursor, nameKey);
  return {
    orderBy: [members.name, members.id],
    resume: key && sql`(${members.name}, ${members.id}) > (${key[0]}, ${key[1]})`,
    keyOf: ({ name, id }: { name: string; id: string }) => [name, id],
  };
}
