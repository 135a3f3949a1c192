import { queryTerms, searchField } from '@intro-network/contracts/search';
import { useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';

const PAUSE_MS = 200;

/**
 * State for a `SearchField`. `q` is the last valid search, taken once typing pauses, and `terms` are
 * its words. What is typed lives in a store, so that a key redraws the field and not its screen.
 */
export function useSearch() {
  const [typed] = useState(() => createStore(() => ''));
  const [q, setQ] = useState('');
  const terms = useMemo(() => queryTerms(q), [q]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = typed.subscribe(text => {
      clearTimeout(timer);
      const { data: cleaned } = searchField.safeParse(text);
      if (cleaned !== undefined) timer = setTimeout(() => setQ(cleaned), cleaned ? PAUSE_MS : 0);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [typed]);

  return { q, terms, field: { typed } };
}
