import { Semaphore } from 'async-mutex';
import type { SqlConnection, SqlValue } from '@/device/ports';
import { MIGRATIONS } from './schema';

/** A read is several round trips to SQLite's thread, and this many reads make theirs together. */
const READS_AT_ONCE = 8;

/** One connection, which a writer has to itself, so that nobody reads half of a transaction. */
export interface Database {
  /** For reading only. */
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  /** Several statements with nothing in between, but no transaction. */
  exclusively<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result>;
  transaction<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const turns = new Semaphore(READS_AT_ONCE);
  const exclusively: Database['exclusively'] = (work) => turns.runExclusive(() => work(connection), READS_AT_ONCE);
  const database: Database = {
    exclusively,
    all: (sql, params) => turns.runExclusive(() => connection.all(sql, params)),
    transaction: (work) =>
      exclusively(async () => {
        await connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.exec('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
  await migrate(database);
  return database;
}

async function migrate(database: Database): Promise<void> {
  const [{ user_version: version } = { user_version: 0 }] = await database.all<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > MIGRATIONS.length) throw new Error('Your stops were saved by a newer version. Update the app.');
  if (version === MIGRATIONS.length) return;
  await database.transaction((sql) =>
    sql.exec(`${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}

export function placeholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(',');
}
