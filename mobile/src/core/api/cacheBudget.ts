import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit';

/** Android reads at most 2 MB from one key, and a character can take three bytes. */
const BUDGET_CHARACTERS = 600_000;
const KEPT_PAGES = 3;

type Stored = PersistedClient['clientState']['queries'][number];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** Data is kept even when its last refresh failed, which is how every query ends up offline. */
function trim(query: Stored): Stored {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      ...{ status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null },
      fetchMeta: null,
      data: isPaged(data)
        ? {
            pages: data.pages.slice(0, KEPT_PAGES),
            pageParams: data.pageParams.slice(0, KEPT_PAGES),
          }
        : data,
    },
  };
}

const isAboutOneRecord = ({ queryKey }: Stored) => String(queryKey[0]).includes(':');

/** The cache as stored: the tabs' lists first, then the records read most recently, while they fit. */
export function withinBudget(client: PersistedClient): string {
  let room = BUDGET_CHARACTERS;
  const queries = orderBy(
    client.clientState.queries,
    [isAboutOneRecord, ({ state }) => state.dataUpdatedAt],
    ['asc', 'desc'],
  )
    .map(trim)
    .filter(query => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
