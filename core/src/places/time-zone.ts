import lookUpRoughly from '@photostructure/tz-lookup';
import type { Facility, Pin, StopDetail } from '../models';
import { standingStamps } from '../stamps/standing';
import { isTimeZone } from '../time/wall-time';
import { ownSite, positionOf, type Position } from './geo';
import { isNearState, mainlandTimeZone } from './us-map';
import { ALEUTIAN, ARIZONA, CENTRAL, EASTERN, MOUNTAIN, PACIFIC, US_STATES } from './us-states';

const ALEUTIAN_FROM_LNG = -169.5;
const ALEUTIAN_UP_TO_LAT = 54;

/** The zones that a driver can choose between, by the names that drivers use. */
export const ZONE_NAMES: Record<string, string> = {
  [EASTERN]: 'Eastern',
  [CENTRAL]: 'Central',
  [MOUNTAIN]: 'Mountain',
  [ARIZONA]: 'Arizona',
  [PACIFIC]: 'Pacific',
  'America/Anchorage': 'Alaska',
  [ALEUTIAN]: 'Aleutian',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
  'Pacific/Pago_Pago': 'Samoa',
  'Pacific/Guam': 'Chamorro',
};

/** One zone, or two for a split state, with the one that most of it keeps first. */
export function zonesOfState(state: string): string[] {
  const { timeZone = 'UTC', otherZone } = US_STATES[state] ?? {};
  return otherZone ? [timeZone, otherZone] : [timeZone];
}

/** Always one of the state's own zones, however near a border or the sea the position lies. */
export function timeZoneIn(state: string, position: Position | null): string {
  const [main = 'UTC', other] = zonesOfState(state);
  if (!other || !position) return main;
  if (other !== ALEUTIAN) return mainlandTimeZone(position) === other ? other : main;
  return position.lat < ALEUTIAN_UP_TO_LAT && (position.lng < ALEUTIAN_FROM_LNG || position.lng > 0) ? other : main;
}

/** For a position whose state is not known. Null far from the US. */
export function timeZoneAt(position: Position): string | null {
  const near = Object.keys(US_STATES).filter((state) => isNearState(position, state));
  const zones = near.map((state) => timeZoneIn(state, position));
  return zones.find((zone) => zone === mainlandTimeZone(position)) ?? zones[0] ?? null;
}

export function facilityTimeZone(facility: Facility, ownPin: Pin | null): string {
  return timeZoneIn(facility.state, ownPin ?? positionOf(facility));
}

/** The zone in which a stop's times are typed and shown, wherever the phone is. */
export function stopTimeZone({
  stop,
  facility,
  ownPin,
  stamps,
}: Pick<StopDetail, 'stop' | 'facility' | 'ownPin' | 'stamps'>): string {
  const own = ownSite(stop)?.timeZone;
  if (own && isTimeZone(own)) return own;
  const { arrived } = standingStamps(stamps);
  const position = facility ? (ownPin ?? positionOf(facility)) : arrived ? positionOf(arrived) : null;

  // Version 0.1 stored no site, and read typed times by a rougher map. Its stops must still read as they were typed.
  const isFromFirstApp = !own && stop.phoneTimeZone !== null && (facility !== null || stop.appointmentAt !== null);
  const rough = isFromFirstApp && position && lookUpRoughly(position.lat, position.lng);
  if (rough && !rough.startsWith('Etc/') && isTimeZone(rough)) return rough;

  if (facility) return timeZoneIn(facility.state, position);
  const phoneZone = stop.phoneTimeZone && isTimeZone(stop.phoneTimeZone) ? stop.phoneTimeZone : 'UTC';
  return (position && timeZoneAt(position)) ?? phoneZone;
}
