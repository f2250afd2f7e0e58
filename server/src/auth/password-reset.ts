import { credentialsSchema, passwordResetSchema, sessionSchema, type PasswordReset } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../db/tables/auth';
import type { UserRow } from '../db/tables/users';
import { ApiError } from '../http/errors';
import { costlyPublicRoute } from '../http/guards';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { MAIL_JOB } from '../mail/queue';
import { lockAccount, type AccountWrite } from '../rows/write-account';
import { adoptAddress, changeUser, giveUpAddress } from './address';
import { createAttemptCounter } from './attempts';
import { createCodes, WRONG_CODE } from './codes';
import { findUser, signInLimits } from './credentials';
import { createAccount } from './new-account';
import { digitsOf, ownNumbers } from './own-numbers';
import { requireStrongPassword } from './passwords';
import { createSessions } from './sessions';
import type { Tokens } from './tokens';

function inDoubt({ ownNumber }: PasswordReset): ApiError {
  const message = ownNumber
    ? "That is not this account's MC number or one of its recent loads."
    : 'This email was never confirmed. To show that the account is yours, type its MC number or a recent load number.';
  return new ApiError(409, { code: 'account_in_doubt', field: 'ownNumber', message });
}

export function registerPasswordResetRoutes(app: App, context: Context, tokens: Tokens): void {
  const { db, clock, passwords } = context;
  const codes = createCodes(context, tokens, 'reset code');
  const config = costlyPublicRoute(context);
  const sendsMail = context.config.SMTP_URL !== undefined;

  /** A code proves the address, but not that its owner made the account that never confirmed it. */
  async function isTheirs(write: AccountWrite, { password, startFresh, ownNumber }: PasswordReset): Promise<boolean> {
    const { emailStatus, wasAskedAtSignUp, passwordHash } = write.user;
    if (!sendsMail || emailStatus === 'confirmed') return true;
    const numbers = await ownNumbers(write);
    // An account from before there were codes never had a way to confirm, and must not be shut for lack of a number.
    const isShown = numbers.length > 0 ? numbers.includes(digitsOf(ownNumber ?? '')) : !wasAskedAtSignUp;
    if (isShown && !startFresh) return true;
    return passwords.verify(passwordHash, password);
  }

  async function claim(write: AccountWrite, passwordHash: string): Promise<UserRow> {
    await giveUpAddress(write);
    return createAccount(context, write.tx, { email: write.user.email, emailStatus: 'confirmed', passwordHash });
  }

  async function reset(write: AccountWrite, passwordHash: string): Promise<UserRow> {
    await write.tx.delete(sessions).where(eq(sessions.ownerId, write.user.id));
    const user = await changeUser(write, { passwordHash });
    const status = sendsMail || user.emailStatus === 'confirmed' ? 'confirmed' : 'unasked';
    return adoptAddress({ ...write, user }, user.email, status, clock());
  }

  /** Null if the account has given up the address since it was looked up. */
  async function lockHolder(tx: AccountWrite['tx'], { id, email }: UserRow): Promise<AccountWrite | null> {
    const write = await lockAccount(tx, id);
    return write?.user.email === email && write.user.emailStatus !== 'lost' ? write : null;
  }

  app.post(
    '/auth/forgot',
    {
      config,
      schema: {
        summary: 'Email a reset code, if the account exists',
        body: credentialsSchema.pick({ email: true }),
        response: NO_CONTENT,
      },
    },
    async ({ body: { email } }, reply) => {
      await codes.admit(email);
      const user = await findUser(db, email);
      await db.transaction(async (tx) => {
        const write = user && (await lockHolder(tx, user));
        if (write) await codes.mail(write, email, 'choose a new password.');
      });
      context.jobAlarms.emit(MAIL_JOB);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset',
    {
      config,
      schema: {
        summary: 'Set a new password and end all other sessions, or claim an address that was never confirmed',
        body: passwordResetSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body, ip }) => {
      const { email, password, code } = body;
      requireStrongPassword(password, email);
      const user = await findUser(db, email);
      if (!user) throw new ApiError(400, WRONG_CODE);
      const passwordHash = await passwords.hash(password);

      // A refusal is thrown only after the commit, which counts the guess.
      const session = await db.transaction(async (tx) => {
        const write = await lockHolder(tx, user);
        if (!write || !(await codes.matches(write, code))) return new ApiError(400, WRONG_CODE);
        const isOwn = await isTheirs(write, body);
        if (!isOwn && !body.startFresh) return inDoubt(body);
        return createSessions(context, tokens).begin(tx, await (isOwn ? reset : claim)(write, passwordHash));
      });
      if (session instanceof ApiError) throw session;
      context.jobAlarms.emit(MAIL_JOB);
      await createAttemptCounter(context, tokens).forget(signInLimits(email, ip));
      return session;
    },
  );
}
