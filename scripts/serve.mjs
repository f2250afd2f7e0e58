import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './run.mjs';

const SHUTDOWN_LIMIT_MS = 15_000;

/**
 * Runs the built server in this process, so that nothing is left behind however it is stopped.
 * @param {Record<string, string>} defaults settings that apply unless the environment has them
 */
export async function serveBuilt(defaults) {
  Object.assign(process.env, { ...defaults, ...process.env });
  // Under npm one Ctrl-C arrives twice, and the server takes a second signal for "stop at once".
  process.on('SIGINT', () => setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref());
  await import(pathToFileURL(join(ROOT, 'dist/server/cli.js')).href);
}
