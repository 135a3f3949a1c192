import type { Problem } from '@intro-network/contracts/errors';
import type { Guest } from '@intro-network/contracts/events';
import { useCallback, useRef, useState } from 'react';

import { problemOf } from '@core/api/http';

import { checkIn } from '../services/checkIns';

/** The camera reports a code many times a second. Out of sight this long, it is a new showing. */
const OUT_OF_SIGHT_MS = 5000;

export type Verdict =
  | { is: 'ready' | 'checking' }
  | { is: 'admitted'; guest: Guest | null }
  | { is: 'refused'; problem: Problem }
  | { is: 'unanswered'; retry: () => Promise<void> };

/** Turns what the camera sees into one check-in for each showing. A verdict stays until the next. */
export function useDoor(eventId: string) {
  const [verdict, setVerdict] = useState<Verdict>({ is: 'ready' });
  const lastSeen = useRef(new Map<string, number>());
  const busy = useRef(false);

  // On the web the camera keeps the first callback that it is given, so this one must not change.
  const see = useCallback(
    (passToken: string) => {
      async function ask() {
        busy.current = true;
        setVerdict({ is: 'checking' });
        try {
          setVerdict({ is: 'admitted', guest: await checkIn(eventId, { passToken }) });
        } catch (fault) {
          const problem = problemOf(fault);
          const unanswered = problem.code === 'unavailable';
          setVerdict(unanswered ? { is: 'unanswered', retry: ask } : { is: 'refused', problem });
        }
        busy.current = false;
      }

      const now = Date.now();
      const isNew = now - (lastSeen.current.get(passToken) ?? 0) >= OUT_OF_SIGHT_MS;
      // A pass shown during another's check is taken up as soon as that one ends.
      if (isNew && busy.current) return;
      lastSeen.current.set(passToken, now);
      if (isNew) void ask();
    },
    [eventId],
  );

  function clear() {
    lastSeen.current.clear();
    setVerdict({ is: 'ready' });
  }

  return { verdict, see, clear };
}
