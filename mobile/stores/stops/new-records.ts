import {
  FIRST_VERSIONS,
  stampSchema,
  stopSchema,
  toInstant,
  type Pin,
  type Position,
  type Stamp,
  type Stop,
  type StopDetail,
} from '@detention/core';
import type { Foundation } from '../account/foundation';

/** A stop on the driver's default terms, with their truck. */
export function newStop({ device, profile }: Foundation, fields: Partial<Stop>): Stop {
  const { defaultFreeMin, defaultRateCents, truckNo, trailerNo } = profile.store.getState().user;
  return stopSchema.parse({
    id: device.newId(),
    type: 'delivery',
    freeMin: defaultFreeMin,
    rateCents: defaultRateCents,
    truckNo,
    trailerNo,
    createdAt: toInstant(device.clock()),
    phoneTimeZone: device.timeZone(),
    versions: FIRST_VERSIONS,
    ...fields,
  });
}

export function newStamp(
  { device, deviceId }: Foundation,
  fields: Pick<Stamp, 'stopId' | 'kind' | 'at'> & Partial<Stamp>,
): Stamp {
  return stampSchema.parse({ id: device.newId(), deviceId, versions: FIRST_VERSIONS, ...fields });
}

export function newPin(
  { device }: Foundation,
  facilityId: string,
  { ownPin }: Pick<StopDetail, 'ownPin'>,
  { lat, lng }: Position,
): Pin {
  // The newest pin stands, so this one must be newer even on a clock that is behind.
  const setAtMs = Math.max(device.clock(), ownPin ? Date.parse(ownPin.setAt) + 1 : 0);
  return { id: device.newId(), facilityId, lat, lng, setAt: toInstant(setAtMs) };
}
