import { FAR_PIN_METERS, SECOND_MS, type LocationIssue } from '@detention/core';
import type { Fix } from '../ports';

export const FIX_LIMIT_MS = 15 * SECOND_MS;

export function noFix(locationIssue: LocationIssue): Fix {
  return { lat: null, lng: null, accuracyM: null, locationIssue };
}

export function toFix(
  { latitude, longitude, accuracy }: { latitude: number; longitude: number; accuracy: number | null },
  knownIssue: LocationIssue | null = null,
): Fix {
  // iOS marks an unknown accuracy with a negative number.
  const accuracyM = accuracy !== null && accuracy >= 0 ? Math.round(accuracy) : null;
  const isRough = accuracyM !== null && accuracyM > FAR_PIN_METERS;
  return { lat: latitude, lng: longitude, accuracyM, locationIssue: knownIssue ?? (isRough ? 'approximate' : null) };
}

/** Neither platform promises to answer, so the limit is ours. A late answer is dropped. */
export function withinFixLimit(search: Promise<Fix>, giveUp: () => Fix): Promise<Fix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(giveUp()), FIX_LIMIT_MS);
    search.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
