import { index, integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { stops } from './records';
import { ownerColumn } from './users';

/** A notice holds only a reference, and is worded from the state of things when it leaves. */
export type MailTopic =
  | { kind: 'plain'; to: string; subject: string; text: string }
  | { kind: 'advanceNotice'; noticeId: string }
  | { kind: 'claimNotice'; invoiceId: string; notice: number };

/** Messages still to be sent. */
export const mails = pgTable(
  'mails',
  {
    /** Also makes the Message-ID. */
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumn,
    stopId: uuid().references(() => stops.id, { onDelete: 'cascade' }),
    topic: jsonb().$type<MailTopic>().notNull(),
    /** A worker that takes the message moves this ahead, which is its lease. */
    dueAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [index().on(table.ownerId), index().on(table.stopId), index().on(table.dueAt)],
);
export type MailRow = typeof mails.$inferSelect;
