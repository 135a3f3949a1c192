import type { IntroOutcome, NewAsk, NewIntro } from '@intro-network/contracts/intros';
import { INTRO_LIFE_DAYS, OPEN_ASKS } from '@intro-network/contracts/limits';
import { and, eq, inArray, lte } from 'drizzle-orm';

import { loadCards } from '../members/cards';
import { after, DAY } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { fieldRefusal, notFound, Refusal } from '../platform/refusal';
import { intros } from '../platform/tables/introductions';
import type { ReadingAs, WorkAs } from '../platform/work';
import { areConnected, lockMembers } from '../relations/application';
import { requireNoWait } from './allowance';
import { closeIntros } from './closing';
import { canMeet, introBetween, introOpenAt, type Pair } from './conditions';
import { connectWith } from './connecting';
import {
  audienceOf,
  type IntroMove,
  type IntroRow,
  nextIntroStatus,
  OPEN_STATUSES,
  shownState,
} from './introRules';
import { requireApproachable } from './requests';

const lifeFrom = (now: Date) => after(now, INTRO_LIFE_DAYS * DAY);

export const peopleIn = (intro: IntroRow) => [intro.introducerId, intro.personAId, intro.personBId];

function outcomeOf(
  work: WorkAs,
  intro: IntroRow,
  conversationId: string | null = null,
): IntroOutcome {
  return { ...shownState(intro, work), conversationId };
}

export async function findIntro({ db, viewerId }: ReadingAs, id: string) {
  const [intro] = await db.select().from(intros).where(eq(intros.id, id));
  if (!intro || !audienceOf(intro).includes(viewerId)) throw notFound('introduction');
  return intro;
}

/** The open intros of this pair by this introducer, oldest first. */
async function openIntrosBy({ db, now }: WorkAs, introducerId: string, pair: Pair) {
  const theirs = and(eq(intros.introducerId, introducerId), introBetween(pair));
  // Those that have run out are still stored as open, and hold places in the unique indexes.
  await db
    .update(intros)
    .set({ status: 'expired' })
    .where(and(theirs, inArray(intros.status, OPEN_STATUSES), lte(intros.expiresAt, now)));
  return db
    .select()
    .from(intros)
    .where(and(theirs, introOpenAt(now)))
    .orderBy(intros.createdAt);
}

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

/** Locks an intro's three people, and gives the status that the viewer's move leads to. */
async function beginMove(work: WorkAs, id: string, move: IntroMove) {
  const people = peopleIn(await findIntro(work, id));
  await lockMembers(work, people);
  if ((await loadCards(work, people)).size < people.length) throw notFound('introduction');
  // Read again: it may have changed while this waited for the lock.
  const intro = await findIntro(work, id);
  return { intro, status: nextIntroStatus(intro, move, work) };
}

export async function fulfilAsk(work: WorkAs, id: string, reason: string) {
  const { intro } = await beginMove(work, id, 'propose');
  return propose(work, { ...intro, reason }, id);
}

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
