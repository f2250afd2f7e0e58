import { idSchema, RECORD_PATHS, recordListsSchema, type Versions } from '@detention/core';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { writeAccount, type AccountWrite } from '../account/write-account';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import { removeFilesNow, scheduleRemoval } from '../storage/removals';
import type { OwnedType } from './ownership';

/** `POST /<records>`: creates or updates by id, and answers with the record as it then stands. */
export function addSaveRoute<Schema extends z.ZodObject>(
  app: App,
  type: OwnedType,
  body: Schema,
  save: (record: z.output<Schema>, request: FastifyRequest) => Promise<object>,
  config: FastifyContextConfig = {},
): void {
  app.post(
    RECORD_PATHS[type],
    {
      config,
      schema: {
        summary: `Create or update a ${type}`,
        body: body as z.ZodObject,
        response: { 200: recordListsSchema.shape[type].element as z.ZodType },
      },
      preValidation(request, _reply, done) {
        request.sentFields = request.body instanceof Object ? Object.keys(request.body) : [];
        done();
      },
    },
    (request) => {
      const { versions } = request.body as { versions?: Versions };
      for (const field in versions) if (!Object.hasOwn(body.shape, field)) delete versions[field];
      return save(request.body as z.output<Schema>, request);
    },
  );
}

/** A client that knows only some of the fields must not reset the others to their defaults. */
export function sentAmong<Field extends string>(fields: readonly Field[], { sentFields }: FastifyRequest): Field[] {
  return fields.filter((field) => sentFields.includes(field));
}

/** `DELETE /<records>/:id`. `remove` may return the storage key of files that go with the record. */
export function addDeleteRoute(
  app: App,
  context: Context,
  type: OwnedType,
  remove: (write: AccountWrite, id: string) => Promise<string | void>,
): void {
  app.delete(
    `${RECORD_PATHS[type]}/:id`,
    { schema: { summary: `Delete the ${type}`, params: z.object({ id: idSchema }), response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      const filesKey = await writeAccount(context.db, user.id, async (write) => {
        const key = await remove(write, params.id);
        if (key) await scheduleRemoval(write.tx, key, context.clock());
        return key;
      });
      if (filesKey) await removeFilesNow(context, filesKey);
      return reply.code(204).send();
    },
  );
}
