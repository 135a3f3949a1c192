import type { NewAsk } from '@intro-network/contracts/intros';
import { OPEN_ASKS } from '@intro-network/contracts/limits';
import { and, eq } from 'drizzle-orm';

import { loadCards } from '../members/cards';
import { onlyRow } from '../platform/database/database';
import { fieldRefusal, Refusal } from '../platform/refusal';
import { introOpenAt, intros } from '../platform/tables/introductions';
import type { WorkAs } from '../platform/work';
import { lockMembers } from '../relations/application';
import { requireNoWait } from './allowance';
import { openIntrosBy } from './introRecords';
import { audienceOf, lifeFrom, outcomeOf } from './introRules';
import { requireApproachable } from './requests';

async function requireAskable(work: WorkAs, { introducerId, personId }: NewAsk) {
  const { db, now, viewerId } = work;
  await requireApproachable(work, personId);
  const theirCards = await loadCards({ ...work, viewerId: introducerId }, [
    introducerId,
    viewerId,
    personId,
  ]);
  const isMutual = [viewerId, personId].every(id => theirCards.get(id)?.connected);
  if (!isMutual || !theirCards.has(introducerId)) {
    throw new Refusal('refused', 'Ask someone who is connected to you both.');
  }
  await requireNoWait(work, personId);

  const open = await openIntrosBy(work, introducerId, [viewerId, personId]);
  const known = open.find(intro => audienceOf(intro).includes(viewerId));
  if (known) {
    const message = known.proposedAt
      ? 'They have already made this introduction. Find it in Intros.'
      : 'You have already asked them for this introduction.';
    throw new Refusal('duplicate', message, { id: known.id });
  }
  const myAsks = and(eq(intros.requestedById, viewerId), introOpenAt(now, ['requested']));
  if ((await db.$count(intros, myAsks)) >= OPEN_ASKS) {
    throw new Refusal(
      'limit_reached',
      `You have ${OPEN_ASKS} asks waiting for an answer. Withdraw one, or wait.`,
    );
  }
}

export async function askForIntro(work: WorkAs, ask: NewAsk) {
  const { db, now, viewerId } = work;
  const { introducerId, personId, message } = ask;
  const people = [viewerId, introducerId, personId];
  if (new Set(people).size < 3) {
    throw fieldRefusal('invalid', 'introducerId', 'An introduction takes three different people.');
  }
  await lockMembers(work, people);
  await requireAskable(work, ask);

  const intro = onlyRow(
    await db
      .insert(intros)
      .values({
        introducerId,
        personAId: viewerId,
        personBId: personId,
        requestedById: viewerId,
        askMessage: message,
        status: 'requested',
        createdAt: now,
        expiresAt: lifeFrom(now),
      })
      .returning(),
  );
  const change = { topic: 'intro', id: intro.id } as const;
  work.announce([viewerId], change);
  work.announce([introducerId], { ...change, notice: { kind: 'introAsk', memberId: viewerId } });
  return outcomeOf(work, intro);
}
