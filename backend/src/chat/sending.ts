import { randomUUID } from 'node:crypto';

import type { OutgoingMessage } from '@intro-network/contracts/chat';
import { and, eq, exists, gt, notExists, type SQLWrapper, sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';

import { statement } from '../platform/database/database';
import { Refusal } from '../platform/refusal';
import { sessions } from '../platform/tables/accounts';
import { conversations, conversationSides as sides, messages } from '../platform/tables/chat';
import { connections } from '../platform/tables/relations';
import type { Reading } from '../platform/work';
import { bothListed } from './conditions';
import { notConnected, toMessage } from './domain';
import type { Speaker } from './tokens';

const given = sql.placeholder;

const sentAs = (key: Record<'viewerId' | 'conversationId' | 'clientId', string | SQLWrapper>) =>
  and(
    eq(messages.senderId, key.viewerId),
    eq(messages.conversationId, key.conversationId),
    eq(messages.clientId, key.clientId),
  );

/**
 * Checks, numbers and stores a message in one statement. It holds the connection's row, so a
 * disconnection or block falls wholly before or wholly after it. It returns no row when the send is
 * not allowed, or when its `clientId` is already stored.
 */
const appendMessage = statement(db => {
  const [viewerId, otherId] = [given('viewerId'), given('otherId')];
  const [conversationId, clientId] = [given('conversationId'), given('clientId')];
  const now = sql`${given('now')}::timestamptz`;

  const connection = db
    .select({ id: connections.otherId })
    .from(connections)
    .where(and(eq(connections.memberId, viewerId), eq(connections.otherId, otherId)))
    .for('key share');
  const session = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.id, given('sessionId')), gt(sessions.expiresAt, now)));
  const earlier = db
    .select({ id: messages.id })
    .from(messages)
    .where(sentAs({ viewerId, conversationId, clientId }));

  const numbered = db.$with('numbered').as(
    db
      .update(conversations)
      .set({ lastSeq: sql`${conversations.lastSeq} + 1` })
      .where(
        and(
          eq(conversations.id, conversationId),
          exists(connection),
          exists(session),
          bothListed(viewerId, otherId),
          notExists(earlier),
        ),
      )
      .returning({ id: conversations.id, lastSeq: conversations.lastSeq }),
  );
  const raised = db.$with('raised').as(
    db
      .update(sides)
      .set({
        activeAt: sql`greatest(${sides.activeAt}, ${now})`,
        readSeq: sql`case when ${sides.memberId} = ${viewerId}
          then ${numbered.lastSeq} else ${sides.readSeq} end`,
      })
      .from(numbered)
      .where(eq(sides.conversationId, numbered.id)),
  );

  return db
    .with(numbered, raised)
    .insert(messages)
    .select(
      db
        .select({
          id: sql`gen_random_uuid()`.as('id'),
          conversationId: numbered.id,
          seq: numbered.lastSeq,
          senderId: sql`${viewerId}::uuid`.as('sender_id'),
          clientId: sql`${clientId}::text`.as('client_id'),
          text: sql`${given('text')}::text`.as('text'),
          sentAt: now.as('sent_at'),
        })
        .from(numbered),
    )
    .returning()
    .prepare('append_message');
});

/** The same `clientId` arrived twice at once, or the send deadlocked with an account's deletion. */
const RACES = ['23505', '40P01'];
const lostRace = (fault: unknown) =>
  RACES.includes((fault as { cause?: { code?: string } }).cause?.code ?? '');

/** Stores a message. A repeat of an earlier send gets that message back, with `isNew` false. */
export async function sendMessage(
  { db, now }: Reading,
  speaker: Speaker,
  { conversationId, text, clientId = randomUUID() }: OutgoingMessage,
) {
  if (conversationId !== speaker.conversationId) {
    throw new Refusal('refused', 'This chat token is for another conversation.');
  }
  const values = { ...speaker, text, clientId, now: now.toISOString() };
  const [stored] = await retry(() => appendMessage(db).execute(values), {
    retries: 3,
    shouldRetry: lostRace,
  });
  if (stored) return { message: toMessage(stored), isNew: true };

  const [earlier] = await db.select().from(messages).where(sentAs(values));
  if (!earlier) throw notConnected();
  if (earlier.text !== text) {
    throw new Refusal('duplicate', 'That clientId was already used for another message.');
  }
  return { message: toMessage(earlier), isNew: false };
}
