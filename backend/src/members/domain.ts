import type { ErrorCode } from '@intro-network/contracts/errors';
import {
  afterEdits,
  emptySignalMessage,
  type OwnSignalSet,
  SIGNAL_KINDS,
  SIGNAL_LABELS,
  type SignalEdits,
  type SignalKind,
  staleKinds,
} from '@intro-network/contracts/signals';

import { Refusal } from '../platform/refusal';

export interface Profile {
  name: string;
  headline: string;
  signals: OwnSignalSet;
}

export const isComplete = ({ name, headline, signals }: Profile) =>
  Boolean(name && headline && SIGNAL_KINDS.every(kind => signals[kind]?.text));

const staleMessage = (kind: SignalKind) =>
  `“${SIGNAL_LABELS[kind]}” was changed on another device. Choose which to keep.`;

/** Refuses the whole save if any signal is at fault, and names each one. */
function refuseAny(code: ErrorCode, kinds: SignalKind[], messageFor: (kind: SignalKind) => string) {
  const [first] = kinds;
  if (!first) return;
  const fields = Object.fromEntries(kinds.map(kind => [`${kind}.text`, messageFor(kind)]));
  throw new Refusal(code, messageFor(first), { fields });
}

/** The signals after a save, and which of them are news. */
export function applySignalEdits(profile: Profile, edits: SignalEdits, now: Date) {
  if (isComplete(profile)) {
    const blanked = SIGNAL_KINDS.filter(kind => edits[kind]?.text === '');
    refuseAny('invalid', blanked, emptySignalMessage);
  }
  refuseAny('stale', staleKinds(profile.signals, edits), staleMessage);
  return afterEdits(profile.signals, edits, now.toISOString());
}
