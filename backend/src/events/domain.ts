import { ENDS_TOO_SOON } from '@intro-network/contracts/eventDetails';
import type { EventFacts } from '@intro-network/contracts/events';
import {
  describeMoment,
  doorOpensAt,
  hasEnded,
  ROOM_STAYS_OPEN_DAYS,
  roomHasClosed,
} from '@intro-network/contracts/eventTimes';

import { fieldRefusal, notFound, Refusal } from '../platform/refusal';
import type { events, rsvps } from '../platform/tables/events';

export type EventRow = typeof events.$inferSelect;
type RsvpRow = typeof rsvps.$inferSelect;
type Span = Pick<EventRow, 'startsAt' | 'endsAt'>;

const refused = (message: string) => new Refusal('refused', message);
const cancelled = () => refused('This event was cancelled.');
const ended = () => refused('This event has ended.');

export function toFacts(event: EventRow): EventFacts {
  const { id, title, timeZone, venue, url, description, isHostEvent, status } = event;
  const [startsAt, endsAt] = [event.startsAt.toISOString(), event.endsAt.toISOString()];
  return { id, title, startsAt, endsAt, timeZone, venue, url, description, isHostEvent, status };
}

export function requireSpan({ startsAt, endsAt }: Span) {
  if (endsAt <= startsAt) throw fieldRefusal('invalid', 'endsAt', ENDS_TOO_SOON);
}

export function requireFutureSpan(span: Span, now: Date) {
  requireSpan(span);
  if (span.endsAt <= now) {
    throw fieldRefusal('invalid', 'endsAt', 'That time has passed. Choose a later one.');
  }
}

/** To members, an event that a curator has not published does not exist. */
export function requirePublished(event: EventRow) {
  if (event.status === 'pending' || event.status === 'rejected') throw notFound('event');
}

export function requireStillOn(event: EventRow, now: Date) {
  requirePublished(event);
  if (event.status === 'cancelled') throw cancelled();
  if (hasEnded(event, now)) throw ended();
}

/** Returns the RSVP when the door may let its holder in now, and otherwise says why not. */
export function admit(event: EventRow, rsvp: RsvpRow | undefined, now: Date): RsvpRow {
  requireStillOn(event, now);
  if (!rsvp) throw refused('Not going. They need to RSVP and show their new pass.');
  if (rsvp.eventId !== event.id) throw refused('This pass is for another event.');
  if (rsvp.checkedInAt) throw new Refusal('duplicate', 'Already checked in', { id: rsvp.memberId });

  const opensAt = doorOpensAt(event);
  if (now < opensAt) {
    throw refused(`Too early. The door opens on ${describeMoment(opensAt, event.timeZone)}.`);
  }
  return rsvp;
}

export function requireRoomAccess(event: EventRow, rsvp: RsvpRow | undefined, now: Date) {
  requirePublished(event);
  if (!rsvp?.checkedInAt) throw refused('Check in at the door to see who is in the room.');
  if (roomHasClosed(event, now)) {
    throw refused(`The room closed ${ROOM_STAYS_OPEN_DAYS} days after the event.`);
  }
}

/** Whether an edit changes where or when those going must turn up. */
export const isMove = (before: EventRow, edited: EventRow) =>
  before.venue !== edited.venue ||
  before.startsAt.getTime() !== edited.startsAt.getTime() ||
  before.endsAt.getTime() !== edited.endsAt.getTime();
