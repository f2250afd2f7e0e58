import { eq } from 'drizzle-orm';
import { recordDeletion } from '../auth/fate';
import type { Context } from '../context';
import { users } from '../db/tables/users';
import { removeFiledMail } from '../mail/post';
import { writeAccount } from '../rows/write-account';
import { withdrawScores } from '../scores/recount';
import { removeFilesNow, scheduleRemoval } from '../storage/removals';

/** Every table that holds an account's rows cascades from `users`. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await writeAccount(context.db, userId, async ({ tx }) => {
    await withdrawScores(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await recordDeletion(tx, userId);
    await scheduleRemoval(tx, userId, context.clock());
  });
  // A restore would bring it back, and only the log would then tell.
  context.log.warn({ account: userId }, 'account deleted');
  await removeFilesNow(context, userId);
  await removeFiledMail(context.config, userId);
}
