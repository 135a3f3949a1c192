import { openTab } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { Section } from '@shared/kit/Layout';

import { useSection } from '../hooks/useSection';
import { TAB } from '../wording';
import { CardsFold } from './CardParts';
import { ItemCard } from './ItemCard';

/** For Home: the newest requests and intros that need my answer, or nothing. */
export function AwaitingAnswer() {
  const { items, hasNextPage, accept } = useSection('awaiting');
  if (!items?.length) return null;
  return (
    <Section title={TAB.awaiting}>
      <CardsFold value>
        {items.map(item => (
          <ItemCard key={item.id} item={item} accept={accept} />
        ))}
      </CardsFold>
      {hasNextPage && (
        <Button
          kind="secondary"
          label={TAB.seeAll}
          name={TAB.seeAllName}
          onPress={() => openTab('Intros')}
        />
      )}
    </Section>
  );
}
