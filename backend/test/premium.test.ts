import { randomUUID } from 'node:crypto';

import { pathOf } from '@intro-network/contracts/endpoint';
import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY, HOUR, MINUTE } from '../src/platform/clock';
import { readSettings } from '../src/platform/settings';
import { profileViews } from '../src/platform/tables/premium';
import { storeOf } from '../src/premium/billing';
import { startCommunity } from './support/community';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze('2030-03-01T09:00:00Z');

const buy = (person, planId, trial) => person.send('POST', '/billing/purchases', { planId, trial });
const daysLeft = ({ endsAt }) => (Date.parse(endsAt) - community.now()) / DAY;

async function subscriber(name, profile) {
  const person = await community.join(name, profile);
  await buy(person, 'monthly');
  return person;
}

describe('billing', () => {
  it('grants a plan at once, which a second purchase neither doubles nor shortens', async () => {
    const ana = await community.join('Ana');
    const { plans } = await ana.get('/billing/plans');
    expect(plans.map(({ id }) => id)).toEqual(['monthly', 'annual']);
    expect((await buy(ana, 'weekly')).status).toBe(400);

    await Promise.all([buy(ana, 'monthly'), buy(ana, 'monthly')]);
    expect((await ana.get('/me')).isPremium).toBe(true);
    expect(daysLeft(await ana.get('/billing/entitlement'))).toBe(30);

    await buy(ana, 'annual');
    const { body } = await buy(ana, 'monthly');
    expect([body.source, daysLeft(body)]).toEqual(['annual', 365]);
  });

  it('gives each account one trial', async () => {
    const bo = await community.join('Bo');
    expect((await bo.get('/billing/plans')).trialDays).toBe(7);
    const tries = await Promise.all([buy(bo, 'annual', true), buy(bo, 'annual', true)]);
    expect(tries.map(({ status }) => status).sort()).toEqual([201, 403]);

    await buy(bo, 'monthly');
    community.advance(30 * DAY);
    expect(await bo.get('/billing/entitlement')).toMatchObject({ active: false });
    expect((await bo.get('/billing/plans')).trialDays).toBeNull();
    expect((await buy(bo, 'monthly', true)).status).toBe(403);
  });

  it('sells nothing on a public server, unless its operator turns the sandbox on', async () => {
    const PUBLIC_URL = 'https://intro.example.org';
    const hosted = await startCommunity({ PUBLIC_URL });
    onTestFinished(() => hosted.close());
    const cy = await hosted.join('Cy');

    expect(await cy.get('/billing/plans')).toMatchObject({ store: 'off', plans: [] });
    expect((await buy(cy, 'monthly')).status).toBe(403);
    expect((await buy(cy, 'monthly', true)).status).toBe(403);
    expect((await cy.get('/me')).isPremium).toBe(false);
    expect(storeOf(readSettings({ PUBLIC_URL, BILLING: 'sandbox' }))).toBe('sandbox');
    expect(storeOf(readSettings({ BILLING: 'off' }))).toBe('off');
  });
});

it('refuses a free and an expired member on every Premium route', async () => {
  const [free, expired] = [await community.join('Free'), await subscriber('Expired')];
  community.advance(30 * DAY);

  const gated = community.endpoints.filter(({ access }) => access === 'premium');
  expect(gated.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['/drafts', '/drafts/refinements', '/profile-views']),
  );
  for (const endpoint of gated) {
    for (const person of [free, expired]) {
      const answer = await person.send(endpoint.method, pathOf(endpoint, { id: randomUUID() }));
      expect(answer, endpoint.path).toEqual({
        status: 403,
        body: { code: 'premium_required', message: 'This is part of Premium.' },
      });
    }
  }
});

describe('drafts', () => {
  it('yield 20 of 30 parallel calls, shared with refinements, until midnight UTC', async () => {
    community.freeze('2030-06-01T23:00:00Z');
    const [me, them] = [await subscriber('Me'), await community.join('Them')];
    const draft = () => me.send('POST', '/drafts', { memberId: them.id });
    const refine = () => me.send('POST', '/drafts/refinements', { kind: 'openTo', text: 'Tea' });

    const answers = await Promise.all(Array.from({ length: 30 }, draft));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(20);
    expect(answers.filter(({ body }) => body.code === 'limit_reached')).toHaveLength(10);
    expect((await refine()).status).toBe(403);

    community.advance(HOUR);
    expect((await refine()).body).toEqual({ text: 'Tea', drafter: 'builtIn', leftToday: 19 });
  });

  it('are written from the two sets of signals, and send nothing', async () => {
    const me = await subscriber('Me', { workingOn: 'Firmware for LoRa gateways' });
    const amara = await community.join('Dr. Amara Okafor', { needNow: 'A firmware engineer' });

    expect((await me.post('/drafts', { memberId: amara.id })).text).toBe(
      'Hi Amara, I saw that you’re looking for a firmware engineer. I’m working on firmware for ' +
        'LoRa gateways, so I may be able to help. Would you like to connect?',
    );
    expect((await amara.get(`/members/${me.id}`)).relationship).toBe('none');
  });

  it('are refused, free of charge, for myself and for someone hidden', async () => {
    const [me, blocker] = [await subscriber('Me'), await community.join('Blocker')];
    await community.block(blocker, me);
    expect((await me.send('POST', '/drafts', { memberId: me.id })).status).toBe(400);
    expect((await me.send('POST', '/drafts', { memberId: blocker.id })).status).toBe(404);
    const { leftToday } = await me.post('/drafts/refinements', { kind: 'openTo', text: 'Tea' });
    expect(leftToday).toBe(19);
  });
});

describe('who viewed you', () => {
  const open = (viewer, viewed) => viewer.post('/profile-views', { memberId: viewed.id });
  const viewersOf = async person => (await person.get('/profile-views')).items.map(v => v.name);

  it('stores one view a day for a pair, only for a real opening, and none of oneself', async () => {
    community.freeze('2030-07-01T09:00:00Z');
    const [me, ann] = [await subscriber('Me'), await community.join('Ann')];
    const stored = () => community.platform.read().db.$count(profileViews);

    await ann.get('/members');
    await ann.get(`/members/${me.id}`);
    await open(me, me);
    expect(await stored()).toBe(0);

    await Promise.all([open(ann, me), open(ann, me)]);
    community.advance(14 * HOUR);
    await open(ann, me);
    expect(await stored()).toBe(1);
    community.advance(HOUR);
    await open(ann, me);
    expect(await stored()).toBe(2);
    expect(await viewersOf(me)).toEqual(['Ann']);
  });

  it('lists the newest first, in pages, without anyone blocked', async () => {
    const me = await subscriber('Me');
    const visitors = [];
    for (const name of ['First', 'Twin', 'Twin', 'Last']) {
      const visitor = await community.join(name);
      if (visitors.length !== 2) community.advance(MINUTE);
      await open(visitor, me);
      visitors.push(visitor);
    }
    const first = await me.get('/profile-views?limit=2');
    const second = await me.get(`/profile-views?limit=2&cursor=${first.nextCursor}`);
    const items = [...first.items, ...second.items];
    expect(items.map(({ name }) => name)).toEqual(['Last', 'Twin', 'Twin', 'First']);
    expect(new Set(items.map(({ id }) => id)).size).toBe(4);

    await community.block(visitors[3], me);
    expect(await viewersOf(me)).toEqual(['Twin', 'Twin', 'First']);
  });

  it('keeps visits through an expiry, and shows them again with Premium', async () => {
    const [me, ann] = [await subscriber('Me'), await community.join('Ann')];
    await open(ann, me);
    community.advance(31 * DAY);
    expect((await me.send('GET', '/profile-views')).status).toBe(403);
    await buy(me, 'monthly');
    expect(await viewersOf(me)).toEqual(['Ann']);
  });
});
