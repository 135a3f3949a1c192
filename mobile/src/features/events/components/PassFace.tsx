import type { EventListing } from '@intro-network/contracts/events';
import { PASS_COLOURS } from '@intro-network/contracts/palette';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useMe } from '@core/session/me';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { useLook } from '@theme/look';
import { SPACE } from '@theme/tokens';

import { usePassOnShow } from '../hooks/usePassOnShow';
import { EVENT, PASS } from '../wording';
import { WhenAndWhere } from './WhenAndWhere';

/** The code takes at most this share of the window's height, so that it shows whole on its side. */
const HEIGHT_SHARE = 0.55;

export function PassFace({
  event,
  rsvp,
}: {
  event: EventListing;
  rsvp: NonNullable<EventListing['rsvp']>;
}) {
  const navigation = useNavigation();
  const { name } = useMe();
  const size = Math.min(
    useLook().width - 2 * SPACE.lg,
    useWindowDimensions().height * HEIGHT_SHARE,
  );
  const checkedIn = rsvp.status === 'checkedIn';
  usePassOnShow(checkedIn);

  return (
    <Stack gap="lg">
      {checkedIn && (
        <Stack role="status">
          <Notice tone="success" message={EVENT.checkedIn} />
          <Button
            icon="people"
            label={EVENT.room}
            onPress={() => navigation.navigate('Room', { id: event.id })}
          />
        </Stack>
      )}
      <Stack centred gap="sm">
        <View role="img" aria-label={PASS.code} accessible>
          <QRCode
            value={rsvp.passToken}
            size={size}
            quietZone={size / 10}
            color={PASS_COLOURS.ink}
            backgroundColor={PASS_COLOURS.paper}
          />
        </View>
        <Words variant="title" centred>
          {name}
        </Words>
        <Words variant="signal" strong centred>
          {event.title}
        </Words>
        <WhenAndWhere event={event} centred />
      </Stack>
      {rsvp.moved && <Notice tone="needNow" message={EVENT.hasMoved} />}
      {!checkedIn && (
        <Words variant="label" tone="quiet" centred>
          {PASS.help}
        </Words>
      )}
    </Stack>
  );
}
