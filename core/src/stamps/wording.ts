import type { LocationIssue, Stamp } from '../models';
import { metersFromPin, type Position } from '../places/geo';
import { formatDistance, formatSpan, formatTimeNear } from '../text/format';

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
    meters !== null && `${formatDistance(meters)} from the pin`,
    stamp.accuracyM !== null && `GPS ±${formatDistance(stamp.accuracyM)}`,
  ];
  return parts.filter(Boolean).join(' · ') || 'GPS position saved';
}

export function describeClockOffset(offsetMs: number): string {
  return `${formatSpan(offsetMs)} ${offsetMs > 0 ? 'fast' : 'slow'}`;
}

/** What stands against a stamp's time: an edit, or a phone clock that was wrong. */
export function timeCaveats(stamp: Stamp, timeZone: string): string[] {
  const time = (at: string): string => formatTimeNear(at, stamp.at, timeZone, { seconds: true });
  return [
    stamp.originalAt !== null && `First logged ${time(stamp.originalAt)}`,
    stamp.backwardsClockAt !== null && `Phone clock ran backwards and read ${time(stamp.backwardsClockAt)}`,
    stamp.clockOffsetMs !== null && `Phone clock was ${describeClockOffset(stamp.clockOffsetMs)}`,
  ].filter((caveat) => caveat !== false);
}
