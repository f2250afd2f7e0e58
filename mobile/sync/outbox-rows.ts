import { writeRows, type AdvanceNoticeWrite, type ClaimRestore, type ClaimWrite, type Problem } from '@detention/core';
import type { SqlConnection } from '@/device/ports';
import { keysOf, readRow, ROW_COLUMNS, ROW_FROM_JSON, type Typed } from './rows';
import { readSetting, writeSetting } from './settings';

/** `record` is what screens show until the server answers, and is also what is sent unless there is a `request`. */
export type Write = Typed & {
  removes?: boolean;
  request?: ClaimWrite | ClaimRestore | AdvanceNoticeWrite | StopRemoval;
  /** Not sent until the stamp with this id is released. Never stored, so a restart releases it. */
  heldFor?: string;
};

export interface StopRemoval {
  /** The `workIn` the stop as this phone knew it. */
  seen: string[];
}

export type OutboxEntry = Write & {
  /** Its place in line. What a restored server lost lies below zero, before all that was done since. */
  seq: number;
  failure: Problem | null;
  /** Mail that has been on its way, and so may have left. */
  wasTried: boolean;
  /** Why the server put it off. Never stored. */
  delay?: Problem;
};

/** The places of one recheck's resends: more than a phone can hold. */
const RESEND_ROOM = 2 ** 24;
const RESENDS_FROM_KEY = 'resendsFrom';

interface OutboxRow {
  seq: number;
  type: string;
  data: string;
  removes: number;
  request: string | null;
  failure: string | null;
  tried: number;
}

const toJson = (value: unknown): string | null => (value ? JSON.stringify(value) : null);
const seqsOf = (entries: readonly OutboxEntry[]): string => JSON.stringify(entries.map(({ seq }) => seq));
const AMONG = 'seq IN (SELECT value FROM json_each(?))';

export async function readEntries(sql: Pick<SqlConnection, 'all'>, owner: string): Promise<OutboxEntry[]> {
  const rows = await sql.all<OutboxRow>('SELECT * FROM outbox WHERE +owner = ? ORDER BY seq', [owner]);
  return rows.flatMap((row) => {
    const typed = readRow(row);
    if (!typed) return [];
    return {
      ...typed,
      seq: row.seq,
      removes: row.removes === 1,
      request: row.request ? JSON.parse(row.request) : undefined,
      failure: row.failure ? JSON.parse(row.failure) : null,
      wasTried: row.tried === 1,
    };
  });
}

/** A write with no place of its own goes to the end of the line. */
export async function insertEntries(
  sql: SqlConnection,
  owner: string,
  writes: readonly Write[],
  placeOf: (write: Write, index: number) => number | undefined,
): Promise<OutboxEntry[]> {
  if (writes.length === 0) return [];
  const places = writes.map(placeOf);
  const rowsJson = writeRows(
    writes.map((write, index) => [
      [...keysOf(write), write.removes ? 1 : 0, toJson(write.request), places[index] ?? null],
      write.record,
    ]),
  );
  const rows = await sql.all<{ seq: number }>(
    `INSERT INTO outbox (owner, ${ROW_COLUMNS}, removes, request, seq)
     SELECT ?, ${ROW_FROM_JSON}, key ->> 5, key ->> 6, key ->> 7 FROM json_each(?) RETURNING seq`,
    [owner, rowsJson],
  );
  // SQLite returns rows in no promised order, but numbers new ones in the order given.
  const given = new Set(places);
  const fresh = rows.flatMap(({ seq }) => (given.has(seq) ? [] : seq)).sort((a, b) => a - b);
  return writes.map((write, index) => {
    const seq = places[index] ?? fresh.shift();
    if (seq === undefined) throw new Error('The outbox did not store the write.');
    return { ...write, seq, failure: null, wasTried: false };
  });
}

/** A second restore can lose a stop whose stamps still wait from the first, so its resends go before those too. */
export async function makeRoomForResends(sql: SqlConnection, owner: string): Promise<void> {
  const [row] = await sql.all<{ seq: number | null }>('SELECT min(seq) AS seq FROM outbox WHERE seq < 0', []);
  await writeSetting(sql, owner, RESENDS_FROM_KEY, (Math.floor((row?.seq ?? 0) / RESEND_ROOM) - 1) * RESEND_ROOM);
}

export async function nextResendSeq(sql: SqlConnection, owner: string): Promise<number> {
  const from = (await readSetting<number>(sql, owner, RESENDS_FROM_KEY)) ?? -RESEND_ROOM;
  const [row] = await sql.all<{ seq: number | null }>('SELECT max(seq) AS seq FROM outbox WHERE seq >= ? AND seq < ?', [
    from,
    from + RESEND_ROOM,
  ]);
  return (row?.seq ?? from) + 1;
}

export async function deleteEntries(sql: SqlConnection, entries: readonly OutboxEntry[]): Promise<number> {
  if (entries.length === 0) return 0;
  return (await sql.all(`DELETE FROM outbox WHERE ${AMONG} RETURNING seq`, [seqsOf(entries)])).length;
}

export function writeFailure(
  sql: SqlConnection,
  entries: readonly OutboxEntry[],
  failure: Problem | null,
): Promise<void> {
  // Retry is the driver's word that it should go, whatever became of the earlier try.
  return sql.run(`UPDATE outbox SET failure = ?, tried = 0 WHERE ${AMONG}`, [toJson(failure), seqsOf(entries)]);
}

export function writeTried(sql: SqlConnection, { seq }: OutboxEntry): Promise<void> {
  return sql.run('UPDATE outbox SET tried = 1 WHERE seq = ?', [seq]);
}

export function writeRecord(sql: SqlConnection, { seq, record }: OutboxEntry): Promise<void> {
  return sql.run('UPDATE outbox SET data = ? WHERE seq = ?', [JSON.stringify(record), seq]);
}
