import { INVITE_LIFE_DAYS, OPEN_INVITES } from '@intro-network/contracts/limits';

import { isolate } from '@shared/kit/direction';
import { COMMON } from '@shared/wording';

export const WORDS = {
  row: 'Invite someone you’d vouch for',
  title: 'Invite someone',
  lead: `You send them a link with your name on it. It works once, for ${INVITE_LIFE_DAYS} days.`,
  contact: 'E-mail address or phone number',
  note: 'Note (optional)',
  noteHint: 'They see it with your request to connect.',
  createAndShare: 'Share invite',
  createAndCopy: 'Create and copy link',
  share: 'Share link',
  copy: 'Copy link',
  copied: 'Link copied. Paste it into a message to them.',
  notCopied: 'The link could not be copied. Select it under “Open invites” and copy it yourself.',
  alreadyOpen: 'You had already invited them, so this is the same link.',
  message: (name: string) => `${isolate(name)} vouches for you on ${COMMON.appName}. Join here:`,
  open: (count: number) => `Open invites: ${count} of ${OPEN_INVITES}`,
  expires: (day: string) => `Works until ${day}`,
  revoke: 'Revoke',
  revokeTitle: 'Revoke this invite?',
  revokeMessage: (contact: string) => `The link for ${isolate(contact)} will stop working.`,
  revokeAction: 'Revoke invite',
  revoked: 'Invite revoked.',
};
