import type { PageQuery } from '@intro-network/contracts/common';
import type { CheckIn, Guest } from '@intro-network/contracts/events';
import { and, eq, type SQL } from 'drizzle-orm';

import { faceColumns, toFace, visibleTo } from '../members/cards';
import { matchesDetails } from '../members/searchIndex';
import { byName } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { notFound, Refusal } from '../platform/refusal';
import { eventHosts, rsvps } from '../platform/tables/events';
import { members } from '../platform/tables/members';
import type { ReadingAs, WorkAs } from '../platform/work';
import { announceRoom } from './announcing';
import { admit, type EventRow, requirePublished } from './domain';
import { loadEvent, rsvpOf } from './records';

async function requireHost({ db, viewerId }: ReadingAs, event: EventRow) {
  requirePublished(event);
  const hosting = and(eq(eventHosts.eventId, event.id), eq(eventHosts.memberId, viewerId));
  if (!event.isHostEvent || (await db.$count(eventHosts, hosting)) === 0) {
    throw new Refusal('refused', 'Only this event’s hosts can check people in.');
  }
}

const selectGuests = ({ db, viewerId }: ReadingAs, eventId: string, condition?: SQL) =>
  db
    .select({ ...faceColumns, headline: members.headline, checkedInAt: rsvps.checkedInAt })
    .from(rsvps)
    .innerJoin(members, eq(members.id, rsvps.memberId))
    .where(and(eq(rsvps.eventId, eventId), visibleTo(viewerId), condition));

const toGuest = (row: Awaited<ReturnType<typeof selectGuests>>[number]): Guest => ({
  ...toFace(row),
  headline: row.headline,
  checkedInAt: row.checkedInAt?.toISOString() ?? null,
});

/** A pass admits its holder even past a host they have blocked. A name needs the host to see it. */
const presented = ({ viewerId }: ReadingAs, eventId: string, { passToken, memberId }: CheckIn) =>
  memberId
    ? and(rsvpOf(eventId, memberId), visibleTo(viewerId))
    : and(eq(rsvps.passToken, passToken ?? ''), members.listed);

export async function describeCheckIn(reading: ReadingAs, eventId: string, shown: CheckIn) {
  const [row] = await selectGuests(reading, eventId, presented(reading, eventId, shown));
  return { status: 'checkedIn' as const, attendee: row ? toGuest(row) : null };
}

export async function checkIn(work: WorkAs, eventId: string, shown: CheckIn) {
  const { db, now } = work;
  const event = await loadEvent(work, eventId, 'share');
  await requireHost(work, event);

  // The lock makes a second host's scan wait, and then see the first one's tick.
  const [found] = await db
    .select({ rsvp: rsvps })
    .from(rsvps)
    .innerJoin(members, eq(members.id, rsvps.memberId))
    .where(presented(work, eventId, shown))
    .for('update', { of: rsvps });
  const { memberId } = admit(event, found?.rsvp, now);

  await db.update(rsvps).set({ checkedInAt: now }).where(rsvpOf(eventId, memberId));
  work.announce([memberId], { topic: 'event', id: eventId });
  await announceRoom(work, eventId);
  return describeCheckIn(work, eventId, shown);
}

export async function listGuests(
  reading: ReadingAs,
  eventId: string,
  { q, cursor, limit }: PageQuery & { q?: string },
) {
  await requireHost(reading, await loadEvent(reading, eventId));
  const { orderBy, resume, keyOf } = byName(cursor);
  const rows = await selectGuests(reading, eventId, and(q ? matchesDetails(q) : undefined, resume))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, toGuest);
}

export async function readGuest(reading: ReadingAs, eventId: string, memberId: string) {
  await requireHost(reading, await loadEvent(reading, eventId));
  const [row] = await selectGuests(reading, eventId, eq(rsvps.memberId, memberId));
  if (!row) throw notFound('member');
  return toGuest(row);
}
