import { wallClockAt, zonePlace } from './timeZones';

const HOUR = 3_600_000;

export const DOOR_OPENS_HOURS_BEFORE = 1;
export const ROOM_STAYS_OPEN_DAYS = 7;

type Moment = Date | string;

export interface EventTimes {
  startsAt: Moment;
  endsAt: Moment;
  timeZone: string;
}

const millisecondsOf = (at: Moment) => new Date(at).getTime();

export const doorOpensAt = ({ startsAt }: EventTimes) =>
  new Date(millisecondsOf(startsAt) - DOOR_OPENS_HOURS_BEFORE * HOUR);

export const hasEnded = ({ endsAt }: EventTimes, now: Date) => new Date(endsAt) <= now;

export const roomHasClosed = ({ endsAt }: EventTimes, now: Date) =>
  millisecondsOf(endsAt) + ROOM_STAYS_OPEN_DAYS * 24 * HOUR <= now.getTime();

const DAY_IN_WORDS = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'UTC',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

function readClock(at: Moment, timeZone: string) {
  const wallClock = wallClockAt(at, timeZone);
  const day = DAY_IN_WORDS.format(new Date(`${wallClock}Z`)).replace(',', '');
  return { day, time: wallClock.slice(-5) };
}

/** "Mon 1 Jul 2030, 17:00 Los Angeles time". */
export function describeMoment(at: Moment, timeZone: string): string {
  const { day, time } = readClock(at, timeZone);
  return `${day}, ${time} ${zonePlace(timeZone)} time`;
}

/** "Mon 1 Jul 2030, 18:00 to 20:00", as clocks in the given zone read. */
function describeSpan({ startsAt, endsAt, timeZone }: EventTimes): string {
  const [start, end] = [readClock(startsAt, timeZone), readClock(endsAt, timeZone)];
  return `${start.day}, ${start.time} to ${end.day === start.day ? '' : `${end.day}, `}${end.time}`;
}

/** An event's time where it happens and, only where that reads differently, for the viewer. */
export function describeTimes(event: EventTimes, viewerZone: string) {
  const there = describeSpan(event);
  const here = describeSpan({ ...event, timeZone: viewerZone });
  return here === there
    ? { there }
    : { there: `${there} ${zonePlace(event.timeZone)} time`, here: `${here} your time` };
}
