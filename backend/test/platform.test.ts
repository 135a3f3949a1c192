import { homedir } from 'node:os';

import { describe, expect, it } from 'vitest';

import { readSettings } from '../src/platform/settings';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const member = await community.join('Ana');

describe('an idempotency key', () => {
  const save = (key, text) =>
    member.send('PATCH', '/me/signals', { needNow: { text } }, { 'idempotency-key': key });

  it('makes a repeated write happen once, even after a later one', async () => {
    await Promise.all([save('first', 'One'), save('first', 'One'), save('first', 'One')]);
    await save('second', 'Two');
    expect((await save('first', 'One')).status).toBe(200);
    expect((await member.get('/me')).signals.needNow).toMatchObject({ text: 'Two', version: 3 });
  });

  it('is refused for a different request', async () => {
    await save('third', 'Three');
    expect((await save('third', 'Four')).status).toBe(409);
  });

  it('is not spent by a refused write', async () => {
    expect((await save('fourth', '')).status).toBe(400);
    expect((await save('fourth', 'Five')).status).toBe(200);
  });
});

describe('errors', () => {
  it('have one shape', async () => {
    const broken = await fetch(`${community.origin}/api/sessions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"email":',
    });
    expect([broken.status, (await broken.json()).code]).toEqual([400, 'invalid']);
    const untyped = await fetch(`${community.origin}/api/sessions`, { method: 'POST', body: '{}' });
    expect((await untyped.json()).message).toContain('Content-Type: application/json');
    expect((await community.nobody.send('GET', '/me')).body.code).toBe('signed_out');
    expect((await member.send('GET', '/nowhere')).body.code).toBe('not_found');
    expect((await member.send('PATCH', '/me', { name: 'a'.repeat(600_000) })).status).toBe(413);
    expect((await member.send('PATCH', '/me', { name: 7 })).body.message).toBe(
      'Your name must be text.',
    );
  });
});

describe('a body', () => {
  it.each([
    ['/me/signals', { openTo: { text: 'Selling up', audiance: 'connections' } }, 'openTo.audience'],
    ['/me/signals', { need_now: { text: 'A buyer' } }, 'needNow'],
    ['/me', { name: 'Anna', Headline: 'Baker' }, 'headline'],
  ])('sent to %s as %j is refused whole, and names %s', async (path, body, field) => {
    const before = await member.get('/me');
    expect(await member.send('PATCH', path, body)).toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.stringContaining('misspelt') } },
    });
    expect(await member.get('/me')).toEqual(before);
  });

  it('may be a record as it was read', async () => {
    const me = await member.get('/me');
    expect(await member.patch('/me', me)).toEqual(me);
    expect(await member.patch('/me/signals', me.signals)).toEqual(me);
  });

  it('is refused, and not garbled, when it is not UTF-8', async () => {
    const refused = await fetch(`${community.origin}/api/me`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
      body: Buffer.from('{"name":"Zoë"}', 'latin1'),
    });
    expect([refused.status, (await refused.json()).message]).toEqual([
      400,
      'Send the body as UTF-8.',
    ]);
    expect((await member.get('/me')).name).toBe('Ana');
  });
});

it('takes an empty query parameter as one left out', async () => {
  expect(await member.get('/feed?kind=&cursor=&limit=')).toEqual(await member.get('/feed'));
  expect(await member.get('/members?q=&available=')).toEqual(await member.get('/members'));
});

it('is healthy, and describes every endpoint in its OpenAPI document', async () => {
  expect((await fetch(`${community.origin}/health`)).status).toBe(200);
  const { paths } = await community.nobody.get('/openapi.json');
  const described = Object.values(paths).flatMap(Object.keys);
  expect(described).toHaveLength(community.endpoints.length);
});

it('keeps what is current when it tidies up', async () => {
  await community.platform.doChores();
  expect((await member.get('/me')).name).toBe('Ana');
});

describe('a setting', () => {
  it.each([
    ['DATA_DIR', '~/community', `${homedir()}/community`],
    ['HOST', ' 0.0.0.0\r', '0.0.0.0'],
    ['LOG_LEVEL', 'DEBUG', 'debug'],
    ['PUBLIC_URL', 'HTTPS://Intro.Example.org/', 'https://intro.example.org'],
    ['TRUST_PROXY', 'loopback 10.0.0.0/8, ', ['loopback', '10.0.0.0/8']],
  ])('%s reads %j as it was meant', (name, typed, meant) => {
    expect(readSettings({ [name]: typed })[name]).toEqual(meant);
  });

  it.each([
    ['PUBLIC_URL', 'https://example.org/intro'],
    ['PUBLIC_URL', 'example.org'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['TRUST_PROXY', 'true'],
    ['BILLING', 'on'],
  ])('%s refuses %j by name', (name, typed) => {
    expect(() => readSettings({ [name]: typed })).toThrow(`${name}: must `);
  });
});
