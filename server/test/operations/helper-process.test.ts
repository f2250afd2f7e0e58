import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { getPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@detention/core';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { createHelper } from '../../src/helper-process';
import type { MoodyTask } from '../support/moody-helper';

const helper = createHelper<MoodyTask, number>({
  module: new URL('../support/moody-helper', import.meta.url),
  taskLimitMs: MINUTE_MS,
});
afterAll(helper.end);

function aMarker() {
  const path = join(tmpdir(), `detention-helper-${randomUUID()}`);
  onTestFinished(() => rmSync(path, { force: true }));
  return path;
}

it('is replaced when it is killed while idle', async () => {
  const pid = await helper.run({});
  process.kill(pid, 'SIGKILL');
  expect(await helper.run({})).not.toBe(pid);
});

it('finishes the task that it died on, and those behind it', async () => {
  const before = await helper.run({});
  const [retried, next] = await Promise.all([helper.run({ does: 'die', onceAt: aMarker() }), helper.run({})]);
  expect(retried).not.toBe(before);
  expect(next).toBe(retried);
});

it('gives up a task that kills it twice, and keeps the process after one that only throws', async () => {
  await expect(helper.run({ does: 'die' })).rejects.toThrow('moody-helper ended');
  const pid = await helper.run({});
  await expect(helper.run({ does: 'throw' })).rejects.toThrow('bad task');
  expect(await helper.run({})).toBe(pid);
});

it('is replaced when a task overruns', async () => {
  const [before, onceAt] = [await helper.run({}), aMarker()];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const retried = helper.run({ does: 'hang', onceAt });
  while (!existsSync(onceAt)) await sleep(10);
  vi.advanceTimersByTime(MINUTE_MS);
  expect(await retried).not.toBe(before);
});

it("does not keep one owner waiting behind another's pile", async () => {
  const order: string[] = [];
  await Promise.all([...'aaaab'].map((owner) => helper.run({}, owner).then(() => order.push(owner))));
  expect(order.join('')).toBe('abaaa');
});

it.runIf(process.platform === 'linux')('lowers the priority of its other threads too, where sharp works', async () => {
  const threads = readdirSync(`/proc/${await helper.run({})}/task`).map(Number);
  expect(getPriority(Math.max(...threads))).toBeGreaterThanOrEqual(10);
});
