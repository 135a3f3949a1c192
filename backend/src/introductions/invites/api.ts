import { invitesApi } from '@intro-network/contracts/invites';

import type { Platform } from '../../platform/platform';
import { forgetUnusedInvites, inviteContact, listInvites, revokeInvite } from './inviting';
import { forgetInvitesUsedBy, previewInvite, spendCode, welcomeInvited } from './joining';

export function mountInvites({ serve, on, addChore, origin }: Platform) {
  serve(invitesApi.list, reading => listInvites(reading, origin()));
  serve(invitesApi.create, (work, { body }) => inviteContact(work, body, origin()));
  serve(invitesApi.revoke, (work, { params }) => revokeInvite(work, params.id));
  serve(invitesApi.preview, (reading, { params }) => previewInvite(reading, params.code));

  on('inviteCodeGiven', (work, { memberId, code }) => spendCode(work, memberId, code));
  on('profileCompleted', (work, { memberId }) => welcomeInvited(work, memberId));
  on('memberLeaving', (work, { memberId }) => forgetInvitesUsedBy(work, memberId));
  addChore(forgetUnusedInvites);
}
