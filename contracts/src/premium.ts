import * as z from 'zod';

import { byMemberId, done, instant, pageOf, pageQuery } from './common';
import { endpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { memberCard } from './members';
import { signalKind } from './signals';
import { textField } from './text';

export const planId = z.enum(['monthly', 'annual'], {
  error: 'The plan must be "monthly" or "annual".',
});
export type PlanId = z.infer<typeof planId>;

const plan = z.object({
  id: planId,
  days: z.int(),
  priceInCents: z.int(),
  currency: z.string().describe('An ISO 4217 code.'),
});
export type Plan = z.infer<typeof plan>;

export const drafterKind = z
  .enum(['model', 'builtIn'])
  .describe('The operator’s language model, or the built-in rules.');
export type DrafterKind = z.infer<typeof drafterKind>;

const offer = z.object({
  store: z.enum(['sandbox', 'off']).describe('The sandbox grants Premium and charges nothing.'),
  plans: z.array(plan).describe('Empty while the store is off.'),
  trialDays: z.int().nullable().describe('Set while I can still take the free trial.'),
  drafter: drafterKind,
});
export type Offer = z.infer<typeof offer>;

const entitlement = z.object({
  active: z.boolean(),
  source: z.enum([...planId.options, 'trial', 'granted']).nullable(),
  endsAt: instant.nullable(),
});
export type Entitlement = z.infer<typeof entitlement>;

const purchase = z.object({
  planId,
  trial: z.boolean().optional().describe('Takes the free trial instead of paying.'),
});
export type Purchase = z.infer<typeof purchase>;

export const billingApi = {
  plans: endpoint({
    method: 'GET',
    path: '/billing/plans',
    summary: 'What Premium costs on this server',
    access: 'account',
    reply: offer,
    refreshOn: ['me'],
  }),
  entitlement: endpoint({
    method: 'GET',
    path: '/billing/entitlement',
    summary: 'My Premium entitlement, ended or not',
    access: 'account',
    reply: entitlement,
    refreshOn: ['me'],
  }),
  purchase: endpoint({
    method: 'POST',
    path: '/billing/purchases',
    summary: 'Buy a plan, or start the trial, in the sandbox',
    access: 'member',
    body: purchase,
    reply: entitlement,
    creates: true,
  }),
};

/** A signal that is too long to save can still be refined into one that fits. */
const REFINABLE_LENGTH = 3 * TEXT_LIMITS.signal;

const roughSignal = z.object({
  kind: signalKind,
  text: textField('The signal', REFINABLE_LENGTH, { whenEmpty: 'Write a few words first.' }),
});
export type RoughSignal = z.infer<typeof roughSignal>;

const draft = z.object({
  text: z.string(),
  drafter: drafterKind,
  leftToday: z.int().describe('Drafts and refinements left until midnight UTC.'),
});
export type Draft = z.infer<typeof draft>;

// Both are `secret`: a draft quotes signals, so it is not stored for replays.
export const draftsApi = {
  message: endpoint({
    method: 'POST',
    path: '/drafts',
    summary: 'Draft a request to a member, or a first message to a connection. Nothing is sent',
    access: 'premium',
    body: byMemberId,
    reply: draft,
    secret: true,
  }),
  refine: endpoint({
    method: 'POST',
    path: '/drafts/refinements',
    summary: 'Suggest tighter wording for a signal. Nothing is saved',
    access: 'premium',
    body: roughSignal,
    reply: draft,
    secret: true,
  }),
};

const profileViewer = memberCard.extend({ viewedAt: instant });
export type ProfileViewer = z.infer<typeof profileViewer>;

export const profileViewsApi = {
  record: endpoint({
    method: 'POST',
    path: '/profile-views',
    summary: 'Say that I opened a member’s profile',
    access: 'member',
    body: byMemberId,
    reply: done,
  }),
  list: endpoint({
    method: 'GET',
    path: '/profile-views',
    summary: 'Who viewed my profile: each member once, newest first',
    access: 'premium',
    query: pageQuery,
    reply: pageOf(profileViewer),
    refreshOn: ['member', 'connection'],
  }),
};
