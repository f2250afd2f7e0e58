import {
  isAhead,
  isSeen,
  MAY_HAVE_GONE,
  recordTypeSchema,
  type Problem,
  type RecordOf,
  type RecordType,
  type Tombstone,
} from '@detention/core';
import { DOUBT } from './confirmed';
import type { Database } from './database';
import { HELD_SINCE_KEY } from './file-sweep';
import type { Outbox, Write } from './outbox';
import { makeRoomForResends } from './outbox-rows';
import { PROGRESS_KEY, type Progress } from './progress';
import { familyOf, readRow, readRows, type Row, type Typed } from './rows';
import { writeSetting } from './settings';

/*
 * A restored server has lost work that it once confirmed. The phone then doubts every row, pulls from the start, and
 * sends again what came back older or did not come back. Each write is lined up before its row is given up.
 */

export const MAY_HAVE_LEFT: Problem = { code: 'may_have_left', message: MAY_HAVE_GONE };

/** Few enough that a tap's write fits in between. */
const RESENDS_AT_ONCE = 500;

export interface Copy {
  database: Database;
  owner: string;
  outbox: Outbox;
}

const idsAndTypes = (list: readonly Typed[]): string =>
  JSON.stringify(list.map(({ type, record }) => [record.id, type]));
const AMONG = '(id, type) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

/** Claims and notices go back as a record of what happened, so that nothing is mailed again. */
function asResend(typed: Typed): Write {
  if (typed.type === 'claim') return { ...typed, request: { restored: typed.record } };
  if (typed.type === 'advanceNotice') return { ...typed, request: { ...typed.record, restored: typed.record } };
  if (typed.type === 'attachment') return { ...typed, record: { ...typed.record, uploaded: false } };
  return typed;
}

export async function startRecheck({ database, owner, outbox }: Copy): Promise<Progress> {
  await outbox.setFailure(({ wasTried }) => wasTried, MAY_HAVE_LEFT);
  const progress = { cursor: 0, isRechecking: true };
  await database.transaction(async (sql) => {
    await sql.run("UPDATE records SET doubt = ? WHERE owner = ? AND type != 'user'", [DOUBT.recheck, owner]);
    await sql.run('UPDATE tombstones SET doubt = NULL WHERE owner = ? AND doubt IS NOT NULL', [owner]);
    // A deleted stop with unsent work is this phone's again, unless the pull shows that the server still knows better.
    await sql.run(
      "DELETE FROM tombstones WHERE +owner = ?1 AND type = 'stop' AND id IN (SELECT id FROM deleted_stops WHERE owner = ?1)",
      [owner],
    );
    await sql.run('DELETE FROM deleted_stops WHERE owner = ?', [owner]);
    await makeRoomForResends(sql, owner);
    await writeSetting(sql, owner, PROGRESS_KEY, progress);
  });
  return progress;
}

/** What the server has answered and no pull has brought yet. One that a whole pull leaves here was lost. */
export async function unechoed({ database, owner }: Copy): Promise<string[]> {
  const rows = await database.all<{ key: string }>(
    `SELECT type || id AS key FROM records WHERE owner = ?1 AND doubt = ?2 AND parent_id NOT IN (SELECT id FROM deleted_stops)
     UNION ALL SELECT type || id FROM tombstones WHERE owner = ?1 AND doubt = ?2`,
    [owner, DOUBT.answered],
  );
  return rows.map(({ key }) => key);
}

/** A row that the phone holds or, with no data, a deletion that it knows of. */
interface Held {
  type: string;
  id: string;
  data: string | null;
  doubt: number | null;
  seen: string | null;
}

export interface Comparison {
  /** The pulled records to store. In place of one that this version can't read, it holds the phone's own. */
  records: Typed[];
  resends: Write[];
  hasSkipped: boolean;
}

async function heldAmong({ database, owner }: Copy, pulled: Typed[]): Promise<Held[]> {
  if (pulled.length === 0) return [];
  return database.all<Held>(
    `SELECT type, id, data, doubt, NULL AS seen FROM records WHERE +owner = ?1 AND id IN (SELECT value FROM json_each(?2))
     UNION ALL SELECT type, id, NULL, NULL, seen FROM tombstones WHERE +owner = ?1 AND id IN (SELECT value FROM json_each(?2))`,
    [owner, JSON.stringify(pulled.map(({ record }) => record.id))],
  );
}

/** A place from the shared directory comes again with each page that names it, and is not the account's to send. */
const isSharedPlace = ({ type, record }: Typed): boolean => type === 'facility' && record.source !== 'user';

/** Holds a page against what the phone has of its records. */
export async function compare(copy: Copy, pulled: Typed[], deleted: Tombstone[]): Promise<Comparison> {
  const held = await heldAmong(copy, pulled);
  const rows = new Map(held.flatMap((row) => (row.data ? [[row.type + row.id, { ...row, data: row.data }]] : [])));
  const resends: Write[] = [];
  let hasSkipped = false;
  const records = pulled.map((typed) => {
    const row = rows.get(typed.type + typed.record.id);
    const data = row && JSON.stringify(typed.record);
    const ours = row && row.data !== data && readRow(row);
    if (!ours || !data) return typed;
    const theirs = readRow({ type: typed.type, data });
    hasSkipped ||= !theirs;
    if (!theirs) return ours;
    const [kept, stored] = [ours.record, theirs.record] as RecordOf<RecordType>[];
    if (row.doubt && kept && stored && isAhead(typed.type as RecordType, kept, stored)) resends.push(asResend(ours));
    return typed;
  });
  const redone = [...lostDeletions(held, pulled), ...(await unseenWork(copy, deleted))];
  return { records, resends: [...inSendingOrder(resends), ...redone], hasSkipped };
}

function lostDeletions(held: Held[], pulled: Typed[]): Write[] {
  return held.flatMap(({ type, id, data, seen }) => {
    const sent = data === null && pulled.find((typed) => typed.type === type && typed.record.id === id);
    const back = sent && readRow({ type, data: JSON.stringify(sent.record) });
    const request = type === 'stop' ? { seen: JSON.parse(seen ?? '[]') } : undefined;
    return back ? { ...back, removes: true, request } : [];
  });
}

/** Work that the server had lost when another phone deleted its stop. The refusal lets the driver keep the stop. */
async function unseenWork({ database, owner }: Copy, deleted: Tombstone[]): Promise<Write[]> {
  const seenByStop = new Map(deleted.flatMap(({ id, seen }) => (seen ? [[id, seen]] : [])));
  if (seenByStop.size === 0) return [];
  const rows = await database.all<Row>(
    "SELECT type, data FROM records WHERE +owner = ? AND type != 'claim' AND parent_id IN (SELECT value FROM json_each(?))",
    [owner, JSON.stringify([...seenByStop.keys()])],
  );
  const deletedIds = new Set(deleted.flatMap(({ type, id }) => (type === 'stop' ? [] : id)));
  const unseen = readRows(rows).filter(
    (typed) => !deletedIds.has(typed.record.id) && !isSeen(typed.record, seenByStop.get(familyOf(typed)) ?? []),
  );
  return inSendingOrder(unseen.map(asResend));
}

/** Stop by stop, each after what it names. A stamp that does not count goes first, to make way for one that does. */
function inSendingOrder(writes: Write[]): Write[] {
  const rank = (type: string): number => (recordTypeSchema.options as string[]).indexOf(type);
  const keyed = writes.map((write) => {
    const isOfStop = rank(write.type) >= rank('stop');
    const stands = write.type === 'stamp' && !write.record.setAside;
    return { write, key: [Number(isOfStop), familyOf(write), rank(write.type).toString(36), Number(stands)].join() };
  });
  return keyed.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key))).map(({ write }) => write);
}

/** After the last page: whatever is still in doubt, the server has neither stored nor deleted. */
export async function finishRecheck({ database, owner, outbox }: Copy): Promise<void> {
  const rows = await database.all<Row>(
    `SELECT type, data FROM records WHERE owner = ?1 AND doubt = ?2
     AND (type = 'claim' OR parent_id NOT IN (SELECT id FROM deleted_stops WHERE owner = ?1))`,
    [owner, DOUBT.recheck],
  );
  const lost = readRows(rows).filter((typed) => !isSharedPlace(typed));
  const resends = inSendingOrder(lost.map(asResend));
  if (lost.some(({ type }) => type === 'attachment')) {
    await database.exclusively((sql) => writeSetting(sql, owner, HELD_SINCE_KEY, null));
  }
  for (let first = 0; first < resends.length; first += RESENDS_AT_ONCE) {
    const writes = resends.slice(first, first + RESENDS_AT_ONCE);
    await outbox.resend(writes);
    await database.exclusively((sql) =>
      sql.run(`DELETE FROM records WHERE +owner = ? AND doubt = ? AND ${AMONG}`, [
        owner,
        DOUBT.recheck,
        idsAndTypes(writes),
      ]),
    );
  }
  // These met the server before the phone had noticed, or a deletion that the restore may have undone.
  await outbox.setFailure(({ failure }) => failure?.code === 'not_found' || failure?.code === 'deleted', null);
  await database.exclusively((sql) =>
    sql.run('UPDATE records SET doubt = NULL WHERE owner = ? AND doubt = ?', [owner, DOUBT.recheck]),
  );
}
