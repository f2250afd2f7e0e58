import { createHmac, createSecretKey } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, type Clock } from '@detention/core';
import jwt from 'jsonwebtoken';
import type { Caller } from '../http/types';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

export interface Tokens {
  signAccess(caller: Caller): string;
  /** Null for a token that is forged or has expired. */
  verifyAccess(token: string): Caller | null;
  /** Always the same for the same input, and unguessable without the secret. */
  derive(purpose: 'next refresh token' | 'reset code' | 'email code' | 'attempts', input: string): string;
}

const toSeconds = (ms: number): number => Math.floor(ms / SECOND_MS);

export function createTokens(secret: string, clock: Clock): Tokens {
  const mac = (text: string): Buffer => createHmac('sha256', secret).update(text).digest();
  const accessKey = createSecretKey(mac('access token'));
  return {
    signAccess: ({ userId, sessionId }) =>
      jwt.sign({ sub: userId, sid: sessionId, exp: toSeconds(clock() + ACCESS_TOKEN_MS) }, accessKey, {
        noTimestamp: true,
      }),
    // Not with jose, whose check runs on Node's thread pool, where a stamp would queue behind password hashes and files.
    verifyAccess(token) {
      try {
        const checks = { algorithms: ['HS256' as const], clockTimestamp: toSeconds(clock()) };
        const { sub, sid } = jwt.verify(token, accessKey, checks) as { sub: string; sid: string };
        return { userId: sub, sessionId: sid };
      } catch {
        return null;
      }
    },
    derive: (purpose, input) => mac(`${purpose}:${input}`).toString('base64url'),
  };
}
