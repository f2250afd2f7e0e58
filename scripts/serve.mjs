import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './run.mjs';

/**
 * Runs the built server in this process, so that nothing is left behind however it is stopped.
 * @param {Record<string, string>} defaults settings that apply unless the environment has them
 */
export async function serveBuilt(defaults) {
  Object.assign(process.env, { ...defaults, ...process.env });
  await import(pathToFileURL(join(ROOT, 'dist/server/cli.js')).href);
}
