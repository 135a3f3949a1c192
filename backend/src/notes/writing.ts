import { randomUUID } from 'node:crypto';

import {
  type NewNote,
  NOTE_PARTS,
  type NoteReceipt,
  type NoteRevision,
} from '@intro-network/contracts/notes';
import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { notFound, Refusal } from '../platform/refusal';
import { members } from '../platform/tables/members';
import { notes } from '../platform/tables/notes';
import type { WorkAs } from '../platform/work';
import { lockMembers } from '../relations/application';
import { findNote, readNote } from './reading';

const ownNote = ({ viewerId }: WorkAs, id: string) =>
  and(eq(notes.ownerId, viewerId), eq(notes.id, id));

const receiptOf = (note: NoteReceipt) => pick(note, ['id', 'subjectUserId', 'version']);

/** A note written offline may arrive after its person has left. Its text is still kept. */
async function remainingMember({ db }: WorkAs, id: string | null) {
  if (!id) return null;
  const [member] = await db
    .select({ id: members.id })
    .from(members)
    .where(eq(members.id, id))
    .for('key share');
  return member?.id ?? null;
}

export async function saveNote(work: WorkAs, id: string, revision: NoteRevision) {
  const { db, now, viewerId } = work;
  await lockMembers(work, [viewerId]);
  const current = await findNote(work, id);
  if (!current && revision.version > 0) throw notFound('note');

  // A hidden person reads as nobody, so an edit that leaves the field alone keeps the link.
  const samePerson = current?.subjectUserId === revision.subjectUserId;
  if (samePerson && NOTE_PARTS.every(part => current[part] === revision[part])) {
    return receiptOf(current);
  }
  if (current && current.version !== revision.version) {
    throw new Refusal('stale', 'This note was changed on another device.', { id });
  }

  const changes = {
    ...pick(revision, NOTE_PARTS),
    ...(!samePerson && { subjectUserId: await remainingMember(work, revision.subjectUserId) }),
    version: revision.version + 1,
    updatedAt: now,
  };
  if (current) await db.update(notes).set(changes).where(ownNote(work, id));
  else await db.insert(notes).values({ ...changes, id, ownerId: viewerId, createdAt: now });

  work.announce([viewerId], { topic: 'note', id });
  return receiptOf(await readNote(work, id));
}

export const createNote = (work: WorkAs, { id = randomUUID(), ...written }: NewNote) =>
  saveNote(work, id, { ...written, version: 0 });

export async function deleteNote(work: WorkAs, id: string) {
  await lockMembers(work, [work.viewerId]);
  const removed = await work.db.delete(notes).where(ownNote(work, id)).returning({ id: notes.id });
  if (removed.length === 0) throw notFound('note');
  work.announce([work.viewerId], { topic: 'note', id });
  return {};
}
