import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { idempotencyKeys } from '../src/platform/tables/accounts';
import { members } from '../src/platform/tables/members';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const pair = () => Promise.all([community.join('Ana'), community.join('Bríd')]);
const revision = changes => ({
  subjectUserId: null,
  metAt: 'Demo night',
  discussed: 'Soil sensors',
  followUps: '',
  version: 0,
  ...changes,
});

describe('a note', () => {
  it('reaches its author alone, not its subject nor a curator', async () => {
    const [ana, brid] = await pair();
    await community.connect(ana, brid);
    await community.makeCurator(brid);
    const [anaLive, bridLive] = [await community.listen(ana), await community.listen(brid)];
    const { id } = await ana.post('/notes', { subjectUserId: brid.id, discussed: 'Her pricing' });

    expect((await brid.get('/notes')).items).toEqual([]);
    const unknown = await brid.send('GET', `/notes/${randomUUID()}`);
    expect(unknown.status).toBe(404);
    expect(await brid.send('GET', `/notes/${id}`)).toEqual(unknown);
    expect(await brid.send('PUT', `/notes/${id}`, revision({ version: 1 }))).toEqual(unknown);
    expect(await brid.send('DELETE', `/notes/${id}`)).toEqual(unknown);
    expect((await community.nobody.send('GET', `/notes/${id}`)).status).toBe(401);

    await brid.patch('/me', { headline: 'Changed' });
    await expect.poll(() => anaLive.heard).toContainEqual(['changed', { topic: 'note', id }]);
    await expect.poll(() => bridLive.heard).toEqual([['changed', { topic: 'me', id: brid.id }]]);

    await brid.post('/notes', { id, discussed: 'The same id, another note' });
    expect(await ana.get(`/notes/${id}`)).toMatchObject({
      subject: { id: brid.id, name: 'Bríd' },
      discussed: 'Her pricing',
      version: 1,
    });
  });

  it('refuses text that is empty or too long, and names the field', async () => {
    const ana = await community.join('Ana');
    const faultsOf = async body =>
      Object.keys((await ana.send('POST', '/notes', body)).body.fields);
    expect(await faultsOf({ metAt: ' ', discussed: '\n' })).toEqual(['discussed']);
    expect(await faultsOf({ metAt: 'x'.repeat(101) })).toEqual(['metAt']);
    expect(await faultsOf({ followUps: 'a\0b' })).toEqual(['followUps']);

    const longest = { discussed: '🏳️‍🌈'.repeat(4000), followUps: '👩‍👩‍👧‍👦'.repeat(2000) };
    const { id } = await ana.post('/notes', longest);
    expect(await ana.get(`/notes/${id}`)).toMatchObject(longest);
  });

  it('takes one of two edits to the same version, and calls the other stale', async () => {
    const ana = await community.join('Ana');
    const path = `/notes/${randomUUID()}`;
    await ana.put(path, revision());

    const texts = ['From the phone', 'From the laptop'];
    const answers = await Promise.all(
      texts.map(discussed => ana.send('PUT', path, revision({ discussed, version: 1 }))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const discussed = texts[answers.findIndex(({ status }) => status === 200)];
    expect(await ana.get(path)).toMatchObject({ discussed, version: 2 });
    expect((await ana.put(path, revision({ discussed, version: 1 }))).version).toBe(2);

    await ana.delete(path);
    expect((await ana.send('PUT', path, revision({ version: 2 }))).status).toBe(404);
  });

  it('is written once when its reply is lost, and leaves no text in the stored reply', async () => {
    const ana = await community.join('Ana');
    const write = () => ana.post('/notes', { discussed: 'Secret' }, { 'idempotency-key': 'k' });
    expect(await write()).toEqual(await write());
    expect((await ana.get('/notes')).items).toHaveLength(1);
    const stored = await community.platform.read().db.select().from(idempotencyKeys);
    expect(JSON.stringify(stored)).not.toContain('Secret');
  });

  it('outlasts a disconnection, a block and the deletion of its subject', async () => {
    const [ana, brid] = await pair();
    await community.connect(ana, brid);
    const path = `/notes/${randomUUID()}`;
    await ana.put(path, revision({ subjectUserId: brid.id }));

    await community.disconnect(brid, ana);
    expect((await ana.get(path)).subject.name).toBe('Bríd');

    await community.block(brid, ana);
    const nobody = { subjectUserId: null, subject: null, discussed: 'Soil sensors' };
    expect(await ana.get(path)).toMatchObject(nobody);
    await ana.put(path, revision({ followUps: 'Let it rest', version: 1 }));
    await brid.delete(`/blocks/${ana.id}`);
    expect((await ana.get(path)).subjectUserId).toBe(brid.id);

    await community.platform.read().db.delete(members).where(eq(members.id, brid.id));
    expect(await ana.get(path)).toMatchObject(nobody);
    const late = await ana.post('/notes', { subjectUserId: brid.id, discussed: 'Soil sensors' });
    expect(await ana.get(`/notes/${late.id}`)).toMatchObject(nobody);
  });
});

describe('the list of notes', () => {
  it('pages through notes of one millisecond without a repeat or a gap', async () => {
    const ana = await community.join('Ana');
    community.freeze();
    const written = [];
    for (const discussed of 'abcde') written.push((await ana.post('/notes', { discussed })).id);

    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ana.get(`/notes?limit=2&cursor=${cursor}`);
      listed.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(listed).toEqual(written.sort().reverse());
  });

  it('refuses a cursor that it did not issue', async () => {
    const ana = await community.join('Ana');
    const key = JSON.stringify(['0000-01-01T00:00:00Z', randomUUID()]);
    for (const cursor of ['nonsense', Buffer.from(key).toString('base64url')]) {
      expect((await ana.send('GET', `/notes?cursor=${cursor}`)).status).toBe(400);
    }
  });
});
