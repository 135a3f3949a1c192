import { and, eq } from 'drizzle-orm';

import { onlyRow } from '../platform/database/database';
import { conversations, conversationSides } from '../platform/tables/chat';
import type { Reading, Work } from '../platform/work';

export async function conversationIdOf({ db }: Reading, memberId: string, otherId: string) {
  const [side] = await db
    .select({ id: conversationSides.conversationId })
    .from(conversationSides)
    .where(and(eq(conversationSides.memberId, memberId), eq(conversationSides.otherId, otherId)));
  return side?.id;
}

/** Opens the pair's conversation, or reopens the one they had. The caller holds the pair's lock. */
export async function openConversation(
  work: Work,
  [memberId, otherId]: [string, string],
  intro?: { introducerId: string; introReason: string },
): Promise<string> {
  const { db, now } = work;
  let id = await conversationIdOf(work, memberId, otherId);

  if (id) {
    if (intro) await db.update(conversations).set(intro).where(eq(conversations.id, id));
    await db
      .update(conversationSides)
      .set({ activeAt: now })
      .where(eq(conversationSides.conversationId, id));
  } else {
    const made = db.insert(conversations).values({ ...intro, createdAt: now });
    id = onlyRow(await made.returning({ id: conversations.id })).id;
    await db.insert(conversationSides).values([
      { conversationId: id, memberId, otherId, activeAt: now },
      { conversationId: id, memberId: otherId, otherId: memberId, activeAt: now },
    ]);
  }
  work.announce([memberId, otherId], { topic: 'conversation', id });
  return id;
}
