import type { Intro, SectionItem } from '@intro-network/contracts/intros';

import { CARD } from '../wording';

/** For one of the two people in an intro, the other. */
export const otherPartyIn = ({ role, personA, personB }: Intro) =>
  role === 'personA' ? personB : personA;

/** The member whom accepting this would connect me to. */
export const counterpartOf = (item: SectionItem) =>
  item.kind === 'request' ? item.member : otherPartyIn(item);

/** The member whom an item that awaits my answer is mainly about. */
export const mainPersonIn = (item: SectionItem) =>
  item.kind === 'intro' && item.role === 'introducer' ? item.personA : counterpartOf(item);

/** Names an item where its card is out of sight: for screen readers, and in the queue. */
export function subjectOf(item: SectionItem): string {
  if (item.kind === 'request')
    return (item.incoming ? CARD.requestFrom : CARD.requestTo)(item.member);
  return item.role === 'introducer'
    ? CARD.introOf(item.personA, item.personB)
    : CARD.introTo(otherPartyIn(item));
}

export const asConnected = (item: SectionItem): SectionItem =>
  item.kind === 'request'
    ? { ...item, status: 'accepted', member: { ...item.member, connected: true } }
    : {
        ...item,
        status: 'connected',
        personA: { ...item.personA, connected: true },
        personB: { ...item.personB, connected: true },
      };
