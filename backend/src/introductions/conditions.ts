import { and, eq, inArray, or } from 'drizzle-orm';

import { members } from '../platform/tables/members';
import { connectRequests, intros } from '../platform/tables/introductions';
import type { Reading } from '../platform/work';
import { visibleTo } from '../members/cards';

export type Pair = [string, string];

export const requestBetween = (pair: Pair) =>
  and(inArray(connectRequests.fromId, pair), inArray(connectRequests.toId, pair));

export const requestInvolving = (memberId: string) =>
  or(eq(connectRequests.fromId, memberId), eq(connectRequests.toId, memberId));

export const introBetween = (pair: Pair) =>
  and(inArray(intros.personAId, pair), inArray(intros.personBId, pair));

export const introInvolving = (memberId: string) =>
  or(
    eq(intros.introducerId, memberId),
    eq(intros.personAId, memberId),
    eq(intros.personBId, memberId),
  );

/** Both are listed, and neither has blocked the other. */
export async function canMeet({ db }: Reading, pair: Pair) {
  return (
    (await db.$count(
      members,
      and(inArray(members.id, pair), visibleTo(pair[0]), visibleTo(pair[1])),
    )) === 2
  );
}
