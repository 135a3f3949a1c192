import { AVAILABILITY_MAX_HOURS } from '@intro-network/contracts/limits';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { WORDS } from './wording';

export const PERIODS = ['hour', 'evening', 'custom'] as const;
export type Period = (typeof PERIODS)[number];

type End = { at: Date; fault?: undefined } | { at?: undefined; fault: string };

const CLOCK = 'HH:mm';
const EVENING = '18:00';

export const clockTime = (at: Date | string) => format(at, CLOCK);
export const latestEnd = (now: number) => addHours(now, AVAILABILITY_MAX_HOURS);

export function eveningEnd(now: number): End {
  const at = parse(EVENING, CLOCK, now);
  if (at.getTime() <= now) return { fault: WORDS.eveningPast };
  return at > latestEnd(now) ? { fault: WORDS.eveningTooFar } : { at };
}

/** The next time that the device's clock reads `time`, which may be after midnight. */
function customEnd(time: string, now: number): End {
  const today = parse(time, CLOCK, now);
  if (!isValid(today)) return { fault: WORDS.noTime };
  const at = today.getTime() > now ? today : parse(time, CLOCK, addDays(now, 1));
  return at > latestEnd(now) ? { fault: WORDS.tooFar } : { at };
}

export function endOf(period: Period, customTime: string, now: number): End {
  if (period === 'hour') return { at: addHours(now, 1) };
  return period === 'evening' ? eveningEnd(now) : customEnd(customTime, now);
}

export const endInWords = (at: Date, now: number) =>
  isSameDay(at, now) ? clockTime(at) : WORDS.tomorrow(clockTime(at));

/** "1 h 5 min", rounded up to the minute. Empty once the time has run out. */
export function timeLeft(until: string, now: number): string {
  const left = Math.max(differenceInMinutes(until, now, { roundingMethod: 'ceil' }), 0);
  const [hours, minutes] = [Math.floor(left / 60), left % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
