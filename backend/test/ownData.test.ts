import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { mapValues, pick } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { loadRules } from '../src/accounts/rules';
import { after, HOUR } from '../src/platform/clock';
import { openChat } from './support/chat';
import { POSTGRES } from './support/community';
import { completeProfile, PASSWORD } from './support/people';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();

/** Sends every write with an idempotency key, as the app does, so that its reply is stored. */
const keyed = person => ({
  ...person,
  ...mapValues(
    pick(person, ['post', 'put', 'patch', 'delete']),
    write => (path, body) => write(path, body, { 'idempotency-key': randomUUID() }),
  ),
});
const member = async (name, profile, account) =>
  completeProfile(keyed(await community.signUp(account)), name, profile);

/** The tables, whichever exist, in which any column of any row holds this text. */
async function tablesHolding(text) {
  const { db } = community.platform.read();
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const holding = [];
  for (const { tablename } of rows) {
    const found = await db.execute(sql`select from ${sql.identifier(tablename)} whole
      where strpos(lower(whole::text), ${text.toLowerCase()}) > 0 limit 1`);
    if (found.rows.length > 0) holding.push(tablename);
  }
  return holding;
}

/** Zelda has used every part of the product, and others have had dealings with her. */
async function liveAFullLife() {
  const [ana, bo, cy, dev, cora] = await Promise.all(
    ['Ana', 'Bo', 'Cy', 'Dev', 'Cora'].map(name => member(name)),
  );
  await community.makeCurator(cora);
  const email = 'quokka@example.com';
  const { code } = await ana.post('/invites', { contact: email });
  const zelda = await member(
    'Zelda Marmoset',
    {
      headline: 'Axolotl farmer',
      workingOn: 'Narwhal sonar',
      needNow: { text: 'Pangolin scales', audience: 'connections' },
      openTo: 'Okapi walks',
    },
    { email, inviteCode: code },
  );
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  const image = (await picture.png().toBuffer()).toString('base64');
  const { photoUrl } = await zelda.put('/me/photo', { image });
  const photo = await zelda.get(photoUrl.replace('/api', ''));
  await zelda.put('/me/availability', { until: after(community.now(), HOUR) });
  await zelda.post('/billing/purchases', { planId: 'monthly' });
  await cora.put(`/admin/curators/${zelda.id}`);
  await zelda.post(`/admin/members/${bo.id}/premium`, { days: 1 });

  const asked = await bo.post('/requests', { toId: zelda.id, message: 'Words of Bo' });
  await zelda.post(`/requests/${asked.id}/accept`);
  await community.connect(zelda, ana);
  await community.connect(ana, cy);
  const request = await zelda.post('/requests', { toId: dev.id, message: 'Tapir greetings' });
  const intro = await zelda.post('/intros', {
    personAId: ana.id,
    personBId: bo.id,
    reason: 'Both like wombats',
  });
  await ana.post(`/intros/${intro.id}/accept`);
  await zelda.post('/intros/asks', { introducerId: ana.id, personId: cy.id, message: 'Ibex ask' });

  const chat = await openChat(community, zelda, ana);
  const { message } = await chat.say('Sent by the leaver');
  await (await openChat(community, ana, zelda)).say('Words of Ana');
  await zelda.post('/notes', { subjectUserId: ana.id, discussed: 'Capybara secrets' });
  const note = await ana.post('/notes', { subjectUserId: zelda.id, discussed: 'Noted by Ana' });
  await zelda.post('/invites', { contact: 'lemur@example.com', note: 'Dugong welcome' });

  const event = await zelda.post('/events', {
    title: 'Open evening',
    startsAt: after(community.now(), HOUR / 2),
    endsAt: after(community.now(), 3 * HOUR),
    timeZone: 'UTC',
    venue: 'The hall',
    description: 'All welcome',
  });
  await cora.patch(`/admin/events/${event.id}`, {
    status: 'curated',
    isHostEvent: true,
    hostIds: [ana.id, zelda.id],
  });
  const { passToken } = await zelda.put(`/events/${event.id}/rsvp`);
  await ana.post(`/events/${event.id}/check-ins`, { passToken });

  await zelda.post('/drafts', { memberId: ana.id });
  await bo.post('/drafts', { memberId: zelda.id });
  await zelda.post('/profile-views', { memberId: ana.id });
  await ana.post('/profile-views', { memberId: zelda.id });
  await zelda.put(`/mutes/${bo.id}`);
  await bo.put(`/mutes/${zelda.id}`);
  await zelda.post('/reports', { about: 'member', memberId: cora.id, reason: 'Too strict' });
  await zelda.put(`/blocks/${cora.id}`);
  for (const about of [
    { about: 'member', memberId: zelda.id },
    { about: 'signal', memberId: zelda.id, kind: 'needNow' },
    { about: 'message', messageId: message.id },
  ]) {
    await ana.post('/reports', { ...about, reason: 'Reported by Ana' });
  }
  return { zelda, ana, bo, dev, cora, photo, chat, note, intro, request, passToken };
}

describe('a member’s own data', () => {
  let life;
  beforeAll(async () => void (life = await liveAFullLife()));

  const HER_WORDS = [
    ...['Marmoset', 'quokka', 'Axolotl', 'Narwhal', 'Pangolin', 'Okapi', 'Tapir', 'wombats'],
    ...['Ibex', 'Capybara', 'lemur', 'Dugong'],
  ];

  it('is exported whole, with nothing that others wrote and no token', async () => {
    const exported = await life.zelda.get('/me/export');
    const text = JSON.stringify(exported);

    for (const word of [...HER_WORDS, 'Sent by the leaver']) expect(text).toContain(word);
    for (const [part, held] of Object.entries(exported)) expect(held, part).not.toEqual([]);
    expect(Buffer.from(exported.photoBase64, 'base64')).toEqual(life.photo);
    expect(text).not.toMatch(/Words of|by Ana|argon2|Early feedback/);
    expect(text).not.toContain(life.passToken);
    expect(text).not.toContain(life.ana.email);
  });

  it('is in no table after deletion, while messages and others’ words stay', async () => {
    const { zelda, ana, bo, dev, cora, photo, chat, note, intro, request } = life;
    const traces = [...HER_WORDS, photo.toString('hex'), life.passToken];
    for (const trace of traces) expect(await tablesHolding(trace), trace).not.toEqual([]);
    const [own, connection] = [await community.listen(zelda), await community.listen(ana)];

    const refused = await zelda.send('DELETE', '/me', { password: 'a guess' });
    expect(refused.body.fields.password).toMatch(/not your current password/);
    await zelda.delete('/me', { password: PASSWORD });

    for (const trace of traces) expect(await tablesHolding(trace), trace).toEqual([]);
    // Another member's stored reply may still hold her id, which now leads nowhere.
    expect(['idempotency_keys']).toEqual(expect.arrayContaining(await tablesHolding(zelda.id)));

    expect((await zelda.send('GET', '/me')).status).toBe(401);
    await expect.poll(() => [own.connected, chat.connected]).toEqual([false, false]);
    await expect
      .poll(() => connection.heard)
      .toContainEqual(['changed', { topic: 'connection', id: zelda.id }]);
    expect((await bo.send('POST', `/intros/${intro.id}/accept`)).status).toBe(404);
    expect((await dev.send('POST', `/requests/${request.id}/accept`)).status).toBe(404);

    const { items } = await ana.get(`/conversations/${chat.conversationId}/messages`);
    expect(Object.fromEntries(items.map(({ text, senderId }) => [text, senderId]))).toEqual({
      'Sent by the leaver': null,
      'Words of Ana': ana.id,
    });
    expect(await ana.get(`/notes/${note.id}`)).toMatchObject({
      discussed: 'Noted by Ana',
      subjectUserId: null,
    });
    expect((await cora.get('/admin/reports')).items).toMatchObject(
      Array(3).fill({ reason: 'Reported by Ana', subject: null }),
    );
    expect((await community.signUp({ email: zelda.email })).id).not.toBe(zelda.id);
  });
});

it.runIf(POSTGRES)('refuses a write that the deletion of its account overtakes', async () => {
  const leaver = await community.join('Leaver');
  const { transact, read } = community.platform;
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  let writing;
  await transact(async ({ db }) => {
    await db.execute(sql`delete from members where id = ${leaver.id}`);
    writing = leaver.send(
      'POST',
      '/notes',
      { discussed: 'Too late' },
      { 'idempotency-key': 'late' },
    );
    await expect.poll(async () => (await read().db.execute(waiting)).rowCount).toBe(1);
  });
  expect((await writing).body.code).toBe('not_found');
});

describe('the rules page', () => {
  const folder = mkdtempSync(join(tmpdir(), 'intro-network-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const VIEWS = /Premium members can see who viewed/;

  it('needs no sign-in, and tells of profile views', async () => {
    const { sections } = await community.nobody.get('/rules');
    expect(sections[0].heading).toBe('Community rules');
    expect(JSON.stringify(sections)).toMatch(VIEWS);
  });

  it('is replaced by the operator’s file, which cannot drop that notice', () => {
    const file = join(folder, 'rules.md');
    writeFileSync(
      file,
      '\uFEFFWelcome.\r\n\r\n## Ours\r\nBe\r\nkind.\r\n- No <b>\r\n- No #ads\r\n',
    );
    expect(loadRules(file)).toEqual([
      { heading: null, paragraphs: ['Welcome.'] },
      { heading: 'Ours', paragraphs: ['Be kind.', '- No <b>', '- No #ads'] },
      { heading: 'Profile views', paragraphs: [expect.stringMatching(VIEWS)] },
    ]);
    expect(() => loadRules(join(folder, 'missing.md'))).toThrow('RULES_FILE: cannot be read');
    writeFileSync(file, 'Café rules', 'latin1');
    expect(() => loadRules(file)).toThrow('RULES_FILE: cannot be read as UTF-8');
  });
});
