import * as z from 'zod';

import { instant } from './common';
import { TEXT_LIMITS } from './limits';
import { storableString, textField } from './text';
import { instantsAt, knownZone, wallClockAt, zonePlace } from './timeZones';

const LINK_LENGTH = 2000;
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
/** An e-mail address reads as a user at a site, and so does `trusted.com@other.com`. */
const NOT_A_LINK = /\s|^\w+:\/*[^/\\?#]*@/;
const webAddress = z.url({ protocol: /^https?$/, hostname: /\./ });

const IN_RANGE = /^2[01]\d\d-/;
const OUT_OF_RANGE = 'Choose a year from 2000 to 2199.';
export const ENDS_TOO_SOON = 'The end must be after the start.';

const eventInstant = instant.regex(IN_RANGE, OUT_OF_RANGE);

const timeZone = storableString('The time zone')
  .refine(knownZone, {
    error: 'Enter a time zone or its city, such as Europe/London or New York.',
    abort: true,
  })
  .overwrite(typed => knownZone(typed) ?? typed);

/** A web address, or nothing. "example.com/demo-night" is taken to mean https. */
const link = storableString('The link')
  .trim()
  .max(LINK_LENGTH, 'That link is too long.')
  .overwrite(typed => (!typed || HAS_SCHEME.test(typed) ? typed : `https://${typed}`))
  .refine(
    typed => !typed || (!NOT_A_LINK.test(typed) && webAddress.safeParse(typed).success),
    'Enter a web address, such as https://example.com.',
  );

const wording = {
  title: textField('The title', TEXT_LIMITS.eventTitle, {
    whenEmpty: 'Give the event a title.',
    oneLine: true,
  }),
  venue: textField('The venue', TEXT_LIMITS.eventVenue, {
    whenEmpty: 'Say where it takes place.',
    oneLine: true,
  }),
  description: textField('The description', TEXT_LIMITS.eventDescription),
};

/** What a submitter or a curator writes about an event. */
export const eventDetails = z.object({
  ...wording,
  description: wording.description.optional(),
  startsAt: eventInstant,
  endsAt: eventInstant,
  timeZone,
  url: link.nullish(),
});
export type EventDetails = z.infer<typeof eventDetails>;

const wallClock = (whenEmpty: string) =>
  z
    .string()
    .regex(/^\d+-\d\d-\d\dT\d\d:\d\d$/, { error: whenEmpty, abort: true })
    .regex(IN_RANGE, OUT_OF_RANGE);

/** The event form of the app and the admin. Its times are as clocks at the venue read. */
export const eventForm = z
  .object({
    ...wording,
    startsAt: wallClock('Choose the day and time it starts.'),
    endsAt: wallClock('Choose the day and time it ends.'),
    timeZone,
    url: link,
  })
  .transform((typed, context): EventDetails => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const place = zonePlace(typed.timeZone);

    const [startsAt, endsAt] = (['startsAt', 'endsAt'] as const).map(field => {
      const [at, again] = instantsAt(typed[field], typed.timeZone);
      if (at && !again) return at.toISOString();
      const time = typed[field].slice(-5);
      const trouble = at
        ? `${time} happens twice in ${place} that day, as the clocks go back.`
        : `${time} does not exist in ${place} that day, as the clocks go forward.`;
      refuse(field, `${trouble} Choose a time before or after the change.`);
    });
    if (!startsAt || !endsAt) return z.NEVER;
    if (endsAt <= startsAt) refuse('endsAt', ENDS_TOO_SOON);
    return { ...typed, startsAt, endsAt };
  });
export type EventForm = z.input<typeof eventForm>;

export const blankEventForm = (zone: string): EventForm => ({
  title: '',
  startsAt: '',
  endsAt: '',
  timeZone: zone,
  venue: '',
  url: '',
  description: '',
});

export const toEventForm = (event: EventDetails): EventForm => ({
  title: event.title,
  startsAt: wallClockAt(event.startsAt, event.timeZone),
  endsAt: wallClockAt(event.endsAt, event.timeZone),
  timeZone: event.timeZone,
  venue: event.venue,
  url: event.url ?? '',
  description: event.description ?? '',
});
