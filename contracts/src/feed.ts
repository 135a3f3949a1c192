import * as z from 'zod';

import { byMemberId, done, instant, pageOf, pageQuery } from './common';
import { endpoint } from './endpoint';
import { memberCard, memberFace } from './members';
import { SIGNAL_KINDS, signalSet } from './signals';

const positionRule = { error: 'A position must be a whole number, 0 or more.' };

/** A place in the feed. A later save always has a higher one, and 0 is before every entry. */
export const feedPosition = z.int(positionRule).min(0, positionRule);

export const feedEntry = z.object({
  id: z.string(),
  position: feedPosition,
  at: instant,
  author: memberCard.omit({ signals: true }),
  signals: signalSet.describe('The signals of that save that have not been rewritten since.'),
});
export type FeedEntry = z.infer<typeof feedEntry>;

export const feedPage = pageOf(feedEntry).extend({
  previousCursor: z.string().nullable().describe('Leads to the newer entries above this page.'),
});
export type FeedPage = z.infer<typeof feedPage>;

const feedFilter = z.object({
  kind: z
    .enum(SIGNAL_KINDS, { error: 'The kind must be "workingOn", "needNow" or "openTo".' })
    .optional(),
});

export const feedQuery = pageQuery.extend(feedFilter.shape).extend({
  from: z.coerce
    .number<number>(positionRule)
    .pipe(feedPosition)
    .optional()
    .describe('Without a cursor, starts at this position and not at the top.'),
});
export type FeedQuery = z.infer<typeof feedQuery>;

export const feedProgress = z.object({
  seen: feedPosition.describe('Where the “You’re caught up” line stands.'),
  newest: feedPosition.describe('The newest entry in my feed, or 0 when it is empty.'),
  lastConnectedAt: instant
    .nullable()
    .describe('When I last made a connection, whose entries may stand anywhere in the feed.'),
});
export type FeedProgress = z.infer<typeof feedProgress>;

export const mutedMember = memberFace.extend({ headline: z.string() });
export type MutedMember = z.infer<typeof mutedMember>;

export const feedApi = {
  /** It has no `refreshOn`: rows stay as they are until the reader asks for what is new. */
  read: endpoint({
    method: 'GET',
    path: '/feed',
    summary: 'My connections’ signal updates, newest first',
    access: 'member',
    query: feedQuery,
    reply: feedPage,
  }),
  progress: endpoint({
    method: 'GET',
    path: '/feed/progress',
    summary: 'How far I have read, and how far the feed goes',
    access: 'member',
    query: feedFilter,
    reply: feedProgress,
    refreshOn: ['feed', 'mute', 'connection'],
  }),
  markSeen: endpoint({
    method: 'PUT',
    path: '/feed/progress',
    summary: 'Move my caught-up line forward. It never moves back',
    access: 'member',
    body: feedProgress.pick({ seen: true }),
    reply: feedProgress.pick({ seen: true }),
  }),
};

export const mutesApi = {
  list: endpoint({
    method: 'GET',
    path: '/mutes',
    summary: 'The members whom I have muted, alphabetically',
    access: 'member',
    query: pageQuery,
    reply: pageOf(mutedMember),
    refreshOn: ['mute', 'connection'],
  }),
  mute: endpoint({
    method: 'PUT',
    path: '/mutes/:memberId',
    summary: 'Leave a member’s updates out of my feed. They cannot tell',
    access: 'member',
    params: byMemberId,
    reply: done,
  }),
  unmute: endpoint({
    method: 'DELETE',
    path: '/mutes/:memberId',
    summary: 'Bring a member’s updates back',
    access: 'member',
    params: byMemberId,
    reply: done,
  }),
};
