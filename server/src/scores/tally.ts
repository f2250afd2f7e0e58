import { nameKey, type ScoreTotals } from '@detention/core';
import { and, countDistinct, eq, gt, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { scoreShares } from '../db/tables/scores';
import type { Db } from '../db/types';
import type { Share } from './shares';

/* The database groups the shares, so that a broker with thousands of raters costs the server's thread a few rows. */

export type Label = Pick<Share, 'name' | 'detail' | 'publicTargetId'>;
type Raters = Label & Pick<ScoreTotals, 'voiceSum' | 'raterCount' | 'ratingCount'>;

const total = (value: SQLWrapper): SQL<number> => sql`sum(${value})`.mapWith(Number);

const sumOf = <Field extends string>(rows: Record<Field, number>[], field: Field): number =>
  rows.reduce((sum, row) => sum + row[field], 0);

/** By the label that they use, earliest first. Each driver is one voice: the mean of their own ratings. */
function ratersOf(db: Db, shares: SQL | undefined): Promise<Raters[]> {
  const { ownerId, name, detail, publicTargetId, starSum, ratingCount, seniority } = scoreShares;
  const drivers = db
    .select({
      name: sql<string>`min(${name} collate "C")`.as('name'),
      detail: sql<string | null>`min(${detail} collate "C")`.as('detail'),
      publicTargetId: sql<string | null>`min(${publicTargetId}::text)`.as('public_target_id'),
      voice: sql`sum(${starSum})::float8 / sum(${ratingCount})`.as('voice'),
      ratings: total(ratingCount).as('ratings'),
      seniority: min(seniority).as('seniority'),
    })
    .from(scoreShares)
    .where(and(shares, gt(ratingCount, 0)))
    .groupBy(ownerId)
    .as('drivers');
  return db
    .select({
      name: drivers.name,
      detail: drivers.detail,
      publicTargetId: drivers.publicTargetId,
      voiceSum: total(drivers.voice),
      raterCount: sql`count(*)`.mapWith(Number),
      ratingCount: total(drivers.ratings),
    })
    .from(drivers)
    .groupBy(({ name, detail, publicTargetId }) => [name, detail, publicTargetId])
    .orderBy(min(drivers.seniority));
}

/** The raters who share the most used key. A tie goes to the earliest. */
function mostUsed(raters: Raters[], keyOf: (label: Label) => string): Raters[] {
  const groups = new Map<string, Raters[]>();
  for (const some of raters) groups.set(keyOf(some), [...(groups.get(keyOf(some)) ?? []), some]);
  return [...groups.values()].sort((a, b) => sumOf(b, 'raterCount') - sumOf(a, 'raterCount'))[0] ?? [];
}

function labelOf(raters: Raters[]): Label | undefined {
  const spellings = mostUsed(raters, ({ name }) => nameKey(name));
  const [naming] = mostUsed(spellings, ({ name }) => name);
  return (
    naming && {
      name: naming.name,
      detail: naming.detail ?? raters.find(({ detail }) => detail)?.detail ?? null,
      publicTargetId: raters.find(({ publicTargetId }) => publicTargetId)?.publicTargetId ?? null,
    }
  );
}

/**
 * Anyone can put a broker's MC number beside an address of their own, so claims count only at the best-known
 * contacts: those that two drivers use, or failing these a company's, or failing these any.
 */
async function claimsOf(db: Db, shares: SQL | undefined): Promise<Pick<ScoreTotals, 'claimsSent' | 'claimsPaid'>[]> {
  const { ownerId, contactId, isCompanyContact, claimsSent, claimsPaid } = scoreShares;
  const contacts = await db
    .select({
      standing: sql<number>`case when ${countDistinct(ownerId)} > 1 then 2 else bool_or(${isCompanyContact})::int end`,
      claimsSent: total(claimsSent),
      claimsPaid: total(claimsPaid),
    })
    .from(scoreShares)
    .where(shares)
    .groupBy(contactId);
  const best = contacts.reduce((most, { standing }) => Math.max(most, standing), 0);
  return contacts.filter(({ standing }) => standing === best);
}

/** Null for a pool with no public share. It has a label only once it has a rating. */
export async function tallyPool(db: Db, poolId: string): Promise<{ totals: ScoreTotals; label?: Label } | null> {
  const shares = and(eq(scoreShares.poolId, poolId), eq(scoreShares.isPublic, true));
  const claimed = await claimsOf(db, shares);
  if (claimed.length === 0) return null;
  const raters = await ratersOf(db, shares);
  const totals = {
    voiceSum: sumOf(raters, 'voiceSum'),
    raterCount: sumOf(raters, 'raterCount'),
    ratingCount: sumOf(raters, 'ratingCount'),
    claimsSent: sumOf(claimed, 'claimsSent'),
    claimsPaid: sumOf(claimed, 'claimsPaid'),
  };
  return { totals, label: labelOf(raters) };
}

/** A pool's totals with one more driver's shares, which it does not hold. */
export function withOwnShares(pool: ScoreTotals | undefined, own: Share[]): ScoreTotals {
  const ratingCount = sumOf(own, 'ratingCount');
  return {
    voiceSum: (pool?.voiceSum ?? 0) + (ratingCount && sumOf(own, 'starSum') / ratingCount),
    raterCount: (pool?.raterCount ?? 0) + Math.sign(ratingCount),
    ratingCount: (pool?.ratingCount ?? 0) + ratingCount,
    claimsSent: (pool?.claimsSent ?? 0) + sumOf(own, 'claimsSent'),
    claimsPaid: (pool?.claimsPaid ?? 0) + sumOf(own, 'claimsPaid'),
  };
}
