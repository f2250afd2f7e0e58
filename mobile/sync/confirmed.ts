import { mergeWrite, PROFILE_FIELDS, writeRows, type Attachment, type Tombstone, type User } from '@detention/core';
import type { SqlConnection, SqlValue } from '@/device/ports';
import { keysOf, readRows, recordsOfType, ROW_COLUMNS, ROW_FROM_JSON, type Row, type Typed } from './rows';

/* Writes to the phone's copy of what the server holds. Each removal gives back the attachments whose files can go. */

/** Why a row is not yet proven to be on the server. A pull that brings the row clears it. */
export const DOUBT = { answered: 1, recheck: 2 } as const;
export type Doubt = (typeof DOUBT)[keyof typeof DOUBT];

const attachmentsIn = (rows: Row[]): Attachment[] => recordsOfType(readRows(rows), 'attachment');

/** One statement however many there are, since each statement is a round trip to SQLite's thread. */
export async function storeConfirmed(
  sql: SqlConnection,
  owner: string,
  list: readonly Typed[],
  doubt: Doubt | null = null,
): Promise<void> {
  if (list.length === 0) return;
  await sql.run(
    `INSERT OR REPLACE INTO records (owner, doubt, ${ROW_COLUMNS}) SELECT ?, ?, ${ROW_FROM_JSON} FROM json_each(?)`,
    [owner, doubt, writeRows(list.map((typed) => [keysOf(typed), typed.record]))],
  );
}

/** Stores the pulled rows that leave nothing to compare, as the phone has no other word on them. Says how many. */
export function storeUndisputed(sql: SqlConnection, owner: string, rowsJson: SqlValue): Promise<number> {
  return sql.write(
    `INSERT INTO records (owner, ${ROW_COLUMNS}) SELECT ?1, ${ROW_FROM_JSON} FROM json_each(CAST(?2 AS TEXT))
     WHERE key ->> 1 NOT IN (SELECT id FROM tombstones)
     ON CONFLICT DO UPDATE SET doubt = NULL WHERE data = excluded.data`,
    [owner, rowsJson],
  );
}

export async function readConfirmed(
  sql: Pick<SqlConnection, 'all'>,
  owner: string,
  type: Typed['type'],
  id: string,
): Promise<Typed | undefined> {
  const where = 'id = ? AND type = ? AND owner = ?';
  return readRows(await sql.all<Row>(`SELECT type, data FROM records WHERE ${where}`, [id, type, owner]))[0];
}

export async function confirmedUser(sql: Pick<SqlConnection, 'all'>, owner: string): Promise<User | null> {
  return ((await readConfirmed(sql, owner, 'user', owner))?.record as User | undefined) ?? null;
}

/** Stores what the server answered outside a pull, in such a way that the next pull can tell if it has lost it. */
export async function storeAnswer(sql: SqlConnection, owner: string, answer: Typed): Promise<void> {
  const held = await readConfirmed(sql, owner, answer.type, answer.record.id);
  if (answer.type === 'user') {
    const record = held?.type === 'user' ? mergeWrite(answer.record, held.record, PROFILE_FIELDS) : answer.record;
    return storeConfirmed(sql, owner, [{ type: 'user', record }]);
  }
  // A write that changed nothing comes in no pull.
  if (JSON.stringify(held) !== JSON.stringify(answer)) await storeConfirmed(sql, owner, [answer], DOUBT.answered);
}

/** The tombstones are kept, so that a deletion which the server loses can be made again. */
export async function removeConfirmed(
  sql: SqlConnection,
  owner: string,
  deleted: readonly Tombstone[],
  doubt: Doubt | null = null,
): Promise<Attachment[]> {
  if (deleted.length === 0) return [];
  const list = JSON.stringify(deleted.map(({ id, type, seen }) => [id, type, seen ?? null]));
  await sql.run(
    `INSERT OR ${doubt ? 'IGNORE' : 'REPLACE'} INTO tombstones (owner, doubt, id, type, seen)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [owner, doubt, list],
  );
  await sql.run(
    "INSERT OR IGNORE INTO deleted_stops SELECT ?, value ->> 0 FROM json_each(?) WHERE value ->> 1 = 'stop'",
    [owner, list],
  );
  const rows = await sql.all<Row>(
    `DELETE FROM records WHERE +owner = ? AND type != 'stop' AND (id, type) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))
     RETURNING type, data`,
    [owner, list],
  );
  return [...attachmentsIn(rows), ...(await sweepDeletedStops(sql, owner))];
}

/** A stop that another phone deleted stays here for as long as this one holds unsent work for it. */
export async function sweepDeletedStops(sql: SqlConnection, owner: string): Promise<Attachment[]> {
  const gone = await sql.all<{ id: string }>(
    `DELETE FROM deleted_stops WHERE owner = ?
     AND NOT EXISTS (SELECT 1 FROM outbox WHERE parent_id = deleted_stops.id AND +owner = ?) RETURNING id`,
    [owner, owner],
  );
  if (gone.length === 0) return [];
  const rows = await sql.all<Row>(
    `DELETE FROM records WHERE +owner = ? AND type != 'claim' AND parent_id IN (SELECT value FROM json_each(?))
     RETURNING type, data`,
    [owner, JSON.stringify(gone.map(({ id }) => id))],
  );
  return attachmentsIn(rows);
}

/** For a deletion that the server did not make. */
export function forgetTombstone(sql: SqlConnection, owner: string, { type, record }: Typed): Promise<void> {
  return sql.run('DELETE FROM tombstones WHERE id = ? AND type = ? AND owner = ?', [record.id, type, owner]);
}
