import { attempt, deburr, memoize, uniq } from 'es-toolkit';

const DAY = 86_400_000;
const ZONE_NAME = /^[a-z][\w+/-]{1,63}$/i;
const WHOLE_NAME = /\/|^(utc|gmt)$/i;
const REGIONS = [
  'Europe',
  'America',
  'Asia',
  'Africa',
  'Australia',
  'Pacific',
  'Atlantic',
  'Indian',
];

/** A reading of a clock, with no zone: `2030-07-01T18:00`. */
type WallClock = string;

// Only the parts of Intl that Hermes has: @date-fns/tz would need polyfills there.
const clockOf = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    }),
);

function resolveZone(timeZone: string): string | undefined {
  const [, known] = attempt(
    () => new Intl.DateTimeFormat('en-GB', { timeZone }).resolvedOptions().timeZone,
  );
  if (known === null) return undefined;
  // Intl swaps some names for older ones, such as Asia/Calcutta for Asia/Kolkata.
  return known === 'UTC' || known.toLowerCase() === timeZone.toLowerCase()
    ? known
    : timeZone.replace(/(^|[/_])[a-z]/g, initial => initial.toUpperCase());
}

/**
 * The IANA name for a zone or its city ("new york"), or undefined when there is none.
 * Abbreviations are not taken: to Intl, BST is Bangladesh.
 */
export function knownZone(typed: string): string | undefined {
  const name = deburr(typed.trim()).replace(/\s+/g, '_');
  if (!ZONE_NAME.test(name)) return undefined;
  const names = WHOLE_NAME.test(name) ? [name] : REGIONS.map(region => `${region}/${name}`);
  return names.map(resolveZone).find(Boolean);
}

export const deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "Los Angeles" for America/Los_Angeles. */
export const zonePlace = (timeZone: string) => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

/** What clocks in a zone read at an instant. */
export function wallClockAt(at: Date | string | number, timeZone: string): WallClock {
  const [day, month, year, hour, minute] = clockOf(timeZone).format(new Date(at)).split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/**
 * The instants at which a zone's clocks show this reading, earliest first. There is none in the
 * hour skipped when clocks go forward, and there are two in the hour repeated when they go back.
 */
export function instantsAt(wallClock: WallClock, timeZone: string): Date[] {
  const reading = Date.parse(`${wallClock}Z`);
  if (Number.isNaN(reading)) return [];
  const offsetAt = (at: number) => Date.parse(`${wallClockAt(at, timeZone)}Z`) - at;
  return uniq([offsetAt(reading - DAY), offsetAt(reading + DAY)])
    .map(offset => new Date(reading - offset))
    .filter(at => wallClockAt(at, timeZone) === wallClock);
}
