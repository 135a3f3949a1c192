import { format } from 'date-fns/format';

import { isolate } from '@shared/kit/direction';

/** A member who can no longer be seen has no name to show. */
const who = (name: string | undefined) => (name ? isolate(name) : 'this member');

export const WORDS = {
  sheetTitle: 'Safety',
  sheetLead: (name?: string) => `We will not tell ${who(name)}.`,

  disconnect: 'Disconnect',
  disconnectDetail: 'You can connect again later.',
  disconnectQuestion: (name?: string) => `Disconnect from ${who(name)}?`,
  disconnectEffect:
    'Your conversation becomes read-only, and neither of you will see signals meant for connections. Your notes stay.',
  disconnecting: (name?: string) => `Disconnecting from ${who(name)}`,
  disconnected: (name?: string) => `Disconnected from ${who(name)}.`,

  block: 'Block',
  blockDetail: 'Hide from each other.',
  blockQuestion: (name?: string) => `Block ${who(name)}?`,
  blockEffect:
    'You will not see or be able to contact each other. Any connection, request or intro between you ends. You can unblock from your profile.',
  blocking: (name?: string) => `Blocking ${who(name)}`,
  blocked: (name?: string) => `Blocked ${who(name)}.`,

  report: 'Report',
  reportDetail: 'Tell the curators.',
  reportTitle: (name?: string) => `Report ${who(name)}`,
  reportMessageTitle: 'Report a message',
  reportLead:
    'Curators will see your name, your reason and what you report. The member is not told.',
  reportMessageLead:
    'Curators will see your name, your reason and this one message. Its sender is not told.',
  about: 'What is it about?',
  aboutMember: 'Profile or behaviour',
  reason: 'What is wrong?',
  alsoBlock: (name?: string) => `Also block ${who(name)}`,
  sendReport: 'Send report',
  yourReport: 'Your report',
  reported: 'Report sent. Thank you.',
  nothingToReport: 'To report someone, open their profile or your conversation with them.',

  blockedTitle: 'Blocked',
  blockedLead: 'You and these members cannot see or contact each other.',
  nobodyBlocked: 'You have blocked nobody. You can block a member from their profile.',
  blockedOn: (at: string) => `Since ${format(at, 'd MMM yyyy')}`,
  unblock: 'Unblock',
  unblockName: (name: string) => `Unblock ${isolate(name)}`,
  unblockQuestion: (name: string) => `Unblock ${isolate(name)}?`,
  unblockEffect: 'They can find you and ask to connect again. An old connection does not return.',
  unblocking: (name: string) => `Unblocking ${isolate(name)}`,
  unblocked: (name: string) => `Unblocked ${isolate(name)}.`,
};
