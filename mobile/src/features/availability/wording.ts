import { AVAILABILITY_MAX_HOURS } from '@intro-network/contracts/limits';

export const WORDS = {
  title: 'Networking Mode',
  whenOff: 'Show you’re free to talk',
  lead: 'Members see “Available now” beside your name. It turns itself off.',
  howLong: 'For how long?',
  choices: { hour: '1 hour', evening: 'Until 6 pm today', custom: 'Custom time' },
  eveningPast: 'It is already past 6 pm.',
  eveningTooFar: `6 pm is more than ${AVAILABILITY_MAX_HOURS} hours away.`,
  endsAt: 'Ends at',
  latest: (time: string) => `Up to ${AVAILABILITY_MAX_HOURS} hours from now: ${time}.`,
  noTime: 'Choose a time.',
  tooFar: `Choose a time in the next ${AVAILABILITY_MAX_HOURS} hours.`,
  turnOn: 'Turn on',
  turnedOn: (time: string) => `Networking Mode is on until ${time}.`,
  countdown: (left: string, time: string) => `${left} left, until ${time}`,
  tomorrow: (time: string) => `${time} tomorrow`,
};
