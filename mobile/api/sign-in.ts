import { userSchema, type Credentials, type EmailConfirmation, type PasswordChange, type User } from '@detention/core';
import type { Client } from './client';
import { NO_CONTENT } from './records';

export function requestEmailCode(client: Client): Promise<User> {
  return client({ method: 'POST', url: '/me/email/code', data: {} }, userSchema);
}

export function confirmEmail(client: Client, confirmation: EmailConfirmation): Promise<User> {
  return client({ method: 'POST', url: '/me/email/confirm', data: confirmation }, userSchema);
}

export function changeEmail(client: Client, change: Credentials): Promise<User> {
  return client({ method: 'PUT', url: '/me/email', data: change }, userSchema);
}

export async function changePassword(client: Client, change: PasswordChange): Promise<void> {
  await client({ method: 'PUT', url: '/me/password', data: change }, NO_CONTENT);
}
