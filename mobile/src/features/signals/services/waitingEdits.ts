import {
  afterEdits,
  type OwnSignalSet,
  SIGNAL_KINDS,
  type SignalEdits,
} from '@intro-network/contracts/signals';

/** Two saves as one. It answers to the earlier one's version, and is news if either was. */
export function joinEdits(earlier: SignalEdits, later: SignalEdits): SignalEdits {
  const joined = { ...earlier };
  for (const kind of SIGNAL_KINDS) {
    const [first, second] = [earlier[kind], later[kind]];
    if (!second) continue;
    const rewordings = [first, second].filter(edit => edit?.text !== undefined);
    joined[kind] = {
      ...first,
      ...second,
      version: first?.version ?? second.version,
      smallFix: rewordings.every(edit => edit?.smallFix),
    };
  }
  return joined;
}

/**
 * Moves a waiting save onto the versions that this device's previous save produced. A repeated
 * save is answered with today's profile, so a signal that reads otherwise keeps its old version.
 */
export function rebaseEdits(waiting: SignalEdits, sent: SignalEdits, saved: OwnSignalSet) {
  const rebased = { ...waiting };
  for (const kind of SIGNAL_KINDS) {
    const [next, previous, now] = [waiting[kind], sent[kind], saved[kind]];
    if (next?.version === undefined || previous?.version === undefined || !now) continue;
    const ours =
      now.version <= previous.version + 1 &&
      now.text === (previous.text ?? now.text) &&
      now.audience === previous.audience;
    if (ours) rebased[kind] = { ...next, version: now.version };
  }
  return rebased;
}

/** Signals as they will be once these saves are sent, each with the version that they answer to. */
export function withWaitingEdits(saved: OwnSignalSet, waiting: SignalEdits[], at: string) {
  const edits = waiting.reduce(joinEdits, {});
  const { signals } = afterEdits(saved, edits, at);
  for (const kind of SIGNAL_KINDS) {
    const signal = signals[kind];
    const version = edits[kind]?.version ?? saved[kind]?.version ?? 0;
    if (signal) signals[kind] = { ...signal, version };
  }
  return signals;
}
