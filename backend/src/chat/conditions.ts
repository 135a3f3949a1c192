import { sql } from 'drizzle-orm';

import { conversationSides as sides } from '../platform/tables/chat';
import { connectedPair, type MemberRef } from '../relations/conditions';

/** Neither is suspended or deleted. */
export const bothListed = (one: MemberRef, other: MemberRef) => sql<boolean>`(
  select count(*) = 2 from members party where party.id in (${one}, ${other}) and party.listed)`;

/** Whether a conversation's side takes messages now. A block ends the connection, so it counts. */
export const mayTalk = sql<boolean>`(${connectedPair(sides.memberId, sides.otherId)}
  and ${bothListed(sides.memberId, sides.otherId)})`;
