import type { AdvanceNoticeWrite, Attachment, ClaimWrite, Problem } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlConnection } from '@/device/ports';
import { removeConfirmed, storeConfirmed, sweepDeletedStops } from './confirmed';
import { placeholders, type Database } from './database';
import { parseRow, recordsOfType, ROW_COLUMNS, rowValues, type Typed } from './rows';

/** `record` is what screens show until the server answers, and is also what is sent unless there is a `request`. */
export type Write = Typed & {
  removes?: boolean;
  request?: ClaimWrite | AdvanceNoticeWrite;
  /** Not sent until the stamp with this id is released. Never stored, so a restart releases it. */
  heldFor?: string;
};

export type OutboxEntry = Write & { seq: number; failure: Problem | null };

type Match = (entry: OutboxEntry) => boolean;

export interface Outbox {
  /** Everything unsent, oldest first. */
  store: StoreApi<{ entries: OutboxEntry[] }>;
  /**
   * Stores the writes together or not at all, and resolves once they are on disk and on screen.
   * They replace the entries that `replaces` picks; by default, failed ones for the same records.
   */
  add(writes: Write[], replaces?: Match): Promise<void>;
  /** Changes a record in each of its entries. Only for held ones, which the server can't have seen. */
  amend(id: string, changes: object): Promise<void>;
  release(stampId: string): void;
  discard(matches: Match): Promise<void>;
  /** Null makes failed entries ready to send again. */
  setFailure(matches: Match, failure: Problem | null): Promise<void>;
  /** Swaps an entry for the server's answer, which is null for a removal. */
  confirm(entry: OutboxEntry, answer: Typed | null): Promise<void>;
}

interface OutboxOptions {
  database: Database;
  owner: string;
  /** Awaited after each change to what screens show, with the attachments whose files can go. */
  onChange(removedFiles: Attachment[]): Promise<void>;
}

interface OutboxRow {
  seq: number;
  type: string;
  data: string;
  removes: number;
  request: string | null;
  failure: string | null;
}

const toJson = (value: unknown): string | null => (value ? JSON.stringify(value) : null);

export const isSameRecord = (a: Typed, b: Typed): boolean => a.type === b.type && a.record.id === b.record.id;

export async function openOutbox({ database, owner, onChange }: OutboxOptions): Promise<Outbox> {
  const rows = await database.all<OutboxRow>('SELECT * FROM outbox WHERE owner = ? ORDER BY seq', [owner]);
  const store = createStore(() => ({
    entries: rows.map((row): OutboxEntry => ({
      ...parseRow(row),
      seq: row.seq,
      removes: row.removes === 1,
      request: row.request ? JSON.parse(row.request) : undefined,
      failure: row.failure ? JSON.parse(row.failure) : null,
    })),
  }));
  const matching = (matches: Match): OutboxEntry[] => store.getState().entries.filter(matches);
  const update = (change: (entries: OutboxEntry[]) => OutboxEntry[]): void =>
    store.setState(({ entries }) => ({ entries: change(entries) }));
  const patch = (targets: OutboxEntry[], change: (entry: OutboxEntry) => OutboxEntry): void =>
    update((entries) => entries.map((entry) => (targets.some(({ seq }) => seq === entry.seq) ? change(entry) : entry)));
  const forget = (gone: OutboxEntry[], added: OutboxEntry[] = []): void =>
    update((entries) => [...entries.filter((entry) => !gone.some(({ seq }) => seq === entry.seq)), ...added]);

  async function insert(sql: SqlConnection, write: Write): Promise<OutboxEntry> {
    const values = [owner, ...rowValues(write), write.removes ? 1 : 0, toJson(write.request)];
    const [row] = await sql.all<{ seq: number }>(
      `INSERT INTO outbox (owner, ${ROW_COLUMNS}, removes, request) VALUES (${placeholders(values)}) RETURNING seq`,
      values,
    );
    if (!row) throw new Error('The outbox did not store the write.');
    return { ...write, seq: row.seq, failure: null };
  }

  async function deleteRows(sql: SqlConnection, entries: OutboxEntry[]): Promise<number> {
    if (entries.length === 0) return 0;
    const deleted = await sql.all(
      `DELETE FROM outbox WHERE seq IN (${placeholders(entries)}) RETURNING seq`,
      entries.map(({ seq }) => seq),
    );
    return deleted.length;
  }

  const add: Outbox['add'] = async (writes, replaces) => {
    const gone = matching(
      replaces ?? ((entry) => !!entry.failure && writes.some((write) => isSameRecord(write, entry))),
    );
    const { added, swept } = await database.transaction(async (sql) => {
      await deleteRows(sql, gone);
      const inserted: OutboxEntry[] = [];
      for (const write of writes) inserted.push(await insert(sql, write));
      return { added: inserted, swept: gone.length > 0 ? await sweepDeletedStops(sql, owner) : [] };
    });
    forget(gone, added);
    const neverUploaded = gone.filter((entry) => !entry.removes && !writes.some((write) => isSameRecord(write, entry)));
    await onChange([...swept, ...recordsOfType(neverUploaded, 'attachment')]);
  };

  return {
    store,
    add,
    discard: (matches) => add([], matches),
    async amend(id, changes) {
      const amended = (entry: OutboxEntry): OutboxEntry =>
        ({ ...entry, record: { ...entry.record, ...changes } }) as OutboxEntry;
      const targets = matching((entry) => entry.record.id === id);
      await database.transaction(async (sql) => {
        for (const { record, seq } of targets.map(amended)) {
          await sql.run('UPDATE outbox SET data = ? WHERE seq = ?', [JSON.stringify(record), seq]);
        }
      });
      patch(targets, amended);
      await onChange([]);
    },
    release: (stampId) =>
      patch(
        matching(({ heldFor }) => heldFor === stampId),
        (entry) => ({ ...entry, heldFor: undefined }),
      ),
    async setFailure(matches, failure) {
      const targets = matching(matches);
      if (targets.length === 0) return;
      await database.exclusively((sql) =>
        sql.run(`UPDATE outbox SET failure = ? WHERE seq IN (${placeholders(targets)})`, [
          toJson(failure),
          ...targets.map(({ seq }) => seq),
        ]),
      );
      patch(targets, (entry) => ({ ...entry, failure }));
    },
    async confirm(entry, answer) {
      const removedFiles = await database.transaction(async (sql) => {
        // The driver may have removed the record while its request was on the way.
        if ((await deleteRows(sql, [entry])) === 0) return [];
        if (answer) await storeConfirmed(sql, owner, [answer]);
        if (answer || entry.type === 'user') return sweepDeletedStops(sql, owner);
        const files = await removeConfirmed(sql, owner, [{ type: entry.type, id: entry.record.id }]);
        return [...files, ...recordsOfType([entry], 'attachment')];
      });
      forget([entry]);
      await onChange(removedFiles);
    },
  };
}
