import { MINUTE_MS, type Credentials } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users, type UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { ApiError, tooManyRequests } from '../http/errors';
import { createAttemptCounter, type AttemptLimit } from './attempts';
import type { Tokens } from './tokens';

const LOCKOUT_MINUTES = 15;

/** One address is stopped early. The looser limit on the email stops many, and lets no single one lock a driver out. */
export function signInLimits(email: string, ip: string): AttemptLimit[] {
  const withinMs = LOCKOUT_MINUTES * MINUTE_MS;
  return [
    { subject: `sign in as ${email} from ${ip}`, most: 10, withinMs },
    { subject: `sign in as ${email}`, most: 100, withinMs },
  ];
}

export function wrongCredentials(): ApiError {
  return new ApiError(401, { code: 'wrong_credentials', message: 'That email and password do not match an account.' });
}

export async function findUser(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function checkCredentials(
  context: Context,
  tokens: Tokens,
  { email, password }: Credentials,
  ip: string,
): Promise<UserRow> {
  const counter = createAttemptCounter(context, tokens);
  const limits = signInLimits(email, ip);
  for (const limit of limits) {
    if (!(await counter.admit(limit))) {
      throw tooManyRequests(`Too many wrong passwords. Wait ${LOCKOUT_MINUTES} minutes, or reset your password.`);
    }
  }
  const user = await findUser(context.db, email);
  if (!user || !(await context.passwords.verify(user.passwordHash, password))) throw wrongCredentials();
  await counter.forget(limits);
  return user;
}
