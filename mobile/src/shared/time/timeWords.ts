import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { COMMON } from '../wording';

const dayAndMonth = (at: string, now: number) =>
  format(at, isSameYear(at, now) ? 'd MMM' : 'd MMM yyyy');

/** "5 min ago", "2 h ago", "3 days ago", and past a month the date. */
export function ageOf(at: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(at)) / 60_000);
  const days = Math.floor(minutes / 1440);
  if (minutes < 1) return COMMON.justNow;
  if (minutes < 60) return `${minutes} min ago`;
  if (days < 1) return `${Math.floor(minutes / 60)} h ago`;
  if (days <= 30) return `${days} ${days === 1 ? 'day' : 'days'} ago`;
  return dayAndMonth(at, now);
}

/** A day heading, in the device's time zone. */
export function dayOf(at: string, now: number): string {
  const named = [COMMON.today, COMMON.yesterday][differenceInCalendarDays(now, at)];
  return named ?? `${format(at, 'EEEE')} ${dayAndMonth(at, now)}`;
}

export const exactTimeOf = (at: string) => format(at, "EEEE d MMMM yyyy 'at' HH:mm");
