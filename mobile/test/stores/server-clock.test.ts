import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@detention/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openServerClock } from '@/stores/account/server-clock';

const START = Date.parse('2027-01-05T14:00:00Z');
let writes, running;

/** Opens the clock on what the last run left on disk. That run dies with no chance to save. */
async function startApp() {
  running?.abort();
  running = new AbortController();
  const device = { clock: () => Date.now(), onForeground: () => () => undefined, reportError: vi.fn() };
  const settings = { get: async () => writes.at(-1) ?? null, set: async (_key, value) => void writes.push(value) };
  const clock = await openServerClock(device, settings, running.signal);
  clock.save();
  return clock;
}

beforeEach(() => {
  vi.useFakeTimers({ now: START });
  writes = [];
});
afterEach(() => vi.useRealTimers());

test('a five-hour wait with a sync each minute writes twice an hour, and loses no time', async () => {
  const clock = await startApp();
  for (let minute = 0; minute < 5 * 60 + 10; minute++) {
    vi.advanceTimersByTime(MINUTE_MS);
    clock.hear(Date.now() - (minute % 3) * SECOND_MS);
  }
  expect(writes).toHaveLength(11);
  expect(Math.abs((await startApp()).now() - Date.now())).toBeLessThanOrEqual(2 * SECOND_MS);
});

test.each([MINUTE_MS, DAY_MS])('a clock turned back by %i ms gains nothing, even after a restart', async (backMs) => {
  await startApp();
  vi.advanceTimersByTime(10 * MINUTE_MS);
  vi.setSystemTime(Date.now() - backMs);
  vi.advanceTimersByTime(MINUTE_MS);
  expect((await startApp()).now()).toBeGreaterThanOrEqual(START + 10 * MINUTE_MS);
});

test('a correction from the server is kept at once', async () => {
  (await startApp()).hear(START - HOUR_MS);
  const clock = await startApp();
  expect([clock.now(), clock.store.getState().offsetMs]).toEqual([START - HOUR_MS, HOUR_MS]);
});
