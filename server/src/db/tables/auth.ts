import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { ownerColumn, users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumn,
    tokenHash: text().notNull().unique(),
    /** Stays good until `tokenHash` is first used, in case the answer that carried it was lost. */
    previousTokenHash: text().unique(),
    /** How many refreshes `tokenHash` is from the sign-in. */
    generation: integer().notNull().default(0),
    usedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

const codeColumns = {
  ownerId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  guesses: integer().notNull(),
};

export const passwordResets = pgTable('password_resets', codeColumns);
export const emailCodes = pgTable('email_codes', codeColumns);

/** In the database so that every instance counts together. The key is a keyed hash, never an email or address. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
