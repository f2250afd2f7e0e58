import { mostUsed, namingShare, tallyShares } from '@detention/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { scoreLinks, scorePools, scoreShares } from '../db/tables/scores';
import type { Db } from '../db/types';
import { targetWords } from './targets';

type Placed = Pick<typeof scoreShares.$inferSelect, 'poolId' | 'contactId'>;

const isPublic = eq(scoreShares.isPublic, true);
const UNPUBLISHED = { name: null, detail: null, publicTargetId: null, words: null };

/** One driver's share can move others' between pools, so changes to shares take turns until their commit. */
export async function lockPools(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('score pools'))`);
}

/** Puts the contact's shares that have no MC number in their pool. Returns the pools that this changed. */
async function relink(tx: Db, contactId: string): Promise<string[]> {
  const atContact = eq(scoreShares.contactId, contactId);
  const numbered = await tx
    .select({ ownerId: scoreShares.ownerId, homeId: scoreShares.homeId })
    .from(scoreShares)
    .where(and(atContact, isPublic, ne(scoreShares.homeId, contactId)))
    .orderBy(scoreShares.seniority);
  const poolId = mostUsed(numbered, ({ homeId }) => homeId).at(0)?.homeId ?? contactId;
  const [former] = await tx.delete(scoreLinks).where(eq(scoreLinks.contactId, contactId)).returning();
  if (poolId !== contactId) await tx.insert(scoreLinks).values({ contactId, poolId });
  const moved = await tx
    .update(scoreShares)
    .set({ poolId })
    .where(and(atContact, eq(scoreShares.homeId, contactId), ne(scoreShares.poolId, poolId)))
    .returning({ poolId: scoreShares.poolId });
  return moved.length > 0 ? [poolId, former?.poolId ?? contactId] : [];
}

async function retally(tx: Db, id: string): Promise<void> {
  const shares = await tx
    .select()
    .from(scoreShares)
    .where(and(eq(scoreShares.poolId, id), isPublic))
    .orderBy(scoreShares.seniority);
  const targetType = shares[0]?.targetType;
  if (!targetType) {
    await tx.delete(scorePools).where(eq(scorePools.id, id));
    return;
  }
  // Only a rating publishes anything.
  const rated = shares.filter(({ ratingCount }) => ratingCount > 0);
  const naming = namingShare(shares);
  const label = naming && {
    name: naming.name,
    detail: naming.detail ?? rated.find(({ detail }) => detail)?.detail ?? null,
    publicTargetId: rated.find(({ publicTargetId }) => publicTargetId)?.publicTargetId ?? null,
  };
  const pool = { ...tallyShares(shares), ...(label ? { ...label, words: targetWords(label) } : UNPUBLISHED) };
  await tx
    .insert(scorePools)
    .values({ id, targetType, ...pool })
    .onConflictDoUpdate({ target: scorePools.id, set: pool });
}

/** Call under `lockPools`, with the shares that were removed and added. */
export async function settlePools(tx: Db, shares: Placed[]): Promise<void> {
  const poolIds = shares.map(({ poolId }) => poolId);
  for (const contactId of new Set(shares.map((share) => share.contactId))) {
    if (contactId) poolIds.push(...(await relink(tx, contactId)));
  }
  for (const id of new Set(poolIds)) await retally(tx, id);
}
