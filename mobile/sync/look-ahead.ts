import { SECOND_MS, type SyncQuery } from '@detention/core';
import type { Changes } from '@/api/records';
import type { Progress } from './progress';

/** As many pages travel at once as would take this long one after another, so that none runs out of time. */
const IN_FLIGHT_MS = 4 * SECOND_MS;
/** They wait in memory until their turn. */
const MOST_AT_ONCE = 4;

export type Place = Pick<Progress, 'cursor' | 'mark'>;
export type Wishes = Pick<SyncQuery, 'renew' | 'large' | 'ahead' | 'until'>;

/** Where a page is expected to start. */
interface Start<Fetched> extends Place {
  fetching?: Promise<Fetched>;
}

interface TimedPage {
  page: Place & Pick<Changes, 'nextCursors'>;
  tookMs: number;
}

/** Gives the page after a page, and meanwhile asks for those after that. Guesses are dropped once the account changes. */
export function lookingAhead<Fetched>(
  fetchPage: (from: Place, wishes: Wishes) => Promise<Fetched>,
): (last: TimedPage) => Promise<Fetched> {
  let starts: Start<Fetched>[] = [];

  function ask(start: Start<Fetched>, wishes: Wishes): Promise<Fetched> {
    start.fetching ??= fetchPage(start, wishes);
    // It may fail before anyone waits for it.
    start.fetching.catch(() => undefined);
    return start.fetching;
  }

  return ({ page: { cursor, mark, nextCursors = [] }, tookMs }) => {
    const atOnce = Math.min(Math.floor(IN_FLIGHT_MS / tookMs), MOST_AT_ONCE);
    const large = atOnce > 1;
    const [guess, ...later] = starts;
    const isOnCourse = guess?.cursor === cursor && guess.mark === mark;
    starts = isOnCourse ? later : nextCursors.map((next) => ({ cursor: next, mark }));
    const ahead = large && starts.length === 0;
    const next = ask(isOnCourse ? guess : { cursor, mark }, { large, ahead, until: starts[0]?.cursor });
    for (const [at, start] of starts.slice(0, large ? atOnce - 1 : 0).entries()) {
      void ask(start, { large, until: starts[at + 1]?.cursor });
    }
    return next;
  };
}
