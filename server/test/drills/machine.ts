// Linux only: these read /proc and mount in a private namespace.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { tempFolder } from './rig';

/** A memory file system that only the returned path reaches, and that goes when the test ends. */
export async function smallDisk(mountOptions: string) {
  const folder = tempFolder();
  const script = 'mount -t tmpfs -o "$1" none "$2" && echo mounted && cat';
  const holder = spawn('unshare', ['-Urm', 'sh', '-c', script, 'sh', mountOptions, folder]);
  onTestFinished(() => void holder.stdin.end());
  await Promise.race([
    once(holder.stdout, 'data'),
    once(holder, 'exit').then(() => Promise.reject(new Error('This drill needs "unshare" and user namespaces.'))),
  ]);
  return `/proc/${holder.pid}/root${folder}`;
}

const procFile = (pid: number, name: string) => readFileSync(`/proc/${pid}/${name}`, 'utf8');

export const helpersOf = (pid: number, named = '') =>
  procFile(pid, `task/${pid}/children`)
    .split(' ')
    .filter(Boolean)
    .map(Number)
    .filter((child) => procFile(child, 'cmdline').includes(named));

/** The most that the process has ever held. */
export const peakMegabytes = (pid: number) =>
  Math.round(Number(/VmHWM:\s+(\d+)/.exec(procFile(pid, 'status'))![1]) / 1024);
