import { after, HOUR } from '../../src/platform/clock';

/** An event's details. It starts `startsIn` from the community's present, and lasts two hours. */
export function eventDetails(community, { startsIn = HOUR / 2, ...details } = {}) {
  const startsAt = after(community.now(), startsIn);
  return {
    title: 'Founders’ breakfast',
    startsAt: startsAt.toISOString(),
    endsAt: after(startsAt, 2 * HOUR).toISOString(),
    timeZone: 'Europe/London',
    venue: 'The Old Print Works',
    description: 'Coffee and short demos.',
    ...details,
  };
}

/** A curated event, made by a curator who is in no list. With `hosts`, it is a Host event. */
export async function curatedEvent(community, { hosts = [], ...details } = {}) {
  const curator = await community.signUp();
  await community.makeCurator(curator);
  const body = {
    ...eventDetails(community, details),
    isHostEvent: hosts.length > 0,
    hostIds: hosts.map(({ id }) => id),
  };
  const { id } = await curator.post('/admin/events', body);
  return {
    ...body,
    id,
    path: `/events/${id}`,
    change: to => curator.patch(`/admin/events/${id}`, to),
  };
}
