import type { NoticeKind } from '@intro-network/contracts/live';

export const NOTICES = {
  title: 'Notifications',
  lead: 'They appear while the app is open. Nothing arrives while it is closed.',
  scope:
    'These choices are for this device. Requests, intros and messages still wait in their tabs.',
  region: 'Notification',
  dismiss: 'Dismiss notification',
  someone: 'Someone',
};

export const KIND_WORDS: Record<NoticeKind, { label: string; says: (name: string) => string }> = {
  request: { label: 'Requests to connect', says: name => `${name} wants to connect` },
  introAsk: { label: 'Asks for an intro', says: name => `${name} is asking for an intro` },
  intro: { label: 'Proposed intros', says: name => `${name} has an intro for you` },
  connection: { label: 'New connections', says: name => `${name} is a new connection` },
  message: { label: 'New messages', says: name => `${name} wrote to you` },
};
