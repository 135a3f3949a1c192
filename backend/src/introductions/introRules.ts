import {
  type Intro,
  INTRO_ENDED,
  type IntroOutcome,
  type IntroStatus,
} from '@intro-network/contracts/intros';
import { INTRO_LIFE_DAYS } from '@intro-network/contracts/limits';

import { after, DAY } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import { type intros, OPEN_STATUSES } from '../platform/tables/introductions';

export type IntroRow = typeof intros.$inferSelect;
export type StoredStatus = IntroRow['status'];
export type IntroMove = 'propose' | 'accept' | 'decline' | 'withdraw';

interface Viewing {
  viewerId: string;
  now: Date;
}

export const lifeFrom = (now: Date) => after(now, INTRO_LIFE_DAYS * DAY);

export const peopleIn = (intro: IntroRow) => [intro.introducerId, intro.personAId, intro.personBId];

const statusAt = ({ status, expiresAt }: IntroRow, now: Date): StoredStatus =>
  OPEN_STATUSES.includes(status) && expiresAt <= now ? 'expired' : status;

/** Those who know of an intro. Someone asked about learns of it only once it is proposed. */
export const audienceOf = ({ introducerId, personAId, personBId, proposedAt }: IntroRow) =>
  proposedAt ? [introducerId, personAId, personBId] : [introducerId, personAId];

export function roleOf(intro: IntroRow, memberId: string): Intro['role'] {
  if (memberId === intro.introducerId) return 'introducer';
  return memberId === intro.personAId ? 'personA' : 'personB';
}

const ACCEPTED_BY = { introducer: null, personA: 'acceptedByA', personB: 'acceptedByB' } as const;

function shownStatus(intro: IntroRow, { viewerId, now }: Viewing): IntroStatus {
  const status = statusAt(intro, now);
  if (status === 'acceptedByA' || status === 'acceptedByB') return 'proposed';
  // Were a withdrawal told apart, `declined` would point at the other party.
  const hidden = status === 'withdrawn' && intro.proposedAt && intro.withdrawnById !== viewerId;
  return hidden ? 'declined' : status;
}

/** All that a member is told of an intro's state: never another's answer, or who ended it. */
export function shownState(intro: IntroRow, viewing: Viewing) {
  const accepted = statusAt(intro, viewing.now) === ACCEPTED_BY[roleOf(intro, viewing.viewerId)];
  return {
    id: intro.id,
    status: shownStatus(intro, viewing),
    myAnswer: accepted ? ('accepted' as const) : null,
  };
}

export const outcomeOf = (
  viewing: Viewing,
  intro: IntroRow,
  conversationId: string | null = null,
): IntroOutcome => ({ ...shownState(intro, viewing), conversationId });

function answerAsk(role: Intro['role'], move: IntroMove): StoredStatus {
  if (role !== 'introducer') {
    if (move === 'withdraw') return 'withdrawn';
    throw new Refusal('refused', 'This introduction has not been made yet.');
  }
  if (move === 'propose') return 'proposed';
  if (move === 'decline') return 'declinedByIntroducer';
  throw new Refusal('refused', 'Make this introduction, or decline to.');
}

function answerProposal(intro: IntroRow, viewerId: string, move: IntroMove): StoredStatus {
  const ownAcceptance = ACCEPTED_BY[roleOf(intro, viewerId)];
  if (move === 'propose') {
    if (ownAcceptance) throw new Refusal('refused', 'Only the introducer can make an intro.');
    throw new Refusal('duplicate', 'You have already made this introduction.');
  }
  if (move === 'withdraw') {
    if (!ownAcceptance || viewerId === intro.requestedById) return 'withdrawn';
    throw new Refusal('refused', 'Only someone who made or asked for an intro can withdraw it.');
  }
  if (!ownAcceptance) throw new Refusal('refused', 'Only the two people introduced can answer.');
  if (move === 'decline') return 'declined';
  return ['proposed', ownAcceptance].includes(intro.status) ? ownAcceptance : 'connected';
}

/** The status that a member's move gives an intro. A move that they may not make is refused. */
export function nextIntroStatus(intro: IntroRow, move: IntroMove, viewing: Viewing): StoredStatus {
  const status = statusAt(intro, viewing.now);
  if (status === 'connected') throw new Refusal('stale', 'This introduction is already complete.');
  if (!OPEN_STATUSES.includes(status)) throw new Refusal('stale', INTRO_ENDED);
  return status === 'requested'
    ? answerAsk(roleOf(intro, viewing.viewerId), move)
    : answerProposal(intro, viewing.viewerId, move);
}
