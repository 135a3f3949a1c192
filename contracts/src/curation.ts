import * as z from 'zod';

import { byId, done, instant, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import { searchField } from './search';
import { storableString } from './text';

export const PREMIUM_GRANT_MAX_DAYS = 3660;

/** The name is empty until the member has written one. */
const named = z.object({ id: recordId, name: z.string() });

/** What a curator sees of a member. It holds no e-mail address, signal or note. */
export const memberStanding = named.extend({
  headline: z.string(),
  joinedAt: instant,
  profileComplete: z.boolean(),
  suspended: z.boolean(),
  isCurator: z.boolean(),
  premiumUntil: instant.nullable().describe('Set only while the member is Premium.'),
});
export type MemberStanding = z.infer<typeof memberStanding>;

const standingFilter = z.enum(['curators', 'suspended', 'premium'], {
  error: 'The filter must be "curators", "suspended" or "premium".',
});

export const standingQuery = pageQuery.extend({
  q: searchField.optional(),
  only: standingFilter.optional(),
});
export type StandingQuery = z.infer<typeof standingQuery>;

export const reportStatus = z.enum(['open', 'resolved', 'dismissed'], {
  error: 'The status must be "open", "resolved" or "dismissed".',
});
export type ReportProgress = z.infer<typeof reportStatus>;

export const reportForReview = z.object({
  id: recordId,
  about: z.enum(['member', 'signal', 'message']),
  status: reportStatus,
  reason: z.string(),
  excerpt: z.string().nullable().describe('The reported words, as the reporter saw them.'),
  reporter: named.nullable().describe('Null once their account is deleted.'),
  subject: named
    .extend({ suspended: z.boolean() })
    .nullable()
    .describe('Null once their account is deleted.'),
  createdAt: instant,
});
export type ReportForReview = z.infer<typeof reportForReview>;

/** The words for each logged action on members and reports, to follow the curator's name. */
export const CURATOR_ACTIONS = {
  'curator.claimed': 'claimed the first curator role',
  'curator.added': 'added a curator',
  'curator.removed': 'removed a curator',
  'member.suspended': 'suspended a member',
  'member.reinstated': 'reinstated a member',
  'premium.granted': 'granted Premium',
  'premium.ended': 'ended Premium',
  'report.resolved': 'resolved a report',
  'report.dismissed': 'dismissed a report',
  'report.reopened': 'reopened a report',
} as const;

export const loggedAction = z.object({
  id: recordId,
  at: instant,
  action: z.string().describe('Such as "member.suspended" or "event.approved".'),
  curator: named.nullable().describe('Null once their account is deleted.'),
  member: named.nullable().describe('The member it was done to, if any.'),
  recordId: recordId.nullable().describe('The event or report it was done to, if any.'),
  eventTitle: z.string().nullable(),
});
export type LoggedAction = z.infer<typeof loggedAction>;

const daysRule = { error: `Give a whole number of days from 1 to ${PREMIUM_GRANT_MAX_DAYS}.` };
export const premiumGrant = z.object({
  days: z
    .int(daysRule)
    .min(1, daysRule)
    .max(PREMIUM_GRANT_MAX_DAYS, daysRule)
    .describe('Added to any Premium time that the member has left.'),
});

const onMember = { access: 'curator', params: byId, reply: done } as const;

export const curationApi = {
  claim: endpoint({
    method: 'POST',
    path: '/admin/claim',
    summary: 'Become the first curator, with the code from the link printed at start',
    access: 'account',
    body: z.object({ code: storableString('The code').trim().max(200) }),
    reply: done,
    secret: true,
  }),
  members: endpoint({
    method: 'GET',
    path: '/admin/members',
    summary: 'Find members by name or headline, in alphabetical order',
    access: 'curator',
    query: standingQuery,
    reply: pageOf(memberStanding),
  }),
  suspend: endpoint({
    ...onMember,
    method: 'PUT',
    path: '/admin/members/:id/suspension',
    summary: 'Suspend a member',
  }),
  reinstate: endpoint({
    ...onMember,
    method: 'DELETE',
    path: '/admin/members/:id/suspension',
    summary: 'Lift a suspension',
  }),
  grantPremium: endpoint({
    ...onMember,
    method: 'POST',
    path: '/admin/members/:id/premium',
    summary: 'Grant Premium for a number of days',
    body: premiumGrant,
  }),
  endPremium: endpoint({
    ...onMember,
    method: 'DELETE',
    path: '/admin/members/:id/premium',
    summary: 'End a member’s Premium now',
  }),
  addCurator: endpoint({
    ...onMember,
    method: 'PUT',
    path: '/admin/curators/:id',
    summary: 'Make a member a curator',
  }),
  removeCurator: endpoint({
    ...onMember,
    method: 'DELETE',
    path: '/admin/curators/:id',
    summary: 'Remove a curator, unless they are the last',
  }),
  reports: endpoint({
    method: 'GET',
    path: '/admin/reports',
    summary: 'Reports with one status, newest first, but for those about me',
    access: 'curator',
    query: pageQuery.extend({ status: reportStatus.default('open') }),
    reply: pageOf(reportForReview),
  }),
  settleReport: endpoint({
    method: 'PATCH',
    path: '/admin/reports/:id',
    summary: 'Resolve, dismiss or reopen a report',
    access: 'curator',
    params: byId,
    body: z.object({ status: reportStatus }),
    reply: z.object({ id: recordId, status: reportStatus }),
  }),
  log: endpoint({
    method: 'GET',
    path: '/admin/log',
    summary: 'What curators have done, newest first',
    access: 'curator',
    query: pageQuery,
    reply: pageOf(loggedAction),
  }),
};
