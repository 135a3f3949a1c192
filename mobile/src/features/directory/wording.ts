import type { DirectorySection } from '@intro-network/contracts/directory';

import { isolate } from '@shared/kit/direction';

export const WORDS = {
  title: 'Directory',
  search: 'Search names and signals',
  filters: 'Filters',
  sections: {
    premium: 'Premium members',
    standard: 'Members',
  } satisfies Record<DirectorySection, string>,
  you: 'You',
  connected: 'Connected',
  noMatch: 'Nobody matches. Try fewer words, or the start of a word.',
  noneAvailable: 'Nobody has Networking Mode on right now.',
  showEveryone: 'Show everyone',
  savedOnly: 'You are offline, so this searches only the members saved on this device.',

  member: 'Member',
  askToConnect: 'Ask to connect',
  askToIntroduce: (name: string) => `Ask ${isolate(name)} to introduce`,
  message: 'Message',
  introduceTo: 'Introduce to…',
  requestReceived: 'Asked to connect with you',
  answerRequest: 'Answer request',
  requestSent: 'You asked to connect',
  seeRequest: 'See my request',
  introProposed: (name: string) => `${isolate(name)} has introduced you`,
  introAsked: (name: string) => `You asked ${isolate(name)} for an intro`,
  seeIntro: 'See the intro',
  seeAsk: 'See my ask',
  editSignals: 'Edit my signals',
  signalsHidden: 'Only their connections can see their signals.',
  mutuals: 'Mutual connections',
  allMutuals: 'Show all mutual connections',
  note: 'Write a private note',
  noteDetail: 'Only you can see it',
  safety: (connected: boolean) => (connected ? 'Disconnect, block or report' : 'Block or report'),
  visitsShown: 'Premium members can see who has visited their profile.',
};
