import { byTime, type Direction, timeKeyOf } from '../platform/keyset';
import { events } from '../platform/tables/events';
import type { EventRow } from './domain';

/** Pages events by one of their times. */
export const byEventTime = (
  field: 'startsAt' | 'createdAt',
  direction: Direction,
  cursor?: string,
) => ({
  ...byTime(cursor, events[field], events.id, direction),
  keyOf: ({ event }: { event: EventRow }) => timeKeyOf(event[field], event.id),
});
