import {
  FIRST_VERSIONS,
  mergeWrite,
  PROFILE_FIELDS,
  recordsInRows,
  recordTypeSchema,
  SECOND_MS,
  tombstoneSchema,
  type Clock,
  type Tombstone,
  type User,
} from '@detention/core';
import { APP_VERSION, type Client } from '@/api/client';
import { getChanges, type Changes } from '@/api/records';
import { confirmedUser, readConfirmed, removeConfirmed, storeAnswer, storeConfirmed, storeRows } from './confirmed';
import { lookingAhead, type Place, type Wishes } from './look-ahead';
import type { Change, Write } from './outbox';
import { PROGRESS_KEY, type Progress } from './progress';
import { compare, finishRecheck, heldAmong, needsComparing, startRecheck, unechoed, type Copy } from './recheck';
import { familyOf } from './rows';
import { laneOf } from './send-order';
import { writeSetting, type Settings } from './settings';

/** An answer that took longer, as when the app slept, says nothing about the clocks. */
const PROMPT_ANSWER_MS = 30 * SECOND_MS;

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

const isKnownType = (type: string): boolean => recordTypeSchema.safeParse(type).success;

/** A newer server may send kinds of record and of deletion that this version has never heard of. */
function knownIn(page: Changes): { deleted: Tombstone[]; isAll: boolean } {
  const deleted = page.deleted.flatMap((tombstone) => tombstoneSchema.safeParse(tombstone).data ?? []);
  const areTypesKnown = Object.entries(page.ids).every(([type, ids]) => ids.length === 0 || isKnownType(type));
  return { deleted, isAll: areTypesKnown && deleted.length === page.deleted.length };
}

function lostProfile(held: User | null, user: User): Write[] {
  const lost = PROFILE_FIELDS.filter((field) => held && mergeWrite(user, held, [field]) !== user);
  if (!held || lost.length === 0) return [];
  const versions = Object.fromEntries(lost.map((field) => [field, held.versions[field] ?? 0]));
  return [{ type: 'user', record: { ...held, versions: { ...FIRST_VERSIONS, ...versions } } }];
}

export function createPuller(options: PullOptions, clock: Clock, onRecheck: () => void): Puller {
  const { database, owner, outbox, settings, client, signal, onChange, onServerTime } = options;
  let acceptedUsers = 0;
  let isShown = true;

  async function fetchPage({ cursor, mark }: Place, wishes: Wishes): Promise<Fetched> {
    const asked = { acceptedUsers, ms: clock() };
    const page = await getChanges(client, { since: cursor, mark, ...wishes });
    const tookMs = Math.abs(clock() - asked.ms);
    if (tookMs < PROMPT_ANSWER_MS) onServerTime(Date.parse(page.serverTime));
    return { page, acceptedUsers: asked.acceptedUsers, tookMs };
  }

  async function storePage(before: Progress, { page, ...asked }: Fetched): Promise<Progress> {
    const { deleted, isAll } = knownIn(page);
    const ids = Object.values(page.ids).flat();
    const [held, copies] = await Promise.all([confirmedUser(database, owner), heldAmong(options, ids)]);
    // A page that left before a purchase must not undo it.
    const hasNewUser = acceptedUsers === asked.acceptedUsers && JSON.stringify(page.user) !== JSON.stringify(held);
    if (!hasNewUser && page.cursor === before.cursor && page.mark === before.mark) return before;

    // Nearly all of a first restore needs no comparing, and so is never parsed on the screen's thread.
    const isBulk = (page.more || !isShown) && isAll && !copies.some(needsComparing);
    const pulled = isBulk ? [] : recordsInRows(page.rowsJson).filter(({ type }) => isKnownType(type));
    const { records, resends, hasSkipped } = await compare(options, copies, pulled, deleted);
    await outbox.resend(hasNewUser ? [...lostProfile(held, page.user), ...resends] : resends);
    if (hasNewUser) records.push({ type: 'user', record: page.user });
    const skippedBy = hasSkipped || !isAll ? APP_VERSION : before.skippedBy;
    const progress = { ...before, cursor: page.cursor, mark: page.mark, skippedBy };
    // The cursor moves in the same transaction, so a page is never half taken.
    const removedFiles = await database.transaction(async (sql) => {
      if (isBulk) await storeRows(sql, owner, page.rowsJson);
      await storeConfirmed(sql, owner, records);
      await writeSetting(sql, owner, PROGRESS_KEY, progress);
      return removeConfirmed(sql, owner, deleted);
    });
    // Screens read again after the first page of a long pull and after its end, not after each one between.
    isShown &&= !page.more || before.cursor === 0;
    // A tombstone does not say which stop its record belonged to.
    const families = isBulk || deleted.length > 0 ? undefined : [...new Set(records.map(familyOf))];
    if (isShown || removedFiles.length > 0) await onChange({ removedFiles, families });
    return progress;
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

  function recheck(): Promise<Progress> {
    onRecheck();
    return startRecheck(options);
  }

  async function takePages(
    from: Progress,
    { givesWay, renews }: PullRequest,
  ): Promise<{ progress: Progress; more: boolean }> {
    let progress = from;
    const pageAfter = lookingAhead(fetchPage);
    for (let fetching = fetchPage(progress, { renew: renews }); ;) {
      const fetched = await fetching;
      const { page } = fetched;
      if (page.restarted) progress = await recheck();
      // The next pages travel while this one is stored.
      const next = page.more && !givesWay() ? pageAfter(fetched) : null;
      progress = await storePage(progress, fetched);
      await settleLostFiles(page);
      if (!next) return { progress, more: page.more };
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
      const saved = await settings.get<Progress>(PROGRESS_KEY);
      const progress = saved && (saved.skippedBy ?? APP_VERSION) === APP_VERSION ? saved : await startRecheck(options);
      const answered = new Set(await unechoed(options));
      const taken = await takePages(progress, request).finally(showAll);
      if (taken.more) return true;
      if (taken.progress.isRechecking) {
        await finishRecheck(options);
        await settings.set(PROGRESS_KEY, { ...taken.progress, isRechecking: false });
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
