import { isActive, parentIdOf, referencedIds, type RecordOf, type RecordType, type User } from '@detention/core';
import type { SqlValue } from '@/device/ports';

export type LocalType = RecordType | 'user';
export type LocalRecordOf<Type extends LocalType> = Type extends RecordType ? RecordOf<Type> : User;

/** A record with its type, such that checking `type` narrows `record`. */
export type Typed = { [Type in LocalType]: { type: Type; record: LocalRecordOf<Type> } }[LocalType];

/** The id that a record shares with all that belongs with it: its parent's, or else its own. */
export function familyOf(typed: Typed): string {
  return typed.type === 'user' ? typed.record.id : parentIdOf(typed.type, typed.record);
}

export function referencesOf(typed: Typed): string[] {
  return typed.type === 'user' ? [] : referencedIds(typed.type, typed.record);
}

/** Only the types that screens list have one. */
function sortKeyOf({ type, record }: Typed): string | null {
  if (type === 'stop' || type === 'claim') return record.createdAt + record.id;
  if (type === 'broker' || type === 'facility') return record.name.toLowerCase();
  return type === 'pin' ? record.setAt : null;
}

export const ROW_COLUMNS = 'type, id, parent_id, sort_key, active, data';

export function rowValues(typed: Typed): SqlValue[] {
  const active = typed.type === 'stop' && isActive(typed.record.state) ? 1 : null;
  return [typed.type, typed.record.id, familyOf(typed), sortKeyOf(typed), active, JSON.stringify(typed.record)];
}

export function parseRow({ type, data }: { type: string; data: string }): Typed {
  return { type, record: JSON.parse(data) } as Typed;
}

export function recordsOfType<Type extends LocalType>(list: readonly Typed[], type: Type): LocalRecordOf<Type>[] {
  return list.filter((typed) => typed.type === type).map((typed) => typed.record as LocalRecordOf<Type>);
}
