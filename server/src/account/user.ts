import { userSchema, type User } from '@detention/core';
import { pickModel } from '../db/pick-model';
import type { UserRow } from './tables';

export function toUser(row: UserRow): User {
  return pickModel(userSchema, row);
}
