import { toInstant } from '@detention/core';
import { and, eq, not } from 'drizzle-orm';
import { recentSends } from '../db/tables/claims';
import { ApiError } from '../http/errors';
import { isInLastDay, MAIL_LIMITS, senderLimitReason } from '../mail/limits';
import type { AccountWrite } from '../rows/write-account';

/** Refuses at once what could not leave anyway, and bounds what an account can pile up while its mail is held. */
export async function countSend(
  { tx, user }: AccountWrite,
  kind: keyof typeof MAIL_LIMITS,
  nowMs: number,
): Promise<void> {
  const own = and(eq(recentSends.ownerId, user.id), eq(recentSends.kind, kind));
  await tx.delete(recentSends).where(and(own, not(isInLastDay(recentSends.at, nowMs))));
  if ((await tx.$count(recentSends, own)) >= MAIL_LIMITS[kind].from) {
    // Not 429, which a phone retries in silence: the driver must know that the broker was not told.
    throw new ApiError(403, { code: 'daily_limit', message: senderLimitReason(kind) });
  }
  await tx.insert(recentSends).values({ ownerId: user.id, kind, at: toInstant(nowMs) });
}
