import { and, eq, inArray, lte } from 'drizzle-orm';

import { loadCards } from '../members/cards';
import { notFound } from '../platform/refusal';
import { introOpenAt, intros, OPEN_STATUSES } from '../platform/tables/introductions';
import type { ReadingAs, WorkAs } from '../platform/work';
import { lockMembers } from '../relations/application';
import { introBetween, type Pair } from './conditions';
import { audienceOf, type IntroMove, nextIntroStatus, peopleIn } from './introRules';

export async function findIntro({ db, viewerId }: ReadingAs, id: string) {
  const [intro] = await db.select().from(intros).where(eq(intros.id, id));
  if (!intro || !audienceOf(intro).includes(viewerId)) throw notFound('introduction');
  return intro;
}

/** The open intros of this pair by this introducer, oldest first. */
export async function openIntrosBy({ db, now }: WorkAs, introducerId: string, pair: Pair) {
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

/** Locks an intro's three people, and gives the status that the viewer's move leads to. */
export async function beginMove(work: WorkAs, id: string, move: IntroMove) {
  const people = peopleIn(await findIntro(work, id));
  await lockMembers(work, people);
  if ((await loadCards(work, people)).size < people.length) throw notFound('introduction');
  // Read again: it may have changed while this waited for the lock.
  const intro = await findIntro(work, id);
  return { intro, status: nextIntroStatus(intro, move, work) };
}
