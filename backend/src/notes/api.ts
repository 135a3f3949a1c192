import { notesApi } from '@intro-network/contracts/notes';

import type { Platform } from '../platform/platform';
import { listNotes, readNote } from './reading';
import { createNote, deleteNote, saveNote } from './writing';

export function mountNotes({ serve }: Platform) {
  serve(notesApi.list, (reading, { query }) => listNotes(reading, query));
  serve(notesApi.read, (reading, { params }) => readNote(reading, params.id));
  serve(notesApi.create, (work, { body }) => createNote(work, body));
  serve(notesApi.save, (work, { params, body }) => saveNote(work, params.id, body));
  serve(notesApi.remove, (work, { params }) => deleteNote(work, params.id));
}
