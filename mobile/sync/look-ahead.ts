import { SECOND_MS } from '@detention/core';
import type { Changes } from '@/api/records';
import type { Progress } from './progress';

/** On a slower link, two pages at once could run out of time. */
const QUICK_ANSWER_MS = 5 * SECOND_MS;

export type Place = Pick<Progress, 'cursor' | 'mark'>;

interface TimedPage {
  page: Place & Pick<Changes, 'nextCursor'>;
  tookMs: number;
}

/** Gives the page after a page, and meanwhile asks for the one after that. A guess is dropped once the account changes. */
export function lookingAhead<Fetched>(
  fetchPage: (from: Place) => Promise<Fetched>,
): (last: TimedPage) => Promise<Fetched> {
  let guess: (Place & { fetching: Promise<Fetched> }) | null = null;

  function ask(from: Place): Promise<Fetched> {
    const fetching = fetchPage(from);
    // It may fail before anyone waits for it.
    fetching.catch(() => undefined);
    return fetching;
  }

  return ({ page: { cursor, mark, nextCursor }, tookMs }) => {
    const next = guess?.cursor === cursor && guess.mark === mark ? guess.fetching : ask({ cursor, mark });
    const afterNext = nextCursor && tookMs < QUICK_ANSWER_MS ? { cursor: nextCursor, mark } : null;
    guess = afterNext && { ...afterNext, fetching: ask(afterNext) };
    return next;
  };
}
