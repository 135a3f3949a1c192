import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { readContact } from '../src/introductions/invites/contact';
import { DAY } from '../src/platform/clock';
import { invites } from '../src/platform/tables/invites';
import { completeProfile, PASSWORD } from './support/people';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const invite = (member, contact, rest) => member.send('POST', '/invites', { contact, ...rest });
const openOf = async member => (await member.get('/invites')).items;
const preview = code => community.nobody.send('GET', `/invite-codes/${code}`);
const requestsTo = async member => (await member.get('/intros?section=requests')).items;
const joinWith = async (inviteCode, name) =>
  completeProfile(await community.signUp({ inviteCode }), name);

describe('a contact', () => {
  it.each([
    ['07400 123456', 'GB', '+447400123456'],
    ['+44 (0)7400-123 456', 'US', '+447400123456'],
    ['0044 7400 123456', 'US', '+447400123456'],
    ['\u202d+44 7400 123456\u202c', null, '+447400123456'],
    ['tel:+447400123456', 'XX', '+447400123456'],
    ['(415) 555-0132', 'US', '+14155550132'],
    ['０９０－１２３４－５６７８', 'JP', '+819012345678'],
    ['٠١٠٠١٢٣٤٥٦٧', 'EG', '+201001234567'],
    ['Ana@Example.COM', null, 'ana@example.com'],
    ['Ana Silva <Ana@example.com>', null, 'ana@example.com'],
    ['mailto:ana@example.com', null, 'ana@example.com'],
  ])('reads %s in %s as %s', (typed, region, contact) => {
    expect(readContact(typed, region)).toBe(contact);
  });

  it.each(['', 'Ana', 'ana@', '12', '07400 123456', 'a@b.co, c@d.co'])(
    'refuses "%s" beside its field',
    async typed => {
      const refusal = await invite(await community.join('Ana'), typed);
      expect(refusal.status).toBe(400);
      expect(Object.keys(refusal.body.fields)).toEqual(['contact']);
    },
  );

  it('has one invite and takes one slot, however it is typed', async () => {
    const ana = await community.join('Ana');
    const first = await invite(ana, '07400 123456', { region: 'gb', note: 'Come along' });
    const second = await invite(ana, '+447400123456');
    expect(first.body.link).toBe(`${community.origin}/join/${first.body.code}`);
    expect(second.body).toEqual({ ...first.body, alreadyOpen: true });
    expect(await openOf(ana)).toMatchObject([{ contact: '+44 7400 123456', note: 'Come along' }]);
  });
});

describe('the limit of five', () => {
  it('holds in parallel, and revoking, joining and expiry each free a slot', async () => {
    const ana = await community.join('Ana');
    const answers = await Promise.all([...'abcdefgh'].map(name => invite(ana, `${name}@x.org`)));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(5);
    expect(answers.find(({ status }) => status !== 201)).toMatchObject({
      status: 403,
      body: { code: 'limit_reached', message: expect.stringContaining('5 open invites') },
    });

    const [revoked, used, kept] = await openOf(ana);
    expect((await invite(ana, kept.contact)).body.code).toBe(kept.code);
    await ana.delete(`/invites/${revoked.id}`);
    await community.signUp({ inviteCode: used.code });
    const statuses = [];
    for (const name of 'ijk') statuses.push((await invite(ana, `${name}@x.org`)).status);
    expect(statuses).toEqual([201, 201, 403]);

    community.advance(30 * DAY);
    expect(await openOf(ana)).toEqual([]);
    expect((await invite(ana, kept.contact)).body.code).not.toBe(kept.code);
  });
});

describe('a code', () => {
  it('shows only who vouched, and brings their request once the profile is complete', async () => {
    const ana = await community.join('Ana');
    const { code } = await ana.post('/invites', { contact: 'ben@x.org', note: 'Join us, Ben' });
    expect((await preview(code.toLowerCase())).body).toEqual({ inviterName: 'Ana' });

    const newcomer = await community.signUp({ inviteCode: ` ${code.toLowerCase()} ` });
    expect((await ana.get('/intros?section=sent')).items).toEqual([]);
    const ben = await completeProfile(newcomer, 'Ben');
    const requests = await requestsTo(ben);
    expect(requests).toMatchObject([{ message: 'Join us, Ben' }]);
    await ben.post(`/requests/${requests[0].id}/accept`);
    expect((await ben.get(`/members/${ana.id}`)).relationship).toBe('connected');
  });

  it('works once, even for two who sign up together', async () => {
    const ana = await community.join('Ana');
    const { code } = await ana.post('/invites', { contact: 'ben@x.org' });
    const both = await Promise.all([joinWith(code, 'Ben'), joinWith(code, 'Cy')]);
    expect((await Promise.all(both.map(requestsTo))).flat()).toHaveLength(1);
    expect(await preview(code)).toEqual(await preview('UNKNOWN234'));
  });

  it('brings no request once revoked or expired, and keeps nobody out', async () => {
    const [ana, other] = [await community.join('Ana'), await community.join('Other')];
    const revoked = await ana.post('/invites', { contact: 'ben@x.org' });
    const expired = await ana.post('/invites', { contact: 'cy@x.org' });
    expect((await other.send('DELETE', `/invites/${revoked.id}`)).status).toBe(404);
    await ana.delete(`/invites/${revoked.id}`);
    expect(await requestsTo(await joinWith(revoked.code, 'Ben'))).toEqual([]);

    community.advance(30 * DAY);
    expect((await preview(expired.code)).status).toBe(404);
    expect(await requestsTo(await joinWith(expired.code, 'Cy'))).toEqual([]);

    await community.platform.doChores();
    const { db } = community.platform.read();
    expect(await db.$count(invites, eq(invites.inviterId, ana.id))).toBe(0);
  });

  it('serves a member who signs in with it, unless it is their own or they blocked', async () => {
    const [ana, ben, cy] = await Promise.all(
      ['Ana', 'Ben', 'Cy'].map(name => community.join(name)),
    );
    const signIn = ({ email }, { code }) =>
      community.nobody.post('/sessions', { email, password: PASSWORD, inviteCode: code });

    const forBen = await ana.post('/invites', { contact: ben.email });
    expect(forBen.alreadyOpen).toBe(false);
    await signIn(ana, forBen);
    await signIn(ben, forBen);
    expect(await requestsTo(ben)).toHaveLength(1);

    await community.block(cy, ana);
    await signIn(cy, await ana.post('/invites', { contact: cy.email }));
    expect(await requestsTo(cy)).toEqual([]);
  });

  it('takes its contact with it when the member who used it leaves', async () => {
    const ana = await community.join('Ana');
    const { id, code } = await ana.post('/invites', { contact: 'leaver@x.org' });
    await (await joinWith(code, 'Ben')).delete('/me', { password: PASSWORD });
    expect(await community.platform.read().db.$count(invites, eq(invites.id, id))).toBe(0);
  });
});
