import type { EventAction, EventChanges, NewEvent } from '@intro-network/contracts/eventCuration';
import type { EventStatus } from '@intro-network/contracts/events';
import { and, eq, inArray } from 'drizzle-orm';
import { difference, isEqual, uniq, xor } from 'es-toolkit';

import { logCuratorAction } from '../curation/log';
import { onlyRow } from '../platform/database/database';
import { fieldRefusal, Refusal } from '../platform/refusal';
import { eventHosts, events, rsvps } from '../platform/tables/events';
import { members } from '../platform/tables/members';
import type { Work, WorkAs } from '../platform/work';
import { type EventRow, isMove, requireFutureSpan, requireSpan, toFacts } from './domain';
import { loadEvent, toColumns } from './records';

const ACTION_OF_STATUS: Record<EventStatus, EventAction> = {
  pending: 'event.reopened',
  curated: 'event.approved',
  rejected: 'event.rejected',
  cancelled: 'event.cancelled',
};

async function loadHostIds({ db }: Work, eventId: string) {
  const hosts = await db.select().from(eventHosts).where(eq(eventHosts.eventId, eventId));
  return hosts.map(({ memberId }) => memberId);
}

async function replaceHosts({ db }: Work, eventId: string, before: string[], wanted: string[]) {
  const added = difference(wanted, before);
  if ((await db.$count(members, and(inArray(members.id, added), members.listed))) < added.length) {
    const message = 'A host must be a member with a finished profile who is not suspended.';
    throw fieldRefusal('invalid', 'hostIds', message);
  }
  const removed = inArray(eventHosts.memberId, difference(before, wanted));
  await db.delete(eventHosts).where(and(eq(eventHosts.eventId, eventId), removed));
  if (added.length > 0) {
    await db.insert(eventHosts).values(added.map(memberId => ({ eventId, memberId })));
  }
}

/** Unpublishing would hide an event from those going, and cancelling would publish a submission. */
async function requireStatusChange({ db }: Work, event: EventRow, status: EventStatus) {
  if (status === 'cancelled' && event.status !== 'curated') {
    throw new Refusal('stale', 'Only a curated event can be cancelled. Reject this one instead.');
  }
  const unpublishes = status === 'pending' || status === 'rejected';
  if (unpublishes && (await db.$count(rsvps, eq(rsvps.eventId, event.id))) > 0) {
    throw new Refusal(
      'stale',
      'People are going. Cancel the event instead, so that they are told.',
    );
  }
}

export async function createEvent(work: WorkAs, details: NewEvent) {
  const { isHostEvent = false } = details;
  const columns = toColumns(details);
  requireFutureSpan(columns, work.now);
  const { id, status } = onlyRow(
    await work.db
      .insert(events)
      .values({ ...columns, isHostEvent, status: 'curated', createdAt: work.now })
      .returning(),
  );
  const hostIds = uniq(details.hostIds ?? []);
  await replaceHosts(work, id, [], hostIds);
  await logCuratorAction(work, 'event.created' satisfies EventAction, { recordId: id });
  work.announce('everyone', { topic: 'event', id });
  return { id, status, isHostEvent, hostIds };
}

function applyChanges(before: EventRow, changes: EventChanges, now: Date): EventRow {
  const { status = before.status, isHostEvent = before.isHostEvent } = changes;
  const { rejectionReason = before.rejectionReason } = changes;
  const edited = { ...before, ...toColumns({ ...toFacts(before), ...changes }) };
  requireSpan(edited);
  return {
    ...edited,
    status,
    isHostEvent,
    rejectionReason: status === 'rejected' ? rejectionReason : null,
    movedAt: isMove(before, edited) ? now : before.movedAt,
  };
}

const detailsOf = (event: EventRow) => toColumns(toFacts(event));

export async function changeEvent(work: WorkAs, id: string, changes: EventChanges) {
  const before = await loadEvent(work, id, 'no key update');
  const event = applyChanges(before, changes, work.now);
  const { status, isHostEvent } = event;
  if (status !== before.status) await requireStatusChange(work, before, status);

  const hostIdsBefore = await loadHostIds(work, id);
  const hostIds = uniq(changes.hostIds ?? hostIdsBefore);
  await replaceHosts(work, id, hostIdsBefore, hostIds);
  await work.db.update(events).set(event).where(eq(events.id, id));

  const actions: EventAction[] = [];
  if (!isEqual(detailsOf(event), detailsOf(before))) actions.push('event.edited');
  if (isHostEvent !== before.isHostEvent || xor(hostIds, hostIdsBefore).length > 0) {
    actions.push('event.hostingChanged');
  }
  if (status !== before.status || event.rejectionReason !== before.rejectionReason) {
    actions.push(ACTION_OF_STATUS[status]);
  }
  for (const action of actions) await logCuratorAction(work, action, { recordId: id });

  if (actions.length > 0) {
    const inPublic = [before, event].some(each => ['curated', 'cancelled'].includes(each.status));
    const submitter = event.submittedById ? [event.submittedById] : [];
    work.announce(inPublic ? 'everyone' : submitter, { topic: 'event', id });
  }
  return { id, status, isHostEvent, hostIds };
}
