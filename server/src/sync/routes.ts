import { syncPageSchema, toInstant, type SyncPage } from '@detention/core';
import { z } from 'zod';
import type { Context } from '../context';
import { skipAnswerChecks } from '../http/create';
import type { App } from '../http/types';
import { toUser } from '../rows/user';
import { readChanges } from './changes';

const querystring = z.object({ since: z.coerce.number().int().min(0).default(0) });

export function registerSyncRoutes(app: App, context: Context): void {
  skipAnswerChecks(app);
  app.get(
    '/sync',
    {
      schema: {
        summary: "A page of the account's changes after a cursor",
        querystring,
        response: { 200: syncPageSchema },
      },
    },
    async ({ user, query }): Promise<SyncPage> => {
      // A cursor from the future means that the database was restored from a backup.
      const changes = await readChanges(context, user, query.since > user.revision ? 0 : query.since);
      return {
        ...changes,
        more: changes.cursor < user.revision,
        user: toUser(user, context.clock()),
        serverTime: toInstant(context.clock()),
      };
    },
  );
}
