import type { ConversationDetails, ChatListing } from '@intro-network/contracts/chat';
import type { Page, PageQuery } from '@intro-network/contracts/common';
import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { faceColumns, loadCards, toFace, visibleTo } from '../members/cards';
import { byTime, timeKeyOf } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { conversations, conversationSides as sides, messages } from '../platform/tables/chat';
import { members } from '../platform/tables/members';
import { blocks } from '../platform/tables/relations';
import type { ReadingAs, WorkAs } from '../platform/work';
import { mayTalk } from './conditions';
import { lastLineOf } from './domain';

const itsConversation = eq(conversations.id, sides.conversationId);
const hasUnread = gt(conversations.lastSeq, sides.readSeq);

const basics = {
  id: sides.conversationId,
  youBlocked: sql<boolean>`exists (select from ${blocks}
    where ${blocks.blockerId} = ${sides.memberId} and ${blocks.blockedId} = ${sides.otherId})`,
  readOnly: sql<boolean>`not ${mayTalk}`,
  lastSeq: conversations.lastSeq,
  unread: sql<boolean>`${hasUnread}`,
};

export async function listConversations(
  { db, viewerId }: ReadingAs,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatListing>> {
  const { orderBy, resume } = byTime(cursor, sides.activeAt, sides.conversationId);
  const rows = await db
    .select({
      ...basics,
      activeAt: sides.activeAt,
      other: faceColumns,
      last: { text: messages.text, senderId: messages.senderId },
    })
    .from(sides)
    .innerJoin(conversations, itsConversation)
    .leftJoin(members, and(eq(members.id, sides.otherId), visibleTo(viewerId)))
    .leftJoin(
      messages,
      and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
    )
    .where(and(eq(sides.memberId, viewerId), resume))
    .orderBy(...orderBy)
    .limit(limit + 1);

  return toPage(
    rows,
    limit,
    row => timeKeyOf(row.activeAt, row.id),
    ({ activeAt, other, last, ...rest }) => ({
      ...rest,
      other: other && toFace(other),
      activeAt: activeAt.toISOString(),
      lastLine: last && { text: lastLineOf(last.text), mine: last.senderId === viewerId },
    }),
  );
}

export async function anyUnread({ db, viewerId }: ReadingAs) {
  const found = await db
    .select({ id: sides.conversationId })
    .from(sides)
    .innerJoin(conversations, itsConversation)
    .where(and(eq(sides.memberId, viewerId), hasUnread))
    .limit(1);
  return { unread: found.length > 0 };
}

/** `id` is the conversation's or the other member's. A hidden member's id finds nothing. */
export async function readConversation(
  reading: ReadingAs,
  id: string,
): Promise<ConversationDetails> {
  const [row] = await reading.db
    .select({
      ...basics,
      otherId: sides.otherId,
      introducerId: conversations.introducerId,
      introReason: conversations.introReason,
    })
    .from(sides)
    .innerJoin(conversations, itsConversation)
    .where(
      and(
        eq(sides.memberId, reading.viewerId),
        or(eq(sides.conversationId, id), eq(sides.otherId, id)),
      ),
    );
  if (!row) throw notFound('conversation');

  const { otherId, introducerId, introReason, ...rest } = row;
  const cards = await loadCards(reading, compact([otherId, introducerId]));
  const [other, introducer] = [otherId, introducerId].map(who => (who ? cards.get(who) : null));
  if (!other && id === otherId) throw notFound('conversation');
  return {
    ...rest,
    other: other ?? null,
    intro:
      other && introducer
        ? {
            introducer: { id: introducer.id, name: introducer.name, photoUrl: introducer.photoUrl },
            reason: introReason ?? '',
          }
        : null,
  };
}

/** The viewer's side of a conversation. Anyone outside the pair gets 404. */
export async function requireSide({ db, viewerId }: ReadingAs, id: string) {
  const [side] = await db
    .select({ lastSeq: conversations.lastSeq })
    .from(sides)
    .innerJoin(conversations, itsConversation)
    .where(and(eq(sides.conversationId, id), eq(sides.memberId, viewerId)));
  if (!side) throw notFound('conversation');
  return side;
}

/** The mark only moves forward, and never past the last message. */
export async function markRead(work: WorkAs, id: string, seq: number) {
  const readSeq = Math.min(seq, (await requireSide(work, id)).lastSeq);
  const moved = await work.db
    .update(sides)
    .set({ readSeq })
    .where(
      and(
        eq(sides.conversationId, id),
        eq(sides.memberId, work.viewerId),
        lt(sides.readSeq, readSeq),
      ),
    )
    .returning({ id: sides.conversationId });
  if (moved.length > 0) work.announce([work.viewerId], { topic: 'conversation', id });
  return {};
}
