import type { SectionItem } from '@intro-network/contracts/intros';

import { acceptItem } from '../services/answers';
import { IntroducerCard } from './IntroducerCard';
import { PartyCard } from './PartyCard';
import { RequestCard } from './RequestCard';

interface Props {
  item: SectionItem;
  accept?: (item: SectionItem) => Promise<unknown>;
}

export function ItemCard({ item, accept = acceptItem }: Props) {
  const onAccept = () => accept(item);
  if (item.kind === 'request') return <RequestCard request={item} onAccept={onAccept} />;
  return item.role === 'introducer' ? (
    <IntroducerCard intro={item} />
  ) : (
    <PartyCard intro={item} onAccept={onAccept} />
  );
}
