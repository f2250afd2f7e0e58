import initSqlJs, { type SqlValue } from 'sql.js/dist/sql-wasm-inline.js';
import { phone } from './phone';

const sqlJs = initSqlJs();

export const fakeSqlite = {
  async openDatabaseAsync(name: string) {
    const { Database } = await sqlJs;
    const database = name === 'ExpoSQLiteStorage' ? new Database() : (phone.database ??= new Database());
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

export const fakeKeyValueStore = {
  getItemAsync: async (key: string) => phone.keyValues.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.keyValues.set(key, value),
  removeItemAsync: async (key: string) => phone.keyValues.delete(key),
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
