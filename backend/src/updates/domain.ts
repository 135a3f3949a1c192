import type { SignalKind } from '@intro-network/contracts/signals';
import { difference } from 'es-toolkit';

import { MINUTE } from '../platform/clock';

interface Entry {
  seq: number;
  kinds: SignalKind[];
}

/** What becomes of an author's entries when some signals are rewritten and so leave them. */
export function supersede(entries: Entry[], rewritten: SignalKind[]) {
  const touched = entries
    .filter(({ kinds }) => kinds.some(kind => rewritten.includes(kind)))
    .map(({ seq, kinds }) => ({ seq, kinds: difference(kinds, rewritten) }));
  return {
    emptied: touched.filter(({ kinds }) => kinds.length === 0).map(({ seq }) => seq),
    shortened: touched.filter(({ kinds }) => kinds.length > 0),
  };
}

/**
 * A save that was overtaken takes the time of the one before it, so that times never rise down the
 * feed. A longer lead means that a clock was wrong, and is not passed on.
 */
export function entryTime(now: Date, previous = now): Date {
  const lead = previous.getTime() - now.getTime();
  return lead > 0 && lead <= MINUTE ? previous : now;
}
