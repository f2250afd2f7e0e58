import { eq } from 'drizzle-orm';
import { mails } from '../../src/db/tables/mail';
import { users } from '../../src/db/tables/users';
import type { Db } from '../../src/db/types';

/** Confirms a new account in the database, and drops the mail with its code if that has not left. */
export async function skipConfirmation(db: Db, { id }: { id: string }) {
  await db.update(users).set({ emailStatus: 'confirmed' }).where(eq(users.id, id));
  await db.delete(mails).where(eq(mails.ownerId, id));
}
