import type { Feature } from '@core/routes';
import { Unbuilt } from '@shared/Unbuilt';

import type { notesRoutes } from './routes';

export const notesFeature: Feature<typeof notesRoutes> = {
  screens: { Notes: Unbuilt, NoteEditor: Unbuilt },
};
