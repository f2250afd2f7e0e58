import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@detention/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createPace, onSpareCore } from '../../src/spare-time';

vi.mock('node:os', () => ({ availableParallelism: () => 2 }));
vi.mock('node:timers/promises');

it.each([
  { utilization: 0, restMs: 1 },
  { utilization: 1, restMs: 12 },
])('rests $restMs ms between steps at a load of $utilization', async ({ utilization, restMs }) => {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ idle: 0, active: 0, utilization });
  await createPace()();
  expect(sleep).toHaveBeenLastCalledWith(restMs);
});

it('has heavy work take turns on a small machine, and lets the next pass one that is stuck', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const next = vi.fn(async () => undefined);
  void onSpareCore(() => new Promise(() => undefined));
  void onSpareCore(next);
  await vi.advanceTimersByTimeAsync(SECOND_MS);
  expect(next).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(SECOND_MS);
  expect(next).toHaveBeenCalledOnce();
});

it('passes the turn on after work that fails', async () => {
  await expect(onSpareCore(() => Promise.reject(new Error('bad task')))).rejects.toThrow('bad task');
  expect(await onSpareCore(async () => 'done')).toBe('done');
});
