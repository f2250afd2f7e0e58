import type { StopDetail } from '../models';
import { metersFromPin, positionOf, sitePin } from '../places/geo';
import { standingStamps } from './standing';
import { LONG_STAY_MS, stayMs } from './typing';

/** 5 miles. A driver may well pull over beyond the gate to tap, but not this far on. */
const DOWN_THE_ROAD_METERS = 8_047;

/** Why a Departed looks as if it was tapped long after the truck left. Null once the driver has given the time. */
export function lateDeparture(detail: StopDetail): { meters: number } | { stayMs: number } | null {
  const { arrived, departed } = standingStamps(detail.stamps);
  if (!departed || departed.enteredLater || departed.originalAt) return null;
  const stay = stayMs(detail.stamps);
  if (stay > LONG_STAY_MS) return { stayMs: stay };
  // A crossing's position is that of its confirmation.
  if (departed.crossingConfirmedAt) return null;
  const distances = [sitePin(detail), arrived ? positionOf(arrived) : null].flatMap(
    (dock) => metersFromPin(departed, dock) ?? [],
  );
  const meters = Math.min(...distances);
  return distances.length > 0 && meters - (departed.accuracyM ?? 0) > DOWN_THE_ROAD_METERS ? { meters } : null;
}
