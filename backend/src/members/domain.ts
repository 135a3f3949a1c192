import {
  editSignal,
  type OwnSignalSet,
  SIGNAL_KINDS,
  SIGNAL_LABELS,
  type SignalEdits,
  type SignalKind,
} from '@intro-network/contracts/signals';

import { fieldRefusal } from '../platform/refusal';

export interface Profile {
  name: string;
  headline: string;
  signals: OwnSignalSet;
}

export const isComplete = ({ name, headline, signals }: Profile) =>
  Boolean(name && headline && SIGNAL_KINDS.every(kind => signals[kind]?.text));

/** The signals after a save, and which of them are news. */
export function applySignalEdits(profile: Profile, edits: SignalEdits, now: Date) {
  const signals = { ...profile.signals };
  const news: SignalKind[] = [];

  for (const kind of SIGNAL_KINDS) {
    const edit = edits[kind];
    if (!edit) continue;
    const before = signals[kind];
    const edited = editSignal(before, edit, { at: now.toISOString(), smallFix: edits.smallFix });
    const label = `“${SIGNAL_LABELS[kind]}”`;
    const version = before?.version ?? 0;

    const changesSomething = edited.version !== version || edit.stillTrue;
    if (changesSomething && (edit.version ?? version) !== version) {
      throw fieldRefusal('stale', `${kind}.text`, `${label} was changed on another device.`);
    }
    if (!edited.text && isComplete(profile)) {
      throw fieldRefusal('invalid', `${kind}.text`, `${label} cannot be empty. Write a few words.`);
    }
    if (edited.text !== before?.text && !edits.smallFix) news.push(kind);
    signals[kind] = edited;
  }
  return { signals, news };
}
