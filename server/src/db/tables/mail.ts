import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { stops } from './records';
import { ownerColumn } from './users';

/** A notice holds only a reference, and is worded from the state of things when it leaves. */
export type MailTopic =
  | { kind: 'plain'; to: string; subject: string; text: string; expiresAt?: string }
  | { kind: 'advanceNotice'; noticeId: string }
  | { kind: 'claimNotice'; invoiceId: string; notice: number; attempt?: number }
  | { kind: 'claimWithdrawal'; claimId: string; serial: number; attempt: number };

/** Codes leave first, then advance notices, then the mail of claims. */
export const MAIL_RANK = sql<number>`(case topic ->> 'kind' when 'plain' then 0 when 'advanceNotice' then 1 else 2 end)`;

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
    /** Waits for its account to confirm its address. */
    isHeld: boolean().notNull().default(false),
    /** Known only to those who got the message. A delivery report has to quote it. */
    token: uuid().notNull().defaultRandom().unique(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.stopId),
    index('mails_next_index').on(MAIL_RANK, table.dueAt),
  ],
);
export type MailRow = typeof mails.$inferSelect;

/** Mail that the relay has taken, for as long as it may still come back. */
export const handedMails = pgTable(
  'handed_mails',
  {
    token: uuid().primaryKey(),
    ...ownerColumn,
    topic: jsonb().$type<MailTopic>().notNull(),
    /** Those that it has not come back from. */
    recipients: text().array().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.at)],
);

/** The last day's mail by sender and by recipient. The key is a hash, and no row names an account. */
export const mailCounts = pgTable(
  'mail_counts',
  { key: text().notNull(), token: uuid().notNull(), at: instant().notNull() },
  (table) => [primaryKey({ columns: [table.key, table.token] })],
);
