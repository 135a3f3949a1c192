import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { moment, ownId } from './columns';
import { owningMember } from './members';

export const accounts = pgTable('accounts', {
  memberId: owningMember().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: ownId(),
    tokenDigest: text().notNull().unique(),
    memberId: owningMember(),
    expiresAt: moment().notNull(),
  },
  table => [index().on(table.memberId)],
);

export const passwordResets = pgTable('password_resets', {
  memberId: owningMember().primaryKey(),
  tokenDigest: text().notNull().unique(),
  expiresAt: moment().notNull(),
});

export const passwordAttempts = pgTable(
  'password_attempts',
  {
    id: ownId(),
    emailDigest: text().notNull(),
    addressDigest: text().notNull(),
    at: moment().notNull(),
  },
  table => [index().on(table.emailDigest, table.at)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    memberId: owningMember(),
    key: text().notNull(),
    requestDigest: text().notNull(),
    reply: jsonb(),
    createdAt: moment().notNull(),
  },
  table => [primaryKey({ columns: [table.memberId, table.key] }), index().on(table.createdAt)],
);
