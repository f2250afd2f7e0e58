import { HOUR_MS } from '@detention/core';
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { emailCodes } from '../db/tables/auth';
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
      const isOutOfLine = eq(users.emailStatus, config.SMTP_URL ? 'unasked' : 'unconfirmed');
      // A code that went to `pendingEmail` would otherwise confirm the present address.
      const owners = db
        .select({ id: users.id })
        .from(users)
        .where(and(isOutOfLine, isNotNull(users.pendingEmail)));
      await db.delete(emailCodes).where(inArray(emailCodes.ownerId, owners));
      await db
        .update(users)
        .set({ emailStatus: config.SMTP_URL ? 'unconfirmed' : 'unasked', pendingEmail: null, needsRecount: true })
        .where(isOutOfLine);
      jobAlarms.emit(RECOUNT_JOB);
    },
  };
}
