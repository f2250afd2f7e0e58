import { MINUTE_MS, toInstant } from '@detention/core';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { attempts, emailCodes, passwordResets } from '../db/tables/auth';
import type { Job } from '../jobs';

export function authCleanupJob({ db, clock }: Context): Job {
  return {
    name: 'auth cleanup',
    everyMs: 10 * MINUTE_MS,
    async run() {
      const now = toInstant(clock());
      await db.delete(attempts).where(lte(attempts.expiresAt, now));
      await db.delete(passwordResets).where(lte(passwordResets.expiresAt, now));
      await db.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
    },
  };
}
