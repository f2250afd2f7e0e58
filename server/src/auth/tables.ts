import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../account/tables';
import { instant } from '../db/columns';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumn,
    tokenHash: text().notNull().unique(),
    /** Stays good until `tokenHash` is first used, in case the answer that carried it was lost. */
    previousTokenHash: text().unique(),
    usedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumn,
    codeHash: text().notNull(),
    createdAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [index().on(table.ownerId)],
);
