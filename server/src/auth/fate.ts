import { createHash } from 'node:crypto';
import type { AccountFate } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { deletedAccounts, syncMarks } from '../db/tables/sync';
import type { Db } from '../db/types';

const hashOf = (userId: string): string => createHash('sha256').update(userId).digest('base64url');

export async function recordDeletion(tx: Db, userId: string): Promise<void> {
  await tx
    .insert(deletedAccounts)
    .values({ idHash: hashOf(userId) })
    .onConflictDoNothing();
}

/** An account that this database does not hold may only be missing from it, as when it was started empty. */
export async function fateOf(db: Db, userId: string, mark?: string): Promise<AccountFate> {
  if (await db.$count(deletedAccounts, eq(deletedAccounts.idHash, hashOf(userId)))) return 'deleted';
  const isHeld = mark && (await db.$count(syncMarks, and(eq(syncMarks.id, mark), eq(syncMarks.ownerId, userId))));
  return isHeld ? 'stored' : 'unknown';
}
