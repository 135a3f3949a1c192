import { boolean, date, index, integer, pgEnum, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { moment } from './columns';
import { owningMember } from './members';

export const entitlementSource = pgEnum('entitlement_source', [
  'monthly',
  'annual',
  'trial',
  'granted',
]);

/** Where a member's Premium came from. Its dates are on the member's row. */
export const entitlements = pgTable('entitlements', {
  memberId: owningMember().primaryKey(),
  source: entitlementSource().notNull(),
  trialUsed: boolean().notNull().default(false),
});

export const profileViews = pgTable(
  'profile_views',
  {
    viewerId: owningMember(),
    viewedId: owningMember(),
    day: date().notNull(),
    viewedAt: moment().notNull(),
  },
  table => [
    primaryKey({ columns: [table.viewerId, table.viewedId, table.day] }),
    index().on(table.viewedId, table.viewedAt, table.viewerId),
  ],
);

export const draftUsage = pgTable(
  'draft_usage',
  { memberId: owningMember(), day: date().notNull(), used: integer().notNull() },
  table => [primaryKey({ columns: [table.memberId, table.day] })],
);
