import { DAY_MS, toInstant } from '@detention/core';
import { and, eq, lte } from 'drizzle-orm';
import { recentSends } from '../db/tables/claims';
import { ApiError } from '../http/errors';
import type { AccountWrite } from '../rows/write-account';

/** In any 24 hours, for one account. Automatic follow-ups are not counted. */
export const DAILY_LIMITS = {
  advanceNotice: { most: 10, noun: 'advance notices' },
  invoice: { most: 30, noun: 'invoices' },
} as const;

export async function countSend(
  { tx, user }: AccountWrite,
  kind: keyof typeof DAILY_LIMITS,
  nowMs: number,
): Promise<void> {
  const { most, noun } = DAILY_LIMITS[kind];
  const own = and(eq(recentSends.ownerId, user.id), eq(recentSends.kind, kind));
  await tx.delete(recentSends).where(and(own, lte(recentSends.at, toInstant(nowMs - DAY_MS))));
  if ((await tx.$count(recentSends, own)) >= most) {
    // Not 429, which a phone retries in silence: the driver must know that the broker was not told.
    const message = `You can send ${most} ${noun} in 24 hours. Try again later, or use your own email.`;
    throw new ApiError(403, { code: 'daily_limit', message });
  }
  await tx.insert(recentSends).values({ ownerId: user.id, kind, at: toInstant(nowMs) });
}
