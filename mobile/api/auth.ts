import {
  accountFateSchema,
  sessionSchema,
  type AccountFate,
  type Credentials,
  type PasswordReset,
  type Session,
} from '@detention/core';
import { z } from 'zod';
import type { Client } from './client';
import { NO_CONTENT } from './records';

export function signUp(client: Client, credentials: Credentials): Promise<Session> {
  return client({ method: 'POST', url: '/auth/signup', data: credentials }, sessionSchema);
}

export function logIn(client: Client, credentials: Credentials): Promise<Session> {
  return client({ method: 'POST', url: '/auth/login', data: credentials }, sessionSchema);
}

export async function logOut(client: Client, refreshToken: string): Promise<void> {
  await client({ method: 'POST', url: '/auth/logout', data: { refreshToken } }, NO_CONTENT);
}

export async function requestResetCode(client: Client, email: string): Promise<void> {
  await client({ method: 'POST', url: '/auth/forgot', data: { email } }, NO_CONTENT);
}

export function resetPassword(client: Client, reset: PasswordReset): Promise<Session> {
  return client({ method: 'POST', url: '/auth/reset', data: reset }, sessionSchema);
}

export async function getFate(client: Client, userId: string, mark?: string): Promise<AccountFate> {
  const answer = z.object({ fate: accountFateSchema.catch('unknown') });
  return (await client({ method: 'POST', url: '/auth/fate', data: { userId, mark } }, answer)).fate;
}
