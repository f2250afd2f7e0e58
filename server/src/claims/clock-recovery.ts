import { afterClockSetBack, CLOCK_TOLERANCE_MS, DAY_MS, MINUTE_MS, toInstant } from '@detention/core';
import { gt } from 'drizzle-orm';
import type { Context } from '../context';
import { claims } from '../db/tables/claims';
import { mails } from '../db/tables/mail';
import type { Job } from '../jobs';
import { toRecord } from '../rows/models';
import { lockAccount } from '../rows/write-account';
import { findClaim, LONGEST_SLEEP_MS, saveClaim } from './save-claim';

/** Brings back the notices that were scheduled while the server's clock ran ahead. */
export function clockRecoveryJob({ db, clock }: Context): Job {
  async function run(stopping: AbortSignal): Promise<void> {
    const ahead = await db
      .select({ id: claims.id, ownerId: claims.ownerId })
      .from(claims)
      .where(gt(claims.lastMailAt, toInstant(clock() + CLOCK_TOLERANCE_MS)));
    for (const { id, ownerId } of ahead) {
      if (stopping.aborted) return;
      await db.transaction(async (tx) => {
        const write = await lockAccount(tx, ownerId);
        const row = write && (await findClaim(write, id));
        if (write && row) await saveClaim(write, afterClockSetBack(toRecord('claim', row), clock()), row, clock());
      });
    }
    // Each is checked before it leaves, and put off again if its time has not come.
    await db
      .update(mails)
      .set({ dueAt: toInstant(clock()) })
      .where(gt(mails.dueAt, toInstant(clock() + LONGEST_SLEEP_MS + DAY_MS)));
  }
  return { name: 'clock recovery', everyMs: 10 * MINUTE_MS, run };
}
