import { HOUR_MS, MINUTE_MS } from '@detention/core';
import { expect, test } from 'vitest';
import { serverCopy } from './support/server-copy';
import { openDepot } from './support/two-phones';

const { server, setUp, goOffline, goOnline } = await openDepot();

test('a 429 ends the round, and nothing is asked before its Retry-After', async () => {
  const { driver, a } = await setUp();
  let requests = 0;
  goOffline();
  for (let load = 0; load < 12; load++) await a.account.planning.plan({ loadNo: `L${load}` });
  await a.sync();
  server.setFaults(() => (requests++, { refuse: 429, retryAfter: 120 }));
  await a.sync();
  server.clock.advance(MINUTE_MS);
  await a.sync();
  expect(requests).toBeLessThanOrEqual(4);
  goOnline();
  server.clock.advance(HOUR_MS);
  await a.sync();
  expect((await serverCopy(driver)).stop).toHaveLength(13);
});
