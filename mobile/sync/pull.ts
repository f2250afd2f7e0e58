import { SECOND_MS, type Clock, type User } from '@detention/core';
import { APP_VERSION, type Client } from '@/api/client';
import { getChanges, type Changes } from '@/api/records';
import { readConfirmed, storeAnswer } from './confirmed';
import { lookingAhead, type Place, type Wishes } from './look-ahead';
import type { Change } from './outbox';
import { PROGRESS_KEY, type Progress } from './progress';
import { finishRecheck, startRecheck, unechoed, type Copy } from './recheck';
import { laneOf } from './send-order';
import type { Settings } from './settings';
import { takePage } from './take-page';

/** An answer that took longer, as when the app slept, says nothing about the clocks. */
const PROMPT_ANSWER_MS = 30 * SECOND_MS;
/** In a long pull, to save the cursor after each page would cost a second commit a page. */
const SAVE_EVERY_MS = 3 * SECOND_MS;

export interface PullOptions extends Copy {
  settings: Settings;
  client: Client;
  signal: AbortSignal;
  onChange(change: Change): Promise<void>;
  onServerTime(serverMs: number): void;
}

export interface PullRequest {
  /** Asked between pages: true when there is something to send. */
  givesWay(): boolean;
  /** Asks for a mark that no backup holds yet, so that any restore from here on is noticed. */
  renews?: boolean;
}

export interface Puller {
  /** Takes pages until there are no more, or it gives way. True if more remain. */
  pull(request: PullRequest): Promise<boolean>;
  /** Takes the account from an answer outside the sync, such as to a purchase. */
  acceptUser(user: User): Promise<void>;
}

interface Fetched {
  page: Changes;
  acceptedUsers: number;
  tookMs: number;
}

export function createPuller(
  options: PullOptions,
  saved: Progress | null,
  clock: Clock,
  onRecheck: () => void,
): Puller {
  const { database, owner, outbox, settings, client, signal, onChange, onServerTime } = options;
  /** Null for a copy that has to be compared whole, as when an earlier version of the app skipped something. */
  let progress = (saved?.skippedBy ?? APP_VERSION) === APP_VERSION ? saved : null;
  let acceptedUsers = 0;
  let isShown = true;
  let savedAtMs = clock();

  async function fetchPage({ cursor, mark }: Place, wishes: Wishes): Promise<Fetched> {
    const asked = { acceptedUsers, ms: clock() };
    const page = await getChanges(client, { since: cursor, mark, ...wishes });
    const tookMs = Math.abs(clock() - asked.ms);
    if (tookMs < PROMPT_ANSWER_MS) onServerTime(Date.parse(page.serverTime));
    return { page, acceptedUsers: asked.acceptedUsers, tookMs };
  }

  async function storePage(before: Progress, { page, ...asked }: Fetched): Promise<void> {
    const takesUser = (): boolean => acceptedUsers === asked.acceptedUsers;
    const isSaveDue = Math.abs(clock() - savedAtMs) >= SAVE_EVERY_MS;
    const taken = await takePage(options, page, { before, isOfMany: page.more || !isShown, isSaveDue, takesUser });
    if (!taken) return;
    if (taken.isSaved) savedAtMs = clock();
    progress = taken.progress;
    // Screens read again after the first page of a long pull and after its end, not after each one between.
    isShown &&= !page.more || before.cursor === 0;
    if (isShown || taken.change.removedFiles?.length) await onChange(taken.change);
  }

  /** Another phone may have sent a lost file again, or deleted it, which ends this one's try, made or still to come. */
  async function settleLostFiles({ ids, deleted }: Changes): Promise<void> {
    const lost = outbox.store.getState().entries.filter((entry) => entry.seq < 0 && laneOf(entry) === 'uploads');
    for (const entry of lost) {
      const { id } = entry.record;
      const stored = ids.attachment?.includes(id) && (await readConfirmed(database, owner, entry.type, id));
      if (stored) await outbox.confirm(entry, stored);
      else if (deleted.some((each) => each.id === id)) await outbox.discard(({ seq }) => seq === entry.seq);
    }
  }

  async function recheck(): Promise<void> {
    onRecheck();
    progress = await startRecheck(options);
  }

  /** True if more remain. */
  async function takePages({ givesWay, renews }: PullRequest): Promise<boolean> {
    const pageAfter = lookingAhead(fetchPage);
    for (let fetching = fetchPage(progress ?? { cursor: 0 }, { renew: renews, ahead: true }); ;) {
      const fetched = await fetching;
      const { page } = fetched;
      // The next pages travel while this one is stored.
      const next = page.more && !givesWay() ? pageAfter(fetched) : null;
      if (page.restarted) await recheck();
      progress ??= await startRecheck(options);
      await storePage(progress, fetched);
      await settleLostFiles(page);
      if (!next) return page.more;
      fetching = next;
    }
  }

  async function showAll(): Promise<void> {
    if (isShown) return;
    isShown = true;
    await onChange({});
  }

  return {
    async pull(request) {
      // A new phone asks before it reads anything, since its sign-in is waiting for the first page.
      const answered = new Set(progress?.mark ? await unechoed(options) : []);
      if (await takePages(request).finally(showAll)) return true;
      if (progress?.isRechecking) {
        await finishRecheck(options);
        const checked = { ...progress, isRechecking: false };
        await settings.set(PROGRESS_KEY, checked);
        progress = checked;
      }
      if (answered.size === 0 || !(await unechoed(options)).some((key) => answered.has(key))) return false;
      await recheck();
      return true;
    },
    async acceptUser(record) {
      if (signal.aborted) return;
      acceptedUsers += 1;
      await database.exclusively((sql) => storeAnswer(sql, owner, { type: 'user', record }));
      await onChange({ families: [owner] });
    },
  };
}
