import { View } from 'react-native';

import type { QueuedWrite } from '@core/queue/store';
import { Button } from '@shared/kit/Button';
import { Icon } from '@shared/kit/Icon';
import { Card, Row, Section, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Bones, Failed } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';
import { useLook } from '@theme/look';

import { useSection } from '../hooks/useSection';
import { TAB } from '../wording';
import { TheirWords } from './CardParts';
import { useStyles } from './CardParts.styles';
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

/** It is short, so that a card in a later section is still on the first screen. */
function EmptySection({ section }: Props) {
  const styles = useStyles();
  const { title, empty } = TAB.sections[section];
  return (
    <Row role="region" aria-label={title} overflow="stack" gap="md">
      {!useLook().stacked && (
        <View style={styles.emblem}>
          <Icon name={ICONS[section]} tone="action" size={24} />
        </View>
      )}
      <Stack gap="none" grow>
        <Words level={2} strong>
          {title}
        </Words>
        <Words variant="label" tone="quiet">
          {empty}
        </Words>
      </Stack>
    </Row>
  );
}

export function TabSection({ section, unsent = [] }: Props) {
  const { title } = TAB.sections[section];
  const { items, error, refetch, hasNextPage, fetchNextPage, accept } = useSection(section);
  if (items?.length === 0 && unsent.length === 0) return <EmptySection section={section} />;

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
