import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { members } from '../src/platform/tables/members';
import { planRouteTour } from './support/routeTour';
import { OUT_OF_REACH, setScene } from './support/scene';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
const scene = await setScene(community);
const { author, mutual, party, former, curator, bystander, samplesFor } = scene;
const asker = scene.stranger;

// Both have Premium, so that its refusal hides no other.
const [stranger, blocked] = [await community.join('Unknown'), await community.join('Blocked')];
for (const person of [stranger, blocked]) await community.grantPremium(person);
for (const person of [author, mutual]) {
  await community.connect(person, blocked);
  await community.block(person, blocked);
}
const { routes, callsTo, attempt, firstSuccess, restore } = await planRouteTour(community);

const OK = 'ok';
const answers = (nobody, stranger, blocked, suspended) => ({
  nobody,
  stranger,
  blocked,
  suspended,
});

const ANYONE = answers(OK, OK, OK, OK);
/** A suspended member keeps their own account and data. */
const OWN_ACCOUNT = answers(401, OK, OK, OK);
const OWN_RECORD = answers(401, 404, 404, OK);
const ANY_MEMBER = answers(401, OK, OK, 403);
const UNLESS_BLOCKED = answers(401, OK, 404, 403);
const HIDDEN_FROM_OTHERS = answers(401, 404, 404, 403);
const REFUSED_TO_OTHERS = answers(401, 403, 403, 403);
const NEEDS_A_SECRET = answers(403, 403, 403, 403);

/** Someone entitled to each route, and what the very same call gives to the others. */
const TABLE = {
  'GET /rules': [mutual, ANYONE],
  'POST /accounts': [mutual, ANYONE],
  'POST /sessions': [mutual, ANYONE],
  'DELETE /sessions/{id}': [mutual, ANYONE],
  'POST /password-resets': [mutual, ANYONE],
  'POST /password-resets/redeem': [mutual, NEEDS_A_SECRET],
  'GET /invite-codes/{code}': [mutual, answers(OK, OK, OK, 404)],

  'DELETE /sessions/current': [mutual, OWN_ACCOUNT],
  'GET /me': [mutual, OWN_ACCOUNT],
  'PATCH /me': [mutual, OWN_ACCOUNT],
  'DELETE /me': [mutual, OWN_ACCOUNT],
  'PATCH /me/signals': [mutual, OWN_ACCOUNT],
  'PUT /me/password': [mutual, OWN_ACCOUNT],
  'GET /me/export': [mutual, OWN_ACCOUNT],
  'PUT /me/photo': [mutual, OWN_ACCOUNT],
  'DELETE /me/photo': [mutual, OWN_ACCOUNT],
  'PUT /me/availability': [mutual, ANY_MEMBER],

  'GET /members': [mutual, ANY_MEMBER],
  'GET /members/{id}': [mutual, UNLESS_BLOCKED],
  'GET /members/{id}/photo': [mutual, answers(401, OK, 404, 404)],
  'GET /member-cards': [mutual, ANY_MEMBER],
  'GET /connections': [mutual, ANY_MEMBER],
  'DELETE /connections/{memberId}': [mutual, ANY_MEMBER],
  'GET /blocks': [mutual, ANY_MEMBER],
  // A former conversation lets a blocked member block and report in turn.
  'PUT /blocks/{memberId}': [mutual, ANY_MEMBER],
  'DELETE /blocks/{memberId}': [mutual, ANY_MEMBER],
  'POST /reports': [mutual, ANY_MEMBER],

  'GET /feed': [mutual, ANY_MEMBER],
  'GET /feed/progress': [mutual, ANY_MEMBER],
  'PUT /feed/progress': [mutual, ANY_MEMBER],
  'GET /mutes': [mutual, ANY_MEMBER],
  'PUT /mutes/{memberId}': [mutual, UNLESS_BLOCKED],
  'DELETE /mutes/{memberId}': [mutual, ANY_MEMBER],

  'POST /requests': [bystander, UNLESS_BLOCKED],
  'GET /requests/allowance': [mutual, ANY_MEMBER],
  'GET /requests/{id}': [author, HIDDEN_FROM_OTHERS],
  'POST /requests/{id}/accept': [asker, HIDDEN_FROM_OTHERS],
  'POST /requests/{id}/decline': [asker, HIDDEN_FROM_OTHERS],
  'POST /requests/{id}/withdraw': [author, HIDDEN_FROM_OTHERS],
  'GET /intros': [mutual, ANY_MEMBER],
  'POST /intros': [mutual, REFUSED_TO_OTHERS],
  'POST /intros/asks': [bystander, answers(401, 403, 404, 403)],
  'GET /intros/{id}': [mutual, HIDDEN_FROM_OTHERS],
  'POST /intros/{id}/propose': [mutual, HIDDEN_FROM_OTHERS],
  'POST /intros/{id}/accept': [party, HIDDEN_FROM_OTHERS],
  'POST /intros/{id}/decline': [party, HIDDEN_FROM_OTHERS],
  'POST /intros/{id}/withdraw': [mutual, HIDDEN_FROM_OTHERS],
  'GET /invites': [mutual, ANY_MEMBER],
  'POST /invites': [mutual, ANY_MEMBER],
  'DELETE /invites/{id}': [mutual, HIDDEN_FROM_OTHERS],

  'POST /chat-tokens': [mutual, REFUSED_TO_OTHERS],
  'GET /conversations': [mutual, ANY_MEMBER],
  'GET /conversations/unread': [mutual, ANY_MEMBER],
  'GET /conversations/{id}': [former, HIDDEN_FROM_OTHERS],
  'GET /conversations/{id}/messages': [former, HIDDEN_FROM_OTHERS],
  'PUT /conversations/{id}/read': [former, HIDDEN_FROM_OTHERS],

  'GET /notes': [mutual, OWN_ACCOUNT],
  'POST /notes': [mutual, ANY_MEMBER],
  'GET /notes/{id}': [mutual, OWN_RECORD],
  'PUT /notes/{id}': [mutual, HIDDEN_FROM_OTHERS],
  'DELETE /notes/{id}': [mutual, OWN_RECORD],

  'GET /events': [mutual, ANY_MEMBER],
  'POST /events': [mutual, ANY_MEMBER],
  'GET /events/{id}': [mutual, ANY_MEMBER],
  'GET /events/{id}/connections': [mutual, ANY_MEMBER],
  'PUT /events/{id}/rsvp': [mutual, ANY_MEMBER],
  'DELETE /events/{id}/rsvp': [mutual, ANY_MEMBER],
  'GET /me/rsvps': [mutual, ANY_MEMBER],
  'GET /me/event-submissions': [mutual, ANY_MEMBER],
  'POST /events/{id}/check-ins': [party, REFUSED_TO_OTHERS],
  'GET /events/{id}/guests': [party, REFUSED_TO_OTHERS],
  'GET /events/{id}/guests/{memberId}': [party, REFUSED_TO_OTHERS],
  'GET /events/{id}/room': [mutual, REFUSED_TO_OTHERS],

  'GET /billing/plans': [mutual, OWN_ACCOUNT],
  'GET /billing/entitlement': [mutual, OWN_ACCOUNT],
  'POST /billing/purchases': [author, ANY_MEMBER],
  'POST /drafts': [mutual, UNLESS_BLOCKED],
  'POST /drafts/refinements': [mutual, ANY_MEMBER],
  'GET /profile-views': [mutual, ANY_MEMBER],
  'POST /profile-views': [mutual, UNLESS_BLOCKED],

  'POST /admin/claim': [mutual, { ...NEEDS_A_SECRET, nobody: 401 }],
  'GET /admin/members': [curator, REFUSED_TO_OTHERS],
  'PUT /admin/members/{id}/suspension': [curator, REFUSED_TO_OTHERS],
  'DELETE /admin/members/{id}/suspension': [curator, REFUSED_TO_OTHERS],
  'POST /admin/members/{id}/premium': [curator, REFUSED_TO_OTHERS],
  'DELETE /admin/members/{id}/premium': [curator, REFUSED_TO_OTHERS],
  'PUT /admin/curators/{id}': [curator, REFUSED_TO_OTHERS],
  'DELETE /admin/curators/{id}': [curator, REFUSED_TO_OTHERS],
  'GET /admin/reports': [curator, REFUSED_TO_OTHERS],
  'PATCH /admin/reports/{id}': [curator, REFUSED_TO_OTHERS],
  'GET /admin/log': [curator, REFUSED_TO_OTHERS],
  'GET /admin/events': [curator, REFUSED_TO_OTHERS],
  'POST /admin/events': [curator, REFUSED_TO_OTHERS],
  'GET /admin/events/{id}': [curator, REFUSED_TO_OTHERS],
  'PATCH /admin/events/{id}': [curator, REFUSED_TO_OTHERS],
};

async function answerTo(person, call) {
  const { status } = await attempt(person, call);
  return status < 300 ? OK : status;
}

/** The entitled member is the one suspended, so nothing but the suspension stands in the way. */
async function answerWhenSuspended(person, call) {
  const { db, now } = community.platform.read();
  await db.update(members).set({ suspendedAt: now }).where(eq(members.id, person.id));
  return answerTo(person, call).finally(restore);
}

it('has a row for every route', () => {
  expect(Object.keys(TABLE).sort()).toEqual(routes.toSorted());
});

it.each(Object.entries(TABLE))('%s answers each caller as stated', async (route, row) => {
  const [entitled, expected] = row;
  const samples = samplesFor(entitled);
  const call = OUT_OF_REACH.includes(route)
    ? callsTo(route, samples)[0]
    : await firstSuccess(entitled, route, samples);
  expect(call, 'a call that succeeds for the entitled member').toBeDefined();

  expect({
    nobody: await answerTo(community.nobody, call),
    stranger: await answerTo(stranger, call),
    blocked: await answerTo(blocked, call),
    suspended: await answerWhenSuspended(entitled, call),
  }).toEqual(expected);
});
