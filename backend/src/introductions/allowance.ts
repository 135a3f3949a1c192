import { REQUESTS_PER_WEEK } from '@intro-network/contracts/limits';
import type { RequestAllowance } from '@intro-network/contracts/requests';
import { and, desc, eq, gt, max, not } from 'drizzle-orm';

import { isPremium } from '../entitlements/application';
import { after } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { Refusal } from '../platform/refusal';
import { connectRequests } from '../platform/tables/introductions';
import type { ReadingAs } from '../platform/work';
import { DECLINE_WAIT, QUOTA_SPAN, waitInWords, weeklyQuota } from './requestRules';

const { fromId, toId, status, fromInvite, createdAt, respondedAt } = connectRequests;

/** The viewer's quota, or undefined when Premium lifts it. */
async function quotaOf(reading: ReadingAs) {
  const { db, now, viewerId } = reading;
  if (await isPremium(reading, viewerId)) return undefined;
  const sent = await db
    .select({ createdAt })
    .from(connectRequests)
    .where(and(eq(fromId, viewerId), not(fromInvite), gt(createdAt, after(now, -QUOTA_SPAN))))
    .orderBy(desc(createdAt))
    .limit(REQUESTS_PER_WEEK);
  return weeklyQuota(sent.map(request => request.createdAt));
}

/** When the viewer may again approach a member who declined them, or null if they may now. */
async function waitAfterDecline({ db, now, viewerId }: ReadingAs, memberId: string) {
  const { declinedAt } = onlyRow(
    await db
      .select({ declinedAt: max(respondedAt) })
      .from(connectRequests)
      .where(and(eq(fromId, viewerId), eq(toId, memberId), eq(status, 'declined'))),
  );
  const until = declinedAt && after(declinedAt, DECLINE_WAIT);
  return until && until > now ? until : null;
}

export async function requireNoWait(reading: ReadingAs, memberId: string) {
  const until = await waitAfterDecline(reading, memberId);
  if (!until) return;
  throw new Refusal(
    'refused',
    `Your last request to this member was not accepted. You can ask again ${waitInWords(reading.now, until)}.`,
  );
}

export async function requireQuota(reading: ReadingAs) {
  const renewsAt = (await quotaOf(reading))?.renewsAt;
  if (!renewsAt) return;
  throw new Refusal(
    'limit_reached',
    `You have sent ${REQUESTS_PER_WEEK} requests in the past week. Send another ${waitInWords(reading.now, renewsAt)}, or ask a mutual connection for an intro.`,
  );
}

export async function readAllowance(
  reading: ReadingAs,
  memberId?: string,
): Promise<RequestAllowance> {
  const quota = await quotaOf(reading);
  const waitUntil = memberId ? await waitAfterDecline(reading, memberId) : null;
  return {
    remaining: quota?.remaining ?? null,
    renewsAt: quota?.renewsAt?.toISOString() ?? null,
    waitUntil: waitUntil?.toISOString() ?? null,
  };
}
