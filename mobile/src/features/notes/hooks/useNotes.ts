import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';

import { wasOvertaken } from '@core/queue/queuedWrite';
import { useOnScreen } from '@core/useOnScreen';

import type { ShownNote } from '../noteView';
import { everyNote } from '../services/downloads';
import { noteIn, noteRemovals, noteSaves } from '../services/writes';
import { useShelvedNotes } from '../stores/shelves';

/** My notes, newest first, with unsent changes applied. `download` says whether they are all here. */
export function useNotes() {
  const download = useQuery({ ...everyNote, subscribed: useOnScreen() });
  const shelved = useShelvedNotes();
  const refused = noteSaves.useRefused();
  const waiting = noteSaves.usePending();
  const removing = noteRemovals.usePending();

  const notes = useMemo(() => {
    const byId = new Map<string, ShownNote>(shelved.map(note => [note.id, note]));
    for (const { input } of refused.filter(wasOvertaken)) {
      byId.set(input.params.id, { ...noteIn(input), unsent: 'overtaken' });
    }
    for (const { input } of waiting) {
      byId.set(input.params.id, { ...noteIn(input), unsent: 'waiting' });
    }
    for (const { input } of removing) byId.delete(input.params.id);
    return orderBy([...byId.values()], ['createdAt', 'id'], ['desc', 'desc']);
  }, [shelved, refused, waiting, removing]);

  return { notes, download };
}
