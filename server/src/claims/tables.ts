import type { Claim, ClaimStatus, Delivery } from '@detention/core';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../account/tables';
import { instant } from '../db/columns';
import { stopColumn } from '../records/tables';

const mailOutcomeColumns = { failure: text(), undelivered: boolean().notNull().default(false) };

export const advanceNotices = pgTable(
  'advance_notices',
  {
    ...syncedColumns,
    ...stopColumn,
    to: text().notNull(),
    status: text().$type<Delivery>().notNull(),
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
    stopId: uuid().notNull().unique(),
    amountCents: bigint({ mode: 'number' }).notNull(),
    billableMin: integer().notNull(),
    sentAt: instant(),
    billedAt: instant(),
    to: text().notNull(),
    noticesSent: integer().notNull(),
    nextNoticeAt: instant(),
    status: text().$type<ClaimStatus>().notNull(),
    paidCents: integer(),
    closedAt: instant(),
    createdAt: instant().notNull(),
    selfSent: boolean().notNull(),
    delivery: text().$type<Delivery>().notNull(),
    ...mailOutcomeColumns,
    history: jsonb().$type<Claim['history']>().notNull(),
    invoiceNo: text().notNull(),
    fingerprint: text().notNull(),
    loadNo: text().notNull(),
    brokerName: text().notNull(),
    facilityName: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.ownerId, table.revision)],
);
