import { DECLINE_WAIT_DAYS, REQUESTS_PER_WEEK } from '@intro-network/contracts/limits';
import type { RequestStatus } from '@intro-network/contracts/requests';

import { after, DAY } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import type { connectRequests } from '../platform/tables/introductions';

export type RequestRow = typeof connectRequests.$inferSelect;
export type RequestMove = 'accept' | 'decline' | 'withdraw';

export const QUOTA_SPAN = 7 * DAY;
export const DECLINE_WAIT = DECLINE_WAIT_DAYS * DAY;

const MOVES = {
  accept: { by: 'toId', to: 'accepted', otherwise: 'Only the person asked can accept.' },
  decline: { by: 'toId', to: 'declined', otherwise: 'Only the person asked can decline.' },
  withdraw: { by: 'fromId', to: 'withdrawn', otherwise: 'Only its sender can withdraw a request.' },
} as const;

const CLOSED = {
  accepted: 'This request was already accepted.',
  declined: 'This request was already answered.',
  withdrawn: 'This request was withdrawn.',
  expired: 'This request has expired.',
};

export const requestStatusAt = ({ status, expiresAt }: RequestRow, now: Date): RequestStatus =>
  status === 'pending' && expiresAt <= now ? 'expired' : status;

/** The status that a member's move gives a request. A move that they may not make is refused. */
export function nextRequestStatus(
  request: RequestRow,
  move: RequestMove,
  { viewerId, now }: { viewerId: string; now: Date },
): RequestStatus {
  const { by, to, otherwise } = MOVES[move];
  if (request[by] !== viewerId) throw new Refusal('refused', otherwise);
  const status = requestStatusAt(request, now);
  if (status !== 'pending') throw new Refusal('stale', CLOSED[status]);
  return to;
}

/** What is left of the quota, given the times of the past week's requests, newest first. */
export function weeklyQuota(sentAt: Date[]) {
  const oldestCounted = sentAt[REQUESTS_PER_WEEK - 1];
  return {
    remaining: Math.max(0, REQUESTS_PER_WEEK - sentAt.length),
    renewsAt: oldestCounted ? after(oldestCounted, QUOTA_SPAN) : null,
  };
}

/** A wait in words that hold in every time zone. */
export function waitInWords(now: Date, until: Date): string {
  const days = Math.ceil((until.getTime() - now.getTime()) / DAY);
  return days > 1 ? `in ${days} days` : 'within a day';
}
