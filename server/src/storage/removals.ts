import { MINUTE_MS, toInstant } from '@detention/core';
import { eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { fileRemovals } from '../db/tables/storage';
import type { Db } from '../db/types';
import type { Job } from '../jobs';

export async function scheduleRemoval(db: Db, key: string, dueMs: number): Promise<void> {
  await db
    .insert(fileRemovals)
    .values({ key, dueAt: toInstant(dueMs) })
    .onConflictDoNothing();
}

export async function unscheduleRemoval(db: Db, key: string): Promise<void> {
  await db.delete(fileRemovals).where(eq(fileRemovals.key, key));
}

/** Carries out a scheduled removal. If storage is down, it stays scheduled and the job tries again. */
export async function removeFilesNow({ db, storage, log }: Context, key: string): Promise<void> {
  try {
    await storage.remove(key);
    await unscheduleRemoval(db, key);
  } catch (error) {
    log.warn({ err: error }, 'could not remove files yet');
  }
}

export function fileRemovalJob(context: Context): Job {
  return {
    name: 'file removal',
    everyMs: MINUTE_MS,
    async run(stopping) {
      const due = await context.db
        .select()
        .from(fileRemovals)
        .where(lte(fileRemovals.dueAt, toInstant(context.clock())));
      for (const { key } of due) if (!stopping.aborted) await removeFilesNow(context, key);
    },
  };
}
