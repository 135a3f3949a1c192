import * as z from 'zod';

import { instant } from './common';
import { TEXT_LIMITS } from './limits';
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
  }),
).extend({ smallFix: z.boolean().optional() });
export type SignalEdits = z.infer<typeof signalEdits>;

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

/** What an edit makes of a signal. It returns the same object when the edit changes nothing. */
export function editSignal(
  current: OwnSignal | undefined,
  edit: NonNullable<SignalEdits[SignalKind]>,
  { at, smallFix }: { at: string; smallFix?: boolean },
): OwnSignal {
  const before = current ?? {
    text: '',
    audience: 'members',
    version: 0,
    updatedAt: at,
    confirmedAt: null,
  };
  const { text = before.text, audience = before.audience } = edit;
  const confirmed = edit.stillTrue ? { ...before, confirmedAt: at } : before;
  if (text === before.text && audience === before.audience) return confirmed;

  const isNews = text !== before.text && !(smallFix && before.text);
  return {
    ...confirmed,
    ...(isNews && { updatedAt: at, confirmedAt: null }),
    text,
    audience,
    version: before.version + 1,
  };
}
