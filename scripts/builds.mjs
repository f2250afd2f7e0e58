import { join } from 'node:path';
import { whenChanged } from './freshness.mjs';
import { announce, AS_PROGRESS, ROOT, run, runExpo } from './run.mjs';

export function buildWeb() {
  whenChanged('dist/web/.built-from', ['mobile', 'core/src', 'package-lock.json'], () => {
    announce('Building the browser app. The first time takes a minute or two.');
    runExpo(['export', '--platform', 'web', '--output-dir', join(ROOT, 'dist/web')]);
  });
}

export function buildServer() {
  announce('Building the server');
  run(process.execPath, ['scripts/build-server.mjs'], AS_PROGRESS);
}
