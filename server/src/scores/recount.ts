import { and, eq, inArray } from 'drizzle-orm';
import { claims } from '../db/tables/claims';
import { ratings } from '../db/tables/records';
import { scoreShares } from '../db/tables/scores';
import { users } from '../db/tables/users';
import type { Db } from '../db/types';
import { lockPools, settlePools } from './pools';
import { countShare, type Share } from './shares';
import { loadTargets } from './targets';

const isStoredAs = (share: Share, stored: Share): boolean =>
  (Object.keys(share) as (keyof Share)[]).every((field) => share[field] === stored[field]);

/** Call at the end of a transaction that touched these brokers and facilities, or their ratings, claims or stops. */
export async function recountScores(tx: Db, ownerId: string, targetIds: (string | null)[]): Promise<void> {
  const ids = [...new Set(targetIds)].filter((id) => id !== null);
  if (ids.length === 0) return;
  const [user] = await tx.select().from(users).where(eq(users.id, ownerId));
  if (!user) return;
  const shares: Share[] = [];
  for (const target of await loadTargets(tx, ownerId, { broker: ids, facility: ids })) {
    const share = await countShare(tx, user, target);
    if (share) shares.push(share);
  }
  const own = and(eq(scoreShares.ownerId, ownerId), inArray(scoreShares.targetId, ids));
  const stored = await tx.select().from(scoreShares).where(own);
  if (stored.length === shares.length && shares.every((share) => stored.some((old) => isStoredAs(share, old)))) return;

  await lockPools(tx);
  const before = await tx.delete(scoreShares).where(own).returning();
  const after = shares.map((share) => {
    // Only a standing rating keeps its place, so nobody wins a tie by moving an old share into a pool.
    const kept = before.find(
      (old) => old.targetId === share.targetId && old.homeId === share.homeId && old.ratingCount > 0,
    );
    return { ...share, poolId: share.homeId, seniority: kept?.seniority };
  });
  for (const share of after) await tx.insert(scoreShares).values(share);
  await settlePools(tx, [...before, ...after]);
}

/** For a stop that has become departed, or is departed no longer. */
export async function recountRatingsOf(tx: Db, ownerId: string, stopId: string): Promise<void> {
  const rated = await tx.select({ id: ratings.targetId }).from(ratings).where(eq(ratings.stopId, stopId));
  await recountScores(
    tx,
    ownerId,
    rated.map(({ id }) => id),
  );
}

/** A broker's address also decides whether its claims count for their facilities. */
export async function recountBroker(tx: Db, ownerId: string, brokerId: string): Promise<void> {
  const claimed = await tx
    .selectDistinct({ id: claims.facilityId })
    .from(claims)
    .where(and(eq(claims.ownerId, ownerId), eq(claims.brokerId, brokerId)));
  await recountScores(tx, ownerId, [brokerId, ...claimed.map(({ id }) => id)]);
}

export async function recountAccount(tx: Db, ownerId: string): Promise<void> {
  const rated = await tx.selectDistinct({ id: ratings.targetId }).from(ratings).where(eq(ratings.ownerId, ownerId));
  const claimed = await tx
    .selectDistinct({ brokerId: claims.brokerId, facilityId: claims.facilityId })
    .from(claims)
    .where(eq(claims.ownerId, ownerId));
  await recountScores(tx, ownerId, [...rated, ...claimed].flatMap(Object.values));
}

/** Call just before the account's rows are deleted. */
export async function withdrawScores(tx: Db, ownerId: string): Promise<void> {
  await lockPools(tx);
  await settlePools(tx, await tx.delete(scoreShares).where(eq(scoreShares.ownerId, ownerId)).returning());
}
