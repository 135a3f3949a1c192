import type { MemberFace } from '@intro-network/contracts/members';
import { type Note, NOTE_PARTS, type NoteText } from '@intro-network/contracts/notes';
import { indexTerms } from '@intro-network/contracts/search';

/** What a member writes. */
export type NoteContent = NoteText & { subject: MemberFace | null };

/** A note as this device knows it. `unsent` marks text that the server does not have. */
export type ShownNote = Note & { unsent?: 'waiting' | 'overtaken' };

export const textOf = (note: NoteText) =>
  NOTE_PARTS.map(part => note[part])
    .filter(Boolean)
    .join('\n\n');

/** Equal for two notes exactly when their person and texts are. */
export const fingerprintOf = (note: NoteContent) =>
  JSON.stringify([note.subject?.id, ...NOTE_PARTS.map(part => note[part])]);

const terms = new WeakMap<NoteContent, string[]>();

/** Folded at the first search, and not again until the note changes. */
export function searchTermsOf(note: NoteContent): string[] {
  const known = terms.get(note) ?? indexTerms(`${note.subject?.name ?? ''}\n${textOf(note)}`);
  terms.set(note, known);
  return known;
}
