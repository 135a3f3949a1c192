import type { PageQuery } from '@intro-network/contracts/common';
import { type EventListing, FACES_SHOWN, type RsvpPeriod } from '@intro-network/contracts/events';
import { DOOR_OPENS_HOURS_BEFORE } from '@intro-network/contracts/eventTimes';
import { and, eq, gt, inArray, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { cardColumns, faceColumns, toCard, toFace, visibleTo } from '../members/cards';
import { after, HOUR } from '../platform/clock';
import { byName, type Direction } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { eventHosts, events, rsvps } from '../platform/tables/events';
import { members } from '../platform/tables/members';
import type { ReadingAs } from '../platform/work';
import { connectedPair } from '../relations/conditions';
import { requirePublished, toFacts } from './domain';
import { byEventTime } from './order';
import { loadEvent } from './records';

const selectEvents = ({ db, viewerId }: ReadingAs) =>
  db
    .select({ event: events, rsvp: rsvps, hostId: eventHosts.memberId })
    .from(events)
    .leftJoin(rsvps, and(eq(rsvps.eventId, events.id), eq(rsvps.memberId, viewerId)))
    .leftJoin(
      eventHosts,
      and(eq(eventHosts.eventId, events.id), eq(eventHosts.memberId, viewerId)),
    );

type Row = Awaited<ReturnType<typeof selectEvents>>[number];

const myConnection = (viewerId: string) =>
  and(connectedPair(viewerId, rsvps.memberId), visibleTo(viewerId));

/** For each event, the first few of my connections who are going, each with the count of all. */
async function loadFaces({ db, viewerId }: ReadingAs, eventIds: string[]) {
  const going = db
    .select({
      ...faceColumns,
      eventId: rsvps.eventId,
      total: sql<number>`(count(*) over (partition by ${rsvps.eventId}))::int`.as('total'),
      place: sql`row_number() over (
        partition by ${rsvps.eventId} order by ${members.name}, ${members.id})`.as('place'),
    })
    .from(rsvps)
    .innerJoin(members, eq(members.id, rsvps.memberId))
    .where(and(inArray(rsvps.eventId, eventIds), myConnection(viewerId)))
    .as('going');
  const rows = await db
    .select()
    .from(going)
    .where(lte(going.place, FACES_SHOWN))
    .orderBy(going.place);
  return groupBy(rows, row => row.eventId);
}

/** Looks up the faces for these rows in one query, and returns what turns each into a listing. */
async function listingMaker(reading: ReadingAs, rows: Row[]) {
  const faces = await loadFaces(
    reading,
    rows.map(({ event }) => event.id),
  );
  return ({ event, rsvp, hostId }: Row): EventListing => {
    const going = faces[event.id] ?? [];
    return {
      ...toFacts(event),
      rsvp: rsvp && {
        status: rsvp.checkedInAt ? 'checkedIn' : 'going',
        passToken: rsvp.passToken,
        moved: event.movedAt !== null && event.movedAt > rsvp.createdAt,
      },
      hosting: event.isHostEvent && hostId !== null,
      connectionsGoing: { count: going[0]?.total ?? 0, faces: going.map(toFace) },
    };
  };
}

async function listWhere(
  reading: ReadingAs,
  { cursor, limit }: PageQuery,
  direction: Direction,
  ...conditions: SQL[]
) {
  const { orderBy, resume, keyOf } = byEventTime('startsAt', direction, cursor);
  const rows = await selectEvents(reading)
    .where(and(...conditions, resume))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, await listingMaker(reading, rows));
}

const curated = eq(events.status, 'curated');

export const listEvents = (reading: ReadingAs, page: PageQuery) =>
  listWhere(reading, page, 'earliestFirst', curated, gt(events.endsAt, reading.now));

export function listMyRsvps(reading: ReadingAs, query: PageQuery & { when: RsvpPeriod }) {
  const mine = isNotNull(rsvps.memberId);
  if (query.when === 'upcoming') {
    return listWhere(reading, query, 'earliestFirst', mine, gt(events.endsAt, reading.now));
  }
  const doorOpened = lte(events.startsAt, after(reading.now, DOOR_OPENS_HOURS_BEFORE * HOUR));
  return listWhere(reading, query, 'latestFirst', mine, curated, doorOpened);
}

export async function readEvent(reading: ReadingAs, id: string) {
  const [row] = await selectEvents(reading).where(eq(events.id, id));
  if (!row) throw notFound('event');
  requirePublished(row.event);
  return (await listingMaker(reading, [row]))(row);
}

export async function listConnectionsGoing(reading: ReadingAs, eventId: string, page: PageQuery) {
  const { db, viewerId } = reading;
  requirePublished(await loadEvent(reading, eventId));
  const { orderBy, resume, keyOf } = byName(page.cursor);
  const rows = await db
    .select(cardColumns(viewerId))
    .from(rsvps)
    .innerJoin(members, eq(members.id, rsvps.memberId))
    .where(and(eq(rsvps.eventId, eventId), myConnection(viewerId), resume))
    .orderBy(...orderBy)
    .limit(page.limit + 1);
  return toPage(rows, page.limit, keyOf, row => toCard(reading, row));
}
