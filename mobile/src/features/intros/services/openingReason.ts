import type { MemberCard } from '@intro-network/contracts/members';
import { type SignalKind, visibleSignals } from '@intro-network/contracts/signals';

import { MAKE } from '../wording';

/** The words that a reason starts with. A third person reads them, so only a public signal is quoted. */
export function openingReason(author: MemberCard, kind: SignalKind | undefined): string {
  const signal = kind && visibleSignals(author.signals, false)[kind];
  return kind && signal ? MAKE.quoteSignal(author, kind, signal.text) : '';
}
