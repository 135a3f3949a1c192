import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import { conversations, conversationSides as sides } from '../platform/tables/chat';
import type { Work } from '../platform/work';
import { conversationIdOf } from './opening';

export async function announceParting(work: Work, memberId: string, otherId: string) {
  const id = await conversationIdOf(work, memberId, otherId);
  if (id) work.announce([memberId, otherId], { topic: 'conversation', id });
}

/** Tells everyone who has a conversation with this member that it is now read-only. */
export async function announceAbsence(work: Work, memberId: string) {
  const others = await work.db
    .select({ id: sides.conversationId, memberId: sides.memberId })
    .from(sides)
    .where(eq(sides.otherId, memberId));
  for (const { id, memberId } of others) work.announce([memberId], { topic: 'conversation', id });
}

/**
 * Foreign keys take a leaving member's name off their messages. This removes the rest: intro
 * reasons by them or about them, and conversations that nobody is left to read.
 */
export async function forgetMember(work: Work, memberId: string) {
  const { db } = work;
  const theirs = (other: typeof isNull) =>
    inArray(
      conversations.id,
      db
        .select({ id: sides.conversationId })
        .from(sides)
        .where(and(eq(sides.memberId, memberId), other(sides.otherId))),
    );
  const noIntro = { introducerId: null, introReason: null };

  await announceAbsence(work, memberId);
  await db.delete(conversations).where(theirs(isNull));
  await db.update(conversations).set(noIntro).where(theirs(isNotNull));
  await db.update(conversations).set(noIntro).where(eq(conversations.introducerId, memberId));
}
