import type { PageQuery } from '@intro-network/contracts/common';
import type { Note } from '@intro-network/contracts/notes';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import { faceColumns, toFace, visibleTo } from '../members/cards';
import { byTime, timeKeyOf } from '../platform/keyset';
import { toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { members } from '../platform/tables/members';
import { notes } from '../platform/tables/notes';
import type { ReadingAs } from '../platform/work';

/** The only query that reads notes, so no caller can leave out the owner. */
async function ownNotes({ db, viewerId }: ReadingAs, which: SQL | undefined, limit: number) {
  const rows = await db
    .select({ stored: notes, subject: faceColumns })
    .from(notes)
    .leftJoin(members, and(eq(members.id, notes.subjectUserId), visibleTo(viewerId)))
    .where(and(eq(notes.ownerId, viewerId), which))
    .orderBy(desc(notes.createdAt), desc(notes.id))
    .limit(limit);
  return rows.map(({ stored, subject }): Note => ({
    id: stored.id,
    subjectUserId: subject?.id ?? null,
    subject: subject && toFace(subject),
    metAt: stored.metAt,
    discussed: stored.discussed,
    followUps: stored.followUps,
    version: stored.version,
    createdAt: stored.createdAt.toISOString(),
    updatedAt: stored.updatedAt.toISOString(),
  }));
}

export async function listNotes(reading: ReadingAs, { cursor, limit }: PageQuery) {
  const { resume } = byTime(cursor, notes.createdAt, notes.id);
  return toPage(
    await ownNotes(reading, resume, limit + 1),
    limit,
    note => timeKeyOf(new Date(note.createdAt), note.id),
    note => note,
  );
}

export async function findNote(reading: ReadingAs, id: string): Promise<Note | undefined> {
  return (await ownNotes(reading, eq(notes.id, id), 1))[0];
}

export async function readNote(reading: ReadingAs, id: string): Promise<Note> {
  const note = await findNote(reading, id);
  if (!note) throw notFound('note');
  return note;
}
