import type { Page, PageQuery } from '@intro-network/contracts/common';
import type { ReportForReview, ReportProgress } from '@intro-network/contracts/curation';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { logCuratorAction } from '../curation/log';
import { byTime } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { messages } from '../platform/tables/chat';
import { members } from '../platform/tables/members';
import { reports } from '../platform/tables/safety';
import type { ReadingAs, WorkAs } from '../platform/work';

const reporter = alias(members, 'reporter');
const subject = alias(members, 'subject');

/** A curator neither learns who reported them nor judges their own case. */
const notAbout = (curatorId: string) => sql`${reports.subjectId} is distinct from ${curatorId}`;

export async function listReports(
  { db, viewerId }: ReadingAs,
  { status, cursor, limit }: PageQuery & { status: ReportProgress },
): Promise<Page<ReportForReview>> {
  const { orderBy, resume, keyOf } = byTime(cursor, reports.createdAt, reports.id);
  const rows = await db
    .select({
      id: reports.id,
      at: reports.createdAt,
      about: reports.about,
      reason: reports.reason,
      excerpt: sql<string | null>`coalesce(${messages.text}, ${reports.excerpt})`,
      reporter: { id: reporter.id, name: reporter.name },
      subject: { id: subject.id, name: subject.name, suspendedAt: subject.suspendedAt },
    })
    .from(reports)
    .leftJoin(reporter, eq(reporter.id, reports.reporterId))
    .leftJoin(subject, eq(subject.id, reports.subjectId))
    .leftJoin(messages, eq(messages.id, reports.messageId))
    .where(and(eq(reports.status, status), notAbout(viewerId), resume))
    .orderBy(...orderBy)
    .limit(limit + 1);

  return toPage(rows, limit, keyOf, ({ at, subject, ...report }) => ({
    ...report,
    status,
    subject: subject && {
      id: subject.id,
      name: subject.name,
      suspended: subject.suspendedAt !== null,
    },
    createdAt: at.toISOString(),
  }));
}

export async function settleReport(work: WorkAs, id: string, status: ReportProgress) {
  const [report] = await work.db
    .select({ status: reports.status, subjectId: reports.subjectId })
    .from(reports)
    .where(and(eq(reports.id, id), notAbout(work.viewerId)))
    .for('update');
  if (!report) throw notFound('report');

  if (report.status !== status) {
    await work.db.update(reports).set({ status }).where(eq(reports.id, id));
    await logCuratorAction(work, `report.${status === 'open' ? 'reopened' : status}`, {
      memberId: report.subjectId ?? undefined,
      recordId: id,
    });
  }
  return { id, status };
}
