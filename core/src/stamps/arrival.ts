import type { Stamp, StopDetail } from '../models';
import { FAR_PIN_METERS, isFarFromPin, isGoodForPin, metersFromPin, positionOf, sitePin } from '../places/geo';
import { isNearState } from '../places/us-map';
import { stopState } from './standing';

/** 25 miles. A town's centre is seldom this far from its docks, so the stop is most likely the wrong one. */
const REMOTE_METERS = 40_234;

export interface ArrivalCheck {
  /**
   * `noPin`: the facility has none, and this position will do. `roughPin`: it could replace an approximate one.
   * `far`: over 1 km from the exact pin. `remote`: over 25 miles from any pin, or with none far outside the state.
   */
  finding: 'fine' | 'noPin' | 'roughPin' | 'far' | 'remote';
  /** From the exact pin, else from the approximate one. */
  meters: number | null;
  canSetPin: boolean;
}

/** Holds an Arrived stamp's position against its stop's facility. */
export function checkArrival(detail: StopDetail, arrived: Stamp): ArrivalCheck {
  const { facility } = detail;
  const position = positionOf(arrived);
  if (!facility || !position) return { finding: 'fine', meters: null, canSetPin: false };
  const pin = sitePin(detail);
  const meters = metersFromPin(arrived, pin ?? positionOf(facility));
  const isInState = isNearState(position, facility.state);
  const facts = { meters, canSetPin: isInState && isGoodForPin(arrived) };
  if (meters === null ? !isInState : meters > REMOTE_METERS) return { finding: 'remote', ...facts };
  if (pin) return { finding: isFarFromPin(meters) ? 'far' : 'fine', ...facts };
  if (!facts.canSetPin) return { finding: 'fine', ...facts };
  return { finding: meters === null ? 'noPin' : 'roughPin', ...facts };
}

/** The nearest planned stop at another facility that this Arrived fits, where it does not fit its own. */
export function likelierStop(detail: StopDetail, arrived: Stamp, stops: readonly StopDetail[]): StopDetail | null {
  const { finding } = checkArrival(detail, arrived);
  if (finding === 'fine') return null;
  const fitting = stops.flatMap((other) => {
    const isPlanned = stopState(other.stop, other.stamps) === 'planned';
    if (!isPlanned || other.stop.facilityId === detail.stop.facilityId) return [];
    const { meters } = checkArrival(other, arrived);
    // An approximate pin only says "this town", which counts only against a stop in another town.
    const reach = sitePin(other) ? FAR_PIN_METERS : finding === 'remote' ? REMOTE_METERS : -1;
    return meters !== null && meters <= reach ? [{ other, meters }] : [];
  });
  return fitting.sort((a, b) => a.meters - b.meters)[0]?.other ?? null;
}
