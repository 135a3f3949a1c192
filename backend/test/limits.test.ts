import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { MINUTE } from '../src/platform/clock';
import { NESTING_LEVELS } from '../src/platform/http/nesting';
import { SOCKET_LIMITS } from '../src/platform/sockets';
import { openChat } from './support/chat';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();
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
    const connect = async () => (await community.listen(ben)).close();
    for (let made = 0; made < SOCKET_LIMITS.connectionsPerMinute.member; made++) await connect();

    await expect(connect()).rejects.toMatchObject({ data: { code: 'too_fast' } });
    expect((await community.listen(ana)).connected).toBe(true);
    community.advance(MINUTE);
    await connect();
  });

  it('is refused to an address that connects too often, for that minute', async () => {
    const { allowRequest } = community.platform.io.engine.opts;
    range(SOCKET_LIMITS.connectionsPerMinute.address).forEach(() =>
      allowRequest({ socket: { remoteAddress: '127.0.0.1' } }, () => undefined),
    );

    await expect(community.listen(ana)).rejects.toThrow();
    community.advance(MINUTE);
    expect((await community.listen(ana)).connected).toBe(true);
  });
});
