import * as z from 'zod';

import { byId, instant, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import { eventDetails } from './eventDetails';
import { eventState, eventStatus, submission } from './events';
import { TEXT_LIMITS } from './limits';
import { textField } from './text';

const HOSTS_PER_EVENT = 50;

/** The words for each logged action on an event, to follow the curator's name. */
export const EVENT_ACTIONS = {
  'event.created': 'created an event',
  'event.edited': 'edited an event',
  'event.approved': 'approved an event',
  'event.rejected': 'rejected an event',
  'event.cancelled': 'cancelled an event',
  'event.reopened': 'put an event back for review',
  'event.hostingChanged': 'changed an event’s door or hosts',
} as const;
export type EventAction = keyof typeof EVENT_ACTIONS;

const named = z.object({ id: recordId, name: z.string() });

/** An event as curators see it. */
export const curatedEvent = submission.extend({
  createdAt: instant,
  submittedBy: named.nullable(),
  hosts: z.array(named),
  going: z.int(),
  checkedIn: z.int(),
});
export type CuratedEvent = z.infer<typeof curatedEvent>;

export const rejection = z.object({
  rejectionReason: textField('The reason', TEXT_LIMITS.reportReason, {
    whenEmpty: 'Say why, so that the member knows what to change.',
  }),
});

const hosting = z.object({
  isHostEvent: z.boolean(),
  hostIds: z.array(recordId).max(HOSTS_PER_EVENT, `Choose at most ${HOSTS_PER_EVENT} hosts.`),
});

const newEvent = eventDetails.extend(hosting.partial().shape);
export type NewEvent = z.infer<typeof newEvent>;

const eventChanges = newEvent.extend({ status: eventStatus, ...rejection.shape }).partial();
export type EventChanges = z.infer<typeof eventChanges>;

const eventFilter = pageQuery.extend({
  status: eventStatus.optional(),
  when: z.enum(['upcoming', 'ended']).optional().describe('Ended events come latest first.'),
});
export type EventFilter = z.infer<typeof eventFilter>;

const curatedState = eventState.extend(hosting.shape);

export const eventCurationApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/events',
    summary: 'Events of any status, by start time',
    access: 'curator',
    query: eventFilter,
    reply: pageOf(curatedEvent),
  }),
  read: endpoint({
    method: 'GET',
    path: '/admin/events/:id',
    summary: 'An event, with its submitter and hosts',
    access: 'curator',
    params: byId,
    reply: curatedEvent,
  }),
  create: endpoint({
    method: 'POST',
    path: '/admin/events',
    summary: 'Create an event, curated at once',
    access: 'curator',
    body: newEvent,
    reply: curatedState,
    creates: true,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/admin/events/:id',
    summary: 'Edit, approve, reject or cancel an event, or choose its hosts',
    access: 'curator',
    params: byId,
    body: eventChanges,
    reply: curatedState,
  }),
};
