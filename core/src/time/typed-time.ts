import { toInstant } from './units';
import { instantsAtWallTime, wallTimeAt, type WallTime } from './wall-time';

/** A date and minute as the driver gave it, in a zone that may still change with the facility. */
export interface TypedTime {
  wall: WallTime | null;
  /** In the hour that autumn repeats: 0 for the first pass and 1 for the second. */
  pass: number | null;
}

export function toTypedTime(instant: string | null, timeZone: string): TypedTime {
  if (instant === null) return { wall: null, pass: null };
  const epochMs = Date.parse(instant);
  const wall = { ...wallTimeAt(epochMs, timeZone), second: 0 };
  const passes = instantsAtWallTime(wall, timeZone);
  return { wall, pass: passes.length > 1 ? passes.filter((each) => each <= epochMs).length - 1 : null };
}

export function readTypedTime({ wall, pass }: TypedTime, timeZone: string): { at: string } | { error: string } {
  if (!wall) return { error: 'Enter the date and time.' };
  if (wall.year < 2000 || wall.year > 2199) return { error: 'Check the year.' };
  const passes = instantsAtWallTime({ ...wall, second: 0 }, timeZone);
  if (passes.length === 0) return { error: 'Clocks skip that hour for daylight saving. Choose another time.' };
  const epochMs = passes.length === 1 ? passes[0] : passes[pass ?? -1];
  if (epochMs === undefined) return { error: 'That hour comes twice as clocks go back. Choose which one.' };
  return { at: toInstant(epochMs) };
}
