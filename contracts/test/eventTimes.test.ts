import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { blankEventForm, eventForm, toEventForm } from '../src/eventDetails';
import { describeTimes } from '../src/eventTimes';
import { instantsAt, knownZone, wallClockAt } from '../src/timeZones';

const fill = (startsAt, endsAt, zone = 'Europe/London') =>
  eventForm.safeParse({ ...blankEventForm(zone), title: 'T', venue: 'V', startsAt, endsAt });
const faults = ({ error }) => error.issues.map(({ path, message }) => [path[0], message]);

describe('the event form', () => {
  it('stores 1 July 18:00 in London as 17:00 UTC, and shows it as 18:00', () => {
    const { data } = fill('2030-07-01T18:00', '2030-07-01T20:00');
    expect(data.startsAt).toBe('2030-07-01T17:00:00.000Z');
    expect(toEventForm(data).startsAt).toBe('2030-07-01T18:00');
    expect(describeTimes(data, 'Europe/Dublin')).toEqual({
      there: 'Mon 1 Jul 2030, 18:00 to 20:00',
    });
  });

  it('says when a clock change skips or repeats the time', () => {
    expect(faults(fill('2030-03-31T01:30', '2030-03-31T04:00'))).toEqual([
      ['startsAt', expect.stringContaining('01:30 does not exist in London that day')],
    ]);
    expect(faults(fill('2030-10-26T22:00', '2030-10-27T01:30'))).toEqual([
      ['endsAt', expect.stringContaining('01:30 happens twice in London that day')],
    ]);
  });

  it('refuses an end before the start, a missing time and a far year', () => {
    expect(faults(fill('2030-07-01T18:00', '2030-07-01T18:00'))).toEqual([
      ['endsAt', 'The end must be after the start.'],
    ]);
    expect(faults(fill('', '20300-07-01T18:00'))).toEqual([
      ['startsAt', 'Choose the day and time it starts.'],
      ['endsAt', 'Choose a year from 2000 to 2199.'],
    ]);
  });
});

it('gives the viewer’s time too where it differs, with the day when that changes', () => {
  const { data } = fill('2030-07-01T18:00', '2030-07-01T21:00', 'America/Los_Angeles');
  expect(describeTimes(data, 'America/New_York')).toEqual({
    there: 'Mon 1 Jul 2030, 18:00 to 21:00 Los Angeles time',
    here: 'Mon 1 Jul 2030, 21:00 to Tue 2 Jul 2030, 00:00 your time',
  });
});

it('finds every instant again from its wall clock, in every zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const minutes = fc.integer({ min: Date.UTC(2000) / 60_000, max: Date.UTC(2040) / 60_000 });
  fc.assert(
    fc.property(zones, minutes, (zone, minute) => {
      const at = new Date(minute * 60_000);
      expect(instantsAt(wallClockAt(at, zone), zone)).toContainEqual(at);
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(instantsAt('2030-04-07T01:45', 'Australia/Lord_Howe')).toHaveLength(2);
  expect(instantsAt('2011-12-30T12:00', 'Pacific/Apia')).toEqual([]);
});

it.each([
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['kolkata', 'Asia/Kolkata'],
  [' são  paulo', 'America/Sao_Paulo'],
  ['utc', 'UTC'],
  ['BST', undefined],
  ['Nowhere', undefined],
])('reads the zone %j as %s', (typed, zone) => {
  expect(knownZone(typed)).toBe(zone);
});
