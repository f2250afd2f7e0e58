import type { Facility } from '../models';
import type { Position } from './geo';
import { placeAt, type PlaceIndex } from './place-index';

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
  facilityAt(place: number): Facility;
  comesBefore(place: number, other: number): boolean;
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
  const nameAt = (place: number): string =>
    (names[place] ??= (indexAt(place).details[rowAt(place)] ?? '').toLowerCase());
  // The same object each time, so that a row which stays on screen is not drawn again.
  const facilities = new Map<number, Facility>();

  return {
    count,
    offsets,
    isCurrent,
    facilityAt(place) {
      if (!facilities.has(place)) facilities.set(place, placeAt(indexAt(place), rowAt(place)));
      return facilities.get(place) as Facility;
    },
    comesBefore(place, other) {
      const gap = (remoteness[place] as number) - (remoteness[other] as number);
      return gap === 0 ? nameAt(place) < nameAt(other) : gap < 0;
    },
  };
}
