import type { OutboxEntry } from './outbox';
import { familyOf, referencesOf } from './rows';

export type Lane = 'records' | 'uploads';

export function laneOf(entry: OutboxEntry): Lane {
  return entry.type === 'attachment' && !entry.removes ? 'uploads' : 'records';
}

const isMail = ({ type }: OutboxEntry): boolean => type === 'claim' || type === 'advanceNotice';

function refersTo(entry: OutboxEntry, earlier: OutboxEntry): boolean {
  const isHead = earlier.record.id === familyOf(earlier) && earlier.type !== 'claim';
  return isHead && [familyOf(entry), ...referencesOf(entry)].includes(earlier.record.id);
}

/** Whether `entry` must wait while `earlier` is still in the outbox. */
export function waitsFor(entry: OutboxEntry, earlier: OutboxEntry): boolean {
  if (earlier.type === entry.type && earlier.record.id === entry.record.id) return true;
  if (refersTo(entry, earlier)) return true;
  const sameStop = familyOf(earlier) === familyOf(entry);
  // An invoice is made from the server's copy, so all of its evidence has to be there first.
  const isEvidence = earlier.type === 'stamp' || earlier.type === 'attachment';
  if (sameStop && isEvidence && entry.type === 'claim' && entry.request && 'to' in entry.request) return true;
  if (earlier.failure) return false;
  // Mail also prints the driver's profile, the broker, the facility and the pin.
  if (isMail(entry) && ['user', 'broker', 'facility', 'pin'].includes(earlier.type)) return true;
  return sameStop && laneOf(earlier) === 'records';
}

export function nextToSend(
  entries: readonly OutboxEntry[],
  lane: Lane,
  passedOver: ReadonlySet<number>,
): OutboxEntry | undefined {
  return entries.find(
    (entry, index) =>
      laneOf(entry) === lane &&
      !entry.heldFor &&
      !entry.failure &&
      !passedOver.has(entry.seq) &&
      !entries.slice(0, index).some((earlier) => waitsFor(entry, earlier)),
  );
}
