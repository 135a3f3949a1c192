import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { RowGroup, Section } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Bones } from '@shared/kit/States';

import { useNotes } from '../hooks/useNotes';
import { useSubject } from '../hooks/useSubject';
import { WORDS } from '../wording';
import { NoteForm } from './NoteForm';
import { NoteRow } from './NoteRow';

const BLANK = { metAt: '', discussed: '', followUps: '' };
const EARLIER_SHOWN = 10;

export function NewNote({ memberId }: { memberId?: string }) {
  const [id] = useState(randomUUID);
  const subject = useSubject(memberId);
  const earlier = useNotes()
    .notes.filter(note => note.subjectUserId === memberId && note.id !== id)
    .slice(0, EARLIER_SHOWN);

  return (
    <Screen title={WORDS.add} lead={WORDS.private}>
      {subject === undefined ? (
        <Bones rows={2} />
      ) : (
        <NoteForm id={id} initial={{ ...BLANK, subject }} draftKey={`note:new:${memberId ?? ''}`} />
      )}
      {subject && earlier.length > 0 && (
        <Section title={WORDS.earlier(subject.name)}>
          <RowGroup>
            {earlier.map(note => (
              <NoteRow key={note.id} note={note} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
