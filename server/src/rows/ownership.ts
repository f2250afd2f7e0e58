import type { RecordType } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { tombstones } from '../db/tables/records';
import type { Db } from '../db/types';
import { deleted, idTaken, notFound, type ApiError } from '../http/errors';
import { RECORD_TABLES, type RowOf } from './models';
import type { AccountWrite } from './write-account';

export async function findRow<Type extends RecordType>(
  db: Db,
  type: Type,
  id: string,
): Promise<RowOf<Type> | undefined> {
  const table = RECORD_TABLES[type as RecordType];
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return row as RowOf<Type> | undefined;
}

export async function isDeleted(db: Db, ownerId: string, type: RecordType, id: string): Promise<boolean> {
  const matching = and(eq(tombstones.ownerId, ownerId), eq(tombstones.id, id), eq(tombstones.type, type));
  return (await db.$count(tombstones, matching)) > 0;
}

/** Tells the account's other phones of a deletion, and refuses the id from now on. */
export async function addTombstone(
  { tx, user, revision }: AccountWrite,
  type: RecordType,
  id: string,
  seen?: string[],
): Promise<void> {
  await tx.insert(tombstones).values({ ownerId: user.id, type, id, seen, revision }).onConflictDoNothing();
}

/** The row that a write to this id changes, if any. Refuses somebody else's id and a deleted one. */
export async function findWritable<Type extends RecordType>(
  db: Db,
  ownerId: string,
  type: Type,
  id: string,
): Promise<RowOf<Type> | undefined> {
  const row = await findRow(db, type, id);
  if (row && row.ownerId !== ownerId) throw idTaken();
  if (!row && (await isDeleted(db, ownerId, type, id))) throw deleted(type);
  return row;
}

/** Inserts or replaces the account's record, at this transaction's revision. */
export async function putRow<Type extends RecordType>(
  { tx, user, revision }: AccountWrite,
  type: Type,
  record: Omit<(typeof RECORD_TABLES)[Type]['$inferInsert'], 'ownerId' | 'revision'> & { id: string },
): Promise<void> {
  const table = RECORD_TABLES[type as RecordType];
  const row = { ...record, ownerId: user.id, revision };
  const written = await tx
    .insert(table)
    .values(row)
    .onConflictDoUpdate({ target: table.id, set: row, setWhere: eq(table.ownerId, user.id) })
    .returning({ id: table.id });
  if (written.length === 0) throw idTaken();
}

/** Deletes the account's record and leaves its tombstone, also for an id that has not arrived yet. */
export async function deleteRow<Type extends RecordType>(
  write: AccountWrite,
  type: Type,
  id: string,
  seen?: string[],
): Promise<RowOf<Type> | undefined> {
  const table = RECORD_TABLES[type as RecordType];
  const [row] = await write.tx
    .delete(table)
    .where(and(eq(table.id, id), eq(table.ownerId, write.user.id)))
    .returning();
  if (!row && (await findRow(write.tx, type, id))) throw notFound(type);
  await addTombstone(write, type, id, seen);
  return row as RowOf<Type> | undefined;
}

/** 410 when the account deleted the stop, else 404. */
export async function missingStop(db: Db, ownerId: string, stopId: string): Promise<ApiError> {
  return (await isDeleted(db, ownerId, 'stop', stopId)) ? deleted('stop') : notFound('stop', 'stopId');
}

export async function requireStop(db: Db, ownerId: string, stopId: string): Promise<RowOf<'stop'>> {
  const stop = await findRow(db, 'stop', stopId);
  if (stop?.ownerId !== ownerId) throw await missingStop(db, ownerId, stopId);
  return stop;
}

/** True for the account's own and for a preloaded one, false for one that it deleted, and 404 otherwise. */
export async function isUsable(db: Db, ownerId: string, type: 'facility' | 'broker', id: string): Promise<boolean> {
  const row = await findRow(db, type, id);
  if (row && (row.ownerId === ownerId || row.ownerId === null)) return true;
  if (await isDeleted(db, ownerId, type, id)) return false;
  throw notFound(type, `${type}Id`);
}
