import { problemSchema, SECOND_MS, type Problem } from '@detention/core';
import { isAxiosError } from 'axios';

/** A rule or the server said no, in words fit to show. */
export class Refusal extends Error {
  constructor(
    readonly problem: Problem,
    /** The HTTP status, when it was the server. */
    readonly status?: number,
    /** How long the server asked to be left alone. */
    readonly retryAfterMs?: number,
  ) {
    super(problem.message);
  }

  get needsUpdate(): boolean {
    return this.status === 426;
  }

  /** The next request would be refused as well, whatever it asked for. */
  get isForAll(): boolean {
    return this.needsUpdate || this.status === 429 || this.retryAfterMs !== undefined;
  }
}

export class NoAnswer extends Error {
  constructor() {
    super("Can't reach the server. Check your signal and try again.");
  }
}

/** Only a body in the API's own shape is the server's word: truck-stop Wi-Fi answers with a sign-in page. */
export async function toApiError(error: unknown): Promise<unknown> {
  if (!isAxiosError(error)) return error;
  const data: unknown = error.response?.data;
  const body = data instanceof Blob ? await data.text().catch(() => null) : data;
  const problem = problemSchema.safeParse(
    typeof body === 'string' || body instanceof ArrayBuffer ? parseJson(body) : body,
  ).data;
  const retryAfterMs = Number(error.response?.headers['retry-after']) * SECOND_MS || undefined;
  if (problem) return new Refusal(problem, error.response?.status, retryAfterMs);
  // A proxy in front of the server refuses an oversized body with a page of its own.
  if (error.response?.status === 413)
    return new Refusal({ code: 'too_large', message: 'This is too large to send.' }, 413);
  return new NoAnswer();
}

/** Null for anything else, such as a Wi-Fi portal's page. */
export function parseJson(body: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

/** True when sending the same request again would be refused again. */
export function isFinalRefusal(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  const { status = 400 } = error;
  return status < 500 && ![401, 408, 426, 429].includes(status);
}

/** A fault of the app's own, as opposed to a refusal, a lost signal or work that a sign-out cut short. */
export function isUnexpected(error: unknown, signal: AbortSignal): boolean {
  return !(error instanceof NoAnswer || error instanceof Refusal || signal.aborted);
}
