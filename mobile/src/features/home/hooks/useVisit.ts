import type { SignalKind } from '@intro-network/contracts/signals';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { cachedVisit, firstVisit, freshVisit, type Visit } from '../services/visits';
import { holdPlace, type Place } from '../stores/bookmark';

/** The current opening of the feed, and the ways to replace it. Of two under way, the later wins. */
export function useVisit() {
  const [visit, setVisit] = useState(firstVisit);
  const [fault, setFault] = useState<unknown>();
  const latest = useRef<Promise<Visit>>(undefined);
  const startedReading = useRef(false);

  /** Shows a visit once it has come, unless another was asked for or `wanted` has changed its mind. */
  const replace = useCallback(
    async (coming: Promise<Visit>, landing?: Place, wanted = (): boolean => true) => {
      latest.current = coming;
      const next = await coming;
      if (latest.current === coming && wanted()) setVisit({ ...next, landing });
    },
    [],
  );

  /** Reads the top afresh. It replaces what is shown only if nobody has begun to read that. */
  function renew(shown: Visit) {
    startedReading.current = false;
    setFault(undefined);
    const coming = freshVisit(shown.marks.kind);
    replace(coming, undefined, () => !shown.pages || !startedReading.current).catch(
      (failure: unknown) => {
        if (latest.current === coming) setFault(failure);
      },
    );
  }

  const launch = useEffectEvent(() => {
    if (visit.landing) return;
    holdPlace(null);
    renew(visit);
  });
  useEffect(() => launch(), []);

  return {
    visit,
    /** Why the top could not be read. */
    fault,
    replace,
    renew: () => renew({ ...visit, pages: undefined }),
    /** Shows a filter's top from the cache at once, and then from the server. */
    open(kind?: SignalKind, landing?: Place) {
      const cached = cachedVisit(kind);
      setVisit({ ...cached, landing });
      renew(cached);
    },
    noteReading: useCallback(() => void (startedReading.current = true), []),
  };
}
