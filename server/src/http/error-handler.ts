import { SECOND_MS, type Problem } from '@detention/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isWriteFailure } from '../db/write-check';
import { ApiError } from './errors';

const UNREADABLE: Problem = { code: 'bad_request', message: 'The request could not be read.' };
const NOT_JSON: Problem = { code: 'bad_request', message: 'The body must be valid JSON.' };
const SERVER_FAULT: Problem = { code: 'server_error', message: 'The server had a problem. Try again in a moment.' };
const CANT_SAVE: Problem = {
  code: 'cannot_save',
  message: "The server can't save anything just now. Try again later.",
};
export const NO_SUCH_ROUTE: Problem = { code: 'not_found', message: 'There is nothing at this address.' };

const PROBLEMS_BY_CODE: Record<string, Problem> = {
  FST_ERR_CTP_INVALID_JSON_BODY: NOT_JSON,
  FST_ERR_CTP_EMPTY_JSON_BODY: NOT_JSON,
  FST_ERR_CTP_BODY_TOO_LARGE: { code: 'too_large', message: 'The request is too large.' },
  FST_ERR_CTP_INVALID_MEDIA_TYPE: { code: 'bad_request', message: 'This call does not take that Content-Type.' },
};

interface Failure {
  status: number;
  problem: Problem;
}

function describeFailure(error: FastifyError): Failure {
  if (error instanceof ApiError) return { status: error.statusCode, problem: error.problem };
  if (isWriteFailure(error) || error.code === 'ENOSPC') return { status: 503, problem: CANT_SAVE };
  const [fault] = error.validation ?? [];
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll('/', '.').slice(0, 100) || undefined;
    return { status: 400, problem: { code: 'invalid', message: fault.message ?? UNREADABLE.message, field } };
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return { status: 500, problem: SERVER_FAULT };
  return { status, problem: PROBLEMS_BY_CODE[error.code] ?? UNREADABLE };
}

/** What to tell the client. A fault of the server's own is logged, and the client learns nothing of it. */
export function reportFailure(error: FastifyError, request: FastifyRequest): Failure {
  const failure = describeFailure(error);
  const hasHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && request.raw.socket.destroyed;
  if (failure.problem === SERVER_FAULT && !hasHungUp) request.log.error({ err: error }, 'request failed');
  if (failure.problem === CANT_SAVE) request.log.error({ err: error }, "can't write: a disk is full or read-only");
  return failure;
}

export function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, problem } = reportFailure(error, request);
  if (error instanceof ApiError && error.retryAfterMs) {
    void reply.header('retry-after', Math.ceil(error.retryAfterMs / SECOND_MS));
  }
  void reply.code(status).header('cache-control', 'no-store').type('application/json').send(JSON.stringify(problem));
}
