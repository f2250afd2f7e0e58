import type { RecordType } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { AccountWrite } from '../account/write-account';
import type { Db } from '../db/types';
import { deleted, notFound, type ApiError } from '../http/errors';
import { stops, tombstones } from './tables';

export async function isDeleted(db: Db, ownerId: string, type: RecordType, id: string): Promise<boolean> {
  const matching = and(eq(tombstones.ownerId, ownerId), eq(tombstones.id, id), eq(tombstones.type, type));
  return (await db.$count(tombstones, matching)) > 0;
}

/** Tells the account's other phones of a deletion, and refuses the id from now on. */
export async function addTombstone({ tx, user, revision }: AccountWrite, type: RecordType, id: string): Promise<void> {
  await tx.insert(tombstones).values({ ownerId: user.id, type, id, revision }).onConflictDoNothing();
}

/** 410 when the account deleted the stop, else 404. */
export async function missingStop(db: Db, ownerId: string, stopId: string): Promise<ApiError> {
  return (await isDeleted(db, ownerId, 'stop', stopId)) ? deleted('stop') : notFound('stop', 'stopId');
}

export async function requireStop(db: Db, ownerId: string, stopId: string): Promise<typeof stops.$inferSelect> {
  const [stop] = await db
    .select()
    .from(stops)
    .where(and(eq(stops.id, stopId), eq(stops.ownerId, ownerId)));
  if (!stop) throw await missingStop(db, ownerId, stopId);
  return stop;
}
