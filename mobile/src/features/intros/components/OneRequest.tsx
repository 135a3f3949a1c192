import { Loaded } from '@shared/kit/States';

import { useListedItem } from '../hooks/useListedItem';
import { ItemCard } from './ItemCard';

export const OneRequest = ({ id }: { id: string }) => (
  <Loaded read={useListedItem('request', id)}>{item => <ItemCard item={item} />}</Loaded>
);
