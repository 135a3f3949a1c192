import type { Page } from '@intro-network/contracts/common';
import type { Endpoint, InputOf, ReplyOf } from '@intro-network/contracts/endpoint';
import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { call } from './api';
import { token } from './session';
import { createStore } from './store';

// A curator must hear of a failure at once, so nothing is retried or held back while offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

/** What the last write did, in words. */
export const confirmation = createStore('');

token.subscribe(() => {
  queryClient.clear();
  confirmation.set('');
});

export const useRead = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
  useQuery({ queryKey: [endpoint.path, input], queryFn: () => call(endpoint, input) });

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;
type QueryOf<E extends Endpoint> = InputOf<E> extends { query: infer Query } ? Query : never;

export const usePages = <E extends Endpoint>(endpoint: E, query: QueryOf<E> & object) =>
  useInfiniteQuery({
    queryKey: [endpoint.path, query],
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { query: { ...query, cursor } } as InputOf<E>) as Promise<Page<ItemOf<E>>>,
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
  });

/** A write, after which everything on screen is read again and `done` is shown. */
export const useWrite = <Input = void, Reply = unknown>(
  write: (input: Input) => Promise<Reply>,
  done = '',
) =>
  useMutation({
    mutationFn: write,
    onSuccess() {
      confirmation.set(done);
      return queryClient.invalidateQueries();
    },
  });
