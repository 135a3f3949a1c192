import { type EventListing, eventsApi } from '@intro-network/contracts/events';
import { Linking } from 'react-native';

import { usePages } from '@core/api/reads';
import type { ScreenProps } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { Row, Stack } from '@shared/kit/Layout';
import { ListScreen } from '@shared/kit/ListScreen';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';
import { MemberRow } from '@shared/members/MemberHeader';

import { EventActions } from '../components/EventActions';
import { EventMarks } from '../components/EventMarks';
import { WhenAndWhere } from '../components/WhenAndWhere';
import { useEvent } from '../hooks/useEvent';
import { EVENT } from '../wording';

function EventDetail({ event }: { event: EventListing }) {
  const { id, url, description, connectionsGoing } = event;
  const going = usePages(eventsApi.connectionsGoing, { params: { id }, query: {} });

  return (
    <ListScreen
      title={event.title}
      header={
        <Stack gap="xl">
          <Stack gap="sm">
            <WhenAndWhere event={event} />
            <EventMarks event={event} />
          </Stack>
          <EventActions event={event} />
          {description ? <Words selectable>{description}</Words> : null}
          {url && (
            <Row>
              <Button
                kind="secondary"
                compact
                icon="open-outline"
                label={EVENT.website}
                onPress={() => Linking.openURL(url)}
              />
            </Row>
          )}
          {connectionsGoing.count > 0 && (
            <Words variant="heading">{EVENT.connectionsGoing(connectionsGoing.count)}</Words>
          )}
        </Stack>
      }
      list={{ ...going, items: going.items ?? connectionsGoing.faces }}
      keyExtractor={member => member.id}
      renderItem={({ item }) => <MemberRow member={item} />}
      empty={<Words tone="quiet">{EVENT.noConnections}</Words>}
    />
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const event = useEvent(route.params.id);
  if (event.data) return <EventDetail event={event.data} />;
  return (
    <Screen title={EVENT.title}>
      <Loaded read={event}>{() => null}</Loaded>
    </Screen>
  );
}
