import type { EventListing } from '@intro-network/contracts/events';
import { pick, sortBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import { accountStore } from '@core/storage/keptStore';

interface Passes {
  /** The events I am going to, soonest first. Only the server's word removes one. */
  events: EventListing[];
  /** For each, the move or cancellation that I have already seen. */
  seen: Record<string, string>;
}

export const usePasses = accountStore<Passes>('passes', { events: [], seen: {} });

export const usePass = (id: string) =>
  usePasses(({ events }) => events.find(event => event.id === id));

export function keepPasses(events: EventListing[]) {
  usePasses.setState(({ seen }) => ({
    events: sortBy(events, ['startsAt']),
    seen: pick(
      seen,
      events.map(({ id }) => id),
    ),
  }));
}

const othersThan = (id: string) => usePasses.getState().events.filter(event => event.id !== id);

export const keepPass = (event: EventListing) => keepPasses([...othersThan(event.id), event]);
export const dropPass = (id: string) => keepPasses(othersThan(id));

const changeOf = ({ status, startsAt, endsAt, venue }: EventListing) =>
  [status, startsAt, endsAt, venue].join();

export const useUnseenChanges = () =>
  usePasses(
    useShallow(({ events, seen }) =>
      events.filter(
        event =>
          (event.status === 'cancelled' || event.rsvp?.moved) && seen[event.id] !== changeOf(event),
      ),
    ),
  );

export const markSeen = (event: EventListing) =>
  usePasses.setState(({ seen }) => void (seen[event.id] = changeOf(event)));
