import { hasPro, userSchema, type User } from '@detention/core';
import { pickModel } from '../db/pick-model';
import type { UserRow } from '../db/tables/users';

/** The plan reads "free" from the moment that Pro expires, with no job to change the row. */
export function toUser(row: UserRow, nowMs: number): User {
  return pickModel(userSchema, { ...row, plan: hasPro(row, nowMs) ? 'pro' : 'free' });
}
