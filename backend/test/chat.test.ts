import { randomUUID } from 'node:crypto';

import { chatMessage, SENDS_PER_MINUTE } from '@intro-network/contracts/chat';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { openConversation } from '../src/chat/opening';
import { MINUTE } from '../src/platform/clock';
import { conversations, messages } from '../src/platform/tables/chat';
import { members } from '../src/platform/tables/members';
import { disconnect, storeConnection } from '../src/relations/application';
import { openChat } from './support/chat';
import { POSTGRES } from './support/community';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();
const { platform } = community;
const stranger = await community.join('Stranger');

async function pair() {
  const [ana, ben] = await Promise.all([community.join('Ana'), community.join('Ben')]);
  const id = await community.connect(ana, ben);
  const chats = [await openChat(community, ana, ben), await openChat(community, ben, ana)];
  return { ana, ben, id, anaChat: chats[0], benChat: chats[1] };
}

const history = (person, id, query = '') => person.get(`/conversations/${id}/messages?${query}`);
const textsOf = page => page.items.map(({ text }) => text);
const askToken = (person, memberId) => person.send('POST', '/chat-tokens', { memberId });
const refusalOf = token => community.socket('/', token).catch(fault => fault.data.code);
const cursorOf = key => Buffer.from(JSON.stringify(key)).toString('base64url');

const remove = person =>
  platform.transact(async work => {
    await work.emit('memberLeaving', { memberId: person.id });
    await work.db.delete(members).where(eq(members.id, person.id));
  });

describe('a chat token', async () => {
  const { ana, ben, id } = await pair();

  it('is refused alike for a stranger, an unknown id and oneself', async () => {
    const answers = await Promise.all(
      [stranger.id, randomUUID(), ana.id].map(memberId => askToken(ana, memberId)),
    );
    expect(answers[0].status).toBe(403);
    expect(answers).toEqual([answers[0], answers[0], answers[0]]);
  });

  it('opens a socket for five minutes, and nothing else', async () => {
    const { token, conversationId } = (await askToken(ana, ben.id)).body;
    expect(conversationId).toBe(id);
    const asBearer = { authorization: `Bearer ${token}` };
    expect((await community.nobody.send('GET', '/me', undefined, asBearer)).status).toBe(401);
    await expect(community.socket('/live', token)).rejects.toThrow();

    community.advance(4 * MINUTE);
    expect((await community.socket('/', token)).connected).toBe(true);
    community.advance(MINUTE);
    expect(await refusalOf(token)).toBe('signed_out');
  });

  it('cannot be replaced by a sign-in token or by nonsense', async () => {
    for (const token of [ana.token, undefined, '', 7, { a: 1 }, '\0']) {
      expect(await refusalOf(token)).toBe('signed_out');
    }
  });

  it('ends with its sign-in, and so does its socket', async () => {
    const { token } = (await askToken(ben, ana.id)).body;
    const socket = await community.socket('/', token);
    await ben.delete('/sessions/current');
    await expect.poll(() => socket.connected).toBe(false);
    expect(await refusalOf(token)).toBe('signed_out');
  });
});

describe('sending', () => {
  it('reaches both sockets, and notifies only the recipient', async () => {
    const { ana, ben, id, anaChat, benChat } = await pair();
    const [anaLive, benLive] = [await community.listen(ana), await community.listen(ben)];
    const { message } = await anaChat.say('  <b>Cafe\u0301</b>\r\nat 3? ');

    expect(message).toEqual(chatMessage.parse(message));
    expect(message).toMatchObject({ seq: 1, senderId: ana.id, text: '<b>Café</b>\nat 3?' });
    await expect.poll(() => benChat.heard).toEqual([['message:new', message]]);
    await expect.poll(() => anaChat.heard).toEqual([['message:new', message]]);
    await expect.poll(() => anaLive.heard).toEqual([['changed', { topic: 'conversation', id }]]);
    await expect
      .poll(() => benLive.heard[0]?.[1])
      .toEqual({ topic: 'conversation', id, notice: { kind: 'message', memberId: ana.id } });
    expect((await history(ben, id)).items).toEqual([message]);
  });

  it('stores a repeated send once, and the same words sent twice as two', async () => {
    const { ana, ben, id, anaChat, benChat } = await pair();
    const others = await Promise.all(range(4).map(() => openChat(community, ana, ben)));
    const repeats = await Promise.all([anaChat, ...others].map(chat => chat.say('ok', 'one')));
    expect(new Set(repeats.map(({ message }) => message.id)).size).toBe(1);
    expect((await anaChat.say('changed', 'one')).error.code).toBe('duplicate');

    await anaChat.say('ok', 'two');
    await benChat.say('ok', 'one');
    await anaChat.emitWithAck('message:send', { conversationId: id, text: 'no clientId' });
    expect((await history(ana, id)).items.map(({ seq }) => seq)).toEqual([4, 3, 2, 1]);
    await expect.poll(() => benChat.texts()).toEqual(['ok', 'ok', 'ok', 'no clientId']);
  });

  it('numbers two simultaneous bursts with no gap, each in its own order', async () => {
    const { ana, id, anaChat, benChat } = await pair();
    await Promise.all(range(25).flatMap(n => [anaChat.say(`a${n}`), benChat.say(`b${n}`)]));
    const page = await history(ana, id, 'after=0&limit=100');
    expect(page.items.map(({ seq }) => seq)).toEqual(range(1, 51));
    for (const who of ['a', 'b']) {
      expect(textsOf(page).filter(text => text[0] === who)).toEqual(range(25).map(n => who + n));
    }
  });

  it('takes 2,000 characters as a person counts them, and refuses bad input', async () => {
    const { ana, id: conversationId, anaChat } = await pair();
    const good = { conversationId, text: 'Hello', clientId: 'x' };
    const bad = [
      ...[null, 'text', 7, [], {}, Buffer.from('bytes')],
      ...['', ' \n', 'a\0', '\ud800', 5, '🏳️‍🌈'.repeat(2001)].map(text => ({ ...good, text })),
      ...['', 'x'.repeat(101), '\0', 5].map(clientId => ({ ...good, clientId })),
      { ...good, conversationId: 'nonsense' },
    ];
    for (const payload of bad) {
      anaChat.emit('message:send', payload);
      const { error } = await anaChat.emitWithAck('message:send', payload);
      expect(error).toMatchObject({ code: 'invalid', message: expect.stringMatching(/\.$/) });
    }
    expect((await anaChat.emitWithAck('message:send')).error.code).toBe('invalid');
    anaChat.emit('message:send');
    anaChat.emit('message:send', good, 'not a callback');

    await anaChat.say('🏳️‍🌈'.repeat(2000));
    expect(textsOf(await history(ana, conversationId))).toEqual(['🏳️‍🌈'.repeat(2000), 'Hello']);
    const [{ lastLine }] = (await ana.get('/conversations')).items;
    expect(lastLine.text).toBe(`${'🏳️‍🌈'.repeat(80)}…`);
  });

  it('is limited for each member, whatever the socket', async () => {
    const { ana, ben, anaChat, benChat } = await pair();
    await Promise.all(range(SENDS_PER_MINUTE - 1).map(() => anaChat.say('')));
    expect(await anaChat.say('The last')).toHaveProperty('message');
    const second = await openChat(community, ana, ben);
    expect((await second.say('One more')).error.code).toBe('too_fast');
    expect(await benChat.say('Not me')).toHaveProperty('message');
    community.advance(MINUTE);
    expect(await second.say('One more')).toHaveProperty('message');
  });
});

it('lets a third member neither join, write nor read, by any route or event', async () => {
  const { ana, id, anaChat } = await pair();
  const cleo = await community.join('Cleo');
  await community.connect(cleo, ana);
  const [cleoChat, cleoLive] = [await openChat(community, cleo, ana), await community.listen(cleo)];
  const intrusion = { conversationId: id, text: 'Intruding', clientId: 'x' };
  for (const event of ['join', 'subscribe']) cleoChat.emit(event, `conversation:${id}`);
  cleoLive.emit('message:send', intrusion);
  expect((await cleoChat.emitWithAck('message:send', intrusion)).error.code).toBe('refused');

  await anaChat.say('Private');
  // Events arrive in order, so once her own has come, nothing earlier is on its way.
  await cleoChat.say('Mine');
  await expect.poll(() => cleoChat.texts()).toEqual(['Mine']);
  await expect
    .poll(() => cleoLive.heard.map(([, change]) => change.id))
    .toEqual([cleoChat.conversationId]);

  for (const target of [id, randomUUID(), 'nonsense']) {
    const path = `/conversations/${target}`;
    expect((await cleo.send('GET', path)).status).toBe(404);
    expect((await cleo.send('GET', `${path}/messages?after=0`)).status).toBe(404);
    expect((await cleo.send('PUT', `${path}/read`, { seq: 1 })).status).toBe(404);
  }
  expect(JSON.stringify(await cleo.get('/conversations'))).not.toContain('Private');
  expect(textsOf(await history(ana, id))).toEqual(['Private']);
});

describe('history', async () => {
  const { ana, id, anaChat } = await pair();
  for (const n of range(1, 6)) await anaChat.say(String(n));

  it('pages back with no repeat or gap while more arrive', async () => {
    const first = await history(ana, id, 'limit=3');
    await anaChat.say('6');
    const second = await history(ana, id, `limit=3&cursor=${first.nextCursor}`);
    expect([...textsOf(first), ...textsOf(second)]).toEqual(['5', '4', '3', '2', '1']);
    expect(second.nextCursor).toBeNull();
    expect(await history(ana, id, 'before=3')).toEqual(second);
  });

  it('catches up after a number, oldest first', async () => {
    const first = await history(ana, id, 'after=1&limit=2');
    const second = await history(ana, id, `limit=2&cursor=${first.nextCursor}`);
    expect([...textsOf(first), ...textsOf(second)]).toEqual(['2', '3', '4', '5']);
    expect(await history(ana, id, 'after=99')).toEqual({ items: [], nextCursor: null });
  });

  it('refuses numbers and cursors that are out of range', async () => {
    const paths = [
      ...[
        'after=-1',
        'after=1.5',
        'before=x',
        'before=3&after=1',
        'after=1e12',
        `cursor=${cursorOf(['back', 1e12])}`,
      ].map(query => `/conversations/${id}/messages?${query}`),
      ...[[9e15, id], [1, 'x'], 'x'].map(key => `/conversations?cursor=${cursorOf(key)}`),
    ];
    for (const path of paths) expect((await ana.send('GET', path)).status, path).toBe(400);
  });
});

describe('the list of conversations', () => {
  it('is newest first, and pages through ties', async () => {
    const { ana, id, benChat } = await pair();
    const ids = [id];
    for (const name of ['Cleo', 'Dev', 'Eve']) {
      ids.push(await community.connect(ana, await community.join(name)));
    }
    community.advance(1);
    await benChat.say('Two\n\nlines');

    const first = await ana.get('/conversations?limit=2');
    const second = await ana.get(`/conversations?limit=2&cursor=${first.nextCursor}`);
    expect(first.items).toMatchObject([
      { id, other: { name: 'Ben' }, unread: true, lastLine: { text: 'Two lines', mine: false } },
      { unread: false, lastLine: null, readOnly: false },
    ]);
    expect([...first.items, ...second.items].map(item => item.id).sort()).toEqual(ids.sort());
    expect(second.nextCursor).toBeNull();
  });

  it('is unread until the last message is read or answered', async () => {
    const { ana, ben, id, anaChat, benChat } = await pair();
    const unread = async person => (await person.get('/conversations/unread')).unread;
    const read = seq => ben.put(`/conversations/${id}/read`, { seq });
    await anaChat.say('One');
    await anaChat.say('Two');
    expect([await unread(ana), await unread(ben)]).toEqual([false, true]);

    await read(1);
    expect(await unread(ben)).toBe(true);
    await read(1000);
    await read(1);
    expect(await unread(ben)).toBe(false);
    await anaChat.say('Three');
    expect(await unread(ben)).toBe(true);
    await benChat.say('Four');
    expect([await unread(ana), await unread(ben)]).toEqual([true, false]);
  });
});

it('says who introduced the pair and why, until the introducer leaves', async () => {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map(n => community.join(n)));
  const id = await platform.transact(async work => {
    await storeConnection(work, ana.id, ben.id);
    return openConversation(work, [ana.id, ben.id], { introducerId: cleo.id, introReason: 'LoRa' });
  });
  const details = await ana.get(`/conversations/${ben.id}`);
  expect(details).toEqual(await ana.get(`/conversations/${id}`));
  expect(details).toMatchObject({
    id,
    other: { id: ben.id, signals: { needNow: { text: 'Early feedback' } } },
    intro: { introducer: { name: 'Cleo' }, reason: 'LoRa' },
  });

  await remove(cleo);
  expect((await ana.get(`/conversations/${id}`)).intro).toBeNull();
  const kept = eq(conversations.introReason, 'LoRa');
  expect(await platform.read().db.$count(conversations, kept)).toBe(0);
});

describe('after the pair part', () => {
  it('a disconnection makes it read-only, and connecting again reopens it', async () => {
    const { ana, ben, id, anaChat, benChat } = await pair();
    const { message } = await anaChat.say('Before', 'first');
    const { token } = (await askToken(ana, ben.id)).body;
    await community.disconnect(ben, ana);

    expect((await anaChat.say('After')).error.code).toBe('refused');
    expect((await benChat.say('After')).error.code).toBe('refused');
    expect(await anaChat.say('Before', 'first')).toEqual({ message });
    expect(await refusalOf(token)).toBe('refused');
    expect((await askToken(ana, ben.id)).status).toBe(403);
    expect(await ana.get(`/conversations/${id}`)).toMatchObject({
      readOnly: true,
      other: { name: 'Ben' },
    });

    expect(await community.connect(ana, ben)).toBe(id);
    await anaChat.say('Again');
    expect(textsOf(await history(ben, id))).toEqual(['Again', 'Before']);
  });

  it('a block hides each profile and keeps the thread readable', async () => {
    const { ana, ben, id, anaChat } = await pair();
    await anaChat.say('Before');
    await community.block(ben, ana);

    expect((await anaChat.say('After')).error).toEqual((await askToken(ana, stranger.id)).body);
    for (const [person, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      const seen = { other: null, readOnly: true, youBlocked: person === ben };
      expect(await person.get(`/conversations/${id}`)).toMatchObject(seen);
      expect((await person.get('/conversations')).items).toMatchObject([seen]);
      expect((await person.send('GET', `/conversations/${other.id}`)).status).toBe(404);
      expect(textsOf(await history(person, id))).toEqual(['Before']);
    }
  });

  it('a suspension stops both from sending', async () => {
    const { ana, ben, anaChat, benChat } = await pair();
    const suspension = { suspendedAt: community.now() };
    await platform.read().db.update(members).set(suspension).where(eq(members.id, ana.id));
    expect((await anaChat.say('Hello')).error.code).toBe('refused');
    expect((await benChat.say('Hello')).error.code).toBe('refused');
    expect((await askToken(ben, ana.id)).status).toBe(403);
  });

  it('a deletion leaves anonymous messages, until nobody is left to read them', async () => {
    const { ana, ben, id, anaChat, benChat } = await pair();
    await anaChat.say('Goodbye');
    const benLive = await community.listen(ben);
    await remove(ana);

    await expect
      .poll(() => benLive.heard)
      .toContainEqual(['changed', { topic: 'conversation', id }]);
    expect((await benChat.say('Wait')).error.code).toBe('refused');
    expect((await history(ben, id)).items).toMatchObject([{ text: 'Goodbye', senderId: null }]);
    expect((await ben.get('/conversations')).items).toMatchObject([
      { other: null, readOnly: true },
    ]);

    await remove(ben);
    expect(await platform.read().db.$count(messages, eq(messages.conversationId, id))).toBe(0);
  });

  it.runIf(POSTGRES)(
    'a send that meets a disconnection in progress waits, and is refused',
    async () => {
      const { ana, ben, id, anaChat } = await pair();
      const waiting = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
      let answer;
      await platform.transact(async work => {
        await disconnect({ ...work, viewerId: ben.id }, ana.id);
        answer = anaChat.say('Too late');
        await expect.poll(async () => (await platform.read().db.execute(waiting)).rowCount).toBe(1);
      });
      expect((await answer).error.code).toBe('refused');
      expect((await history(ana, id)).items).toEqual([]);
    },
  );
});
