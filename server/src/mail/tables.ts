import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../account/tables';
import { instant } from '../db/columns';

export const mails = pgTable(
  'mails',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumn,
    to: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.dueAt)],
);
