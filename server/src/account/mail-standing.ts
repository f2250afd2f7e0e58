import { HOUR_MS } from '@detention/core';
import { eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/tables/users';
import type { Job } from '../jobs';
import { RECOUNT_JOB } from '../scores/jobs';

/** Brings the accounts in line with the mail settings, after an upgrade or a change of them. */
export function mailStandingJob({ db, config, jobAlarms }: Context): Job {
  const bouncesRead = config.IMAP_URL !== undefined;
  return {
    name: 'mail standing',
    everyMs: HOUR_MS,
    async run() {
      await db.update(users).set({ bouncesRead }).where(ne(users.bouncesRead, bouncesRead));
      await db
        .update(users)
        .set({ emailStatus: config.SMTP_URL ? 'unconfirmed' : 'unasked', pendingEmail: null, needsRecount: true })
        .where(eq(users.emailStatus, config.SMTP_URL ? 'unasked' : 'unconfirmed'));
      jobAlarms.emit(RECOUNT_JOB);
    },
  };
}
