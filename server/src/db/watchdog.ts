import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@detention/core';

// It counts its own ticks and not the time, so a machine that slept is not taken for a hang. The inspector can
// break into a busy thread. A signal is the last resort, since a container's first process can't kill itself.
const WATCHER = `
const { quietSeconds, limitSeconds, lastWords } = require('node:worker_threads').workerData;
setInterval(() => {
  const quiet = Atomics.add(quietSeconds, 0, 1);
  if (quiet > limitSeconds + 2) process.kill(process.pid, 'SIGKILL');
  if (quiet !== limitSeconds) return;
  const line = JSON.stringify({ level: 'fatal', time: new Date(), pid: process.pid, msg: lastWords });
  try {
    require('node:fs').writeSync(1, line + '\\n');
  } catch {}
  const session = new (require('node:inspector').Session)();
  session.connectToMainThread();
  session.post('Runtime.evaluate', { expression: 'process.reallyExit(1)' });
}, 1000);`;

/**
 * Ends the process if this thread stops turning, so that its supervisor starts it afresh. The embedded database
 * runs on this thread, and while it spins no timer fires and no signal is heard.
 */
export function exitIfHung(limitMs: number): void {
  const quietSeconds = new Int32Array(new SharedArrayBuffer(4));
  const limitSeconds = limitMs / SECOND_MS;
  const lastWords = `the embedded database has hung for ${limitSeconds} s, so the server exits. Is its disk full?`;
  new Worker(WATCHER, { eval: true, execArgv: [], workerData: { quietSeconds, limitSeconds, lastWords } }).unref();
  setInterval(() => Atomics.store(quietSeconds, 0, 0), SECOND_MS / 2).unref();
}
