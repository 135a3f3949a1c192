import { TEXT_LIMITS as LIMIT } from '@intro-network/contracts/limits';

import { openChat } from '../../backend/test/support/chat';
import { curatedEvent, eventDetails } from '../../backend/test/support/events';

const SAMPLES = {
  latin:
    'Wolfeschlegelsteinhausenbergerdorff needs https://example.org/a/very/long/unbroken/link/that/cannot/be/hyphenated and more help with manufacturing. ',
  arabic: 'عبد الرحمن بن عبد العزيز يبحث عن مهندس LoRa للعمل على أجهزة استشعار التربة ',
  japanese: '土壌センサーの量産を手伝ってくれるファームウェア技術者を探しています🌱',
};

/** Text of exactly `limit` characters. */
export function longest(limit, { script = 'latin', start = '' } = {}) {
  const characters = Array.from(start + SAMPLES[script].repeat(limit)).slice(0, limit - 1);
  return `${characters.join('')}!`;
}

/**
 * A community in which every field is as long as it may be, and `me` has something in every list.
 * Visits share it, so they must not change it.
 */
export async function buildWorld(community) {
  const join = (start, script) => {
    const signal = longest(LIMIT.signal, { script });
    return community.join(longest(LIMIT.name, { start, script }), {
      headline: longest(LIMIT.headline, { script }),
      workingOn: signal,
      needNow: signal,
      openTo: { text: signal, audience: 'connections' },
    });
  };
  const me = await join('Maximiliana ');
  const friend = await join('Friend ');
  const rightToLeft = await join('', 'arabic');
  const muted = await join('', 'japanese');
  const [stranger, requester, requested, introduced, blocked, suspended] = [
    await join('Stranger '),
    await join('Requester '),
    await join('Requested '),
    await join('Introduced '),
    await join('Blocked '),
    await join('Suspended '),
  ];
  const curator = await community.signUp();
  await community.makeCurator(curator);
  await community.grantPremium(me);
  await curator.put(`/admin/members/${suspended.id}/suspension`, {});

  for (const other of [friend, rightToLeft, muted]) await community.connect(me, other);
  for (const other of [friend, rightToLeft]) await community.connect(stranger, other);
  await community.connect(friend, introduced);
  await me.put(`/mutes/${muted.id}`);
  await me.put(`/blocks/${blocked.id}`);
  await stranger.post('/profile-views', { memberId: me.id });
  const until = new Date(community.now().getTime() + 11 * 3_600_000).toISOString();
  for (const person of [me, friend]) await person.put('/me/availability', { until });

  const message = longest(LIMIT.requestMessage);
  const request = await requester.post('/requests', { toId: me.id, message });
  await me.post('/requests', { toId: requested.id, message });
  const ask = await friend.post('/intros/asks', {
    introducerId: me.id,
    personId: rightToLeft.id,
    message,
  });
  const intro = await friend.post('/intros', {
    personAId: me.id,
    personBId: introduced.id,
    reason: longest(LIMIT.introReason),
  });

  const [theirs, mine] = [
    await openChat(community, friend, me),
    await openChat(community, me, friend),
  ];
  const said = await theirs.say(longest(LIMIT.message));
  await mine.say(longest(LIMIT.signal, { script: 'arabic' }));
  await theirs.say(longest(LIMIT.signal));

  const note = await me.post('/notes', {
    subjectUserId: friend.id,
    metAt: longest(LIMIT.metAt),
    discussed: longest(LIMIT.discussed),
    followUps: longest(LIMIT.followUps),
  });
  const invite = await me.post('/invites', {
    contact: `${'a-very-long-name'.repeat(4)}@a-very-long-domain.example.org`,
    note: longest(LIMIT.inviteNote),
  });

  const wording = {
    title: longest(LIMIT.eventTitle),
    venue: longest(LIMIT.eventVenue),
    description: longest(LIMIT.eventDescription),
    url: `https://example.org/${'long/'.repeat(30)}`,
    timeZone: 'America/Argentina/Buenos_Aires',
  };
  const event = await curatedEvent(community, { hosts: [me], ...wording });
  for (const person of [me, friend, stranger]) {
    const { passToken } = await person.put(`${event.path}/rsvp`);
    await me.post(`${event.path}/check-ins`, { passToken });
  }
  await rightToLeft.put(`${event.path}/rsvp`);
  await me.post('/events', eventDetails(community, wording));

  return {
    ...{ me, friend, rightToLeft, muted, stranger, requester, requested, introduced },
    ...{ suspended, request, ask, intro, note, invite, event },
    newcomer: await community.signUp(),
    message: said.message,
  };
}
