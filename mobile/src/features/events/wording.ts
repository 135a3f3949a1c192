import { DOOR_OPENS_HOURS_BEFORE } from '@intro-network/contracts/eventTimes';

import { isolate } from '@shared/kit/direction';

export const WHATS_ON = {
  title: 'What’s On',
  show: 'Show',
  views: { all: 'Upcoming', going: 'Going', begun: 'Past' },
  empty: {
    all: 'Nothing is on yet. Events appear here once a curator approves them.',
    going: 'You have not said yes to anything yet.',
    begun: 'Events that you went to appear here.',
  },
  seeAll: 'See what’s on',
  wasCancelled: (title: string) => `“${isolate(title)}” was cancelled.`,
  hasMoved: (title: string) => `“${isolate(title)}” has a new time or venue.`,
  seeEvent: 'See event',
};

export const EVENT = {
  title: 'Event',
  going: 'You’re going',
  checkedIn: 'You’re checked in',
  hosting: 'You’re hosting',
  hostEvent: 'Pass at the door',
  cancelled: 'Cancelled',
  moved: 'New time or venue',
  connectionsGoing: (count: number) =>
    `${count} ${count === 1 ? 'connection' : 'connections'} going`,
  noConnections: 'None of your connections is going yet.',
  isCancelled: 'This event was cancelled.',
  hasMoved: 'The time or venue has changed since you said you were going.',
  hasEnded: 'This event has ended.',
  website: 'Open the event’s page',
  rsvp: 'RSVP',
  withdraw: 'I can’t go',
  withdrawQuestion: {
    title: 'Take back your RSVP?',
    message: 'Your pass will stop working, and you will not be in the room.',
    action: 'Take back RSVP',
  },
  rsvpLabel: (title: string) => `Your RSVP to “${isolate(title)}”`,
  showPass: 'Show pass',
  room: 'Who’s in the room',
  scan: 'Scan passes',
};

export const PASS = {
  title: 'Event pass',
  code: 'Your pass, as a QR code',
  help: `Show this at the door, from ${DOOR_OPENS_HOURS_BEFORE} hour before the start. It works offline.`,
  waiting: 'Your pass will be here once your RSVP is sent.',
  none: 'You have no pass for this event. RSVP to get one.',
};

export const DOOR = {
  title: 'Door scanner',
  notHost: 'Only this event’s hosts can check people in.',
  viewfinder: 'Camera view',
  ready: 'Point the camera at a pass.',
  checking: 'Checking…',
  checkedIn: 'Checked in',
  hiddenGuest: 'A guest',
  earlier: (name: string, time: string) => `${isolate(name)}, at ${time}`,
  noNetwork: 'No network',
  notChecked: 'This pass could not be checked. Try again when you are online.',
  again: 'Scan again',
  byName: 'Check in by name',
  denied: 'The scanner needs the camera to read passes. It takes no pictures.',
  deniedInBrowser: 'Allow the camera in your browser’s settings for this site.',
  openSettings: 'Open Settings',
  noCamera: 'The camera could not start. Close other apps that use it, or check people in by name.',
  noDecoder: 'The scanner could not load. Check your connection and try again.',
  search: 'Name',
  nobodyGoing: 'Nobody has said they are going yet.',
  noMatch: 'Nobody by that name is going. They can RSVP in the app now.',
  checkIn: 'Check in',
  checkInName: (name: string) => `Check in ${isolate(name)}`,
  nameCheckedIn: (name: string) => `${isolate(name)} is checked in.`,
};

export const ROOM = {
  title: 'In the room',
  empty: 'People appear here as they check in.',
  you: 'You',
  connected: 'Connected',
  requested: 'Request sent',
  waiting: 'Sending your request',
  connect: 'Quick connect',
  answer: 'Answer their request',
  about: (action: string, name: string) => `${action}: ${isolate(name)}`,
  greeting: (title?: string) =>
    `Hello from ${title ? `“${isolate(title)}”` : 'the same room'}. Shall we connect?`,
  requestLabel: (name: string) => `Your request to ${isolate(name)}`,
};

export const SUBMIT = {
  title: 'Submit event',
  lead: 'A curator reviews it before it appears in What’s On.',
  eventTitle: 'Title',
  starts: 'Starts',
  startsHint: 'In the venue’s own time.',
  ends: 'Ends',
  timeZone: 'Time zone',
  timeZoneHint: 'The venue’s zone or its city, such as New York.',
  venue: 'Venue',
  link: 'Link (optional)',
  description: 'Description (optional)',
  checkTimes: 'Check the start and end above.',
  send: 'Send for review',
  label: (title: string) => `Your event “${isolate(title)}”`,
  submissions: 'Your submissions',
  none: 'Events that you submit appear here, with a curator’s answer.',
  statuses: {
    unsent: 'Waiting to send',
    pending: 'Pending review',
    curated: 'Curated',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
  reason: (reason: string) => `Reason: ${isolate(reason)}`,
};
