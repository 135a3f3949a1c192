import type { Endpoint } from '@intro-network/contracts/endpoint';
import type { LiveTopic } from '@intro-network/contracts/live';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { withinBudget } from './cacheBudget';
import { CallFailure } from './http';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      refreshOn?: readonly LiveTopic[];
      /** Left out of the cache on the device. */
      fleeting?: boolean;
    };
  }
}

const WITHDRAWN = ['not_found', 'refused', 'premium_required', 'suspended'];

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server no longer lets us see leaves the screen and the device.
    onError(fault, query) {
      if (fault instanceof CallFailure && WITHDRAWN.includes(fault.problem.code)) {
        query.setState({ data: undefined, dataUpdatedAt: 0 });
      }
    },
  }),
  defaultOptions: {
    // The live socket knows when the server is back, and refreshes everything then.
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, staleTime: 1000 },
    mutations: { networkMode: 'always' },
  },
});

/** Without `input`, the key matches every read of the endpoint. */
export const queryKeyOf = ({ path }: Endpoint, input: object = {}) => [path, input] as const;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'cache',
  throttleTime: 500,
  serialize: withinBudget,
});

/** Restores the cache from the device, and keeps it there from then on. */
export async function loadCache() {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
    },
  });
  // An unreadable cache has been dropped by now, and fills again from the server.
  await restored.catch(() => undefined);
}

export function forgetCache() {
  queryClient.clear();
  void persister.removeClient();
}

/** Reads again what is on screen and depends on these topics. The rest is read when next shown. */
export async function refresh(topics: readonly LiveTopic[] | 'all') {
  const predicate = ({ meta }: Query) =>
    meta?.refreshOn !== undefined &&
    (topics === 'all' || meta.refreshOn.some(topic => topics.includes(topic)));
  // A read already under way may have started before the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}
