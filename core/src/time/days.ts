import { formatDate, formatDay } from '../text/format';
import { DAY_MS, toInstant } from './units';
import { utcOffsetMs } from './wall-time';

/** A date on the calendar, counted in days from 1970-01-01. */
export type DayNumber = number;

/** Gives the date of a moment in one zone. */
export function dayFinder(timeZone: string): (epochMs: number) => DayNumber {
  return (epochMs) => Math.floor((epochMs + utcOffsetMs(epochMs, timeZone)) / DAY_MS);
}

/** The month counts from 0, and may run past 11. */
export function firstDayOf(year: number, month = 0): DayNumber {
  return Date.UTC(year, month) / DAY_MS;
}

export function yearOfDay(day: DayNumber): number {
  return new Date(day * DAY_MS).getUTCFullYear();
}

export function mondayOf(day: DayNumber): DayNumber {
  // Day 0 was a Thursday.
  return day - ((day + 3) % 7);
}

/** "2027-01-06" */
export function isoDay(day: DayNumber): string {
  return toInstant(day * DAY_MS).slice(0, 10);
}

/** "Jan 6" */
export function formatDayNumber(day: DayNumber): string {
  return formatDay(day * DAY_MS, 'UTC');
}

/** "Jan 4 – Jan 10, 2027", or "Dec 28, 2026 – Jan 3, 2027". */
export function formatDayRange(first: DayNumber, last: DayNumber): string {
  const start = yearOfDay(first) === yearOfDay(last) ? formatDayNumber(first) : formatDate(first * DAY_MS, 'UTC');
  return `${start} – ${formatDate(last * DAY_MS, 'UTC')}`;
}

/** "Jan" */
export function formatMonth(day: DayNumber): string {
  return formatDayNumber(day).slice(0, 3);
}
