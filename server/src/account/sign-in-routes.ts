import { emailChangeSchema, emailConfirmationSchema, passwordChangeSchema, userSchema } from '@detention/core';
import { and, eq, ne } from 'drizzle-orm';
import { adoptAddress, changeUser, CONFIRMING, emailTaken } from '../auth/address';
import { createCodes, voidCode, WRONG_CODE } from '../auth/codes';
import { checkOwnPassword, findUser } from '../auth/credentials';
import { requireStrongPassword } from '../auth/passwords';
import type { Tokens } from '../auth/tokens';
import type { Context } from '../context';
import { sessions } from '../db/tables/auth';
import type { UserRow } from '../db/tables/users';
import { ApiError, signedOut } from '../http/errors';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { MAIL_JOB, queueMail } from '../mail/queue';
import { toUser } from '../rows/user';
import { writeAccount, type AccountWrite } from '../rows/write-account';

const addressToConfirm = ({ email, emailStatus, pendingEmail }: UserRow): string | null =>
  pendingEmail ?? (emailStatus === 'confirmed' ? null : email);

/** Confirming and changing the email, and changing the password. */
export function registerSignInRoutes(app: App, context: Context, tokens: Tokens): void {
  const { db, clock, config } = context;
  const codes = createCodes(context, tokens, 'email code');
  const response = { 200: userSchema };

  /** Refuses if the password was changed or reset since `user` was checked. */
  async function writeAs<Result>(user: UserRow, work: (write: AccountWrite) => Promise<Result>): Promise<Result> {
    const result = await writeAccount(db, user.id, (write) => {
      if (write.user.passwordHash !== user.passwordHash) throw signedOut();
      return work(write);
    });
    context.jobAlarms.emit(MAIL_JOB);
    return result;
  }

  /** The present address stays until the new one's code is typed, so a second typo locks nobody out. */
  async function askToConfirm(user: UserRow, email: string): Promise<UserRow> {
    if ((await findUser(db, email))?.emailStatus === 'confirmed') throw emailTaken();
    await codes.admit(user.id);
    await codes.admit(email);
    return writeAs(user, async (write) => {
      await codes.mail(write, email, CONFIRMING);
      return changeUser(write, { pendingEmail: email === write.user.email ? null : email });
    });
  }

  function changeEmail(user: UserRow, email: string): Promise<UserRow> {
    if (email === user.email && user.emailStatus === 'confirmed') {
      return writeAs(user, (write) => adoptAddress(write, email, 'confirmed', clock()));
    }
    if (config.SMTP_URL) return askToConfirm(user, email);
    return writeAs(user, (write) => adoptAddress(write, email, 'unasked', clock()));
  }

  async function confirm(write: AccountWrite, code: string): Promise<UserRow | null> {
    const { tx, user } = write;
    const email = addressToConfirm(user);
    // A repeat, after an answer that was lost.
    if (email === null) return user;
    if (!(await codes.matches(write, code))) return null;
    if (user.emailStatus === 'confirmed') {
      const text = `Your Detention Pay account now signs in with ${email}.\n\nIf you did not do this, tell whoever runs ${context.publicUrl} at once.\n`;
      await queueMail(context, tx, {
        ownerId: user.id,
        to: user.email,
        subject: 'Your Detention Pay email was changed',
        text,
      });
    }
    return adoptAddress(write, email, 'confirmed', clock());
  }

  app.post(
    '/me/email/code',
    { schema: { summary: 'Email a new code to the address that is not confirmed yet', response } },
    async ({ user }) => {
      const email = config.SMTP_URL && addressToConfirm(user);
      if (!email) throw new ApiError(409, { code: 'nothing_to_confirm', message: 'Your email needs no code.' });
      return toUser(await askToConfirm(user, email), clock());
    },
  );

  app.post(
    '/me/email/confirm',
    { schema: { summary: 'Confirm the address, and let held mail leave', body: emailConfirmationSchema, response } },
    async ({ user, body }) => {
      const confirmed = await writeAs(user, (write) => confirm(write, body.code));
      if (!confirmed) throw new ApiError(400, WRONG_CODE);
      return toUser(confirmed, clock());
    },
  );

  app.put(
    '/me/email',
    {
      schema: { summary: 'Change the address, or name the present one to keep it', body: emailChangeSchema, response },
    },
    async ({ user, body }) => {
      await checkOwnPassword(context, tokens, user, [body.password], 'password');
      return toUser(await changeEmail(user, body.email), clock());
    },
  );

  app.put(
    '/me/password',
    {
      schema: {
        summary: 'Change the password and end all other sessions',
        body: passwordChangeSchema,
        response: NO_CONTENT,
      },
    },
    async ({ user, caller, body }, reply) => {
      // After an answer that was lost, the new password is already the present one.
      await checkOwnPassword(context, tokens, user, [body.currentPassword, body.password], 'currentPassword');
      requireStrongPassword(body.password, user.email);
      const passwordHash = await context.passwords.hash(body.password);
      await writeAs(user, async (write) => {
        await write.tx.delete(sessions).where(and(eq(sessions.ownerId, user.id), ne(sessions.id, caller.sessionId)));
        await voidCode(write, 'reset code');
        await changeUser(write, { passwordHash });
      });
      return reply.code(204).send();
    },
  );
}
