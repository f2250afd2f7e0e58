import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { utcOffsetMs, wallTimeAt } from '../time/wall-time';

/** An ISO instant or epoch milliseconds. */
export type Moment = string | number;

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const ZONE_LETTERS_BY_STANDARD_OFFSET: Record<number, string> = {
  [-4]: 'A',
  [-5]: 'E',
  [-6]: 'C',
  [-7]: 'M',
  [-8]: 'P',
  [-9]: 'AK',
  [-10]: 'H',
};
const FEET_PER_METER = 1 / 0.3048;
const FEET_PER_MILE = 5_280;

const epochMs = (moment: Moment): number => new Date(moment).getTime();
const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** For whole numbers. `toLocaleString` goes through Intl, which is slow on Hermes. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 photo", "2 photos". */
export function formatPlural(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatMoney(cents: number): string {
  const size = Math.abs(cents);
  return `${cents < 0 ? '-' : ''}$${formatCount(Math.floor(size / 100))}.${twoDigits(size % 100)}`;
}

export function formatRate(rateCents: number): string {
  return `${formatMoney(rateCents)} / h`;
}

export function formatMinutes(minutes: number): string {
  return `${formatCount(minutes)} min`;
}

/** "3:20:40" */
export function formatElapsed(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** "45 min", "2 h 5 min" */
export function formatSpan(durationMs: number): string {
  const minutes = Math.floor(Math.abs(durationMs) / MINUTE_MS);
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  if (hours < 72) return `${hours} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  return `${formatCount(Math.floor(hours / 24))} days${hours % 24 ? ` ${hours % 24} h` : ''}`;
}

export function formatDistance(meters: number): string {
  const feet = Math.round(meters * FEET_PER_METER);
  if (feet < 1_000) return `${feet} ft`;
  const miles = feet / FEET_PER_MILE;
  return `${miles < 100 ? miles.toFixed(1) : formatCount(Math.round(miles))} mi`;
}

export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "CST" or "CDT" in North America, else "UTC+10". */
export function formatZone(moment: Moment, timeZone: string): string {
  const at = epochMs(moment);
  const hours = utcOffsetMs(at, timeZone) / HOUR_MS;
  const januaryHours = utcOffsetMs(Date.UTC(new Date(at).getUTCFullYear(), 0, 15), timeZone) / HOUR_MS;
  const letters = /^America\/|Honolulu/.test(timeZone) && ZONE_LETTERS_BY_STANDARD_OFFSET[januaryHours];
  if (letters) return `${letters}${hours > januaryHours ? 'D' : 'S'}T`;
  return hours === 0 ? 'UTC' : `UTC${hours > 0 ? '+' : ''}${hours}`;
}

export interface TimeStyle {
  seconds?: boolean;
  /** Defaults to true. */
  zone?: boolean;
}

/** "8:00 AM CST" */
export function formatTime(moment: Moment, timeZone: string, { seconds, zone = true }: TimeStyle = {}): string {
  const { hour, minute, second } = wallTimeAt(epochMs(moment), timeZone);
  const digits = `${hour % 12 || 12}:${twoDigits(minute)}${seconds ? `:${twoDigits(second)}` : ''}`;
  return `${digits} ${hour < 12 ? 'AM' : 'PM'}${zone ? ` ${formatZone(moment, timeZone)}` : ''}`;
}

/** "Jan 6" */
export function formatDay(moment: Moment, timeZone: string): string {
  const { month, day } = wallTimeAt(epochMs(moment), timeZone);
  return `${MONTHS[month - 1]} ${day}`;
}

/** "Jan 6, 2027" */
export function formatDate(moment: Moment, timeZone: string): string {
  return `${formatDay(moment, timeZone)}, ${wallTimeAt(epochMs(moment), timeZone).year}`;
}

/** "Jan 6, 2027, 8:00 AM CST" */
export function formatDateTime(moment: Moment, timeZone: string, style?: TimeStyle): string {
  return `${formatDate(moment, timeZone)}, ${formatTime(moment, timeZone, style)}`;
}

/** The time alone on the reference's day, and with its day on any other. */
export function formatTimeNear(moment: Moment, reference: Moment, timeZone: string, style?: TimeStyle): string {
  const time = formatTime(moment, timeZone, style);
  const sameDay = formatDate(moment, timeZone) === formatDate(reference, timeZone);
  return sameDay ? time : `${formatDay(moment, timeZone)}, ${time}`;
}
