import { eventsApi } from '@intro-network/contracts/events';

import { problemOf } from '@core/api/http';
import { useRead } from '@core/api/reads';

import { savedEvent } from '../services/savedEvents';

/** An event, shown from what the device already has until the server answers. */
export function useEvent(id: string) {
  const { data, error, refetch } = useRead(eventsApi.read, { params: { id } });
  const gone = problemOf(error).code === 'not_found';
  return { data: data ?? (gone ? undefined : savedEvent(id)), error, refetch };
}
