import * as z from 'zod';

import { byId, instant, recordId } from './common';
import { endpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { memberCard } from './members';
import { textField } from './text';

export const requestStatus = z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'expired']);
export type RequestStatus = z.infer<typeof requestStatus>;

export const requestWords = z.object({
  message: textField('Your message', TEXT_LIMITS.requestMessage).default(''),
});

export const newRequest = requestWords.extend({ toId: recordId });
export type NewRequest = z.infer<typeof newRequest>;

/** A connect request as its sender or its recipient sees it. */
export const connectRequest = z.object({
  kind: z.literal('request'),
  id: recordId,
  status: requestStatus,
  incoming: z.boolean(),
  member: memberCard.describe('The other person.'),
  message: z.string(),
  fromInvite: z.boolean().describe('Made for the sender when their invite was taken up.'),
  at: instant,
  expiresAt: instant,
});
export type ConnectRequest = z.infer<typeof connectRequest>;

export const requestOutcome = z.object({
  id: recordId,
  status: requestStatus,
  conversationId: recordId.nullable().describe('Set when this call connected the two.'),
});
export type RequestOutcome = z.infer<typeof requestOutcome>;

export const requestAllowance = z.object({
  remaining: z.int().nullable().describe('Requests left of the weekly ten. Null with Premium.'),
  renewsAt: instant.nullable().describe('With none left, when the next one is free.'),
  waitUntil: instant.nullable().describe('When `toId`, having declined me, can be asked again.'),
});
export type RequestAllowance = z.infer<typeof requestAllowance>;

const answer = (verb: string, summary: string) =>
  endpoint({
    method: 'POST',
    path: `/requests/:id/${verb}`,
    summary,
    access: 'member',
    params: byId,
    reply: requestOutcome,
  });

export const requestsApi = {
  send: endpoint({
    method: 'POST',
    path: '/requests',
    summary: 'Ask to connect. If they asked first, the 409 `crossed` has their request’s id',
    access: 'member',
    body: newRequest,
    reply: requestOutcome,
    creates: true,
  }),
  allowance: endpoint({
    method: 'GET',
    path: '/requests/allowance',
    summary: 'Whether I can send a request now',
    access: 'member',
    query: z.object({ toId: recordId.optional() }),
    reply: requestAllowance,
    refreshOn: ['request', 'me'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/requests/:id',
    summary: 'A request that I sent or received',
    access: 'member',
    params: byId,
    reply: connectRequest,
    refreshOn: ['request', 'member', 'connection'],
  }),
  accept: answer('accept', 'Accept a request, which connects us'),
  decline: answer('decline', 'Decline a request'),
  withdraw: answer('withdraw', 'Withdraw my request'),
};
