import * as z from 'zod';

import { byId, byMemberId, done, instant, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import type { Problem } from './errors';
import { TEXT_LIMITS } from './limits';
import { memberCard, memberFace } from './members';
import { storableString, textField } from './text';

/** How long a chat token can open a socket. */
export const CHAT_TOKEN_MINUTES = 5;
export const SENDS_PER_MINUTE = 1200;

const seqRule = { error: 'A message number must be a whole number, 0 or more.' };

/** A message's place in its conversation. It counts from 1 with no gaps; 0 is before the first. */
export const messageSeq = z.int32(seqRule).min(0, seqRule);

export const chatMessage = z.object({
  id: recordId,
  conversationId: recordId,
  seq: messageSeq,
  senderId: recordId.nullable().describe('Null once the sender’s account is deleted.'),
  clientId: z.string(),
  text: z.string(),
  sentAt: instant,
});
export type ChatMessage = z.infer<typeof chatMessage>;

export const messageText = textField('Your message', TEXT_LIMITS.message, {
  whenEmpty: 'Write a message first.',
});

const clientIdRule = { error: 'The clientId must be 1 to 100 characters.' };

export const outgoingMessage = z.object(
  {
    conversationId: recordId,
    text: messageText,
    /** Sending again with the same one never makes a second message. */
    clientId: storableString('The clientId').min(1, clientIdRule).max(100, clientIdRule).optional(),
  },
  { error: 'Send an object with conversationId, text and clientId.' },
);
export type OutgoingMessage = z.infer<typeof outgoingMessage>;

export type SendAnswer = { message: ChatMessage } | { error: Problem };

/** The default Socket.IO namespace, entered with `auth: { token }`, a chat token. */
export interface ChatClientEvents {
  'message:send': (outgoing: OutgoingMessage, acknowledge: (answer: SendAnswer) => void) => void;
}

export interface ChatServerEvents {
  'message:new': (message: ChatMessage) => void;
}

const conversationBasics = z.object({
  id: recordId,
  youBlocked: z.boolean().describe('Whether the viewer has blocked the other member.'),
  readOnly: z.boolean().describe('The pair is no longer connected, or the other is hidden.'),
  lastSeq: messageSeq,
  unread: z.boolean(),
});

const HIDDEN_OTHER = 'Null when their account is deleted or hidden from the viewer.';

export const conversationSummary = conversationBasics.extend({
  other: memberFace.nullable().describe(HIDDEN_OTHER),
  activeAt: instant.describe('When it opened, or when its last message was sent.'),
  lastLine: z
    .object({ text: z.string().describe('The start of the last message.'), mine: z.boolean() })
    .nullable(),
});
export type ChatListing = z.infer<typeof conversationSummary>;

export const conversationDetails = conversationBasics.extend({
  other: memberCard.nullable().describe(HIDDEN_OTHER),
  intro: z.object({ introducer: memberFace, reason: z.string() }).nullable(),
});
export type ConversationDetails = z.infer<typeof conversationDetails>;

const seqInQuery = z.coerce.number<number>(seqRule).pipe(messageSeq).optional();

export const historyQuery = pageQuery
  .extend({
    before: seqInQuery.describe('Gives the messages before this number, newest first.'),
    after: seqInQuery.describe('Gives the messages after this number, oldest first.'),
  })
  .refine(({ before, after }) => before === undefined || after === undefined, {
    error: 'Give before or after, not both.',
  });
export type HistoryQuery = z.infer<typeof historyQuery>;

export const chatApi = {
  token: endpoint({
    method: 'POST',
    path: '/chat-tokens',
    summary: 'A short-lived token for my conversation with one connection',
    access: 'member',
    body: byMemberId,
    reply: z.object({ token: z.string(), conversationId: recordId, expiresAt: instant }),
    creates: true,
    secret: true,
  }),
  list: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'My conversations, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(conversationSummary),
    refreshOn: ['conversation', 'connection', 'member'],
  }),
  unread: endpoint({
    method: 'GET',
    path: '/conversations/unread',
    summary: 'Whether any of my conversations has an unread message',
    access: 'member',
    reply: z.object({ unread: z.boolean() }),
    refreshOn: ['conversation'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation, by its id or by the other member’s',
    access: 'member',
    params: byId,
    reply: conversationDetails,
    refreshOn: ['conversation', 'connection', 'member'],
  }),
  history: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'A conversation’s messages, newest first',
    access: 'member',
    params: byId,
    query: historyQuery,
    reply: pageOf(chatMessage),
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/conversations/:id/read',
    summary: 'Mark a conversation as read, up to one message',
    access: 'member',
    params: byId,
    body: z.object({ seq: messageSeq }),
    reply: done,
  }),
};
