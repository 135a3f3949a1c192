import type { SignalKind } from '@intro-network/contracts/signals';

/** How a context tells those above it what happened. Listeners run in the same transaction. */
export interface DomainEvents {
  /** Someone signed up or in with an invite code. */
  inviteCodeGiven: { memberId: string; code: string };
  profileCompleted: { memberId: string };
  /** Signals with new wording that count as news. Completing a profile publishes all three. */
  signalsPublished: { memberId: string; kinds: SignalKind[] };
  /** A disconnection or a block. */
  pairParted: { memberId: string; otherId: string };
  memberSuspended: { memberId: string };
  /** The account is about to be deleted. Its rows are still there. */
  memberLeaving: { memberId: string };
}
