import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { moment } from './columns';
import { owningMember } from './members';

/** Two rows for each connection, one from either end, so that no query needs an OR. */
export const connections = pgTable(
  'connections',
  { memberId: owningMember(), otherId: owningMember(), createdAt: moment().notNull() },
  table => [
    primaryKey({ columns: [table.memberId, table.otherId] }),
    index().on(table.otherId),
    check('connections_two_people', sql`${table.memberId} <> ${table.otherId}`),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: owningMember(), blockedId: owningMember(), createdAt: moment().notNull() },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
    check('blocks_two_people', sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);
