import { type Invite, type InviteDetails, invitesApi } from '@intro-network/contracts/invites';
import { getLocales } from 'expo-localization';

import { refresh } from '@core/api/cache';
import { callApi } from '@core/api/http';
import { shareLink } from '@core/device/shareLink';
import { confirm } from '@shared/kit/confirm';
import { showDone, showRefusal } from '@shared/kit/toasts';

import { WORDS } from '../wording';

const refreshInvites = () => void refresh(['invite']);

/** Never queued: the link is needed now. */
export const createInvite = (details: InviteDetails) =>
  callApi(invitesApi.create, { body: { ...details, region: getLocales()[0].regionCode } }).finally(
    refreshInvites,
  );

export async function passOn({ link, note }: Pick<Invite, 'link' | 'note'>, myName: string) {
  const outcome = await shareLink([note, WORDS.message(myName)].join('\n\n').trim(), link);
  if (outcome === 'copied') showDone(WORDS.copied);
  if (outcome === 'failed') showRefusal(WORDS.notCopied);
}

export async function askToRevoke({ id, contact }: Invite) {
  const agreed = await confirm({
    title: WORDS.revokeTitle,
    message: WORDS.revokeMessage(contact),
    action: WORDS.revokeAction,
    danger: true,
  });
  if (!agreed) return;
  await callApi(invitesApi.revoke, { params: { id } }).finally(refreshInvites);
  showDone(WORDS.revoked);
}
