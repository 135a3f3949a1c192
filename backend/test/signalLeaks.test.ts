import { memoize, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { planRouteTour } from './support/routeTour';
import { OUT_OF_REACH, setScene, WORD } from './support/scene';
import { testCommunity } from './support/testCommunity';

const holdsWord = text => text.toLowerCase().includes(WORD);

const community = await testCommunity();
const { author, mutual, stranger, party, former, curator, outsiders, formerChat, samplesFor } =
  await setScene(community);

const { routes, tour } = await planRouteTour(community);
const answersTo = memoize(person => tour(person, samplesFor(person)));
const routesOf = answers => uniq(answers.map(({ route }) => route));
const leaksTo = async person =>
  routesOf((await answersTo(person)).filter(({ text }) => holdsWord(text)));

async function searchesThatFindHer(person) {
  const searches = (await answersTo(person)).filter(({ url }) => /q=quokka/i.test(url));
  return routesOf(searches.filter(({ text }) => text.includes(author.id)));
}

describe('a word in a Connections-only signal', () => {
  it('is in no live event, whatever the author and the introducer do', async () => {
    const sockets = await Promise.all(outsiders.map(person => community.listen(person)));
    await answersTo(author);
    await answersTo(mutual);

    // A socket keeps order, so hearing this last change means that it has heard them all.
    for (const [at, person] of outsiders.entries()) {
      await person.delete('/me/photo');
      const last = ['changed', { topic: 'me', id: person.id }];
      await expect.poll(() => sockets[at].heard.at(-1)).toEqual(last);
      expect(sockets[at].heard.length).toBeGreaterThan(1);
    }
    const heard = JSON.stringify([...sockets, formerChat].map(socket => socket.heard));
    expect(holdsWord(heard)).toBe(false);
  });

  it('reaches a connection, but in no write’s reply, which a replay could repeat', async () => {
    const found = await leaksTo(mutual);
    expect(found).toEqual(
      expect.arrayContaining(['GET /feed', 'GET /members/{id}', 'GET /intros']),
    );
    expect(found.filter(route => !route.startsWith('GET'))).toEqual([]);
    expect(await searchesThatFindHer(mutual)).toContain('GET /members');
  });

  it.each([
    ['a stranger', stranger],
    ['the other party of an intro', party],
    ['a former connection', former],
  ])('reaches %s by no route and no search', async (_role, person) => {
    const socket = await community.listen(person);
    expect(await leaksTo(person)).toEqual([]);
    expect(await searchesThatFindHer(person)).toEqual([]);
    expect(holdsWord(JSON.stringify(socket.heard))).toBe(false);
  });

  it('reaches a curator only in a connection’s report of it', async () => {
    expect(await leaksTo(curator)).toEqual(['GET /admin/reports']);
    expect(await searchesThatFindHer(curator)).toEqual([]);
  });
});

describe('the tour of the API', () => {
  it('succeeds on every route, and causes no server fault', async () => {
    const answers = [];
    for (const person of [author, mutual, ...outsiders]) answers.push(...(await answersTo(person)));
    const reached = [...routesOf(answers.filter(({ status }) => status < 300)), ...OUT_OF_REACH];

    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    expect(
      routes.filter(route => !reached.includes(route)),
      'Give these routes the ids or field values that they need, in samplesFor',
    ).toEqual([]);
  });
});
