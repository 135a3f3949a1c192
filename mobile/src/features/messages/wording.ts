import { isolate } from '@shared/kit/direction';

export const MESSAGES = {
  title: 'Messages',
  empty: 'Conversations open once you and another member both agree to connect.',
  findPeople: 'Find people',
  formerMember: 'Former member',
  blockedMember: 'Blocked member',
  you: 'You',
  unread: 'Unread',
  noneYet: 'No messages yet',
  myLine: (text: string) => `You: ${isolate(text)}`,
  hasDraft: 'Draft',
  introducedBy: (name: string) => `Introduced by ${isolate(name)}`,
  sayHello: (name: string) => `You and ${isolate(name)} are connected. Say hello.`,
  quote: (label: string, text: string) => `${label}: “${isolate(text)}”`,
  field: 'Message',
  send: 'Send',
  sending: 'Sending…',
  notSent: 'Not sent',
  retry: 'Retry',
  discardTitle: 'Discard this message?',
  readOnly: 'This conversation is closed. You can still read it, but not reply.',
  youBlocked: 'You blocked this member. You can still read and report their messages.',
  blockOrReport: 'Block or report',
  reportMember: 'Report this member',
  reportLast: 'Report their last message',
  spoken: (name: string, text: string) => `${isolate(name)}: ${isolate(text)}`,
  optionsHint: 'Opens options for this message',
  options: 'Message options',
  copy: 'Copy text',
  openLink: 'Open link',
  report: 'Report message',
};

/** What to call the other member, who may be hidden. */
export const nameIn = (conversation: { other: { name: string } | null; youBlocked: boolean }) =>
  conversation.other?.name ??
  (conversation.youBlocked ? MESSAGES.blockedMember : MESSAGES.formerMember);
