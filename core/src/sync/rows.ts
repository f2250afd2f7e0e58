import { isVoid } from '../claims/standing';
import { parentIdOf, type RecordOf, type RecordType } from '../models';
import { isActive } from '../stamps/standing';

/** A record with its type, such that checking `type` narrows `record`. */
export type TypedRecord = { [Type in RecordType]: { type: Type; record: RecordOf<Type> } }[RecordType];

/** What a phone files a record under. The server sends these too, so both sides' releases must agree on them. */
export type RowKeys = [type: RecordType, id: string, parentId: string, sortKey: string | null, active: 1 | null];

/** Only the types that screens list have one. */
function sortKeyOf({ type, record }: TypedRecord): string | null {
  if (type === 'claim' && isVoid(record)) return null;
  if (type === 'stop' || type === 'claim') return record.createdAt + record.id;
  if (type === 'broker' || type === 'facility') return record.name.toLowerCase();
  return type === 'pin' ? record.setAt : null;
}

export function rowKeys(typed: TypedRecord): RowKeys {
  const { type, record } = typed;
  const active = type === 'stop' && isActive(record.state) ? 1 : null;
  return [type, record.id, parentIdOf(type, record), sortKeyOf(typed), active];
}

/**
 * A JSON object with a member for each record, named by the JSON of its keys. SQLite then passes each record on
 * whole, where in a list of pairs it would parse and print it once more.
 */
export function writeRows(rows: readonly (readonly [keys: unknown[], record: object])[]): string {
  const members = rows.map(([keys, record]) => `${JSON.stringify(JSON.stringify(keys))}:${JSON.stringify(record)}`);
  return `{${members.join(',')}}`;
}

/** Unchecked, and a newer server may have sent types that this release lacks. */
export function recordsInRows(rowsJson: string): TypedRecord[] {
  return Object.entries(JSON.parse(rowsJson)).map(
    ([keys, record]) => ({ type: JSON.parse(keys)[0], record }) as TypedRecord,
  );
}
