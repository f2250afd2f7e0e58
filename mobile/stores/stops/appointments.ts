import {
  facilityTimeZone,
  instantsAtWallTime,
  revise,
  SECOND_MS,
  stopTimeZone,
  toInstant,
  wallTimeAt,
  type Facility,
  type Pin,
} from '@detention/core';
import type { Write } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';

/**
 * Until a facility has its pin, its zone is a guess from its state, and wrong for El Paso. An appointment was
 * typed as local time, so when a new pin changes the zone, planned and open stops keep the time on the clock.
 */
export function keepLocalAppointments({ device, stops }: Foundation, facility: Facility, ownPin: Pin | null): Write[] {
  const { activeIds, details } = stops.store.getState();
  const timeZone = facilityTimeZone(facility, ownPin);
  return activeIds.flatMap((id): Write[] => {
    const detail = details[id];
    if (detail?.facility?.id !== facility.id || !detail.stop.appointmentAt) return [];
    const typedMs = Date.parse(detail.stop.appointmentAt);
    const passes = instantsAtWallTime(wallTimeAt(typedMs, stopTimeZone(detail)), timeZone);
    const [movedMs] = passes;
    if (movedMs === undefined || passes.some((epochMs) => Math.abs(epochMs - typedMs) < SECOND_MS)) return [];
    return [{ type: 'stop', record: revise(detail.stop, { appointmentAt: toInstant(movedMs) }, device.clock()) }];
  });
}
