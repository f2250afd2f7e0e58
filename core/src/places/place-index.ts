import type { Facility, FacilityType } from '../models';
import { placeInitials, placeWords } from './place-words';

/** Goes up when the words or their packing change, so that phones index their copy anew. */
export const PLACE_INDEX_VERSION = 4;

/**
 * A few thousand places, with the rows in which each word occurs. It is a few flat
 * values, so that a phone can keep it on disk and load it without building an object for each place.
 */
export interface PlaceIndex {
  ids: string[];
  lats: (number | null)[];
  lngs: (number | null)[];
  /** A line for each place, with the rest of it as JSON, name first. */
  details: string;
  /** A line for each word, in order: the word, a tab, and one character for each row that has it. */
  words: string;
}

/** Keeps the characters clear of the separators. */
export const FIRST_ROW_CODE = 93;
/** Well below the surrogates, which do not survive storage. */
const PLACES_PER_INDEX = 5_000;

// No typed word keeps its punctuation, so these are never matched by accident.
export const stateMark = (state: string): string => `#${state}`;
export const typeMark = (type: FacilityType | ''): string => `@${type}`;
export const initialsMark = (initials: string): string => `=${initials}.`;
/** One letter starts hundreds of words, so their places are listed together as well. */
export const letterMark = (letter: string): string => `^${letter}`;
/** The start that only this very word has. */
export const wholeWordStart = (word: string): string => `${word}\t`;

/** A hidden place keeps its row, to cover an older version of itself, and has no words. */
function wordsOf(facility: Facility): Set<string> {
  if (facility.hidden) return new Set();
  const marks = [stateMark(facility.state), typeMark(facility.type), ...placeInitials(facility).map(initialsMark)];
  const words = placeWords(facility);
  const letters = words.filter((word) => /^[a-z]/.test(word)).map((word) => letterMark(word.charAt(0)));
  return new Set([...words, ...letters, ...marks]);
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
    details: facilities.map(detailsOf).join('\n'),
    words: words.map((word) => `${word}\t${rowsByWord.get(word)}\n`).join(''),
  };
}

/** For storage. The long strings stay as they are, since parsing them as JSON would take most of a load's time. */
export function packIndexes(indexes: readonly PlaceIndex[]): string {
  return indexes.map(({ details, words, ...rest }) => [JSON.stringify(rest), details, words].join('\f')).join('\v');
}

export function unpackIndexes(packed: string): PlaceIndex[] {
  return packed
    .split('\v')
    .filter(Boolean)
    .map((index) => {
      const [rest = '', details, words] = index.split('\f');
      return { ...JSON.parse(rest), details, words };
    });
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

const splitDetails = new WeakMap<PlaceIndex, string[]>();

export function detailsAt(index: PlaceIndex, row: number): string {
  if (!splitDetails.has(index)) splitDetails.set(index, index.details.split('\n'));
  return splitDetails.get(index)?.[row] ?? '';
}

export function placeAt(index: PlaceIndex, row: number): Facility {
  const { ids, lats, lngs } = index;
  return { ...USUAL, id: ids[row], lat: lats[row], lng: lngs[row], ...JSON.parse(detailsAt(index, row)) };
}

/** Where the line of the first word from `start` on begins. */
function firstLineFrom(words: string, start: string): number {
  const lineFrom = (at: number): number => (at === 0 ? 0 : words.indexOf('\n', at - 1) + 1);
  let [low, high] = [0, words.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const line = lineFrom(middle);
    // A tab is below every letter, so what follows a short word never decides.
    if (line < words.length && words.slice(line, line + start.length) < start) low = line + 1;
    else high = middle;
  }
  return lineFrom(low);
}

export function hasWordFrom({ words }: PlaceIndex, start: string): boolean {
  return words.startsWith(start, firstLineFrom(words, start));
}

/** Visits each word that begins with `start`, with its rows as characters counted from `FIRST_ROW_CODE`. */
export function forEachWord({ words }: PlaceIndex, start: string, visit: (word: string, rows: string) => void): void {
  for (let line = firstLineFrom(words, start); words.startsWith(start, line);) {
    const tab = words.indexOf('\t', line);
    const end = words.indexOf('\n', tab);
    visit(words.slice(line, tab), words.slice(tab + 1, end));
    line = end + 1;
  }
}
