import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from './ports';

export const DATABASE_NAME = 'detention-pay.db';

export function toConnection(database: SQLiteDatabase): SqlConnection {
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => void (await database.runAsync(sql, params)),
    all: (sql, params) => database.getAllAsync(sql, params),
  };
}
