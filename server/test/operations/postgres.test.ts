import { sql } from 'drizzle-orm';
import pg from 'pg';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openPostgres } from '../../src/db/postgres';
import { createDatabase } from '../support/database';

const POOL_SIZE = 2;

describe.runIf(process.env.TEST_DATABASE_URL)('PostgreSQL', () => {
  async function openInstances(count: number) {
    const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL!);
    const instances = await Promise.all(
      Array.from({ length: count }, () => openPostgres(url, POOL_SIZE, pino({ level: 'silent' }))),
    );
    onTestFinished(() => Promise.all(instances.map(({ close }) => close())).then(drop));
    return instances.map(({ db }) => db);
  }

  it('is migrated once by instances that start together', async () => {
    const [db] = await openInstances(4);
    const { rows } = await db!.execute(
      sql`select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1`,
    );
    expect(rows).toEqual([]);
  });

  it('gets its connection back when a transaction fails to begin', async () => {
    const [db] = await openInstances(1);
    const selectOne = () => db!.transaction((tx) => tx.execute(sql`select 1 as one`));
    await selectOne();
    const query = vi.spyOn(pg.Client.prototype, 'query').mockRejectedValue(new Error('connection lost') as never);
    for (let lost = 0; lost < POOL_SIZE; lost++) await expect(selectOne()).rejects.toThrow('begin');
    query.mockRestore();
    expect((await selectOne()).rows).toEqual([{ one: 1 }]);
  });
});
