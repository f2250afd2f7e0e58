import type { Facility, FacilityType } from '../models';
import { remembering } from '../remembering';
import { typedWords } from '../text/words';
import {
  FIRST_ROW_CODE,
  forEachWord,
  hasWordFrom,
  initialsMark,
  letterMark,
  wholeWordStart,
  stateMark,
  typeMark,
  type PlaceIndex,
} from './place-index';
import { listPlaces, type FacilityOrder } from './place-order';

export const FACILITY_TYPE_LABELS: Record<FacilityType, string> = { dock: 'Dock', ramp: 'Ramp', port: 'Port' };

const SHORTEST_MISTYPED = 4;
/** A keystroke changes one word, so the others need not be looked up again. */
const REMEMBERED = { starts: 1_000, hits: 64 };
/** A near match is shown when it has this share of the best one's weight. */
const NEAR_SHARE = 0.5;

export interface FacilityQuery {
  q?: string;
  state?: string;
  type?: FacilityType;
}

export interface FacilityMatches {
  facilities: Facility[];
  /** No place has every word as it was typed, and these are the closest. */
  isNear: boolean;
}

export type FacilitySearch = (query: FacilityQuery, limit: number) => FacilityMatches;

/** The places that one typed word finds, each by its number in the whole directory. */
interface Hits {
  places: number[];
  /** For every place: 0 for no match, 1 for a word's start, 2 for a whole word where that tells. */
  strength: Uint8Array;
}

const startsOf = (word: string): string[] =>
  /^[a-z]$/.test(word) ? [letterMark(word), wholeWordStart(word)] : [word, initialsMark(word)];

/** Whether `word` begins with `typed` but for one letter that was dropped, added, mistaken or swapped. */
function startsWithOneSlip(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at += 1;
  const [wrong, next] = [typed[at], typed[at + 1]];
  // Most words end here, before any text is cut.
  if (next && word[at] !== next && word[at + 1] !== next && word[at + 1] !== wrong) return false;
  const rest = typed.slice(at + 1);
  return (
    word.startsWith(typed.slice(at), at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(rest, at + 1) ||
    word.startsWith(`${next}${wrong}${typed.slice(at + 2)}`, at)
  );
}

/** Where a place is in more than one index, the last one stands. */
export function createFacilitySearch(indexes: readonly PlaceIndex[], order: FacilityOrder = {}): FacilitySearch {
  const { count, offsets, isCurrent, best } = listPlaces(indexes, order);

  function addHits(hits: Hits, start: string, accepts?: (word: string) => boolean): Hits {
    const { places, strength } = hits;
    // "ca" is California before it is Cargill, and "4" is not 47th. A longer word may be half typed.
    const wholeWord = /^([\p{L}\d]{1,2}|\d+)\t?$/u.exec(start)?.[1];
    indexes.forEach((index, at) => {
      const offset = (offsets[at] as number) - FIRST_ROW_CODE;
      forEachWord(index, start, (word, rows) => {
        if (accepts && !accepts(word)) return;
        const level = word === wholeWord ? 2 : 1;
        for (let next = 0; next < rows.length; next++) {
          const place = offset + rows.charCodeAt(next);
          const before = strength[place] as number;
          if (before >= level || !isCurrent[place]) continue;
          if (before === 0) places.push(place);
          strength[place] = level;
        }
      });
    });
    return hits;
  }

  const noHits = (): Hits => ({ places: [], strength: new Uint8Array(count) });
  // Most starts that no place has are ruled out by a shorter one, which the last keystroke looked up.
  const isKnown: (start: string) => boolean = remembering(
    REMEMBERED.starts,
    (start) => (start.length < 2 || isKnown(start.slice(0, -1))) && indexes.some((index) => hasWordFrom(index, start)),
  );
  const hitsOfKnown = remembering(REMEMBERED.hits, (starts) =>
    starts
      .split(' ')
      .filter(Boolean)
      .reduce((hits, start) => addHits(hits, start), noHits()),
  );
  const hitsOf = (...starts: string[]): Hits => hitsOfKnown(starts.filter(isKnown).join(' '));

  let all: Hits | undefined;
  const everyPlace = (): Hits => (all ??= hitsOf(typeMark('')));

  function withEvery(required: Hits[], limit: number): Facility[] {
    const [rarest = everyPlace(), ...others] = [...required].sort((a, b) => a.places.length - b.places.length);
    const scores = rarest.strength.slice();
    let { places } = rarest;
    for (const { strength } of others) {
      places = places.filter((place) => strength[place] !== 0);
      for (const place of places) (scores[place] as number) += strength[place] as number;
    }
    return best(places, scores, limit);
  }

  /** A rare word weighs more than a common one: of "corwith depot", "corwith" is what matters. */
  function withMost(wanted: Hits[], filters: Hits[], limit: number): Facility[] {
    const scores = new Float64Array(count);
    const found: number[] = [];
    let highest = 0;
    for (const { places, strength } of wanted) {
      const weight = Math.log(1 + count / places.length);
      for (const place of places) {
        if (filters.length > 0 && filters.some((filter) => filter.strength[place] === 0)) continue;
        if (scores[place] === 0) found.push(place);
        const score = (scores[place] as number) + weight + (strength[place] as number) / 100;
        scores[place] = score;
        highest = Math.max(highest, score);
      }
    }
    const close = found.filter((place) => (scores[place] as number) >= highest * NEAR_SHARE);
    return best(close, scores, limit);
  }

  /** "global4" and "ns47th" are two words each, unless a place has them as one. */
  function parted(word: string): string[] {
    const parts = /^([a-z]+)(\d.*)$/.exec(word)?.slice(1);
    return parts && !isKnown(word) ? parts : [word];
  }

  return ({ q = '', state, type }, limit) => {
    const words = typedWords(q).flatMap(parted);
    const filters = [...(state ? [stateMark(state)] : []), ...(type ? [typeMark(type)] : [])].map((mark) =>
      hitsOf(mark),
    );
    // "wal mart" is also "walmart", which counts for both of its halves.
    const joined = (at: number): string[] => (at >= 0 && at < words.length - 1 ? [`${words[at]}${words[at + 1]}`] : []);
    const wanted = words.map((word, at) => hitsOf(...startsOf(word), ...joined(at - 1), ...joined(at)));
    const exact = withEvery([...wanted, ...filters], limit);
    if (exact.length > 0) return { facilities: exact, isNear: false };

    const forgiven = words.map((word, at) => {
      const hits = wanted[at] as Hits;
      const mayBeMistyped = hits.places.length === 0 && word.length >= SHORTEST_MISTYPED && !/\d/.test(word);
      return mayBeMistyped ? addHits(noHits(), word.slice(0, 1), (known) => startsWithOneSlip(known, word)) : hits;
    });
    return { facilities: withMost(forgiven, filters, limit), isNear: true };
  };
}
