import { useNavigation } from '@react-navigation/native';

import { openTab } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Bones, Failed, NothingHere } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';
import { SIGNAL_ICONS } from '@shared/signals/SignalList';

import type { ConnectionUpdates } from '../hooks/useConnectionUpdates';
import { WORDS } from '../wording';
import { useStyles } from './Feed.styles';

interface Props {
  feed: ConnectionUpdates;
}

function NoUpdates({ feed }: Props) {
  const navigation = useNavigation();
  const { kind } = feed.visit.marks;
  if (kind) {
    return (
      <NothingHere icon={SIGNAL_ICONS[kind]} message={WORDS.emptyFilter[kind]}>
        <Button kind="secondary" label={WORDS.showAll} onPress={() => feed.open()} />
      </NothingHere>
    );
  }
  if (feed.anyMuted) {
    return (
      <NothingHere icon="volume-mute-outline" message={WORDS.allMuted}>
        <Button
          kind="secondary"
          label={WORDS.seeMuted}
          onPress={() => navigation.navigate('Muted')}
        />
      </NothingHere>
    );
  }
  return (
    <NothingHere icon="people-outline" message={WORDS.empty}>
      <Button label={WORDS.openDirectory} onPress={() => openTab('Directory')} />
      <Button kind="plain" label={WORDS.invite} onPress={() => navigation.navigate('Invite')} />
    </NothingHere>
  );
}

function Outcome({ feed }: Props) {
  const { visit, fault, paging } = feed;
  if (!visit.pages) return fault ? <Failed fault={fault} retry={feed.renew} /> : <Bones rows={6} />;
  if (paging.hasNextPage) {
    return paging.isFetchNextPageError && !paging.isFetching ? (
      <Failed fault={paging.error} retry={() => paging.fetchNextPage()} />
    ) : (
      <Bones rows={2} />
    );
  }
  if (feed.bare) return <NoUpdates feed={feed} />;
  return (
    <Words variant="label" tone="quiet" centred>
      {WORDS.end}
    </Words>
  );
}

/** What follows the entries: more on the way, a failure, an empty state, or the end. */
export function FeedFoot({ feed }: Props) {
  return (
    <Stack inset style={useStyles().foot}>
      <Outcome feed={feed} />
    </Stack>
  );
}
