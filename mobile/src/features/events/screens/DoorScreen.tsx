import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Loaded, NothingHere } from '@shared/kit/States';

import { DoorVerdict } from '../components/DoorVerdict';
import { Viewfinder } from '../components/Viewfinder';
import { useDoor } from '../hooks/useDoor';
import { useEvent } from '../hooks/useEvent';
import { DOOR } from '../wording';

function Scanner({ id }: { id: string }) {
  const navigation = useNavigation();
  const { verdict, see, clear } = useDoor(id);
  return (
    <Stack>
      <Viewfinder onCode={see} caption={<DoorVerdict eventId={id} verdict={verdict} />} />
      <Button
        kind="secondary"
        icon="search"
        label={DOOR.byName}
        onPress={() => navigation.navigate('GuestList', { id })}
      />
      {(verdict.is === 'admitted' || verdict.is === 'refused') && (
        <Button kind="plain" label={DOOR.again} onPress={clear} />
      )}
    </Stack>
  );
}

export function DoorScreen({ route }: ScreenProps<'Door'>) {
  const event = useEvent(route.params.id);
  return (
    <Screen title={DOOR.title} lead={event.data?.title}>
      <Loaded read={event}>
        {({ id, hosting }) =>
          hosting ? <Scanner id={id} /> : <NothingHere icon="key-outline" message={DOOR.notHost} />
        }
      </Loaded>
    </Screen>
  );
}
