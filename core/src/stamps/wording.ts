import type { LocationIssue, Stamp } from '../models';
import { metersFromPin, type Position } from '../places/geo';
import {
  formatDate,
  formatDay,
  formatDistance,
  formatSpan,
  formatTime,
  formatTimeNear,
  formatZone,
} from '../text/format';

const LOCATION_ISSUES: Record<LocationIssue, string> = {
  approximate: 'Approximate location only',
  mocked: 'Location came from a mock-location app',
  denied: 'Location unavailable: permission denied',
  off: 'Location unavailable: location was switched off',
  slow: 'Location unavailable: no GPS fix in 15 seconds',
  stale: 'Location unavailable: the phone had only an old fix',
};

/** What stands against a stamp's position, or null for a plain GPS fix. */
export function locationCaveat(stamp: Stamp): string | null {
  if (stamp.enteredLater) return 'Entered later, no position';
  if (stamp.locationIssue) return LOCATION_ISSUES[stamp.locationIssue];
  return stamp.lat === null ? 'Location unavailable' : null;
}

/** "140 ft from the pin · GPS ±25 ft" */
export function describePosition(stamp: Stamp, pin: Position | null): string {
  const meters = metersFromPin(stamp, pin);
  const parts = [
    locationCaveat(stamp),
    meters !== null && `${formatDistance(meters)} from the pin${stamp.crossingConfirmedAt ? ' when confirmed' : ''}`,
    stamp.accuracyM !== null && `GPS ±${formatDistance(stamp.accuracyM)}`,
  ];
  return parts.filter(Boolean).join(' · ') || 'GPS position saved';
}

export function describeClockOffset(offsetMs: number): string {
  return `${formatSpan(offsetMs)} ${offsetMs > 0 ? 'fast' : 'slow'}`;
}

/** What stands against a stamp's time: an edit, a zone crossing, or a phone clock that was wrong. */
export function timeCaveats(stamp: Stamp, timeZone: string): string[] {
  const time = (at: string): string => formatTimeNear(at, stamp.at, timeZone, { seconds: true });
  return [
    stamp.originalAt !== null && `First logged ${time(stamp.originalAt)}`,
    stamp.crossingConfirmedAt !== null &&
      `Time of the zone crossing, confirmed by the driver at ${time(stamp.crossingConfirmedAt)}`,
    stamp.backwardsClockAt !== null && `Phone clock ran backwards and read ${time(stamp.backwardsClockAt)}`,
    stamp.clockOffsetMs !== null && `Phone clock was ${describeClockOffset(stamp.clockOffsetMs)}`,
  ].filter((caveat) => caveat !== false);
}

/** The other times that the driver gave this stamp and then removed. */
export function removalNotes(stamp: Stamp, stamps: readonly Stamp[], timeZone: string): string[] {
  const time = (at: string): string => formatTimeNear(at, stamp.at, timeZone, { seconds: true });
  return stamps
    .filter(({ kind, removedAt }) => kind === stamp.kind && removedAt !== null)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(
      ({ at, originalAt }) =>
        `A stamp of ${time(at)}${originalAt ? `, first logged ${time(originalAt)},` : ''} was removed`,
    );
}

/**
 * A stamp's time for its row. It names the day unless the whole stop is today, and the zone unless the whole stop
 * is on the clock that the phone shows now.
 */
export function formatStampTime(
  stamp: Stamp,
  stamps: readonly Stamp[],
  timeZone: string,
  phone: { nowMs: number; timeZone: string },
): string {
  const moments = [stamp, ...stamps.filter(({ setAside }) => !setAside)].map(({ at }) => at);
  const [today, phoneZone] = [formatDate(phone.nowMs, timeZone), formatZone(phone.nowMs, phone.timeZone)];
  const time = formatTime(stamp.at, timeZone, { zone: moments.some((at) => formatZone(at, timeZone) !== phoneZone) });
  return moments.every((at) => formatDate(at, timeZone) === today) ? time : `${formatDay(stamp.at, timeZone)}, ${time}`;
}
