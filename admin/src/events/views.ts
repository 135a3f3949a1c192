import type { CuratedEvent } from '@intro-network/contracts/eventCuration';
import { hasEnded } from '@intro-network/contracts/eventTimes';

export const EVENT_VIEWS = [
  {
    name: 'pending',
    label: 'To review',
    filter: { status: 'pending' },
    empty: 'Nothing to review. Events that Premium members submit appear here.',
  },
  {
    name: 'curated',
    label: 'Upcoming',
    filter: { status: 'curated', when: 'upcoming' },
    empty: 'Nothing is on. Approve a submission or create an event.',
  },
  {
    name: 'ended',
    label: 'Past',
    filter: { status: 'curated', when: 'ended' },
    empty: 'No event has ended yet.',
  },
  {
    name: 'rejected',
    label: 'Rejected',
    filter: { status: 'rejected' },
    empty: 'No submission has been rejected.',
  },
  {
    name: 'cancelled',
    label: 'Cancelled',
    filter: { status: 'cancelled' },
    empty: 'No event has been cancelled.',
  },
] as const;

/** The address of the list that holds an event. */
export const listOf = (event: CuratedEvent) =>
  `/events?view=${event.status === 'curated' && hasEnded(event, new Date()) ? 'ended' : event.status}`;
