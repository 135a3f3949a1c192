import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { isWidespread, takeSample } from '../src/members/directory/sample';
import { soughtStarts } from '../src/members/searchIndex';
import { after, DAY, HOUR, MINUTE } from '../src/platform/clock';
import { members } from '../src/platform/tables/members';
import { completeProfile } from './support/people';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const reader = await community.join('Reader');

const namesOf = ({ items }) => items.map(({ name }) => name);
const search = async (person, query, path = '/members') =>
  namesOf(await person.get(`${path}?${new URLSearchParams(query)}`));

/** Members who share a word in their headline, so that a search lists them alone. */
async function group(headline, names) {
  const people = [];
  for (const name of names) people.push(await community.join(name, { headline }));
  return people;
}

async function readAll(person, path, betweenPages = async () => undefined) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    await betweenPages(items.length);
    cursor = page.nextCursor;
  }
  return items;
}

const setColumns = (person, columns) =>
  community.platform.read().db.update(members).set(columns).where(eq(members.id, person.id));

describe('who is listed', () => {
  it('leaves a member out until the profile is complete', async () => {
    const newcomer = await community.signUp();
    await newcomer.patch('/me', { name: 'Quillon', headline: 'Founder' });
    expect(await search(reader, { q: 'quillon' })).toEqual([]);
    expect((await reader.send('GET', `/members/${newcomer.id}`)).status).toBe(404);
    expect((await newcomer.send('GET', '/members')).body.code).toBe('profile_incomplete');

    await completeProfile(newcomer, 'Quillon');
    expect(await search(reader, { q: 'quillon' })).toEqual(['Quillon']);
  });

  it('hides blocked and suspended members as if they were unknown', async () => {
    const [me, blocked, blocker, suspended] = await group('hiding', ['Me', 'B', 'C', 'D']);
    await community.connect(me, suspended);
    await community.block(me, blocked);
    await community.block(blocker, me);
    await setColumns(suspended, { suspendedAt: community.now() });

    expect(await search(me, { q: 'hiding' })).toEqual(['Me']);
    expect(await search(me, {}, '/connections')).toEqual([]);
    const unknown = await me.send('GET', `/members/${randomUUID()}`);
    expect(unknown.status).toBe(404);
    for (const { id } of [blocked, blocker, suspended]) {
      expect(await me.send('GET', `/members/${id}`)).toEqual(unknown);
    }
  });

  it('narrows to those available now, by the server’s clock', async () => {
    const [free] = await group('around', ['Free', 'Busy']);
    await setColumns(free, { availableUntil: after(community.now(), HOUR) });
    expect(await search(reader, { q: 'around', available: true })).toEqual(['Free']);
    expect(await search(reader, { q: 'around', available: false })).toEqual(['Busy', 'Free']);

    community.advance(61 * MINUTE);
    expect(await search(reader, { available: true })).toEqual([]);
  });
});

describe('the order', () => {
  it('is alphabetical whatever the accents and case', async () => {
    await group('lettered', ['Zoe', 'Émile', 'de Vries', 'Ángel']);
    expect(await search(reader, { q: 'lettered' })).toEqual(['Ángel', 'de Vries', 'Émile', 'Zoe']);
  });

  it('puts Premium first, in pages of any size, with namesakes once each', async () => {
    const people = await group('sections', ['Ada', 'Sam', 'Sam', 'Sam', 'Yan', 'Zed']);
    for (const person of people.slice(3)) await community.grantPremium(person);

    for (const limit of [1, 2, 3, 4, 6]) {
      const items = await readAll(reader, `/members?q=sections&limit=${limit}`);
      expect(items.map(({ section, name }) => `${section} ${name}`)).toEqual([
        ...['premium Sam', 'premium Yan', 'premium Zed'],
        ...['standard Ada', 'standard Sam', 'standard Sam'],
      ]);
      expect(new Set(items.map(({ id }) => id)).size).toBe(6);
    }
  });

  it('holds while Premium ends, is renewed and begins between pages', async () => {
    const [ann, , cy, di, ed] = await group('shifting', ['Ann', 'Bo', 'Cy', 'Di', 'Ed']);
    for (const person of [ann, cy, di]) await community.grantPremium(person, HOUR);

    const items = await readAll(reader, '/members?q=shifting&limit=1', async read => {
      community.advance(40 * MINUTE);
      if (read === 1) await community.grantPremium(cy, DAY);
      if (read === 4) await community.grantPremium(ed, DAY);
    });
    expect(namesOf({ items })).toEqual(['Ann', 'Cy', 'Di', 'Bo', 'Ed']);
    expect(await search(reader, { q: 'shifting' })).toEqual(['Cy', 'Ed', 'Ann', 'Bo', 'Di']);
  });
});

describe('search', async () => {
  const brid = await community.join('Bríd O’Søren', {
    headline: 'Agronomist',
    workingOn: '土壌センサーの開発',
    needNow: 'A LoRa firmware engineer',
    openTo: { text: 'Quiet acquisition talks', audience: 'connections' },
  });
  await community.join('Ingrid', { workingOn: 'Firmware for hybrid ferries' });
  const friend = await community.join('Friend');
  await community.connect(brid, friend);

  it.each(['brid', '  BRÍD ', 'bri\u0301d', "o'soren", 'søren', 'agro', 'lora firm', 'センサー'])(
    'finds her by “%s”, in the Directory and among connections',
    async q => {
      expect(await search(reader, { q })).toEqual([brid.name]);
      expect(await search(friend, { q }, '/connections')).toEqual([brid.name]);
    },
  );

  it.each(['rid', 'brid ferries', '%', "':* | !x", '\\', '&'])('finds nobody by “%s”', async q => {
    expect(await search(friend, { q })).toEqual([]);
  });

  it('narrows to one kind of signal', async () => {
    expect(await search(reader, { q: 'firmware' })).toEqual([brid.name, 'Ingrid']);
    expect(await search(reader, { q: 'firmware', kind: 'needNow' })).toEqual([brid.name]);
    expect(await search(reader, { q: 'firmware', kind: 'workingOn' })).toEqual(['Ingrid']);
    expect(await search(reader, { q: 'brid', kind: 'openTo' })).toEqual([]);
  });

  it('matches a Connections-only signal for its author and connections alone', async () => {
    const q = 'brid acquisition';
    expect(await search(brid, { q })).toEqual([brid.name]);
    expect(await search(friend, { q: 'acquisition', kind: 'openTo' })).toEqual([brid.name]);
    expect(await search(reader, { q })).toEqual([]);

    await community.disconnect(friend, brid);
    expect(await search(friend, { q })).toEqual([]);
    expect((await friend.get(`/members/${brid.id}`)).signals.openTo).toBeUndefined();
  });

  it('answers bad input with a 400', async () => {
    const cursorOf = key => Buffer.from(JSON.stringify(key)).toString('base64url');
    const key = { name: 'A', id: reader.id, section: 'premium', asOf: 0 };
    const cursors = [{ name: '\0' }, { id: 'x' }, { asOf: -1e15 }, { section: 'gold' }];
    for (const query of [
      ...cursors.map(fault => `cursor=${cursorOf({ ...key, ...fault })}`),
      ...['cursor=!', 'q=%00', `q=${'a'.repeat(101)}`, 'kind=name', 'available=perhaps'],
    ]) {
      expect((await reader.send('GET', `/members?${query}`)).status, query).toBe(400);
    }
    const farOff = cursorOf({ ...key, asOf: Number.MAX_SAFE_INTEGER });
    expect((await reader.send('GET', `/members?cursor=${farOff}`)).status).toBe(200);
  });
});

describe('a word that many share', () => {
  it('is found by walking the names, with the same answers as by the index', async () => {
    const people = [];
    for (const [at, name] of [...'ABCDEFGHIJKLMNOP'].entries()) {
      const needNow = { text: 'Ubiquitous help', audience: at % 4 ? 'members' : 'connections' };
      const person = await community.join(`${name}x`, { needNow });
      if (at % 3 === 0) await community.grantPremium(person);
      if (at % 2 === 0)
        await person.put('/me/availability', { until: after(community.now(), HOUR) });
      people.push(person);
    }
    await community.connect(people[0], people[4]);
    await community.block(people[6], people[0]);
    const queries = ['limit=1', 'limit=3&kind=needNow', 'limit=2&available=true', 'limit=100'];
    const readEach = () =>
      Promise.all(queries.map(query => readAll(people[0], `/members?q=ubiq&${query}`)));

    const byIndex = await readEach();
    const initials = byIndex.map(items => items.map(({ name }) => name[0]).join(''));
    expect(initials).toEqual(['ADJPBCEFHKLNO', 'ADJPBCEFHKLNO', 'ACEKO', 'ADJPBCEFHKLNO']);

    await community.platform.doChores();
    const sample = await takeSample(community.platform.read());
    const walked = (...search) => isWidespread(sample, soughtStarts(...search));
    expect([walked('ubiq'), walked('ubiq', 'needNow')]).toEqual([true, true]);
    expect([walked('ubiq', 'openTo'), walked('ubiq px'), walked('%')]).toEqual([
      false,
      false,
      false,
    ]);
    expect(await readEach()).toEqual(byIndex);
  });
});

describe('my connections', () => {
  it('are alphabetical and paged, and Premium moves nobody', async () => {
    const [me, ...others] = await group('circle', ['Me', 'Zoe', 'Émile', 'Ángel']);
    for (const other of others) await community.connect(me, other);
    await community.grantPremium(others[0]);

    const items = await readAll(me, '/connections?limit=2');
    expect(namesOf({ items })).toEqual(['Ángel', 'Émile', 'Zoe']);
  });
});

describe('a profile', () => {
  it('shows my ask to me alone, and an intro to both until it ends', async () => {
    const [me, them, middle] = await group('intro', ['Me', 'T', 'Middle']);
    for (const party of [me, them]) await community.connect(middle, party);
    const seen = async () => [
      (await me.get(`/members/${them.id}`)).intro,
      (await them.get(`/members/${me.id}`)).intro,
    ];
    const introducerId = middle.id;

    const { id } = await me.post('/intros/asks', {
      introducerId,
      personId: them.id,
      message: 'Hi',
    });
    expect(await seen()).toEqual([{ id, introducerId, proposed: false }, null]);

    await middle.post(`/intros/${id}/propose`, {});
    await me.post(`/intros/${id}/accept`);
    expect(await seen()).toEqual(Array(2).fill({ id, introducerId, proposed: true }));

    await them.post(`/intros/${id}/decline`);
    expect(await seen()).toEqual([null, null]);
  });

  it('names the mutual connections, and gives a conversation only to a connection', async () => {
    const [me, them, zoe, angel, mine] = await group('mutual', ['Me', 'T', 'Zoe', 'Ángel', 'M']);
    for (const other of [zoe, angel, mine]) await community.connect(me, other);
    for (const other of [zoe, angel]) await community.connect(them, other);

    expect(await me.get(`/members/${them.id}`)).toMatchObject({
      relationship: 'none',
      mutuals: [{ name: 'Ángel' }, { name: 'Zoe' }],
      conversationId: null,
    });
    expect(await me.get(`/members/${me.id}`)).toMatchObject({ relationship: 'self', mutuals: [] });

    await community.connect(me, them);
    const { relationship, conversationId } = await me.get(`/members/${them.id}`);
    expect([relationship, conversationId]).toEqual(['connected', expect.any(String)]);
    expect(await them.get(`/members/${me.id}`)).toMatchObject({ conversationId });

    await community.disconnect(them, me);
    expect(await me.get(`/members/${them.id}`)).toMatchObject({ conversationId: null });
  });
});
