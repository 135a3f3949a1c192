import { type NewReport, REPORTS_PER_DAY } from '@intro-network/contracts/safety';
import { SIGNAL_LABELS } from '@intro-network/contracts/signals';
import { and, eq, gt } from 'drizzle-orm';

import { after, DAY } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { notFound, Refusal } from '../platform/refusal';
import { conversationSides, messages } from '../platform/tables/chat';
import { reports } from '../platform/tables/safety';
import type { Work, WorkAs } from '../platform/work';
import { lockMembers } from '../relations/application';
import { requireKnown } from './known';

type Evidence = Pick<typeof reports.$inferInsert, 'subjectId' | 'messageId' | 'excerpt'>;

/** A message cannot change, so the report points at it and keeps no copy. */
async function messageEvidence({ db, viewerId }: WorkAs, messageId: string): Promise<Evidence> {
  const [message] = await db
    .select({ senderId: messages.senderId })
    .from(messages)
    .innerJoin(conversationSides, eq(conversationSides.conversationId, messages.conversationId))
    .where(and(eq(messages.id, messageId), eq(conversationSides.memberId, viewerId)));
  if (!message) throw notFound('message');
  if (message.senderId === viewerId) {
    throw new Refusal('refused', 'You cannot report your own message.');
  }
  return { subjectId: message.senderId, messageId };
}

/** Only what the reporter can see goes into a report. */
async function evidenceFor(work: WorkAs, report: NewReport): Promise<Evidence> {
  if (report.about === 'message') return messageEvidence(work, report.messageId);

  const subjectId = report.memberId;
  const card = await requireKnown(work, subjectId, 'report');
  if (report.about === 'member') {
    return { subjectId, excerpt: card && `${card.name}\n${card.headline}` };
  }
  const signal = card?.signals[report.kind];
  if (!signal) throw notFound('signal');
  return { subjectId, excerpt: `${SIGNAL_LABELS[report.kind]}: ${signal.text}` };
}

export async function fileReport(work: WorkAs, report: NewReport) {
  const { db, now, viewerId: reporterId } = work;
  await lockMembers(work, 'memberId' in report ? [reporterId, report.memberId] : [reporterId]);
  const evidence = await evidenceFor(work, report);

  const today = and(eq(reports.reporterId, reporterId), gt(reports.createdAt, after(now, -DAY)));
  if ((await db.$count(reports, today)) >= REPORTS_PER_DAY) {
    throw new Refusal(
      'limit_reached',
      `You have sent ${REPORTS_PER_DAY} reports in a day. Try again tomorrow. You can still block.`,
    );
  }
  const { about, reason } = report;
  return onlyRow(
    await db
      .insert(reports)
      .values({ ...evidence, reporterId, about, reason, status: 'open', createdAt: now })
      .returning({ id: reports.id }),
  );
}

export const forgetExcerptsOf = ({ db }: Work, { memberId }: { memberId: string }) =>
  db.update(reports).set({ excerpt: null }).where(eq(reports.subjectId, memberId));
