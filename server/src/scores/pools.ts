import type { TargetType } from '@detention/core';
import { and, countDistinct, desc, eq, min, ne, sql } from 'drizzle-orm';
import { scoreLinks, scorePools, scoreShares } from '../db/tables/scores';
import type { Db } from '../db/types';
import { tallyPool } from './tally';
import { targetWords } from './targets';

type Placed = Pick<typeof scoreShares.$inferSelect, 'poolId' | 'contactId' | 'targetType'>;

const UNPUBLISHED = { name: null, detail: null, publicTargetId: null, words: null };

/** One driver's share can move others' between pools, so changes to shares take turns until their commit. */
export async function lockPools(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('score pools'))`);
}

/** Puts the contact's shares that have no MC number in their pool. Returns the pools that this changed. */
async function relink(tx: Db, contactId: string): Promise<string[]> {
  const atContact = eq(scoreShares.contactId, contactId);
  const [mostUsed] = await tx
    .select({ homeId: scoreShares.homeId })
    .from(scoreShares)
    .where(and(atContact, eq(scoreShares.isPublic, true), ne(scoreShares.homeId, contactId)))
    .groupBy(scoreShares.homeId)
    .orderBy(desc(countDistinct(scoreShares.ownerId)), min(scoreShares.seniority))
    .limit(1);
  const poolId = mostUsed?.homeId ?? contactId;
  const [former] = await tx.delete(scoreLinks).where(eq(scoreLinks.contactId, contactId)).returning();
  if (poolId !== contactId) await tx.insert(scoreLinks).values({ contactId, poolId });
  const moved = await tx
    .update(scoreShares)
    .set({ poolId })
    .where(and(atContact, eq(scoreShares.homeId, contactId), ne(scoreShares.poolId, poolId)))
    .returning({ poolId: scoreShares.poolId });
  return moved.length > 0 ? [poolId, former?.poolId ?? contactId] : [];
}

async function retally(tx: Db, id: string, targetType: TargetType): Promise<void> {
  const tally = await tallyPool(tx, id);
  if (!tally) {
    await tx.delete(scorePools).where(eq(scorePools.id, id));
    return;
  }
  const { totals, label } = tally;
  const pool = { ...totals, ...(label ? { ...label, words: targetWords(label) } : UNPUBLISHED) };
  await tx
    .insert(scorePools)
    .values({ id, targetType, ...pool })
    .onConflictDoUpdate({ target: scorePools.id, set: pool });
}

/** Call under `lockPools`, with the shares that were removed and added. */
export async function settlePools(tx: Db, shares: Placed[]): Promise<void> {
  const pools = new Map(shares.map(({ poolId, targetType }) => [poolId, targetType]));
  for (const contactId of new Set(shares.map((share) => share.contactId))) {
    if (contactId) for (const poolId of await relink(tx, contactId)) pools.set(poolId, 'broker');
  }
  for (const [id, targetType] of pools) await retally(tx, id, targetType);
}
