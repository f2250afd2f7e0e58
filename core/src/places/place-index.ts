import type { Facility, FacilityType } from '../models';
import { initialsOf, placeWords } from './place-words';

/** Goes up when `indexPlaces` gives other words, so that phones index their copy anew. */
export const PLACE_INDEX_VERSION = 1;

/**
 * A few thousand places, with the rows in which each word occurs. It is plain JSON of few and flat
 * values, so that a phone can keep it on disk and load it without building an object for each place.
 */
export interface PlaceIndex {
  ids: string[];
  lats: (number | null)[];
  lngs: (number | null)[];
  /** The rest of each place as JSON, name first. */
  details: string[];
  /** Sorted. */
  words: string[];
  /** For each word, one character per row. */
  rows: string[];
}

/** Keeps the characters clear of those that JSON has to escape. */
const FIRST_ROW_CODE = 93;
/** Well below the surrogates, which do not survive storage. */
const PLACES_PER_INDEX = 5_000;

// No typed word keeps its punctuation, so these are never matched by accident.
export const stateMark = (state: string): string => `#${state}`;
export const typeMark = (type: FacilityType | ''): string => `@${type}`;
export const initialsMark = (initials: string): string => `=${initials}.`;

/** A hidden place keeps its row, to cover an older version of itself, and has no words. */
function wordsOf(facility: Facility): Set<string> {
  if (facility.hidden) return new Set();
  const initials = initialsOf(facility.name);
  const marks = [stateMark(facility.state), typeMark(facility.type), ...(initials ? [initialsMark(initials)] : [])];
  return new Set([...placeWords(facility), ...marks]);
}

export function indexPlaces(facilities: readonly Facility[]): PlaceIndex[] {
  return Array.from({ length: Math.ceil(facilities.length / PLACES_PER_INDEX) }, (_, part) =>
    indexOf(facilities.slice(part * PLACES_PER_INDEX, (part + 1) * PLACES_PER_INDEX)),
  );
}

function indexOf(facilities: readonly Facility[]): PlaceIndex {
  const rowsByWord = new Map<string, string>();
  facilities.forEach((facility, row) => {
    const code = String.fromCharCode(FIRST_ROW_CODE + row);
    for (const word of wordsOf(facility)) rowsByWord.set(word, (rowsByWord.get(word) ?? '') + code);
  });
  const words = [...rowsByWord.keys()].sort();
  return {
    ids: facilities.map(({ id }) => id),
    lats: facilities.map(({ lat }) => lat),
    lngs: facilities.map(({ lng }) => lng),
    details: facilities.map(detailsOf),
    words,
    rows: words.map((word) => rowsByWord.get(word) ?? ''),
  };
}

/** Left out of `details`, which halves them. */
const USUAL: Record<string, unknown> = {
  type: 'dock',
  pinApproximate: false,
  source: 'preloaded',
  hidden: false,
  versions: {},
};

function detailsOf(facility: Facility): string {
  const { name, city } = facility;
  const isKept = ([field, value]: [string, unknown]): boolean =>
    !['id', 'lat', 'lng'].includes(field) && JSON.stringify(USUAL[field]) !== JSON.stringify(value);
  return JSON.stringify({ name, city, ...Object.fromEntries(Object.entries(facility).filter(isKept)) });
}

export function placeAt({ ids, lats, lngs, details }: PlaceIndex, row: number): Facility {
  return { ...USUAL, id: ids[row], lat: lats[row], lng: lngs[row], ...JSON.parse(details[row] ?? '{}') };
}

/** Visits each row of each word that begins with `start` and passes `accepts`. A row may come more than once. */
export function forEachRow(
  { words, rows }: PlaceIndex,
  start: string,
  visit: (row: number, word: string) => void,
  accepts?: (word: string) => boolean,
): void {
  let [low, high] = [0, words.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((words[middle] as string) < start) low = middle + 1;
    else high = middle;
  }
  for (let at = low, word = words[at]; word?.startsWith(start); word = words[++at]) {
    if (accepts && !accepts(word)) continue;
    const codes = rows[at] as string;
    for (let next = 0; next < codes.length; next++) visit(codes.charCodeAt(next) - FIRST_ROW_CODE, word);
  }
}
