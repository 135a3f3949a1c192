import * as z from 'zod';

import { instant } from './common';
import { SIGNAL_STALE_DAYS, TEXT_LIMITS } from './limits';
import { textField } from './text';

export const SIGNAL_KINDS = ['workingOn', 'needNow', 'openTo'] as const;
export const signalKind = z.enum(SIGNAL_KINDS);
export type SignalKind = z.infer<typeof signalKind>;

export const SIGNAL_LABELS: Record<SignalKind, string> = {
  workingOn: 'Working on',
  needNow: 'Need right now',
  openTo: 'Open to',
};

export const audience = z.enum(['members', 'connections'], {
  error: 'The audience must be "members" or "connections".',
});
export type Audience = z.infer<typeof audience>;

function eachKind<Schema extends z.ZodType>(schemaFor: (kind: SignalKind) => Schema) {
  return z.object({
    workingOn: schemaFor('workingOn').optional(),
    needNow: schemaFor('needNow').optional(),
    openTo: schemaFor('openTo').optional(),
  });
}

const signal = z.object({
  text: z.string(),
  audience,
  updatedAt: instant.describe('When it was last written. A small fix does not count.'),
  confirmedAt: instant.nullable().describe('When its author last said that it is still true.'),
});
export type Signal = z.infer<typeof signal>;

/** A signal that the viewer may not see is absent. */
export const signalSet = eachKind(() => signal);
export type SignalSet = z.infer<typeof signalSet>;

const ownSignal = signal.extend({ version: z.int() });
export type OwnSignal = z.infer<typeof ownSignal>;

export const ownSignalSet = eachKind(() => ownSignal);
export type OwnSignalSet = z.infer<typeof ownSignalSet>;

export const signalText = (kind: SignalKind) =>
  textField(`“${SIGNAL_LABELS[kind]}”`, TEXT_LIMITS.signal);

export const signalEdits = eachKind(kind =>
  z.object({
    text: signalText(kind).optional(),
    audience: audience.optional(),
    version: z.int().min(0).optional().describe('The version edited; 0 for an unwritten signal.'),
    stillTrue: z.boolean().optional().describe('Confirms the signal as it stands.'),
    smallFix: z.boolean().optional().describe('Overrides the save’s `smallFix` for this signal.'),
  }),
).extend({
  smallFix: z.boolean().optional().describe('A correction: it keeps its age and is not news.'),
});
export type SignalEdits = z.infer<typeof signalEdits>;
export type SignalEdit = NonNullable<SignalEdits[SignalKind]>;

export const emptySignalMessage = (kind: SignalKind) =>
  `“${SIGNAL_LABELS[kind]}” cannot be empty. Write a few words.`;

/**
 * The one rule for who sees a signal. `close` is true for the author and their connections. It is
 * shared so that the app's preview shows what the server sends.
 */
export function visibleSignals(signals: SignalSet, close: boolean): SignalSet {
  const visible: SignalSet = {};
  for (const kind of SIGNAL_KINDS) {
    const found = signals[kind];
    if (found?.text && (close || found.audience === 'members')) {
      const { text, audience, updatedAt, confirmedAt } = found;
      visible[kind] = { text, audience, updatedAt, confirmedAt };
    }
  }
  return visible;
}

/** Whether its author should be asked "Still true?". */
export function needsConfirming({ updatedAt, confirmedAt }: Signal, now: Date): boolean {
  const days = (now.getTime() - Date.parse(confirmedAt ?? updatedAt)) / 86_400_000;
  return days >= SIGNAL_STALE_DAYS;
}

/**
 * What a save makes of a member's signals, and which of them are news. The server stores the
 * result, and the app shows it while the save is on its way.
 */
export function afterEdits(current: OwnSignalSet, edits: SignalEdits, at: string) {
  const signals = { ...current };
  const news: SignalKind[] = [];

  for (const kind of SIGNAL_KINDS) {
    const before = current[kind] ?? unwritten(at);
    const {
      text = before.text,
      audience = before.audience,
      smallFix = edits.smallFix,
      stillTrue,
    } = edits[kind] ?? {};

    let signal = stillTrue && before.text ? { ...before, confirmedAt: at } : before;
    if (text !== before.text || audience !== before.audience) {
      signal = { ...signal, text, audience, version: before.version + 1 };
    }
    if (text !== before.text && !(smallFix && before.text)) {
      signal = { ...signal, updatedAt: at, confirmedAt: null };
      news.push(kind);
    }
    if (signal !== before) signals[kind] = signal;
  }
  return { signals, news };
}

function unwritten(at: string): OwnSignal {
  return { text: '', audience: 'members', version: 0, updatedAt: at, confirmedAt: null };
}

/** The signals that a save would change, though it was written against an older version of them. */
export function staleKinds(current: OwnSignalSet, edits: SignalEdits): SignalKind[] {
  return SIGNAL_KINDS.filter(kind => {
    const before = current[kind] ?? unwritten('');
    const { version = before.version, text, audience, stillTrue } = edits[kind] ?? {};
    const differs =
      (text ?? before.text) !== before.text || (audience ?? before.audience) !== before.audience;
    return version !== before.version && (differs || stillTrue);
  });
}
