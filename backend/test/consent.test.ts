import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY } from '../src/platform/clock';
import { messages } from '../src/platform/tables/chat';
import { connections } from '../src/platform/tables/relations';
import { openChat } from './support/chat';
import { joinMany } from './support/introductions';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();

const PEOPLE = 5;
/** Each run stays within the life of its sign-ins. */
const RUN_DAYS = 170;

const anyTrio = fc.shuffledSubarray([...Array(PEOPLE).keys()], { minLength: 3, maxLength: 3 });
const hubAndSpokes = fc
  .tuple(fc.nat(1), fc.shuffledSubarray([2, 3, 4], { minLength: 2, maxLength: 2 }))
  .map(([hub, spokes]) => [hub, ...spokes]);
const trio = fc.oneof(anyTrio, hubAndSpokes);
const step = (weight, action, details = {}) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), who: trio, pick: fc.nat(59), ...details }),
});
const answer = (weight, verb) => step(weight, 'answer', { verb: fc.constant(verb) });
const steps = fc.array(
  fc.oneof(
    step(2, 'request'),
    step(8, 'introduce'),
    step(5, 'ask'),
    answer(14, 'accept'),
    answer(3, 'propose'),
    answer(1, 'decline'),
    answer(1, 'withdraw'),
    step(8, 'say'),
    step(2, 'disconnect'),
    step(1, 'wait', { days: fc.constantFrom(1, 13, 14, 30) }),
  ),
  { minLength: 70, maxLength: 70 },
);

const pairOf = (one, other) => [one.id, other.id].sort().join();
const seen = { byRequest: 0, byIntro: 0, lapsedAccepts: 0, sent: 0, refusedOnOldSocket: 0 };

/**
 * Keeps its own record of who has agreed to what, from the calls alone. An offer is a request or an
 * intro; it connects its two parties when both have agreed and it has not lapsed.
 */
function consentLedger(people) {
  const connected = new Set();
  const offers = [];
  const sockets = new Map();
  const said = [];
  let day = 0;

  const lapse = test => offers.filter(test).forEach(offer => (offer.until = -1));
  async function open(by, path, body, offer) {
    const { status, body: made } = await by.send('POST', path, body);
    expect(status).toBeLessThan(500);
    if (status !== 201) return;
    const earlier = offers.findIndex(({ id }) => id === made.id);
    if (earlier >= 0) offers.splice(earlier, 1);
    offers.push({ id: made.id, agreed: new Set(), ...offer });
  }

  const actions = {
    request: ({ actors: [from, to] }) =>
      open(
        from,
        '/requests',
        { toId: to.id },
        {
          path: 'requests',
          parties: [from, to],
          agreed: new Set([from]),
          until: day + 30,
        },
      ),
    introduce: ({ actors: [introducer, one, other] }) =>
      open(
        introducer,
        '/intros',
        { personAId: one.id, personBId: other.id },
        {
          path: 'intros',
          introducer,
          parties: [one, other],
          until: day + 14,
        },
      ),
    ask: ({ actors: [introducer, asker, person] }) =>
      open(
        asker,
        '/intros/asks',
        { introducerId: introducer.id, personId: person.id, message: 'Please' },
        {
          path: 'intros',
          introducer,
          parties: [asker, person],
          unproposed: true,
          until: day + 14,
        },
      ),

    async answer({ actors: [anyone], pick, verb }) {
      // Mostly the oldest offer still open, so that both parties get to answer it.
      const offer =
        pick % 7 === 0
          ? offers[pick % offers.length]
          : offers.find(each => day < each.until && (verb !== 'accept' || !each.unproposed));
      if (!offer || (verb === 'propose' && !offer.introducer)) return;
      const { id, path, parties, introducer, agreed } = offer;
      const likely = verb === 'propose' ? introducer : parties[pick % 2];
      const actor = pick % 5 === 0 ? anyone : likely;
      const { status } = await actor.send('POST', `/${path}/${id}/${verb}`);
      expect(status).toBeLessThan(500);

      if (day >= offer.until) {
        if (verb === 'accept') seen.lapsedAccepts++;
        return expect(status).toBeGreaterThan(400);
      }
      if (status !== 200) return;
      if (verb === 'propose') Object.assign(offer, { until: day + 14, unproposed: false });
      else if (verb !== 'accept') offer.until = -1;
      else if (agreed.add(actor) && parties.every(party => agreed.has(party))) {
        connected.add(pairOf(...parties));
        seen[introducer ? 'byIntro' : 'byRequest']++;
        lapse(other => pairOf(...other.parties) === pairOf(...parties));
      }
    },

    async say({ actors: [from, to], pick }) {
      // Half the time it is a socket opened earlier, perhaps before a disconnection.
      const reused = pick % 2 ? [...sockets.values()][pick % sockets.size] : undefined;
      const pair = reused?.pair ?? pairOf(from, to);
      const socket = reused?.socket ?? (await openChat(community, from, to).catch(() => undefined));
      if (!reused) expect(Boolean(socket)).toBe(connected.has(pair));
      if (!socket?.connected) return;
      sockets.set(socket.id, reused ?? { socket, pair, parties: [from, to] });

      const { message } = await socket.say('Hello');
      expect(Boolean(message)).toBe(connected.has(pair));
      if (message) said.push(message.id);
      seen[message ? 'sent' : 'refusedOnOldSocket']++;
    },

    async disconnect({ actors, pick }) {
      const [one, other] = (pick % 2 && [...sockets.values()].at(-1)?.parties) || actors;
      await community.disconnect(one, other);
      connected.delete(pairOf(one, other));
      lapse(offer =>
        [one, other].every(each => [...offer.parties, offer.introducer].includes(each)),
      );
    },

    wait({ days }) {
      if (day + days > RUN_DAYS) return;
      day += days;
      community.advance(days * DAY);
    },
  };

  async function check() {
    const { db } = community.platform.read();
    const ids = people.map(({ id }) => id);
    const links = await db.select().from(connections).where(inArray(connections.memberId, ids));
    const pairs = links.map(({ memberId, otherId }) => [memberId, otherId].sort().join());
    expect(pairs.sort()).toEqual([...connected, ...connected].sort());
    const stored = await db.select().from(messages).where(inArray(messages.senderId, ids));
    expect(stored.map(({ id }) => id).sort()).toEqual(said.toSorted());
  }

  return {
    async take({ action, who, ...details }) {
      await actions[action]({ actors: who.map(at => people[at]), ...details });
      await check();
    },
    close: () => sockets.forEach(({ socket }) => socket.close()),
  };
}

/** Two people each know the other three, so that there are intros to make. */
const OPENING = [0, 1].flatMap(hub =>
  [2, 3, 4].flatMap(other => [
    { action: 'request', who: [hub, other] },
    { action: 'answer', who: [other], pick: 1, verb: 'accept' },
  ]),
);

it('no connection or message ever exists without both people’s consent', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async randomSteps => {
      const ledger = consentLedger(await joinMany(community, PEOPLE));
      for (const each of [...OPENING, ...randomSteps]) await ledger.take(each);
      ledger.close();
    }),
    { seed: 20_270_106, numRuns: 12, endOnFailure: true, unbiased: true },
  );
  for (const [what, times] of Object.entries(seen)) expect(times, what).toBeGreaterThan(2);
}, 300_000);
