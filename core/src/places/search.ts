import type { Facility, FacilityType } from '../models';
import { foldText } from '../text/words';
import { forEachRow, initialsMark, stateMark, typeMark, type PlaceIndex } from './place-index';
import { listPlaces, type FacilityOrder } from './place-order';

export const FACILITY_TYPE_LABELS: Record<FacilityType, string> = { dock: 'Dock', ramp: 'Ramp', port: 'Port' };

const MAX_TYPED_WORDS = 12;
const SHORTEST_MISTYPED = 4;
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

/** Whether `word` begins with `typed` but for one letter that was dropped, added, mistaken or swapped. */
function startsWithOneSlip(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at += 1;
  const rest = typed.slice(at + 1);
  return (
    word.startsWith(typed.slice(at), at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(rest, at + 1) ||
    word.startsWith(`${typed[at + 1]}${typed[at]}${typed.slice(at + 2)}`, at)
  );
}

/** Where a place is in more than one index, the last one stands. */
export function createFacilitySearch(indexes: readonly PlaceIndex[], order: FacilityOrder = {}): FacilitySearch {
  const { count, offsets, isCurrent, facilityAt, comesBefore } = listPlaces(indexes, order);

  function addHits(hits: Hits, start: string, accepts?: (word: string) => boolean): Hits {
    const { places, strength } = hits;
    // "ca" is California before it is Cargill, and "4" is not 47th. A longer word may be half typed.
    const wholeWord = start.length <= 2 || /^\d+$/.test(start) ? start : null;
    indexes.forEach((index, at) => {
      const offset = offsets[at] as number;
      const visit = (row: number, word: string): void => {
        const place = offset + row;
        if (!isCurrent[place]) return;
        if (strength[place] === 0) places.push(place);
        if (strength[place] !== 2) strength[place] = word === wholeWord ? 2 : 1;
      };
      forEachRow(index, start, visit, accepts);
    });
    return hits;
  }

  const hitsOf = (...starts: string[]): Hits =>
    starts.reduce((hits, start) => addHits(hits, start), { places: [], strength: new Uint8Array(count) } as Hits);

  /** The best `limit` of the places that score above 0, without sorting them all. */
  function best(places: readonly number[], scoreOf: (place: number) => number, limit: number): Facility[] {
    const top: { place: number; score: number }[] = [];
    const beats = (place: number, score: number, rival: (typeof top)[number] | undefined): boolean =>
      !!rival && (score === rival.score ? comesBefore(place, rival.place) : score > rival.score);
    for (const place of places) {
      const score = scoreOf(place);
      if (score <= 0 || (top.length >= limit && !beats(place, score, top[limit - 1]))) continue;
      let at = top.length;
      while (beats(place, score, top[at - 1])) at -= 1;
      top.splice(at, 0, { place, score });
      if (top.length > limit) top.pop();
    }
    return top.map(({ place }) => facilityAt(place));
  }

  function withEvery(required: Hits[], limit: number): Facility[] {
    const rarest = required.reduce((a, b) => (b.places.length < a.places.length ? b : a));
    function scoreOf(place: number): number {
      let score = 0;
      for (const { strength } of required) {
        if (strength[place] === 0) return 0;
        score += strength[place] as number;
      }
      return score;
    }
    return best(rarest.places, scoreOf, limit);
  }

  /** A rare word weighs more than a common one: of "corwith depot", "corwith" is what matters. */
  function withMost(wanted: Hits[], filters: Hits[], limit: number): Facility[] {
    const scores = new Float64Array(count);
    const found: number[] = [];
    let highest = 0;
    for (const { places, strength } of wanted) {
      const weight = Math.log(1 + count / places.length);
      for (const place of places) {
        if (filters.some((filter) => filter.strength[place] === 0)) continue;
        if (scores[place] === 0) found.push(place);
        const score = (scores[place] as number) + weight + (strength[place] as number) / 100;
        scores[place] = score;
        highest = Math.max(highest, score);
      }
    }
    const scoreOf = (place: number): number =>
      (scores[place] as number) >= highest * NEAR_SHARE ? (scores[place] as number) : 0;
    return best(found, scoreOf, limit);
  }

  return ({ q = '', state, type }, limit) => {
    const words = foldText(q).split(' ').filter(Boolean).slice(0, MAX_TYPED_WORDS);
    const filters = [...(state ? [stateMark(state)] : []), ...(type ? [typeMark(type)] : [])].map((mark) =>
      hitsOf(mark),
    );
    // "wal mart" is also "walmart", which counts for both of its halves.
    const joined = (at: number): string[] => (at >= 0 && at < words.length - 1 ? [`${words[at]}${words[at + 1]}`] : []);
    const wanted = words.map((word, at) => hitsOf(word, initialsMark(word), ...joined(at - 1), ...joined(at)));
    const required = [...wanted, ...filters];
    const exact = withEvery(required.length > 0 ? required : [hitsOf(typeMark(''))], limit);
    if (exact.length > 0) return { facilities: exact, isNear: false };

    words.forEach((word, at) => {
      const hits = wanted[at] as Hits;
      const mayBeMistyped = hits.places.length === 0 && word.length >= SHORTEST_MISTYPED && !/\d/.test(word);
      if (mayBeMistyped) addHits(hits, word.slice(0, 1), (known) => startsWithOneSlip(known, word));
    });
    return { facilities: withMost(wanted, filters, limit), isNear: true };
  };
}
