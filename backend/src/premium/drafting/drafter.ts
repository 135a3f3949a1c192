import type { DrafterKind } from '@intro-network/contracts/premium';
import type { SignalKind } from '@intro-network/contracts/signals';

export type SignalTexts = Partial<Record<SignalKind, string>>;

/** All that a drafter learns about the two members. */
export interface MessageBrief {
  purpose: 'request' | 'firstMessage';
  mine: SignalTexts;
  theirs: SignalTexts;
  /** In characters. */
  limit: number;
}

export interface SignalBrief {
  kind: SignalKind;
  text: string;
  limit: number;
}

export interface Drafter {
  kind: DrafterKind;
  /** The body of a message, with no greeting or signature. */
  message: (brief: MessageBrief) => Promise<string>;
  refine: (brief: SignalBrief) => Promise<string>;
}
