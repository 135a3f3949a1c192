import { REQUEST_LIFE_DAYS } from '@intro-network/contracts/limits';
import type { NewRequest, RequestOutcome } from '@intro-network/contracts/requests';
import { and, eq } from 'drizzle-orm';

import { after, DAY } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { fieldRefusal, notFound, Refusal } from '../platform/refusal';
import { connectRequests, requestPendingAt } from '../platform/tables/introductions';
import type { ReadingAs, Work, WorkAs } from '../platform/work';
import { areConnected, lockMembers } from '../relations/application';
import { requireNoWait, requireQuota } from './allowance';
import { closeRequests } from './closing';
import { canMeet, requestBetween, requestInvolving } from './conditions';
import { connectWith } from './connecting';
import { nextRequestStatus, type RequestMove } from './requestRules';

/** Refuses unless the viewer can see this member and is not yet connected to them. */
export async function requireApproachable(work: WorkAs, memberId: string) {
  if (!(await canMeet(work, [work.viewerId, memberId]))) throw notFound('member');
  if (await areConnected(work, work.viewerId, memberId)) {
    throw new Refusal('duplicate', 'You are already connected.');
  }
}

async function requireNonePending({ db, now, viewerId }: ReadingAs, toId: string) {
  const [pending] = await db
    .select({ id: connectRequests.id, fromId: connectRequests.fromId })
    .from(connectRequests)
    .where(and(requestBetween([viewerId, toId]), requestPendingAt(now)));
  if (!pending) return;
  const { id, fromId } = pending;
  throw fromId === viewerId
    ? new Refusal('duplicate', 'You have already asked to connect. Wait for their answer.', { id })
    : new Refusal('crossed', 'They have already asked to connect with you. Answer their request.', {
        id,
      });
}

async function placeRequest(work: WorkAs, { toId, message }: NewRequest, fromInvite: boolean) {
  const { db, now, viewerId: fromId } = work;
  await lockMembers(work, [fromId, toId]);
  await requireApproachable(work, toId);
  await requireNonePending(work, toId);
  await requireNoWait(work, toId);
  if (!fromInvite) await requireQuota(work);

  // One that has run out is still stored as pending, and holds the pair's place in the unique index.
  await db
    .update(connectRequests)
    .set({ status: 'expired' })
    .where(and(requestBetween([fromId, toId]), eq(connectRequests.status, 'pending')));

  const expiresAt = after(now, REQUEST_LIFE_DAYS * DAY);
  const { id } = onlyRow(
    await db
      .insert(connectRequests)
      .values({ fromId, toId, message, fromInvite, status: 'pending', createdAt: now, expiresAt })
      .returning({ id: connectRequests.id }),
  );
  work.announce([fromId], { topic: 'request', id });
  work.announce([toId], { topic: 'request', id, notice: { kind: 'request', memberId: fromId } });
  return id;
}

export async function sendRequest(work: WorkAs, request: NewRequest): Promise<RequestOutcome> {
  if (request.toId === work.viewerId) {
    throw fieldRefusal('invalid', 'toId', 'Choose someone other than yourself.');
  }
  return { id: await placeRequest(work, request, false), status: 'pending', conversationId: null };
}

/** Has a request await a newcomer from their inviter. It costs no quota, and never refuses. */
export async function requestFromInviter(
  work: Work,
  inviterId: string,
  newcomerId: string,
  message: string,
): Promise<void> {
  try {
    await placeRequest({ ...work, viewerId: inviterId }, { toId: newcomerId, message }, true);
  } catch (fault) {
    // Every refusal comes before the first write, so there is nothing to undo.
    if (!(fault instanceof Refusal)) throw fault;
  }
}

export async function findRequest({ db, viewerId }: ReadingAs, id: string) {
  const [request] = await db
    .select()
    .from(connectRequests)
    .where(and(eq(connectRequests.id, id), requestInvolving(viewerId)));
  if (!request) throw notFound('request');
  return request;
}

export async function answerRequest(
  work: WorkAs,
  id: string,
  move: RequestMove,
): Promise<RequestOutcome> {
  const { fromId, toId } = await findRequest(work, id);
  await lockMembers(work, [fromId, toId]);
  if (!(await canMeet(work, [fromId, toId]))) throw notFound('request');
  // Read again: it may have changed while this waited for the lock.
  const status = nextRequestStatus(await findRequest(work, id), move, work);

  if (status === 'accepted') return { id, status, conversationId: await connectWith(work, fromId) };
  await closeRequests(work, eq(connectRequests.id, id), status);
  return { id, status, conversationId: null };
}
