import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@detention/core';
import { gt, lte, or } from 'drizzle-orm';
import type { Context } from '../context';
import { attempts, emailCodes, passwordResets } from '../db/tables/auth';
import type { Job } from '../jobs';

export function authCleanupJob({ db, clock }: Context): Job {
  return {
    name: 'auth cleanup',
    everyMs: 10 * MINUTE_MS,
    async run() {
      // None lasts over a day, so one that ends later dates from a clock that had jumped.
      const [now, latest] = [toInstant(clock()), toInstant(clock() + DAY_MS + HOUR_MS)];
      for (const table of [attempts, passwordResets, emailCodes]) {
        await db.delete(table).where(or(lte(table.expiresAt, now), gt(table.expiresAt, latest)));
      }
    },
  };
}
