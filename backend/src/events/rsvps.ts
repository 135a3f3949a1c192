import { ROOM_STAYS_OPEN_DAYS } from '@intro-network/contracts/eventTimes';
import { and, eq, gt } from 'drizzle-orm';

import { after, DAY } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { events, rsvps } from '../platform/tables/events';
import { randomToken } from '../platform/tokens';
import type { Work, WorkAs } from '../platform/work';
import { announceGoing } from './announcing';
import { requirePublished, requireStillOn } from './domain';
import { loadEvent, rsvpOf } from './records';

export async function rsvp(work: WorkAs, eventId: string) {
  const { db, now, viewerId: memberId } = work;
  requireStillOn(await loadEvent(work, eventId, 'share'), now);

  const offered = randomToken();
  const pass = onlyRow(
    await db
      .insert(rsvps)
      .values({ eventId, memberId, passToken: offered, createdAt: now })
      // Changes nothing, but returns the pass that the member already has.
      .onConflictDoUpdate({ target: [rsvps.eventId, rsvps.memberId], set: { memberId } })
      .returning({ passToken: rsvps.passToken }),
  );
  if (pass.passToken === offered) await announceGoing(work, memberId, [eventId]);
  return pass;
}

export async function withdrawRsvp(work: WorkAs, eventId: string) {
  requirePublished(await loadEvent(work, eventId));
  const removed = await work.db.delete(rsvps).where(rsvpOf(eventId, work.viewerId)).returning();
  if (removed.length > 0) await announceGoing(work, work.viewerId, [eventId]);
  return { passToken: null };
}

/** A member who leaves or is suspended drops out of every list and room still on show. */
export async function announceAbsence(work: Work, { memberId }: { memberId: string }) {
  const stillShown = gt(events.endsAt, after(work.now, -ROOM_STAYS_OPEN_DAYS * DAY));
  const going = await work.db
    .select({ id: events.id })
    .from(rsvps)
    .innerJoin(events, eq(events.id, rsvps.eventId))
    .where(and(eq(rsvps.memberId, memberId), stillShown));
  await announceGoing(
    work,
    memberId,
    going.map(({ id }) => id),
  );
}
