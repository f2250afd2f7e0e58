import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, type Clock } from '@detention/core';
import { decodeJwt, SignJWT } from 'jose';
import type { Caller } from '../http/types';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

export interface Tokens {
  signAccess(caller: Caller): Promise<string>;
  /** Null for a token that is forged or has expired. */
  verifyAccess(token: string): Caller | null;
  /** Always the same for the same input, and unguessable without the secret. */
  derive(purpose: 'next refresh token' | 'reset code' | 'email code' | 'attempts', input: string): string;
}

export function createTokens(secret: string, clock: Clock): Tokens {
  const mac = (key: string | Buffer, text: string): Buffer => createHmac('sha256', key).update(text).digest();
  const accessKey = mac(secret, 'access token');
  return {
    signAccess: ({ userId, sessionId }) =>
      new SignJWT({ sub: userId, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock() + ACCESS_TOKEN_MS))
        .sign(accessKey),
    // Not jose's check, which runs on Node's thread pool, where a stamp would queue behind password hashes and files.
    verifyAccess(token) {
      const signed = token.slice(0, token.lastIndexOf('.'));
      const [given, genuine] = [
        Buffer.from(token),
        Buffer.from(`${signed}.${mac(accessKey, signed).toString('base64url')}`),
      ];
      if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) return null;
      const { sub, sid, exp } = decodeJwt<{ sub: string; sid: string; exp: number }>(token);
      return clock() < exp * SECOND_MS ? { userId: sub, sessionId: sid } : null;
    },
    derive: (purpose, input) => mac(secret, `${purpose}:${input}`).toString('base64url'),
  };
}
