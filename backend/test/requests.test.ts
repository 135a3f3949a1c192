import { describe, expect, it } from 'vitest';

import { requestFromInviter } from '../src/introductions/requests';
import { DAY, HOUR } from '../src/platform/clock';
import { POSTGRES } from './support/community';
import { changesFor, idsIn, joinMany, joinTrio, sectionOf } from './support/introductions';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();

const ask = (from, to, message = 'Hello') =>
  from.send('POST', '/requests', { toId: to.id, message });
const request = async (from, to) => (await from.post('/requests', { toId: to.id })).id;
const answer = (person, id, move) => person.send('POST', `/requests/${id}/${move}`);
const statusOf = async (person, id) => (await person.get(`/requests/${id}`)).status;
const relationship = async (person, other) =>
  (await person.get(`/members/${other.id}`)).relationship;

describe('a connect request', () => {
  it('connects the two once accepted, with an empty conversation and a notice each way', async () => {
    const [ana, ben] = await joinMany(community, 2);
    const [anaHeard, benHeard] = [
      await changesFor(community, ana),
      await changesFor(community, ben),
    ];

    const { status, body } = await ask(ana, ben, '  Cafe\u0301 at ten?\r\n');
    const { id } = body;
    expect(status).toBe(201);
    expect(await benHeard()).toEqual([
      { topic: 'request', id, notice: { kind: 'request', memberId: ana.id } },
    ]);
    expect(await sectionOf(ben, 'requests')).toMatchObject([
      { id, incoming: true, message: 'Café at ten?', member: { id: ana.id } },
    ]);
    expect(await relationship(ana, ben)).not.toBe('connected');

    const { conversationId } = await ben.post(`/requests/${id}/accept`);
    expect(await ana.get(`/members/${ben.id}`)).toMatchObject({
      relationship: 'connected',
      conversationId,
    });
    expect((await ana.get(`/conversations/${conversationId}/messages`)).items).toEqual([]);
    expect((await anaHeard()).flatMap(({ notice }) => notice ?? [])).toEqual([
      { kind: 'connection', memberId: ben.id },
    ]);
    expect(await idsIn(ben, 'awaiting')).toEqual([]);
    expect(await sectionOf(ana, 'sent')).toMatchObject([{ id, status: 'accepted' }]);
    expect((await ask(ana, ben)).body.code).toBe('duplicate');
  });

  it('is answered by its recipient alone, withdrawn by its sender alone, and only once', async () => {
    const [ana, ben, stranger] = await joinMany(community, 3);
    const id = await request(ana, ben);

    expect((await answer(ana, id, 'accept')).status).toBe(403);
    expect((await answer(ana, id, 'decline')).status).toBe(403);
    expect((await answer(ben, id, 'withdraw')).status).toBe(403);
    expect((await answer(stranger, id, 'accept')).status).toBe(404);
    expect((await stranger.send('GET', `/requests/${id}`)).status).toBe(404);

    expect((await answer(ana, id, 'withdraw')).body.status).toBe('withdrawn');
    expect(await answer(ben, id, 'accept')).toMatchObject({
      status: 409,
      body: { message: 'This request was withdrawn.' },
    });
    expect((await ask(ana, ben)).status).toBe(201);
  });

  it('is one to a pair: a repeat is a duplicate, and a crossing one names the first', async () => {
    const [ana, ben] = await joinMany(community, 2);
    const id = await request(ana, ben);
    expect(await ask(ana, ben)).toMatchObject({ status: 409, body: { code: 'duplicate', id } });
    expect(await ask(ben, ana)).toMatchObject({ status: 409, body: { code: 'crossed', id } });
  });

  it('takes 300 characters as people count them, and refuses more, or oneself', async () => {
    const [ana, ben] = await joinMany(community, 2);
    const tooLong = await ask(ana, ben, '🏳️‍🌈'.repeat(301));
    expect(tooLong).toMatchObject({
      status: 400,
      body: { fields: { message: expect.any(String) } },
    });
    expect((await ask(ana, ana)).status).toBe(400);
    expect((await ask(ana, ben, '🏳️‍🌈'.repeat(300))).status).toBe(201);
  });

  it('gets one answer for an unknown, an unfinished and a blocking member', async () => {
    const [ana, blocker] = await joinMany(community, 2);
    await community.block(blocker, ana);
    const unknown = await ask(ana, { id: crypto.randomUUID() });
    expect(unknown.status).toBe(404);
    expect(await ask(ana, await community.signUp())).toEqual(unknown);
    expect(await ask(ana, blocker)).toEqual(unknown);
  });

  it('expires after 30 days, and can then be sent again', async () => {
    const [ana, ben] = await joinMany(community, 2);
    const id = await request(ana, ben);
    community.advance(30 * DAY - 1);
    expect(await idsIn(ben, 'requests')).toEqual([id]);

    community.advance(1);
    expect(await idsIn(ben, 'requests')).toEqual([]);
    expect(await statusOf(ana, id)).toBe('expired');
    expect((await answer(ben, id, 'accept')).status).toBe(409);
    expect((await ask(ben, ana)).status).toBe(201);

    expect(await idsIn(ana, 'sent')).toEqual([id]);
    community.advance(7 * DAY);
    expect(await idsIn(ana, 'sent')).toEqual([]);
  });

  it('stays closed when a block is lifted', async () => {
    const [ana, ben] = await joinMany(community, 2);
    const id = await request(ana, ben);
    await ben.put(`/blocks/${ana.id}`);
    expect(await idsIn(ana, 'sent')).toEqual([]);
    await ben.delete(`/blocks/${ana.id}`);
    expect((await answer(ben, id, 'accept')).status).toBe(409);
  });
});

describe('a decline', () => {
  it('holds off its sender, and their asks, for 90 days from the decline, one way', async () => {
    const { ana, ben, cleo } = await joinTrio(community);
    const askCleo = () =>
      ana.send('POST', '/intros/asks', { introducerId: cleo.id, personId: ben.id, message: 'Hi' });
    const id = await request(ana, ben);
    community.advance(10 * DAY);
    const anaHeard = await changesFor(community, ana);
    await ben.post(`/requests/${id}/decline`);
    expect(await anaHeard()).toEqual([{ topic: 'request', id }]);

    community.advance(90 * DAY - HOUR);
    expect(await ask(ana, ben)).toMatchObject({
      status: 403,
      body: { message: expect.stringContaining('within a day') },
    });
    expect((await askCleo()).status).toBe(403);
    const { waitUntil } = await ana.get(`/requests/allowance?toId=${ben.id}`);
    expect(new Date(waitUntil) - community.now()).toBe(HOUR);
    await ben.post(`/requests/${await request(ben, ana)}/withdraw`);

    community.advance(HOUR);
    expect((await askCleo()).status).toBe(201);
    expect((await ask(ana, ben)).status).toBe(201);
  });
});

describe('the weekly ten', () => {
  it('rolls over seven days, with no refund, and Premium lifts it', async () => {
    const [ana, ben, cleo] = await joinMany(community, 3);
    const spend = async () => ana.post(`/requests/${await request(ana, ben)}/withdraw`);
    await spend();
    community.advance(2 * DAY);
    for (let sent = 1; sent < 10; sent++) await spend();

    expect(await ask(ana, cleo)).toMatchObject({
      status: 403,
      body: { code: 'limit_reached', message: expect.stringContaining('in 5 days') },
    });
    community.advance(5 * DAY);
    expect(await ana.get('/requests/allowance')).toMatchObject({ remaining: 1, renewsAt: null });
    await spend();
    expect((await ask(ana, cleo)).status).toBe(403);

    await community.grantPremium(ana, HOUR);
    expect((await ana.get('/requests/allowance')).remaining).toBeNull();
    await spend();
    community.advance(HOUR);
    expect((await ask(ana, cleo)).status).toBe(403);
  });

  it('is not spent by a replay, a refusal or an inviter’s request', async () => {
    const [ana, ben, newcomer] = await joinMany(community, 3);
    const send = () => ana.post('/requests', { toId: ben.id }, { 'idempotency-key': 'once' });
    expect(await send()).toEqual(await send());
    await ask(ana, ben);
    const invite = () =>
      community.platform.transact(work => requestFromInviter(work, ana.id, newcomer.id, 'Welcome'));
    await invite();
    await invite();

    expect(await sectionOf(newcomer, 'requests')).toMatchObject([
      { fromInvite: true, message: 'Welcome' },
    ]);
    expect((await ana.get('/requests/allowance')).remaining).toBe(9);
  });
});

// The embedded database runs one transaction at a time, so only PostgreSQL can show a race.
describe(`at the same moment, on ${POSTGRES ? 'PostgreSQL' : 'the embedded database'}`, () => {
  const statuses = answers => answers.map(({ status }) => status).sort();

  it('30 requests never pass the quota', async () => {
    const [ana, ...others] = await joinMany(community, 31);
    const answers = await Promise.all(others.map(other => ask(ana, other)));
    expect(statuses(answers)).toEqual([...Array(10).fill(201), ...Array(20).fill(403)]);
    expect(await idsIn(ana, 'sent')).toHaveLength(10);
  });

  it('crossing requests leave one, and repeated accepts make one connection', async () => {
    const [ana, ben] = await joinMany(community, 2);
    const crossing = await Promise.all([ask(ana, ben), ask(ben, ana)]);
    expect(statuses(crossing)).toEqual([201, 409]);

    const recipient = crossing[0].status === 201 ? ben : ana;
    const accepts = [1, 2, 3, 4].map(() => answer(recipient, crossing[0].body.id, 'accept'));
    expect(statuses(await Promise.all(accepts))).toEqual([200, 409, 409, 409]);
    expect((await ana.get('/conversations')).items).toHaveLength(1);
  });

  it('an accept and a withdrawal cannot both win', async () => {
    const [ana, ...others] = await joinMany(community, 6);
    for (const other of others) {
      const id = await request(ana, other);
      const answers = await Promise.all([answer(other, id, 'accept'), answer(ana, id, 'withdraw')]);
      expect(statuses(answers)).toEqual([200, 409]);
      expect((await relationship(ana, other)) === 'connected').toBe(answers[0].status === 200);
    }
  });

  it('both parties accepting an intro, and a request besides, make one connection', async () => {
    for (const withRequest of [false, true, false, true]) {
      const { ana, ben, cleo } = await joinTrio(community);
      const { id } = await cleo.post('/intros', { personAId: ana.id, personBId: ben.id });
      const requestId = withRequest && (await request(ana, ben));
      const answers = await Promise.all([
        ana.send('POST', `/intros/${id}/accept`),
        ben.send('POST', `/intros/${id}/accept`),
        ...(requestId ? [answer(ben, requestId, 'accept')] : []),
      ]);
      expect(answers.filter(({ status }) => ![200, 409].includes(status))).toEqual([]);
      expect(answers.filter(({ body }) => body.conversationId)).toHaveLength(1);
      expect((await ana.get('/connections')).items.map(({ name }) => name)).toEqual([
        'Ben',
        'Cleo',
      ]);
      expect((await cleo.get(`/intros/${id}`)).status).toBe('connected');
    }
  });
});
