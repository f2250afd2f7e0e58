import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './ports';
import { DATABASE_NAME, toConnection } from './sql-connection';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2_000;

let isLockHeld = false;

/** expo-sqlite can't open twice, and stays broken after trying, so a second tab must not try. */
function holdLockForGood(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        isLockHeld = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new Error('Detention Pay is open in another tab. Close that tab and try again.')));
  });
}

export async function openDatabase(): Promise<SqlConnection> {
  if (!window.isSecureContext) throw new Error('In a browser, Detention Pay needs an https address or localhost.');
  if (!isLockHeld) await holdLockForGood();
  try {
    const database = await openDatabaseAsync(DATABASE_NAME);
    // Only this tab has the file, so SQLite may keep its cache and its journal between transactions.
    // Each page is a call into the browser's file system, so a new file gets large ones.
    await database.execAsync('PRAGMA page_size = 16384; PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -32000;');
    void navigator.storage.persist();
    return toConnection(database);
  } catch (cause) {
    throw new Error("This browser won't let the app store your stops. Leave private browsing and reload.", { cause });
  }
}
