import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './ports';
import { DATABASE_NAME, toConnection } from './sql-connection';

export async function openDatabase(): Promise<SqlConnection> {
  try {
    const database = await openDatabaseAsync(DATABASE_NAME);
    // With NORMAL, a stamp that was committed just before the battery died could roll back.
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
    return toConnection(database);
  } catch (cause) {
    throw new Error("The app can't open its storage. Free up some space on the phone and try again.", { cause });
  }
}
