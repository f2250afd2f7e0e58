import type { Attachment, User } from '@detention/core';
import type { SqlConnection } from '@/device/ports';
import { confirmedUser, storeAnswer } from './confirmed';
import { PROGRESS_KEY, type Progress } from './progress';
import { readRows, recordsOfType, type Row } from './rows';
import { THIS_PHONE, writeSetting } from './settings';

/* What is done to all that the phone holds of one account. */

const OWNED_TABLES = ['records', 'outbox', 'tombstones', 'deleted_stops', 'settings'];

/** Takes the account from a sign-in's answer. A phone that has never held it has nothing to compare with the server. */
export async function storeSignedIn(sql: SqlConnection, user: User): Promise<void> {
  const isFirst = !(await confirmedUser(sql, user.id));
  if (isFirst) await writeSetting(sql, user.id, PROGRESS_KEY, { cursor: 0, isRechecking: false } satisfies Progress);
  await storeAnswer(sql, user.id, { type: 'user', record: user });
}

export async function accountsOnPhone(sql: Pick<SqlConnection, 'all'>): Promise<string[]> {
  const rows = await sql.all<{ owner: string }>('SELECT DISTINCT owner FROM settings WHERE owner != ?', [THIS_PHONE]);
  return rows.map(({ owner }) => owner);
}

/** True while the phone holds a change that no pull has shown to be on the server. */
export async function hasUnprovenWork(sql: Pick<SqlConnection, 'all'>, owner: string): Promise<boolean> {
  const rows = await sql.all(
    `SELECT 1 FROM outbox WHERE owner = ?1
     UNION ALL SELECT 1 FROM records WHERE owner = ?1 AND doubt IS NOT NULL LIMIT 1`,
    [owner],
  );
  return rows.length > 0;
}

export async function countStops(sql: Pick<SqlConnection, 'all'>, owner: string): Promise<number> {
  const stops = "SELECT count(*) AS count FROM latest WHERE owner = ? AND type = 'stop' AND sort_key IS NOT NULL";
  return (await sql.all<{ count: number }>(stops, [owner]))[0]?.count ?? 0;
}

export async function filesOf(sql: Pick<SqlConnection, 'all'>, owner: string): Promise<Attachment[]> {
  const rows = await sql.all<Row>(
    `SELECT type, data FROM records WHERE owner = ?1 AND type = 'attachment'
     UNION ALL SELECT type, data FROM outbox WHERE owner = ?1 AND type = 'attachment'`,
    [owner],
  );
  return recordsOfType(readRows(rows), 'attachment');
}

export async function isOnlyAccount(sql: Pick<SqlConnection, 'all'>, owner: string): Promise<boolean> {
  const others = 'SELECT 1 FROM records WHERE owner != ?1 UNION ALL SELECT 1 FROM outbox WHERE owner != ?1 LIMIT 1';
  return (await sql.all(others, [owner])).length === 0;
}

export async function removeAccountCopy(sql: SqlConnection, owner: string): Promise<void> {
  for (const table of OWNED_TABLES) await sql.run(`DELETE FROM ${table} WHERE owner = ?`, [owner]);
}

/** SQLite only marks deleted rows as free, and its journal holds them too. Not inside a transaction. */
export function overwriteFreedPages(sql: SqlConnection): Promise<void> {
  // The size limit empties the browser's kind of journal, and the checkpoint a phone's.
  return sql.exec(
    'PRAGMA journal_size_limit = 0; VACUUM; PRAGMA wal_checkpoint(TRUNCATE); PRAGMA journal_size_limit = -1;',
  );
}

/** Gives one account's work to another, whose next pull then finds that the server lacks it. The profile stays behind. */
export async function moveAccountCopy(sql: SqlConnection, from: string, to: string): Promise<void> {
  for (const table of ['records', 'outbox']) {
    await sql.run(`UPDATE OR REPLACE ${table} SET owner = ? WHERE owner = ? AND type != 'user'`, [to, from]);
  }
  for (const table of ['tombstones', 'deleted_stops', 'settings']) {
    await sql.run(`UPDATE OR IGNORE ${table} SET owner = ? WHERE owner = ?`, [to, from]);
  }
  await writeSetting(sql, to, PROGRESS_KEY, null);
  await removeAccountCopy(sql, from);
}
