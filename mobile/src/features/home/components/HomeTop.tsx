import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { NetworkingSwitch } from '@features/availability/components/NetworkingSwitch';
import { AwaitingAnswer } from '@features/intros/components/AwaitingAnswer';
import { InviteRow } from '@features/invites/components/InviteRow';
import { ViewersTeaser } from '@features/premium/components/ViewersTeaser';
import { OwnSignalsCard } from '@features/signals/components/OwnSignalsCard';
import { Button } from '@shared/kit/Button';
import { RowGroup, Stack } from '@shared/kit/Layout';
import { ScreenTitle } from '@shared/kit/Screen';

import { WORDS } from '../wording';
import { useStyles } from './Feed.styles';

/** Everything on Home above the feed. */
export const HomeTop = memo(function HomeTop() {
  const styles = useStyles();
  const navigation = useNavigation();
  const actions = (
    <>
      <Button
        kind="plain"
        compact
        icon="document-text-outline"
        label={WORDS.notes}
        onPress={() => navigation.navigate('Notes')}
      />
      <Button
        kind="plain"
        compact
        icon="person-circle-outline"
        label={WORDS.profile}
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
  return (
    <Stack gap="xl" inset style={styles.top}>
      <Stack gap="sm">
        <ScreenTitle title={WORDS.title} actions={actions} />
        <OwnSignalsCard foldable>
          <NetworkingSwitch />
        </OwnSignalsCard>
      </Stack>
      <AwaitingAnswer />
      <RowGroup>
        <InviteRow />
        <ViewersTeaser />
      </RowGroup>
    </Stack>
  );
});
