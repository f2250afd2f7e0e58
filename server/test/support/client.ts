import { randomUUID } from 'node:crypto';
import type { Session } from '@detention/core';

export const TEST_PASSWORD = 'gravel lantern orbit mango';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when the answer is JSON, else its text. */
  body: any;
  bytes: Buffer;
}

/** A string, Buffer, FormData or URLSearchParams goes as it is, and anything else as JSON. */
export async function call(
  url: string,
  method: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Answer> {
  const isForm = body instanceof FormData || body instanceof URLSearchParams;
  const response = await fetch(url, {
    method,
    headers: { ...(body === undefined || isForm ? {} : { 'content-type': 'application/json' }), ...headers },
    body: isForm || typeof body === 'string' || body instanceof Buffer ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    bytes,
  };
}

export function okBody({ status, body }: Answer) {
  if (status >= 300) throw new Error(`Expected success, but got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** A new account and a client for it, which refreshes its token once on a 401 as the app does. */
export async function signUpAt(serverUrl: string, email = `driver-${randomUUID()}@example.com`) {
  const session: Session = okBody(await call(`${serverUrl}/auth/signup`, 'POST', { email, password: TEST_PASSWORD }));

  async function request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const send = () =>
      call(serverUrl + path, method, body, { authorization: `Bearer ${session.accessToken}`, ...headers });
    const answer = await send();
    if (answer.status !== 401) return answer;
    const refreshed = await call(`${serverUrl}/auth/refresh`, 'POST', { refreshToken: session.refreshToken });
    if (refreshed.status !== 200) return answer;
    Object.assign(session, refreshed.body);
    return send();
  }

  return {
    id: session.user.id,
    email: session.user.email,
    password: TEST_PASSWORD,
    session,
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    delete: (path: string) => request('DELETE', path),
  };
}

export type TestDriver = Awaited<ReturnType<typeof signUpAt>>;
