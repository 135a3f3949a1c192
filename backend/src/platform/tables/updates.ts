import type { SignalKind } from '@intro-network/contracts/signals';
import { bigint, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { moment } from './columns';
import { owningMember } from './members';

/** An entry names the signals of one save. Their text is read from the member. */
export const feedEntries = pgTable(
  'feed_entries',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    authorId: owningMember(),
    kinds: text().array().$type<SignalKind[]>().notNull(),
    at: moment().notNull(),
  },
  table => [index().on(table.authorId, table.seq)],
);

export const feedPositions = pgTable('feed_positions', {
  memberId: owningMember().primaryKey(),
  seenSeq: bigint({ mode: 'number' }).notNull(),
});

export const mutes = pgTable(
  'mutes',
  { memberId: owningMember(), mutedId: owningMember(), createdAt: moment().notNull() },
  table => [primaryKey({ columns: [table.memberId, table.mutedId] }), index().on(table.mutedId)],
);
