import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './accounts';
import { moment, ownId } from './columns';
import { mentionedMember, owningMember } from './members';

/** A conversation belongs to the pair and outlasts their connection. Its id is its chat channel. */
export const conversations = pgTable(
  'conversations',
  {
    id: ownId(),
    introducerId: mentionedMember(),
    introReason: text(),
    lastSeq: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  table => [index().on(table.introducerId)],
);

const owningConversation = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' });

/** One member's side of a conversation. */
export const conversationSides = pgTable(
  'conversation_sides',
  {
    conversationId: owningConversation(),
    memberId: owningMember(),
    otherId: mentionedMember(),
    readSeq: integer().notNull().default(0),
    /** When the conversation opened, or its last message was sent. */
    activeAt: moment().notNull(),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.memberId] }),
    unique('conversation_sides_pair').on(table.otherId, table.memberId),
    index('conversation_sides_newest').on(table.memberId, table.activeAt, table.conversationId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: ownId(),
    conversationId: owningConversation(),
    /** Counts from 1 within the conversation, with no gaps. */
    seq: integer().notNull(),
    senderId: mentionedMember(),
    clientId: text().notNull(),
    text: text().notNull(),
    sentAt: moment().notNull(),
  },
  table => [
    unique('messages_in_order').on(table.conversationId, table.seq),
    unique('messages_sent_once').on(table.senderId, table.conversationId, table.clientId),
  ],
);

export const chatTokens = pgTable(
  'chat_tokens',
  {
    tokenDigest: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    conversationId: owningConversation(),
    expiresAt: moment().notNull(),
  },
  table => [index().on(table.sessionId)],
);
