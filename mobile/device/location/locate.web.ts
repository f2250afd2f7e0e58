import type { LocationIssue } from '@detention/core';
import type { Fix } from '../ports';
import { currentPosition } from './browser-position';
import { noFix, toFix, withinFixLimit } from './fix';

function issueOf(error: GeolocationPositionError): LocationIssue {
  if (error.code === error.PERMISSION_DENIED) return 'denied';
  return error.code === error.TIMEOUT ? 'slow' : 'off';
}

/** The browser's own limit stands still while its permission prompt goes unanswered, so ours runs too. */
export function locate(): Promise<Fix> {
  const search = currentPosition().then(
    ({ coords }) => toFix(coords),
    (error: GeolocationPositionError) => noFix(issueOf(error)),
  );
  return withinFixLimit(search, () => noFix('slow'));
}
