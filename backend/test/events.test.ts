import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '../src/platform/clock';
import { curatorActions } from '../src/platform/tables/curation';
import { curatedEvent, eventDetails } from './support/events';
import { PASSWORD } from './support/people';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const curator = await community.signUp();
await community.makeCurator(curator);

const joinAll = (...names) => Promise.all(names.map(name => community.join(name)));
const names = ({ items }) => items.map(({ name }) => name);
const rsvp = (person, event) => person.put(`${event.path}/rsvp`);
const scan = (host, event, shown, headers) =>
  host.send('POST', `${event.path}/check-ins`, shown, headers);
const refusal = (message, status = 403) => ({
  status,
  body: { message: expect.stringContaining(message) },
});
const listedIds = async (person, path = '/events?limit=100') =>
  (await person.get(path)).items.map(({ id }) => id);
const heard = (socket, change) =>
  expect.poll(() => socket.heard).toContainEqual(['changed', change]);

async function premiumMember(name = 'Priya') {
  const member = await community.join(name);
  await community.grantPremium(member);
  return member;
}

async function walk(person, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

describe('What’s On', () => {
  it('lists by start time, each event once across pages, until it ends', async () => {
    const ana = await community.join('Ana');
    const later = await curatedEvent(community, { startsIn: 2 * DAY });
    const twin = await curatedEvent(community, { startsAt: later.startsAt, endsAt: later.endsAt });
    const running = await curatedEvent(community, { startsIn: -HOUR });

    const listed = (await walk(ana, '/events?limit=1')).map(({ id }) => id);
    expect(listed).toEqual([running.id, ...[later.id, twin.id].sort()]);
    community.advance(HOUR);
    expect(await listedIds(ana)).not.toContain(running.id);
    expect(await ana.send('PUT', `${running.path}/rsvp`)).toMatchObject(refusal('has ended'));
  });

  it('counts only my connections going, and tells them live', async () => {
    const event = await curatedEvent(community);
    const [me, stranger, ...friends] = await joinAll('Me', 'Al', 'Zoe', 'Émile', 'Ángel', 'Bo');
    for (const friend of friends) await community.connect(me, friend);
    const socket = await community.listen(me);
    for (const person of [stranger, ...friends]) await rsvp(person, event);
    await heard(socket, { topic: 'event', id: event.id });

    const { count, faces } = (await me.get(event.path)).connectionsGoing;
    expect([count, names({ items: faces })]).toEqual([4, ['Ángel', 'Bo', 'Émile']]);
    const everyone = await walk(me, `${event.path}/connections?limit=3`);
    expect(names({ items: everyone })).toEqual(['Ángel', 'Bo', 'Émile', 'Zoe']);

    await friends[0].delete(`${event.path}/rsvp`);
    await friends[1].delete('/me', { password: PASSWORD });
    expect((await me.get(event.path)).connectionsGoing.count).toBe(2);
    expect((await curator.get(`/admin${event.path}`)).going).toBe(3);
  });

  it('gives one pass however often I RSVP, and shows it to nobody else', async () => {
    const event = await curatedEvent(community);
    const [ana, ben] = await joinAll('Ana', 'Ben');
    await community.connect(ana, ben);
    const [first, ...others] = await Promise.all([1, 2, 3].map(() => rsvp(ana, event)));

    expect(first.passToken).toHaveLength(32);
    expect(others).toEqual([first, first]);
    expect((await ana.get(event.path)).rsvp).toEqual({ ...first, status: 'going', moved: false });
    expect(JSON.stringify(await ben.get('/events?limit=100'))).not.toContain(first.passToken);
  });

  it('tells those going of a move or a cancellation', async () => {
    const event = await curatedEvent(community, { startsIn: DAY });
    const [early, late] = await joinAll('Early', 'Late');
    const mine = async person => (await person.get('/me/rsvps')).items[0];
    await rsvp(early, event);
    community.advance(MINUTE);

    await event.change({ description: 'Now with toast.' });
    expect((await mine(early)).rsvp.moved).toBe(false);
    await event.change({ venue: 'The roof' });
    await rsvp(late, event);
    expect(await mine(early)).toMatchObject({ venue: 'The roof', rsvp: { moved: true } });
    expect((await mine(late)).rsvp.moved).toBe(false);

    const socket = await community.listen(early);
    await event.change({ status: 'cancelled' });
    await heard(socket, { topic: 'event', id: event.id });
    expect((await mine(early)).status).toBe('cancelled');
    expect(await listedIds(early)).not.toContain(event.id);
    expect(await late.send('PUT', `${event.path}/rsvp`)).toMatchObject(refusal('cancelled'));
  });

  it('offers the events I have been to, latest first', async () => {
    const ana = await community.join('Ana');
    const made = [];
    for (const startsIn of [HOUR, DAY, 9 * DAY]) {
      made.push(await curatedEvent(community, { startsIn }));
      await rsvp(ana, made.at(-1));
    }
    community.advance(2 * DAY);
    expect(await listedIds(ana, '/me/rsvps?when=begun')).toEqual([made[1].id, made[0].id]);
    expect(await listedIds(ana, '/me/rsvps')).toEqual([made[2].id]);
  });

  it('refuses a cursor that it did not make', async () => {
    const ana = await community.join('Ana');
    const { path, id } = await curatedEvent(community);
    const cursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');
    for (const address of [
      `/events?cursor=${cursor([9e15, id])}`,
      `/events?cursor=${cursor([0, 'no id'])}`,
      `${path}/connections?cursor=${cursor(['\0', id])}`,
    ]) {
      expect((await ana.send('GET', address)).status).toBe(400);
    }
  });
});

describe('the door', () => {
  it('gives one tick when two hosts scan one pass at once', async () => {
    const hosts = await joinAll('Hana', 'Hugo');
    const event = await curatedEvent(community, { hosts });
    for (const guest of await joinAll('Ana', 'Ben', 'Cy', 'Di')) {
      const pass = await rsvp(guest, event);
      const scans = await Promise.all(hosts.map(host => scan(host, event, pass)));
      expect(scans.sort((a, b) => a.status - b.status)).toMatchObject([
        { status: 201, body: { attendee: { name: guest.name } } },
        { status: 409, body: { message: 'Already checked in', id: guest.id } },
      ]);
    }
  });

  it('gives the tick again when the reply to a scan was lost', async () => {
    const [host, ana] = await joinAll('Hana', 'Ana');
    const event = await curatedEvent(community, { hosts: [host] });
    const pass = await rsvp(ana, event);
    const first = await scan(host, event, pass, { 'idempotency-key': 'one scan' });
    expect(await scan(host, event, pass, { 'idempotency-key': 'one scan' })).toEqual(first);
  });

  it('says why it refuses', async () => {
    const [host, ana, ben] = await joinAll('Hana', 'Ana', 'Ben');
    const event = await curatedEvent(community, { hosts: [host] });
    const other = await curatedEvent(community, { hosts: [ben] });
    const voided = await rsvp(ana, event);
    await ana.delete(`${event.path}/rsvp`);
    const pass = await rsvp(ana, event);

    for (const shown of [voided, { passToken: 'https://example.com' }, { memberId: ben.id }]) {
      expect(await scan(host, event, shown)).toMatchObject(refusal('Not going'));
    }
    expect(await scan(host, event, await rsvp(ana, other))).toMatchObject(refusal('another event'));
    for (const notHost of [ana, ben]) {
      expect(await scan(notHost, event, pass)).toMatchObject(refusal('Only this event’s hosts'));
      expect((await notHost.send('GET', `${event.path}/guests`)).status).toBe(403);
      expect((await notHost.send('GET', `${event.path}/guests/${ana.id}`)).status).toBe(403);
    }
    for (const shown of [{}, { ...pass, memberId: ana.id }, { passToken: '\0' }]) {
      expect((await scan(host, event, shown)).status).toBe(400);
    }
    await event.change({ isHostEvent: false });
    expect(await scan(host, event, pass)).toMatchObject(refusal('Only this event’s hosts'));
    await event.change({ isHostEvent: true, status: 'cancelled' });
    expect(await scan(host, event, pass)).toMatchObject(refusal('cancelled'));
    expect((await ana.get(event.path)).rsvp.status).toBe('going');
  });

  it('checks in by name, found however it is typed', async () => {
    const [host, brid] = await joinAll('Hana', 'Bríd O’Shea');
    const other = await community.join('Ben', { workingOn: 'Bridges' });
    const event = await curatedEvent(community, { hosts: [host] });
    for (const guest of [brid, other]) await rsvp(guest, event);

    expect(names(await host.get(`${event.path}/guests?q=%20BRID`))).toEqual([brid.name]);
    expect((await scan(host, event, { memberId: brid.id })).status).toBe(201);
    expect((await host.get(`${event.path}/guests/${brid.id}`)).checkedInAt).not.toBeNull();
    expect((await brid.get(event.path)).rsvp.status).toBe('checkedIn');
  });

  it('admits someone who blocked the host without naming them, but nobody suspended', async () => {
    const [host, ana, ben] = await joinAll('Hana', 'Ana', 'Ben');
    const event = await curatedEvent(community, { hosts: [host] });
    const passes = [await rsvp(ana, event), await rsvp(ben, event)];
    await community.block(ana, host);
    await curator.put(`/admin/members/${ben.id}/suspension`);

    expect(names(await host.get(`${event.path}/guests`))).toEqual([]);
    expect(await scan(host, event, { memberId: ana.id })).toMatchObject(refusal('Not going'));
    expect(await scan(host, event, passes[0])).toMatchObject({ body: { attendee: null } });
    expect(await scan(host, event, passes[1])).toMatchObject(refusal('Not going'));
  });
});

describe('the room', () => {
  it('shows those checked in to each other alone, live, for seven days', async () => {
    const [host, ana, waiting, blocked] = await joinAll('Hana', 'Ana', 'Wen', 'Bo');
    const ben = await community.join('Ben', { needNow: { text: 'Cash', audience: 'connections' } });
    const event = await curatedEvent(community, { hosts: [host] });
    const room = person => person.send('GET', `${event.path}/room`);
    await community.block(ana, blocked);
    await rsvp(waiting, event);
    for (const guest of [ana, blocked]) await scan(host, event, await rsvp(guest, event));

    const pass = await rsvp(ben, event);
    const socket = await community.listen(ana);
    await scan(host, event, pass);
    await heard(socket, { topic: 'room', id: event.id });

    const { body } = await room(ana);
    expect(names(body)).toEqual(['Ana', 'Ben']);
    expect(Object.keys(body.items[1].signals)).toEqual(['workingOn', 'openTo']);
    for (const outsider of [host, waiting]) expect((await room(outsider)).status).toBe(403);

    const { id } = await ana.post('/requests', { toId: ben.id, message: 'Hello' });
    expect((await room(ana)).body.items[1].request).toEqual({ id, direction: 'sent' });
    expect((await room(ben)).body.items[0].request).toEqual({ id, direction: 'received' });

    community.advance(7 * DAY);
    expect((await room(ana)).status).toBe(200);
    community.advance(3 * HOUR);
    expect(await room(ana)).toMatchObject(refusal('room closed'));
  });
});

describe('submitting an event', () => {
  it('needs Premium, and keeps my submissions when Premium ends', async () => {
    const member = await community.join('Ana');
    const submit = () => member.send('POST', '/events', eventDetails(community));
    expect((await submit()).body.code).toBe('premium_required');
    await community.grantPremium(member, HOUR);
    const { body } = await submit();
    community.advance(HOUR);
    expect((await submit()).body.code).toBe('premium_required');
    expect(await listedIds(member, '/me/event-submissions')).toEqual([body.id]);
  });

  it('is hidden until approved, and shows its submitter why it was rejected', async () => {
    const [priya, ben] = [await premiumMember(), await community.join('Ben')];
    const forged = { status: 'curated', isHostEvent: true, hostIds: [priya.id] };
    const { id } = await priya.post('/events', eventDetails(community, forged));
    const change = to => curator.send('PATCH', `/admin/events/${id}`, to);
    const mine = async () => (await priya.get('/me/event-submissions')).items[0];

    expect(await mine()).toMatchObject({ status: 'pending', isHostEvent: false });
    expect(await listedIds(ben)).not.toContain(id);
    expect((await ben.send('GET', `/events/${id}`)).status).toBe(404);
    expect((await ben.send('PUT', `/events/${id}/rsvp`)).status).toBe(404);
    expect((await change({ status: 'cancelled' })).status).toBe(409);

    await change({ status: 'rejected', rejectionReason: 'Add a venue.' });
    expect(await mine()).toMatchObject({ status: 'rejected', rejectionReason: 'Add a venue.' });
    await change({ status: 'curated', venue: 'The roof', isHostEvent: true, hostIds: [ben.id] });
    await change({ status: 'curated' });
    expect(await mine()).toMatchObject({ status: 'curated', rejectionReason: null });
    expect(await listedIds(ben)).toContain(id);

    await ben.put(`/events/${id}/rsvp`);
    expect(await change({ status: 'rejected' })).toMatchObject(refusal('Cancel the event', 409));
    expect(await curator.get(`/admin/events/${id}`)).toMatchObject({
      submittedBy: { name: 'Priya' },
      hosts: [{ id: ben.id, name: 'Ben' }],
      description: 'Coffee and short demos.',
      going: 1,
      checkedIn: 0,
    });

    const { db } = community.platform.read();
    const log = await db.select().from(curatorActions).where(eq(curatorActions.recordId, id));
    expect(log.map(({ action, curatorId }) => [action, curatorId]).sort()).toEqual(
      ['approved', 'edited', 'hostingChanged', 'rejected'].map(did => [`event.${did}`, curator.id]),
    );
  });

  it('tidies links and zones as people type them', async () => {
    const priya = await premiumMember();
    const typed = { url: ' example.com/demo ', timeZone: 'america/los angeles' };
    await priya.post('/events', eventDetails(community, typed));
    expect((await priya.get('/me/event-submissions')).items).toMatchObject([
      { url: 'https://example.com/demo', timeZone: 'America/Los_Angeles' },
    ]);
  });

  it.each([
    ['title', { title: ' ' }],
    ['url', { url: 'javascript:alert(1)' }],
    ['url', { url: 'not a link' }],
    ['url', { url: 'hello@example.com' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['timeZone', { timeZone: '+05:00' }],
    ['startsAt', { startsAt: '0000-01-01T00:00:00Z' }],
    ['startsAt', { startsAt: '2030-07-01T18:00' }],
    ['endsAt', { startsAt: '2150-07-01T18:00:00Z', endsAt: '2150-07-01T19:00:00+02:00' }],
    ['endsAt', { startsIn: -DAY }],
    ['description', { description: 'a'.repeat(1001) }],
  ])('names the %s in %j', async (field, fault) => {
    const priya = await premiumMember();
    const { status, body } = await priya.send('POST', '/events', eventDetails(community, fault));
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  it('goes with its submitter’s account, unless it was published', async () => {
    const priya = await premiumMember();
    const submit = () => priya.post('/events', eventDetails(community));
    const [waiting, published] = [await submit(), await submit()];
    await curator.patch(`/admin/events/${published.id}`, { status: 'curated' });
    expect(await listedIds(curator, '/admin/events?status=pending')).toContain(waiting.id);
    await priya.delete('/me', { password: PASSWORD });

    expect((await curator.send('GET', `/admin/events/${waiting.id}`)).status).toBe(404);
    expect((await curator.get(`/admin/events/${published.id}`)).submittedBy).toBeNull();
  });
});

describe('curating events', () => {
  it('is refused to an ordinary member, on every admin route', async () => {
    const member = await premiumMember();
    const { id } = await curatedEvent(community, { hosts: [member] });
    const routes = community.endpoints.filter(({ path }) => /^\/admin\/(?!claim)/.test(path));
    expect(routes.length).toBeGreaterThan(4);
    for (const { method, path } of routes) {
      const address = path.replace(':id', id);
      expect((await member.send(method, address)).status, address).toBe(403);
      expect((await community.nobody.send(method, address)).status, address).toBe(401);
    }
  });

  it('saves nothing of a change that it refuses', async () => {
    const event = await curatedEvent(community);
    for (const fault of [{ hostIds: [curator.id] }, { endsAt: event.startsAt }]) {
      const change = { title: 'Renamed', ...fault };
      const { body } = await curator.send('PATCH', `/admin${event.path}`, change);
      expect(Object.keys(body.fields)).toEqual(Object.keys(fault));
    }
    expect((await curator.get(`/admin${event.path}`)).title).toBe(event.title);
  });
});

// Last, since it moves the clock to fixed dates.
it('opens the door to an 18:00 Los Angeles event from 17:00 there until it ends', async () => {
  community.freeze('2040-07-01T16:59:59.999-07:00');
  const [host, ...guests] = await joinAll('Hana', 'Ana', 'Ben', 'Cy');
  const event = await curatedEvent(community, {
    hosts: [host],
    startsAt: '2040-07-01T18:00:00-07:00',
    endsAt: '2040-07-01T20:00:00-07:00',
    timeZone: 'America/Los_Angeles',
  });
  const passes = await Promise.all(guests.map(guest => rsvp(guest, event)));

  expect(await scan(host, event, passes[0])).toMatchObject(
    refusal('Too early. The door opens on Sun 1 Jul 2040, 17:00 Los Angeles time.'),
  );
  community.advance(1);
  expect((await scan(host, event, passes[0])).status).toBe(201);
  community.advance(3 * HOUR - 1);
  expect((await scan(host, event, passes[1])).status).toBe(201);
  community.advance(1);
  expect(await scan(host, event, passes[2])).toMatchObject(refusal('has ended'));
});
