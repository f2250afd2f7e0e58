import initSqlJs, { type SqlValue } from 'sql.js/dist/sql-wasm-inline.js';
import { phone } from './phone';

const sqlJs = initSqlJs();

async function open(name: string) {
  const { Database } = await sqlJs;
  if (!phone.databases.has(name)) phone.databases.set(name, new Database());
  return phone.databases.get(name)!;
}

export const fakeSqlite = {
  async openDatabaseAsync(name: string) {
    const database = await open(name);
    return {
      execAsync: async (sql: string) => void database.exec(sql),
      async prepareAsync(sql: string) {
        const statement = database.prepare(sql);
        return {
          async executeAsync(params: SqlValue[]) {
            statement.bind(params);
            const rows = statement.step() ? [statement.getAsObject()] : [];
            return {
              async getAllAsync() {
                while (rows.length > 0 && statement.step()) rows.push(statement.getAsObject());
                return rows;
              },
            };
          },
          finalizeAsync: async () => void statement.free(),
        };
      },
    };
  },
};

async function queryKeyValues(sql: string, ...params: string[]) {
  const database = await open('ExpoSQLiteStorage');
  database.exec('CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)');
  return database.exec(sql, params)[0]?.values[0][0] ?? null;
}

export const fakeKeyValueStore = {
  getItemAsync: (key: string) => queryKeyValues('SELECT value FROM storage WHERE key = ?', key),
  setItemAsync: (key: string, value: string) =>
    queryKeyValues('INSERT OR REPLACE INTO storage VALUES (?, ?)', key, value),
  removeItemAsync: async (key: string) =>
    !!(await queryKeyValues('DELETE FROM storage WHERE key = ? RETURNING 1', key)),
};

export const fakeSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  async getItemAsync(key: string) {
    const item = phone.keychain.get(key);
    if (phone.isLocked && item?.accessible === 'whenUnlocked') throw new Error('User interaction is not allowed');
    return item?.value ?? null;
  },
  async setItemAsync(key: string, value: string, { keychainAccessible = 'whenUnlocked' } = {}) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
    phone.keychain.set(key, { value, accessible: phone.keychain.get(key)?.accessible ?? keychainAccessible });
  },
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};
