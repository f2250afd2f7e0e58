import type { StopDetail } from '../models';
import { metersBetween, sitePin, type Position } from '../places/geo';
import { stopTimeZone } from '../places/time-zone';
import { isActive, isOnSite, STAMP_LABELS, stampsInOrder, stopState } from '../stamps/standing';
import { formatTime } from '../text/format';
import { alertId, type Alert } from './ids';

export const ZONE_RADIUS_METERS = 213;
const LEAST_EXIT_MARGIN_METERS = 30;

/** The circle around one stop's pin, with all that a prompt needs while the app is closed. */
export interface Zone extends Position {
  stopId: string;
  facilityName: string;
  timeZone: string;
  hasArrived: boolean;
  /** When the driver's plan stops covering auto-detect, or null if it has no end. */
  untilMs: number | null;
}

export type Side = 'inside' | 'outside';

export interface ZoneWatch {
  zone: Zone;
  /** Null until the first report, which only says where the truck already was. */
  side: Side | null;
  /** When the truck came to that side, if that led to a prompt and the time is known. */
  crossedMs?: number;
}

export interface Crossing {
  stopId: string;
  side: Side;
  atMs: number;
}

/** Null when the stop is over or has no exact pin. */
export function zoneOf(detail: StopDetail, untilMs: number): Zone | null {
  const state = stopState(detail.stop, detail.stamps);
  const pin = sitePin(detail);
  if (!pin || !detail.facility || !isActive(state)) return null;
  return {
    stopId: detail.stop.id,
    facilityName: detail.facility.name,
    timeZone: stopTimeZone(detail),
    lat: pin.lat,
    lng: pin.lng,
    hasArrived: isOnSite(state),
    untilMs: untilMs === Infinity ? null : untilMs,
  };
}

/** Changes with the stop and with its pin. */
export function zoneKey({ stopId, lat, lng }: Zone): string {
  return `${stopId}@${lat},${lng}`;
}

/** Watching the same circle again keeps the side, so the report that follows is no crossing. */
export function watchZone(previous: ZoneWatch | null, zone: Zone): ZoneWatch {
  return previous && zoneKey(previous.zone) === zoneKey(zone) ? { ...previous, zone } : { zone, side: null };
}

export function crossingOf({ zone, side, crossedMs }: ZoneWatch): Crossing | null {
  return side && crossedMs !== undefined ? { stopId: zone.stopId, side, atMs: crossedMs } : null;
}

/** The stamp that a crossing can give its time to. A stamp made since then shows that the truck had not left. */
export function crossingOffer(
  { stop, stamps }: Pick<StopDetail, 'stop' | 'stamps'>,
  crossing: Crossing | null,
): { kind: 'arrived' | 'departed'; atMs: number } | null {
  if (crossing?.stopId !== stop.id) return null;
  const { side, atMs } = crossing;
  const state = stopState(stop, stamps);
  if (side === 'inside') return state === 'planned' ? { kind: 'arrived', atMs } : null;
  const isLatest = stampsInOrder(stamps).every(({ at }) => Date.parse(at) <= atMs);
  return isOnSite(state) && isLatest ? { kind: 'departed', atMs } : null;
}

/** The id of the one prompt that makes sense for the stop as it stands. */
export function promptIdOf({ stopId, hasArrived }: Zone): string {
  return alertId(hasArrived ? 'logDeparted' : 'logArrived', stopId);
}

/**
 * The prompt for a report that the truck is on `side`, if that is news and calls for a stamp.
 * Only a report that `isTimely` tells when the truck crossed.
 */
export function promptFor({ zone, side: before }: ZoneWatch, side: Side, nowMs: number, isTimely = true): Alert | null {
  const hasCrossed = before !== null && before !== side;
  const callsForStamp = side === (zone.hasArrived ? 'outside' : 'inside');
  if (!hasCrossed || !callsForStamp || nowMs >= (zone.untilMs ?? Infinity)) return null;
  const [label, verb] = zone.hasArrived ? [STAMP_LABELS.departed, 'left'] : [STAMP_LABELS.arrived, 'reached'];
  return {
    id: promptIdOf(zone),
    atMs: nowMs,
    title: `Log ${label}?`,
    body: isTimely
      ? `You ${verb} ${zone.facilityName} at ${formatTime(nowMs, zone.timeZone)}. Tap ${label} to log it.`
      : `You ${verb} ${zone.facilityName} while the phone was not watching. Log ${label}, and check its time.`,
  };
}

/** For where no system watches the zone. Null when the fix can't tell, so jitter at the fence is no crossing. */
export function sideOfFix(zone: Position, fix: Position, accuracyM: number): Side | null {
  const meters = metersBetween(zone, fix);
  if (meters > ZONE_RADIUS_METERS + Math.max(accuracyM, LEAST_EXIT_MARGIN_METERS)) return 'outside';
  return meters <= ZONE_RADIUS_METERS && accuracyM <= ZONE_RADIUS_METERS ? 'inside' : null;
}
