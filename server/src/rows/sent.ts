import { mergeWrite, revise, type Versioned } from '@detention/core';

/** A request's record, with the fields that its client really sent, before the schema filled in defaults. */
export interface Sent<Item> {
  record: Item;
  fields: readonly string[];
}

/** False for a plain API client, which knows nothing of versions. */
export function hasVersions({ record }: Sent<Partial<Versioned>>): boolean {
  return Object.keys(record.versions ?? {}).length > 0;
}

/**
 * The request as the versioned write that the rules take. Without versions it changes, as of now, what differs.
 * A client that knows only some of the fields leaves the others alone.
 */
export function versionedWrite<Item extends Versioned>(
  stored: Item,
  sent: Sent<Partial<NoInfer<Item>>>,
  nowMs: number,
): Item {
  const { versions, ...record } = sent.record;
  const given = Object.fromEntries(Object.entries(record).filter(([field]) => sent.fields.includes(field)));
  if (!hasVersions(sent)) return revise(stored, given as Partial<Item>, nowMs);
  const known = Object.entries(versions ?? {}).filter(([field]) => field in given);
  return { ...stored, ...given, versions: Object.fromEntries(known) };
}

/** The stored record with what the request changes. Returns `stored` itself when that is nothing. */
export function mergeSent<Item extends Versioned>(
  stored: Item,
  sent: Sent<Partial<NoInfer<Item>>>,
  editable: readonly (keyof NoInfer<Item> & string)[],
  nowMs: number,
): Item {
  return mergeWrite(stored, versionedWrite(stored, sent, nowMs), editable);
}
