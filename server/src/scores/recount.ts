import type { ScoreTotals } from '@detention/core';
import { and, count, eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import { claims } from '../db/tables/claims';
import { ratings, stops } from '../db/tables/records';
import { scorePools, scoreShares } from '../db/tables/scores';
import type { Db } from '../db/types';
import { loadTargets, targetWords, type Target } from './targets';

type Share = Target & ScoreTotals;

const TOTALS = ['starSum', 'ratingCount', 'claimsSent', 'claimsPaid'] as const;

async function countShare(tx: Db, ownerId: string, target: Target): Promise<Share> {
  const field = target.targetType === 'broker' ? 'brokerId' : 'facilityId';
  // A rating lapses when its stop is moved to another broker or facility.
  const [rated] = await tx
    .select({ starSum: sum(ratings.stars).mapWith(Number), ratingCount: count() })
    .from(stops)
    .innerJoin(ratings, and(eq(ratings.stopId, stops.id), eq(ratings.targetType, target.targetType)))
    .where(and(eq(stops.ownerId, ownerId), eq(stops[field], target.targetId), eq(ratings.targetId, target.targetId)));
  // Only mail that really left is in the history, so a self-sent or rejected claim is not counted.
  const [claimed] = await tx
    .select({ claimsSent: count(), claimsPaid: count(sql`nullif(${claims.status} = 'paid', false)`) })
    .from(claims)
    .where(and(eq(claims.ownerId, ownerId), eq(claims[field], target.targetId), sql`${claims.history} <> '[]'`));
  return {
    ...target,
    ratingCount: 0,
    claimsSent: 0,
    claimsPaid: 0,
    ...rated,
    ...claimed,
    starSum: rated?.starSum ?? 0,
  };
}

async function adjustPool(tx: Db, { poolId, targetType }: Share, before: Share[], after: Share[]): Promise<void> {
  const total = (shares: Share[], name: keyof ScoreTotals): number =>
    shares.reduce((soFar, share) => soFar + (share.poolId === poolId ? share[name] : 0), 0);
  const change = Object.fromEntries(TOTALS.map((name) => [name, total(after, name) - total(before, name)]));
  const [pool] = await tx
    .insert(scorePools)
    .values({ id: poolId, targetType, ...(change as Record<keyof ScoreTotals, number>) })
    .onConflictDoUpdate({
      target: scorePools.id,
      set: Object.fromEntries(TOTALS.map((name): [string, SQL] => [name, sql`${scorePools[name]} + ${change[name]}`])),
    })
    .returning();
  if (pool?.ratingCount === 0 && pool.claimsSent === 0) {
    await tx.delete(scorePools).where(eq(scorePools.id, poolId));
    return;
  }
  const [naming] = await tx
    .select({ name: scoreShares.name, detail: scoreShares.detail, publicTargetId: scoreShares.publicTargetId })
    .from(scoreShares)
    .where(and(eq(scoreShares.poolId, poolId), sql`${scoreShares.ratingCount} > 0`))
    .orderBy(scoreShares.seniority)
    .limit(1);
  await tx
    .update(scorePools)
    .set(
      naming
        ? { ...naming, words: targetWords(naming) }
        : { name: null, detail: null, publicTargetId: null, words: null },
    )
    .where(eq(scorePools.id, poolId));
}

async function adjustPools(tx: Db, before: Share[], after: Share[]): Promise<void> {
  const onePerPool = new Map([...before, ...after].map((share) => [share.poolId, share]));
  // Every account locks pools in the same order, so two can't deadlock.
  for (const share of [...onePerPool.values()].sort((a, b) => (a.poolId < b.poolId ? -1 : 1))) {
    await adjustPool(tx, share, before, after);
  }
}

/** Call at the end of a transaction that touched these brokers and facilities, or their ratings, claims or stops. */
export async function recountScores(tx: Db, ownerId: string, targetIds: (string | null)[]): Promise<void> {
  const ids = targetIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  const before = await tx
    .delete(scoreShares)
    .where(and(eq(scoreShares.ownerId, ownerId), inArray(scoreShares.targetId, ids)))
    .returning();
  const after: Share[] = [];
  for (const target of await loadTargets(tx, ownerId, { broker: ids, facility: ids })) {
    const share = await countShare(tx, ownerId, target);
    if (share.ratingCount === 0 && share.claimsSent === 0) continue;
    // Only a standing rating keeps its place, so nobody renames a pool by moving an old share into it.
    const kept = before.find(
      (old) => old.targetId === share.targetId && old.poolId === share.poolId && old.ratingCount > 0,
    );
    await tx.insert(scoreShares).values({ ...share, ownerId, seniority: kept?.seniority });
    after.push(share);
  }
  await adjustPools(tx, before, after);
}

/** Call just before the account's rows are deleted. */
export async function withdrawScores(tx: Db, ownerId: string): Promise<void> {
  await adjustPools(tx, await tx.delete(scoreShares).where(eq(scoreShares.ownerId, ownerId)).returning(), []);
}
