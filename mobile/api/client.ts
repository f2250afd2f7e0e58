import { sessionSchema } from '@detention/core';
import { create, type AxiosInstance, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import type { z } from 'zod';
import type { Tokens, TokenVault } from '@/device/ports';
import { version } from '../package.json';
import { NoAnswer, Refusal, toApiError } from './errors';

export const APP_VERSION: string = version;

const DEFAULTS: CreateAxiosDefaults = {
  timeout: 20_000,
  headers: { 'App-Version': APP_VERSION },
  // The server sets no cookie, and a request would wait for the browser to look for one.
  withXSRFToken: false,
};

/** Sends a request and checks the answer. Rejects with `Refusal` or `NoAnswer`. */
export type Client = <Answer>(request: AxiosRequestConfig, answer: z.ZodType<Answer>) => Promise<Answer>;

export function createPublicClient(serverUrl: string, signal?: AbortSignal): Client {
  // Made at the first request, so that a start does not wait for the library to load.
  let http: AxiosInstance | undefined;
  return async (request, answer) => {
    http ??= create({ ...DEFAULTS, baseURL: serverUrl, signal });
    const response = await http
      .request(request)
      .catch(async (error: unknown) => Promise.reject(await toApiError(error)));
    // A Wi-Fi portal may answer an empty 200, which must not pass for the server's 204.
    const parsed = await answer.safeParseAsync(response.status === 204 ? undefined : response.data);
    if (!parsed.success) throw new NoAnswer();
    return parsed.data;
  };
}

interface AccountClientOptions {
  serverUrl: string;
  userId: string;
  vault: TokenVault;
  /** Aborted at sign-out, after which nothing is sent and no token is stored. */
  signal: AbortSignal;
  onSessionEnded(reason: 'ended' | 'deleted'): void;
}

export function createAccountClient({
  serverUrl,
  userId,
  vault,
  signal,
  onSessionEnded,
}: AccountClientOptions): Client {
  const send = createPublicClient(serverUrl, signal);
  let tokens: Tokens | null = null;
  let refreshing: Promise<Tokens> | null = null;

  function endSession(code?: string): never {
    if (!signal.aborted) onSessionEnded(code === 'account_deleted' ? 'deleted' : 'ended');
    throw new Refusal({ code: 'signed_out', message: 'Sign in again to go on.' }, 401);
  }

  async function currentTokens(): Promise<Tokens> {
    const stored = tokens ?? (await vault.read().catch(() => Promise.reject(new NoAnswer())));
    tokens ??= stored;
    return tokens?.userId === userId ? tokens : endSession();
  }

  async function refresh({ refreshToken }: Tokens): Promise<Tokens> {
    const session = await send(
      { method: 'POST', url: '/auth/refresh', data: { refreshToken, userId } },
      sessionSchema,
    ).catch((error: unknown) => (isUnauthorized(error) ? endSession(error.problem.code) : Promise.reject(error)));
    if (signal.aborted) throw new NoAnswer();
    const renewed = { userId, accessToken: session.accessToken, refreshToken: session.refreshToken };
    await vault.write(renewed);
    tokens = renewed;
    return renewed;
  }

  /** Requests that were refused together share one refresh. */
  function tokensAfter(expired: Tokens): Promise<Tokens> {
    if (tokens && tokens !== expired) return Promise.resolve(tokens);
    refreshing ??= refresh(expired).finally(() => (refreshing = null));
    return refreshing;
  }

  return async (request, answer) => {
    const sendWith = ({ accessToken }: Tokens): Promise<z.infer<typeof answer>> =>
      send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } }, answer);
    const used = await currentTokens();
    try {
      return await sendWith(used);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return sendWith(await tokensAfter(used));
    }
  };
}

function isUnauthorized(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status === 401;
}
