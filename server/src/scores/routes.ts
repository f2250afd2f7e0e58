import {
  canUse,
  queryWords,
  scoreFigures,
  scoresPageSchema,
  scoresQuerySchema,
  type Score,
  type ScoresPage,
  type ScoresQuery,
  type TargetType,
} from '@detention/core';
import { and, eq, inArray, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { stops } from '../db/tables/records';
import { POOL_LEXEMES, scoreLinks, scorePools, scoreShares } from '../db/tables/scores';
import type { Db } from '../db/types';
import { notFound } from '../http/errors';
import type { App } from '../http/types';
import { requireFeature } from '../rows/require-feature';
import type { Share } from './shares';
import { withOwnShares } from './tally';
import { loadTargets, targetWords, type Target } from './targets';

const PAGE_SIZE = 50;

function perType<Ids>(
  only: TargetType | undefined,
  idsOf: (type: TargetType) => Ids,
): Partial<Record<TargetType, Ids>> {
  return only ? { [only]: idsOf(only) } : { broker: idsOf('broker'), facility: idsOf('facility') };
}

/** The brokers and facilities at which the driver has a departed stop. */
function ownTargets(db: Db, ownerId: string, { targetType, targetId }: ScoresQuery): Promise<Target[]> {
  const departedAt = (type: TargetType): SQLWrapper => {
    const id = type === 'broker' ? stops.brokerId : stops.facilityId;
    return db
      .select({ id })
      .from(stops)
      .where(and(eq(stops.ownerId, ownerId), eq(stops.state, 'departed'), targetId ? eq(id, targetId) : undefined));
  };
  return loadTargets(db, ownerId, perType(targetType, departedAt));
}

/** Finds each target's pool. A broker's MC number may be one that no rating or claim has brought yet. */
async function place<Item extends Target>(db: Db, targets: Item[]): Promise<(Item & { poolId: string })[]> {
  const homeIds = targets.map(({ homeId }) => homeId);
  const links = await db.select().from(scoreLinks).where(inArray(scoreLinks.contactId, homeIds));
  const pools = await db.select({ id: scorePools.id }).from(scorePools).where(inArray(scorePools.id, homeIds));
  const known = new Map([
    ...pools.map(({ id }) => [id, id] as const),
    ...links.map((link) => [link.contactId, link.poolId] as const),
  ]);
  return targets.map((target) => ({
    ...target,
    poolId: known.get(target.homeId) ?? target.contactId ?? target.homeId,
  }));
}

/** What the driver adds to each pool in their own eyes only, until they confirm their address. */
async function privateShares(db: Db, ownerId: string): Promise<(poolId: string) => Share[]> {
  const shares = await db
    .select()
    .from(scoreShares)
    .where(and(eq(scoreShares.ownerId, ownerId), eq(scoreShares.isPublic, false)));
  const placed = await place(db, shares);
  return (poolId) => placed.filter((share) => share.poolId === poolId);
}

/** Under the names that the driver knows them by. */
async function scoresOf(
  db: Db,
  ownerId: string,
  targets: Target[],
  { q = '', offset = 0 }: ScoresQuery,
): Promise<ScoresPage> {
  const needles = queryWords(q).map((word) => ` ${word}`);
  const matches = targets
    .map((target) => ({ ...target, words: targetWords(target) }))
    .filter(({ words }) => needles.every((needle) => words.includes(needle)))
    .sort((a, b) => (a.words + a.targetId < b.words + b.targetId ? -1 : 1));
  const page = await place(db, matches.slice(offset, offset + PAGE_SIZE));
  const privateTo = await privateShares(db, ownerId);
  const poolIds = page.map(({ poolId }) => poolId);
  const pools = await db.select().from(scorePools).where(inArray(scorePools.id, poolIds));
  const scores = page.map(({ targetType, targetId, name, detail, poolId }): Score => {
    const totals = withOwnShares(
      pools.find(({ id }) => id === poolId),
      privateTo(poolId),
    );
    return { targetType, targetId, name, detail, ...scoreFigures(totals) };
  });
  return { scores, more: matches.length > offset + PAGE_SIZE };
}

async function publishedScores(
  db: Db,
  ownerId: string,
  own: Target[],
  { targetType, q = '', offset = 0 }: ScoresQuery,
): Promise<ScoresPage> {
  // A query word is only letters and digits, so it holds no operator.
  const wordsMatch = queryWords(q).map((word) => sql`${POOL_LEXEMES} @@ ${`${word}:*`}::tsquery`);
  const pools = await db
    .select()
    .from(scorePools)
    .where(and(isNotNull(scorePools.words), targetType && eq(scorePools.targetType, targetType), ...wordsMatch))
    // For a search, the expression keeps the planner off the ordered index, where it would test every pool.
    .orderBy(wordsMatch.length > 0 ? sql`${scorePools.words} || ''` : scorePools.words, scorePools.id)
    .offset(offset)
    .limit(PAGE_SIZE + 1);
  const ownIds = new Map((await place(db, own)).map(({ poolId, targetId }) => [poolId, targetId]));
  const privateTo = await privateShares(db, ownerId);
  const scores = pools.slice(0, PAGE_SIZE).map((pool): Score => ({
    targetType: pool.targetType,
    targetId: ownIds.get(pool.id) ?? pool.publicTargetId ?? pool.opaqueId,
    name: pool.name ?? '',
    detail: pool.detail,
    ...scoreFigures(withOwnShares(pool, privateTo(pool.id))),
  }));
  return { scores, more: pools.length > PAGE_SIZE };
}

export function registerScoreRoutes(app: App, context: Context): void {
  const { db, clock } = context;
  app.get(
    '/scores',
    {
      schema: {
        summary: 'Broker Pay Scores and Dock Scores: your own, or with Pro all that are rated',
        querystring: scoresQuerySchema,
        response: { 200: scoresPageSchema },
      },
    },
    async ({ user, query }) => {
      const { targetId, targetType, scope = canUse('allScores', user, clock()) ? 'all' : 'own' } = query;
      if (scope === 'all') requireFeature(context, user, 'allScores');
      const own = await ownTargets(db, user.id, query);
      if (!targetId)
        return scope === 'all' ? publishedScores(db, user.id, own, query) : scoresOf(db, user.id, own, query);
      if (own.length > 0) return scoresOf(db, user.id, own, query);

      requireFeature(context, user, 'allScores');
      const named = await loadTargets(
        db,
        user.id,
        perType(targetType, () => [targetId]),
      );
      if (named.length === 0) throw notFound(targetType ?? 'broker or facility', 'targetId');
      return scoresOf(db, user.id, named, query);
    },
  );
}
