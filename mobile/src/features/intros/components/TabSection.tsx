import { View } from 'react-native';

import type { QueuedWrite } from '@core/queue/store';
import { Button } from '@shared/kit/Button';
import { Card, Section } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Bones, Failed } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';

import { useSection } from '../hooks/useSection';
import { TAB } from '../wording';
import { EmptyLine, TheirWords } from './CardParts';
import { ItemCard } from './ItemCard';

const ICONS = {
  requests: 'person-add-outline',
  asks: 'hand-right-outline',
  intros: 'git-merge-outline',
  sent: 'paper-plane-outline',
} as const;

interface Props {
  section: keyof typeof ICONS;
  /** Items that will join the section once the queue has sent them. */
  unsent?: QueuedWrite<unknown>[];
}

export function TabSection({ section, unsent = [] }: Props) {
  const { title, empty } = TAB.sections[section];
  const { items, error, refetch, hasNextPage, fetchNextPage, accept } = useSection(section);

  return (
    <View role="region" aria-label={title}>
      <Section title={title}>
        {unsent.map(({ key, label, text = null }) => (
          <Card key={key}>
            <Words strong>{label}</Words>
            <TheirWords text={text} />
            <Mark icon="cloud-upload-outline" tone="quiet" label={TAB.unsent} />
          </Card>
        ))}
        {!items && (error ? <Failed fault={error} retry={refetch} /> : <Bones rows={1} />)}
        {items?.length === 0 && unsent.length === 0 && (
          <EmptyLine icon={ICONS[section]} message={empty} />
        )}
        {items?.map(item => (
          <ItemCard key={item.id} item={item} accept={accept} />
        ))}
        {hasNextPage && (
          <Button
            kind="secondary"
            label={TAB.showMore}
            name={TAB.showMoreOf(title)}
            onPress={() => fetchNextPage({ throwOnError: true })}
          />
        )}
      </Section>
    </View>
  );
}
