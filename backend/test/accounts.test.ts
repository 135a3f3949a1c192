import { describe, expect, it } from 'vitest';

import { DAY, MINUTE } from '../src/platform/clock';
import { httpCaller } from './support/client';
import { PASSWORD } from './support/people';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const signIn = (email, password) => community.nobody.send('POST', '/sessions', { email, password });

describe('signing up and in', () => {
  it('treats an address in any case, with stray spaces, as one account', async () => {
    const ana = await community.signUp({ email: 'Ana@Example.com ' });
    const again = await community.nobody.send('POST', '/accounts', {
      email: 'ana@example.com',
      password: PASSWORD,
    });
    expect(again).toMatchObject({ status: 409, body: { fields: { email: expect.any(String) } } });
    for (const typed of [
      'ANA@example.com',
      '\u202aana@example.com\u202c',
      'ａｎａ＠example．com',
    ]) {
      expect((await signIn(typed, PASSWORD)).body.member.id).toBe(ana.id);
    }
  });

  it('names each field at fault', async () => {
    const { status, body } = await community.nobody.send('POST', '/accounts', {
      email: 'nobody',
      password: 'short',
    });
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      email: 'Enter an e-mail address, such as name@example.com.',
      password: 'Use a password of at least 8 characters.',
    });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await community.signUp();
    const wrong = await signIn(email, 'not the password');
    expect(wrong.status).toBe(401);
    expect(await signIn('unknown@example.com', PASSWORD)).toEqual(wrong);
  });

  it('throttles guesses at one account, and no other, for 15 minutes', async () => {
    const [target, neighbour] = [await community.signUp(), await community.signUp()];
    for (let guess = 0; guess < 10; guess++) await signIn(target.email, `guess ${guess}`);

    expect((await signIn(target.email, PASSWORD)).status).toBe(429);
    expect((await signIn(neighbour.email, PASSWORD)).status).toBe(200);
    community.advance(16 * MINUTE);
    expect((await signIn(target.email, PASSWORD)).status).toBe(200);
  });
});

describe('a token', () => {
  it.each([
    ['at sign-out', phone => phone.delete('/sessions/current')],
    ['by its id alone', phone => httpCaller(community).delete(`/sessions/${phone.sessionId}`)],
  ])('ends %s, with its socket, and leaves other devices signed in', async (_, end) => {
    const phone = await community.signUp();
    const laptop = httpCaller(community, (await signIn(phone.email, PASSWORD)).body.token);
    const socket = await community.listen(phone);

    expect((await httpCaller(community, phone.sessionId).send('GET', '/me')).status).toBe(401);
    await end(phone);
    expect((await phone.send('GET', '/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(community.listen(phone)).rejects.toMatchObject({ data: { code: 'signed_out' } });
    expect((await laptop.get('/me')).id).toBe(phone.id);
  });

  it('expires after 180 days', async () => {
    const member = await community.signUp();
    community.advance(179 * DAY);
    expect((await member.send('GET', '/me')).status).toBe(200);
    community.advance(2 * DAY);
    expect((await member.send('GET', '/me')).status).toBe(401);
  });
});
