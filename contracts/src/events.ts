import * as z from 'zod';

import { byId, instant, pageOf, pageQuery, recordId } from './common';
import { endpoint } from './endpoint';
import { eventDetails } from './eventDetails';
import { memberCard, memberFace } from './members';
import { searchField } from './search';
import { storableString } from './text';

/** How many of the connections going an event shows faces for. */
export const FACES_SHOWN = 3;

/** The longest text that a QR code holds. */
const QR_CAPACITY = 7089;

export const eventStatus = z.enum(['pending', 'curated', 'rejected', 'cancelled'], {
  error: 'The status must be "pending", "curated", "rejected" or "cancelled".',
});
export type EventStatus = z.infer<typeof eventStatus>;

export const eventFacts = z.object({
  id: recordId,
  title: z.string(),
  startsAt: instant,
  endsAt: instant,
  timeZone: z.string().describe('The IANA zone of the venue.'),
  venue: z.string(),
  url: z.string().nullable(),
  description: z.string(),
  isHostEvent: z.boolean(),
  status: eventStatus,
});
export type EventFacts = z.infer<typeof eventFacts>;

/** An event as one member sees it. */
export const eventListing = eventFacts.extend({
  rsvp: z
    .object({
      status: z.enum(['going', 'checkedIn']),
      passToken: z.string(),
      moved: z.boolean().describe('The time or venue changed after this RSVP.'),
    })
    .nullable(),
  hosting: z.boolean().describe('Whether the viewer runs its door.'),
  connectionsGoing: z.object({ count: z.int(), faces: z.array(memberFace) }),
});
export type EventListing = z.infer<typeof eventListing>;

export const submission = eventFacts.extend({ rejectionReason: z.string().nullable() });
export type Submission = z.infer<typeof submission>;

export const eventState = eventFacts.pick({ id: true, status: true });

export const guest = memberFace.extend({ headline: z.string(), checkedInAt: instant.nullable() });
export type Guest = z.infer<typeof guest>;

export const attendee = memberCard.extend({
  request: z
    .object({ id: recordId, direction: z.enum(['sent', 'received']) })
    .nullable()
    .describe('The pending request between them and the viewer.'),
});
export type Attendee = z.infer<typeof attendee>;

const checkIn = z
  .object({
    passToken: storableString('The pass').trim().max(QR_CAPACITY).optional(),
    memberId: recordId.optional().describe('Checks in by name, in place of a pass.'),
  })
  .refine(
    ({ passToken, memberId }) => (passToken === undefined) !== (memberId === undefined),
    'Give either a pass or a member.',
  );
export type CheckIn = z.infer<typeof checkIn>;

export const rsvpPeriod = z.enum(['upcoming', 'begun']);
export type RsvpPeriod = z.infer<typeof rsvpPeriod>;

export const eventsApi = {
  list: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'Curated events that have not ended, by start time',
    access: 'member',
    query: pageQuery,
    reply: pageOf(eventListing),
    refreshOn: ['event', 'connection'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/events/:id',
    summary: 'An event',
    access: 'member',
    params: byId,
    reply: eventListing,
    refreshOn: ['event', 'connection'],
  }),
  connectionsGoing: endpoint({
    method: 'GET',
    path: '/events/:id/connections',
    summary: 'My connections who are going, by name',
    access: 'member',
    params: byId,
    query: pageQuery,
    reply: pageOf(memberCard),
    refreshOn: ['event', 'connection', 'member'],
  }),
  myRsvps: endpoint({
    method: 'GET',
    path: '/me/rsvps',
    summary: 'Events I said I would go to',
    access: 'member',
    query: pageQuery.extend({
      when: rsvpPeriod
        .default('upcoming')
        .describe(
          '`upcoming`: not ended, cancelled ones too, soonest first. `begun`: past their door time and not cancelled, latest first.',
        ),
    }),
    reply: pageOf(eventListing),
    refreshOn: ['event'],
  }),
  rsvp: endpoint({
    method: 'PUT',
    path: '/events/:id/rsvp',
    summary: 'Say that I am going. Saying it again keeps the same pass',
    access: 'member',
    params: byId,
    reply: z.object({ passToken: z.string() }),
  }),
  withdrawRsvp: endpoint({
    method: 'DELETE',
    path: '/events/:id/rsvp',
    summary: 'Take back my RSVP, which voids the pass',
    access: 'member',
    params: byId,
    reply: z.object({ passToken: z.null() }),
  }),
  submit: endpoint({
    method: 'POST',
    path: '/events',
    summary: 'Submit an event for a curator to review',
    access: 'premium',
    body: eventDetails,
    reply: eventState,
    creates: true,
  }),
  mySubmissions: endpoint({
    method: 'GET',
    path: '/me/event-submissions',
    summary: 'Events I submitted, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(submission),
    refreshOn: ['event'],
  }),
};

export const doorApi = {
  checkIn: endpoint({
    method: 'POST',
    path: '/events/:id/check-ins',
    summary: 'Check someone in, as a host. A second time gets 409 with their id',
    access: 'member',
    params: byId,
    body: checkIn,
    reply: z.object({
      status: z.literal('checkedIn'),
      attendee: guest.nullable().describe('Null when a block hides them from this host.'),
    }),
    creates: true,
  }),
  guests: endpoint({
    method: 'GET',
    path: '/events/:id/guests',
    summary: 'Those going, by name, for a host',
    access: 'member',
    params: byId,
    query: pageQuery.extend({ q: searchField.optional() }),
    reply: pageOf(guest),
    refreshOn: ['room'],
  }),
  guest: endpoint({
    method: 'GET',
    path: '/events/:id/guests/:memberId',
    summary: 'One of those going, for a host',
    access: 'member',
    params: byId.extend({ memberId: recordId }),
    reply: guest,
    refreshOn: ['room'],
  }),
  room: endpoint({
    method: 'GET',
    path: '/events/:id/room',
    summary: 'Those checked in, by name, for someone who is checked in',
    access: 'member',
    params: byId,
    query: pageQuery,
    reply: pageOf(attendee),
    refreshOn: ['room', 'member', 'connection', 'request'],
  }),
};
