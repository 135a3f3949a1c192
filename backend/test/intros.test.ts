import { describe, expect, it } from 'vitest';

import { DAY, MINUTE } from '../src/platform/clock';
import { changesFor, idsIn, joinMany, joinTrio, sectionOf } from './support/introductions';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();

const SECTIONS = ['awaiting', 'requests', 'asks', 'intros', 'sent'];

const introduce = (by, one, other, reason) =>
  by.send('POST', '/intros', { personAId: one.id, personBId: other.id, reason });
const askFor = (by, introducer, person, message = 'I need a firmware engineer.') =>
  by.send('POST', '/intros/asks', { introducerId: introducer.id, personId: person.id, message });
const move = (person, id, verb, body) => person.send('POST', `/intros/${id}/${verb}`, body);
const statusOf = async (person, id) => (await person.get(`/intros/${id}`)).status;
const allSections = person => Promise.all(SECTIONS.map(section => sectionOf(person, section)));

/** Ana has asked Cleo for an intro to Ben. */
async function asked() {
  const trio = await joinTrio(community);
  return { ...trio, id: (await askFor(trio.ana, trio.cleo, trio.ben)).body.id };
}

async function proposed() {
  const scene = await asked();
  await scene.cleo.post(`/intros/${scene.id}/propose`, { reason: 'You should talk.' });
  return scene;
}

describe('introducing two connections', () => {
  it('connects them once both accept, and puts the reason above an empty conversation', async () => {
    const secret = { text: 'A quiet acquisition', audience: 'connections' };
    const { ana, ben, cleo } = await joinTrio(community, { workingOn: secret });
    const benHeard = await changesFor(community, ben);
    const { status, body } = await introduce(cleo, ana, ben, 'You both build sensors.');
    const { id } = body;
    expect([status, body.status]).toEqual([201, 'proposed']);
    expect(await benHeard()).toEqual([
      { topic: 'intro', id, notice: { kind: 'intro', memberId: cleo.id } },
    ]);

    const [card] = await sectionOf(ana, 'awaiting');
    expect(card).toMatchObject({ id, role: 'personA', reason: 'You both build sensors.' });
    expect(Object.keys(card.personB.signals)).toEqual(['needNow', 'openTo']);

    const first = await ben.post(`/intros/${id}/accept`);
    expect(first).toEqual({ id, status: 'proposed', myAnswer: 'accepted', conversationId: null });
    expect(await ben.post(`/intros/${id}/accept`)).toEqual(first);
    expect(await idsIn(ben, 'awaiting')).toEqual([]);
    expect((await ben.send('POST', '/chat-tokens', { memberId: ana.id })).status).toBe(403);

    const { conversationId } = await ana.post(`/intros/${id}/accept`);
    expect(await statusOf(cleo, id)).toBe('connected');
    expect((await benHeard()).flatMap(({ notice }) => notice ?? [])).toEqual([
      { kind: 'connection', memberId: ana.id },
    ]);
    expect((await ben.get(`/conversations/${conversationId}/messages`)).items).toEqual([]);
    expect(JSON.stringify(await ben.get(`/conversations/${conversationId}`))).toContain(
      'You both build sensors.',
    );
  });

  it('takes three different people, both known to the introducer, and a reason of 500', async () => {
    const { ana, ben, cleo } = await joinTrio(community);
    expect((await introduce(cleo, ana, ana)).status).toBe(400);
    expect((await introduce(cleo, ana, cleo)).status).toBe(400);
    expect((await introduce(ana, cleo, ben)).status).toBe(403);
    expect((await introduce(cleo, ana, ben, 'é'.repeat(501))).status).toBe(400);

    const { id } = (await introduce(cleo, ana, ben, 'é'.repeat(500))).body;
    expect(await introduce(cleo, ben, ana)).toMatchObject({ status: 409, body: { id } });
  });

  it('refuses a connected pair and a blocked pair alike', async () => {
    const [linked, blocked] = [await joinTrio(community), await joinTrio(community)];
    await community.connect(linked.ana, linked.ben);
    await community.block(blocked.ben, blocked.ana);
    const refusal = await introduce(linked.cleo, linked.ana, linked.ben);
    expect(refusal.status).toBe(403);
    expect(await introduce(blocked.cleo, blocked.ana, blocked.ben)).toEqual(refusal);
  });

  it('lets each person make only their own moves', async () => {
    const { ana, ben, cleo, id } = await proposed();
    const stranger = await community.join('Dev');
    const refused = [
      [cleo, 'accept', 403],
      [cleo, 'decline', 403],
      [cleo, 'propose', 409],
      [ana, 'propose', 403],
      [ben, 'withdraw', 403],
      [stranger, 'accept', 404],
    ];
    for (const [person, verb, status] of refused) {
      expect((await move(person, id, verb)).status, `${person.name} ${verb}`).toBe(status);
    }
    expect((await stranger.send('GET', `/intros/${id}`)).status).toBe(404);
  });
});

describe('asking for an intro', () => {
  it('is unknown to the person asked about until it is proposed, and the note always is', async () => {
    const { ana, ben, cleo } = await joinTrio(community);
    const [benHeard, cleoHeard] = [
      await changesFor(community, ben),
      await changesFor(community, cleo),
    ];
    const { id } = (await askFor(ana, cleo, ben, 'Is he any good?')).body;

    expect(await cleoHeard()).toEqual([
      { topic: 'intro', id, notice: { kind: 'introAsk', memberId: ana.id } },
    ]);
    expect(await sectionOf(cleo, 'asks')).toMatchObject([{ id, askMessage: 'Is he any good?' }]);
    expect(await sectionOf(ana, 'sent')).toMatchObject([{ id, status: 'requested' }]);
    expect((await allSections(ben)).flat()).toEqual([]);
    expect(await benHeard()).toEqual([]);
    expect((await ben.send('GET', `/intros/${id}`)).status).toBe(404);
    expect((await move(ben, id, 'accept')).status).toBe(404);
    expect((await move(ana, id, 'accept')).status).toBe(403);

    await cleo.post(`/intros/${id}/propose`, { reason: 'Ana builds sensors.' });
    expect(await sectionOf(ben, 'intros')).toMatchObject([
      { id, reason: 'Ana builds sensors.', askMessage: null },
    ]);
    expect((await ben.post(`/intros/${id}/accept`)).status).toBe('proposed');
    expect((await ana.post(`/intros/${id}/accept`)).status).toBe('connected');
  });

  it('can be declined or withdrawn, and the person asked about never learns of it', async () => {
    const { ana, ben, cleo, id } = await asked();
    const benHeard = await changesFor(community, ben);
    await cleo.post(`/intros/${id}/decline`);
    expect(await statusOf(ana, id)).toBe('declinedByIntroducer');

    const second = (await askFor(ana, cleo, ben)).body.id;
    await ana.post(`/intros/${second}/withdraw`);
    expect((await move(cleo, second, 'propose')).status).toBe(409);
    expect(await idsIn(cleo, 'asks')).toEqual([]);
    expect((await allSections(ben)).flat()).toEqual([]);
    expect(await benHeard()).toEqual([]);
  });

  it('needs a note, a mutual connection, and someone not yet connected', async () => {
    const { ana, ben, cleo, id } = await asked();
    const dev = await community.join('Dev');
    expect((await askFor(ana, cleo, ben, ' ')).body.fields).toHaveProperty('message');
    expect(await askFor(ana, cleo, ben)).toMatchObject({ status: 409, body: { id } });
    expect((await askFor(ana, cleo, dev)).status).toBe(403);
    expect((await askFor(dev, cleo, ben)).status).toBe(403);
    expect((await askFor(ana, ben, cleo)).status).toBe(409);
    expect((await askFor(ana, cleo, ana)).status).toBe(400);
  });

  it('allows five open asks, even sent at once, and an answer frees a place', async () => {
    const [ana, cleo, ...others] = await joinMany(community, 9);
    for (const other of [ana, ...others]) await community.connect(cleo, other);
    const answers = await Promise.all(others.map(other => askFor(ana, cleo, other)));
    const turnedAway = others.filter((_, at) => answers[at].body.code === 'limit_reached');
    expect(turnedAway).toHaveLength(2);

    await cleo.post(`/intros/${(await idsIn(cleo, 'asks'))[0]}/propose`);
    expect((await askFor(ana, cleo, turnedAway[0])).status).toBe(201);
    expect((await askFor(ana, cleo, turnedAway[1])).status).toBe(403);
  });

  it('lets each ask for the other unawares, and one intro answers both', async () => {
    const { ana, ben, cleo } = await asked();
    expect((await askFor(ben, cleo, ana)).status).toBe(201);

    const { id } = (await introduce(cleo, ben, ana, 'You both asked.')).body;
    expect(await idsIn(cleo, 'asks')).toEqual([]);
    for (const party of [ana, ben]) {
      expect([await idsIn(party, 'intros'), await idsIn(party, 'sent')]).toEqual([[id], []]);
    }
  });

  it('lasts 14 days, and 14 more from the proposal', async () => {
    const [late, timely] = [await asked(), await asked()];
    community.advance(14 * DAY - 1);
    await timely.cleo.post(`/intros/${timely.id}/propose`);
    community.advance(1);
    expect(await statusOf(late.ana, late.id)).toBe('expired');
    expect((await move(late.cleo, late.id, 'propose')).status).toBe(409);
    expect((await askFor(late.ana, late.cleo, late.ben)).status).toBe(201);

    community.advance(14 * DAY - 2);
    await timely.ana.post(`/intros/${timely.id}/accept`);
    community.advance(1);
    expect((await move(timely.ben, timely.id, 'accept')).status).toBe(409);
    expect(await timely.ana.get(`/intros/${timely.id}`)).toMatchObject({
      status: 'expired',
      myAnswer: null,
    });
    expect((await introduce(timely.cleo, timely.ana, timely.ben)).status).toBe(201);
  });
});

describe('answers are private', () => {
  it('one party’s acceptance changes nothing that the other two can see or hear', async () => {
    for (const [accepter, watchers] of [
      ['ana', ['ben', 'cleo']],
      ['ben', ['ana', 'cleo']],
    ]) {
      const scene = await proposed();
      const others = watchers.map(name => scene[name]);
      const look = () =>
        Promise.all(
          others.flatMap(other => [allSections(other), other.get(`/intros/${scene.id}`)]),
        );
      const ears = await Promise.all(others.map(other => changesFor(community, other)));
      const before = await look();

      community.advance(MINUTE);
      await scene[accepter].post(`/intros/${scene.id}/accept`);
      expect(await look()).toEqual(before);
      for (const heard of ears) expect(await heard()).toEqual([]);
    }
  });

  /** Everything that one person can observe of an ending, with ids and times made comparable. */
  async function observed(watcher, end) {
    const scene = await proposed();
    const person = scene[watcher];
    const heard = await changesFor(community, person);
    await end(scene);
    const seen = JSON.stringify([
      await heard(),
      await allSections(person),
      await person.get(`/intros/${scene.id}`),
      await move(person, scene.id, 'accept'),
      await move(person, scene.id, 'withdraw'),
    ]);
    return JSON.parse(seen.replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, 'id'));
  }
  const by = (name, verb) => scene => scene[name].post(`/intros/${scene.id}/${verb}`);
  const acceptThenDecline = name => scene =>
    by(name, 'accept')(scene).then(() => by(name, 'decline')(scene));

  it.each([
    ['ana', [by('ben', 'decline'), acceptThenDecline('ben'), by('cleo', 'withdraw')]],
    ['ben', [by('ana', 'decline'), by('ana', 'withdraw'), by('cleo', 'withdraw')]],
    ['cleo', [by('ana', 'decline'), by('ben', 'decline'), by('ana', 'withdraw')]],
  ])('every early ending looks the same to %s', async (watcher, [first, ...endings]) => {
    const expected = await observed(watcher, first);
    expect(expected[0]).toEqual([{ topic: 'intro', id: 'id' }]);
    expect(expected[2].status).toBe('declined');
    for (const ending of endings) expect(await observed(watcher, ending)).toEqual(expected);
  });

  it('declining an intro starts no 90-day wait, which would give it away', async () => {
    const { ana, ben, id } = await proposed();
    await ben.post(`/intros/${id}/decline`);
    expect((await ana.send('POST', '/requests', { toId: ben.id })).status).toBe(201);
  });
});

describe('an open intro ends', () => {
  it('with every other intro and request of the pair, once they connect', async () => {
    const { ana, ben, cleo, id } = await proposed();
    const dev = await community.join('Dev');
    for (const party of [ana, ben]) await community.connect(dev, party);
    const ask = (await askFor(ana, dev, ben)).body.id;
    const request = await ben.post('/requests', { toId: ana.id });

    for (const party of [ana, ben]) await party.post(`/intros/${id}/accept`);
    for (const person of [ana, ben, cleo, dev]) expect(await idsIn(person, 'awaiting')).toEqual([]);
    expect((await ben.send('GET', `/intros/${ask}`)).status).toBe(404);

    await community.disconnect(ana, ben);
    expect((await ana.send('POST', `/requests/${request.id}/accept`)).status).toBe(409);
    expect((await move(dev, ask, 'propose')).status).toBe(409);
  });

  const suspend = member =>
    community.platform.transact(work => work.emit('memberSuspended', { memberId: member.id }));

  it.each([
    ['a party disconnects from the introducer', ({ ben, cleo }) => community.disconnect(ben, cleo)],
    ['one party blocks the other', ({ ana, ben }) => community.block(ben, ana)],
    ['the introducer is suspended', ({ cleo }) => suspend(cleo)],
    ['a party deletes their account', ({ ben }) => ben.delete('/me', { password: ben.password })],
  ])('when %s', async (_, happen) => {
    const scene = await proposed();
    const { ana, ben, id } = scene;
    await ben.post(`/intros/${id}/accept`);
    const anaHeard = await changesFor(community, ana);
    await happen(scene);

    expect(await anaHeard()).toContainEqual({ topic: 'intro', id });
    expect(await idsIn(ana, 'awaiting')).toEqual([]);
    expect([404, 409]).toContain((await move(ana, id, 'accept')).status);
  });
});

describe('a section', () => {
  it('pages through requests and intros of the same moment, each once, newest first', async () => {
    const [ana, cleo, ...others] = await joinMany(community, 7);
    await community.connect(cleo, ana);
    for (const [at, other] of others.entries()) {
      await community.connect(cleo, other);
      await other.post('/requests', { toId: ana.id });
      await introduce(cleo, ana, other);
      if (at === 2) community.advance(MINUTE);
    }
    await community.block(ana, others[0]);

    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ana.get(`/intros?limit=3&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(await sectionOf(ana, 'awaiting'));
    expect(new Set(paged.map(({ id }) => id)).size).toBe(8);
    expect(paged.map(({ at }) => at)).toEqual(
      paged
        .map(({ at }) => at)
        .sort()
        .reverse(),
    );
  });

  it('refuses an unknown name or a forged cursor', async () => {
    const ana = await community.join('Ana');
    const forged = Buffer.from(JSON.stringify([9e15, ana.id])).toString('base64url');
    for (const query of ['section=all', 'cursor=nonsense', `cursor=${forged}`]) {
      expect((await ana.send('GET', `/intros?${query}`)).status).toBe(400);
    }
  });
});
