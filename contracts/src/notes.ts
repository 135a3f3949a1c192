import * as z from 'zod';

import { byId, done, instant, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { memberFace } from './members';
import { textField } from './text';

export const NOTE_PARTS = ['metAt', 'discussed', 'followUps'] as const;
export type NotePart = (typeof NOTE_PARTS)[number];
export type NoteText = Record<NotePart, string>;

export const NOTE_LABELS: NoteText = {
  metAt: 'Met at',
  discussed: 'Discussed',
  followUps: 'Follow-ups',
};

const part = (name: NotePart) =>
  textField(`“${NOTE_LABELS[name]}”`, TEXT_LIMITS[name], { oneLine: name === 'metAt' });

const eachPart = <Schema extends z.ZodType>(schemaFor: (name: NotePart) => Schema) => ({
  metAt: schemaFor('metAt'),
  discussed: schemaFor('discussed'),
  followUps: schemaFor('followUps'),
});

const saysSomething = z.refine<NoteText>(text => NOTE_PARTS.some(name => text[name]), {
  path: ['discussed'],
  error: 'Write where you met, what you discussed or what you promised.',
});

/** What the editor and the server both ask of a note's text. */
export const noteText = z.object(eachPart(part)).check(saysSomething);

const subjectUserId = recordId.nullable();

const newNote = z
  .object({
    id: recordId.optional(),
    subjectUserId: subjectUserId.default(null),
    ...eachPart(name => part(name).default('')),
  })
  .check(saysSomething);
export type NewNote = z.infer<typeof newNote>;

const noteRevision = noteText.safeExtend({
  subjectUserId,
  version: z.int().min(0).describe('The version edited; 0 for a note that the server lacks.'),
});
export type NoteRevision = z.infer<typeof noteRevision>;

export const note = z.object({
  id: recordId,
  subjectUserId: subjectUserId.describe('Null while the person is hidden, and once they leave.'),
  subject: memberFace.nullable(),
  metAt: z.string(),
  discussed: z.string(),
  followUps: z.string(),
  version: z.int(),
  createdAt: instant,
  updatedAt: instant,
});
export type Note = z.infer<typeof note>;

const noteReceipt = note.pick({ id: true, subjectUserId: true, version: true });
export type NoteReceipt = z.infer<typeof noteReceipt>;

export const notesApi = {
  list: endpoint({
    method: 'GET',
    path: '/notes',
    summary: 'My notes, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(note),
    refreshOn: ['note', 'connection'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/notes/:id',
    summary: 'One of my notes',
    access: 'account',
    params: byId,
    reply: note,
    refreshOn: ['note', 'connection'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/notes',
    summary: 'Write a private note',
    access: 'member',
    body: newNote,
    reply: noteReceipt,
    creates: true,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/notes/:id',
    summary: 'Save a note under an id that the app made, unless it changed meanwhile',
    access: 'member',
    params: byId,
    body: noteRevision,
    reply: noteReceipt,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Delete one of my notes',
    access: 'account',
    params: byId,
    reply: done,
  }),
};
