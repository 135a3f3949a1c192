import { PAGE_SIZE } from '@intro-network/contracts/limits';
import { type Note, notesApi } from '@intro-network/contracts/notes';
import { queryOptions } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import { queryKeyOf } from '@core/api/cache';
import { callApi, problemOf } from '@core/api/http';

import { replaceShelved, shelve, shelvedNote } from '../stores/shelves';

const MINUTE = 60_000;

/** Notes that changed after the running download began, whose copies in it may be older. */
const changedMeanwhile = new Set<string>();

/** Takes in news of one note: a version of it, or that it is gone. Late news is ignored. */
export function learnOf(id: string, note: Note | undefined) {
  if (note && note.version < (shelvedNote(id)?.version ?? 0)) return;
  changedMeanwhile.add(id);
  shelve(id, note);
}

export async function downloadNote(id: string) {
  const note = await callApi(notesApi.read, { params: { id } }).catch((fault: unknown) => {
    if (problemOf(fault).code === 'not_found') return undefined;
    throw fault;
  });
  learnOf(id, note);
}

/** Signing out clears the cache, which aborts `signal`. */
async function downloadAll({ signal }: { signal: AbortSignal }) {
  changedMeanwhile.clear();
  const notes: Note[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: PAGE_SIZE.max };
    const page = await callApi(notesApi.list, { query }, { signal });
    notes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  replaceShelved([
    ...notes.filter(({ id }) => !changedMeanwhile.has(id)),
    ...compact([...changedMeanwhile].map(shelvedNote)),
  ]);
  return { count: notes.length };
}

/** Brings the device's copy up to date. It has data once this device has held every note. */
export const everyNote = queryOptions({
  queryKey: queryKeyOf(notesApi.list),
  queryFn: downloadAll,
  // A change to one note is fetched by itself, so only a change in who may be named needs them all.
  meta: { refreshOn: ['connection'] },
  staleTime: ({ state }) => ((state.data?.count ?? 0) > PAGE_SIZE.max ? MINUTE : 1000),
});
