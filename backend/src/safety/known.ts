import type { MemberCard } from '@intro-network/contracts/members';
import { and, eq } from 'drizzle-orm';

import { conversationIdOf } from '../chat/opening';
import { loadCards } from '../members/cards';
import { notFound, Refusal } from '../platform/refusal';
import { blocks } from '../platform/tables/relations';
import type { ReadingAs } from '../platform/work';

/**
 * Whom a member may block or report: anyone they can see, have blocked or have a conversation with.
 * So nobody escapes a report by blocking first. Returns the card of a member who can be seen.
 */
export async function requireKnown(
  reading: ReadingAs,
  otherId: string,
  verb: 'block' | 'report',
): Promise<MemberCard | undefined> {
  const { db, viewerId } = reading;
  if (otherId === viewerId) throw new Refusal('refused', `You cannot ${verb} yourself.`);

  const card = (await loadCards(reading, [otherId])).get(otherId);
  const myBlock = and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, otherId));
  const known =
    card ??
    (await conversationIdOf(reading, viewerId, otherId)) ??
    (await db.$count(blocks, myBlock)) > 0;
  if (!known) throw notFound('member');
  return card;
}
