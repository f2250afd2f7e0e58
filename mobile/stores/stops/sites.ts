import {
  isPinSetBy,
  ownSite,
  presentSite,
  siteAt,
  standingStamps,
  stopState,
  stopTimeZone,
  withSite,
  withSiteKept,
  type Facility,
  type FacilityPlace,
  type Site,
  type StopDetail,
} from '@detention/core';
import type { Write } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';

/** Empty when the stop has this site already. */
export function siteWrites({ device }: Foundation, detail: StopDetail, site: Site): Write[] {
  const stop = withSite(detail, site, device.clock());
  return stop.versions.site === detail.stop.versions.site ? [] : [{ type: 'stop', record: stop }];
}

/** Goes with Arrived, from when on the stop keeps the facility's pin as it stands. Usually nothing has changed. */
export function arrivalWrites(foundation: Foundation, detail: StopDetail): Write[] {
  if (!detail.facility || stopState(detail.stop, detail.stamps) !== 'planned') return [];
  const site = siteAt(detail, detail);
  const readsTheSame = !ownSite(detail.stop) && site.timeZone === stopTimeZone(detail);
  return readsTheSame ? [] : siteWrites(foundation, detail, site);
}

/** Goes with the driver's word that Arrived was not at this facility, and takes back a pin that it set there. */
export function unpinningWrites({ ownPin, stamps }: StopDetail): Write[] {
  const isUnfounded = ownPin && isPinSetBy(ownPin, standingStamps(stamps).arrived);
  return isUnfounded ? [{ type: 'pin', record: ownPin, removes: true }] : [];
}

/** Goes with a change to a facility or its pin. Its planned stops follow it, and so does `atIt`. No other stop does. */
export function followingWrites(
  foundation: Foundation,
  place: FacilityPlace & { facility: Facility },
  atIt: StopDetail | null | undefined,
): Write[] {
  const { activeIds, details } = foundation.stops.store.getState();
  const isPlanned = ({ stop, stamps }: StopDetail): boolean => stopState(stop, stamps) === 'planned';
  const others = activeIds.flatMap((id) => (id === atIt?.stop.id ? [] : (details[id] ?? []))).filter(isPlanned);
  return [...others, ...(atIt ? [atIt] : [])]
    .filter(({ stop }) => stop.facilityId === place.facility.id)
    .flatMap((detail) => {
      const site = siteAt(detail, place);
      return isPlanned(detail) ? zoneWrites(detail, site) : siteWrites(foundation, detail, site);
    });
}

/**
 * A stop that looks planned here may have been stamped on another phone. So it follows only into another zone, in a
 * write that gives way to stamps and to any correction, and gets the facility's pin with Arrived.
 */
function zoneWrites(detail: StopDetail, { timeZone }: Site): Write[] {
  const stored = ownSite(detail.stop);
  if (stored?.timeZone === timeZone) return [];
  const site: Site = { ...(stored ?? presentSite(detail)), timeZone, followed: true };
  return [{ type: 'stop', record: withSite(detail, site, 0) }];
}

/** Goes before a facility moves or loses a pin, for the finished stops that still read their site from it. */
export async function keepingWrites({ records }: Foundation, facilityId: string): Promise<Write[]> {
  const details = await records.details(await records.unsitedStopIds(facilityId));
  return details.flatMap((detail) => withSiteKept(detail) ?? []).map((record) => ({ type: 'stop', record }));
}
