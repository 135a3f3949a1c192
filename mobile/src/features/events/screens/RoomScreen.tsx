import { doorApi } from '@intro-network/contracts/events';

import { usePages } from '@core/api/reads';
import type { ScreenProps } from '@core/routes';
import { Stack } from '@shared/kit/Layout';
import { ListScreen } from '@shared/kit/ListScreen';
import { NothingHere } from '@shared/kit/States';
import { MemberLink } from '@shared/members/MemberHeader';
import { SignalList } from '@shared/signals/SignalList';

import { useStyles } from '../components/EventRow.styles';
import { QuickConnect } from '../components/QuickConnect';
import { useEvent } from '../hooks/useEvent';
import { ROOM } from '../wording';

export function RoomScreen({ route: { params } }: ScreenProps<'Room'>) {
  const styles = useStyles();
  const title = useEvent(params.id).data?.title;
  const room = usePages(doorApi.room, { params: { id: params.id }, query: {} });

  return (
    <ListScreen
      title={ROOM.title}
      lead={title}
      list={room}
      extraData={title}
      keyExtractor={member => member.id}
      renderItem={({ item }) => (
        <Stack style={styles.row}>
          <MemberLink member={item} />
          <SignalList signals={item.signals} compact ageless />
          <QuickConnect key={item.id} member={item} eventTitle={title} />
        </Stack>
      )}
      empty={<NothingHere icon="people-outline" message={ROOM.empty} />}
    />
  );
}
