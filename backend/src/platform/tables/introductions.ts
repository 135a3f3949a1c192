import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment, ownId } from './columns';
import { mentionedMember, owningMember } from './members';

export const requestStatus = pgEnum('request_status', [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
]);
export const introStatus = pgEnum('intro_status', [
  'requested',
  'declinedByIntroducer',
  'proposed',
  'acceptedByA',
  'acceptedByB',
  'connected',
  'declined',
  'withdrawn',
  'expired',
]);

export const connectRequests = pgTable(
  'connect_requests',
  {
    id: ownId(),
    fromId: owningMember(),
    toId: owningMember(),
    message: text().notNull(),
    /** A pending request past `expiresAt` reads as expired, whatever is stored here. */
    status: requestStatus().notNull(),
    fromInvite: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
    respondedAt: moment(),
  },
  table => [
    uniqueIndex('connect_requests_one_pending')
      .on(sql`least(from_id, to_id)`, sql`greatest(from_id, to_id)`)
      .where(sql`status = 'pending'`),
    index().on(table.fromId, table.createdAt),
    index().on(table.toId, table.createdAt),
    check('connect_requests_two_people', sql`${table.fromId} <> ${table.toId}`),
  ],
);

export const requestPendingAt = (now: Date) =>
  and(eq(connectRequests.status, 'pending'), gt(connectRequests.expiresAt, now));

export const OPEN_STATUSES: (typeof introStatus.enumValues)[number][] = [
  'requested',
  'proposed',
  'acceptedByA',
  'acceptedByB',
];

export const intros = pgTable(
  'intros',
  {
    id: ownId(),
    introducerId: owningMember(),
    personAId: owningMember(),
    personBId: owningMember(),
    /** The asker, who is always person A. */
    requestedById: mentionedMember(),
    /** Told to nobody else. Null when a parting or a suspension ended the intro. */
    withdrawnById: uuid(),
    /** From the asker to the introducer alone. */
    askMessage: text().notNull().default(''),
    reason: text().notNull().default(''),
    /** An open intro past `expiresAt` reads as expired, whatever is stored here. */
    status: introStatus().notNull(),
    createdAt: moment().notNull(),
    proposedAt: moment(),
    expiresAt: moment().notNull(),
  },
  table => [
    uniqueIndex('intros_one_open')
      .on(
        table.introducerId,
        sql`least(person_a_id, person_b_id)`,
        sql`greatest(person_a_id, person_b_id)`,
      )
      .where(sql`status in ('proposed', 'acceptedByA', 'acceptedByB')`),
    // Asks are unique one way only: a clash with the other's ask would tell of it.
    uniqueIndex('intros_one_ask')
      .on(table.introducerId, table.personAId, table.personBId)
      .where(sql`status = 'requested'`),
    index().on(table.introducerId, table.createdAt),
    index().on(table.personAId, table.createdAt),
    index().on(table.personBId, table.createdAt),
    index().on(table.requestedById),
    check(
      'intros_three_people',
      sql`${table.personAId} <> ${table.personBId} and ${table.introducerId} not in (${table.personAId}, ${table.personBId})`,
    ),
  ],
);

export const introOpenAt = (now: Date, statuses = OPEN_STATUSES) =>
  and(inArray(intros.status, statuses), gt(intros.expiresAt, now));
