import { accountFateSchema, credentialsSchema, idSchema, sessionSchema, type User } from '@detention/core';
import { z } from 'zod';
import type { Context } from '../context';
import { costlyPublicRoute } from '../http/guards';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { MAIL_JOB } from '../mail/queue';
import { lockAccount, writeAccount } from '../rows/write-account';
import { CONFIRMING } from './address';
import { createCodes } from './codes';
import { checkCredentials, wrongCredentials } from './credentials';
import { fateOf } from './fate';
import { createAccount } from './new-account';
import { requireStrongPassword } from './passwords';
import { createSessions } from './sessions';
import type { Tokens } from './tokens';

const refreshTokenSchema = z.object({ refreshToken: z.string() });

export function registerAuthRoutes(app: App, context: Context, tokens: Tokens): void {
  const { db, log, passwords } = context;
  const sessions = createSessions(context, tokens);
  const config = costlyPublicRoute(context);
  const response = { 200: sessionSchema };
  const codes = createCodes(context, tokens, 'email code');

  async function mailFirstCode({ id, email }: User): Promise<void> {
    await codes.admit(email);
    await writeAccount(db, id, (write) => codes.mail(write, email, CONFIRMING));
    context.jobAlarms.emit(MAIL_JOB);
  }

  app.post(
    '/auth/signup',
    { config, schema: { summary: 'Create an account', body: credentialsSchema, response } },
    async ({ body: { email, password } }) => {
      requireStrongPassword(password, email);
      const passwordHash = await passwords.hash(password);
      const emailStatus = context.config.SMTP_URL ? 'unconfirmed' : 'unasked';
      const session = await db.transaction(async (tx) =>
        sessions.begin(tx, await createAccount(context, tx, { email, emailStatus, passwordHash })),
      );
      // The account stands without its code, which the driver can ask for again.
      if (emailStatus === 'unconfirmed')
        await mailFirstCode(session.user).catch((error: unknown) =>
          log.warn({ err: error }, 'no code was mailed at sign-up'),
        );
      return session;
    },
  );

  app.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: credentialsSchema, response } },
    async ({ body, ip }) => {
      const { id, passwordHash } = await checkCredentials(context, tokens, body, ip);
      return db.transaction(async (tx) => {
        const write = await lockAccount(tx, id);
        // The password may have been reset while it was being checked.
        if (write?.user.passwordHash !== passwordHash) throw wrongCredentials();
        return sessions.begin(tx, write.user);
      });
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { public: true },
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: refreshTokenSchema.extend({ userId: idSchema.optional() }),
        response,
      },
    },
    ({ body }) => sessions.refresh(body.refreshToken, body.userId),
  );

  app.post(
    '/auth/fate',
    {
      config: { public: true },
      schema: {
        summary: 'Whether a signed-out phone may erase its copy of an account',
        body: z.object({ userId: idSchema, mark: idSchema.optional() }),
        response: { 200: z.object({ fate: accountFateSchema }) },
      },
    },
    async ({ body }) => ({ fate: await fateOf(db, body.userId, body.mark) }),
  );

  app.post(
    '/auth/logout',
    { config: { public: true }, schema: { summary: 'End a session', body: refreshTokenSchema, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await sessions.end(body.refreshToken);
      return reply.code(204).send();
    },
  );
}
