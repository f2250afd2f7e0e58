import { bigint, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from './users';

/**
 * Proof that this database holds an account's history up to `revision`. A backup from before the mark lacks it,
 * however far the revision has counted up again since.
 */
export const syncMarks = pgTable(
  'sync_marks',
  { id: uuid().primaryKey().defaultRandom(), ...ownerColumn, revision: bigint({ mode: 'number' }).notNull() },
  (table) => [unique().on(table.ownerId, table.revision)],
);

/** The only thing on which a phone erases an account. It holds a hash of the id, and so names nobody. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() });

/** One row, which names the table and the transaction that it was written in. See `holdMailIfCopied`. */
export const origin = pgTable('origin', { writtenAs: text().primaryKey() });
