import * as z from 'zod';

import { byId, instant, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { memberCard } from './members';
import { connectRequest } from './requests';
import { textField } from './text';

/** All that anyone is told of an intro that was declined, withdrawn or left to expire. */
export const INTRO_ENDED = 'This introduction didn’t go ahead.';

export const introStatus = z
  .enum([
    'requested',
    'declinedByIntroducer',
    'proposed',
    'connected',
    'declined',
    'withdrawn',
    'expired',
  ])
  .describe(
    'It stays `proposed` until both accept. `declined` covers every early end of a proposed intro, except to the member who withdrew it.',
  );
export type IntroStatus = z.infer<typeof introStatus>;

export const introWords = z.object({
  reason: textField('The reason', TEXT_LIMITS.introReason).default(''),
});

export const newIntro = introWords.extend({ personAId: recordId, personBId: recordId });
export type NewIntro = z.infer<typeof newIntro>;

export const askWords = z.object({
  message: textField('Your note', TEXT_LIMITS.introReason, {
    whenEmpty: 'Say why you would like to meet.',
  }),
});

export const newAsk = askWords.extend({ introducerId: recordId, personId: recordId });
export type NewAsk = z.infer<typeof newAsk>;

const introState = z.object({
  id: recordId,
  status: introStatus,
  myAnswer: z.literal('accepted').nullable().describe('A party’s own answer to an open intro.'),
});

export const introOutcome = introState.extend({
  conversationId: recordId.nullable().describe('Set when this call connected the two.'),
});
export type IntroOutcome = z.infer<typeof introOutcome>;

/** An intro as one of its three people sees it. */
export const intro = introState.extend({
  kind: z.literal('intro'),
  role: z.enum(['introducer', 'personA', 'personB']),
  introducer: memberCard,
  personA: memberCard,
  personB: memberCard,
  askMessage: z
    .string()
    .nullable()
    .describe('Set when person A asked for the intro, and only for them and the introducer.'),
  reason: z.string(),
  proposed: z.boolean().describe('Whether it was ever put to both people.'),
  at: instant.describe('When it was proposed or, until then, asked for.'),
  expiresAt: instant,
});
export type Intro = z.infer<typeof intro>;

export const introSection = z
  .enum(['awaiting', 'requests', 'asks', 'intros', 'sent'], {
    error: 'The section must be awaiting, requests, asks, intros or sent.',
  })
  .describe('`awaiting` gathers whatever in the next three needs my answer.');
export type IntroSection = z.infer<typeof introSection>;

export const sectionQuery = pageQuery.extend({ section: introSection.default('awaiting') });
export type SectionQuery = z.infer<typeof sectionQuery>;

export const sectionItem = z.discriminatedUnion('kind', [connectRequest, intro]);
export type SectionItem = z.infer<typeof sectionItem>;

const onIntro = { method: 'POST', access: 'member', params: byId, reply: introOutcome } as const;

export const introsApi = {
  list: endpoint({
    method: 'GET',
    path: '/intros',
    summary: 'One section of my requests and intros, newest first',
    access: 'member',
    query: sectionQuery,
    reply: pageOf(sectionItem),
    refreshOn: ['request', 'intro', 'member', 'connection'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/intros/:id',
    summary: 'An intro that I am part of',
    access: 'member',
    params: byId,
    reply: intro,
    refreshOn: ['intro', 'member', 'connection'],
  }),
  make: endpoint({
    method: 'POST',
    path: '/intros',
    summary: 'Introduce two of my connections',
    access: 'member',
    body: newIntro,
    reply: introOutcome,
    creates: true,
  }),
  ask: endpoint({
    method: 'POST',
    path: '/intros/asks',
    summary: 'Ask a mutual connection to introduce me',
    access: 'member',
    body: newAsk,
    reply: introOutcome,
    creates: true,
  }),
  propose: endpoint({
    ...onIntro,
    path: '/intros/:id/propose',
    summary: 'Make the intro that I was asked for',
    body: introWords,
  }),
  accept: endpoint({
    ...onIntro,
    path: '/intros/:id/accept',
    summary: 'Accept an intro. The two connect once both have',
  }),
  decline: endpoint({
    ...onIntro,
    path: '/intros/:id/decline',
    summary: 'Decline an intro, or an ask to make one',
  }),
  withdraw: endpoint({
    ...onIntro,
    path: '/intros/:id/withdraw',
    summary: 'Withdraw an intro that I made or asked for',
  }),
};
