// node scripts/draw-us-map.mjs: writes core/src/places/us-map-data.ts, which us-map.ts there explains and reads.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { find } from 'geo-tz/all';
import zipcodes from 'zipcodes';
import { ROOT } from './run.mjs';

// In hundredths of a degree. Every zone line of the lower 48 states runs inside this box.
const [SOUTH, NORTH, WEST, EAST] = [2_440, 4_940, -12_000, -7_900];
const STRIDE = 5;
const BANDS_PER_DEGREE = 2;

/** @type {[string, RegExp][]} */
const CLOCKS = [
  ['C', /^America\/(Chicago|Menominee|North_Dakota|Indiana\/(Knox|Tell_City))/],
  ['E', /^America\/(New_York|Detroit|Kentucky|Indiana)/],
  ['M', /^America\/(Denver|Boise)/],
  ['A', /^America\/Phoenix/],
  ['P', /^America\/Los_Angeles/],
];

/** @type {(lat: number, lng: number) => string | undefined} */
function clockAt(lat, lng) {
  const names = find(lat / 100, lng / 100);
  return CLOCKS.find(([, pattern]) => names.some((name) => pattern.test(name)))?.[0];
}

/**
 * Water and foreign ground take the nearest US clock in their row.
 * @param {number} lat
 */
function drawRow(lat) {
  let row = '';
  let last = { lng: WEST, clock: '' };
  for (let lng = WEST; lng <= EAST; lng += STRIDE) {
    const isSteady = clockAt(lat, lng) === clockAt(lat, lng - STRIDE);
    for (let at = isSteady ? lng : lng - STRIDE + 1; at <= lng; at++) {
      const clock = clockAt(lat, at);
      if (!clock) continue;
      if (clock !== last.clock) row += `${last.clock && -Math.ceil((last.lng + at) / 2)}${clock}`;
      last = { lng: at, clock };
    }
  }
  return row;
}

/** @type {Record<number, string>} */
const clocks = {};
for (let lat = SOUTH, previous = ''; lat <= NORTH; lat++) {
  const row = drawRow(lat);
  if (row && row !== previous) clocks[lat] = previous = row;
}

/** @type {Record<string, Record<number, number[]>>} */
const states = {};
for (const { country, state, latitude, longitude } of Object.values(zipcodes.codes)) {
  // Military and freely associated "states" are abroad, and a few rows have lost their minus sign.
  if (country !== 'US' || /^(A[AEP]|FM|MH|PW)$/.test(state) || longitude > 0 !== /^(GU|MP)$/.test(state)) continue;
  const bands = (states[state] ??= {});
  const band = Math.round(latitude * BANDS_PER_DEGREE);
  const ends = [...(bands[band] ?? []), Math.round(longitude * 10) / 10];
  bands[band] = [Math.min(...ends), Math.max(...ends)];
}

const source = `// Made by scripts/draw-us-map.mjs. The clocks come from timezone-boundary-builder, © OpenStreetMap contributors, ODbL.
export const clocks: Record<number, string> = ${JSON.stringify(clocks)};
export const states: Record<string, Record<number, number[]>> = ${JSON.stringify(states)};
`;
writeFileSync(join(ROOT, 'core/src/places/us-map-data.ts'), source);
