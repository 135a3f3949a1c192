import { once } from 'node:events';
import { connect } from 'node:net';

import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { DAY, MINUTE } from '../src/platform/clock';
import { NESTING_LEVELS } from '../src/platform/http/nesting';
import { SOCKET_LIMITS } from '../src/platform/sockets';
import { openChat } from './support/chat';
import { httpCaller } from './support/client';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity({ TRUST_PROXY: 'loopback' });
community.freeze();
const { app, io } = community.platform;
const [ana, ben] = [await community.join('Ana'), await community.join('Ben')];
await community.connect(ana, ben);

describe('a request', () => {
  it.each([
    [NESTING_LEVELS, 200],
    [NESTING_LEVELS + 1, 400],
    [200_000, 400],
  ])('nested %i deep gets %i', async (levels, status) => {
    const response = await fetch(`${community.origin}/api/mutes/${ben.id}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${ana.token}`,
        'content-type': 'application/json',
        'idempotency-key': String(levels),
      },
      body: '['.repeat(levels) + ']'.repeat(levels),
    });
    expect(response.status).toBe(status);
  });

  it('is refused past a member’s writes for the minute, and nobody else’s is', async () => {
    vi.setSystemTime(Date.now());
    onTestFinished(() => void vi.useRealTimers());
    const cleo = await community.signUp();
    const write = person => person.send('PATCH', '/me', { name: 7 });
    for (let made = 0; made < 1200; made++) expect((await write(cleo)).status).toBe(400);

    expect((await write(cleo)).body.code).toBe('too_fast');
    expect((await write(ana)).status).toBe(400);
  });

  it('is refused past an address’s signed-out writes, and another address’s is not', async () => {
    vi.setSystemTime(Date.now());
    onTestFinished(() => void vi.useRealTimers());
    const write = async remoteAddress =>
      (await app.inject({ method: 'POST', url: '/api/sessions', remoteAddress })).statusCode;
    for (let made = 0; made < 3000; made++) expect(await write('192.0.2.1')).toBe(400);

    expect([await write('192.0.2.1'), await write('192.0.2.2')]).toEqual([429, 400]);
  });

  it('spends one of 30,000 reads: a member’s own, or when signed out an address’s', async () => {
    vi.setSystemTime(Date.now());
    onTestFinished(() => void vi.useRealTimers());
    const readsLeft = async (url, headers) =>
      Number(
        (await app.inject({ url, headers, remoteAddress: '192.0.2.3' })).headers[
          'x-ratelimit-remaining'
        ],
      );
    const member = { authorization: `Bearer ${(await community.signUp()).token}` };

    for (const left of [29_999, 29_998]) {
      expect(await readsLeft('/api/me', member)).toBe(left);
      expect(await readsLeft('/api/openapi.json')).toBe(left);
    }
  });
});

describe('a socket', () => {
  it('is closed by a payload over the limit', async () => {
    const chat = await openChat(community, ana, ben);
    await expect(chat.say('a'.repeat(SOCKET_LIMITS.payloadBytes))).rejects.toThrow('disconnected');
  });

  it('is told of an unknown event', async () => {
    const live = await community.listen(ana);
    for (const name of ['message:send', 'error', 'toString']) {
      expect((await live.emitWithAck(name, {})).error.code).toBe('not_found');
    }
  });

  it('is closed by more arguments than the server’s stack could hold', async () => {
    const chat = await openChat(community, ana, ben);
    chat.io.engine.write(`2["message:send"${',0'.repeat(130_000)}]`);

    await expect.poll(() => chat.connected).toBe(false);
  });

  it('is closed by a flood of events', async () => {
    const live = await community.listen(ana);
    range(SOCKET_LIMITS.packetsPerMinute - 10).forEach(() => live.emit('noise'));
    expect(await live.emitWithAck('noise')).toHaveProperty('error');

    range(10).forEach(() => live.emit('noise'));
    await expect.poll(() => live.connected).toBe(false);
  });

  it('is refused to a member who connects too often, for that minute', async () => {
    const visit = async () => (await community.listen(ben)).close();
    for (let made = 0; made < SOCKET_LIMITS.connectionsPerMinute.member; made++) await visit();

    await expect(visit()).rejects.toMatchObject({ data: { code: 'too_fast' } });
    expect((await community.listen(ana)).connected).toBe(true);
    community.advance(MINUTE);
    await visit();
  });

  it('is refused to an address that connects too often, for that minute', async () => {
    const headers = { 'x-forwarded-for': '192.0.2.1' };
    const handshake = async () =>
      (await fetch(`${community.origin}/socket.io/?EIO=4&transport=polling`, { headers })).status;
    range(SOCKET_LIMITS.connectionsPerMinute.address).forEach(() =>
      io.engine.opts.allowRequest({ headers, socket: { remoteAddress: '127.0.0.1' } }, () => {}),
    );

    expect(await handshake()).toBe(403);
    // Everyone else behind the proxy has a count of their own.
    expect((await community.listen(ana)).connected).toBe(true);
    community.advance(MINUTE);
    expect(await handshake()).toBe(200);
  });

  it('may be reset by its device before it is answered', async () => {
    // As while Redis is being asked.
    vi.spyOn(io.engine.opts, 'allowRequest').mockImplementationOnce(() => {});
    const device = connect(app.server.address().port, '127.0.0.1');
    device.write(
      'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: a\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n',
    );
    const [, waiting] = await once(app.server, 'upgrade');
    device.resetAndDestroy();

    // An error that nobody listens for would fail the run, as it would end the server.
    await expect.poll(() => waiting.destroyed).toBe(true);
  });
});

describe('a socket’s sign-in', async () => {
  const curator = await community.join('Curator');
  await community.makeCurator(curator);
  const suspend = person => curator.put(`/admin/members/${person.id}/suspension`);
  const signOut = person => person.delete('/sessions/current');

  async function connectionOfAna() {
    const person = await community.join('Cleo');
    await community.connect(ana, person);
    return person;
  }

  /** Runs after a socket's token has been accepted, and before the socket is connected. */
  let meanwhile;
  for (const name of ['/', '/live']) {
    io.of(name).use(async (_socket, next) => {
      await meanwhile?.();
      meanwhile = undefined;
      next();
    });
  }

  it.each([signOut, suspend])('ends it by a %o that commits while it connects', async end => {
    for (const open of [community.listen, person => openChat(community, person, ana)]) {
      const cleo = await connectionOfAna();
      meanwhile = () => end(cleo);
      const socket = await open(cleo);
      await expect.poll(() => socket.connected).toBe(false);
    }
  });

  it('tells a suspended member of nothing but their own account', async () => {
    const cleo = await connectionOfAna();
    await suspend(cleo);
    const live = await community.listen(cleo);
    await ana.patch('/me', { headline: 'News for my connections' });
    await curator.delete(`/admin/members/${cleo.id}/suspension`);

    await expect.poll(() => live.connected).toBe(false);
    expect(live.heard).toEqual([['changed', { topic: 'me', id: cleo.id }]]);
  });

  it('lets nothing more through once it has expired', async () => {
    const cleo = await connectionOfAna();
    const sockets = [await community.listen(cleo), await openChat(community, cleo, ana)];
    const isWatched = ({ nsp, id }) => io.of(nsp).sockets.get(id).listenersAnyOutgoing().length > 0;
    await expect.poll(() => sockets.every(isWatched)).toBe(true);
    community.advance(180 * DAY - MINUTE);
    const { token } = await cleo.post('/chat-tokens', { memberId: ana.id });
    community.advance(MINUTE);

    const { email, password } = ana;
    const again = await community.nobody.post('/sessions', { email, password });
    const chat = await openChat(community, httpCaller(community, again.token), cleo);
    expect(await chat.say('Too late')).toHaveProperty('message');
    await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([false, false]);
    expect(sockets.flatMap(({ heard }) => heard)).toEqual([]);
    await expect(community.socket('/', token)).rejects.toMatchObject({
      data: { code: 'signed_out' },
    });
  });
});
