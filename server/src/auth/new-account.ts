import { DEFAULT_FREE_MIN, DEFAULT_RATE_CENTS, toInstant } from '@detention/core';
import type { Context } from '../context';
import { users, type UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { emailTaken } from './address';

export async function createAccount(
  { config, clock }: Context,
  tx: Db,
  account: Pick<UserRow, 'email' | 'emailStatus' | 'passwordHash'>,
): Promise<UserRow> {
  const [user] = await tx
    .insert(users)
    .values({
      ...account,
      wasAskedAtSignUp: account.emailStatus !== 'unasked',
      bouncesRead: config.IMAP_URL !== undefined,
      replyEmail: account.email,
      defaultFreeMin: DEFAULT_FREE_MIN,
      defaultRateCents: DEFAULT_RATE_CENTS,
      createdAt: toInstant(clock()),
    })
    .onConflictDoNothing()
    .returning();
  if (!user) throw emailTaken('That email already has an account. Sign in instead.');
  return user;
}
