// Linux only: these read /proc, make control groups, and mount in a private namespace.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmdirSync, writeFileSync } from 'node:fs';
import { cpus } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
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

/** A control group inside this process's own. The kernel kills a member before they pass the cap together. */
export function memoryCap(megabytes: number) {
  const own = /^\d+:memory:(.*)$/m.exec(procFile(process.pid, 'cgroup'))?.[1];
  if (!own || process.getuid!() !== 0) return null;
  const group = mkdtempSync(join('/sys/fs/cgroup/memory', own, 'detention-drill-'));
  const read = (name: string) => readFileSync(join(group, name), 'utf8');
  onTestFinished(async () => {
    await expect.poll(() => read('cgroup.procs'), { timeout: 60_000 }).toBe('');
    rmdirSync(group);
  });
  writeFileSync(join(group, 'memory.limit_in_bytes'), `${megabytes}M`);
  writeFileSync(join(group, 'memory.swappiness'), '0');
  // Sockets' buffers are counted apart, and only once they have a limit.
  writeFileSync(join(group, 'memory.kmem.tcp.limit_in_bytes'), `${megabytes}M`);
  const peakOf = (name: string) => Math.round(Number(read(`${name}.max_usage_in_bytes`)) / 2 ** 20);
  return {
    admit: (pid: number) => writeFileSync(join(group, 'cgroup.procs'), String(pid)),
    kills: () => Number(/oom_kill (\d+)/.exec(read('memory.oom_control'))![1]),
    peaks: () => `${peakOf('memory')} MB with the file cache, and ${peakOf('memory.kmem.tcp')} MB in sockets`,
  };
}

/** How many cores are at work during the next second. */
export async function busyCores() {
  const idleMs = () => cpus().reduce((sum, { times }) => sum + times.idle, 0);
  const before = idleMs();
  await sleep(1_000);
  return cpus().length - (idleMs() - before) / 1_000;
}
