import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Row } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { MemberHeader } from '@shared/members/MemberHeader';
import { Age } from '@shared/time/Age';

import type { ShownNote } from '../noteView';
import { WORDS } from '../wording';
import { NoteParts } from './NoteParts';
import { styles } from './NoteRow.styles';

const MARKS = {
  waiting: { icon: 'time-outline', tone: 'quiet' },
  overtaken: { icon: 'alert-circle', tone: 'error' },
} as const;

interface Props {
  note: ShownNote;
  terms?: readonly string[];
}

export const NoteRow = memo(function NoteRow({ note, terms }: Props) {
  const navigation = useNavigation();
  const age = <Age at={note.createdAt} />;
  return (
    <Tappable onPress={() => navigation.navigate('NoteEditor', { id: note.id })} style={styles.row}>
      {note.subject ? (
        <MemberHeader member={note.subject} aside={age} terms={terms} />
      ) : (
        <Row spread>
          <Words strong>{WORDS.aboutNobody}</Words>
          {age}
        </Row>
      )}
      <NoteParts note={note} terms={terms} />
      {note.unsent && <Mark {...MARKS[note.unsent]} label={WORDS.states[note.unsent]} />}
    </Tappable>
  );
});
