import { eventsApi } from '@intro-network/contracts/events';

import { queryKeyOf } from '@core/api/cache';
import { cachedItems } from '@core/api/reads';

import { usePasses } from '../stores/passes';

export const detailKey = (id: string) => queryKeyOf(eventsApi.read, { params: { id } });

/** An event that this device knows from a pass or from What's On, though it was never opened. */
export const savedEvent = (id: string) =>
  [...usePasses.getState().events, ...cachedItems(eventsApi.list)].find(event => event.id === id);
