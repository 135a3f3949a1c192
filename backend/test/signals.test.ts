import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DAY } from '../src/platform/clock';
import { completeProfile } from './support/people';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();

const published = [];
community.platform.on('signalsPublished', async (_work, event) => published.push(event));
const newsOf = ({ id }) => published.filter(news => news.memberId === id).map(news => news.kinds);

const now = () => community.now().toISOString();
const save = (member, edits, headers) => member.send('PATCH', '/me/signals', edits, headers);
const signalsOf = async member => (await member.get('/me')).signals;
const seenBy = async (viewer, { id }) => (await viewer.get(`/member-cards?ids=${id}`)).items[0];
const ALL = ['workingOn', 'needNow', 'openTo'];

describe('completing a profile', () => {
  it('takes a name, a headline and all three signals, and publishes them once', async () => {
    const [viewer, newcomer] = [await community.join('Viewer'), await community.signUp()];
    await newcomer.patch('/me/signals', { workingOn: { text: 'Sensors' }, needNow: { text: 'x' } });
    await newcomer.patch('/me/signals', { needNow: { text: '' }, openTo: { text: 'Pilots' } });
    const unfinished = await newcomer.patch('/me', { name: ' Amara   Okafor ', headline: 'Soil' });

    expect(unfinished).toMatchObject({ name: 'Amara Okafor', profileComplete: false });
    expect(await seenBy(viewer, newcomer)).toBeUndefined();
    expect((await newcomer.send('GET', `/member-cards?ids=${viewer.id}`)).status).toBe(403);
    expect(newsOf(newcomer)).toEqual([]);

    const finished = await newcomer.patch('/me/signals', { needNow: { text: 'An engineer' } });
    expect(finished.profileComplete).toBe(true);
    expect(Object.keys((await seenBy(viewer, newcomer)).signals)).toEqual(ALL);
    expect(newsOf(newcomer)).toEqual([ALL]);
  });

  it('cannot be undone by blanking a field', async () => {
    const member = await community.join('Whole');
    const before = await member.get('/me');

    const blanked = await save(member, {
      workingOn: { text: 'Something new' },
      needNow: { text: ' \u200b\n' },
      openTo: { text: '' },
    });
    expect(blanked.status).toBe(400);
    expect(Object.keys(blanked.body.fields)).toEqual(['needNow.text', 'openTo.text']);
    expect((await member.send('PATCH', '/me', { name: '  ' })).status).toBe(400);
    expect((await member.send('PATCH', '/me', { headline: null })).status).toBe(400);
    expect(await member.get('/me')).toEqual(before);
  });

  it('takes no other field from the request', async () => {
    const newcomer = await community.signUp();
    const forged = { profileComplete: true, isPremium: true, signals: { openTo: { text: 'x' } } };
    const before = await newcomer.get('/me');
    expect(await newcomer.patch('/me', forged)).toEqual(before);
  });
});

describe('text', () => {
  it('accepts 140 rainbow flags and refuses 141', async () => {
    const member = await community.join('Flags');
    await member.patch('/me/signals', { needNow: { text: '🏳️‍🌈'.repeat(140) } });
    const refused = await save(member, { needNow: { text: '🏳️‍🌈'.repeat(141) } });

    expect(refused.status).toBe(400);
    expect(refused.body.fields['needNow.text']).toContain('140');
    expect((await signalsOf(member)).needNow.text).toBe('🏳️‍🌈'.repeat(140));
  });

  it('accepts a name of 60 characters and refuses 61', async () => {
    const member = await community.join('e\u0301'.repeat(60));
    expect((await member.send('PATCH', '/me', { name: 'é'.repeat(61) })).status).toBe(400);
    expect((await member.get('/me')).name).toBe('é'.repeat(60));
  });

  it.each([
    [`<b>O'Brien</b> "&" \\ $1 %_ :* | !`],
    ['機械学習の技術者 👩🏽‍💻'],
    ['مهندس برمجيات\nשלום'],
    ['ﷺ'.repeat(140)],
  ])('stores %j as written', async text => {
    const member = await community.join('Literal', { openTo: text });
    expect((await signalsOf(member)).openTo.text).toBe(text);
  });

  it.each([
    { needNow: { text: 'a\0' } },
    { needNow: { text: 'a\ud83d' } },
    { needNow: { text: 7 } },
    { needNow: 'bare text' },
    { needNow: { audience: 'everyone' } },
    { needNow: { text: 'a', version: -1 } },
  ])('refuses %j', async edits => {
    expect((await save(await community.signUp(), edits)).status).toBe(400);
  });
});

describe('a signal’s age', () => {
  it('starts again with new wording, for the changed signals alone', async () => {
    const member = await community.join('Rewriter');
    const before = await signalsOf(member);
    community.advance(DAY);
    await member.patch('/me/signals', {
      workingOn: { text: before.workingOn.text },
      needNow: { text: 'A designer' },
      openTo: { text: 'Mentoring' },
    });

    const after = await signalsOf(member);
    expect(after.workingOn).toEqual(before.workingOn);
    expect(after.needNow).toMatchObject({ text: 'A designer', updatedAt: now(), version: 2 });
    expect(newsOf(member)).toEqual([ALL, ['needNow', 'openTo']]);
  });

  it('is kept, with no news, by the same words, a small fix, an audience or a name', async () => {
    const member = await community.join('Tidy', { needNow: 'A caf\u00e9\nowner' });
    const { updatedAt } = (await signalsOf(member)).needNow;
    community.advance(DAY);

    await member.patch('/me/signals', { needNow: { text: ' A cafe\u0301\r\nowner ' } });
    await member.patch('/me/signals', { needNow: { text: 'A café owner' }, smallFix: true });
    await member.patch('/me/signals', { needNow: { audience: 'connections' } });
    await member.patch('/me', { name: 'Tidier', headline: 'Roaster' });

    const { needNow } = await signalsOf(member);
    expect(needNow).toMatchObject({ text: 'A café owner', updatedAt, version: 3 });
    expect(newsOf(member)).toEqual([ALL]);
  });

  it('tells a small fix from news within one save', async () => {
    const member = await community.join('Mixed');
    await member.patch('/me/signals', {
      workingOn: { text: 'A small product.', smallFix: true },
      needNow: { text: 'A lawyer' },
    });
    expect(newsOf(member)).toEqual([ALL, ['needNow']]);
  });

  it('shows others when it was confirmed, until it is reworded', async () => {
    const [member, viewer] = [await community.join('Steady'), await community.join('Reader')];
    const { updatedAt } = (await signalsOf(member)).needNow;
    community.advance(31 * DAY);

    await member.patch('/me/signals', { needNow: { stillTrue: true, version: 1 } });
    const { needNow } = (await seenBy(viewer, member)).signals;
    expect(needNow).toMatchObject({ updatedAt, confirmedAt: now() });
    expect(newsOf(member)).toEqual([ALL]);

    await member.patch('/me/signals', { needNow: { text: 'Something else', version: 1 } });
    expect((await seenBy(viewer, member)).signals.needNow.confirmedAt).toBeNull();
  });
});

describe('two devices', () => {
  it('refuse a stale save whole, naming each signal that changed', async () => {
    const member = await community.join('Two phones');
    await member.patch('/me/signals', {
      needNow: { text: 'From the laptop', version: 1 },
      openTo: { audience: 'connections', version: 1 },
    });
    const before = await signalsOf(member);

    const { status, body } = await save(member, {
      workingOn: { text: 'No clash here', version: 1 },
      needNow: { text: 'From the phone', version: 1 },
      openTo: { stillTrue: true, version: 1 },
    });
    expect([status, body.code]).toEqual([409, 'stale']);
    expect(Object.keys(body.fields)).toEqual(['needNow.text', 'openTo.text']);
    expect(await signalsOf(member)).toEqual(before);
  });

  it('do not clash over different signals, or over the same words', async () => {
    const member = await community.join('Agreeing');
    await member.patch('/me/signals', { needNow: { text: 'Same words', version: 1 } });
    const { signals } = await member.patch('/me/signals', {
      needNow: { text: 'Same words', version: 1 },
      openTo: { text: 'Another signal', version: 1 },
    });
    expect([signals.needNow.version, signals.openTo.version]).toEqual([2, 2]);
  });

  it('let exactly one of several simultaneous saves through', async () => {
    const member = await community.join('Racing');
    const answers = await Promise.all(
      ['a', 'b', 'c', 'd', 'e'].map(text => save(member, { needNow: { text, version: 1 } })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
    const winner = answers.find(({ status }) => status === 200).body;
    expect(await signalsOf(member)).toEqual(winner.signals);
  });

  it('answer a repeated save without redoing it or bringing back its wording', async () => {
    const member = await community.join('Repeating');
    const first = [{ needNow: { text: 'First', version: 1 } }, { 'idempotency-key': randomUUID() }];
    await save(member, ...first);
    await member.patch('/me/signals', { needNow: { text: 'Second', version: 2 } });

    const repeat = await save(member, ...first);
    expect(repeat.status).toBe(200);
    expect(repeat.body.signals.needNow).toMatchObject({ text: 'Second', version: 3 });
    expect(newsOf(member)).toHaveLength(3);
  });
});

describe('audiences', () => {
  it('start as All members, and outlast a rewording', async () => {
    const member = await community.signUp();
    await member.patch('/me/signals', { needNow: { audience: 'connections' } });
    await completeProfile(member, 'Careful');

    const signals = await signalsOf(member);
    expect(ALL.map(kind => signals[kind].audience)).toEqual(['members', 'connections', 'members']);
  });

  it('follow the relationship as it changes', async () => {
    const needNow = { text: 'A buyer', audience: 'connections' };
    const [author, viewer] = [await community.join('A', { needNow }), await community.join('V')];
    const visibleKinds = async () => Object.keys((await seenBy(viewer, author)).signals);

    expect(await visibleKinds()).toEqual(['workingOn', 'openTo']);
    await community.connect(author, viewer);
    expect(await visibleKinds()).toEqual(ALL);
    await community.disconnect(author, viewer);
    expect(await visibleKinds()).toEqual(['workingOn', 'openTo']);
    await community.block(author, viewer);
    expect([await seenBy(viewer, author), await seenBy(author, viewer)]).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('tell the author’s devices and connections of a change, by id alone', async () => {
    const [author, friend] = [await community.join('Author'), await community.join('Friend')];
    await community.connect(author, friend);
    const [own, friends] = [await community.listen(author), await community.listen(friend)];

    await author.patch('/me/signals', { needNow: { audience: 'connections' } });
    await expect.poll(() => own.heard).toEqual([['changed', { topic: 'me', id: author.id }]]);
    await expect
      .poll(() => friends.heard)
      .toEqual([['changed', { topic: 'member', id: author.id }]]);
  });
});

describe('asking for current cards', () => {
  it('takes up to 100 ids, and refuses anything else', async () => {
    const member = await community.join('Asker');
    const ask = ids => member.send('GET', `/member-cards?ids=${ids.join(',')}`);
    const unknown = Array.from({ length: 99 }, () => randomUUID());

    expect((await ask([...unknown, member.id])).body.items).toMatchObject([{ id: member.id }]);
    expect((await ask([...unknown, member.id, randomUUID()])).status).toBe(400);
    expect((await ask(['not-an-id'])).status).toBe(400);
    expect((await member.send('GET', '/member-cards')).status).toBe(400);
  });
});
