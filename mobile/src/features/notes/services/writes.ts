import type { InputOf } from '@intro-network/contracts/endpoint';
import { type Note, NOTE_PARTS, notesApi } from '@intro-network/contracts/notes';
import { pick } from 'es-toolkit';

import { problemOf } from '@core/api/http';
import { queuedWrite } from '@core/queue/queuedWrite';
import { discardRefused, useQueue } from '@core/queue/store';
import { navigator } from '@core/routes';

import { type NoteContent, textOf } from '../noteView';
import { WORDS } from '../wording';
import { learnOf } from './downloads';

type SaveInput = InputOf<typeof notesApi.save>;

/** A queued save carries the whole note beside its request, to be shown until it is sent. */
export const noteIn = (input: SaveInput): Note => ({
  ...(input as SaveInput & { note: Note }).note,
  version: input.body.version,
});

const onVersion = (input: SaveInput, version: number) => ({
  ...input,
  body: { ...input.body, version },
});

const recordOf = (id: string) => `note:${id}`;

/** Drops the refused writes to a note, once the member has settled what it should say. */
export function forgetRefusals(id: string) {
  for (const { key, record } of useQueue.getState().refused) {
    if (record === recordOf(id)) discardRefused(key);
  }
}

export const noteSaves = queuedWrite(notesApi.save, {
  refresh: [],
  onSent: ({ id, version }, input) => learnOf(id, { ...noteIn(input), version }),
  merge: (earlier, later) => onVersion(later, earlier.body.version),
  rebase: (waiting, { version }) => onVersion(waiting, version),
  compare: ({ params }) => navigator.navigate('NoteEditor', params),
});

export const noteRemovals = queuedWrite(notesApi.remove, {
  refresh: [],
  onSent(_, { params: { id } }) {
    forgetRefusals(id);
    learnOf(id, undefined);
  },
});

/** Saves `content` over the version of the note that this device last saw, if it saw one. */
export async function saveNote(id: string, content: NoteContent, over: Note | undefined) {
  const { subject } = content;
  const now = new Date().toISOString();
  const body = {
    ...pick(content, NOTE_PARTS),
    subjectUserId: subject?.id ?? null,
    version: over?.version ?? 0,
  };
  const note: Note = { ...body, id, subject, createdAt: over?.createdAt ?? now, updatedAt: now };
  const input = { params: { id }, body, note };
  await noteSaves.submit(input, {
    label: WORDS.savingLabel(subject?.name),
    text: textOf(content),
    record: recordOf(id),
  });
}

export async function removeNote(id: string) {
  await noteRemovals
    .submit({ params: { id } }, { label: WORDS.removingLabel, record: recordOf(id) })
    .catch((fault: unknown) => {
      if (problemOf(fault).code !== 'not_found') throw fault;
      learnOf(id, undefined);
    });
}
