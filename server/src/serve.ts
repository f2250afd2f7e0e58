import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import { backgroundJobs } from './background';
import type { Context } from './context';
import { preloadDirectory } from './directory/preload';
import { OperatorError } from './operator-error';

/** Serves until SIGINT or SIGTERM, then lets running requests and jobs finish. A second signal ends it at once. */
export async function serve(context: Context): Promise<void> {
  const { config, log } = context;
  const stopRequested = new Promise<void>((resolve) => {
    const stop = (): void => {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      resolve();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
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
  await Promise.all([app.close(), jobs.stop()]);
}
