import { presentSite, type Facility, type Position } from '@detention/core';
import type { Write } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';
import { newPin } from '../stops/new-records';
import { followingWrites, keepingWrites, siteWrites } from '../stops/sites';

const isSamePlace = (a: Position | null, b: { lat: number | null; lng: number | null } | null): boolean =>
  (a?.lat ?? null) === (b?.lat ?? null) && (a?.lng ?? null) === (b?.lng ?? null);

/**
 * All that goes with a facility becoming `facility`, with `pin` as the driver's pin for it. Null clears the pin,
 * and a shared facility then has the directory's again.
 */
export async function pinWrites(foundation: Foundation, facility: Facility, pin: Position | null): Promise<Write[]> {
  const { records, stops } = foundation;
  const before = await records.site(facility.id);
  if (!before.facility) return [];
  const isMoved = !isSamePlace(pin, before.ownPin ?? (facility.source === 'user' ? before.facility : null));
  if (!isMoved && facility.state === before.facility.state && isSamePlace(pin, before.facility)) return [];

  const writes = await keepingWrites(foundation, facility.id);
  let { ownPin } = before;
  if (!pin) {
    const cleared = (await records.list('pin')).filter(({ facilityId }) => facilityId === facility.id);
    writes.push(...cleared.map((record): Write => ({ type: 'pin', record, removes: true })));
    ownPin = null;
  } else if (isMoved && (ownPin || !isSamePlace(pin, facility))) {
    // A pin that was set on arrival outranks the facility's own, so it has to move too.
    ownPin = newPin(foundation, facility.id, before, pin);
    writes.push({ type: 'pin', record: ownPin });
  }
  const { details, currentId } = stops.store.getState();
  return [...writes, ...followingWrites(foundation, { facility, ownPin }, details[currentId ?? ''])];
}

/** Corrects the pin of this one stop. Its zone stays, since the driver corrects that in the stop's details. */
export function correctStopPin(foundation: Foundation, stopId: string, pin: Position | null): Promise<void> {
  return foundation.stops.act(stopId, async (detail) => {
    const isListed = detail.facility?.source === 'preloaded' && isSamePlace(pin, detail.facility);
    const sitePin = pin && { lat: pin.lat, lng: pin.lng, setByDriver: !isListed };
    await foundation.outbox.add(siteWrites(foundation, detail, { ...presentSite(detail), pin: sitePin }));
  });
}
