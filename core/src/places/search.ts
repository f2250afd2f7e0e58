import type { Facility, FacilityType } from '../models';
import { facilityWords, queryWords } from '../text/words';
import type { Position } from './geo';
import { US_STATES } from './us-states';

export const FACILITY_TYPE_LABELS: Record<FacilityType, string> = { dock: 'Dock', ramp: 'Ramp', port: 'Port' };

export interface DirectoryEntry {
  facility: Facility;
  /** What the search reads. Slow to make for a whole directory, so the phone keeps it on disk. */
  text: string;
  /** The driver's own pin, which outranks the facility's. */
  pin?: Position;
}

export interface FacilityQuery {
  q?: string;
  state?: string;
  type?: FacilityType;
}

export interface FacilityOrder {
  /** These come first, in this order. */
  firstIds?: readonly string[];
  /** The rest go by distance from here, or else by name. */
  near?: Position | null;
}

export type FacilitySearch = (query: FacilityQuery, limit: number) => Facility[];

// No typed word keeps its punctuation, so only the filters can match these.
const stateMark = (state: string): string => ` #${state}`;
const typeMark = (type: FacilityType): string => ` @${type}`;

export function directoryEntry(facility: Facility): DirectoryEntry {
  return { facility, text: facilityWords(facility) + stateMark(facility.state) + typeMark(facility.type) };
}

function byName(entries: readonly DirectoryEntry[]): DirectoryEntry[] {
  return [...entries].sort((a, b) => (a.text < b.text ? -1 : a.text > b.text ? 1 : 0));
}

function byDistance(entries: readonly DirectoryEntry[], near: Position): DirectoryEntry[] {
  const radians = Math.PI / 180;
  const [sinLat, cosLat] = [Math.sin(near.lat * radians), Math.cos(near.lat * radians)];
  const unpinned = 1e8;
  // Distance and place share one number, so the engine sorts natively, with no comparison function.
  const keys = new Float64Array(entries.length);
  entries.forEach(({ facility, pin }, place) => {
    const { lat, lng } = pin ?? facility;
    const cosine =
      lat === null || lng === null
        ? null
        : sinLat * Math.sin(lat * radians) + cosLat * Math.cos(lat * radians) * Math.cos((lng - near.lng) * radians);
    const meters = cosine === null ? unpinned : Math.round(Math.acos(Math.max(-1, Math.min(1, cosine))) * 6_378_137);
    keys[place] = meters * entries.length + place;
  });
  return Array.from(keys.sort(), (key) => entries[key % entries.length] as DirectoryEntry);
}

function inOrder(entries: readonly DirectoryEntry[], { firstIds = [], near }: FacilityOrder): DirectoryEntry[] {
  const first = new Map<string, DirectoryEntry | null>(firstIds.map((id) => [id, null]));
  const rest: DirectoryEntry[] = [];
  for (const entry of entries) {
    if (first.has(entry.facility.id)) first.set(entry.facility.id, entry);
    else rest.push(entry);
  }
  return [...first.values()].filter((entry) => entry !== null).concat(near ? byDistance(rest, near) : byName(rest));
}

/**
 * Orders the directory once and joins it into one text. A keystroke then costs a few native
 * `indexOf` calls that stop at the limit, which is quick even where there is no JIT.
 */
export function createFacilitySearch(entries: readonly DirectoryEntry[], order: FacilityOrder = {}): FacilitySearch {
  const ordered = inOrder(entries, order);
  const haystack = ordered.map(({ text }) => text).join('');
  const starts = new Int32Array(ordered.length + 1);
  ordered.forEach(({ text }, row) => (starts[row + 1] = (starts[row] ?? 0) + text.length));

  function nextRowWith(needle: string, fromRow: number): number {
    const offset = haystack.indexOf(needle, starts[fromRow]);
    if (offset < 0) return ordered.length;
    let [low, high] = [fromRow, ordered.length - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((starts[middle] ?? 0) <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  function collect(needles: string[], found: Set<Facility>, limit: number): void {
    for (let row = 0; row < ordered.length && found.size < limit;) {
      const candidate = row;
      for (const needle of needles) row = nextRowWith(needle, row);
      if (row === candidate) found.add((ordered[row++] as DirectoryEntry).facility);
    }
  }

  return ({ q = '', state, type }, limit) => {
    const words = queryWords(q);
    const filters = [...(state ? [stateMark(state)] : []), ...(type ? [typeMark(type)] : [])];
    const needles = [...words.map((word) => ` ${word}`), ...filters];
    const found = new Set<Facility>();
    // "ca" may be California or the start of Cargill: the state's places come first.
    const lastWord = words[words.length - 1]?.toUpperCase() ?? '';
    if (lastWord in US_STATES) collect([stateMark(lastWord), ...needles], found, limit);
    collect(needles, found, limit);
    return [...found];
  };
}
