import {
  accountFateSchema,
  credentialsSchema,
  DEFAULT_FREE_MIN,
  DEFAULT_RATE_CENTS,
  idSchema,
  sessionSchema,
  toInstant,
  type Problem,
} from '@detention/core';
import { z } from 'zod';
import type { Context } from '../context';
import { users } from '../db/tables/users';
import { ApiError } from '../http/errors';
import { costlyPublicRoute } from '../http/guards';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { lockAccount } from '../rows/write-account';
import { checkCredentials, wrongCredentials } from './credentials';
import { fateOf } from './fate';
import { requireStrongPassword } from './passwords';
import { createSessions } from './sessions';
import type { Tokens } from './tokens';

const EMAIL_TAKEN: Problem = {
  code: 'email_taken',
  field: 'email',
  message: 'That email already has an account. Sign in instead.',
};

const refreshTokenSchema = z.object({ refreshToken: z.string() });

export function registerAuthRoutes(app: App, context: Context, tokens: Tokens): void {
  const { db, clock, passwords } = context;
  const sessions = createSessions(context, tokens);
  const config = costlyPublicRoute(context);
  const response = { 200: sessionSchema };

  app.post(
    '/auth/signup',
    { config, schema: { summary: 'Create an account', body: credentialsSchema, response } },
    async ({ body: { email, password } }) => {
      requireStrongPassword(password, email);
      const account = {
        email,
        passwordHash: await passwords.hash(password),
        replyEmail: email,
        defaultFreeMin: DEFAULT_FREE_MIN,
        defaultRateCents: DEFAULT_RATE_CENTS,
        createdAt: toInstant(clock()),
      };
      return db.transaction(async (tx) => {
        const [user] = await tx.insert(users).values(account).onConflictDoNothing().returning();
        if (!user) throw new ApiError(409, EMAIL_TAKEN);
        return sessions.begin(tx, user);
      });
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
