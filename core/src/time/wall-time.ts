import { DAY_MS, floorTo, HOUR_MS, SECOND_MS } from './units';

/** What a clock on the wall shows. The month counts from 1. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

// Hermes is only reliable with numeric en-US parts and an explicit zone, so all else builds on those.
function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

function askOffsetMs(epochMs: number, timeZone: string): number {
  const parts = formatterFor(timeZone).formatToParts(epochMs);
  const part = (type: keyof WallTime): number => Number(parts.find((each) => each.type === type)?.value);
  // Some engines call midnight 24.
  const asUtc = Date.UTC(
    part('year'),
    part('month') - 1,
    part('day'),
    part('hour') % 24,
    part('minute'),
    part('second'),
  );
  return asUtc - floorTo(epochMs, SECOND_MS);
}

/** No North American zone changes its clocks and changes them back within the longest. */
const SPANS_MS = [16 * DAY_MS, DAY_MS, HOUR_MS];
const MOST_REMEMBERED = 2_000;
const offsets = new Map<string, Map<number, number>>();
let rememberedCount = 0;

function rememberedOffsetMs(epochMs: number, timeZone: string): number {
  const known = offsets.get(timeZone)?.get(epochMs);
  if (known !== undefined) return known;
  const offset = askOffsetMs(epochMs, timeZone);
  if (++rememberedCount > MOST_REMEMBERED) {
    offsets.clear();
    rememberedCount = 1;
  }
  offsets.set(timeZone, (offsets.get(timeZone) ?? new Map()).set(epochMs, offset));
  return offset;
}

/**
 * Intl is slow on Hermes, so it is asked only for the ends of a span, once,
 * and for a shorter span only where the clocks changed in between.
 */
export function utcOffsetMs(epochMs: number, timeZone: string): number {
  if (timeZone === 'UTC') return 0;
  for (const span of SPANS_MS) {
    const start = floorTo(epochMs, span);
    const offset = rememberedOffsetMs(start, timeZone);
    if (offset === rememberedOffsetMs(start + span, timeZone)) return offset;
  }
  return askOffsetMs(epochMs, timeZone);
}

export function wallTimeAt(epochMs: number, timeZone: string): WallTime {
  const wall = new Date(epochMs + utcOffsetMs(epochMs, timeZone));
  return {
    year: wall.getUTCFullYear(),
    month: wall.getUTCMonth() + 1,
    day: wall.getUTCDate(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
    second: wall.getUTCSeconds(),
  };
}

export function wallTimeAsUtc(wall: WallTime): number {
  return Date.UTC(wall.year, wall.month - 1, wall.day, wall.hour, wall.minute, wall.second);
}

/** Earliest first: none in the hour that spring skips, two in the hour that autumn repeats. */
export function instantsAtWallTime(wall: WallTime, timeZone: string): number[] {
  const asUtc = wallTimeAsUtc(wall);
  const offsets = new Set([utcOffsetMs(asUtc - DAY_MS, timeZone), utcOffsetMs(asUtc + DAY_MS, timeZone)]);
  return [...offsets]
    .filter((offset) => utcOffsetMs(asUtc - offset, timeZone) === offset)
    .map((offset) => asUtc - offset)
    .sort((a, b) => a - b);
}
