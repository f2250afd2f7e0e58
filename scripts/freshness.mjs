import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run.mjs';

const NOT_SOURCE = /^(\..*|node_modules|test|dist|ios|android|.*\.tsbuildinfo)$/;

/** @type {(path: string) => string[]} */
const sourceFilesIn = (path) =>
  statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path))
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => sourceFilesIn(`${path}/${name}`))
    : [path];

/**
 * Does `work` unless `stamp` shows that it was last done from the same contents. Dates would mislead after a checkout.
 * @type {(stamp: string, inputs: string[], work: () => void) => void}
 */
export const whenChanged = (stamp, inputs, work) => {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(sourceFilesIn)) hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const stampPath = join(ROOT, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === digest) return;
  rmSync(stampPath, { force: true });
  work();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, digest);
};
