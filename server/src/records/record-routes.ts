import { idSchema, RECORD_TYPES, type RecordType, type Versions } from '@detention/core';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/openapi';
import type { App } from '../http/types';
import type { Sent } from '../rows/sent';
import { writeAccount, type AccountWrite } from '../rows/write-account';
import { removeFilesNow, scheduleRemoval } from '../storage/removals';

/** `POST /<records>`: creates or updates by id, and answers with the record as it then stands. */
export function addSaveRoute<Schema extends z.ZodObject>(
  app: App,
  type: RecordType,
  body: Schema,
  save: (sent: Sent<z.output<Schema>>, request: FastifyRequest) => Promise<object>,
  config: FastifyContextConfig = {},
): void {
  app.post(
    RECORD_TYPES[type].path,
    {
      config,
      schema: {
        summary: `Create or update a ${type}`,
        body: body as z.ZodObject,
        response: { 200: RECORD_TYPES[type].schema as z.ZodType },
      },
      preValidation(request, _reply, done) {
        request.sentFields = request.body instanceof Object ? Object.keys(request.body) : [];
        done();
      },
    },
    (request) => {
      const { versions } = request.body as { versions?: Versions };
      for (const field in versions) if (!Object.hasOwn(body.shape, field)) delete versions[field];
      return save({ record: request.body as z.output<Schema>, fields: request.sentFields }, request);
    },
  );
}

const stopQuerySchema = z.object({
  /** The work that the caller has seen, parted by commas. A stop that holds any other is not deleted. */
  seen: z
    .string()
    .regex(/^[\w.,]{0,8000}$/)
    .transform((list) => list.split(','))
    .optional(),
});

/** `DELETE /<records>/:id`. `remove` may return the storage key of files that go with the record. */
export function addDeleteRoute(
  app: App,
  context: Context,
  type: RecordType,
  remove: (write: AccountWrite, id: string, seen?: string[]) => Promise<string | void>,
): void {
  app.delete(
    `${RECORD_TYPES[type].path}/:id`,
    {
      schema: {
        summary: `Delete the ${type}`,
        params: z.object({ id: idSchema }),
        ...(type === 'stop' && { querystring: stopQuerySchema }),
        response: NO_CONTENT,
      },
    },
    async ({ user, params, query }, reply) => {
      const filesKey = await writeAccount(context.db, user.id, async (write) => {
        const key = await remove(write, params.id, (query as z.output<typeof stopQuerySchema>).seen);
        if (key) await scheduleRemoval(write.tx, key, context.clock());
        return key;
      });
      if (filesKey) await removeFilesNow(context, filesKey);
      return reply.code(204).send();
    },
  );
}
