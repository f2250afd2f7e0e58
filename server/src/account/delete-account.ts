import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { removeFiledMail } from '../mail/post';
import { withdrawScores } from '../scores/recount';
import { removeFilesNow, scheduleRemoval } from '../storage/removals';
import { users } from './tables';
import { writeAccount } from './write-account';

/** Every table that holds an account's rows cascades from `users`. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await writeAccount(context.db, userId, async ({ tx }) => {
    await withdrawScores(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await scheduleRemoval(tx, userId, context.clock());
  });
  await removeFilesNow(context, userId);
  await removeFiledMail(context.config, userId);
}
