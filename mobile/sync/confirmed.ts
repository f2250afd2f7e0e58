import type { Attachment, RecordType } from '@detention/core';
import type { SqlConnection } from '@/device/ports';
import { parseRow, recordsOfType, ROW_COLUMNS, rowValues, type Typed } from './rows';

/* Writes to the phone's copy of what the server holds. Each removal gives back the attachments whose files can go. */

type RemovedRow = { type: string; data: string };

const attachmentsIn = (rows: RemovedRow[]): Attachment[] => recordsOfType(rows.map(parseRow), 'attachment');

/** One statement however many there are, since each statement is a round trip to SQLite's thread. */
export function storeConfirmed(sql: SqlConnection, owner: string, list: readonly Typed[]): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO records (owner, ${ROW_COLUMNS})
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    [owner, JSON.stringify(list.map(rowValues))],
  );
}

export async function removeConfirmed(
  sql: SqlConnection,
  owner: string,
  deleted: readonly { type: RecordType; id: string }[],
): Promise<Attachment[]> {
  if (deleted.length === 0) return [];
  const stopIds = deleted.filter(({ type }) => type === 'stop').map(({ id }) => id);
  const others = deleted.filter(({ type }) => type !== 'stop').map(({ type, id }) => [id, type]);
  await sql.run('INSERT OR IGNORE INTO deleted_stops SELECT ?, value FROM json_each(?)', [
    owner,
    JSON.stringify(stopIds),
  ]);
  const rows = await sql.all<RemovedRow>(
    `DELETE FROM records WHERE +owner = ? AND (id, type) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))
     RETURNING type, data`,
    [owner, JSON.stringify(others)],
  );
  return [...attachmentsIn(rows), ...(await sweepDeletedStops(sql, owner))];
}

/** A stop that another phone deleted stays here for as long as this one holds unsent work for it. */
export async function sweepDeletedStops(sql: SqlConnection, owner: string): Promise<Attachment[]> {
  const gone = await sql.all<{ id: string }>(
    'DELETE FROM deleted_stops WHERE owner = ? AND id NOT IN (SELECT parent_id FROM outbox WHERE owner = ?) RETURNING id',
    [owner, owner],
  );
  if (gone.length === 0) return [];
  const rows = await sql.all<RemovedRow>(
    `DELETE FROM records WHERE +owner = ? AND type != 'claim' AND parent_id IN (SELECT value FROM json_each(?))
     RETURNING type, data`,
    [owner, JSON.stringify(gone.map(({ id }) => id))],
  );
  return attachmentsIn(rows);
}

export async function hasUnsentWork(sql: SqlConnection, owner: string): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM outbox WHERE owner = ? LIMIT 1', [owner])).length > 0;
}

export async function removeAccountCopy(sql: SqlConnection, owner: string): Promise<Attachment[]> {
  const rows = await sql.all<RemovedRow>(
    `SELECT type, data FROM records WHERE owner = ? AND type = 'attachment'
     UNION ALL SELECT type, data FROM outbox WHERE owner = ? AND type = 'attachment'`,
    [owner, owner],
  );
  for (const table of ['records', 'outbox', 'deleted_stops', 'settings']) {
    await sql.run(`DELETE FROM ${table} WHERE owner = ?`, [owner]);
  }
  return attachmentsIn(rows);
}
