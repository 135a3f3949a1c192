import { randomUUID } from 'expo-crypto';
import type { PropsWithChildren } from 'react';

import { keepDraft } from '@core/storage/drafts';
import { useLeave } from '@core/useLeave';
import { Button } from '@shared/kit/Button';
import { Card } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Words } from '@shared/kit/Words';
import { MemberHeader } from '@shared/members/MemberHeader';

import type { NoteContent } from '../noteView';
import { forgetRefusals, saveNote } from '../services/writes';
import { useShelvedNotes } from '../stores/shelves';
import { WORDS } from '../wording';
import { NoteParts } from './NoteParts';

function Version({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note: NoteContent }>) {
  return (
    <Card>
      <Words variant="heading">{title}</Words>
      {note.subject && <MemberHeader member={note.subject} />}
      <NoteParts note={note} />
      {children}
    </Card>
  );
}

interface Props {
  id: string;
  mine: NoteContent;
  draftKey: string;
}

/** Sets what was written here beside what the server has, and keeps either or both. */
export function TextChoice({ id, mine, draftKey }: Props) {
  const leave = useLeave();
  const theirs = useShelvedNotes().find(note => note.id === id);

  const settle = (keep?: () => Promise<void>) => async () => {
    await keep?.();
    forgetRefusals(id);
    keepDraft(draftKey, undefined);
    leave();
  };

  return (
    <Screen title={WORDS.choose} lead={theirs ? WORDS.changedElsewhere : WORDS.deletedElsewhere}>
      <Version title={WORDS.mine} note={mine}>
        <Button label={WORDS.keepMine} onPress={settle(() => saveNote(id, mine, theirs))} />
      </Version>
      {theirs ? (
        <>
          <Version title={WORDS.theirs} note={theirs}>
            <Button kind="secondary" label={WORDS.keepTheirs} onPress={settle()} />
          </Version>
          <Button
            kind="secondary"
            label={WORDS.keepBoth}
            onPress={settle(() => saveNote(randomUUID(), mine, undefined))}
          />
        </>
      ) : (
        <Button kind="secondary" label={WORDS.leaveDeleted} onPress={settle()} />
      )}
    </Screen>
  );
}
