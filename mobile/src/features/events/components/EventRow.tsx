import type { EventListing } from '@intro-network/contracts/events';
import { wallClockAt } from '@intro-network/contracts/timeZones';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import { Button } from '@shared/kit/Button';
import { Row, Stack } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { Face } from '@shared/members/Face';
import { useLook } from '@theme/look';

import { usePass } from '../stores/passes';
import { EVENT } from '../wording';
import { EventMarks } from './EventMarks';
import { useStyles } from './EventRow.styles';
import { WhenAndWhere } from './WhenAndWhere';

function DateTile({ event }: { event: EventListing }) {
  const day = parseISO(wallClockAt(event.startsAt, event.timeZone).slice(0, 10));
  return (
    <View aria-hidden style={useStyles().tile}>
      <Words variant="label" tone="action" strong>
        {format(day, 'MMM')}
      </Words>
      <Words variant="signal" strong>
        {format(day, 'd')}
      </Words>
    </View>
  );
}

function ConnectionsGoing({ count, faces }: EventListing['connectionsGoing']) {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.faces}>
        {faces.map(member => (
          <View key={member.id} style={styles.face}>
            <Face member={member} />
          </View>
        ))}
      </View>
      <Words variant="label" tone="quiet">
        {EVENT.connectionsGoing(count)}
      </Words>
    </Row>
  );
}

export function EventRow({ event }: { event: EventListing }) {
  const navigation = useNavigation();
  const { stacked } = useLook();
  const { id, title, connectionsGoing } = event;
  const pass = usePass(id);
  const atTheDoor = pass?.isHostEvent && pass.status === 'curated' && pass.rsvp?.status === 'going';

  return (
    <Stack style={useStyles().row}>
      <Tappable onPress={() => navigation.navigate('Event', { id })}>
        <Row overflow="stack" gap="md" top>
          {!stacked && <DateTile event={event} />}
          <Stack gap="xs" grow>
            <Words variant="signal" strong>
              {title}
            </Words>
            <WhenAndWhere event={event} compact />
            <EventMarks event={event} />
            {connectionsGoing.count > 0 && <ConnectionsGoing {...connectionsGoing} />}
          </Stack>
        </Row>
      </Tappable>
      {atTheDoor && (
        <Button
          kind="secondary"
          compact
          icon="qr-code-outline"
          label={EVENT.showPass}
          name={`${EVENT.showPass}: ${title}`}
          onPress={() => navigation.navigate('Pass', { id })}
        />
      )}
    </Stack>
  );
}
