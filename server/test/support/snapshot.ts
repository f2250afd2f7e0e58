import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Db } from '../../src/db/types';
import { MIGRATIONS_DIR } from '../../src/paths';
import { writeDurably } from '../../src/storage/disk';
import { allFiles } from './inspect';

/** Every row by table, and every stored file as base64 by key. */
export interface Snapshot {
  tables: Record<string, Record<string, any>[]>;
  files: Record<string, string>;
}

export const EMPTY_SERVER: Snapshot = { tables: {}, files: {} };

/**
 * Written by release 0.1.0 (commit 0cedd73) for driver@example.com. The loads are named for what they show:
 * PART-PAID and OPEN were emailed, then the pin moved 3 km, SELF-SENT was sent by hand, and QUEUED has no claim here.
 */
export const RELEASED_SERVER: Snapshot = JSON.parse(
  await readFile(new URL('../fixtures/server-0000.json', import.meta.url), 'utf8'),
);

async function tableNames(db: Db) {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  return rows.map(({ name }) => name);
}

export async function takeSnapshot(db: Db, dataDir: string): Promise<Snapshot> {
  const lists = (await tableNames(db)).map(
    (name) => sql`select ${name}::text as name, json_agg(t) as list from ${sql.identifier(name)} t`,
  );
  const { rows } = await db.execute<{ name: string; list: null }>(sql.join(lists, sql` union all `));
  const folder = join(dataDir, 'files');
  await mkdir(folder, { recursive: true });
  const files = {};
  for (const key of await allFiles(folder).catch(() => [])) {
    // An upload may be putting or removing one just now.
    files[key] = await readFile(join(folder, key), 'base64').catch(() => '');
  }
  return { tables: Object.fromEntries(rows.map(({ name, list }) => [name, list ?? []])), files };
}

export async function loadSnapshot(db: Db, dataDir: string, { tables, files }: Snapshot) {
  await db.transaction(async (tx) => {
    // Turns the foreign keys off, so that the tables can go in any order.
    await tx.execute(sql`set local session_replication_role = replica`);
    for (const name of await tableNames(tx)) {
      const table = sql.identifier(name);
      await tx.execute(sql`delete from ${table}`);
      if (!tables[name]?.length) continue;
      const rows = sql`json_populate_recordset(null::${table}, ${JSON.stringify(tables[name])}::text::json)`;
      await tx.execute(sql`insert into ${table} select * from ${rows}`);
    }
  });
  await rm(join(dataDir, 'files'), { recursive: true, force: true, maxRetries: 3 });
  for (const [key, bytes] of Object.entries(files)) {
    await writeDurably(join(dataDir, 'files', key), Buffer.from(bytes, 'base64'));
  }
}

/** Builds the database as the first release did, fills it, and runs every later migration. */
export async function upgradeFrom(db: Db, dataDir: string, released: Snapshot) {
  const config = { migrationsFolder: MIGRATIONS_DIR };
  const migrations = readMigrationFiles(config);
  const { dialect, session } = db as any;
  for (const statement of ['drop schema drizzle cascade', 'drop schema public cascade', 'create schema public']) {
    await db.execute(sql.raw(statement));
  }
  await dialect.migrate(migrations.slice(0, 1), session, config);
  await loadSnapshot(db, dataDir, released);
  await dialect.migrate(migrations, session, config);
}
