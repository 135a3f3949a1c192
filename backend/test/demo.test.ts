import { afterAll, describe, expect, it } from 'vitest';

import { createDemo, DEMO_SIGN_INS } from '../src/demo/community';
import { createServer } from '../src/main';
import { readSettings } from '../src/platform/settings';
import { httpCaller } from './support/client';

const demo = createDemo();
const platform = await createServer(readSettings({ LOG_LEVEL: 'error' }), {
  clock: demo.clock,
  inMemory: true,
});
afterAll(() => platform.app.close());
await demo.populate(platform);
const server = { ...platform, origin: await platform.app.listen({ host: '127.0.0.1', port: 0 }) };

const [, password] = /password "(.+)"/.exec(DEMO_SIGN_INS);
const [member, premium, host, curator] = await Promise.all(
  DEMO_SIGN_INS.match(/\S+@\S+/g).map(async email =>
    httpCaller(server, (await httpCaller(server).post('/sessions', { email, password })).token),
  ),
);
const itemsOf = async (person, path) => (await person.get(path)).items;

describe('the demo', () => {
  it.each([
    '/feed',
    '/members?available=true',
    '/intros?section=requests',
    '/intros?section=asks',
    '/intros?section=intros',
    '/intros?section=sent',
    '/conversations',
    '/events',
    '/notes',
    '/invites',
  ])('gives its first sign-in something in %s', async path => {
    expect(await itemsOf(member, path)).not.toEqual([]);
  });

  it('marks everyone as fictional, and keeps some signals for connections', async () => {
    const everyone = await itemsOf(member, '/members?limit=100');
    expect(everyone.length).toBeGreaterThan(35);
    expect(everyone.filter(({ headline }) => !headline.endsWith('(fictional)'))).toEqual([]);
    expect(everyone.some(({ signals }) => !signals.needNow)).toBe(true);
  });

  it('spreads updates over weeks, and ends at the real time', async () => {
    const before = Date.now();
    expect(platform.read().now.getTime()).toBeGreaterThanOrEqual(before);
    const days = (await itemsOf(member, '/feed?limit=100')).map(({ at }) => at.slice(0, 10));
    expect(new Set(days).size).toBeGreaterThan(7);
  });

  it('has an open door, a Premium member and a submission for the curator', async () => {
    const [event] = await itemsOf(member, '/events');
    await host.post(`/events/${event.id}/check-ins`, { passToken: event.rsvp.passToken });
    expect((await itemsOf(member, `/events/${event.id}/room`)).length).toBeGreaterThan(5);
    expect(await itemsOf(premium, '/profile-views')).not.toEqual([]);
    expect(await itemsOf(curator, '/admin/events?status=pending')).toHaveLength(1);
  });
});
