import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment, ownId } from './columns';
import { mentionedMember, owningMember } from './members';

export const curators = pgTable('curators', {
  memberId: owningMember().primaryKey(),
  createdAt: moment().notNull(),
});

export const curatorClaims = pgTable('curator_claims', {
  codeDigest: text().primaryKey(),
  expiresAt: moment().notNull(),
});

/** The curators' log. It names people by id alone, so a deleted member leaves no trace in it. */
export const curatorActions = pgTable(
  'curator_actions',
  {
    id: ownId(),
    curatorId: mentionedMember(),
    action: text().notNull(),
    memberId: mentionedMember(),
    recordId: uuid(),
    at: moment().notNull(),
  },
  table => [index().on(table.at, table.id)],
);
