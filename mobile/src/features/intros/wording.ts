import { INTRO_ENDED } from '@intro-network/contracts/intros';
import { DECLINE_WAIT_DAYS, REQUESTS_PER_WEEK } from '@intro-network/contracts/limits';
import type { SignalKind } from '@intro-network/contracts/signals';
import { format } from 'date-fns/format';

import { isolate } from '@shared/kit/direction';

interface Named {
  name: string;
}

const named = ({ name }: Named) => isolate(name);
const both = (one: Named, other: Named) => `${named(one)} and ${named(other)}`;
const day = (at: string) => format(at, 'd MMM');

const SIGNAL_LEADS: Record<SignalKind, string> = {
  workingOn: 'is working on',
  needNow: 'needs',
  openTo: 'is open to',
};

export const TAB = {
  title: 'Intros',
  make: 'Make an intro',
  showMore: 'Show more',
  showMoreOf: (title: string) => `Show more: ${title}`,
  awaiting: 'Waiting for you',
  seeAll: 'See all',
  seeAllName: 'See all requests and intros',
  unsent: 'Waiting to be sent',
  sections: {
    requests: {
      title: 'Requests',
      empty: 'No requests. You decide who connects.',
    },
    asks: { title: 'Asked to introduce', empty: 'Nobody is asking you for one.' },
    intros: {
      title: 'Intros for you',
      empty: 'None yet. Ask from someone’s profile.',
    },
    sent: { title: 'Sent', empty: 'Nothing sent. Yours will show here.' },
  },
};

export const CARD = {
  introTitle: 'Introduction',
  wrote: (author: Named) => `${named(author)} wrote`,
  accept: 'Accept',
  decline: 'Decline',
  withdraw: 'Withdraw',
  message: 'Message',
  makeIt: 'Make the intro',
  /** A button's name for screen readers, where several cards have the same button. */
  about: (label: string, subject: string) => `${label}: ${subject}`,
  answerUnsent: 'Your answer is on its way',

  theyAsked: 'Asked to connect',
  invitedYou: 'Invited you to connect',
  youAsked: 'You asked to connect',
  requestFrom: (sender: Named) => `Request from ${named(sender)}`,
  requestTo: (recipient: Named) => `Request to ${named(recipient)}`,
  waitingUntil: (at: string) => `Open until ${day(at)}`,
  requestEnds: { declined: 'Not accepted', withdrawn: 'Withdrawn', expired: 'Expired' },
  connected: 'Connected',
  parted: 'No longer connected',

  introducedBy: (introducer: Named) => `Intro from ${named(introducer)}`,
  introTo: (other: Named) => `Intro to ${named(other)}`,
  introOf: (one: Named, other: Named) => `Intro of ${both(one, other)}`,
  privately: (at: string) => `Answer in private by ${day(at)}.`,
  youAccepted: 'You accepted. The conversation opens once you have both said yes.',
  asksForIntro: 'Asks you for an intro',
  wouldMeet: 'Would like to meet',
  youAskedForIntro: 'You asked for an intro',
  through: (introducer: Named) => `Through ${named(introducer)}`,
  youIntroduced: 'You introduced',
  theyConnected: 'They are connected',
  ended: INTRO_ENDED,
};

export const ANSWERS = {
  connectedWith: (other: Named) => `You and ${named(other)} are connected.`,
  accepted: 'Accepted. The conversation opens once you have both said yes.',
  declined: 'Declined.',
  withdrawn: 'Withdrawn.',
  yourAnswer: (subject: string) => `Your answer: ${subject}`,
  declineRequest: (sender: Named) => ({
    title: `Decline ${named(sender)}’s request?`,
    message: `They get no notification, and cannot ask again for ${DECLINE_WAIT_DAYS} days.`,
    action: 'Decline request',
  }),
  withdrawRequest: (recipient: Named) => ({
    title: `Withdraw your request to ${named(recipient)}?`,
    message: 'It leaves their list, and they get no notification.',
    action: 'Withdraw request',
  }),
  declineIntro: (other: Named) => ({
    title: `Decline the intro to ${named(other)}?`,
    message: 'Nobody is told who declined, only that it didn’t go ahead.',
    action: 'Decline intro',
  }),
  declineAsk: (asker: Named, person: Named) => ({
    title: 'Decline to make this intro?',
    message: `${named(asker)} will see that it didn’t go ahead. ${named(person)} is told nothing.`,
    action: 'Decline intro',
  }),
  withdrawIntro: {
    title: 'Withdraw this intro?',
    message: 'It can no longer be answered. Nobody gets a notification.',
    action: 'Withdraw intro',
  },
};

export const APPROACH = {
  yourself: 'This is you. Choose someone else in the Directory.',
  connected: (member: Named) => `You and ${named(member)} are connected.`,
  crossed: (member: Named) => `${named(member)} has already asked to connect with you.`,
  mustWait: (until: string) =>
    `Your last request to this member was not accepted. You can ask again from ${day(until)}.`,
};

export const COMPOSER = {
  title: 'Ask to connect',
  requestTitle: 'Request to connect',
  message: 'Your message',
  hint: (member: Named) =>
    `Say why you would like to talk. ${named(member)} decides whether to connect.`,
  send: 'Send request',
  sent: (member: Named) => `Request sent to ${named(member)}.`,
  remaining: (left: number) => `${left} of ${REQUESTS_PER_WEEK} requests left this week.`,
  noneLeft: (renewsAt: string) =>
    `You have used this week’s ${REQUESTS_PER_WEEK} requests. The next is free on ${day(renewsAt)}. Premium has no limit.`,
  seePremium: 'See Premium',
  askInstead: 'Ask for an intro instead',
};

export const ASK = {
  title: 'Ask for an intro',
  whom: 'Who should introduce you?',
  allMutuals: 'Show all mutual connections',
  noMutuals: (person: Named) => `You and ${named(person)} have no mutual connection yet.`,
  note: 'Your note',
  hint: (introducer: Named, person: Named) =>
    `Say why you would like to meet. ${named(introducer)} may pass this on. ${named(person)} sees nothing unless the intro is made.`,
  send: (introducer: Named) => `Ask ${named(introducer)}`,
  sent: (introducer: Named) => `You asked ${named(introducer)} for an intro.`,
  label: (person: Named) => `Your ask for an intro to ${named(person)}`,
};

export const MAKE = {
  title: 'Make an intro',
  fulfilTitle: 'Make the intro',
  chooseFirst: 'Choose the first of two connections who should meet.',
  chooseSecond: (first: Named) => `Who should ${named(first)} meet?`,
  alreadyConnected: (first: Named) => `Already connected to ${named(first)}`,
  notConnected: 'You can introduce only people you are connected to.',
  chooseAnother: 'Choose someone else',
  change: 'Change',
  changeName: (member: Named) => `Change ${named(member)}`,
  reason: 'Why they should meet (optional)',
  hint: 'Both of them will read this. They connect only if both accept.',
  quoteSignal: (author: Named, kind: SignalKind, text: string) =>
    `${named(author)} ${SIGNAL_LEADS[kind]}: “${isolate(text)}”`,
  notQuoted: (author: Named) =>
    `${named(author)} shares this signal with connections only, so it is not quoted.`,
  passOnNote: (asker: Named) => `Use ${named(asker)}’s note`,
  quoteNote: (asker: Named, note: string) => `${named(asker)} says: “${note}”`,
  send: 'Send intro',
  sent: (one: Named, other: Named) => `Intro sent to ${both(one, other)}.`,
};
