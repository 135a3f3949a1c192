import { eventsApi } from '@intro-network/contracts/events';
import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { shorten } from '@intro-network/contracts/text';
import { uniq } from 'es-toolkit';

import { useRead } from '@core/api/reads';

const SHOWN = 4;

/** The titles of the events that I most recently went to, or am at, each fit for "Met at". */
export function useRecentEvents(): string[] {
  const { data } = useRead(eventsApi.myRsvps, { query: { when: 'begun', limit: SHOWN } });
  return uniq(data?.items.map(({ title }) => shorten(title, TEXT_LIMITS.metAt - 1)) ?? []);
}
