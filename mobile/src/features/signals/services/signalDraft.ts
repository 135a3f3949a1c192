import {
  audience,
  emptySignalMessage,
  type OwnSignal,
  type OwnSignalSet,
  SIGNAL_KINDS,
  type SignalEdit,
  type SignalEdits,
  type SignalKind,
  signalText,
} from '@intro-network/contracts/signals';
import { cleanText } from '@intro-network/contracts/text';
import * as z from 'zod';

import { WORDS } from '../wording';

const wording = z.object({ text: z.string(), audience });
type Wording = z.infer<typeof wording>;

export interface SignalDraft extends Wording {
  smallFix: boolean;
  /** The signal that the member began from. Null when it is known to have been replaced. */
  base: Wording | null;
}
export type SignalDrafts = Record<SignalKind, SignalDraft>;

const UNWRITTEN: Wording = { text: '', audience: 'members' };

export function draftOf({ text, audience }: Wording = UNWRITTEN): SignalDraft {
  return { text, audience, smallFix: false, base: { text, audience } };
}

export const draftsOf = ({ workingOn, needNow, openTo }: OwnSignalSet): SignalDrafts => ({
  workingOn: draftOf(workingOn),
  needNow: draftOf(needNow),
  openTo: draftOf(openTo),
});

const same = (one: Wording | null, other: Wording | null) =>
  one !== null &&
  other !== null &&
  one.audience === other.audience &&
  cleanText(one.text) === cleanText(other.text);

export const isEdited = (draft: SignalDraft) => !same(draft, draft.base);

export const isReworded = ({ text }: SignalDraft, saved: Wording = UNWRITTEN) =>
  cleanText(text) !== saved.text;

/**
 * How a draft stands to the saved signal. When that has changed meanwhile, the draft is `behind`
 * if it holds nothing of its own and can simply follow; otherwise the two `clash`.
 */
export function standingOf(draft: SignalDraft, saved: Wording = UNWRITTEN) {
  if (same(draft.base, saved)) return 'current';
  return isEdited(draft) && !same(draft, saved) ? 'clash' : 'behind';
}

/** A draft can be saved when the server would take its text, and no clash is left to settle. */
export const signalDraft = (kind: SignalKind, saved: OwnSignalSet) =>
  wording
    .extend({
      text: signalText(kind).min(1, emptySignalMessage(kind)),
      smallFix: z.boolean(),
      base: wording.nullable(),
    })
    .refine(draft => standingOf(draft, saved[kind]) !== 'clash', {
      path: ['text'],
      error: WORDS.chooseFirst,
    });

export const signalDrafts = (saved: OwnSignalSet) =>
  z.object({
    workingOn: signalDraft('workingOn', saved),
    needNow: signalDraft('needNow', saved),
    openTo: signalDraft('openTo', saved),
  });

/** Puts a refused edit back in its field, unless something newer has been typed there. */
export function reopen(draft: SignalDraft, edit: SignalEdit, saved?: OwnSignal): SignalDraft {
  const { text = draft.text, audience = draft.audience, smallFix = false } = edit;
  const typed = isEdited(draft) ? draft : { text, audience, smallFix };
  return { ...typed, base: edit.version === saved?.version ? draftOf(saved).base : null };
}

/**
 * The save for these drafts. The audience always goes with the text, so that words written for
 * connections cannot land under a wider one.
 */
export function editsOf(drafts: Partial<SignalDrafts>, saved: OwnSignalSet): SignalEdits {
  const edits: SignalEdits = {};
  for (const kind of SIGNAL_KINDS) {
    const draft = drafts[kind];
    if (!draft || !isEdited(draft)) continue;
    const { audience, smallFix } = draft;
    const text = cleanText(draft.text);
    const version = saved[kind]?.version ?? 0;
    edits[kind] = { audience, version, ...(isReworded(draft, saved[kind]) && { text, smallFix }) };
  }
  return edits;
}
