import { eventCurationApi } from '@intro-network/contracts/eventCuration';
import { blankEventForm, toEventForm } from '@intro-network/contracts/eventDetails';
import { deviceZone } from '@intro-network/contracts/timeZones';

import { call } from '../core/api';
import { useRead } from '../core/queries';
import { Loaded } from '../kit/Loaded';
import { Page } from '../kit/Page';
import { changeEvent } from './EventActions';
import { EventEditor } from './EventEditor';
import { listOf } from './views';

export function NewEventPage() {
  return (
    <Page title="New event">
      <EventEditor
        details={blankEventForm(deviceZone())}
        door={{ isHostEvent: false, hosts: [] }}
        action="Publish event"
        save={body => call(eventCurationApi.create, { body })}
        done="Published the event."
        returnTo="/events?view=curated"
      />
    </Page>
  );
}

export function EditEventPage({ id }: { id: string }) {
  const query = useRead(eventCurationApi.read, { params: { id } });
  return (
    <Page title="Edit event">
      <Loaded query={query}>
        {event => (
          <EventEditor
            details={toEventForm(event)}
            door={event}
            action="Save changes"
            save={(_whole, changes) => changeEvent(event, changes)}
            done="Saved the changes."
            returnTo={listOf(event)}
          />
        )}
      </Loaded>
    </Page>
  );
}
