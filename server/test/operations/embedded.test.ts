import { fsyncSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@detention/core';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openEmbedded } from '../../src/db/embedded';
import type { Database } from '../../src/db/types';

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database, after a first start that was cut short', () => {
  let dataDir: string;
  let database: Database;
  beforeAll(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'detention-embedded-'));
    mkdirSync(join(dataDir, 'database.part'));
    writeFileSync(join(dataDir, 'database.part/PG_VERSION'), '1');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    database = await openEmbedded(dataDir, pino({ level: 'silent' }));
    await database.db.execute(sql`create table filler (n int)`);
  });
  afterAll(async () => {
    await database.close();
    rmSync(dataDir, { recursive: true });
  });

  it('syncs each commit to disk', async () => {
    vi.mocked(fsyncSync).mockClear();
    for (let commit = 0; commit < 5; commit++) await database.db.execute(sql`insert into filler values (1)`);
    expect(fsyncSync).toHaveBeenCalledTimes(5);
  });

  it('gives dead rows back by itself', async () => {
    const size = async () =>
      Number((await database.db.execute(sql`select pg_relation_size('filler') as bytes`)).rows[0]!.bytes);
    await database.db.execute(sql`insert into filler select generate_series(1, 10000)`);
    await database.db.execute(sql`delete from filler`);
    expect(await size()).toBeGreaterThan(100_000);
    vi.advanceTimersByTime(5 * MINUTE_MS);
    await expect.poll(size, { timeout: 30_000 }).toBe(0);
  });
});
