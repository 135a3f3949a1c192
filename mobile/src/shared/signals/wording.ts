import type { Audience } from '@intro-network/contracts/signals';

export const AUDIENCE_LABELS: Record<Audience, string> = {
  members: 'All members',
  connections: 'Connections only',
};

export const confirmedWords = (age: string) =>
  `Confirmed ${/^\d/.test(age) ? age : age.toLowerCase()}`;
