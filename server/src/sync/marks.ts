import { and, eq, lt } from 'drizzle-orm';
import { syncMarks } from '../db/tables/sync';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';

/** A phone whose mark is older compares its whole copy once, which is slower but loses nothing. */
const KEPT_REVISIONS = 2_000;

export type SyncMark = typeof syncMarks.$inferSelect;

export async function findMark(db: Db, ownerId: string, id: string): Promise<SyncMark | undefined> {
  const [mark] = await db
    .select()
    .from(syncMarks)
    .where(and(eq(syncMarks.id, id), eq(syncMarks.ownerId, ownerId)));
  return mark;
}

/** The mark of the revision that `user` was read at. */
export async function markOf(db: Db, { id: ownerId, revision }: UserRow): Promise<string | undefined> {
  await db
    .delete(syncMarks)
    .where(and(eq(syncMarks.ownerId, ownerId), lt(syncMarks.revision, revision - KEPT_REVISIONS)));
  const [mark] = await db
    .insert(syncMarks)
    .values({ ownerId, revision })
    .onConflictDoUpdate({ target: [syncMarks.ownerId, syncMarks.revision], set: { revision } })
    .returning({ id: syncMarks.id });
  return mark?.id;
}
