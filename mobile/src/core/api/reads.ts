import type { Page } from '@intro-network/contracts/common';
import type { Endpoint, InputOf, ReplyOf } from '@intro-network/contracts/endpoint';
import {
  type InfiniteData,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOnScreen } from '../useOnScreen';
import { queryClient, queryKeyOf } from './cache';
import { callApi } from './http';

const MINUTE = 60_000;

interface ReadChoices {
  enabled?: boolean;
  /** Not kept on the device. A search (`query.q`) never is. */
  fleeting?: boolean;
  /** Keeps showing the last result while another input loads, as in a search. */
  keepPrevious?: boolean;
}

function sharedOptions(endpoint: Endpoint, input: { query?: unknown }, choices: ReadChoices) {
  const fleeting = choices.fleeting ?? Boolean((input.query as { q?: string } | undefined)?.q);
  return {
    queryKey: queryKeyOf(endpoint, input),
    enabled: choices.enabled,
    gcTime: fleeting ? 5 * MINUTE : Infinity,
    meta: { refreshOn: endpoint.refreshOn ?? [], fleeting },
  };
}

export function readOptions<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  choices: ReadChoices = {},
) {
  return queryOptions({
    ...sharedOptions(endpoint, input, choices),
    queryFn: ({ signal }) => callApi(endpoint, input, { signal }),
  });
}

/** Reads an endpoint: from the cache at once, then afresh whenever it changes or comes on screen. */
export function useRead<E extends Endpoint>(endpoint: E, input: InputOf<E>, choices?: ReadChoices) {
  return useQuery({ ...readOptions(endpoint, input, choices), subscribed: useOnScreen() });
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** Reads a list page by page. `items` holds every page so far. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  choices: ReadChoices = {},
) {
  const list = useInfiniteQuery({
    ...sharedOptions(endpoint, input, choices),
    subscribed: useOnScreen(),
    placeholderData: choices.keepPrevious ? keepPreviousData : undefined,
    // Coming back to a long list should not read all its pages again.
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? MINUTE : 1000),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }: Page<ItemOf<E>>) => nextCursor,
    queryFn({ pageParam: cursor, signal }) {
      const query = { ...(input as { query?: object }).query, cursor };
      return callApi(endpoint, { ...input, query }, { signal }) as Promise<Page<ItemOf<E>>>;
    },
  });
  const items = useMemo(() => list.data?.pages.flatMap(page => page.items), [list.data]);
  const { error, isFetching, hasNextPage, fetchNextPage, refetch } = list;
  const paging = { hasNextPage, fetchNextPage };
  return { items, previous: list.isPlaceholderData, error, isFetching, refetch, ...paging };
}

/** The items of every cached list that `usePages` has read from this endpoint. */
export const cachedItems = <E extends Endpoint>(endpoint: E) =>
  queryClient
    .getQueriesData<InfiniteData<Page<ItemOf<E>>>>({ queryKey: queryKeyOf(endpoint) })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? []);

export interface Pages<Item> {
  items: Item[] | undefined;
  /** The items are the last result's, shown while another loads. */
  previous: boolean;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
}
