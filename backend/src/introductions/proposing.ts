import type { NewIntro } from '@intro-network/contracts/intros';
import { eq } from 'drizzle-orm';

import { loadCards } from '../members/cards';
import { onlyRow } from '../platform/database/database';
import { fieldRefusal, Refusal } from '../platform/refusal';
import { intros } from '../platform/tables/introductions';
import type { WorkAs } from '../platform/work';
import { areConnected, lockMembers } from '../relations/application';
import { canMeet, type Pair } from './conditions';
import { beginMove, openIntrosBy } from './introRecords';
import { audienceOf, lifeFrom, outcomeOf } from './introRules';

async function requireIntroducible(work: WorkAs, pair: Pair) {
  const cards = await loadCards(work, pair);
  if (!pair.every(id => cards.get(id)?.connected)) {
    throw new Refusal('refused', 'You can introduce only people you are connected to.');
  }
  // One refusal for both, so that it does not tell of a block between them.
  if ((await areConnected(work, ...pair)) || !(await canMeet(work, pair))) {
    throw new Refusal('refused', 'These two cannot be introduced. They may already be connected.');
  }
}

/** Puts an intro to both people. An ask that either of them has open with the viewer becomes it. */
async function propose(work: WorkAs, { personAId, personBId, reason }: NewIntro, askId?: string) {
  const { db, now, viewerId: introducerId } = work;
  const pair: Pair = [personAId, personBId];
  await requireIntroducible(work, pair);
  const open = await openIntrosBy(work, introducerId, pair);
  const made = open.find(intro => intro.proposedAt);
  if (made)
    throw new Refusal('duplicate', 'You have already introduced these two.', { id: made.id });

  const fulfilledId = askId ?? open[0]?.id;
  // When each asked for the other, the one intro answers both.
  for (const other of open.filter(({ id }) => id !== fulfilledId)) {
    await db.delete(intros).where(eq(intros.id, other.id));
    work.announce(audienceOf(other), { topic: 'intro', id: other.id });
  }

  const proposal = {
    reason,
    status: 'proposed',
    proposedAt: now,
    expiresAt: lifeFrom(now),
  } as const;
  const intro = onlyRow(
    await (fulfilledId
      ? db.update(intros).set(proposal).where(eq(intros.id, fulfilledId)).returning()
      : db
          .insert(intros)
          .values({ ...proposal, introducerId, personAId, personBId, createdAt: now })
          .returning()),
  );
  const change = { topic: 'intro', id: intro.id } as const;
  work.announce([introducerId], change);
  work.announce(pair, { ...change, notice: { kind: 'intro', memberId: introducerId } });
  return outcomeOf(work, intro);
}

export async function makeIntro(work: WorkAs, intro: NewIntro) {
  const people = [work.viewerId, intro.personAId, intro.personBId];
  if (new Set(people).size < 3) {
    throw fieldRefusal('invalid', 'personBId', 'Choose two different people, other than yourself.');
  }
  await lockMembers(work, people);
  return propose(work, intro);
}

export async function fulfilAsk(work: WorkAs, id: string, reason: string) {
  const { intro } = await beginMove(work, id, 'propose');
  return propose(work, { ...intro, reason }, id);
}
