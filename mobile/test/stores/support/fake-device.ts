import { randomBytes, randomUUID } from 'node:crypto';
import { JOLIET } from '@detention/core/testing';
import initSqlJs from 'sql.js';
import { createInAppNotifier } from '@/device/alerts/in-app-notifier';
import { createLocalBilling } from '@/device/billing/local';
import type { Device, Fix, PickedFile, SqlConnection, Tokens } from '@/device/ports';

const SQL = await initSqlJs();

export const GOOD_FIX: Fix = { ...JOLIET, accuracyM: 8, locationIssue: null };

/** What survives a restart, and the world around the phone. Tests set these fields as they go. */
export function createHardware(serverUrl: string, clock: () => number) {
  return {
    serverUrl,
    clock,
    sqlite: new SQL.Database(),
    tokens: null as Tokens | null,
    deviceId: null as string | null,
    isKeychainLocked: false,
    files: new Map<string, Blob>(),
    locate: async () => GOOD_FIX,
    /** Ends the waits that are under way, such as the undo window. They never end by themselves. */
    waits: [] as { ms: number; end: () => void }[],
    /** What the next picker gives. */
    picks: [] as Blob[],
    connectionListeners: new Set<() => unknown>(),
    reportedErrors: [] as unknown[],
    /** Runs before each SQL statement, so that a test can kill the app between any two. */
    beforeSql: () => undefined as void,
  };
}

export type Hardware = ReturnType<typeof createHardware>;

/** The phone as one run of the app sees it. Once `isAlive` is false nothing more reaches the disk. */
export function createFakeDevice(hardware: Hardware, isAlive: () => boolean): Device {
  const { sqlite } = hardware;
  const picked = new Map<string, Blob>();
  const whileAlive =
    <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
    async (...args: Args) =>
      isAlive() ? work(...args) : new Promise<never>(() => undefined);
  const statement =
    <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
    (...args: Args) => {
      if (isAlive()) hardware.beforeSql();
      return whileAlive(work)(...args);
    };
  const connection: SqlConnection = {
    exec: statement((sql) => void sqlite.exec(sql)),
    run: statement((sql, params) => void sqlite.run(sql, params)),
    write: statement((sql, params) => sqlite.run(sql, params).getRowsModified()),
    all: statement((sql, params) => {
      const [{ columns, values } = { columns: [], values: [] }] = sqlite.exec(sql, params);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    }),
  };
  const pick = async (): Promise<PickedFile[]> =>
    hardware.picks.splice(0).map((blob) => {
      const uri = randomUUID();
      picked.set(uri, blob);
      return { uri, mime: blob.type as PickedFile['mime'], sizeBytes: blob.size };
    });
  const granted = async () => 'granted' as const;
  const nothing = async () => undefined;

  return {
    serverUrl: hardware.serverUrl,
    clock: () => hardware.clock(),
    wait: (ms) => new Promise((end) => hardware.waits.push({ ms, end })),
    timeZone: () => 'America/Chicago',
    newId: randomUUID,
    newLinkToken: () => randomBytes(16).toString('hex'),
    async openDatabase() {
      // A process that dies leaves its open transaction behind, and SQLite rolls that back.
      sqlite.exec('SAVEPOINT restart; ROLLBACK');
      return connection;
    },
    vault: {
      read: whileAlive(() => (hardware.isKeychainLocked ? Promise.reject(new Error('Locked')) : hardware.tokens)),
      write: whileAlive((tokens) => void (hardware.tokens = tokens)),
      clear: whileAlive(() => void (hardware.tokens = null)),
      readDeviceId: whileAlive(() => hardware.deviceId),
      writeDeviceId: whileAlive((id) => void (hardware.deviceId = id)),
    },
    locate: () => hardware.locate(),
    onConnection(listener) {
      hardware.connectionListeners.add(listener);
      return () => hardware.connectionListeners.delete(listener);
    },
    onForeground: () => () => undefined,
    haptic: () => undefined,
    reportError: (error) => void (isAlive() && hardware.reportedErrors.push(error)),
    pickers: { pickPhotos: pick, pickDocument: pick, recoverPhotos: pick },
    files: {
      keep: whileAlive(({ id }, { uri }) => void hardware.files.set(id, picked.get(uri) ?? hardware.files.get(uri)!)),
      uri: async ({ id }) => (hardware.files.has(id) ? id : null),
      bytes: async ({ id }) =>
        hardware.files.has(id) ? new Uint8Array(await hardware.files.get(id)!.arrayBuffer()) : null,
      ids: async () => [...hardware.files.keys()],
      printableDataUri: async () => null,
      remove: whileAlive(({ id }) => void hardware.files.delete(id)),
      removeAll: whileAlive(() => hardware.files.clear()),
      clearCache: async () => picked.clear(),
    },
    documents: { outputPdf: nothing, outputCsv: nothing },
    notifier: createInAppNotifier(() => hardware.clock()),
    geofence: { watch: nothing, stop: nothing, onCrossing: () => () => undefined },
    permissions: { check: granted, request: granted, openSettings: null, openExactAlarmSettings: null },
    billing: createLocalBilling(randomUUID),
  };
}
