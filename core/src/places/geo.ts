import { getDistance } from 'geolib';
import type { Site, Stamp, Stop, StopDetail } from '../models';
import { standingStamps } from '../stamps/standing';

export const FAR_PIN_METERS = 1_000;

export interface Position {
  lat: number;
  lng: number;
}

export interface SitePin extends Position {
  setByDriver: boolean;
}

export function positionOf({ lat, lng }: { lat: number | null; lng: number | null }): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function metersBetween(from: Position, to: Position): number {
  return getDistance(from, to);
}

/** A facility's pin for this driver. Null when there is none, or only an approximate one. */
export function facilityPin({ facility, ownPin }: Pick<StopDetail, 'facility' | 'ownPin'>): SitePin | null {
  if (ownPin) return { lat: ownPin.lat, lng: ownPin.lng, setByDriver: true };
  const position = facility && !facility.pinApproximate ? positionOf(facility) : null;
  return position && { ...position, setByDriver: facility?.source === 'user' };
}

/** Null for a stop from a client that keeps no site, or that has changed the facility without it. */
export function ownSite({ site, facilityId }: Pick<Stop, 'site' | 'facilityId'>): Site | null {
  return site?.facilityId === facilityId ? site : null;
}

/** The pin to measure from and geofence: the facility's until Arrived, and from then on the stop's own. */
export function sitePin(detail: Pick<StopDetail, 'stop' | 'facility' | 'ownPin' | 'stamps'>): SitePin | null {
  const site = ownSite(detail.stop);
  return site && standingStamps(detail.stamps).arrived ? site.pin : facilityPin(detail);
}

export function metersFromPin(stamp: Pick<Stamp, 'lat' | 'lng'>, pin: Position | null): number | null {
  const position = positionOf(stamp);
  return position && pin && metersBetween(position, pin);
}

export function isFarFromPin(meters: number | null): boolean {
  return meters !== null && meters > FAR_PIN_METERS;
}

/** A looser fix would put the pin outside its own auto-detect zone. */
const PIN_ACCURACY_METERS = 200;

export function isGoodForPin({ locationIssue, accuracyM }: Pick<Stamp, 'locationIssue' | 'accuracyM'>): boolean {
  return locationIssue === null && (accuracyM ?? 0) <= PIN_ACCURACY_METERS;
}

export function googleMapsUrl({ lat, lng }: Position): string {
  return `https://www.google.com/maps?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
}
