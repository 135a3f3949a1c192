import type { MemberCard } from '@intro-network/contracts/members';
import { indexTerms } from '@intro-network/contracts/search';

export const signalTerms = ({ signals }: MemberCard) =>
  Object.values(signals).flatMap(({ text }) => indexTerms(text));

/** Everything by which a search finds this member. */
export const cardTerms = (member: MemberCard) => [
  ...indexTerms(`${member.name} ${member.headline}`),
  ...signalTerms(member),
];
