import { CHAT_TOKEN_MINUTES } from '@intro-network/contracts/chat';
import { and, eq, gt, lte } from 'drizzle-orm';

import { after, MINUTE } from '../platform/clock';
import type { SocketOwner } from '../platform/live';
import { Refusal } from '../platform/refusal';
import { sessions } from '../platform/tables/accounts';
import { chatTokens, conversationSides as sides } from '../platform/tables/chat';
import { digestOf, randomToken } from '../platform/tokens';
import type { Reading, Work } from '../platform/work';
import { mayTalk } from './conditions';
import { notConnected } from './domain';

/** What a chat token stands for: one sign-in's side of one conversation. */
export interface Speaker extends SocketOwner {
  conversationId: string;
  otherId: string;
}

export async function issueChatToken(work: Work & SocketOwner, otherId: string) {
  const { db, now, viewerId, sessionId } = work;
  const [side] = await db
    .select({ conversationId: sides.conversationId })
    .from(sides)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(and(eq(sides.memberId, viewerId), eq(sides.otherId, otherId), mayTalk))
    .for('key share', { of: sessions });
  if (!side) throw notConnected();

  const token = randomToken();
  const expiresAt = after(now, CHAT_TOKEN_MINUTES * MINUTE);
  await db
    .insert(chatTokens)
    .values({ ...side, tokenDigest: digestOf(token), sessionId, expiresAt });
  return { ...side, token, expiresAt: expiresAt.toISOString() };
}

export async function identifySpeaker({ db, now }: Reading, token: unknown): Promise<Speaker> {
  const [found] =
    typeof token === 'string'
      ? await db
          .select({
            viewerId: sides.memberId,
            sessionId: chatTokens.sessionId,
            conversationId: sides.conversationId,
            otherId: sides.otherId,
            mayTalk,
          })
          .from(chatTokens)
          .innerJoin(
            sessions,
            and(eq(sessions.id, chatTokens.sessionId), gt(sessions.expiresAt, now)),
          )
          .innerJoin(
            sides,
            and(
              eq(sides.conversationId, chatTokens.conversationId),
              eq(sides.memberId, sessions.memberId),
            ),
          )
          .where(and(eq(chatTokens.tokenDigest, digestOf(token)), gt(chatTokens.expiresAt, now)))
      : [];
  if (!found) throw new Refusal('signed_out', 'That chat token is not valid. Ask for a new one.');

  const { viewerId, sessionId, conversationId, otherId } = found;
  if (!found.mayTalk || !otherId) throw notConnected();
  return { viewerId, sessionId, conversationId, otherId };
}

export const forgetEndedChatTokens = ({ db, now }: Work) =>
  db.delete(chatTokens).where(lte(chatTokens.expiresAt, now));
