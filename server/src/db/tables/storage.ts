import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Storage has no transactions, so a removal is noted here with the commit and carried out after it. */
export const fileRemovals = pgTable('file_removals', { key: text().primaryKey(), dueAt: instant().notNull() });
