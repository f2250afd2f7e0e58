import {
  parentIdOf,
  RECORD_TYPES,
  referencedIds,
  remembering,
  rowKeys,
  userSchema,
  type RecordOf,
  type RecordType,
  type TypedRecord,
  type User,
} from '@detention/core';

export type LocalType = RecordType | 'user';
export type LocalRecordOf<Type extends LocalType> = Type extends RecordType ? RecordOf<Type> : User;

export type Typed = TypedRecord | { type: 'user'; record: User };

/** The id that a record shares with all that belongs with it: its parent's, or else its own. */
export function familyOf(typed: Typed): string {
  return typed.type === 'user' ? typed.record.id : parentIdOf(typed.type, typed.record);
}

export function referencesOf(typed: Typed): string[] {
  return typed.type === 'user' ? [] : referencedIds(typed.type, typed.record);
}

export const ROW_COLUMNS = 'type, id, parent_id, sort_key, active, data';

/** Reads `ROW_COLUMNS` out of `json_each` over `writeRows`. */
export const ROW_FROM_JSON = "key ->> '$[0]', key ->> '$[1]', key ->> '$[2]', key ->> '$[3]', key ->> '$[4]', value";

export function keysOf(typed: Typed): unknown[] {
  return typed.type === 'user' ? [typed.type, typed.record.id, typed.record.id, null, null] : rowKeys(typed);
}

export interface Row {
  type: string;
  data: string;
}

/**
 * The only way that a stored record is read, so a field that an older version did not store gets its default.
 * Null for one that only a newer version can read, which stays on disk for that version.
 */
export function readRow({ type, data }: Row): Typed | null {
  const schema = type === 'user' ? userSchema : RECORD_TYPES[type as RecordType]?.schema;
  const record = schema?.safeParse(JSON.parse(data)).data;
  return record ? ({ type, record } as Typed) : null;
}

export function readRows(rows: readonly Row[]): Typed[] {
  return rows.flatMap((row) => readRow(row) ?? []);
}

const MOST_REMEMBERED = 100;

/** `readRows` for rows that come again and again. A tap reads its whole stop back, and only one row of it is new. */
export function rememberingReader(): typeof readRows {
  const readerOf = remembering(MOST_REMEMBERED, (type) =>
    remembering(MOST_REMEMBERED, (data) => readRow({ type, data })),
  );
  return (rows) => rows.flatMap(({ type, data }) => readerOf(type)(data) ?? []);
}

export function recordsOfType<Type extends LocalType>(list: readonly Typed[], type: Type): LocalRecordOf<Type>[] {
  return list.filter((typed) => typed.type === type).map((typed) => typed.record as LocalRecordOf<Type>);
}
