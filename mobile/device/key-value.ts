import { openDatabaseAsync } from 'expo-sqlite';
import Storage from 'expo-sqlite/kv-store';

/** The file that expo-sqlite keeps these in. */
const FILE_NAME = 'ExpoSQLiteStorage';

/** A few small values that belong to the phone and not to an account. A background task can read them. */
export const keyValue = {
  get: (key: string): Promise<string | null> => Storage.getItemAsync(key),
  set: (key: string, value: string): Promise<void> => Storage.setItemAsync(key, value),
  async remove(key: string): Promise<void> {
    // A removed value, such as a dock's name and position, would stay readable in the file.
    if (await Storage.removeItemAsync(key)) await (await openDatabaseAsync(FILE_NAME)).execAsync('VACUUM');
  },
};
