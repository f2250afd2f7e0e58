import type { Subscription, User } from '@detention/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, revisionColumn, versionsColumn } from '../columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    emailStatus: text().$type<User['emailStatus']>().notNull().default('unasked'),
    pendingEmail: text(),
    /** False for an account from before its server mailed codes, which had no way to confirm. */
    wasAskedAtSignUp: boolean().notNull().default(false),
    bouncesRead: boolean().notNull().default(false),
    /** Its share of the scores is out of date. */
    needsRecount: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    name: text().notNull().default(''),
    company: text(),
    mcNumber: text(),
    remitTo: text(),
    phone: text(),
    address: text(),
    truckNo: text(),
    trailerNo: text(),
    leasedOn: boolean().notNull().default(false),
    carrierEmail: text(),
    replyEmail: text().notNull(),
    defaultFreeMin: integer().notNull(),
    defaultRateCents: integer().notNull(),
    autoDetect: boolean().notNull().default(false),
    reminders: boolean().notNull().default(false),
    plan: text().$type<User['plan']>().notNull().default('free'),
    proExpiresAt: instant(),
    firstInvoiceSentAt: instant(),
    subscription: jsonb().$type<Subscription>(),
    createdAt: instant().notNull(),
    /** Counts the account's writing transactions. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    ...versionsColumn,
  },
  (table) => [
    index().on(table.email),
    uniqueIndex('users_email_holder_index')
      .on(table.email)
      .where(sql`email_status <> 'lost'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** Rows with this column go when the account is deleted. */
export const ownerColumn = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** What every synced record has. Its table also needs an index on (ownerId, revision). */
export const syncedColumns = { id: uuid().primaryKey(), ...ownerColumn, ...revisionColumn };
