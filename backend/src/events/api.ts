import { eventCurationApi } from '@intro-network/contracts/eventCuration';
import { doorApi, eventsApi } from '@intro-network/contracts/events';

import type { Platform } from '../platform/platform';
import { changeEvent, createEvent } from './curating';
import { checkIn, describeCheckIn, listGuests, readGuest } from './door';
import { listConnectionsGoing, listEvents, listMyRsvps, readEvent } from './listings';
import { listForCurator, readForCurator } from './review';
import { listRoom } from './room';
import { announceAbsence, rsvp, withdrawRsvp } from './rsvps';
import { dropUnpublished, listMySubmissions, submitEvent } from './submissions';

export function mountEvents({ serve, on }: Platform) {
  serve(eventsApi.list, (reading, { query }) => listEvents(reading, query));
  serve(eventsApi.read, (reading, { params }) => readEvent(reading, params.id));
  serve(eventsApi.connectionsGoing, (reading, { params, query }) =>
    listConnectionsGoing(reading, params.id, query),
  );
  serve(eventsApi.myRsvps, (reading, { query }) => listMyRsvps(reading, query));
  serve(eventsApi.rsvp, (work, { params }) => rsvp(work, params.id));
  serve(eventsApi.withdrawRsvp, (work, { params }) => withdrawRsvp(work, params.id));
  serve(eventsApi.submit, (work, { body }) => submitEvent(work, body));
  serve(eventsApi.mySubmissions, (reading, { query }) => listMySubmissions(reading, query));

  serve(doorApi.checkIn, {
    run: (work, { params, body }) => checkIn(work, params.id, body),
    replay: (work, { params, body }) => describeCheckIn(work, params.id, body),
  });
  serve(doorApi.guests, (reading, { params, query }) => listGuests(reading, params.id, query));
  serve(doorApi.guest, (reading, { params }) => readGuest(reading, params.id, params.memberId));
  serve(doorApi.room, (reading, { params, query }) => listRoom(reading, params.id, query));

  serve(eventCurationApi.list, (reading, { query }) => listForCurator(reading, query));
  serve(eventCurationApi.read, (reading, { params }) => readForCurator(reading, params.id));
  serve(eventCurationApi.create, (work, { body }) => createEvent(work, body));
  serve(eventCurationApi.change, (work, { params, body }) => changeEvent(work, params.id, body));

  on('memberLeaving', announceAbsence);
  on('memberLeaving', dropUnpublished);
  on('memberSuspended', announceAbsence);
}
