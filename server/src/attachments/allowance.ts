import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@detention/core';
import { and, between, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { uploadDays } from '../db/tables/uploads';
import type { Db } from '../db/types';
import { ApiError } from '../http/errors';
import type { AccountWrite } from '../rows/write-account';
import { hasRoomForUploads, MEGABYTE } from '../storage/room';

/** So that the limit also bounds the number of files. */
const LEAST_COUNTED_BYTES = 100 * 1024;

export const countedBytes = (sizeBytes: number): number => Math.max(sizeBytes, LEAST_COUNTED_BYTES);

export async function requireRoom(context: Context): Promise<void> {
  if (await hasRoomForUploads(context)) return;
  const message = 'The server has no room for files just now. This one is safe on your phone, and goes later.';
  throw new ApiError(503, { code: 'storage_low', message }, 5 * MINUTE_MS);
}

/** The account's day as it would stand with these `countedBytes`. Refuses what does not fit in it. */
export async function requireAllowance(
  { config, clock }: Context,
  db: Db,
  ownerId: string,
  moreBytes: number,
): Promise<typeof uploadDays.$inferSelect> {
  // Bounded ahead too, so that a clock that once jumped blocks nobody.
  const isRunning = between(uploadDays.endsAt, toInstant(clock() + 1), toInstant(clock() + DAY_MS + HOUR_MS));
  const [day = { ownerId, bytes: 0, endsAt: toInstant(clock() + DAY_MS) }] = await db
    .select()
    .from(uploadDays)
    .where(and(eq(uploadDays.ownerId, ownerId), isRunning));
  const bytes = day.bytes + moreBytes;
  if (bytes <= config.UPLOAD_MB_PER_DAY * MEGABYTE) return { ...day, bytes };
  const message = `An account can upload ${config.UPLOAD_MB_PER_DAY} MB a day. The rest is safe on your phone, and goes within a day.`;
  // No longer than an hour, in case the operator raises the limit.
  throw new ApiError(429, { code: 'upload_limit', message }, Math.min(HOUR_MS, Date.parse(day.endsAt) - clock()));
}

export async function spendAllowance(context: Context, { tx, user }: AccountWrite, moreBytes: number): Promise<void> {
  const day = await requireAllowance(context, tx, user.id, moreBytes);
  await tx.insert(uploadDays).values(day).onConflictDoUpdate({ target: uploadDays.ownerId, set: day });
}
