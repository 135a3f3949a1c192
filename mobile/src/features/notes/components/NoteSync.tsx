import { useQuery } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit';
import { useEffect } from 'react';

import { onLive } from '@core/api/live';
import { wasOvertaken } from '@core/queue/queuedWrite';

import { downloadNote, everyNote, learnOf } from '../services/downloads';
import { forgetRefusals, noteRemovals } from '../services/writes';

const turn = new Mutex();

/** One at a time, so that an edit cannot arrive after the deletion that followed it. */
async function follow(id: string) {
  await turn.acquire();
  // One that fails is made good by the full download on reconnecting.
  await downloadNote(id).catch(() => undefined);
  turn.release();
}

/** Keeps every note on the device from sign-in on, so that they are there before going offline. */
export function NoteSync() {
  useQuery(everyNote);
  useEffect(() => onLive('changed', ({ topic, id }) => topic === 'note' && void follow(id)), []);

  // Deleting a note that another device had deleted already is no fault.
  const refused = noteRemovals.useRefused();
  useEffect(() => {
    for (const { input } of refused.filter(wasOvertaken)) {
      forgetRefusals(input.params.id);
      learnOf(input.params.id, undefined);
    }
  }, [refused]);

  return null;
}
