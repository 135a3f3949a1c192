import { type EventListing, eventsApi } from '@intro-network/contracts/events';

import { queryClient } from '@core/api/cache';
import { hapticTap } from '@core/device/haptics';
import { queuedWrite } from '@core/queue/queuedWrite';
import { useQueue } from '@core/queue/store';
import { confirm } from '@shared/kit/confirm';

import { dropPass, keepPass } from '../stores/passes';
import { EVENT } from '../wording';
import { detailKey, savedEvent } from './savedEvents';

/** Stores the answer at once, since the network may be gone before the next read. */
function remember(id: string, passToken: string | null) {
  const event = queryClient.setQueryData<EventListing>(detailKey(id), (known = savedEvent(id)) => {
    if (!known || known.rsvp?.passToken === passToken) return known;
    return { ...known, rsvp: passToken ? { status: 'going', passToken, moved: false } : null };
  });
  if (event?.rsvp) keepPass(event);
  else dropPass(id);
}

const rules = {
  refresh: ['event'],
  onSent: (reply: { passToken: string | null }, { params }: { params: { id: string } }) =>
    remember(params.id, reply.passToken),
} as const;

const rsvpWrite = queuedWrite(eventsApi.rsvp, rules);
const withdrawal = queuedWrite(eventsApi.withdrawRsvp, rules);

const recordOf = (id: string) => `rsvp:${id}`;

const submit = (write: typeof rsvpWrite | typeof withdrawal, { id, title }: EventListing) =>
  write.submit({ params: { id } }, { label: EVENT.rsvpLabel(title), record: recordOf(id) });

export async function sayGoing(event: EventListing) {
  await submit(rsvpWrite, event);
  hapticTap();
}

export async function sayNotGoing(event: EventListing) {
  if (event.isHostEvent && !(await confirm(EVENT.withdrawQuestion))) return;
  await submit(withdrawal, event);
}

/** Whether I am going, counting an answer that is still waiting to be sent. */
export function useGoing({ id, rsvp }: EventListing): boolean {
  return useQueue(({ waiting }) => {
    const answer = waiting.findLast(({ record }) => record === recordOf(id));
    return answer ? answer.method === eventsApi.rsvp.method : rsvp !== null;
  });
}
