import type { TargetType } from '@detention/core';
import { sql } from 'drizzle-orm';
import { bigserial, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from './users';

const totalColumns = {
  starSum: integer().notNull(),
  ratingCount: integer().notNull(),
  claimsSent: integer().notNull(),
  claimsPaid: integer().notNull(),
};

/** What one account adds to a pool through one of its brokers or facilities. */
export const scoreShares = pgTable(
  'score_shares',
  {
    ...ownerColumn,
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    poolId: uuid().notNull(),
    /** The oldest share that has a rating names the pool. */
    seniority: bigserial({ mode: 'number' }),
    name: text().notNull(),
    detail: text(),
    /** `targetId` again where every driver knows it, as with a preloaded facility. */
    publicTargetId: uuid(),
    ...totalColumns,
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.targetId, table.targetType] }),
    index()
      .on(table.poolId, table.seniority)
      .where(sql`rating_count > 0`),
  ],
);

/** A pool's words exactly as they were folded, with no parser of PostgreSQL's in between. */
export const POOL_LEXEMES = sql`array_to_tsvector(array_remove(string_to_array(words, ' '), ''))`;

/** The sums of the shares, kept as they change so that reading a score counts nothing. */
export const scorePools = pgTable(
  'score_pools',
  {
    /** A hash of the pool's key. Never shown, since it would confirm a guessed email address. */
    id: uuid().primaryKey(),
    opaqueId: uuid().notNull().defaultRandom(),
    targetType: text().$type<TargetType>().notNull(),
    /** These four are null until a rating publishes the pool. */
    name: text(),
    detail: text(),
    publicTargetId: uuid(),
    words: text(),
    ...totalColumns,
  },
  (table) => [
    index().on(table.words, table.id),
    index().on(table.targetType, table.words, table.id),
    index('score_pools_search_index').using('gin', POOL_LEXEMES),
  ],
);
