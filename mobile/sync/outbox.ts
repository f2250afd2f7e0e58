import type { Attachment, Problem } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DOUBT, forgetTombstone, removeConfirmed, storeAnswer, sweepDeletedStops } from './confirmed';
import type { Database } from './database';
import {
  deleteEntries,
  insertEntries,
  nextResendSeq,
  readEntries,
  writeFailure,
  writeRecord,
  writeTried,
  type OutboxEntry,
  type StopRemoval,
  type Write,
} from './outbox-rows';
import { familyOf, recordsOfType, type Typed } from './rows';

export type { OutboxEntry, Write };

type Match = (entry: OutboxEntry) => boolean;

export interface Outbox {
  /** Everything unsent, in line. */
  store: StoreApi<{ entries: OutboxEntry[] }>;
  /**
   * Stores the writes together or not at all, and resolves once they are on disk and on screen.
   * They replace the entries that `replaces` picks. By default a write replaces a refused one for the same record,
   * and takes its place in line.
   */
  add(writes: Write[], replaces?: Match): Promise<void>;
  /** Lines up what the server has lost, before all that was done since. */
  resend(writes: Write[]): Promise<void>;
  /** Changes a record in each of its entries. Only for held ones, which the server can't have seen. */
  amend(id: string, changes: object): Promise<void>;
  release(stampId: string): void;
  discard(matches: Match): Promise<void>;
  /** Null makes failed entries ready to send again. */
  setFailure(matches: Match, failure: Problem | null): Promise<void>;
  setDelay(entry: OutboxEntry, delay: Problem | undefined): void;
  markTried(entry: OutboxEntry): Promise<void>;
  /** Swaps an entry for the server's answer, which is null for a removal. */
  confirm(entry: OutboxEntry, answer: Typed | null): Promise<void>;
}

/** A change to what screens show. */
export interface Change {
  /** The attachments whose files can go. */
  removedFiles?: Attachment[];
  /** The `familyOf` each record that changed. Without it, any may have. */
  families?: string[];
}

interface OutboxOptions {
  database: Database;
  owner: string;
  /** Awaited by the write that caused it. */
  onChange(change: Change): Promise<void>;
}

export const isSameRecord = (a: Typed, b: Typed): boolean => a.type === b.type && a.record.id === b.record.id;

/** A profile entry holds only its own fields, and any other all that the entries before it changed. */
function supersedes(write: Write, entry: OutboxEntry): boolean {
  if (write.type !== 'user' || entry.type !== 'user') return isSameRecord(write, entry);
  return Object.keys(entry.record.versions).every((field) => field in write.record.versions);
}

export async function openOutbox({ database, owner, onChange }: OutboxOptions): Promise<Outbox> {
  const stored = await readEntries(database, owner);
  const store = createStore(() => ({ entries: stored }));
  const matching = (matches: Match): OutboxEntry[] => store.getState().entries.filter(matches);

  function patch(targets: OutboxEntry[], change: (entry: OutboxEntry) => OutboxEntry): void {
    const seqs = new Set(targets.map(({ seq }) => seq));
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (seqs.has(entry.seq) ? change(entry) : entry)),
    }));
  }

  function swap(gone: OutboxEntry[], added: OutboxEntry[] = []): void {
    const seqs = new Set(gone.map(({ seq }) => seq));
    const kept = seqs.size > 0 ? matching(({ seq }) => !seqs.has(seq)) : store.getState().entries;
    const entries = kept.concat(added);
    const isOutOfLine = added.some(({ seq }, index) => seq < (entries[kept.length + index - 1]?.seq ?? seq));
    store.setState({ entries: isOutOfLine ? entries.sort((a, b) => a.seq - b.seq) : entries });
  }

  /** A refused entry, and those for the same record that wait behind it. */
  function refusedBefore(write: Write): OutboxEntry[] {
    const earlier = matching((entry) => supersedes(write, entry));
    const first = earlier.findIndex(({ failure }) => failure);
    if (first < 0) return [];
    return write.request || write.type === 'user' ? earlier.filter(({ failure }) => failure) : earlier.slice(first);
  }

  const add: Outbox['add'] = async (writes, replaces) => {
    const mayMend = !replaces && store.getState().entries.some(({ failure }) => failure);
    const refused = mayMend ? writes.map(refusedBefore) : [];
    const gone = replaces ? matching(replaces) : refused.flat();
    const places = new Map(refused.map((entries, index) => [entries[0]?.seq, writes[index]]));
    const placeOf = (write: Write): number | undefined =>
      write.removes ? undefined : [...places].find(([, heir]) => heir === write)?.[0];
    // One statement is a transaction by itself, which saves a tap two round trips to SQLite's thread.
    const { added, swept } = await (gone.length > 0 ? database.transaction : database.exclusively)(async (sql) => {
      await deleteEntries(sql, gone);
      for (const entry of gone) if (entry.removes) await forgetTombstone(sql, owner, entry);
      const inserted = await insertEntries(sql, owner, writes, placeOf);
      return { added: inserted, swept: gone.length > 0 ? await sweepDeletedStops(sql, owner) : [] };
    });
    swap(gone, added);
    const neverUploaded = gone.filter((entry) => !entry.removes && !writes.some((write) => isSameRecord(write, entry)));
    await onChange({
      removedFiles: [...swept, ...recordsOfType(neverUploaded, 'attachment')],
      families: [...gone, ...added].map(familyOf),
    });
  };

  return {
    store,
    add,
    discard: (matches) => add([], matches),
    async resend(writes) {
      if (writes.length === 0) return;
      const added = await database.exclusively(async (sql) => {
        const first = await nextResendSeq(sql, owner);
        return insertEntries(sql, owner, writes, (_, index) => first + index);
      });
      swap([], added);
    },
    async amend(id, changes) {
      const amended = (entry: OutboxEntry): OutboxEntry =>
        ({ ...entry, record: { ...entry.record, ...changes } }) as OutboxEntry;
      const targets = matching((entry) => entry.record.id === id);
      await database.transaction(async (sql) => {
        for (const entry of targets) await writeRecord(sql, amended(entry));
      });
      patch(targets, amended);
      await onChange({ families: targets.map(familyOf) });
    },
    release: (stampId) =>
      patch(
        matching(({ heldFor }) => heldFor === stampId),
        (entry) => ({ ...entry, heldFor: undefined }),
      ),
    async setFailure(matches, failure) {
      const targets = matching(matches);
      if (targets.length === 0) return;
      await database.exclusively((sql) => writeFailure(sql, targets, failure));
      patch(targets, (entry) => ({ ...entry, failure, wasTried: false }));
    },
    setDelay(entry, delay) {
      if (entry.delay?.message !== delay?.message) patch([entry], (each) => ({ ...each, delay }));
    },
    async markTried(entry) {
      if (entry.wasTried) return;
      await database.exclusively((sql) => writeTried(sql, entry));
      patch([entry], (each) => ({ ...each, wasTried: true }));
    },
    async confirm(entry, answer) {
      const removedFiles = await database.transaction(async (sql) => {
        // The driver may have removed the record while its request was on the way.
        if ((await deleteEntries(sql, [entry])) === 0) return [];
        if (answer) await storeAnswer(sql, owner, answer);
        if (answer || entry.type === 'user') return sweepDeletedStops(sql, owner);
        const tombstone = { type: entry.type, id: entry.record.id, ...(entry.request as StopRemoval | undefined) };
        const files = await removeConfirmed(sql, owner, [tombstone], DOUBT.answered);
        return [...files, ...recordsOfType([entry], 'attachment')];
      });
      swap([entry]);
      await onChange({ removedFiles, families: [familyOf(entry)] });
    },
  };
}
