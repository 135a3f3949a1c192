import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DAY } from '../src/platform/clock';
import { openChat } from './support/chat';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const curator = await community.join('Cora');
await community.makeCurator(curator);

const pair = async (profile = {}) => [
  await community.join('Ana'),
  await community.join('Bo', profile),
];
const report = (reporter, about) => reporter.send('POST', '/reports', { reason: 'Spam', ...about });
const reviewed = async ({ body }, status = 'open', reviewer = curator) =>
  (await reviewer.get(`/admin/reports?status=${status}&limit=100`)).items.find(
    ({ id }) => id === body.id,
  );
const SECRET = { needNow: { text: 'A quiet word', audience: 'connections' } };

describe('disconnecting', () => {
  it('ends messages and private signals on both sides, and keeps the history', async () => {
    const [ana, bo] = await pair(SECRET);
    const conversationId = await community.connect(ana, bo);
    const chat = await openChat(community, bo, ana);
    await chat.say('Hello');

    await ana.delete(`/connections/${bo.id}`);

    expect((await chat.say('Still there?')).error).toBeDefined();
    expect((await bo.get('/connections')).items).toEqual([]);
    expect((await ana.get(`/members/${bo.id}`)).signals.needNow).toBeUndefined();
    expect((await ana.get(`/conversations/${conversationId}/messages`)).items).toHaveLength(1);
  });

  it('leaves a pending request alone', async () => {
    const [ana, bo] = await pair();
    const { id } = await bo.post('/requests', { toId: ana.id, message: 'Hello' });
    await ana.delete(`/connections/${bo.id}`);
    expect((await ana.get(`/requests/${id}`)).status).toBe('pending');
  });
});

describe('blocking', () => {
  it('makes the blocker look like an unknown member on every route that names one', async () => {
    const [ana, bo] = await pair();
    await ana.put(`/blocks/${bo.id}`);

    const answersAbout = id =>
      Promise.all([
        bo.send('GET', `/members/${id}`),
        bo.send('GET', `/members/${id}/photo`),
        bo.send('POST', '/requests', { toId: id, message: 'Hello' }),
        bo.send('POST', '/chat-tokens', { memberId: id }),
        bo.send('PUT', `/mutes/${id}`),
        bo.send('PUT', `/blocks/${id}`),
        bo.send('DELETE', `/blocks/${id}`),
        bo.send('DELETE', `/connections/${id}`),
        report(bo, { about: 'member', memberId: id }),
      ]);
    expect(await answersAbout(ana.id)).toEqual(await answersAbout(randomUUID()));
    expect((await ana.send('GET', `/members/${bo.id}`)).status).toBe(404);
    expect((await bo.get('/blocks')).items).toEqual([]);
  });

  it('ends the connection, and unblocking does not bring it back', async () => {
    const [ana, bo] = await pair();
    await community.connect(ana, bo);
    await ana.put(`/blocks/${bo.id}`);
    await ana.put(`/blocks/${bo.id}`);
    expect((await ana.get('/blocks')).items).toMatchObject([{ id: bo.id, name: 'Bo' }]);

    await ana.delete(`/blocks/${bo.id}`);
    expect((await ana.get('/blocks')).items).toEqual([]);
    expect((await bo.get(`/members/${ana.id}`)).connected).toBe(false);
  });

  it('lets a former connection block back, so that the first block cannot be used as a door', async () => {
    const [ana, bo] = await pair();
    await community.connect(ana, bo);
    await bo.put(`/blocks/${ana.id}`);
    await ana.put(`/blocks/${bo.id}`);
    await bo.delete(`/blocks/${ana.id}`);
    expect((await bo.send('GET', `/members/${ana.id}`)).status).toBe(404);
  });

  it('refuses oneself, and pages blocks made in one instant', async () => {
    community.freeze();
    const [ana, ...others] = [...(await pair()), ...(await pair())];
    expect((await ana.send('PUT', `/blocks/${ana.id}`)).status).toBe(403);
    for (const { id } of others) await ana.put(`/blocks/${id}`);

    const first = await ana.get('/blocks?limit=2');
    const second = await ana.get(`/blocks?limit=2&cursor=${first.nextCursor}`);
    const idsOf = people => people.map(({ id }) => id).sort();
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(others));
    expect(second.nextCursor).toBeNull();

    const crafted = Buffer.from(JSON.stringify([9e15, ana.id])).toString('base64url');
    expect((await ana.send('GET', `/blocks?cursor=${crafted}`)).status).toBe(400);
  });
});

describe('reporting', () => {
  it('keeps a signal as the reporter saw it, and only if they could see it', async () => {
    const [ana, bo] = await pair(SECRET);
    const signal = { about: 'signal', memberId: bo.id, kind: 'needNow' };
    expect((await report(ana, signal)).status).toBe(404);
    expect(await reviewed(await report(ana, { about: 'member', memberId: bo.id }))).toMatchObject({
      excerpt: 'Bo\nFounder',
    });

    await community.connect(ana, bo);
    const filed = await report(ana, signal);
    await bo.patch('/me/signals', { needNow: { text: 'Nothing to see' } });
    expect(await reviewed(filed)).toMatchObject({
      about: 'signal',
      reason: 'Spam',
      excerpt: 'Need right now: A quiet word',
      reporter: { id: ana.id, name: 'Ana' },
      subject: { id: bo.id, name: 'Bo', suspended: false },
    });
  });

  it('takes a message from its recipient alone, even once blocked', async () => {
    const [ana, bo] = await pair();
    await community.connect(ana, bo);
    const { message } = await (await openChat(community, bo, ana)).say('Buy my coin');
    await bo.put(`/blocks/${ana.id}`);
    const about = { about: 'message', messageId: message.id };

    expect((await report(curator, about)).status).toBe(404);
    expect((await report(bo, about)).status).toBe(403);
    expect(await reviewed(await report(ana, about))).toMatchObject({
      excerpt: 'Buy my coin',
      subject: { id: bo.id },
    });
    const hidden = await report(ana, { about: 'member', memberId: bo.id });
    expect(await reviewed(hidden)).toMatchObject({ excerpt: null });
  });

  it('asks for a reason, and takes 20 a day however they are sent', async () => {
    const [ana, bo] = await pair();
    const about = { about: 'member', memberId: bo.id };
    expect((await report(ana, { ...about, reason: ' ' })).body.fields.reason).toMatch(/Say what/);
    expect((await report(ana, { about: 'weather' })).status).toBe(400);

    const answers = await Promise.all(Array.from({ length: 23 }, () => report(ana, about)));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(20);
    community.advance(DAY);
    expect((await report(ana, about)).status).toBe(201);
  });

  it('is settled by a curator, and logged', async () => {
    const [ana, bo] = await pair();
    const filed = await report(ana, { about: 'member', memberId: bo.id });
    await curator.patch(`/admin/reports/${filed.body.id}`, { status: 'dismissed' });

    expect(await reviewed(filed)).toBeUndefined();
    expect(await reviewed(filed, 'dismissed')).toMatchObject({ status: 'dismissed' });
    expect((await curator.get('/admin/log')).items).toMatchObject([
      { action: 'report.dismissed', curator: { name: 'Cora' }, recordId: filed.body.id },
    ]);
  });

  it('is kept from the curator whom it is about', async () => {
    const [ana, bo] = await pair();
    await community.makeCurator(bo);
    const filed = await report(ana, { about: 'member', memberId: bo.id });

    expect(await reviewed(filed)).toBeDefined();
    expect(await reviewed(filed, 'open', bo)).toBeUndefined();
    const dismissal = await bo.send('PATCH', `/admin/reports/${filed.body.id}`, {
      status: 'dismissed',
    });
    expect(dismissal.status).toBe(404);
  });
});
