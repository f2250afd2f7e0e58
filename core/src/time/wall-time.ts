import { DAY_MS, floorTo, SECOND_MS } from './units';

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

export function wallTimeAt(epochMs: number, timeZone: string): WallTime {
  const parts = formatterFor(timeZone).formatToParts(epochMs);
  const part = (type: keyof WallTime): number => Number(parts.find((each) => each.type === type)?.value);
  return {
    year: part('year'),
    month: part('month'),
    day: part('day'),
    // Some engines call midnight 24.
    hour: part('hour') % 24,
    minute: part('minute'),
    second: part('second'),
  };
}

export function wallTimeAsUtc(wall: WallTime): number {
  return Date.UTC(wall.year, wall.month - 1, wall.day, wall.hour, wall.minute, wall.second);
}

export function utcOffsetMs(epochMs: number, timeZone: string): number {
  return wallTimeAsUtc(wallTimeAt(epochMs, timeZone)) - floorTo(epochMs, SECOND_MS);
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
