import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './ports';

export const DATABASE_NAME = 'detention-pay.db';

const MOST_PREPARED = 64;

/** Keeps the statements last used. To prepare one and to finalize it are two more round trips to SQLite's thread. */
export function toConnection(database: SQLiteDatabase): SqlConnection {
  /** The longest unused comes first. One that is running is not here, so no two callers share it. */
  const idle = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(sql)) return statement.finalizeAsync();
    idle.set(sql, statement);
    const [oldest] = idle;
    if (!oldest || idle.size <= MOST_PREPARED) return;
    idle.delete(oldest[0]);
    await oldest[1].finalizeAsync();
  }

  async function execute<Row>(sql: string, params: SqlValue[]): Promise<{ rows: Row[]; changes: number }> {
    const kept = idle.get(sql);
    idle.delete(sql);
    const statement = kept ?? (await database.prepareAsync(sql));
    let outcome: { rows: Row[]; changes: number };
    try {
      const result = await statement.executeAsync<Row>(params);
      // Read to its end, which is what commits a write and lets go of the file.
      outcome = { rows: await result.getAllAsync(), changes: result.changes };
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
    await keep(sql, statement);
    return outcome;
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => void (await execute(sql, params)),
    write: async (sql, params) => (await execute(sql, params)).changes,
    all: async <Row>(sql: string, params: SqlValue[]) => (await execute<Row>(sql, params)).rows,
  };
}
