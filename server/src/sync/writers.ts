import {
  briefWriter,
  RECORD_TYPES,
  recordTypeSchema,
  rowKeys,
  writeRows,
  type RecordLists,
  type RecordOf,
  type RecordType,
  type SyncPage,
  type TypedRecord,
} from '@detention/core';

/* The two shorter ways to write a page of changes. */

const TYPES = recordTypeSchema.options;
const BRIEF = Object.fromEntries(TYPES.map((type) => [type, briefWriter(RECORD_TYPES[type].schema)])) as Record<
  RecordType,
  (record: RecordOf<RecordType>) => object
>;

export function inBrief(page: SyncPage): SyncPage {
  const records = Object.fromEntries(TYPES.map((type) => [type, page.records[type].map(BRIEF[type])]));
  return { ...page, records: records as RecordLists };
}

/** Two lines of JSON. A phone parses the short first one, and hands the second to SQLite as it is. */
export function asRows({ records, ...envelope }: SyncPage): string {
  const ids = Object.fromEntries(TYPES.map((type) => [type, records[type].map(({ id }) => id)]));
  const rows = TYPES.flatMap((type) =>
    records[type].map((record) => [rowKeys({ type, record } as TypedRecord), BRIEF[type](record)] as const),
  );
  return `${JSON.stringify({ ...envelope, ids })}\n${writeRows(rows)}\n`;
}
