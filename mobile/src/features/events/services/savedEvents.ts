import type { Page } from '@intro-network/contracts/common';
import { type EventListing, eventsApi } from '@intro-network/contracts/events';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient, queryKeyOf } from '@core/api/cache';

import { usePasses } from '../stores/passes';

export const detailKey = (id: string) => queryKeyOf(eventsApi.read, { params: { id } });

/** An event that this device knows from a pass or from What's On, though it was never opened. */
export function savedEvent(id: string): EventListing | undefined {
  const listed = queryClient
    .getQueriesData<InfiniteData<Page<EventListing>>>({ queryKey: queryKeyOf(eventsApi.list) })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? []);
  return [...usePasses.getState().events, ...listed].find(event => event.id === id);
}
