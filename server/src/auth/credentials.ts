import { MINUTE_MS, type Credentials } from '@detention/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { users, type UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { ApiError, tooManyRequests } from '../http/errors';
import { createAttemptCounter, type AttemptLimit } from './attempts';
import type { Tokens } from './tokens';

const LOCKOUT_MINUTES = 15;
const MOST_ACCOUNTS_TRIED = 5;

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

/** The one account that holds the address. */
export async function findUser(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), ne(users.emailStatus, 'lost')));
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
  // An account that lost the address still signs in with it, to put it right.
  const candidates = await context.db
    .select()
    .from(users)
    .where(eq(users.email, email))
    .orderBy(eq(users.emailStatus, 'lost'), users.createdAt)
    .limit(MOST_ACCOUNTS_TRIED);
  for (const user of candidates) {
    if (!(await context.passwords.verify(user.passwordHash, password))) continue;
    // One of the others must not be able to clear the count of guesses at the holder's password.
    if (user.emailStatus !== 'lost') await counter.forget(limits);
    return user;
  }
  throw wrongCredentials();
}

/** For a driver who is signed in. Never a 401, which would sign them out. */
export async function checkOwnPassword(
  context: Context,
  tokens: Tokens,
  user: UserRow,
  candidates: string[],
  field: string,
): Promise<void> {
  const counter = createAttemptCounter(context, tokens);
  const limit = { subject: `password of ${user.id}`, most: 10, withinMs: LOCKOUT_MINUTES * MINUTE_MS };
  if (!(await counter.admit(limit)))
    throw tooManyRequests(`Too many wrong passwords. Wait ${LOCKOUT_MINUTES} minutes.`);
  for (const password of candidates) {
    if (await context.passwords.verify(user.passwordHash, password)) return counter.forget([limit]);
  }
  throw new ApiError(403, { code: 'wrong_password', field, message: 'That is not your password.' });
}
