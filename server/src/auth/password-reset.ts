import { randomInt } from 'node:crypto';
import {
  credentialsSchema,
  HOUR_MS,
  MINUTE_MS,
  passwordResetSchema,
  sessionSchema,
  toInstant,
  type Problem,
} from '@detention/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { passwordResets, sessions } from '../db/tables/auth';
import { users } from '../db/tables/users';
import { ApiError } from '../http/errors';
import { costlyPublicRoute } from '../http/guards';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { MAIL_JOB, queueMail } from '../mail/queue';
import { lockAccount } from '../rows/write-account';
import { createAttemptCounter } from './attempts';
import { findUser, signInLimits } from './credentials';
import { requireStrongPassword } from './passwords';
import { createSessions } from './sessions';
import type { Tokens } from './tokens';

const CODE_MINUTES = 30;
const GUESSES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

const WRONG_CODE: Problem = {
  code: 'wrong_code',
  field: 'code',
  message: 'That code is wrong or has expired. Check the newest email, or ask for a new code.',
};

const codeMailText = (code: string): string =>
  `Your code is ${code}\n\nType it into Detention Pay within ${CODE_MINUTES} minutes to choose a new password.\n\n` +
  'If you did not ask for it, do nothing: your password stays as it is.\n';

export function registerPasswordResetRoutes(app: App, context: Context, tokens: Tokens): void {
  const { db, clock } = context;
  const counter = createAttemptCounter(context, tokens);
  const config = costlyPublicRoute(context);

  async function mailCode(ownerId: string, to: string): Promise<void> {
    const code = String(randomInt(1e8)).padStart(8, '0');
    const reset = {
      codeHash: tokens.derive('reset code', code),
      expiresAt: toInstant(clock() + CODE_MINUTES * MINUTE_MS),
      guesses: 0,
    };
    await db.transaction(async (tx) => {
      if (!(await lockAccount(tx, ownerId))) return;
      await tx
        .insert(passwordResets)
        .values({ ownerId, ...reset })
        .onConflictDoUpdate({ target: passwordResets.ownerId, set: reset });
      await queueMail(context, tx, {
        ownerId,
        to,
        subject: 'Reset your Detention Pay password',
        text: codeMailText(code),
      });
    });
    context.jobAlarms.emit(MAIL_JOB);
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
      const isAllowed = await counter.admit({ subject: `reset ${email}`, most: CODES_PER_HOUR, withinMs: HOUR_MS });
      const user = isAllowed && (await findUser(db, email));
      if (user) await mailCode(user.id, email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset',
    {
      config,
      schema: {
        summary: 'Set a new password and end all other sessions',
        body: passwordResetSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, password, code }, ip }) => {
      requireStrongPassword(password, email);
      const user = await findUser(db, email);
      if (!user) throw new ApiError(400, WRONG_CODE);
      const ownerId = user.id;
      const passwordHash = await context.passwords.hash(password);

      // A wrong guess returns and does not throw, so that its count is committed.
      const session = await db.transaction(async (tx) => {
        await lockAccount(tx, ownerId);
        const isOwn = eq(passwordResets.ownerId, ownerId);
        const [reset] = await tx
          .update(passwordResets)
          .set({ guesses: sql`${passwordResets.guesses} + 1` })
          .where(
            and(isOwn, lt(passwordResets.guesses, GUESSES_PER_CODE), gt(passwordResets.expiresAt, toInstant(clock()))),
          )
          .returning();
        if (reset?.codeHash !== tokens.derive('reset code', code)) return null;
        await tx.delete(passwordResets).where(isOwn);
        await tx.delete(sessions).where(eq(sessions.ownerId, ownerId));
        await tx.update(users).set({ passwordHash }).where(eq(users.id, ownerId));
        return createSessions(context, tokens).begin(tx, user);
      });
      if (!session) throw new ApiError(400, WRONG_CODE);
      await counter.forget(signInLimits(email, ip));
      return session;
    },
  );
}
