import { storeSuspension } from '../members/suspension';
import { isCurator } from '../platform/bearer';
import { Refusal } from '../platform/refusal';
import type { WorkAs } from '../platform/work';
import { logCuratorAction } from './log';
import { holdMember } from './standing';

/** The member stays signed in, so that they can be told, export their data or delete it. */
export async function suspend(work: WorkAs, memberId: string) {
  if ((await holdMember(work, memberId)).suspended) return {};
  if (await isCurator(work.db, memberId)) {
    throw new Refusal('refused', 'A curator cannot be suspended. Remove their role first.');
  }
  await storeSuspension(work, memberId, work.now);
  await work.emit('memberSuspended', { memberId });
  work.endSockets({ memberId });
  await logCuratorAction(work, 'member.suspended', { memberId });
  return {};
}

export async function reinstate(work: WorkAs, memberId: string) {
  if (!(await holdMember(work, memberId)).suspended) return {};
  await storeSuspension(work, memberId, null);
  // Their app connects again by itself, and then hears all that a member does.
  work.endSockets({ memberId });
  await logCuratorAction(work, 'member.reinstated', { memberId });
  return {};
}
