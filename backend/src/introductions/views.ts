import type { Intro } from '@intro-network/contracts/intros';
import type { MemberCard } from '@intro-network/contracts/members';
import type { ConnectRequest } from '@intro-network/contracts/requests';

import { loadCards } from '../members/cards';
import { notFound } from '../platform/refusal';
import type { ReadingAs } from '../platform/work';
import { findIntro } from './introRecords';
import { type IntroRow, peopleIn, roleOf, shownState } from './introRules';
import { type RequestRow, requestStatusAt } from './requestRules';
import { findRequest } from './requests';

type Cards = Map<string, MemberCard>;

export const counterpartIn = ({ fromId, toId }: RequestRow, viewerId: string) =>
  fromId === viewerId ? toId : fromId;

/** When an intro last became news. No answer moves it, so order and age give none away. */
export const introTime = ({ proposedAt, createdAt }: IntroRow) => proposedAt ?? createdAt;

/** Undefined when the other person is hidden from the viewer. */
export function viewRequest(
  { viewerId, now }: ReadingAs,
  request: RequestRow,
  cards: Cards,
): ConnectRequest | undefined {
  const member = cards.get(counterpartIn(request, viewerId));
  if (!member) return undefined;
  return {
    kind: 'request',
    id: request.id,
    status: requestStatusAt(request, now),
    incoming: request.toId === viewerId,
    member,
    message: request.message,
    fromInvite: request.fromInvite,
    at: request.createdAt.toISOString(),
    expiresAt: request.expiresAt.toISOString(),
  };
}

/** Undefined when any of its people is hidden from the viewer. */
export function viewIntro(reading: ReadingAs, intro: IntroRow, cards: Cards): Intro | undefined {
  const [introducer, personA, personB] = peopleIn(intro).map(id => cards.get(id));
  if (!introducer || !personA || !personB) return undefined;
  const role = roleOf(intro, reading.viewerId);
  return {
    kind: 'intro',
    ...shownState(intro, reading),
    role,
    introducer,
    personA,
    personB,
    askMessage: intro.requestedById && role !== 'personB' ? intro.askMessage : null,
    reason: intro.reason,
    proposed: intro.proposedAt !== null,
    at: introTime(intro).toISOString(),
    expiresAt: intro.expiresAt.toISOString(),
  };
}

export async function readRequest(reading: ReadingAs, id: string) {
  const request = await findRequest(reading, id);
  const cards = await loadCards(reading, [counterpartIn(request, reading.viewerId)]);
  const view = viewRequest(reading, request, cards);
  if (!view) throw notFound('request');
  return view;
}

export async function readIntro(reading: ReadingAs, id: string) {
  const intro = await findIntro(reading, id);
  const view = viewIntro(reading, intro, await loadCards(reading, peopleIn(intro)));
  if (!view) throw notFound('introduction');
  return view;
}
