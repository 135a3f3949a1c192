import type { EventListing } from '@intro-network/contracts/events';
import { PALETTES } from '@intro-network/contracts/palette';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ScreenProps } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { Screen } from '@shared/kit/Screen';
import { Loaded, NothingHere } from '@shared/kit/States';
import { CurrentTheme, useLook } from '@theme/look';

import { PassFace } from '../components/PassFace';
import { useEvent } from '../hooks/useEvent';
import { useGoing } from '../services/rsvps';
import { usePass } from '../stores/passes';
import { EVENT, PASS, WHATS_ON } from '../wording';

function NoPass({ event }: { event: EventListing }) {
  const navigation = useNavigation();
  const unsent = useGoing(event) ? PASS.waiting : PASS.none;
  return (
    <NothingHere
      icon="qr-code-outline"
      message={event.status === 'cancelled' ? EVENT.isCancelled : unsent}>
      <Button
        label={WHATS_ON.seeEvent}
        onPress={() => navigation.navigate('Event', { id: event.id }, { pop: true })}
      />
    </NothingHere>
  );
}

export function PassScreen({ route }: ScreenProps<'Pass'>) {
  const read = useEvent(route.params.id);
  const event = usePass(route.params.id) ?? read.data;
  const theme = useLook();
  const paper = useMemo(
    () => ({ ...theme, colours: PALETTES.lightContrast, dark: false }),
    [theme],
  );

  if (event?.rsvp && event.status !== 'cancelled') {
    return (
      <CurrentTheme value={paper}>
        <Screen>
          <PassFace event={event} rsvp={event.rsvp} />
        </Screen>
      </CurrentTheme>
    );
  }
  return (
    <Screen title={PASS.title}>
      <Loaded read={{ ...read, data: event }}>{known => <NoPass event={known} />}</Loaded>
    </Screen>
  );
}
