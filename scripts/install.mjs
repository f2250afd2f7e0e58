import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { whenChanged } from './freshness.mjs';
import { announce, AS_PROGRESS, fail, ROOT, run } from './run.mjs';

/** Installs the packages on a fresh clone, and again when the lock file has changed. */
export function installPackages() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) fail(`This needs Node 20.19 or newer, not ${process.version}.`);

  whenChanged('node_modules/.installed-from', ['package-lock.json'], () => {
    announce('Installing packages. The first time takes a minute or two.');
    // npm writes this file last, so an install that was cut short starts over.
    const isUpdate = existsSync(join(ROOT, 'node_modules/.package-lock.json'));
    // An outer `npm install -g` or `npm pack --dry-run` passes its flags down.
    const flags = ['--include=dev', '--global=false', '--dry-run=false', '--no-audit', '--no-fund'];
    run('npm', [...(isUpdate ? ['install', '--no-save'] : ['ci']), ...flags], {
      ...AS_PROGRESS,
      // On Windows npm is a batch file.
      shell: process.platform === 'win32',
    });
  });
}
