import type { OwnSignalSet } from '@intro-network/contracts/signals';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytes, collatedText, moment, ownId, searchVector } from './columns';

/** Otherwise new terms wait in an unsorted list, which every search reads whole. */
const NO_BACKLOG = { fastupdate: false };

export const members = pgTable(
  'members',
  {
    id: ownId(),
    name: collatedText().notNull().default(''),
    headline: text().notNull().default(''),
    photoVersion: text(),
    /** Kept on the row, since every list shows them and they have no history. */
    signals: jsonb().$type<OwnSignalSet>().notNull().default({}),
    profileComplete: boolean().notNull().default(false),
    suspendedAt: moment(),
    listed: boolean()
      .notNull()
      .generatedAlwaysAs(sql`profile_complete and suspended_at is null`),
    availableUntil: moment(),
    /** The latest unbroken run of Premium. Kept on the row, since the Directory is ordered by it. */
    premiumSince: moment(),
    premiumUntil: moment(),
    search: searchVector().notNull().default(''),
    createdAt: moment().notNull(),
  },
  table => [
    index('members_by_name')
      .on(table.name, table.id)
      .where(sql`listed`),
    // With the times in the index, those whose time has passed are skipped without reading them.
    index('members_premium_by_name')
      .on(table.name, table.id, table.premiumUntil, table.availableUntil)
      .where(sql`listed and premium_until is not null`),
    index('members_available_by_name')
      .on(table.name, table.id, table.availableUntil, table.premiumUntil)
      .where(sql`listed and available_until is not null`),
    // Curators also list those who are not listed.
    index('members_all_by_name').on(table.name, table.id),
    index('members_search').using('gin', table.search).with(NO_BACKLOG),
    index('members_premium_search')
      .using('gin', table.search)
      .with(NO_BACKLOG)
      .where(sql`premium_until is not null`),
  ],
);

/** A member whose deletion takes the row with it. */
export const owningMember = () =>
  uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });

/** A member whose deletion leaves the row in place. */
export const mentionedMember = () => uuid().references(() => members.id, { onDelete: 'set null' });

export const photos = pgTable('photos', {
  memberId: owningMember().primaryKey(),
  image: bytes().notNull(),
});
