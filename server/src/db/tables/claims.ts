import type { AdvanceNotice, Claim, ClaimStatus, Delivery, Invoice } from '@detention/core';
import { bigint, boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { stopColumn } from './records';
import { ownerColumn, syncedColumns } from './users';

const mailOutcomeColumns = { failure: text(), undelivered: boolean().notNull().default(false) };

export const advanceNotices = pgTable(
  'advance_notices',
  {
    ...syncedColumns,
    ...stopColumn,
    brokerId: uuid(),
    to: text().notNull(),
    cc: jsonb().$type<string[]>().notNull().default([]),
    refused: jsonb().$type<AdvanceNotice['refused']>().notNull().default([]),
    status: text().$type<Delivery>().notNull(),
    held: text(),
    sentAt: instant(),
    createdAt: instant().notNull(),
    ...mailOutcomeColumns,
  },
  (table) => [index().on(table.ownerId, table.revision), index().on(table.stopId)],
);

export const claims = pgTable(
  'claims',
  {
    ...syncedColumns,
    /** No foreign key: a closed claim outlives its stop. */
    stopId: uuid().notNull(),
    stopType: text().$type<NonNullable<Claim['stopType']>>(),
    stopAt: instant(),
    /** As invoiced, for the scores. These too outlive what they name. */
    brokerId: uuid(),
    facilityId: uuid(),
    amountCents: bigint({ mode: 'number' }).notNull(),
    billableMin: integer().notNull(),
    sentAt: instant(),
    billedAt: instant(),
    to: text().notNull(),
    noticesSent: integer().notNull(),
    nextNoticeAt: instant(),
    status: text().$type<ClaimStatus>().notNull(),
    paidCents: bigint({ mode: 'number' }),
    closedAt: instant(),
    createdAt: instant().notNull(),
    selfSent: boolean().notNull(),
    restored: boolean().notNull().default(false),
    delivery: text().$type<Delivery>().notNull(),
    ...mailOutcomeColumns,
    history: jsonb().$type<Claim['history']>().notNull(),
    /** Empty, like the next two, in a row that release 0.1 wrote last: `withFacts` fills them on reading. */
    invoices: jsonb().$type<Claim['invoices']>().notNull().default([]),
    mails: jsonb().$type<Claim['mails']>().notNull().default([]),
    payments: jsonb().$type<Claim['payments']>().notNull().default([]),
    payBy: instant(),
    approvalVersion: bigint({ mode: 'number' }),
    payee: text(),
    /** `reachedAddresses`, for the scores. */
    reached: text().array().notNull().default([]),
    /** In the future only after the clock was set back. */
    lastMailAt: instant(),
    invoiceNo: text().notNull(),
    fingerprint: text().notNull(),
    loadNo: text().notNull(),
    brokerName: text().notNull(),
    facilityName: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** Roughly, as JSON. A page of the sync takes fewer large claims. */
    sizeBytes: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.ownerId, table.revision),
    unique().on(table.stopId, table.ownerId),
    index().on(table.ownerId, table.brokerId),
    index().on(table.ownerId, table.facilityId),
    index().on(table.lastMailAt),
  ],
);
export type ClaimRow = typeof claims.$inferSelect;

/** Each invoice that this server set out to mail, in the words of that day. Its notices attach it. */
export const sentInvoices = pgTable(
  'sent_invoices',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumn,
    ...stopColumn,
    /** Of its entry in the claim's `invoices`. */
    serial: bigint({ mode: 'number' }).notNull().default(1),
    invoice: jsonb().$type<Invoice>().notNull(),
  },
  (table) => [index().on(table.ownerId), unique().on(table.stopId, table.serial)],
);
export type SentInvoiceRow = typeof sentInvoices.$inferSelect;

/** The last day's sends. Apart from the stops, so that deleting those gives no allowance back. */
export const recentSends = pgTable(
  'recent_sends',
  { ...ownerColumn, kind: text().notNull(), at: instant().notNull() },
  (table) => [index().on(table.ownerId)],
);
