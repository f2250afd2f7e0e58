import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { ApiError } from './errors';
import { NO_CONTENT } from './openapi';
import type { App } from './types';

export function registerHealthRoutes(app: App, { db, log }: Context): void {
  const config = { public: true, rateLimit: false, quiet: true } as const;

  app.get(
    '/health',
    {
      config,
      schema: { summary: 'Whether the database answers', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await db.execute(sql`select 1`).catch((error: unknown) => {
        log.error({ err: error }, 'health check failed');
        throw new ApiError(503, { code: 'database_down', message: 'The database does not answer.' });
      });
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/ping',
    { config, schema: { summary: "The phone's test for a connection", response: NO_CONTENT } },
    (_request, reply) => reply.code(204).send(),
  );
}
