import type { Feature } from '@core/routes';

import { NoteSync } from './components/NoteSync';
import type { notesRoutes } from './routes';
import { NoteEditorScreen } from './screens/NoteEditorScreen';
import { NotesScreen } from './screens/NotesScreen';

export const notesFeature: Feature<typeof notesRoutes> = {
  screens: { Notes: NotesScreen, NoteEditor: NoteEditorScreen },
  Background: NoteSync,
};
