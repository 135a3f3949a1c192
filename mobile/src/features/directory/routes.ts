import type { RouteTable } from '@core/routes';

declare module '@core/routes' {
  interface AppRoutes {
    Member: { id: string };
  }
}

export const directoryRoutes = {
  Directory: { path: 'directory', title: 'Directory' },
  Member: { path: 'members/:id', title: 'Member' },
} satisfies RouteTable;
