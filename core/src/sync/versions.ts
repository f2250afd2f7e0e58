import type { Versions } from '../models';

/*
 * Each editable field carries its own version, and the higher one wins. Two phones that change
 * different fields of one record both keep their change, in whatever order the writes arrive.
 */

export interface Versioned {
  versions: Versions;
}

type FieldOf<Item> = keyof Item & string;

const isSameValue = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Above the version that was seen, even on a phone whose clock is behind. */
export function nextVersion(seen: number | undefined, nowMs: number): number {
  return Math.max((seen ?? 0) + 1, Math.floor(nowMs));
}

/** The record with these changes made now. */
export function revise<Item extends Versioned>(item: Item, changes: Partial<NoInfer<Item>>, nowMs: number): Item {
  const revised = { ...item, versions: { ...item.versions } };
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined || isSameValue(value, item[field as FieldOf<Item>])) continue;
    Object.assign(revised, { [field]: value });
    Object.assign(revised.versions, { [field]: nextVersion(item.versions[field], nowMs) });
  }
  return revised;
}

/** Marks a record as created by a client that keeps versions, so that its replay undoes no later edit. */
export const FIRST_VERSIONS: Versions = { id: 1 };

/** Takes from `write` each of `fields` whose version is newer. Returns `stored` itself when nothing changes. */
export function mergeWrite<Item extends Versioned>(
  stored: Item,
  write: Partial<NoInfer<Item>>,
  fields: readonly FieldOf<NoInfer<Item>>[],
): Item {
  let merged = stored;
  for (const field of fields) {
    const version = write.versions?.[field] ?? 0;
    if (write[field] === undefined || version <= (stored.versions[field] ?? 0)) continue;
    merged = { ...merged, [field]: write[field], versions: { ...merged.versions, [field]: version } };
  }
  return merged;
}
