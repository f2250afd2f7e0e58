import type { Problem } from '../models';
import type { Position } from './geo';

const DECIMAL = String.raw`-?\d{1,3}\.\d+`;
/** A Google Maps link holds the place after "!3d", and only the view's centre after "@". */
const IN_LINKS = [
  new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(
    `(?:[?&](?:q|query|ll|daddr|destination|coordinate)=(?:loc:)?|/(?:search|place)/)(${DECIMAL}),[+ ]*(${DECIMAL})`,
  ),
  new RegExp(`(?:@|^geo:)(${DECIMAL}),(${DECIMAL})`),
];

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: (${NUMBER})(?: (${NUMBER}))?)?`;
const PAIRS = [
  new RegExp(`^([+-]?)(${NUMBER})()()() ([+-]?)(${NUMBER})()()()$`),
  new RegExp(`^${ANGLE} ([NSEW]) ${ANGLE} ([NSEW])$`),
];
const LETTERS_FIRST = /^([NSEW]) ([^NSEW]+) ([NSEW]) ([^NSEW]+)$/;

/** South, north, west and east edges: the states with Puerto Rico, the far Aleutians, the Marianas, Samoa. */
const US_AREAS = [
  [17, 72, -180, -64],
  [51, 54, 172, 180],
  [13, 21, 144, 147],
  [-15, -10, -172, -168],
] as const;

export function isInUnitedStates({ lat, lng }: Position): boolean {
  return US_AREAS.some(([south, north, west, east]) => lat >= south && lat <= north && lng >= west && lng <= east);
}

/** Latitude and longitude in either order: no place in the US is also one when they are swapped. */
function unitedStatesPosition(first: number, second: number): Position | undefined {
  return [
    { lat: first, lng: second },
    { lat: second, lng: first },
  ].find(isInUnitedStates);
}

function toDegrees([sign, degrees, minutes, seconds, letter]: (string | undefined)[]): number {
  const [wholeMinutes, wholeSeconds] = [Number(minutes || 0), Number(seconds || 0)];
  if (wholeMinutes >= 60 || wholeSeconds >= 60) return NaN;
  const size = Number((Number(degrees) + wholeMinutes / 60 + wholeSeconds / 3600).toFixed(7));
  return sign === '-' || letter === 'S' || letter === 'W' ? -size : size;
}

function readPair(text: string): [number, number] | null {
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const linked = IN_LINKS.map((pattern) => pattern.exec(link)).find(Boolean);
  if (linked) return [Number(linked[1]), Number(linked[2])];

  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  const plain = (hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(/\b(LAT|LATITUDE|LNG|LON|LONG|LONGITUDE|GPS)\b/g, ' ')
    .replace(/[−–—-]\s*/g, ' -')
    .replace(/[NSEW]/g, ' $& ')
    .replace(/[\s,;:=/()[\]°º'"′″‘’“”]+/g, ' ')
    .trim()
    .replace(LETTERS_FIRST, '$2 $1 $4 $3');
  const parts = PAIRS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return parts ? [toDegrees(parts.slice(1, 6)), toDegrees(parts.slice(6, 11))] : null;
}

const problem = (message: string): Problem => ({ code: 'bad_coordinates', field: 'pin', message });

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. */
export function parseCoordinates(text: string): Position | Problem {
  const pair = readPair(text.trim().slice(0, 2_000));
  if (!pair && /https?:\/\//i.test(text)) {
    return problem('That link holds no coordinates. In the map, press and hold the gate, then copy the two numbers.');
  }
  if (!pair || pair.some(Number.isNaN)) return problem('Enter coordinates like 41.5250, -88.0817.');
  const position = unitedStatesPosition(...pair);
  if (position) return position;
  const hint = unitedStatesPosition(pair[0], -pair[1]) ? ' The second number needs a minus sign.' : '';
  return problem(`Those coordinates are outside the US.${hint}`);
}
