import type {
  Attachment,
  Facility,
  LocationIssue,
  RecordType,
  SkippableKind,
  StampEdit,
  StampKind,
  Stop,
  TargetType,
} from '@detention/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, revisionColumn, versionsColumn } from '../columns';
import { ownerColumn, syncedColumns, users } from './users';

export const facilities = pgTable(
  'facilities',
  {
    id: uuid().primaryKey(),
    /** Null for a preloaded facility, whose revision is then the directory's and not an account's. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    ...revisionColumn,
    name: text().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    state: text().notNull(),
    type: text().$type<Facility['type']>().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    pinApproximate: boolean().notNull().default(false),
    source: text().$type<Facility['source']>().notNull(),
    hidden: boolean().notNull().default(false),
    ...versionsColumn,
  },
  (table) => [
    index().on(table.ownerId, table.revision),
    index('facilities_directory_index')
      .on(table.revision)
      .where(sql`owner_id is null`),
  ],
);

export const pins = pgTable(
  'pins',
  {
    ...syncedColumns,
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    setAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId, table.revision), index().on(table.facilityId, table.ownerId)],
);

const moreTermsColumns = {
  clockEndsAt: text().$type<Stop['clockEndsAt']>().notNull().default('departed'),
  stepMin: integer().notNull().default(1),
  stepRounding: text().$type<Stop['stepRounding']>().notNull().default('up'),
  capCents: integer(),
  layoverAfterMin: integer(),
  layoverCents: integer(),
  noticeLeadMin: integer(),
  submitWithinHours: integer(),
};

export const brokers = pgTable(
  'brokers',
  {
    ...syncedColumns,
    name: text().notNull(),
    email: text().notNull(),
    moreEmails: text(),
    noticeEmail: text(),
    mcNumber: text(),
    freeMin: integer(),
    rateCents: integer(),
    ...moreTermsColumns,
    hidden: boolean().notNull().default(false),
    ...versionsColumn,
  },
  (table) => [index().on(table.ownerId, table.revision)],
);

export const stops = pgTable(
  'stops',
  {
    ...syncedColumns,
    facilityId: uuid().references(() => facilities.id),
    brokerId: uuid().references(() => brokers.id),
    type: text().$type<Stop['type']>().notNull(),
    appointmentAt: instant(),
    appointmentUntil: instant(),
    site: jsonb().$type<Stop['site']>(),
    loadNo: text().notNull(),
    rateConNo: text().notNull(),
    freeMin: integer().notNull(),
    rateCents: integer().notNull(),
    ...moreTermsColumns,
    agreedCents: integer(),
    agreedReason: text(),
    truckNo: text(),
    trailerNo: text(),
    invoiceNote: text(),
    bolInAt: instant(),
    bolOutAt: instant(),
    toldBrokerAt: instant(),
    notBilling: boolean().notNull().default(false),
    state: text().$type<Stop['state']>().notNull(),
    cancelledWith: jsonb().$type<string[]>(),
    createdAt: instant().notNull(),
    termsConfirmed: boolean().notNull(),
    skipped: jsonb().$type<SkippableKind[]>().notNull(),
    phoneTimeZone: text(),
    ...versionsColumn,
  },
  (table) => [
    index().on(table.ownerId, table.revision),
    index().on(table.facilityId, table.ownerId),
    index().on(table.brokerId, table.ownerId),
  ],
);

/** Rows with this column go when the stop is deleted. */
export const stopColumn = {
  stopId: uuid()
    .notNull()
    .references(() => stops.id, { onDelete: 'cascade' }),
};

export const stamps = pgTable(
  'stamps',
  {
    ...syncedColumns,
    ...stopColumn,
    kind: text().$type<StampKind>().notNull(),
    at: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    distanceFromPinM: doublePrecision(),
    confirmedFar: boolean().notNull(),
    locationIssue: text().$type<LocationIssue>(),
    enteredLater: boolean().notNull(),
    originalAt: instant(),
    edits: jsonb().$type<StampEdit[]>().notNull(),
    clockOffsetMs: bigint({ mode: 'number' }),
    backwardsClockAt: instant(),
    deviceId: uuid(),
    crossingConfirmedAt: instant(),
    setAside: boolean().notNull(),
    removedAt: instant(),
    ...versionsColumn,
  },
  (table) => [index().on(table.ownerId, table.revision), index().on(table.stopId)],
);

export const attachments = pgTable(
  'attachments',
  {
    ...syncedColumns,
    ...stopColumn,
    kind: text().$type<Attachment['kind']>().notNull(),
    mime: text().$type<Attachment['mime']>().notNull(),
    linkToken: text().notNull().unique(),
    storageKey: text().notNull(),
    sizeBytes: integer().notNull(),
    /** False for a file of the first release, which kept a picture's EXIF. */
    isStripped: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId, table.revision), index().on(table.stopId)],
);

export const ratings = pgTable(
  'ratings',
  {
    ...syncedColumns,
    ...stopColumn,
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    stars: integer().notNull(),
    comment: text(),
    ...versionsColumn,
  },
  (table) => [
    index().on(table.ownerId, table.revision),
    unique().on(table.stopId, table.targetType),
    index().on(table.targetId),
  ],
);

/** Keyed by owner too, so that one account's deletion can't block another's id. */
export const tombstones = pgTable(
  'tombstones',
  {
    ...ownerColumn,
    type: text().$type<RecordType>().notNull(),
    id: uuid().notNull(),
    /** For a stop, the `workIn` it that the deletion covered. */
    seen: jsonb().$type<string[]>(),
    ...revisionColumn,
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.type] }),
    index().on(table.ownerId, table.revision),
  ],
);
