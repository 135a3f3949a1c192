import { and, eq, gt } from 'drizzle-orm';
import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { moment, ownId } from './columns';
import { mentionedMember, owningMember } from './members';

export const inviteStatus = pgEnum('invite_status', ['open', 'joined', 'revoked', 'expired']);

export const invites = pgTable(
  'invites',
  {
    id: ownId(),
    inviterId: owningMember(),
    /** A lower-case e-mail address or an E.164 phone number. */
    contact: text().notNull(),
    note: text().notNull().default(''),
    code: text().notNull().unique(),
    status: inviteStatus().notNull(),
    joinedById: mentionedMember(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  table => [index().on(table.inviterId, table.createdAt), index().on(table.joinedById)],
);

/** An open invite past `expiresAt` has expired, whatever is stored. */
export const inviteOpenAt = (now: Date) =>
  and(eq(invites.status, 'open'), gt(invites.expiresAt, now));
