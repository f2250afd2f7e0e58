import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = join(ROOT, 'mobile');

/** @typedef {import('node:child_process').SpawnSyncOptions} RunOptions */

/** Progress goes to stderr, so that stdout stays clean for `npm pack` and for the server's address. */
export const AS_PROGRESS = /** @type {RunOptions} */ ({ stdio: ['ignore', 2, 2] });

/** @type {(message: string) => void} */
export const announce = (message) => console.error(`\n▸ ${message}`);

/** @type {(message: string) => never} */
export const fail = (message) => {
  console.error(`\n${message}`);
  process.exit(1);
};

/**
 * Runs a program to its end, and ends this one too if it fails.
 * @type {(command: string, args: string[], options?: RunOptions) => string}
 * @returns what it printed, if `stdio` pipes that
 */
export const run = (command, args, options = {}) => {
  const env = { ...process.env, ...options.env };
  const { status, error, stdout } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
  if (status !== 0) fail(`Failed: ${[command, ...args].join(' ')}${error ? `\n${error.message}` : ''}`);
  return String(stdout ?? '');
};

/**
 * Runs an installed package's command under this Node, with no shell, so it works the same on Windows.
 * @type {(packageName: string, args: string[], options?: RunOptions) => string}
 */
export const runTool = (packageName, args, options) => {
  const folder = join(ROOT, 'node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const command = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return run(process.execPath, [join(folder, command), ...args], options);
};

/** @type {(args: string[], options?: RunOptions) => string} */
export const runExpo = (args, options = {}) =>
  runTool('expo', args, {
    cwd: MOBILE,
    ...AS_PROGRESS,
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });

/**
 * The options that the command line names, or all of them if it names none.
 * @type {<Option>(options: Record<string, Option>) => Option[]}
 */
export const chosenFrom = (options) => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(options);
  return names.map((name) => options[name] ?? fail(`No "${name}". Choose from: ${Object.keys(options).join(', ')}.`));
};
