import type { PageQuery } from '@intro-network/contracts/common';
import type { Attendee } from '@intro-network/contracts/events';
import { and, eq, isNotNull, or } from 'drizzle-orm';

import { cardColumns, toCard, visibleTo } from '../members/cards';
import { byName } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { rsvps } from '../platform/tables/events';
import { connectRequests, requestPendingAt } from '../platform/tables/introductions';
import { members } from '../platform/tables/members';
import type { ReadingAs } from '../platform/work';
import { requireRoomAccess } from './domain';
import { loadEvent, rsvpOf } from './records';

/** My pending requests, either way, by the other member's id. */
async function loadRequests({ db, now, viewerId }: ReadingAs) {
  const { id, fromId, toId } = connectRequests;
  const rows = await db
    .select({ id, fromId, toId })
    .from(connectRequests)
    .where(and(requestPendingAt(now), or(eq(fromId, viewerId), eq(toId, viewerId))));
  return new Map<string, Attendee['request']>(
    rows.map(row =>
      row.fromId === viewerId
        ? [row.toId, { id: row.id, direction: 'sent' }]
        : [row.fromId, { id: row.id, direction: 'received' }],
    ),
  );
}

export async function listRoom(reading: ReadingAs, eventId: string, { cursor, limit }: PageQuery) {
  const { db, now, viewerId } = reading;
  const [mine] = await db.select().from(rsvps).where(rsvpOf(eventId, viewerId));
  requireRoomAccess(await loadEvent(reading, eventId), mine, now);

  const { orderBy, resume, keyOf } = byName(cursor);
  const rows = await db
    .select(cardColumns(viewerId))
    .from(rsvps)
    .innerJoin(members, eq(members.id, rsvps.memberId))
    .where(
      and(eq(rsvps.eventId, eventId), isNotNull(rsvps.checkedInAt), visibleTo(viewerId), resume),
    )
    .orderBy(...orderBy)
    .limit(limit + 1);
  const requests = await loadRequests(reading);
  return toPage(rows, limit, keyOf, row => ({
    ...toCard(reading, row),
    request: requests.get(row.id) ?? null,
  }));
}
