import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { announce, AS_PROGRESS, run } from './run.mjs';

/** The commit that the app's speed targets are set against. */
const RELEASE = '0cedd73';

/**
 * Checks the release out of git's history, with its own packages, and builds it. A second call finds it built.
 * @returns {string} its folder, which lies outside the project so that nothing of today's code resolves into it
 */
export function buildRelease() {
  const folder = join(tmpdir(), `detention-pay-${RELEASE}`);
  const stamp = join(folder, '.checked-out');
  if (!existsSync(stamp)) {
    announce(`Checking out commit ${RELEASE} in ${folder}, to measure against. This needs git's history.`);
    mkdirSync(folder, { recursive: true });
    run('git', ['archive', '--output', join(folder, 'source.tar'), RELEASE]);
    run('tar', ['-xf', 'source.tar'], { cwd: folder });
    writeFileSync(stamp, '');
  }
  run(process.execPath, ['scripts/build.mjs', 'web'], { ...AS_PROGRESS, cwd: folder });
  return folder;
}
