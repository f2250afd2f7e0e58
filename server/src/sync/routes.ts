import { syncPageSchema, syncQuerySchema, toInstant, type SyncPage, type SyncQuery } from '@detention/core';
import { z } from 'zod';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/users';
import { skipAnswerChecks } from '../http/create';
import { gzipWhole } from '../http/gzip-whole';
import type { App } from '../http/types';
import { createOwnersTurns } from '../owners-turns';
import { toUser } from '../rows/user';
import { writeAccount } from '../rows/write-account';
import { readChanges } from './changes';
import { findMark, markOf } from './marks';
import { asRows, inBrief } from './writers';

async function answerSync(context: Context, caller: UserRow, query: SyncQuery): Promise<SyncPage | string> {
  const { db } = context;
  const known = query.mark === undefined ? undefined : await findMark(db, caller.id, query.mark);
  // Either means that the database was restored from a backup, and the cursor counts another history.
  const restarted = (query.mark !== undefined && !known) || query.since > caller.revision;
  const user = query.renew ? await writeAccount(db, caller.id, async (write) => write.user) : caller;
  const changes = await readChanges(context, user, { ...query, since: restarted ? 0 : query.since });
  const page: SyncPage = {
    ...changes,
    restarted,
    mark: known?.revision === user.revision ? known.id : await markOf(db, user),
    more: changes.cursor < user.revision,
    user: toUser(user, context.clock()),
    serverTime: toInstant(context.clock()),
  };
  if (query.rows) return asRows(page);
  return query.brief ? inBrief(page) : page;
}

export function registerSyncRoutes(app: App, context: Context): void {
  const inOwnersTurn = createOwnersTurns();
  skipAnswerChecks(app);
  app.get(
    '/sync',
    {
      onSend: gzipWhole,
      schema: {
        summary: "A page of the account's changes after a cursor",
        querystring: syncQuerySchema,
        response: { 200: z.union([syncPageSchema, z.string().describe('With `rows`')]) },
      },
    },
    async ({ user, query }, reply) => {
      const answer = (): Promise<SyncPage | string> => answerSync(context, user, query);
      // A phone asks for several large pages at once, and can store the first while the next is made.
      const page = await (query.large ? inOwnersTurn(user.id, answer) : answer());
      return query.rows ? reply.type('application/x-ndjson').send(page) : page;
    },
  );
}
