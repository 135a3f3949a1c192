import type { DataExport } from '@intro-network/contracts/accountSettings';
import { and, eq, getTableColumns, isNotNull, type Table } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { readOwnProfile } from '../members/ownProfile';
import { messages } from '../platform/tables/chat';
import { events, rsvps } from '../platform/tables/events';
import { connectRequests, intros } from '../platform/tables/introductions';
import { invites } from '../platform/tables/invites';
import { members, photos } from '../platform/tables/members';
import { notes } from '../platform/tables/notes';
import { profileViews } from '../platform/tables/premium';
import { blocks, connections } from '../platform/tables/relations';
import { reports } from '../platform/tables/safety';
import { mutes } from '../platform/tables/updates';
import type { ReadingAs } from '../platform/work';

const columns = <T extends Table, Name extends keyof T['_']['columns']>(
  table: T,
  ...names: Name[]
) => pick(getTableColumns(table), names);

/**
 * What the member wrote or chose. Columns are named one by one: others' words and answers, and
 * tokens that would let a holder of the file in anywhere, stay out.
 */
export async function exportData(reading: ReadingAs): Promise<DataExport> {
  const { db, viewerId: me } = reading;
  const [photo] = await db.select().from(photos).where(eq(photos.memberId, me));

  return {
    exportedAt: reading.now.toISOString(),
    profile: await readOwnProfile(reading),
    photoBase64: photo ? Buffer.from(photo.image).toString('base64') : null,
    connections: await db
      .select({ memberId: members.id, name: members.name, createdAt: connections.createdAt })
      .from(connections)
      .innerJoin(members, and(eq(members.id, connections.otherId), eq(members.listed, true)))
      .where(eq(connections.memberId, me))
      .orderBy(members.name),
    blocked: await db
      .select(columns(blocks, 'blockedId', 'createdAt'))
      .from(blocks)
      .where(eq(blocks.blockerId, me)),
    muted: await db
      .select(columns(mutes, 'mutedId', 'createdAt'))
      .from(mutes)
      .where(eq(mutes.memberId, me)),
    requestsSent: await db
      .select(columns(connectRequests, 'toId', 'message', 'createdAt'))
      .from(connectRequests)
      .where(eq(connectRequests.fromId, me))
      .orderBy(connectRequests.createdAt),
    introsAskedFor: await db
      .select(columns(intros, 'introducerId', 'personAId', 'personBId', 'askMessage', 'createdAt'))
      .from(intros)
      .where(eq(intros.requestedById, me))
      .orderBy(intros.createdAt),
    introsMade: await db
      .select(columns(intros, 'personAId', 'personBId', 'reason', 'proposedAt'))
      .from(intros)
      .where(and(eq(intros.introducerId, me), isNotNull(intros.proposedAt)))
      .orderBy(intros.proposedAt),
    messagesSent: await db
      .select(columns(messages, 'conversationId', 'text', 'sentAt'))
      .from(messages)
      .where(eq(messages.senderId, me))
      .orderBy(messages.conversationId, messages.seq),
    notes: await db
      .select(
        columns(
          notes,
          'subjectUserId',
          'metAt',
          'discussed',
          'followUps',
          'createdAt',
          'updatedAt',
        ),
      )
      .from(notes)
      .where(eq(notes.ownerId, me))
      .orderBy(notes.createdAt),
    invites: await db
      .select(columns(invites, 'contact', 'note', 'createdAt', 'expiresAt'))
      .from(invites)
      .where(eq(invites.inviterId, me))
      .orderBy(invites.createdAt),
    rsvps: await db
      .select({ title: events.title, ...columns(rsvps, 'eventId', 'checkedInAt', 'createdAt') })
      .from(rsvps)
      .innerJoin(events, eq(events.id, rsvps.eventId))
      .where(eq(rsvps.memberId, me))
      .orderBy(rsvps.createdAt),
    eventsSubmitted: await db
      .select(
        columns(events, 'title', 'startsAt', 'endsAt', 'timeZone', 'venue', 'url', 'description'),
      )
      .from(events)
      .where(eq(events.submittedById, me))
      .orderBy(events.createdAt),
    profilesViewed: await db
      .select(columns(profileViews, 'viewedId', 'viewedAt'))
      .from(profileViews)
      .where(eq(profileViews.viewerId, me))
      .orderBy(profileViews.viewedAt),
    reportsMade: await db
      .select(columns(reports, 'about', 'subjectId', 'reason', 'createdAt'))
      .from(reports)
      .where(eq(reports.reporterId, me))
      .orderBy(reports.createdAt),
  };
}
