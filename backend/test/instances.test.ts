import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { SENDS_PER_MINUTE } from '@intro-network/contracts/chat';
import { range } from 'es-toolkit';
import getPort from 'get-port';
import { Redis } from 'ioredis';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';

import { withPostgres } from '../../scripts/postgres';
import { httpCaller } from './support/client';
import { POSTGRES } from './support/community';
import { completeProfile, signUp } from './support/people';
import { spawnServer } from './support/serverProcess';
import { testCommunity } from './support/testCommunity';

async function startRedis(port) {
  const redis = spawn('redis-server', ['--port', port, '--bind', '127.0.0.1', '--save', '']);
  const ended = once(redis, 'close');
  const stop = () => (redis.kill('SIGKILL'), ended);
  onTestFinished(stop);
  await new Promise(ready =>
    redis.stdout.on('data', line => /Ready to accept/.test(line) && ready()),
  );
  return stop;
}

/** A socket that reconnects as the app's does, and collects what it hears. */
async function follow({ origin }, namespace, token) {
  const socket = io(origin + namespace, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  const heard = [];
  socket.onAny((_, payload) => heard.push(payload));
  await once(socket, 'connect');
  return Object.assign(socket, { heard });
}

/** Two instances, started at once on an empty database, with Ana on one and Ben on the other. */
const withTwoInstances = job => () =>
  withPostgres(async (DATABASE_URL, postgres) => {
    const redisPort = await getPort();
    const stopRedis = await startRedis(redisPort);
    const variables = { DATABASE_URL, REDIS_URL: `redis://127.0.0.1:${redisPort}` };
    const [one, two] = await Promise.all(
      [spawnServer(variables), spawnServer(variables)].map(async server => ({
        ...server,
        origin: await server.listening(),
      })),
    );
    const ana = await completeProfile(await signUp(one), 'Ana');
    const ben = await completeProfile(await signUp(two), 'Ben');
    const request = await ana.post('/requests', { toId: ben.id, message: 'Hello' });
    await ben.post(`/requests/${request.id}/accept`);
    await job({ one, two, ana, ben, postgres, redisPort, stopRedis });
  });

async function chatOn(instance, person, other) {
  const { token, conversationId } = await person.post('/chat-tokens', { memberId: other.id });
  const socket = await follow(instance, '/', token);
  const say = text => socket.emitWithAck('message:send', { conversationId, text, clientId: text });
  return Object.assign(socket, { conversationId, say });
}

const statusOf = async person => (await person.send('GET', '/me')).status;

describe.runIf(POSTGRES)('two instances with PostgreSQL and Redis', () => {
  it(
    'share chat, feed updates, sign-outs and rate limits, and killing one loses nothing',
    withTwoInstances(async ({ one, two, ana, ben, redisPort }) => {
      const [anaChat, benChat] = [await chatOn(one, ana, ben), await chatOn(two, ben, ana)];
      const benLive = await follow(two, '/live', ben.token);

      await anaChat.say('Across');
      await expect.poll(() => benChat.heard.map(({ text }) => text)).toEqual(['Across']);
      await ana.patch('/me/signals', { needNow: { text: 'A second instance' } });
      await expect.poll(() => benLive.heard.map(({ topic }) => topic)).toContain('feed');

      const allowanceAt = async ({ origin }) => {
        const { headers } = await fetch(`${origin}/api/me`, {
          headers: { authorization: `Bearer ${ana.token}` },
        });
        return Number(headers.get('x-ratelimit-remaining'));
      };
      const [first, second, third] = [
        await allowanceAt(one),
        await allowanceAt(two),
        await allowanceAt(one),
      ];
      expect([first - second, second - third]).toEqual([1, 1]);

      const benElsewhere = await chatOn(one, ben, ana);
      const redis = new Redis(redisPort, '127.0.0.1');
      const counts = await redis.mget(`limit:connections/:${ben.id}`, 'limit:handshakes:127.0.0.1');
      redis.disconnect();
      expect(counts).toEqual(['2', '4']);
      await Promise.all(range(SENDS_PER_MINUTE).map(() => benChat.say('')));
      expect((await benElsewhere.say('One more')).error.code).toBe('too_fast');

      const guess = instance =>
        httpCaller(instance).send('POST', '/sessions', { email: ben.email, password: 'wrong' });
      for (const instance of range(5).flatMap(() => [one, two])) await guess(instance);
      expect((await guess(one)).status).toBe(429);

      const anaElsewhere = await follow(two, '/live', ana.token);
      for (const text of ['Two', 'Three']) await anaChat.say(text);
      await ana.patch('/me', { headline: 'Still here' });
      await ana.delete('/sessions/current');
      await expect.poll(() => anaElsewhere.connected).toBe(false);
      await one.kill('SIGKILL');

      const { items } = await ben.get(`/conversations/${benChat.conversationId}/messages`);
      expect(items.map(({ text }) => text).sort()).toEqual(['Across', 'Three', 'Two']);
      expect((await ben.get(`/members/${ana.id}`)).headline).toBe('Still here');
      expect(await two.kill('SIGTERM')).toBe(0);
    }),
  );

  it(
    'answer 503 while PostgreSQL or Redis is away, and recover by themselves',
    withTwoInstances(async ({ one, two, ana, ben, postgres, redisPort, stopRedis }) => {
      const expectOutage = async () => {
        const away = { status: 503, body: { code: 'unavailable' } };
        expect(await ana.send('GET', '/feed')).toMatchObject(away);
        expect(await ben.send('PATCH', '/me', { name: 'Lost' })).toMatchObject(away);
        expect((await fetch(`${one.origin}/health`)).status).toBe(503);
      };
      const expectRecovery = async () => {
        for (const person of [ana, ben]) await expect.poll(() => statusOf(person)).toBe(200);
      };

      postgres.stop();
      await expectOutage();
      postgres.start();
      await expectRecovery();

      const anaChat = await chatOn(one, ana, ben);
      await stopRedis();
      await expectOutage();
      expect((await anaChat.say('Lost')).error.code).toBe('unavailable');
      expect((await fetch(`${one.origin}/socket.io/?EIO=4&transport=polling`)).status).toBe(403);
      await startRedis(redisPort);
      await expectRecovery();

      const benLive = await follow(two, '/live', ben.token);
      let saves = 0;
      await expect
        .poll(
          async () => {
            await ana.patch('/me', { headline: `Back ${++saves}` });
            return benLive.heard;
          },
          { interval: 250 },
        )
        .toContainEqual({ topic: 'member', id: ana.id });
      expect((await ben.get('/me')).name).toBe('Ben');
    }),
  );
});

describe('a client’s address', async () => {
  const [direct, proxied] = [
    await testCommunity(),
    await testCommunity({ TRUST_PROXY: 'loopback' }),
  ];

  /** Uses up one forwarded address's guesses, then signs in from another. */
  async function signInFromElsewhere(community) {
    const { email, password } = await community.signUp();
    const signIn = (guess, from) =>
      httpCaller(community).send(
        'POST',
        '/sessions',
        { email, password: guess },
        { 'x-forwarded-for': from },
      );
    for (let guess = 0; guess < 10; guess++) await signIn('wrong', '192.0.2.1');
    return (await signIn(password, '192.0.2.2')).status;
  }

  it('is taken from X-Forwarded-For only behind a proxy that the operator names', async () => {
    expect(await signInFromElsewhere(proxied)).toBe(200);
    expect(await signInFromElsewhere(direct)).toBe(429);
  });
});
