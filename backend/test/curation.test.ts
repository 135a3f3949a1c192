import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { issueClaimLink } from '../src/curation/claim';
import { after, DAY } from '../src/platform/clock';
import { curators } from '../src/platform/tables/curation';
import { openChat } from './support/chat';
import { PASSWORD } from './support/people';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();
beforeEach(() => community.platform.transact(({ db }) => db.delete(curators)));

const claimLink = () => community.platform.transact(work => issueClaimLink(work, community.origin));
const claimCode = async () => new URL(await claimLink()).searchParams.get('code');
const claim = (person, code) => person.send('POST', '/admin/claim', { code });
const statusesOf = answers => answers.map(({ status }) => status).sort();

async function newCurator(name = 'Cora') {
  const curator = await community.join(name);
  await community.makeCurator(curator);
  return curator;
}

const actionsOn = async (curator, member) =>
  (await curator.get('/admin/log?limit=100')).items.filter(entry => entry.member?.id === member.id);

describe('the claim link', () => {
  it('makes one curator, however many race with however many links', async () => {
    const codes = [await claimCode(), await claimCode()];
    const rivals = await Promise.all(Array.from({ length: 6 }, () => community.signUp()));
    expect((await claim(rivals[0], 'a guess')).status).toBe(403);

    const answers = await Promise.all(rivals.map((rival, at) => claim(rival, codes[at % 2])));
    expect(statusesOf(answers)).toEqual([200, 403, 403, 403, 403, 403]);
    const profiles = await Promise.all(rivals.map(rival => rival.get('/me')));
    expect(profiles.filter(({ isCurator }) => isCurator)).toHaveLength(1);
    expect(await claimLink()).toBeUndefined();
  });

  it('stays used after its curator has left, and expires in a week', async () => {
    const [first, second] = [await community.signUp(), await community.signUp()];
    const used = await claimCode();
    await claim(first, used);
    await first.delete('/me', { password: PASSWORD });
    expect((await claim(second, used)).status).toBe(403);

    const stale = await claimCode();
    community.advance(8 * DAY);
    expect((await claim(second, stale)).status).toBe(403);
    expect((await claim(second, await claimCode())).status).toBe(200);
  });
});

it('refuses an ordinary member, and anyone signed out, on every admin route', async () => {
  const member = await community.join('Ana');
  await community.grantPremium(member);
  const routes = community.endpoints.filter(({ path }) => path.startsWith('/admin'));
  expect(routes.length).toBeGreaterThan(10);

  for (const { method, path } of routes) {
    const call = [method, path.replace(/:\w+/g, member.id)];
    const body = method === 'GET' ? undefined : { code: 'a guess' };
    expect((await member.send(...call, body)).status, `${method} ${path}`).toBe(403);
    expect((await community.nobody.send(...call, body)).status, `${method} ${path}`).toBe(401);
  }
});

it('finds members by name, and never by or with an address or a signal', async () => {
  const curator = await newCurator();
  const brid = await community.join('Bríd Quill', {
    needNow: { text: 'Discreet zebras', audience: 'connections' },
  });
  await community.join('Ángel Quill');
  await community.connect(curator, brid);
  await community.block(brid, curator);
  const find = q => curator.get(`/admin/members?limit=1&q=${q}`);

  const first = await find('QUILL');
  const second = await find(`QUILL&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    'Ángel Quill',
    'Bríd Quill',
  ]);
  expect(JSON.stringify(await find('brid'))).not.toMatch(/zebras|@/);
  expect((await find('zebras')).items).toEqual([]);
  expect((await find(brid.email)).items).toEqual([]);
});

describe('a suspension', () => {
  it('hides and silences a member, who can still export, until it is lifted', async () => {
    const [curator, ana, bo, cy] = [
      await newCurator(),
      ...(await Promise.all(['Ana', 'Bo', 'Cy'].map(name => community.join(name)))),
    ];
    await community.connect(ana, bo);
    const request = await bo.post('/requests', { toId: cy.id, message: 'Hello' });
    const sockets = [await community.listen(bo), await openChat(community, bo, ana)];
    const watching = await community.listen(ana);

    await curator.put(`/admin/members/${bo.id}/suspension`);
    await curator.put(`/admin/members/${bo.id}/suspension`);

    await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([false, false]);
    await expect
      .poll(() => watching.heard)
      .toContainEqual(['changed', { topic: 'connection', id: bo.id }]);
    expect((await bo.send('GET', '/members')).body.code).toBe('suspended');
    expect((await bo.get('/me/export')).profile.suspended).toBe(true);
    expect((await ana.send('GET', `/members/${bo.id}`)).status).toBe(404);
    expect((await cy.send('POST', `/requests/${request.id}/accept`)).status).not.toBe(200);
    expect((await curator.get('/admin/members?only=suspended')).items).toMatchObject([
      { id: bo.id, suspended: true },
    ]);
    expect((await curator.send('PUT', `/admin/curators/${bo.id}`)).status).toBe(403);

    community.advance(1);
    await curator.delete(`/admin/members/${bo.id}/suspension`);
    expect((await ana.get(`/members/${bo.id}`)).connected).toBe(true);
    expect(await actionsOn(curator, bo)).toMatchObject([
      { action: 'member.reinstated', at: community.now().toISOString() },
      { action: 'member.suspended', curator: { id: curator.id, name: 'Cora' } },
    ]);
  });

  it('is refused for a curator or an unknown member', async () => {
    const curator = await newCurator();
    const suspend = id => curator.send('PUT', `/admin/members/${id}/suspension`);
    expect((await suspend(curator.id)).status).toBe(403);
    expect((await suspend(randomUUID())).status).toBe(404);
  });
});

it('grants Premium on top of the time left, and ends it', async () => {
  const [curator, ana] = [await newCurator(), await community.join('Ana')];
  const grant = days => curator.send('POST', `/admin/members/${ana.id}/premium`, { days });

  expect(statusesOf(await Promise.all([grant(30), grant(10)]))).toEqual([200, 200]);
  expect(statusesOf([await grant(0), await grant(1.5), await grant(3660)])).toEqual([
    400, 400, 400,
  ]);
  const premiumUntil = after(community.now(), 40 * DAY).toISOString();
  expect((await curator.get('/admin/members?only=premium')).items).toContainEqual(
    expect.objectContaining({ id: ana.id, premiumUntil }),
  );

  await curator.delete(`/admin/members/${ana.id}/premium`);
  expect((await ana.get('/me')).isPremium).toBe(false);
  expect(await actionsOn(curator, ana)).toHaveLength(3);
});

it('adds and removes curators, and keeps one even when two remove each other at once', async () => {
  const [cora, dev] = [await newCurator(), await community.join('Dev')];
  expect((await cora.send('DELETE', `/admin/curators/${cora.id}`)).status).toBe(403);
  await cora.put(`/admin/curators/${dev.id}`);
  expect((await dev.get('/admin/members?only=curators')).items).toHaveLength(2);

  const answers = await Promise.all([
    cora.send('DELETE', `/admin/curators/${dev.id}`),
    dev.send('DELETE', `/admin/curators/${cora.id}`),
  ]);
  expect(statusesOf(answers)).toEqual([200, 403]);
  const left = answers[0].status === 200 ? cora : dev;
  expect((await left.get('/admin/members?only=curators')).items).toMatchObject([{ id: left.id }]);
});
