import { memberFace } from '@intro-network/contracts/members';
import { NOTE_PARTS, noteText } from '@intro-network/contracts/notes';
import { noop, pick } from 'es-toolkit';
import { useState } from 'react';
import * as z from 'zod';

import { CallFailure, problemOf } from '@core/api/http';
import { wasOvertaken } from '@core/queue/queuedWrite';
import { keepDraft, readDraft } from '@core/storage/drafts';
import { useLeave } from '@core/useLeave';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { confirm } from '@shared/kit/confirm';
import { showDone } from '@shared/kit/toasts';

import { fingerprintOf, type NoteContent, type ShownNote } from '../noteView';
import { downloadNote } from '../services/downloads';
import { removeNote, saveNote } from '../services/writes';
import { WORDS } from '../wording';

const schema = noteText.safeExtend({
  subject: memberFace.nullable(),
  /** The text that the editing began from. It stays with the draft, which may be days old. */
  startedFrom: z.string(),
});

const CHANGED_ELSEWHERE = { code: 'stale', message: WORDS.changedElsewhere } as const;

export interface Editing {
  id: string;
  /** The note as it stands now. Undefined for a new one, or one deleted meanwhile. */
  note?: ShownNote;
  initial: NoteContent;
  draftKey: string;
  /** The note changed elsewhere, so the member must choose between it and this. */
  onClash?: (mine: NoteContent) => void;
}

export function useNoteEditor({ id, note, initial, draftKey, onClash }: Editing) {
  const leave = useLeave();
  const values = {
    ...pick(initial, [...NOTE_PARTS, 'subject']),
    startedFrom: note ? fingerprintOf(note) : '',
  };
  const form = useKeptForm({ schema, initial: values, draftKey });
  const [restored, setRestored] = useState(() => readDraft(draftKey) !== undefined);

  async function store({ startedFrom, ...mine }: z.infer<typeof schema>) {
    const standing = note ? fingerprintOf(note) : '';
    const changed = standing !== startedFrom && standing !== fingerprintOf(mine);
    if (changed || note?.unsent === 'overtaken') throw new CallFailure(CHANGED_ELSEWHERE);
    await saveNote(id, mine, note);
  }

  // The fault is thrown on, so that the draft stays until the member has chosen.
  const save = form.submit(async typed => {
    await store(typed).catch(async (fault: unknown) => {
      if (wasOvertaken({ problem: problemOf(fault) })) {
        await downloadNote(id).catch(noop);
        onClash?.(typed);
      }
      throw fault;
    });
    leave();
    showDone(WORDS.saved);
  });

  function discardDraft() {
    form.reset(values);
    keepDraft(draftKey, undefined);
    setRestored(false);
  }

  async function askToRemove() {
    const { removeTitle: title, removeMessage: message, remove: action } = WORDS;
    if (!(await confirm({ title, message, action, danger: true }))) return;
    await removeNote(id);
    keepDraft(draftKey, undefined);
    leave();
    showDone(WORDS.removed);
  }

  return { form, save, restored, discardDraft, askToRemove };
}
