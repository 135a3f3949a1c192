import { and, eq, isNotNull } from 'drizzle-orm';

import { eventHosts, rsvps } from '../platform/tables/events';
import type { Work } from '../platform/work';
import { connectionIdsOf } from '../relations/application';

/** Tells an event's hosts and those checked in that the guest list or the room changed. */
export async function announceRoom({ db, announce }: Work, eventId: string) {
  const listeners = await db
    .select({ id: eventHosts.memberId })
    .from(eventHosts)
    .where(eq(eventHosts.eventId, eventId))
    .union(
      db
        .select({ id: rsvps.memberId })
        .from(rsvps)
        .where(and(eq(rsvps.eventId, eventId), isNotNull(rsvps.checkedInAt))),
    );
  announce(
    listeners.map(({ id }) => id),
    { topic: 'room', id: eventId },
  );
}

/** Tells everyone who can see that a member is going to these events that this changed. */
export async function announceGoing(work: Work, memberId: string, eventIds: string[]) {
  const circle = [memberId, ...(await connectionIdsOf(work, memberId))];
  for (const id of eventIds) {
    work.announce(circle, { topic: 'event', id });
    await announceRoom(work, id);
  }
}
