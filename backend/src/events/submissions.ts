import type { PageQuery } from '@intro-network/contracts/common';
import type { EventDetails } from '@intro-network/contracts/eventDetails';
import type { Submission } from '@intro-network/contracts/events';
import { and, eq, inArray } from 'drizzle-orm';

import { onlyRow } from '../platform/database/database';
import { toPage } from '../platform/paging';
import { events } from '../platform/tables/events';
import type { ReadingAs, Work, WorkAs } from '../platform/work';
import { type EventRow, requireFutureSpan, toFacts } from './domain';
import { byEventTime } from './order';
import { toColumns } from './records';

export const toSubmission = (event: EventRow): Submission => ({
  ...toFacts(event),
  rejectionReason: event.rejectionReason,
});

export async function submitEvent({ db, now, viewerId, announce }: WorkAs, details: EventDetails) {
  const columns = toColumns(details);
  requireFutureSpan(columns, now);
  const made = onlyRow(
    await db
      .insert(events)
      .values({ ...columns, status: 'pending', submittedById: viewerId, createdAt: now })
      .returning({ id: events.id, status: events.status }),
  );
  announce([viewerId], { topic: 'event', id: made.id });
  return made;
}

export async function listMySubmissions({ db, viewerId }: ReadingAs, { cursor, limit }: PageQuery) {
  const { orderBy, resume, keyOf } = byEventTime('createdAt', 'latestFirst', cursor);
  const rows = await db
    .select({ event: events })
    .from(events)
    .where(and(eq(events.submittedById, viewerId), resume))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, ({ event }) => toSubmission(event));
}

/** What a leaving member submitted goes with them, unless it was published. */
export const dropUnpublished = ({ db }: Work, { memberId }: { memberId: string }) =>
  db
    .delete(events)
    .where(
      and(eq(events.submittedById, memberId), inArray(events.status, ['pending', 'rejected'])),
    );
