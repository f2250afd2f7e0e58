import { spawnSync } from 'node:child_process';
import { MINUTE_MS } from '@detention/core';
import { aBroker } from '@detention/core/testing';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { sharedServer } from '../support/shared-server';

const logged: string[] = [];
const server = sharedServer({ logTo: { write: (line) => logged.push(line) } });

// The setting is one connection's, and only the embedded database has just one.
it.skipIf(process.env.TEST_DATABASE_URL)("says when the database can't write, and when it can again", async () => {
  const driver = await server.signUp();
  await server.db.execute(sql`set default_transaction_read_only = true`);
  expect(await server.request('GET', '/health')).toMatchObject({ status: 503, body: { code: 'database_unwritable' } });
  expect(await driver.post('/brokers', aBroker())).toMatchObject({ status: 503, body: { code: 'cannot_save' } });
  expect(logged).toEqual(Array(2).fill(expect.stringContaining("can't write")));

  await server.db.execute(sql`set default_transaction_read_only = false`);
  server.clock.advance(MINUTE_MS);
  expect((await server.request('GET', '/health')).body).toEqual({ status: 'ok' });
});

it('ends a process whose thread spins, and says why', () => {
  const watchdog = new URL('../../src/db/watchdog.ts', import.meta.url);
  const script = `(await import('${watchdog}')).exitIfHung(1000); process.on('SIGTERM', () => {}); for (;;);`;
  const { stdout, status } = spawnSync(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script], {
    timeout: 50_000,
    killSignal: 'SIGKILL',
  });
  expect([status, JSON.parse(String(stdout)).msg]).toEqual([1, expect.stringContaining('hung for 1 s')]);
});
