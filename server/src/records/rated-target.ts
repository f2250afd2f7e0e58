import type { TargetType } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { ratings, stops } from '../db/tables/records';
import { ApiError } from '../http/errors';
import { deleteRow } from '../rows/ownership';
import type { AccountWrite } from '../rows/write-account';
import { recountScores } from '../scores/recount';

/** Deletes a broker or facility that no stop uses. */
export async function deleteTarget(write: AccountWrite, type: TargetType, id: string): Promise<void> {
  const { tx, user } = write;
  if (await tx.$count(stops, and(eq(stops[`${type}Id`], id), eq(stops.ownerId, user.id)))) {
    throw new ApiError(409, { code: 'in_use', message: `A stop uses this ${type}. Change or delete that stop first.` });
  }
  // A stop that has since been given another broker or facility may still hold a rating of this one.
  const leftOver = await tx
    .select({ id: ratings.id })
    .from(ratings)
    .where(and(eq(ratings.targetId, id), eq(ratings.ownerId, user.id)));
  for (const rating of leftOver) await deleteRow(write, 'rating', rating.id);
  if (await deleteRow(write, type, id)) await recountScores(tx, user.id, [id]);
}
