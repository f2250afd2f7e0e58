import { RECORD_TYPES, type Pin, type Site, type Stamp, type Stop, type StopDetail } from '../models';
import { standingStamps } from '../stamps/standing';
import { mergeWrite, revise } from '../sync/versions';
import { DAY_MS, toInstant } from '../time/units';
import { instantsAtWallTime, utcOffsetMs, wallTimeAsUtc, wallTimeAt } from '../time/wall-time';
import { facilityPin, ownSite, positionOf, sitePin, type Position } from './geo';
import { stopTimeZone, timeZoneIn, zonesOfState } from './time-zone';
import { isNearState } from './us-map';

/** A facility as it stands today, with the driver's newest pin for it. */
export type FacilityPlace = Pick<StopDetail, 'facility' | 'ownPin'>;
type SitedStop = Pick<StopDetail, 'stop' | 'facility' | 'ownPin' | 'stamps'>;

/** Copied from paper, so each is a time on the dock's clock, whatever zone that turns out to be. */
export const DOCK_TIMES = ['appointmentAt', 'appointmentUntil', 'bolInAt', 'bolOutAt'] as const;
type DockTime = (typeof DOCK_TIMES)[number];

/** Whether this Arrived put the pin where it is. */
export function isPinSetBy({ lat, lng, setAt }: Pin, arrived: Stamp | undefined): boolean {
  if (arrived?.distanceFromPinM !== 0) return false;
  return lat === arrived.lat && lng === arrived.lng && setAt >= (arrived.originalAt ?? arrived.at);
}

/** The driver's newest pin, or for a finished stop the one that stood at its time. */
export function ownPinFor(stamps: readonly Stamp[], pins: readonly Pin[]): Pin | null {
  const { arrived, departed } = standingStamps(stamps);
  // A facility that is chosen after Departed gets its pin from Arrived only then.
  const stood = pins.filter((pin) => !departed || pin.setAt <= departed.at || isPinSetBy(pin, arrived));
  return stood.sort((a, b) => (a.setAt + a.id < b.setAt + b.id ? 1 : -1))[0] ?? null;
}

/** What tells a facility's zone: its pin, however rough, or else where the driver stamped Arrived. */
export function zoneClue({ facility, ownPin }: FacilityPlace, stamps: readonly Stamp[]): Position | null {
  const { arrived } = standingStamps(stamps);
  const stampedAt = arrived && positionOf(arrived);
  const isThere = facility && stampedAt && isNearState(stampedAt, facility.state);
  return ownPin ?? (facility && positionOf(facility)) ?? (isThere ? stampedAt : null);
}

/** The pin and zone that a stop has now, stored or not. */
export function presentSite(detail: SitedStop): Site {
  const { stop } = detail;
  const zoneChosen = ownSite(stop)?.zoneChosen ?? false;
  return { facilityId: stop.facilityId, pin: sitePin(detail), timeZone: stopTimeZone(detail), zoneChosen };
}

/** The site that a stop has once it is put at this place. A zone that its driver chose there stays. */
export function siteAt(detail: SitedStop, place: FacilityPlace): Site {
  const { facility } = place;
  const facilityId = facility?.id ?? null;
  const isSameFacility = facilityId === detail.stop.facilityId;
  const site = { facilityId, pin: facilityPin(place), timeZone: stopTimeZone(detail), zoneChosen: false };
  if (isSameFacility && ownSite(detail.stop)?.zoneChosen) return { ...site, zoneChosen: true };
  if (!facility) return site;
  const clue = zoneClue(place, detail.stamps);
  const isStillBestGuess = !clue && isSameFacility && zonesOfState(facility.state).includes(site.timeZone);
  return isStillBestGuess ? site : { ...site, timeZone: timeZoneIn(facility.state, clue) };
}

/**
 * The one way to change a stop's facility, pin or zone. The instants of its `DOCK_TIMES` move with the zone.
 * Their versions do not: the driver has not changed them, and another phone may have.
 */
export function withSite(detail: SitedStop, site: Site, nowMs: number): Stop {
  const { stop } = detail;
  const from = stopTimeZone(detail);
  return {
    ...revise(stop, { facilityId: site.facilityId, site }, nowMs),
    ...dockTimes((field) => onSameClock(stop[field], from, site.timeZone)),
  };
}

/**
 * For a finished stop that has no site of its own yet, before its facility changes: the stop with the site that it
 * has now. The version is the lowest, so that any correction by the driver wins. Null for any other stop.
 */
export function withSiteKept(detail: SitedStop): Stop | null {
  const { stop, stamps } = detail;
  if (ownSite(stop) || !standingStamps(stamps).departed) return null;
  return revise(stop, { site: presentSite(detail) }, 0);
}

/** Merges field by field, but keeps the site with its facility and the dock's times on the dock's clock. */
export function mergeStop(stored: Stop, write: Stop): Stop {
  // A stop that has been stamped meanwhile follows its facility no more.
  const followsTooLate = write.site?.followed && stored.state !== 'planned';
  const fields = RECORD_TYPES.stop.editable.filter((field) => field !== 'site' || !followsTooLate);
  const merged = mergeWrite(stored, write, fields);
  if (merged === stored) return stored;
  const sites = (followsTooLate ? [merged] : [merged, stored, write]).map(ownSite);
  const site = sites.find((each) => each?.facilityId === merged.facilityId) ?? null;
  const times = dockTimes((field) => {
    const lead = (write.versions[field] ?? 0) - (stored.versions[field] ?? 0);
    // Both have the same time, and only the write says which zone it is in.
    const source = lead > 0 || (lead === 0 && site && !ownSite(stored)) ? write : stored;
    const typedIn = ownSite(source)?.timeZone;
    return typedIn && site ? onSameClock(source[field], typedIn, site.timeZone) : source[field];
  });
  return { ...merged, site, ...times };
}

function dockTimes(timeOf: (field: DockTime) => string | null): Pick<Stop, DockTime> {
  return Object.fromEntries(DOCK_TIMES.map((field) => [field, timeOf(field)])) as Pick<Stop, DockTime>;
}

function onSameClock(instant: string | null, from: string, to: string): string | null {
  if (!instant || from === to) return instant;
  const epochMs = Date.parse(instant);
  if (utcOffsetMs(epochMs, from) === utcOffsetMs(epochMs, to)) return instant;
  const wall = wallTimeAt(epochMs, from);
  const [first] = instantsAtWallTime(wall, to);
  // Where the dock's clock skips this hour, it is the next one.
  return toInstant(first ?? wallTimeAsUtc(wall) - utcOffsetMs(epochMs - DAY_MS, to));
}
