import { MINUTE_MS, SECOND_MS, type LocationIssue } from '@detention/core';
import * as Location from 'expo-location';
import type { Fix } from '../ports';
import { FIX_LIMIT_MS, noFix, toFix, withinFixLimit } from './fix';
import { isApproximateOnly } from './precision';

const OLDEST_FIX_MS = 10 * SECOND_MS;
const LONGEST_PROMPT_MS = MINUTE_MS;
const RETRY_PAUSE_MS = SECOND_MS;
// Android would otherwise wait on a dialog about its network location.
const OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export async function locate(): Promise<Fix> {
  const tappedMs = Date.now();
  try {
    // Asked first, because iOS reports "denied" while location is off for the whole phone.
    if (!(await Location.hasServicesEnabledAsync())) return noFix('off');
    let permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted && permission.canAskAgain) permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return noFix('denied');
    // A prompt that was left open may be answered miles from the tap.
    if (Date.now() - tappedMs > LONGEST_PROMPT_MS) return noFix('slow');
    return await findFreshFix(isApproximateOnly(permission));
  } catch {
    return noFix('off');
  }
}

/** Asks until the limit, since a phone may reject, or answer from its cache, while its GPS warms up. */
function findFreshFix(isApproximate: boolean): Promise<Fix> {
  const startedMs = Date.now();
  let staleMs: number | null = null;
  let hasGivenUp = false;
  // Timers freeze while the phone is locked, and a fix from after it wakes is from somewhere else.
  const isTooLate = (): boolean => hasGivenUp || Date.now() - startedMs > FIX_LIMIT_MS;
  const failure = (): Fix => noFix(staleMs === null ? 'slow' : 'stale');

  async function search(): Promise<Fix> {
    while (!isTooLate()) {
      const location = await Location.getCurrentPositionAsync(OPTIONS).catch(() => null);
      if (isTooLate()) break;
      if (location) {
        // A fix newer than the last was made just now, even if the phone's clock is ahead of the satellites'.
        const isFresh = location.timestamp >= startedMs - OLDEST_FIX_MS || location.timestamp > (staleMs ?? Infinity);
        const issue: LocationIssue | null = location.mocked ? 'mocked' : isApproximate ? 'approximate' : null;
        if (isFresh) return toFix(location.coords, issue);
        staleMs = location.timestamp;
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
    }
    return failure();
  }

  return withinFixLimit(search(), () => {
    hasGivenUp = true;
    return failure();
  });
}
