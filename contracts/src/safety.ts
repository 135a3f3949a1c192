import * as z from 'zod';

import { byMemberId, done, instant, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { signalKind } from './signals';
import { textField } from './text';

export const REPORTS_PER_DAY = 20;

export const reportReason = z.object({
  reason: textField('The reason', TEXT_LIMITS.reportReason, {
    whenEmpty: 'Say what is wrong, so that a curator can act on it.',
  }),
});

export const newReport = z.discriminatedUnion(
  'about',
  [
    reportReason.extend({ about: z.literal('member'), memberId: recordId }),
    reportReason.extend({ about: z.literal('signal'), memberId: recordId, kind: signalKind }),
    reportReason.extend({ about: z.literal('message'), messageId: recordId }),
  ],
  { error: 'A report is about a "member", a "signal" or a "message".' },
);
export type NewReport = z.infer<typeof newReport>;

export const blockedMember = z.object({ id: recordId, name: z.string(), blockedAt: instant });
export type BlockedMember = z.infer<typeof blockedMember>;

export const safetyApi = {
  disconnect: endpoint({
    method: 'DELETE',
    path: '/connections/:memberId',
    summary: 'End a connection. The conversation becomes read-only',
    access: 'member',
    params: byMemberId,
    reply: done,
  }),
  block: endpoint({
    method: 'PUT',
    path: '/blocks/:memberId',
    summary: 'Block a member, hiding each of us from the other',
    access: 'member',
    params: byMemberId,
    reply: done,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:memberId',
    summary: 'Lift my block. It does not restore a connection',
    access: 'member',
    params: byMemberId,
    reply: done,
  }),
  blocked: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'The members I have blocked, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(blockedMember),
    refreshOn: ['connection'],
  }),
  report: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a member, a signal or a message to the curators',
    access: 'member',
    body: newReport,
    reply: z.object({ id: recordId }),
    creates: true,
  }),
};
