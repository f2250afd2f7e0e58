import type { TargetType } from '@detention/core';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from './users';

const totalColumns = {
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
    /** The pool by the driver's own record, and the one that it is counted in; see `scoreLinks`. */
    homeId: uuid().notNull(),
    poolId: uuid().notNull(),
    /** The pool that the broker's address alone would give. */
    contactId: uuid(),
    isCompanyContact: boolean().notNull(),
    /** False while the account has not confirmed its address: the share then counts only in its own eyes. */
    isPublic: boolean().notNull(),
    /** Breaks a tie between names, or between MC numbers. */
    seniority: bigserial({ mode: 'number' }),
    name: text().notNull(),
    detail: text(),
    /** `targetId` again where every driver knows it, as with a preloaded facility. */
    publicTargetId: uuid(),
    starSum: integer().notNull(),
    ...totalColumns,
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.targetId, table.targetType] }),
    index().on(table.poolId),
    index().on(table.contactId),
  ],
);

/** A broker with no MC number joins the pool of the number that most drivers give for the same contact. */
export const scoreLinks = pgTable('score_links', { contactId: uuid().primaryKey(), poolId: uuid().notNull() });

/** A pool's words exactly as they were folded, with no parser of PostgreSQL's in between. */
export const POOL_LEXEMES = sql`array_to_tsvector(array_remove(string_to_array(words, ' '), ''))`;

/** The tally of the public shares, kept as they change so that reading a score counts nothing. */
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
    voiceSum: doublePrecision().notNull(),
    raterCount: integer().notNull(),
    ...totalColumns,
  },
  (table) => [
    index().on(table.words, table.id),
    index().on(table.targetType, table.words, table.id),
    index('score_pools_search_index').using('gin', POOL_LEXEMES),
  ],
);
