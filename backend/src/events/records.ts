import type { EventDetails } from '@intro-network/contracts/eventDetails';
import { and, eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';

import { notFound } from '../platform/refusal';
import { events, rsvps } from '../platform/tables/events';
import type { Reading } from '../platform/work';
import type { EventRow } from './domain';

/** An event of any status. A write takes a lock, so that a cancellation cannot cross it. */
export async function loadEvent({ db }: Reading, id: string, lock?: LockStrength) {
  const query = db.select().from(events).where(eq(events.id, id));
  const [event]: EventRow[] = await (lock ? query.for(lock) : query);
  if (!event) throw notFound('event');
  return event;
}

export const rsvpOf = (eventId: string, memberId: string) =>
  and(eq(rsvps.eventId, eventId), eq(rsvps.memberId, memberId));

export const toColumns = (details: EventDetails) => ({
  title: details.title,
  startsAt: new Date(details.startsAt),
  endsAt: new Date(details.endsAt),
  timeZone: details.timeZone,
  venue: details.venue,
  url: details.url || null,
  description: details.description ?? '',
});
