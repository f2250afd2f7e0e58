import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import type { Db } from '../db/types';
import { MIGRATIONS_DIR } from '../paths';

const ROWS_PER_PAGE = 500;

export const knownMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** Asked of the database, so that no table can be forgotten. */
export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

export async function newestMigration(db: Db): Promise<number> {
  const { rows } = await db.execute(sql`select max(created_at) as at from drizzle.__drizzle_migrations`);
  return Number(rows[0]?.at);
}

export async function sequenceValues(db: Db): Promise<Record<string, string>> {
  const { rows } = await db.execute<{ name: string; value: string }>(sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setSequences(tx: Db, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await tx.execute(sql`select setval(quote_ident(${name})::regclass, ${value}::text::bigint)`);
  }
}

/** JSON arrays, written and later read by the database itself, so that no value passes through JavaScript's types. */
export async function* rowPages(tx: Db, table: string): AsyncIterable<string> {
  await tx.execute(sql`declare pages cursor for select to_json(t.*)::text as json from ${sql.identifier(table)} t`);
  for (;;) {
    const { rows } = await tx.execute<{ json: string }>(sql.raw(`fetch ${ROWS_PER_PAGE} from pages`));
    if (rows.length === 0) break;
    yield `[${rows.map(({ json }) => json).join(',\n')}]`;
  }
  await tx.execute(sql`close pages`);
}

export async function insertPage(tx: Db, tableName: string, json: string): Promise<void> {
  const table = sql.identifier(tableName);
  await tx.execute(sql`
    insert into ${table} overriding system value
    select * from json_populate_recordset(null::${table}, ${json}::text::json)`);
}

/** Drizzle's migrator can't stop part of the way, so this keeps its books for it. */
export async function applyMigrations(tx: Db, migrations: MigrationMeta[]): Promise<void> {
  await tx.execute(sql`create schema if not exists drizzle`);
  await tx.execute(sql`
    create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
  for (const { sql: statements, hash, folderMillis } of migrations) {
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}

/** Lets rows come in any order, and checks every reference afterwards. Unlike a replica role, it needs no superuser. */
export async function withoutForeignKeys(tx: Db, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await load();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}
