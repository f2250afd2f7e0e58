import { HOUR_MS } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/tables/users';
import type { Job } from '../jobs';
import { lockAccount } from '../rows/write-account';
import { recountAccount } from './recount';

export const RECOUNT_JOB = 'recount scores';

/** Counts the marked accounts afresh, oldest first, as after a migration that changed what counts. */
export function recountJob({ db }: Context): Job {
  return {
    name: RECOUNT_JOB,
    everyMs: HOUR_MS,
    async run(stopping) {
      const marked = await db
        .select({ id: users.id })
        .from(users)
        .where(eq(users.needsRecount, true))
        .orderBy(users.createdAt);
      for (const { id } of marked) {
        if (stopping.aborted) return;
        await db.transaction(async (tx) => {
          if (!(await lockAccount(tx, id))?.user.needsRecount) return;
          await tx.update(users).set({ needsRecount: false }).where(eq(users.id, id));
          await recountAccount(tx, id);
        });
      }
    },
  };
}
