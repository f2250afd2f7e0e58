import { recordTypeSchema, SECOND_MS, type Attachment, type Clock, type SyncPage, type User } from '@detention/core';
import type { Client } from '@/api/client';
import { getChanges } from '@/api/records';
import { removeConfirmed, storeConfirmed } from './confirmed';
import type { Database } from './database';
import type { Typed } from './rows';
import { writeSetting, type Settings } from './settings';

const CURSOR_KEY = 'syncCursor';
/** An answer that took longer, as when the app slept, says nothing about the clocks. */
const PROMPT_ANSWER_MS = 30 * SECOND_MS;

export interface PullOptions {
  database: Database;
  owner: string;
  settings: Settings;
  client: Client;
  signal: AbortSignal;
  /** Awaited after each change to what screens show, with the attachments whose files can go. */
  onChange(removedFiles: Attachment[]): Promise<void>;
  onServerTime(serverMs: number): void;
}

export interface Puller {
  /** Takes pages until there are no more, or `givesWay` says that there is something to send. True if more remain. */
  pull(givesWay: () => boolean): Promise<boolean>;
  /** Takes the account from an answer outside the sync, such as to a purchase. */
  acceptUser(user: User): Promise<void>;
}

interface Fetched {
  page: SyncPage;
  since: number;
  acceptedUsers: number;
}

export function createPuller(options: PullOptions, clock: Clock): Puller {
  const { database, owner, settings, client, signal, onChange, onServerTime } = options;
  let lastUser = '';
  let acceptedUsers = 0;

  async function fetchPage(since: number): Promise<Fetched> {
    const asked = { since, acceptedUsers };
    const askedMs = clock();
    const page = await getChanges(client, since);
    if (Math.abs(clock() - askedMs) < PROMPT_ANSWER_MS) onServerTime(Date.parse(page.serverTime));
    return { ...asked, page };
  }

  async function storePage({ page, ...asked }: Fetched): Promise<void> {
    const records = recordTypeSchema.options.flatMap((type) =>
      page.records[type].map((record) => ({ type, record }) as Typed),
    );
    const user = JSON.stringify(page.user);
    // A page that left before a purchase must not undo it.
    const hasNewUser = acceptedUsers === asked.acceptedUsers && user !== lastUser;
    if (hasNewUser) records.push({ type: 'user', record: page.user });
    if (records.length === 0 && page.cursor === asked.since) return;
    // The cursor moves in the same transaction, so a page is never half taken.
    const removedFiles = await database.transaction(async (sql) => {
      await storeConfirmed(sql, owner, records);
      await writeSetting(sql, owner, CURSOR_KEY, page.cursor);
      return removeConfirmed(sql, owner, page.deleted);
    });
    if (hasNewUser) lastUser = user;
    await onChange(removedFiles);
  }

  return {
    async pull(givesWay) {
      let fetched = await fetchPage((await settings.get<number>(CURSOR_KEY)) ?? 0);
      while (!signal.aborted) {
        const { more, cursor } = fetched.page;
        // The next page travels while this one is stored.
        const next = more && !givesWay() ? fetchPage(cursor) : null;
        next?.catch(() => undefined);
        await storePage(fetched);
        if (!next) return more;
        fetched = await next;
      }
      return false;
    },
    async acceptUser(user) {
      if (signal.aborted) return;
      acceptedUsers += 1;
      lastUser = '';
      await database.exclusively((sql) => storeConfirmed(sql, owner, [{ type: 'user', record: user }]));
      await onChange([]);
    },
  };
}
