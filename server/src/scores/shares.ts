import { and, count, eq, sum } from 'drizzle-orm';
import { claims } from '../db/tables/claims';
import { brokers, ratings, stops } from '../db/tables/records';
import type { scoreShares } from '../db/tables/scores';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { mailboxOf } from '../mail/mailbox';
import { contactOf, type Target } from './targets';

export type Share = Omit<typeof scoreShares.$inferSelect, 'poolId' | 'seniority'>;

async function countStars(
  tx: Db,
  ownerId: string,
  { targetType, targetId }: Target,
): Promise<Pick<Share, 'starSum' | 'ratingCount'>> {
  // A rating lapses when its stop is moved to another broker or facility.
  const [rated] = await tx
    .select({ starSum: sum(ratings.stars).mapWith(Number), ratingCount: count() })
    .from(stops)
    .innerJoin(
      ratings,
      and(eq(ratings.stopId, stops.id), eq(ratings.targetType, targetType), eq(ratings.targetId, targetId)),
    )
    .where(and(eq(stops.ownerId, ownerId), eq(stops[`${targetType}Id`], targetId), eq(stops.state, 'departed')));
  return { starSum: rated?.starSum ?? 0, ratingCount: rated?.ratingCount ?? 0 };
}

/** Only claims whose mail reached the stop's broker, at an address that is not the driver's own. */
async function countClaims(
  tx: Db,
  user: UserRow,
  { targetType, targetId }: Target,
): Promise<Pick<Share, 'claimsSent' | 'claimsPaid'>> {
  const groups = await tx
    .select({ reached: claims.reached, email: brokers.email, status: claims.status, size: count() })
    .from(claims)
    .innerJoin(brokers, eq(brokers.id, claims.brokerId))
    .where(and(eq(claims.ownerId, user.id), eq(claims[`${targetType}Id`], targetId)))
    .groupBy(claims.reached, brokers.email, claims.status);
  const own = [user.email, user.replyEmail].map(mailboxOf);
  const totals = { claimsSent: 0, claimsPaid: 0 };
  for (const { reached, email, status, size } of groups) {
    const { contactId } = contactOf(email);
    if (!reached.some((address) => !own.includes(mailboxOf(address)) && contactOf(address).contactId === contactId))
      continue;
    totals.claimsSent += size;
    if (status === 'paid') totals.claimsPaid += size;
  }
  return totals;
}

/** Null when the driver has nothing to add. */
export async function countShare(tx: Db, user: UserRow, target: Target): Promise<Share | null> {
  const totals = { ...(await countStars(tx, user.id, target)), ...(await countClaims(tx, user, target)) };
  if (totals.ratingCount === 0 && totals.claimsSent === 0) return null;
  const isPublic = user.emailStatus === 'confirmed' || user.emailStatus === 'unasked';
  return { ...target, ...totals, ownerId: user.id, isPublic };
}
