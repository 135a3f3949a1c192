import { SIGNAL_LABELS, type SignalKind } from '@intro-network/contracts/signals';

import { isolate } from '@shared/kit/direction';

export const PROMPTS: Record<SignalKind, string> = {
  workingOn: 'What are you building at the moment?',
  needNow: 'Who or what do you need most?',
  openTo: 'What are you glad to be asked for?',
};

export const EXAMPLES: Record<SignalKind, string[]> = {
  workingOn: [
    'Soil sensors for small farms',
    'A second bakery, opening in May',
    'A podcast on how cities move',
  ],
  needNow: [
    'An engineer who has shipped LoRa',
    'Three clinics to try our app',
    'An accountant who knows cafés',
  ],
  openTo: [
    'Reading a first pitch deck',
    'Advising on supply chains',
    'Coffee with founders in Leeds',
  ],
};

export const WORDS = {
  title: 'Your signals',
  edit: 'Edit',
  editName: 'Edit your signals',
  fold: 'Fold',
  foldName: 'Fold your signals',
  unfold: 'Unfold',
  unfoldName: 'Unfold your signals',
  save: 'Save',
  saveAll: 'Save signals',
  unsaved: 'You have changes that are not saved yet.',
  discard: 'Discard changes',
  discardQuestion: 'Discard your changes?',

  examples: 'Examples',
  about: (words: string, kind: SignalKind) => `${words}: ${SIGNAL_LABELS[kind]}`,
  audience: (kind: SignalKind) => `Who sees “${SIGNAL_LABELS[kind]}”`,
  smallFix: 'Small fix',
  smallFixHint: 'For a correction. It is not shown as new.',

  preview: 'Preview',
  previewAs: 'Seen by',
  asConnection: 'A connection',
  asAnyone: 'Anyone else',
  nothingShown: 'They see none of your signals.',
  noName: 'Your name',

  clash: 'This was also changed elsewhere. Choose which to keep.',
  clashNotice: 'Your signals were also changed on another device.',
  chooseFirst: 'Choose which to keep first.',
  choose: 'Choose which to keep',
  theirs: (audience: string) => `Saved elsewhere (${audience}):`,
  keepTheirs: 'Keep that one',
  keepMine: 'Keep mine',

  stillTrue: 'Still true?',
  confirm: 'Yes, still true',
  update: 'Update',
  confirmed: 'Confirmed as still true.',

  needMet: 'Need met',
  needMetLead: (need: string) => `You needed: “${isolate(need)}”`,
  nextNeed: 'What do you need next?',
  sameNeed: 'Write what you need next. This is the need that was met.',
  saveNextNeed: 'Save next need',
  thankTitle: 'Thank a connection',
  thankLead: 'Your next need is saved. Did someone help? You can edit the message before it goes.',
  skipThanks: 'Not now',
  thanks: (need: string) =>
    `Thank you for your help with this: “${isolate(need)}”. It is sorted now.`,

  welcome: 'Your profile',
  welcomeLead: 'Say who you are and what you need. Nobody sees you until you finish.',
  signalsLead: 'Three short lines about today, not a career history.',
  finish: 'Finish profile',
  reading: 'Reading',
  readingName: 'Reading: text size and contrast',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',
  signOutQuestion: 'Sign out?',
  signOutWarning: 'What you have typed here will be removed from this device.',
};
