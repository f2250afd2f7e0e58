import type { Facility } from '../models';
import type { Position } from './geo';
import { detailsAt, placeAt, type PlaceIndex } from './place-index';

const RADIANS = Math.PI / 180;
/** Past any real remoteness, which runs from -1 to 1. */
const UNPINNED = 2;

/** Decides between places that match equally well. */
export interface FacilityOrder {
  /** These come first, in this order. */
  firstIds?: readonly string[];
  /** The rest go by distance from here, or else by name. */
  near?: Position | null;
  /** The driver's own pins, by facility, which outrank the facility's. */
  pins?: ReadonlyMap<string, Position>;
}

/** Several indexes as one list, in which each place has a number. */
export interface PlaceList {
  count: number;
  /** The number of each index's first place. */
  offsets: number[];
  /** 0 for a place of which a later index has a newer version. */
  isCurrent: Uint8Array;
  /** The first `limit` of these places, by score and then in the list's order. */
  best(places: readonly number[], scores: ArrayLike<number>, limit: number): Facility[];
}

/** Grows with the distance, and costs less to work out. */
function remotenessFrom(near: Position | null | undefined): (lat?: number | null, lng?: number | null) => number {
  if (!near) return () => UNPINNED;
  const [sinLat, cosLat] = [Math.sin(near.lat * RADIANS), Math.cos(near.lat * RADIANS)];
  return (lat, lng) =>
    typeof lat === 'number' && typeof lng === 'number'
      ? -sinLat * Math.sin(lat * RADIANS) - cosLat * Math.cos(lat * RADIANS) * Math.cos((lng - near.lng) * RADIANS)
      : UNPINNED;
}

export function listPlaces(indexes: readonly PlaceIndex[], { firstIds = [], near, pins }: FacilityOrder): PlaceList {
  const count = indexes.reduce((sum, { ids }) => sum + ids.length, 0);
  const remotenessOf = remotenessFrom(near);
  const offsets: number[] = [];
  const [indexOf, remoteness] = [new Uint32Array(count), new Float64Array(count)];
  const isCurrent = new Uint8Array(count);
  const placeById = new Map<string, number>();

  let next = 0;
  indexes.forEach(({ ids, lats, lngs }, at) => {
    offsets.push(next);
    indexOf.fill(at, next, next + ids.length);
    for (let row = 0; row < ids.length; row++, next++) {
      placeById.set(ids[row] as string, next);
      remoteness[next] = remotenessOf(lats[row], lngs[row]);
    }
  });
  placeById.forEach((place) => (isCurrent[place] = 1));

  function setRemoteness(id: string, value: number): void {
    const place = placeById.get(id);
    if (place !== undefined) remoteness[place] = value;
  }
  pins?.forEach(({ lat, lng }, id) => setRemoteness(id, remotenessOf(lat, lng)));
  firstIds.forEach((id, rank) => setRemoteness(id, rank - firstIds.length - 1));

  const indexAt = (place: number): PlaceIndex => indexes[indexOf[place] as number] as PlaceIndex;
  const rowAt = (place: number): number => place - (offsets[indexOf[place] as number] as number);
  const names = new Array<string | undefined>(count);
  const nameAt = (place: number): string => (names[place] ??= detailsAt(indexAt(place), rowAt(place)).toLowerCase());
  // The same object each time, so that a row which stays on screen is not drawn again.
  const facilities = new Map<number, Facility>();

  function facilityAt(place: number): Facility {
    if (!facilities.has(place)) facilities.set(place, placeAt(indexAt(place), rowAt(place)));
    return facilities.get(place) as Facility;
  }

  const best: PlaceList['best'] = (places, scores, limit) => {
    function beats(place: number, rival: number | undefined): boolean {
      if (rival === undefined) return false;
      if (scores[place] !== scores[rival]) return (scores[place] as number) > (scores[rival] as number);
      const gap = (remoteness[place] as number) - (remoteness[rival] as number);
      return gap === 0 ? nameAt(place) < nameAt(rival) : gap < 0;
    }
    const top: number[] = [];
    let [leastScore, mostRemote] = [0, Infinity];
    for (let next = 0; next < places.length; next++) {
      const place = places[next] as number;
      const score = scores[place] as number;
      // Nearly all end here, with no call, which is what costs where there is no JIT.
      if (score < leastScore || (score === leastScore && (remoteness[place] as number) > mostRemote)) continue;
      let at = top.length;
      while (beats(place, top[at - 1])) at -= 1;
      if (at >= limit) continue;
      top.splice(at, 0, place);
      if (top.length > limit) top.pop();
      const last = top[limit - 1];
      if (last !== undefined) [leastScore, mostRemote] = [scores[last] as number, remoteness[last] as number];
    }
    return top.map(facilityAt);
  };

  return { count, offsets, isCurrent, best };
}
