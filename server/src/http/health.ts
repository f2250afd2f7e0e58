import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS, type Problem } from '@detention/core';
import { z } from 'zod';
import type { Context } from '../context';
import { isWriteFailure, tryWriting } from '../db/write-check';
import { hasRoomForUploads } from '../storage/room';
import { ApiError } from './errors';
import { NO_CONTENT } from './openapi';
import type { App } from './types';

const CHECK_EVERY_MS = 2 * SECOND_MS;
const ANSWER_WITHIN_MS = 5 * SECOND_MS;

const NO_ANSWER: Problem = { code: 'database_down', message: 'The database does not answer.' };
const NO_WRITES: Problem = {
  code: 'database_unwritable',
  message: "The database can't write. Its disk is full or read-only.",
};

const healthSchema = z.object({ status: z.literal('ok'), warning: z.string().optional() });

export function registerHealthRoutes(app: App, context: Context): void {
  const { db, log, clock } = context;
  const config = { public: true, rateLimit: false, quiet: true } as const;
  // Anybody may ask, however often, and the check is a write.
  let latest: { atMs: number; problem: Promise<Problem | null> } | undefined;

  async function findProblem(): Promise<Problem | null> {
    const tooLate = sleep(ANSWER_WITHIN_MS, null, { ref: false }).then(() => Promise.reject(new Error('timed out')));
    try {
      await Promise.race([tryWriting(db), tooLate]);
      return null;
    } catch (error) {
      const problem = isWriteFailure(error) ? NO_WRITES : NO_ANSWER;
      log.error({ err: error }, `health check failed: ${problem.message}`);
      return problem;
    }
  }

  app.get(
    '/health',
    { config, schema: { summary: 'Whether the database takes writes', response: { 200: healthSchema } } },
    async () => {
      if (!latest || Math.abs(clock() - latest.atMs) >= CHECK_EVERY_MS) {
        latest = { atMs: clock(), problem: findProblem() };
      }
      const problem = await latest.problem;
      if (problem) throw new ApiError(503, problem);
      const warning = (await hasRoomForUploads(context)) ? undefined : 'Free space is low, so uploads are paused.';
      return { status: 'ok' as const, warning };
    },
  );

  app.get(
    '/ping',
    { config, schema: { summary: "The phone's test for a connection", response: NO_CONTENT } },
    (_request, reply) => reply.code(204).send(),
  );
}
