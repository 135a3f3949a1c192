import { eventCurationApi } from '@intro-network/contracts/eventCuration';
import { Link } from 'wouter';

import { usePages } from '../core/queries';
import { Page } from '../kit/Page';
import { PagedList } from '../kit/PagedList';
import { useView, Views } from '../kit/Views';
import { EventActions } from './EventActions';
import { EventSummary } from './EventSummary';
import { EVENT_VIEWS } from './views';

export function EventsPage() {
  const { filter, empty } = useView<(typeof EVENT_VIEWS)[number]>(EVENT_VIEWS);
  const events = usePages(eventCurationApi.list, filter);
  return (
    <Page
      title="Events"
      action={
        <Link href="/events/new" className="button primary">
          New event
        </Link>
      }>
      <Views views={EVENT_VIEWS} />
      <PagedList query={events} empty={empty}>
        {event => (
          <>
            <EventSummary event={event} />
            <EventActions event={event} />
          </>
        )}
      </PagedList>
    </Page>
  );
}
