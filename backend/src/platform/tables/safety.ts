import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { messages } from './chat';
import { moment, ownId } from './columns';
import { mentionedMember } from './members';

export const reportSubject = pgEnum('report_subject', ['member', 'signal', 'message']);
export const reportStatus = pgEnum('report_status', ['open', 'resolved', 'dismissed']);

export const reports = pgTable(
  'reports',
  {
    id: ownId(),
    reporterId: mentionedMember(),
    subjectId: mentionedMember(),
    about: reportSubject().notNull(),
    messageId: uuid().references(() => messages.id, { onDelete: 'set null' }),
    /** The reported words as the reporter saw them. Cleared when their author's account goes. */
    excerpt: text(),
    reason: text().notNull(),
    status: reportStatus().notNull(),
    createdAt: moment().notNull(),
  },
  table => [
    index().on(table.status, table.createdAt),
    index().on(table.reporterId),
    index().on(table.subjectId),
  ],
);
