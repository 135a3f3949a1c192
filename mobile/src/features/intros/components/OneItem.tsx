import type { SectionItem } from '@intro-network/contracts/intros';

import { Loaded } from '@shared/kit/States';

import { useListedItem } from '../hooks/useListedItem';
import { ItemCard } from './ItemCard';

export const OneItem = ({ kind, id }: Pick<SectionItem, 'kind' | 'id'>) => (
  <Loaded read={useListedItem(kind, id)}>{item => <ItemCard item={item} />}</Loaded>
);
