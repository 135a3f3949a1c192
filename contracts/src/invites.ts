import * as z from 'zod';

import { byId, done, instant, pageOf, recordId } from './common';
import { endpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { storableString, textField } from './text';

/** An invite's link is the server's address, this path and the code. */
export const JOIN_PATH = 'join';

const CONTACT_LENGTH = 320;

export const inviteDetails = z.object({
  contact: textField('The contact', CONTACT_LENGTH, {
    whenEmpty: 'Enter an e-mail address or a phone number.',
    oneLine: true,
  }),
  note: textField('Your note', TEXT_LIMITS.inviteNote).default(''),
  region: storableString('The region')
    .max(3, 'The region must be a country code, such as GB.')
    .toUpperCase()
    .nullish()
    .describe('The country of a phone number that is typed without its country code.'),
});
export type InviteDetails = z.infer<typeof inviteDetails>;

export const invite = z.object({
  id: recordId,
  contact: z.string().describe('An e-mail address, or a phone number in international form.'),
  note: z.string(),
  code: z.string(),
  link: z.string(),
  createdAt: instant,
  expiresAt: instant,
});
export type Invite = z.infer<typeof invite>;

const byCode = z.object({ code: storableString('The invite code').max(64) });

export const invitesApi = {
  list: endpoint({
    method: 'GET',
    path: '/invites',
    summary: 'My open invites, newest first',
    access: 'member',
    reply: pageOf(invite),
    refreshOn: ['invite'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/invites',
    summary: 'Invite someone. A contact with an open invite gets the same one again.',
    access: 'member',
    body: inviteDetails,
    reply: invite.pick({ id: true, code: true, link: true }).extend({ alreadyOpen: z.boolean() }),
    creates: true,
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke one of my open invites',
    access: 'member',
    params: byId,
    reply: done,
  }),
  preview: endpoint({
    method: 'GET',
    path: '/invite-codes/:code',
    summary: 'Who vouches with this code. A used, revoked, expired or unknown one gets 404.',
    access: 'anyone',
    params: byCode,
    reply: z.object({ inviterName: z.string() }),
  }),
};
