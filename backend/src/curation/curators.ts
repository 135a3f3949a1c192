import { eq } from 'drizzle-orm';

import { Refusal } from '../platform/refusal';
import { curators } from '../platform/tables/curation';
import type { WorkAs } from '../platform/work';
import { logCuratorAction } from './log';
import { holdMember } from './standing';

/** Gives a member the role. It returns false when they had it already. */
export async function appoint(work: WorkAs, memberId: string): Promise<boolean> {
  const { suspended } = await holdMember(work, memberId);
  if (suspended) throw new Refusal('refused', 'A suspended member cannot be a curator.');
  const added = await work.db
    .insert(curators)
    .values({ memberId, createdAt: work.now })
    .onConflictDoNothing()
    .returning();
  work.announce([memberId], { topic: 'me', id: memberId });
  return added.length > 0;
}

export async function addCurator(work: WorkAs, memberId: string) {
  if (await appoint(work, memberId)) await logCuratorAction(work, 'curator.added', { memberId });
  return {};
}

/** Holds every curator's row, so that two who remove each other at once cannot both succeed. */
export async function removeCurator(work: WorkAs, memberId: string) {
  const { db } = work;
  const all = await db.select().from(curators).orderBy(curators.memberId).for('update');
  if (!all.some(curator => curator.memberId === memberId)) return {};
  if (all.length === 1) {
    throw new Refusal('refused', 'The last curator cannot be removed. Add another one first.');
  }
  await db.delete(curators).where(eq(curators.memberId, memberId));
  await logCuratorAction(work, 'curator.removed', { memberId });
  work.announce([memberId], { topic: 'me', id: memberId });
  return {};
}
