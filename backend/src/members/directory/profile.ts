import type { MemberProfile, Relationship } from '@intro-network/contracts/directory';
import type { MemberCard } from '@intro-network/contracts/members';
import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';

import { conversationSides } from '../../platform/tables/chat';
import {
  connectRequests,
  introOpenAt,
  intros,
  requestPendingAt,
} from '../../platform/tables/introductions';
import { members } from '../../platform/tables/members';
import type { ReadingAs } from '../../platform/work';
import { connectedPair } from '../../relations/conditions';
import { faceColumns, requireCard, toFace, visibleTo } from '../cards';

async function mutualsWith({ db, viewerId }: ReadingAs, otherId: string) {
  const ofBoth = [connectedPair(viewerId, members.id), connectedPair(otherId, members.id)];
  const rows = await db
    .select(faceColumns)
    .from(members)
    .where(and(...ofBoth, visibleTo(viewerId)))
    .orderBy(members.name, members.id);
  return rows.map(toFace);
}

async function pendingRequestWith({ db, now, viewerId }: ReadingAs, otherId: string) {
  const { id, fromId, toId, message } = connectRequests;
  const pair = [viewerId, otherId];
  const [request] = await db
    .select({ id, fromId, message })
    .from(connectRequests)
    .where(and(inArray(fromId, pair), inArray(toId, pair), requestPendingAt(now)));
  return request;
}

/** The viewer learns of an ask only if it is their own. A proposed intro comes first. */
async function openIntroWith({ db, now, viewerId }: ReadingAs, otherId: string) {
  const { id, introducerId, personAId, personBId, proposedAt, requestedById } = intros;
  const pair = [viewerId, otherId];
  const [intro] = await db
    .select({ id, introducerId, proposed: isNotNull(proposedAt).mapWith(Boolean) })
    .from(intros)
    .where(
      and(
        inArray(personAId, pair),
        inArray(personBId, pair),
        introOpenAt(now),
        or(isNotNull(proposedAt), eq(requestedById, viewerId)),
      ),
    )
    .orderBy(proposedAt, intros.createdAt)
    .limit(1);
  return intro ?? null;
}

async function conversationIdWith({ db, viewerId }: ReadingAs, otherId: string) {
  const [side] = await db
    .select({ id: conversationSides.conversationId })
    .from(conversationSides)
    .where(and(eq(conversationSides.memberId, viewerId), eq(conversationSides.otherId, otherId)));
  return side?.id ?? null;
}

function relationshipTo(card: MemberCard, viewerId: string, askerId?: string): Relationship {
  if (card.id === viewerId) return 'self';
  if (card.connected) return 'connected';
  if (!askerId) return 'none';
  return askerId === viewerId ? 'requestSent' : 'requestReceived';
}

export async function readMemberProfile(reading: ReadingAs, id: string): Promise<MemberProfile> {
  const card = await requireCard(reading, id);
  const request = card.connected ? undefined : await pendingRequestWith(reading, id);
  const relationship = relationshipTo(card, reading.viewerId, request?.fromId);
  return {
    ...card,
    relationship,
    request: request ? { id: request.id, message: request.message } : null,
    intro: card.connected ? null : await openIntroWith(reading, id),
    mutuals: relationship === 'self' ? [] : await mutualsWith(reading, id),
    conversationId: card.connected ? await conversationIdWith(reading, id) : null,
  };
}
