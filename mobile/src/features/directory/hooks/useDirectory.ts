import { directoryApi } from '@intro-network/contracts/directory';
import { useMemo } from 'react';

import { wasUnreachable } from '@core/api/http';
import { usePages } from '@core/api/reads';

import { type Narrowing, narrowSaved } from '../matching';

/** The Directory as narrowed. While the server is out of reach, the saved list is searched instead. */
export function useDirectory(narrowing: Narrowing) {
  const { q, kind, available } = narrowing;
  const narrowed = q !== '' || available;
  const query = narrowed ? { q, kind, available: String(available) } : {};
  const list = usePages(directoryApi.list, { query }, { keepPrevious: true, fleeting: narrowed });
  const saved = usePages(directoryApi.list, { query: {} }, { enabled: false }).items;

  const offline = narrowed && !list.items && wasUnreachable(list.error);
  const found = useMemo(
    () => (offline && saved ? narrowSaved(saved, narrowing, Date.now()) : undefined),
    [offline, saved, narrowing],
  );
  return found
    ? { list: { items: found, refetch: list.refetch }, savedOnly: true }
    : { list, savedOnly: false };
}
