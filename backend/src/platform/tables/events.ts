import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment, ownId } from './columns';
import { mentionedMember, owningMember } from './members';

export const eventStatus = pgEnum('event_status', ['pending', 'curated', 'rejected', 'cancelled']);

export const events = pgTable(
  'events',
  {
    id: ownId(),
    title: text().notNull(),
    startsAt: moment().notNull(),
    endsAt: moment().notNull(),
    timeZone: text().notNull(),
    venue: text().notNull(),
    url: text(),
    description: text().notNull(),
    isHostEvent: boolean().notNull().default(false),
    submittedById: mentionedMember(),
    status: eventStatus().notNull(),
    rejectionReason: text(),
    /** When its time or venue last changed. */
    movedAt: moment(),
    createdAt: moment().notNull(),
  },
  table => [
    index().on(table.status, table.endsAt),
    index().on(table.submittedById),
    check('events_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);

const owningEvent = () =>
  uuid()
    .notNull()
    .references(() => events.id, { onDelete: 'cascade' });

export const eventHosts = pgTable(
  'event_hosts',
  { eventId: owningEvent(), memberId: owningMember() },
  table => [primaryKey({ columns: [table.eventId, table.memberId] }), index().on(table.memberId)],
);

/** The member is going, and is checked in once `checkedInAt` is set. */
export const rsvps = pgTable(
  'rsvps',
  {
    eventId: owningEvent(),
    memberId: owningMember(),
    passToken: text().notNull().unique(),
    checkedInAt: moment(),
    createdAt: moment().notNull(),
  },
  table => [primaryKey({ columns: [table.eventId, table.memberId] }), index().on(table.memberId)],
);
