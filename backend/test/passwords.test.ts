import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { MINUTE } from '../src/platform/clock';
import { httpCaller } from './support/client';
import { startCommunity } from './support/community';
import { startMailbox } from './support/mailbox';
import { PASSWORD } from './support/people';
import { testCommunity } from './support/testCommunity';

const mailbox = await startMailbox();
afterAll(mailbox.close);
const community = await testCommunity({ SMTP_URL: mailbox.url });

const NEW = 'a brand new password';
const signIn = (email, password) => community.nobody.send('POST', '/sessions', { email, password });
const askForLink = email => community.nobody.send('POST', '/password-resets', { email });
const tokenIn = link => new URL(link).searchParams.get('token');
const redeem = (token, password = NEW, { nobody } = community) =>
  nobody.send('POST', '/password-resets/redeem', { token, password });

async function mailedToken({ email }) {
  const before = mailbox.linksFor(email).length;
  await askForLink(` ${email.toUpperCase()} `);
  await expect.poll(() => mailbox.linksFor(email)).toHaveLength(before + 1);
  return tokenIn(mailbox.linksFor(email).at(-1));
}

describe('changing a password', () => {
  it('keeps this device signed in, and ends the others and any reset link', async () => {
    const phone = await community.signUp();
    const laptop = httpCaller(community, (await signIn(phone.email, PASSWORD)).body.token);
    const [kept, ended] = [await community.listen(phone), await community.listen(laptop)];
    const token = await mailedToken(phone);

    await phone.put('/me/password', { currentPassword: PASSWORD, newPassword: NEW });

    await expect.poll(() => ended.connected).toBe(false);
    expect((await laptop.send('GET', '/me')).status).toBe(401);
    expect((await phone.get('/me')).id).toBe(phone.id);
    expect(kept.connected).toBe(true);
    expect((await redeem(token)).status).toBe(403);
    expect((await signIn(phone.email, PASSWORD)).status).toBe(401);
    expect((await signIn(phone.email, NEW)).status).toBe(200);
  });

  it('needs the current password, and throttles guesses at it', async () => {
    const member = await community.signUp();
    const change = currentPassword =>
      member.send('PUT', '/me/password', { currentPassword, newPassword: NEW });

    expect((await change('a guess')).body).toMatchObject({
      code: 'wrong_password',
      fields: { currentPassword: expect.any(String) },
    });
    for (let guess = 1; guess < 10; guess++) await change(`guess ${guess}`);
    expect((await change(PASSWORD)).status).toBe(429);
  });
});

describe('a reset link by e-mail', () => {
  it('works once, ends every token and socket, and lifts the throttle', async () => {
    const member = await community.signUp();
    const socket = await community.listen(member);
    for (let guess = 0; guess < 10; guess++) await signIn(member.email, `guess ${guess}`);
    const token = await mailedToken(member);
    expect(mailbox.linksFor(member.email)).toEqual([
      `${community.origin}/reset-password?token=${token}`,
    ]);

    expect((await redeem(token, 'short')).body.fields.password).toMatch(/at least 8/);
    const answers = await Promise.all([redeem(token), redeem(token), redeem(token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403, 403]);

    const admitted = httpCaller(community, answers.find(({ status }) => status === 200).body.token);
    expect((await admitted.get('/me')).id).toBe(member.id);
    expect((await member.send('GET', '/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    expect((await signIn(member.email, PASSWORD)).status).toBe(401);
    expect((await signIn(member.email, NEW)).status).toBe(200);
  });

  it('lasts an hour, and gives way to a newer one', async () => {
    const member = await community.signUp();
    const [older, newer] = [await mailedToken(member), await mailedToken(member)];
    expect((await redeem(older)).status).toBe(403);
    community.advance(61 * MINUTE);
    expect((await redeem(newer)).status).toBe(403);
    expect((await signIn(member.email, PASSWORD)).status).toBe(200);
  });

  it('answers and throttles an unknown address exactly as a known one', async () => {
    const { email } = await community.signUp();
    const statuses = [];
    for (let ask = 0; ask < 4; ask++) {
      const unknown = await askForLink('nobody@example.com');
      expect(await askForLink(email)).toEqual(unknown);
      statuses.push(unknown.status);
    }
    expect(statuses).toEqual([200, 200, 200, 429]);
    await expect.poll(() => mailbox.linksFor(email)).toHaveLength(3);
    expect(mailbox.linksFor('nobody@example.com')).toEqual([]);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  it('answers the same when the mail is refused, and logs no address', async () => {
    const logged = vi.spyOn(community.platform.log, 'error').mockImplementation(() => undefined);
    onTestFinished(() => logged.mockRestore());
    const { email } = await community.signUp({ email: 'bounce@example.com' });

    expect(await askForLink(email)).toEqual({ status: 200, body: { linkFrom: 'email' } });
    await expect.poll(() => logged.mock.calls).toHaveLength(1);
    expect(JSON.stringify(logged.mock.calls)).not.toContain('bounce');
  });
});

describe('intro-network reset-link', () => {
  it('says to stop a server that holds the folder, then gives a link that works', async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'intro-network-'));
    const onDisk = await startCommunity({ DATA_DIR });
    onTestFinished(() => onDisk.close().finally(() => rmSync(DATA_DIR, { recursive: true })));
    const cli = fileURLToPath(new URL('../src/cli.ts', import.meta.url));
    const resetLink = email =>
      promisify(execFile)(process.execPath, ['--import', 'tsx', cli, 'reset-link', email], {
        env: { ...process.env, DATA_DIR, DATABASE_URL: '', PUBLIC_URL: 'https://intro.example' },
      });

    const member = await onDisk.signUp({ email: 'ana@example.com' });
    expect(await onDisk.nobody.post('/password-resets', { email: member.email })).toEqual({
      linkFrom: 'operator',
    });
    await expect(resetLink(member.email)).rejects.toThrow('Stop the server, run this command');

    await onDisk.stop();
    await expect(resetLink('bo@example.com')).rejects.toThrow('No account has the address');
    const { stdout } = await resetLink('Ana@Example.com');
    await onDisk.start();

    const [link] = /https:\/\/intro\.example\/reset-password\S+/.exec(stdout);
    expect((await redeem(tokenIn(link), NEW, onDisk)).body.member.id).toBe(member.id);
  });
});
