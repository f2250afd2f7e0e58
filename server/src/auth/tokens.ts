import { createHmac, webcrypto } from 'node:crypto';
import { MINUTE_MS, type Clock } from '@detention/core';
import { jwtVerify, SignJWT } from 'jose';
import type { Caller } from '../http/types';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

export interface Tokens {
  signAccess(caller: Caller): Promise<string>;
  /** Null for a token that is forged or has expired. */
  verifyAccess(token: string): Promise<Caller | null>;
  /** Always the same for the same input, and unguessable without the secret. */
  derive(purpose: 'next refresh token' | 'reset code' | 'email code' | 'attempts', input: string): string;
}

export async function createTokens(secret: string, clock: Clock): Promise<Tokens> {
  const mac = (text: string): Buffer => createHmac('sha256', secret).update(text).digest();
  const key = await webcrypto.subtle.importKey('raw', mac('access token'), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    signAccess: ({ userId, sessionId }) =>
      new SignJWT({ sub: userId, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock() + ACCESS_TOKEN_MS))
        .sign(key),
    verifyAccess: (token) =>
      jwtVerify<{ sub: string; sid: string }>(token, key, {
        algorithms: ['HS256'],
        currentDate: new Date(clock()),
      }).then(
        ({ payload }) => ({ userId: payload.sub, sessionId: payload.sid }),
        () => null,
      ),
    derive: (purpose, input) => mac(`${purpose}:${input}`).toString('base64url'),
  };
}
