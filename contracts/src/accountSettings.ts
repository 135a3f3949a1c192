import * as z from 'zod';

import { admission, currentPassword, emailAddress, newPassword } from './accounts';
import { done, instant } from './common';
import { endpoint } from './endpoint';
import { ownProfile } from './members';
import { storableString } from './text';

export const RESET_LINK_HOURS = { byEmail: 1, byOperator: 24 } as const;

export const passwordChange = z.object({ currentPassword, newPassword });
export const resetRequest = z.object({ email: emailAddress });
export const passwordChoice = z.object({ password: newPassword });
export const passwordProof = z.object({ password: currentPassword });

const records = z.array(z.record(z.string(), z.unknown()));

export const dataExport = z.object({
  exportedAt: instant,
  profile: ownProfile,
  photoBase64: z.string().nullable(),
  connections: records,
  blocked: records,
  muted: records,
  requestsSent: records,
  introsAskedFor: records,
  introsMade: records,
  messagesSent: records,
  notes: records,
  invites: records,
  rsvps: records,
  eventsSubmitted: records,
  profilesViewed: records,
  reportsMade: records,
});
export type DataExport = z.infer<typeof dataExport>;

export const rulesSection = z.object({
  heading: z.string().nullable(),
  paragraphs: z.array(z.string()),
});
export type RulesSection = z.infer<typeof rulesSection>;

export const accountSettingsApi = {
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change my password, signing out my other devices',
    access: 'account',
    body: passwordChange,
    reply: done,
    secret: true,
  }),
  requestReset: endpoint({
    method: 'POST',
    path: '/password-resets',
    summary: 'Ask for a reset link. The answer is the same for an address with no account',
    access: 'anyone',
    body: resetRequest,
    reply: z.object({
      linkFrom: z
        .enum(['email', 'operator'])
        .describe('"operator" when this server sends no e-mail, and its operator issues links.'),
    }),
    secret: true,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/password-resets/redeem',
    summary: 'Set a password with a reset link’s token, ending every earlier sign-in',
    access: 'anyone',
    body: passwordChoice.extend({ token: storableString('The reset token').trim().max(200) }),
    reply: admission,
    secret: true,
  }),
  exportData: endpoint({
    method: 'GET',
    path: '/me/export',
    summary: 'Everything I have written or chosen, as JSON',
    access: 'account',
    reply: dataExport,
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account for good',
    access: 'account',
    body: passwordProof,
    reply: done,
    secret: true,
  }),
  rules: endpoint({
    method: 'GET',
    path: '/rules',
    summary: 'The community rules and privacy page',
    access: 'anyone',
    reply: z.object({ sections: z.array(rulesSection) }),
  }),
};
