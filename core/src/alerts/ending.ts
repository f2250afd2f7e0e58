import type { StopDetail } from '../models';
import { stopTimeZone } from '../places/time-zone';
import { isActive, standingStamps, stopState } from '../stamps/standing';
import { formatTimeNear } from '../text/format';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { alertId, type Alert } from './ids';
import { MAX_HOURLY_TOTALS } from './reminders';

const WARNING_MS = 30 * MINUTE_MS;

export interface AlertToggles {
  reminders: boolean;
  autoDetect: boolean;
}

/** "Reminders", "Auto-detect" or both, as the start of a sentence. Null when neither is on. */
export function toggleNames({ reminders, autoDetect }: AlertToggles): string | null {
  if (reminders) return autoDetect ? 'Reminders and auto-detect' : 'Reminders';
  return autoDetect ? 'Auto-detect' : null;
}

function outlasts({ stop, stamps }: StopDetail, endsMs: number): boolean {
  if (!isActive(stopState(stop, stamps))) return false;
  const { arrived } = standingStamps(stamps);
  if (arrived) return endsMs < Date.parse(arrived.at) + MAX_HOURLY_TOTALS * HOUR_MS;
  return stop.appointmentAt !== null && endsMs <= Date.parse(stop.appointmentAt);
}

/** The one warning that the plan ends at `endsMs`, if one of these stops counts on a toggle after that. */
export function endingWarning(details: readonly StopDetail[], toggles: AlertToggles, endsMs: number): Alert | null {
  const names = toggleNames(toggles);
  const detail = Number.isFinite(endsMs) && details.find((each) => outlasts(each, endsMs));
  if (!names || !detail) return null;
  const atMs = endsMs - WARNING_MS;
  return {
    id: alertId('proEnding', detail.stop.id),
    atMs,
    title: `${names} will stop at ${formatTimeNear(endsMs, atMs, stopTimeZone(detail))}`,
    // A renewal reaches the phone only while the app is open.
    body: 'Your Pro period ends then. If it renews, open the app after that to carry on. Stamps always work.',
  };
}
