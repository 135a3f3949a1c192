import type { CuratedEvent, EventFilter } from '@intro-network/contracts/eventCuration';
import { and, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';

import { toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { events, rsvps } from '../platform/tables/events';
import type { Reading } from '../platform/work';
import { byEventTime } from './order';
import { toSubmission } from './submissions';

const going = eq(rsvps.eventId, events.id);

const hosts = sql<CuratedEvent['hosts']>`(
  select coalesce(json_agg(json_build_object('id', host.id, 'name', host.name) order by host.name), '[]')
  from event_hosts hosting join members host on host.id = hosting.member_id
  where hosting.event_id = events.id)`;

/** A join would look up the submitter of every event before choosing the page. */
const submittedBy = sql<CuratedEvent['submittedBy']>`(
  select json_build_object('id', id, 'name', name) from members where id = events.submitted_by_id)`;

const selectEvents = ({ db }: Reading) =>
  db
    .select({
      event: events,
      submittedBy,
      hosts,
      going: db.$count(rsvps, going),
      checkedIn: db.$count(rsvps, and(going, isNotNull(rsvps.checkedInAt))),
    })
    .from(events);

type Row = Awaited<ReturnType<typeof selectEvents>>[number];

const toCuratedEvent = ({ event, ...people }: Row): CuratedEvent => ({
  ...toSubmission(event),
  ...people,
  createdAt: event.createdAt.toISOString(),
});

export async function listForCurator(reading: Reading, filter: EventFilter) {
  const { status, when, cursor, limit } = filter;
  const [direction, compare] =
    when === 'ended' ? (['latestFirst', lte] as const) : (['earliestFirst', gt] as const);
  const { orderBy, resume, keyOf } = byEventTime('startsAt', direction, cursor);
  const rows = await selectEvents(reading)
    .where(
      and(status && eq(events.status, status), when && compare(events.endsAt, reading.now), resume),
    )
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, toCuratedEvent);
}

export async function readForCurator(reading: Reading, id: string) {
  const [row] = await selectEvents(reading).where(eq(events.id, id));
  if (!row) throw notFound('event');
  return toCuratedEvent(row);
}
