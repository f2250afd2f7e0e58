import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@detention/core';
import { buildApp } from './app';
import { backgroundJobs } from './background';
import { holdMailIfCopied } from './backup/mail-hold';
import type { Context } from './context';
import { exitIfHung } from './db/watchdog';
import { preloadDirectory } from './directory/preload';
import { OperatorError } from './operator-error';

const SHUTDOWN_LIMIT_MS = 15 * SECOND_MS;
const HANG_LIMIT_MS = 30 * SECOND_MS;

/** Serves until SIGINT or SIGTERM, then lets running requests and jobs finish. */
export async function serve(context: Context): Promise<void> {
  const { config, log } = context;
  // The listeners stay, because under npm one Ctrl-C arrives twice.
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  if (!config.DATABASE_URL) exitIfHung(HANG_LIMIT_MS);
  await holdMailIfCopied(context);
  await preloadDirectory(context);
  const app = await buildApp(context);
  await app.ready();
  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'EADDRINUSE' ? 'it is in use. Set another PORT.' : error.message;
    throw new OperatorError(`Could not listen on port ${config.PORT} of ${config.HOST}: ${reason}`);
  });
  const { port } = app.server.address() as AddressInfo;
  context.publicUrl = config.PUBLIC_URL ?? `http://localhost:${port}`;
  const jobs = backgroundJobs(context);
  jobs.start();
  log.info({ url: context.publicUrl, port }, 'ready');
  // For a parent process that started us with an IPC channel.
  process.send?.({ url: context.publicUrl, port });

  await stopRequested;
  log.info('stopping');
  setTimeout(() => {
    log.error('gave up waiting for requests and jobs to finish');
    process.exit(1);
  }, SHUTDOWN_LIMIT_MS).unref();
  // Node closes only the connections that are idle now, and would keep the busy ones alive afterwards.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  await Promise.all([app.close(), jobs.stop()]);
  clearInterval(sweep);
}
