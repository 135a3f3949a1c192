import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Notes: undefined;
    NoteEditor: { id?: string; memberId?: string } | undefined;
  }
}

export const notesRoutes = {
  Notes: { path: 'notes', title: 'Notes' },
  NoteEditor: { path: 'notes/edit', title: 'Note' },
} satisfies RouteTable;
