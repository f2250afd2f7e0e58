import { SECOND_MS, type Attachment, type User } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Client } from '@/api/client';
import { NoAnswer, Refusal } from '@/api/errors';
import { getChanges } from '@/api/records';
import type { Device } from '@/device/ports';
import { storeConfirmed } from './confirmed';
import type { Database } from './database';
import type { Outbox } from './outbox';
import { CURSOR_KEY, recordsIn, storePage } from './pull';
import { pushLane, type Pusher } from './push';
import { repeatWithBackoff } from './rounds';
import type { Typed } from './rows';
import { nextToSend, type Lane } from './send-order';
import type { Settings } from './settings';

/** An answer that took longer, as when the app slept, says nothing about the clocks. */
const PROMPT_ANSWER_MS = 30 * SECOND_MS;

export interface SyncState {
  /** Whether the last round reached the server; null before the first. */
  reachable: boolean | null;
  /** True until this phone has been given the whole account once. */
  restoring: boolean;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Sends what is ready and pulls what is new. Never rejects: see `store` and the outbox for how it went. */
  syncNow(): Promise<void>;
  /** Takes the account from an answer outside the sync, such as to a purchase. */
  acceptUser(user: User): Promise<void>;
}

interface EngineOptions extends Pick<Pusher, 'onAnswer'> {
  device: Device;
  database: Database;
  owner: string;
  settings: Settings;
  outbox: Outbox;
  client: Client;
  signal: AbortSignal;
  onChange(removedFiles: Attachment[]): Promise<void>;
  onServerTime(serverMs: number): void;
}

const RESTORED_KEY = 'restored';

export async function startSyncEngine(options: EngineOptions): Promise<SyncEngine> {
  const { device, database, owner, settings, outbox, client, signal, onChange } = options;
  const store = createStore<SyncState>(() => ({ reachable: null, restoring: true }));
  store.setState({ restoring: !(await settings.get(RESTORED_KEY)) });
  const pusher: Pusher = { client, outbox, files: device.files, onAnswer: options.onAnswer };
  let lastUser = '';
  let acceptedUsers = 0;

  async function pullPage(): Promise<boolean> {
    const since = (await settings.get<number>(CURSOR_KEY)) ?? 0;
    const asked = { atMs: device.clock(), acceptedUsers };
    const page = await getChanges(client, since);
    if (signal.aborted) return false;
    if (Math.abs(device.clock() - asked.atMs) < PROMPT_ANSWER_MS) options.onServerTime(Date.parse(page.serverTime));
    // A page that left before a purchase must not undo it.
    const user = JSON.stringify(page.user);
    const hasNewUser = acceptedUsers === asked.acceptedUsers && user !== lastUser;
    const records: Typed[] = hasNewUser ? [...recordsIn(page), { type: 'user', record: page.user }] : recordsIn(page);
    if (records.length > 0 || page.cursor !== since) await onChange(await storePage(database, owner, page, records));
    if (hasNewUser) lastUser = user;
    return page.more;
  }

  function reportUnexpected(error: unknown): void {
    if (!(error instanceof NoAnswer || error instanceof Refusal || signal.aborted)) device.reportError(error);
  }

  // Pushes and pulls take turns, so that an older page can never land on top of a newer answer.
  const records = repeatWithBackoff(async () => {
    try {
      do await pushLane(pusher, 'records');
      while (await pullPage());
      if (store.getState().restoring && !signal.aborted) await settings.set(RESTORED_KEY, true);
      store.setState({ reachable: true, restoring: false });
    } catch (error) {
      reportUnexpected(error);
      store.setState({ reachable: false });
    }
  }, signal);
  const uploads = repeatWithBackoff(() => pushLane(pusher, 'uploads').catch(reportUnexpected), signal);

  const syncNow = async (): Promise<void> => void (await Promise.all([records.run(), uploads.run()]));
  const stopListening = [
    device.onConnection(syncNow),
    device.onForeground(syncNow),
    outbox.store.subscribe(({ entries }) => {
      const isReady = (lane: Lane): boolean => nextToSend(entries, lane, new Set()) !== undefined;
      if (isReady('records')) void records.run();
      if (isReady('uploads')) void uploads.run();
    }),
  ];
  signal.addEventListener('abort', () => stopListening.forEach((stop) => stop()));

  return {
    store,
    syncNow,
    async acceptUser(user) {
      if (signal.aborted) return;
      acceptedUsers += 1;
      lastUser = '';
      await database.exclusively((sql) => storeConfirmed(sql, owner, [{ type: 'user', record: user }]));
      await onChange([]);
    },
  };
}
