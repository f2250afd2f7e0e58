import type { Problem, Versions } from '../models';

/** A stop, or a record that goes when the stop is deleted. */
export interface Work {
  id: string;
  versions?: Versions;
}

export const UNSEEN_WORK: Problem = {
  code: 'unseen_work',
  message: 'Another phone has worked on this stop, so it was not deleted.',
};

// Short, since a stop's whole list travels in an address. Eight digits tell one stop's records apart.
const nameOf = ({ id }: Work): string => id.slice(0, 8);
const lastChange = ({ versions = {} }: Work): number => Math.max(0, ...Object.values(versions));

/** What a deletion has seen: each record, and how far its changes had got. */
export function workIn(records: readonly Work[]): string[] {
  return [...new Set(records.map((record) => `${nameOf(record)}.${lastChange(record)}`))];
}

export function isSeen(record: Work, seen: readonly string[]): boolean {
  return seen.some((mark) => mark.startsWith(nameOf(record)) && Number(mark.split('.')[1]) >= lastChange(record));
}
