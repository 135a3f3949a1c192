import * as z from 'zod';

import { byId, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import { memberCard, memberFace } from './members';
import { searchField } from './search';
import { signalKind } from './signals';

const memberSearch = pageQuery.extend({
  q: searchField.optional().describe('Word beginnings, in a name, a headline or a signal.'),
  kind: signalKind.optional().describe('Looks in this signal alone.'),
});
export type MemberSearch = z.infer<typeof memberSearch>;

const directorySearch = memberSearch.extend({
  available: z
    .stringbool({ error: 'The “available” filter must be true or false.' })
    .optional()
    .describe('With "true", only members who have Networking Mode on.'),
});
export type DirectorySearch = z.infer<typeof directorySearch>;

const connectionSearch = memberSearch.extend({
  sharesWith: recordId
    .optional()
    .describe('Only those whose signals share a word with this member’s.'),
  sharedSignal: signalKind.optional().describe('Compares with this one of their signals alone.'),
});
export type ConnectionSearch = z.infer<typeof connectionSearch>;

/** In the order in which they are listed. */
export const DIRECTORY_SECTIONS = ['premium', 'standard'] as const;
export const directorySection = z.enum(DIRECTORY_SECTIONS);
export type DirectorySection = z.infer<typeof directorySection>;

export const directoryEntry = memberCard.extend({ section: directorySection });
export type DirectoryEntry = z.infer<typeof directoryEntry>;

export const relationship = z.enum(['self', 'connected', 'requestSent', 'requestReceived', 'none']);
export type Relationship = z.infer<typeof relationship>;

export const memberProfile = memberCard.extend({
  relationship,
  request: z
    .object({ id: recordId, message: z.string() })
    .nullable()
    .describe('The pending request between the two, whichever of them sent it.'),
  intro: z
    .object({ id: recordId, introducerId: recordId, proposed: z.boolean() })
    .nullable()
    .describe('An open intro of the two, or my own ask for one.'),
  mutuals: z.array(memberFace).describe('Connections of both, in alphabetical order.'),
  conversationId: recordId.nullable().describe('Set while the two are connected.'),
});
export type MemberProfile = z.infer<typeof memberProfile>;

export const directoryApi = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'The Directory: Premium members, then the rest, each in alphabetical order',
    access: 'member',
    query: directorySearch,
    reply: pageOf(directoryEntry),
    refreshOn: ['me', 'member', 'connection'],
  }),
  profile: endpoint({
    method: 'GET',
    path: '/members/:id',
    summary: 'A member’s profile, and how I stand with them',
    access: 'member',
    params: byId,
    reply: memberProfile,
    refreshOn: ['me', 'member', 'connection', 'request', 'intro'],
  }),
  connections: endpoint({
    method: 'GET',
    path: '/connections',
    summary: 'My connections, in alphabetical order',
    access: 'member',
    query: connectionSearch,
    reply: pageOf(memberCard),
    refreshOn: ['member', 'connection'],
  }),
};
