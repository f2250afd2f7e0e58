import { SECOND_MS, type SyncQuery } from '@detention/core';
import type { Changes } from '@/api/records';
import type { Progress } from './progress';

/** On a slower link, two large pages at once could run out of time. */
const QUICK_ANSWER_MS = 2 * SECOND_MS;

export type Place = Pick<Progress, 'cursor' | 'mark'>;
export type Wishes = Pick<SyncQuery, 'renew' | 'large'>;

interface TimedPage {
  page: Place & Pick<Changes, 'nextCursor'>;
  tookMs: number;
}

/** Gives the page after a page, and meanwhile asks for the one after that. A guess is dropped once the account changes. */
export function lookingAhead<Fetched>(
  fetchPage: (from: Place, wishes: Wishes) => Promise<Fetched>,
): (last: TimedPage) => Promise<Fetched> {
  let guess: (Place & { fetching: Promise<Fetched> }) | null = null;

  function ask(from: Place, large: boolean): Promise<Fetched> {
    const fetching = fetchPage(from, { large });
    // It may fail before anyone waits for it.
    fetching.catch(() => undefined);
    return fetching;
  }

  return ({ page: { cursor, mark, nextCursor }, tookMs }) => {
    const isQuick = tookMs < QUICK_ANSWER_MS;
    const next = guess?.cursor === cursor && guess.mark === mark ? guess.fetching : ask({ cursor, mark }, isQuick);
    const afterNext = nextCursor && isQuick ? { cursor: nextCursor, mark } : null;
    guess = afterNext && { ...afterNext, fetching: ask(afterNext, true) };
    return next;
  };
}
