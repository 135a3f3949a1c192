import type { ScreenProps } from '@core/routes';

import { NewNote } from '../components/NewNote';
import { SavedNote } from '../components/SavedNote';

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>) {
  const { id, memberId } = params ?? {};
  return id ? <SavedNote id={id} /> : <NewNote key={memberId} memberId={memberId} />;
}
