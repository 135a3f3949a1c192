import { randomUUID } from 'node:crypto';

import { uniq } from 'es-toolkit';
import sharp from 'sharp';

import { after, HOUR, MINUTE } from '../../src/platform/clock';
import { openChat } from './chat';
import { PASSWORD } from './people';

/** Stands only in the author's Connections-only signal. */
export const WORD = 'quokkazebra';

/** These need a secret that only a mailbox or the operator's console holds. */
export const OUT_OF_REACH = ['POST /password-resets/redeem', 'POST /admin/claim'];

/** Stops the clock and fills a community, so that every route has something to succeed on. */
export async function setScene(community) {
  community.freeze();
  const soon = wait => after(community.now(), wait).toISOString();

  // The author keeps one signal for her connections. Everyone else gets as near to her as they can.
  const author = await community.join('Author', {
    needNow: { text: `A buyer for ${WORD}`, audience: 'connections' },
  });
  const [mutual, stranger, party, former, curator, bystander] = await Promise.all(
    ['Mutual', 'Stranger', 'Party', 'Former', 'Curator', 'Bystander'].map(name =>
      community.join(name),
    ),
  );
  const outsiders = [stranger, party, former, curator];
  const everyone = [author, mutual, ...outsiders, bystander];
  await community.makeCurator(curator);

  const conversations = [];
  for (const person of [author, ...outsiders, bystander]) {
    await community.connect(mutual, person);
    conversations.push((await person.post('/chat-tokens', { memberId: mutual.id })).conversationId);
  }

  await community.connect(author, former);
  const formerChat = await openChat(community, former, author);
  const { message } = await (await openChat(community, author, former)).say('Hello');
  const report = await former.post('/reports', {
    about: 'signal',
    memberId: author.id,
    kind: 'needNow',
    reason: 'It looks like an advertisement',
  });
  await former.put(`/mutes/${author.id}`);
  await former.delete(`/connections/${author.id}`);

  const intro = await mutual.post('/intros', { personAId: author.id, personBId: party.id });
  await author.post(`/intros/${intro.id}/accept`);
  const ask = await stranger.post('/intros/asks', {
    introducerId: mutual.id,
    personId: author.id,
    message: 'I would like to meet her',
  });
  const requests = [
    await author.post('/requests', { toId: stranger.id, message: 'Hello' }),
    await former.post('/requests', { toId: author.id, message: 'Hello again' }),
  ];

  const event = await curator.post('/admin/events', {
    title: 'Demo night',
    venue: 'The hall',
    startsAt: soon(30 * MINUTE),
    endsAt: soon(3 * HOUR),
    timeZone: 'Europe/London',
    isHostEvent: true,
    hostIds: outsiders.map(({ id }) => id),
  });
  const passes = [];
  for (const person of everyone)
    passes.push((await person.put(`/events/${event.id}/rsvp`)).passToken);
  for (const passToken of passes.slice(0, -1)) {
    await curator.post(`/events/${event.id}/check-ins`, { passToken });
  }

  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
  const image = (await pixel.png().toBuffer()).toString('base64');
  await author.put('/me/photo', { image });
  await author.put('/me/availability', { until: soon(HOUR) });

  const belongings = new Map();
  for (const person of everyone) {
    if (person !== author) await community.grantPremium(person);
    if (person !== author) await author.post('/profile-views', { memberId: person.id });
    belongings.set(person, {
      note: await person.post('/notes', {
        subjectUserId: person === author ? null : author.id,
        discussed: 'Her plans',
      }),
      invite: await person.post('/invites', { contact: `${randomUUID()}@example.com` }),
    });
  }

  /** Values by field name, and ids by the path segment that comes before them. */
  function samplesFor(person) {
    const { note, invite } = belongings.get(person);
    const members = uniq([author, mutual, bystander, stranger, person].map(({ id }) => id));
    const ids = {
      members,
      curators: [author.id, curator.id],
      conversations: [formerChat.conversationId, ...conversations],
      intros: [intro.id, ask.id],
      requests: requests.map(({ id }) => id),
      events: [event.id],
      reports: [report.id],
      notes: [note.id],
      invites: [invite.id],
    };
    return {
      ...ids,
      anyId: Object.values(ids).flat(),
      'invite-codes': [invite.code],
      ids: [members.join(',')],
      messageId: [message.id],
      passToken: passes,
      q: [WORD, WORD.slice(0, 6).toUpperCase(), 'Author'],
      available: ['true'],
      cursor: [],
      email: [person.email, `${randomUUID()}@example.com`],
      contact: ['friend@example.com'],
      password: [PASSWORD],
      currentPassword: [PASSWORD],
      until: [soon(HOUR)],
      startsAt: [soon(HOUR)],
      endsAt: [soon(2 * HOUR)],
      timeZone: ['Europe/London'],
      image: [image],
    };
  }

  return {
    author,
    mutual,
    stranger,
    party,
    former,
    curator,
    bystander,
    outsiders,
    formerChat,
    samplesFor,
  };
}
