import type { Versions } from '@detention/core';
import { bigint, customType, jsonb } from 'drizzle-orm/pg-core';

/** A timestamptz that reads and writes as the models' ISO text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The account's revision when the row last changed; see `writeAccount`. */
export const revisionColumn = { revision: bigint({ mode: 'number' }).notNull() };

export const versionsColumn = { versions: jsonb().$type<Versions>().notNull().default({}) };
