import {
  ownSite,
  presentSite,
  siteAt,
  timeZoneIn,
  zoneClue,
  zonesOfState,
  type Facility,
  type Site,
  type StopDetail,
} from '@detention/core';
import type { Foundation } from '../account/foundation';

/** How far back a zone that the driver chose for a facility is remembered. */
const RECENT_STOPS = 50;

export type PlacedStop = Pick<StopDetail, 'stop' | 'facility' | 'ownPin' | 'stamps'>;

export interface Placing {
  facility: Facility | null;
  site: Site;
  /** The facility is new to this stop, has no pin, and lies in a state with two zones. */
  isZoneUnknown: boolean;
}

/** The site that a stop would have at this facility, in the driver's own choice of zone if there is one. */
export async function placeStop(
  { records }: Foundation,
  detail: PlacedStop,
  facilityId: string | null,
  timeZone?: string | null,
): Promise<Placing> {
  const place = await records.site(facilityId);
  const { facility } = place;
  const isSame = facilityId === detail.stop.facilityId;
  const site = isSame ? presentSite(detail) : siteAt(detail, place);
  if (!facility)
    return { facility, site: { ...site, facilityId, timeZone: timeZone ?? site.timeZone }, isZoneUnknown: false };

  const clue = zoneClue(place, detail.stamps);
  const mapZones = clue ? [timeZoneIn(facility.state, clue)] : zonesOfState(facility.state);
  const recent = isSame ? [] : await records.page('stop', RECENT_STOPS);
  const lastSite = recent.map(ownSite).find((each) => each?.facilityId === facilityId);
  const chosen = timeZone ?? (lastSite?.zoneChosen ? lastSite.timeZone : null);
  return {
    facility,
    site: chosen ? { ...site, timeZone: chosen, zoneChosen: !mapZones.includes(chosen) } : site,
    isZoneUnknown: !isSame && !chosen && mapZones.length > 1,
  };
}
