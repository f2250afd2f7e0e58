import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { startPglite } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import type { Database } from '../../src/db/types';
import { MIGRATIONS_DIR } from '../../src/paths';
import { writeDurably } from '../../src/storage/disk';

/** In-memory PGlite, or a fresh database on the PostgreSQL of TEST_DATABASE_URL. */
export async function openTestDatabase(log: Logger): Promise<Database> {
  if (!process.env.TEST_DATABASE_URL) {
    const { client, db } = await startPglite({ loadDataDir: await migratedDump() });
    return { db, close: () => client.close() };
  }
  const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
  const { db, close } = await openPostgres(url, 10, log);
  return { db, close: () => close().then(drop) };
}

export async function createDatabase(adminUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const administer = async (statement: string) => {
    const admin = new pg.Client(adminUrl);
    await admin.connect();
    await admin.query(statement).finally(() => admin.end());
  };
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(adminUrl), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** Creating a cluster takes seconds and loading one does not, so it is kept for as long as the migrations stay. */
async function migratedDump() {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }));
  const name = createHash('sha256').update(migrations).digest('hex').slice(0, 16);
  const path = fileURLToPath(new URL(`../../../node_modules/.cache/test-database/${name}.tar`, import.meta.url));
  if (!existsSync(path)) {
    const { client } = await startPglite({});
    await client.exec('checkpoint');
    await writeDurably(path, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    await client.close();
  }
  return new Blob([await readFile(path)]);
}
