import { eventsApi } from '@intro-network/contracts/events';
import { PAGE_SIZE } from '@intro-network/contracts/limits';
import { useEffect } from 'react';

import { useRead } from '@core/api/reads';

import { keepPasses } from '../stores/passes';

/** Keeps the passes on this device in step with the server, RSVPs made elsewhere included. */
export function PassKeeper() {
  // Fleeting, so that a list left from an earlier launch can never replace a newer pass.
  const { data, dataUpdatedAt } = useRead(
    eventsApi.myRsvps,
    { query: { limit: PAGE_SIZE.max } },
    { fleeting: true },
  );
  useEffect(() => {
    if (data) keepPasses(data.items);
  }, [data, dataUpdatedAt]);
  return null;
}
