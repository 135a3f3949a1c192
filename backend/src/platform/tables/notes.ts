import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from './columns';
import { mentionedMember, owningMember } from './members';

export const notes = pgTable(
  'notes',
  {
    ownerId: owningMember(),
    /** Made by the app, and unique to its owner, so that an id reveals nobody else's note. */
    id: uuid().notNull().defaultRandom(),
    subjectUserId: mentionedMember(),
    metAt: text().notNull(),
    discussed: text().notNull(),
    followUps: text().notNull(),
    version: integer().notNull().default(1),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.subjectUserId),
  ],
);
