import { facilityPool, facilitySchema, nameKey, type Facility } from '@detention/core';
import { v5 as uuidFromName } from 'uuid';

export const placeSchema = facilitySchema.omit({ id: true, source: true, versions: true });
/** A preloaded facility as a list describes it, before it has an id. */
export type Place = Omit<Facility, 'id' | 'source' | 'versions'>;

const PLACE_NAMESPACE = '6f1c2f0e-5b7a-4c53-9a0d-3d1e8c7b2a46';

/** Lists have no ids in common, so a place is known by its name, town and street address. */
export function placeKey(place: Pick<Place, 'name' | 'city' | 'state' | 'address'>): string {
  return `${facilityPool(place).key}|${nameKey(place.address)}`;
}

/** The same on every server. */
export function placeId(place: Place): string {
  return uuidFromName(placeKey(place), PLACE_NAMESPACE);
}
