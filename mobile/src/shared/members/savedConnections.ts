import { directoryApi } from '@intro-network/contracts/directory';
import { PAGE_SIZE } from '@intro-network/contracts/limits';
import { useQuery } from '@tanstack/react-query';

import { readOptions } from '@core/api/reads';

/** My first hundred connections, kept on the device for choosing someone while offline. */
export const useSavedConnections = () =>
  useQuery({
    ...readOptions(directoryApi.connections, { query: { limit: PAGE_SIZE.max } }),
    // The signals in the cache are kept current member by member, without reading the list again.
    meta: { refreshOn: ['connection'] },
    staleTime: Infinity,
  }).data;

/** Saves them from sign-in on, so that they are there before going offline. */
export function ConnectionKeeper() {
  useSavedConnections();
  return null;
}
