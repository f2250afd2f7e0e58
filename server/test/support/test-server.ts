import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, toInstant, type Clock } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { DestinationStream } from 'pino';
import { users } from '../../src/db/tables/users';
import { buildApp } from '../../src/app';
import { argon2idHasher } from '../../src/password-hasher';
import { backgroundJobs } from '../../src/background';
import { readConfig, type Environment } from '../../src/settings/config';
import { openContext } from '../../src/context';
import { preloadDirectory } from '../../src/directory/preload';
import { createLog } from '../../src/log';
import { call, signUpAt } from './client';
import { skipConfirmation } from './confirmation';
import { openTestDatabase } from './database';
import { withFaults, type FaultPicker } from './faults';
import { loadSnapshot, takeSnapshot, upgradeFrom, type Snapshot } from './snapshot';

export interface TestServerOptions {
  /** Stops the clock at this instant until the test moves it. */
  now?: string | number;
  /** The time to follow until `server.clock.set` is called. The real one by default. */
  clock?: Clock;
  /** Environment variables, as an operator would set them. */
  settings?: Environment;
  /** The folder of the built browser app. */
  webDir?: string;
  /** Runs background jobs by themselves, as in production, and not only on `runJobs()`. */
  liveJobs?: boolean;
  /** False leaves the directory empty, which starts sooner. */
  preload?: boolean;
  logTo?: DestinationStream;
  /** Starts on a database of the first release, which is then migrated. */
  upgradedFrom?: Snapshot;
}

function movableClock(source: Clock) {
  let offsetMs = 0;
  return {
    now: () => source() + offsetMs,
    set(instant: string | number) {
      source = () => new Date(instant).getTime();
      offsetMs = 0;
    },
    advance: (ms: number) => void (offsetMs += ms),
  };
}

/** The real server on a throwaway database and a loopback port, with cheap password hashes and no rate limits. */
export async function startTestServer(options: TestServerOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'detention-test-'));
  const clock = movableClock(options.clock ?? (() => Date.now()));
  if (options.now !== undefined) clock.set(options.now);
  const config = readConfig({
    DATA_DIR: dataDir,
    WEB_DIR: options.webDir ?? join(dataDir, 'no-web-app'),
    LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'error',
    LOCAL_BILLING: '1',
    AUTH_RATE_LIMIT: '1000000000',
    ACCOUNT_RATE_LIMIT: '1000000000',
    ...options.settings,
  });
  const log = createLog(config, options.logTo);
  const database = await openTestDatabase(log);
  if (options.upgradedFrom) await upgradeFrom(database.db, dataDir, options.upgradedFrom);
  const context = await openContext(config, {
    log,
    clock: clock.now,
    database,
    passwords: argon2idHasher({ memoryCost: 8, timeCost: 1 }),
  });
  if (options.preload !== false) await preloadDirectory(context);
  const app = await buildApp(context);
  const running = new Set<unknown>();
  const handled = new WeakSet();
  app.addHook('onRequest', async (request, reply) => {
    running.add(request);
    // A request that was cut off may never be answered, but its handler can still be at work, slowly on a busy machine.
    finished(reply.raw, async () => {
      await sleep(250);
      if (handled.has(request)) await sleep(5_000, undefined, { ref: false });
      running.delete(request);
    });
  });
  app.addHook('preHandler', async (request) => void handled.add(request));
  app.addHook('onSend', async (request) => void running.delete(request));
  await app.ready();

  let faults: FaultPicker | null = null;
  let isStopped = false;
  const listener = createServer(
    { keepAliveTimeout: 0 },
    withFaults(
      (request, response) => (isStopped ? request.socket.destroy() : app.routing(request, response)),
      () => faults,
    ),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  context.publicUrl = config.PUBLIC_URL ?? url;
  const jobs = backgroundJobs(context);
  if (options.liveJobs) jobs.start();

  /** Takes no request during `work`, and lets those under way end first. */
  async function whileStopped<Result>(work: () => Promise<Result>) {
    isStopped = true;
    do await sleep(5);
    while (running.size > 0);
    return work().finally(() => (isStopped = false));
  }

  return {
    url,
    app,
    context,
    db: context.db,
    dataDir,
    clock,
    /** Asked about every request from now on; null ends the faults. */
    setFaults: (picker: FaultPicker | null) => void (faults = picker),
    /** Mail that is due leaves first. */
    backUp: () => whileStopped(() => jobs.runOnce().then(() => takeSnapshot(context.db, dataDir))),
    restore: (backup: Snapshot) => whileStopped(() => loadSnapshot(context.db, dataDir, backup)),
    runJobs: jobs.runOnce,
    /** As if the driver had typed in the code, where the server mails one. */
    async signUp(email?: string) {
      const driver = await signUpAt(url, email);
      if (config.SMTP_URL) await skipConfirmation(context.db, driver);
      return driver;
    },
    signUpUnconfirmed: (email?: string) => signUpAt(url, email),
    /** A request with no account. */
    request: (method: string, path: string, body?: unknown, headers?: Record<string, string>) =>
      call(url + path, method, body, headers),
    /** Sets the plan directly, with no receipt. */
    async grantPro({ id }: { id: string }, untilMs = clock.now() + 365 * DAY_MS) {
      await context.db
        .update(users)
        .set({ plan: 'pro', proExpiresAt: toInstant(untilMs) })
        .where(eq(users.id, id));
    },
    async close() {
      listener.close().closeAllConnections();
      await Promise.all([app.close(), jobs.stop()]);
      await context.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
