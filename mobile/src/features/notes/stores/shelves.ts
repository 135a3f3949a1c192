import type { Note } from '@intro-network/contracts/notes';
import { groupBy, isEqual, keyBy } from 'es-toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { accountStore } from '@core/storage/keptStore';

/**
 * The notes as the server has them, spread over 16 keys by the first digit of their id. Android
 * reads at most 2 MB from one key, and a save rewrites only its own shelf.
 */
const SHELVES = Array.from('0123456789abcdef', digit => ({
  digit,
  store: accountStore<{ notes: Record<string, Note> }>(`notes-${digit}`, { notes: {} }),
}));

const shelfOf = (id: string) => SHELVES.find(({ digit }) => id.startsWith(digit))?.store;

export const shelvedNote = (id: string) => shelfOf(id)?.getState().notes[id];

/** Stores a note, or without one forgets it. */
export function shelve(id: string, note: Note | undefined) {
  shelfOf(id)?.setState(({ notes }) => {
    if (note) notes[id] = note;
    else Reflect.deleteProperty(notes, id);
  });
}

export function replaceShelved(all: Note[]) {
  const byDigit = groupBy(all, ({ id }) => id.charAt(0));
  for (const { digit, store } of SHELVES) {
    const notes = keyBy(byDigit[digit] ?? [], ({ id }) => id);
    if (!isEqual(notes, store.getState().notes)) store.setState({ notes });
  }
}

function watchShelves(changed: () => void) {
  const stops = SHELVES.map(({ store }) => store.subscribe(changed));
  return () => stops.forEach(stop => stop());
}

export function useShelvedNotes(): Note[] {
  const read = useShallow(() => SHELVES.map(({ store }) => store.getState().notes));
  const shelves = useSyncExternalStore(watchShelves, () => read(undefined));
  return useMemo(() => shelves.flatMap(shelf => Object.values(shelf)), [shelves]);
}
