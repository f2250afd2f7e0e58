import type { Position } from './geo';
import { clocks, states } from './us-map-data';
import { ARIZONA, CENTRAL, EASTERN, MOUNTAIN, PACIFIC } from './us-states';

/*
 * `scripts/draw-us-map.mjs` makes the map. `clocks` has a row for each hundredth of a degree north, unless it repeats
 * the row below: "P11404M10303C" is Pacific up to 114.04° W, then Mountain up to 103.03° W, then Central.
 * `states` has each state's western and eastern ZIP centre in every half degree of latitude.
 */

const CLOCKS: Record<string, string> = { E: EASTERN, C: CENTRAL, M: MOUNTAIN, A: ARIZONA, P: PACIFIC };
const [SOUTH, NORTH] = [2_400, 5_000];

/** The zone at a place in or beside the lower 48 states. Null to their north and south. */
export function mainlandTimeZone({ lat, lng }: Position): string | null {
  let row = Math.round(lat * 100);
  if (row > NORTH) return null;
  while (row > SOUTH && !clocks[row]) row--;
  const west = Math.round(-lng * 100);
  const stretch = clocks[row]?.match(/\D\d*/g)?.find((each) => west > Number(each.slice(1)));
  return CLOCKS[stretch?.[0] ?? ''] ?? null;
}

/** True inside the state and for 50 to 90 miles around it. Alaska's ZIP centres lie far apart, so it gets more. */
export function isNearState({ lat, lng }: Position, state: string): boolean {
  const degrees = state === 'AK' ? 4 : 1.25;
  return Object.entries(states[state] ?? {}).some(
    ([band, [west = 0, east = 0]]) =>
      Math.abs(Number(band) / 2 - lat) <= degrees && lng >= west - degrees && lng <= east + degrees,
  );
}
