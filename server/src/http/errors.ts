import type { Problem } from '@detention/core';

/** Throw it anywhere in a request: the transaction rolls back and the problem is the answer. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly problem: Problem,
    readonly retryAfterMs?: number,
  ) {
    super(problem.message);
  }
}

/** Also the answer for somebody else's record. */
export function notFound(noun: string, field?: string): ApiError {
  return new ApiError(404, { code: 'not_found', message: `That ${noun} was not found in your account.`, field });
}

export function idTaken(): ApiError {
  return new ApiError(409, { code: 'id_taken', field: 'id', message: 'That id belongs to another record.' });
}

export function deleted(noun: string): ApiError {
  return new ApiError(410, { code: 'deleted', message: `That ${noun} was deleted.` });
}

export function signedOut(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Sign in again.' });
}

export function tooManyRequests(message: string): ApiError {
  return new ApiError(429, { code: 'rate_limited', message });
}
