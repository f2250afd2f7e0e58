import type { UploadStart } from '@detention/core';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { stopColumn } from './records';
import { ownerColumn } from './users';

/** A file of which some pieces have come. They lie in storage, so any instance can take the next. */
export const partialUploads = pgTable(
  'partial_uploads',
  {
    id: uuid().notNull(),
    ...ownerColumn,
    ...stopColumn,
    file: jsonb().$type<UploadStart>().notNull(),
    folder: text().notNull(),
    /** The offset at which each piece ends, in order. */
    pieceEnds: jsonb().$type<number[]>().notNull().default([]),
    movedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] }), index().on(table.stopId)],
);

/** What an account has uploaded in the 24 hours that end at `endsAt`. Deleting files gives nothing back. */
export const uploadDays = pgTable(
  'upload_days',
  { ...ownerColumn, bytes: bigint({ mode: 'number' }).notNull(), endsAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);
