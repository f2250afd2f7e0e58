import { profileWriteSchema, userSchema, type User } from '@detention/core';
import type { Client } from './client';
import { NO_CONTENT } from './records';

export function putProfile(client: Client, user: User): Promise<User> {
  return client({ method: 'PUT', url: '/me', data: profileWriteSchema.parse(user) }, userSchema);
}

export async function deleteAccount(client: Client): Promise<void> {
  await client({ method: 'DELETE', url: '/me' }, NO_CONTENT);
}
