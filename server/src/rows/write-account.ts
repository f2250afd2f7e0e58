import { eq, sql } from 'drizzle-orm';
import { users, type UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { signedOut } from '../http/errors';

export interface AccountWrite {
  tx: Db;
  /** Read under the lock, so it is current until the commit. */
  user: UserRow;
  /** Set this on every synced row that the transaction inserts or changes. */
  revision: number;
}

/**
 * Runs `work` in a transaction that holds the account's row. One account's writes therefore take turns
 * and commit in revision order, which lets `GET /sync` page by revision and miss nothing.
 */
export function writeAccount<Result>(
  db: Db,
  userId: string,
  work: (write: AccountWrite) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const write = await lockAccount(tx, userId);
    if (!write) throw signedOut();
    return work(write);
  });
}

/** For a transaction that is already open. Null when the account is deleted. Lock it before any of its rows. */
export async function lockAccount(tx: Db, userId: string): Promise<AccountWrite | null> {
  const [user] = await tx
    .update(users)
    .set({ revision: sql`${users.revision} + 1` })
    .where(eq(users.id, userId))
    .returning();
  return user ? { tx, user, revision: user.revision } : null;
}
