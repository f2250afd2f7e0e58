import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Facility, Pin, StopDetail } from '../models';
import { standingStamps } from '../stamps/standing';
import { positionOf } from './geo';
import { US_STATES } from './us-states';

export function facilityTimeZone(facility: Facility, ownPin: Pin | null): string {
  const position = ownPin ?? positionOf(facility);
  const atPin = position && lookUpTimeZone(position.lat, position.lng);
  // A port's pin can lie on the water, where the map only knows nautical zones.
  return atPin && !atPin.startsWith('Etc/') ? atPin : (US_STATES[facility.state]?.timeZone ?? 'UTC');
}

/** The zone in which a stop's times are typed and shown, wherever the phone is. */
export function stopTimeZone({
  stop,
  facility,
  ownPin,
  stamps,
}: Pick<StopDetail, 'stop' | 'facility' | 'ownPin' | 'stamps'>): string {
  if (facility) return facilityTimeZone(facility, ownPin);
  const { arrived } = standingStamps(stamps);
  const position = arrived && positionOf(arrived);
  return position ? lookUpTimeZone(position.lat, position.lng) : (stop.phoneTimeZone ?? 'UTC');
}
