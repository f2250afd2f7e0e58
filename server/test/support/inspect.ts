import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { SyncPage } from '@detention/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../src/db/types';
import { okBody, type TestDriver } from './client';

/** Every row of every table, as "table {json}". */
export async function allRows(db: Db) {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.rows.map(
    ({ name }) => sql`select ${name}::text || ' ' || row_to_json(t) as line from ${sql.identifier(name)} t`,
  );
  const { rows } = await db.execute<{ line: string }>(sql.join(selects, sql` union all `));
  return rows.map(({ line }) => line).sort();
}

export async function allFiles(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

export async function pullPages(driver: Pick<TestDriver, 'get'>, since = 0) {
  const pages: SyncPage[] = [];
  do pages.push(okBody(await driver.get(`/sync?since=${pages.at(-1)?.cursor ?? since}`)));
  while (pages.at(-1)!.more);
  return pages;
}
