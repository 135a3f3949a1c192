import { useState } from 'react';

import { Screen } from '@shared/kit/Screen';
import { Loaded, NothingHere } from '@shared/kit/States';

import { useNotes } from '../hooks/useNotes';
import type { NoteContent, ShownNote } from '../noteView';
import { WORDS } from '../wording';
import { NoteForm } from './NoteForm';
import { TextChoice } from './TextChoice';

export function SavedNote({ id }: { id: string }) {
  const { notes, download } = useNotes();
  const note = notes.find(each => each.id === id);
  // Held on to, so that a change or deletion elsewhere does not take the editor away.
  const [opened, setOpened] = useState<ShownNote>();
  if (note && !opened) setOpened(note);
  const [clashing, setClashing] = useState<NoteContent>();

  const draftKey = `note:${id}`;
  const mine = clashing ?? (opened?.unsent === 'overtaken' ? opened : undefined);
  if (mine) return <TextChoice id={id} mine={mine} draftKey={draftKey} />;
  return (
    <Screen title={WORDS.edit} lead={WORDS.private}>
      {opened ? (
        <NoteForm
          removable
          id={id}
          note={note}
          initial={note ?? opened}
          draftKey={draftKey}
          onClash={setClashing}
        />
      ) : (
        <Loaded read={download}>
          {() => <NothingHere icon="document-text-outline" message={WORDS.missing} />}
        </Loaded>
      )}
    </Screen>
  );
}
