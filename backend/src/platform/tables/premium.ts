import { boolean, date, index, integer, pgEnum, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { moment } from './columns';
import { owningMember } from './members';

export const entitlementSource = pgEnum('entitlement_source', [
  'monthly',
  'annual',
  'trial',
  'granted',
]);

export const entitlements = pgTable(
  'entitlements',
  {
    memberId: owningMember().primaryKey(),
    source: entitlementSource().notNull(),
    /** When the latest unbroken run of Premium began. */
    startedAt: moment().notNull(),
    endsAt: moment().notNull(),
    trialUsed: boolean().notNull().default(false),
  },
  table => [index().on(table.endsAt)],
);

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
