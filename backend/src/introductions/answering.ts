import { eq } from 'drizzle-orm';

import { intros } from '../platform/tables/introductions';
import type { WorkAs } from '../platform/work';
import { closeIntros } from './closing';
import { connectWith } from './connecting';
import { beginMove, findIntro } from './introRecords';
import { outcomeOf } from './introRules';

export async function acceptIntro(work: WorkAs, id: string) {
  const { intro, status } = await beginMove(work, id, 'accept');
  if (status === 'connected') {
    const { introducerId, personAId, personBId, reason } = intro;
    const otherId = work.viewerId === personAId ? personBId : personAId;
    const conversationId = await connectWith(work, otherId, { introducerId, introReason: reason });
    return outcomeOf(work, { ...intro, status }, conversationId);
  }
  await work.db.update(intros).set({ status }).where(eq(intros.id, id));
  // Even a bare change would tell the others that someone had accepted.
  work.announce([work.viewerId], { topic: 'intro', id });
  return outcomeOf(work, { ...intro, status });
}

export async function endIntro(work: WorkAs, id: string, move: 'decline' | 'withdraw') {
  const { status } = await beginMove(work, id, move);
  await closeIntros(
    work,
    eq(intros.id, id),
    status,
    move === 'withdraw' ? work.viewerId : undefined,
  );
  return outcomeOf(work, await findIntro(work, id));
}
