import type { SqlConnection } from '@/device/ports';
import type { Database } from './database';

/** The owner of settings that belong to the phone, whoever is signed in. */
export const THIS_PHONE = '';

/** JSON values that stay on this phone. */
export interface Settings {
  get<Value>(key: string): Promise<Value | null>;
  /** Null removes the key. */
  set(key: string, value: unknown): Promise<void>;
}

export async function readSetting<Value>(
  sql: Pick<SqlConnection, 'all'>,
  owner: string,
  key: string,
): Promise<Value | null> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM settings WHERE owner = ? AND key = ?', [
    owner,
    key,
  ]);
  return row ? JSON.parse(row.value) : null;
}

export function writeSetting(sql: SqlConnection, owner: string, key: string, value: unknown): Promise<void> {
  return value === null
    ? sql.run('DELETE FROM settings WHERE owner = ? AND key = ?', [owner, key])
    : sql.run('INSERT OR REPLACE INTO settings VALUES (?, ?, ?)', [owner, key, JSON.stringify(value)]);
}

export function createSettings(database: Database, owner: string): Settings {
  return {
    get: (key) => readSetting(database, owner, key),
    set: (key, value) => database.exclusively((sql) => writeSetting(sql, owner, key, value)),
  };
}
