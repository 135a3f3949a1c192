import type { MemberCard } from '@intro-network/contracts/members';
import { indexTerms, queryTerms, searchMatcher } from '@intro-network/contracts/search';
import { SIGNAL_KINDS, type SignalKind, type SignalSet } from '@intro-network/contracts/signals';
import { pick } from 'es-toolkit';

import { cardTerms } from '@shared/members/cardTerms';

export interface Narrowing {
  q: string;
  kind?: SignalKind;
  available: boolean;
}

const termsIn = (signals: SignalSet, kind: SignalKind) => indexTerms(signals[kind]?.text ?? '');

/** What a row shows: the signals that hold a searched word, or else what they build and need. */
export function signalsToShow(signals: SignalSet, { q, kind: only }: Narrowing): SignalSet {
  const wanted = queryTerms(q);
  const matched = (only ? [only] : SIGNAL_KINDS).filter(kind =>
    wanted.some(start => termsIn(signals, kind).some(term => term.startsWith(start))),
  );
  return pick(signals, matched.length > 0 ? matched : ['workingOn', 'needNow']);
}

/** The server's search, on the members that the device has saved. */
export function narrowSaved<Member extends MemberCard>(
  saved: Member[],
  { q, kind, available }: Narrowing,
  now: number,
) {
  const matches = searchMatcher(q);
  const searched = (member: Member) => (kind ? termsIn(member.signals, kind) : cardTerms(member));
  return saved.filter(
    member =>
      matches(searched(member)) && (!available || Date.parse(member.availableUntil ?? '') > now),
  );
}
