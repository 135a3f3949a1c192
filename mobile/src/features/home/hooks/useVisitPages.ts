import { feedApi } from '@intro-network/contracts/feed';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchPage, type HeldPage, keepSurroundings, type Visit } from '../services/visits';
import { useBookmark } from '../stores/bookmark';

const REPLACED_VISIT_LIFE_MS = 5000;

/** A visit's pages, growing in both directions. None is ever read twice. */
export function useVisitPages({ id, marks, pages: first }: Visit) {
  const paging = useInfiniteQuery({
    queryKey: [feedApi.read.path, 'visit', id],
    enabled: first !== undefined,
    initialData: first && { pages: first, pageParams: first.map(() => undefined) },
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) => fetchPage(marks, { cursor }, signal),
    getNextPageParam: ({ nextCursor }: HeldPage) => nextCursor,
    getPreviousPageParam: ({ previousCursor }: HeldPage) => previousCursor,
    staleTime: Infinity,
    gcTime: REPLACED_VISIT_LIFE_MS,
    // Sharing goes by index, so it would copy every entry when a page is added above.
    structuralSharing: false,
    meta: { fleeting: true },
  });

  const pages = paging.data?.pages;
  const reading = useBookmark(({ place }) =>
    place && pages
      ? pages.findIndex(({ items }) => items.some(({ position }) => position === Number(place.key)))
      : -1,
  );
  useEffect(() => {
    if (pages && reading >= 0) keepSurroundings(marks, pages, reading);
  }, [marks, pages, reading]);

  return paging;
}
