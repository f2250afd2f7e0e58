import type { Stamp } from '@detention/core';
import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccountClient, type Client } from '@/api/client';
import type { Device } from '@/device/ports';
import type { Database } from '@/sync/database';
import { startSyncEngine, type SyncEngine } from '@/sync/engine';
import { openOutbox, type Change, type Outbox } from '@/sync/outbox';
import { createRecords, type Records } from '@/sync/records';
import { createSettings, type Settings } from '@/sync/settings';
import { outdateLocalQueries } from '../local-queries';
import { openServerClock, type ServerClock } from './server-clock';

interface KeptStop {
  stopId: string;
  reason: string;
}

type ChangeListener = (families: Change['families']) => Promise<void> | void;

/** One signed-in account's storage and connection, on which every store is built. */
export interface Workspace {
  device: Device;
  userId: string;
  deviceId: string;
  /** Aborted at sign-out. */
  signal: AbortSignal;
  /** Runs at sign-out. */
  onClose(cleanUp: () => void): void;
  client: Client;
  database: Database;
  /** This account's own, kept on this phone only. */
  settings: Settings;
  records: Records;
  outbox: Outbox;
  sync: SyncEngine;
  serverClock: ServerClock;
  queries: QueryClient;
  /** The stamp of this phone that the server last set aside for another phone's. */
  conflicts: StoreApi<{ setAside: Stamp | null }>;
  /** The last stop that this phone deleted and the server kept, with the reason. */
  keptStops: StoreApi<KeptStop | null>;
  /** For a write that goes past the outbox: makes screens read again. */
  recordsChanged(): Promise<void>;
  /** The listener runs after any record changes, and the write that caused it waits for it: keep it short. */
  onRecordsChange(listener: ChangeListener): void;
}

export interface WorkspaceOptions extends Pick<Workspace, 'device' | 'userId' | 'deviceId' | 'database' | 'signal'> {
  onSessionEnded(reason: 'ended' | 'deleted'): void;
}

export async function openWorkspace({ onSessionEnded, ...given }: WorkspaceOptions): Promise<Workspace> {
  const { device, userId, database, signal } = given;
  const cleanUps: (() => void)[] = [];
  const onClose: Workspace['onClose'] = (cleanUp) => (signal.aborted ? cleanUp() : void cleanUps.push(cleanUp));
  signal.addEventListener('abort', () => cleanUps.forEach((cleanUp) => cleanUp()));
  const settings = createSettings(database, userId);
  const client = createAccountClient({ ...given, serverUrl: device.serverUrl, vault: device.vault, onSessionEnded });
  const queries = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });
  onClose(() => queries.clear());
  const conflicts: Workspace['conflicts'] = createStore(() => ({ setAside: null as Stamp | null }));
  const keptStops = createStore<KeptStop | null>(() => null);
  const listeners: ChangeListener[] = [];

  async function onChange({ removedFiles = [], families }: Change): Promise<void> {
    for (const file of removedFiles) device.files.remove(file).catch(device.reportError);
    if (signal.aborted) return;
    await Promise.all(listeners.map((listener) => listener(families)));
    outdateLocalQueries(queries);
  }

  const [serverClock, outbox] = await Promise.all([
    openServerClock(device, settings, signal),
    openOutbox({ database, owner: userId, onChange }),
  ]);
  const sync = await startSyncEngine({
    ...given,
    owner: userId,
    settings,
    outbox,
    client,
    onChange,
    onServerTime: serverClock.hear,
    onStopKept: (stopId, { message }) => keptStops.setState({ stopId, reason: message }, true),
    onAnswer(entry, answer) {
      if (entry.type !== 'stamp' || answer?.type !== 'stamp') return;
      if (answer.record.setAside && !entry.record.setAside) conflicts.setState({ setAside: answer.record });
    },
  });

  const retryFailedQueries = (): void =>
    void queries.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  // Both, since a short gap can pass without the sync noticing, and a server can come back on the same connection.
  onClose(device.onConnection(retryFailedQueries));
  onClose(sync.store.subscribe(({ reachable }, before) => reachable && !before.reachable && retryFailedQueries()));

  return {
    ...given,
    onClose,
    client,
    settings,
    records: createRecords(database, userId),
    outbox,
    sync,
    serverClock,
    queries,
    conflicts,
    keptStops,
    recordsChanged: () => onChange({}),
    onRecordsChange: (listener) => void listeners.push(listener),
  };
}
