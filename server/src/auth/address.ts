import { nextVersion } from '@detention/core';
import { eq } from 'drizzle-orm';
import { users, type UserRow } from '../db/tables/users';
import { ApiError } from '../http/errors';
import { releaseHeldMail } from '../mail/holds';
import { lockAccount, type AccountWrite } from '../rows/write-account';
import { recountAccount } from '../scores/recount';
import { voidCode } from './codes';
import { findUser } from './credentials';

export const CONFIRMING = 'confirm this address.';

export function emailTaken(message = 'That email already has another account.'): ApiError {
  return new ApiError(409, { code: 'email_taken', field: 'email', message });
}

export async function changeUser({ tx, user }: AccountWrite, changes: Partial<UserRow>): Promise<UserRow> {
  await tx.update(users).set(changes).where(eq(users.id, user.id));
  return { ...user, ...changes };
}

/** The account keeps its records, its sessions and its password, since it may be an honest driver's with a typo. */
export async function giveUpAddress(write: AccountWrite): Promise<void> {
  await voidCode(write, 'reset code');
  await changeUser(write, { emailStatus: 'lost', needsRecount: true });
}

/** Makes `email` the account's own. Once confirmed, it is taken from any account that never confirmed it. */
export async function adoptAddress(
  write: AccountWrite,
  email: string,
  emailStatus: 'confirmed' | 'unasked',
  nowMs: number,
): Promise<UserRow> {
  const { tx, user } = write;
  const holder = await findUser(tx, email);
  const rival = holder && holder.id !== user.id && (await lockAccount(tx, holder.id));
  if (rival && rival.user.email === email) {
    if (emailStatus !== 'confirmed' || rival.user.emailStatus === 'confirmed') throw emailTaken();
    await giveUpAddress(rival);
  }
  // Replies would otherwise go on to the address that was just put right.
  const replies = user.replyEmail === user.email &&
    email !== user.email && {
      replyEmail: email,
      versions: { ...user.versions, replyEmail: nextVersion(user.versions.replyEmail, nowMs) },
    };
  const adopted = await changeUser(write, { email, emailStatus, pendingEmail: null, ...replies });
  await voidCode(write, 'reset code');
  await voidCode(write, 'email code');
  await releaseHeldMail(write, nowMs);
  if (emailStatus !== user.emailStatus) await recountAccount(tx, user.id);
  return adopted;
}
