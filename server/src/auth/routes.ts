import { credentialsSchema, DEFAULT_FREE_MIN, DEFAULT_RATE_CENTS, sessionSchema, toInstant } from '@detention/core';
import { z } from 'zod';
import { users } from '../account/tables';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { App } from '../http/types';
import { requireStrongPassword } from './passwords';
import { createSessions } from './sessions';
import type { Tokens } from './tokens';

export function registerAuthRoutes(app: App, context: Context, tokens: Tokens): void {
  const { db, clock, passwords } = context;
  const sessions = createSessions(context, tokens);
  const config = { public: true };
  const response = { 200: sessionSchema };
  app.post('/auth/signup', { config, schema: { body: credentialsSchema, response } }, async ({ body }) => {
    requireStrongPassword(body.password, body.email);
    const passwordHash = await passwords.hash(body.password);
    return db.transaction(async (tx) => {
      const [user] = await tx
        .insert(users)
        .values({
          email: body.email,
          passwordHash,
          replyEmail: body.email,
          defaultFreeMin: DEFAULT_FREE_MIN,
          defaultRateCents: DEFAULT_RATE_CENTS,
          createdAt: toInstant(clock()),
        })
        .onConflictDoNothing()
        .returning();
      if (!user)
        throw new ApiError(409, {
          code: 'email_taken',
          field: 'email',
          message: 'That email already has an account. Sign in instead.',
        });
      return sessions.begin({ tx, user, revision: user.revision });
    });
  });
  app.post(
    '/auth/refresh',
    { config, schema: { body: z.object({ refreshToken: z.string() }), response } },
    ({ body }) => sessions.refresh(body.refreshToken),
  );
}
