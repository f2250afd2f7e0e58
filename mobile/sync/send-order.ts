import { isClaimSend, type ClaimSend, type ClaimWrite } from '@detention/core';
import type { OutboxEntry } from './outbox';
import { familyOf, referencesOf } from './rows';

/** "claims" is for what must go straight after a pull: by then the phone knows if the server was restored. */
export type Lane = 'records' | 'claims' | 'uploads';

export function laneOf({ type, removes }: OutboxEntry): Lane {
  if (type === 'claim' || type === 'advanceNotice') return 'claims';
  return type === 'attachment' && !removes ? 'uploads' : 'records';
}

function sendsInvoice({ type, request }: OutboxEntry): boolean {
  return type === 'claim' && request !== undefined && isClaimSend(request as ClaimWrite);
}

export function sendsMail(entry: OutboxEntry): boolean {
  const { type, request = {}, removes } = entry;
  if (type === 'advanceNotice') return !removes && !('restored' in request);
  if (!sendsInvoice(entry)) return 'status' in request && request.status === 'withdrawn';
  const { selfSentAt, cancelled } = request as ClaimSend;
  return !selfSentAt && !cancelled;
}

/** An invoice is made from the server's copy, so all of its evidence has to be there first. */
const EVIDENCE = ['stamp', 'attachment'];
/** What mail prints, beside its own stop. */
const PRINTED = ['user', 'broker', 'facility', 'pin'];

/** The entries before the one in hand, as far as they can hold it back. */
class Line {
  private readonly records = new Set<string>();
  private readonly busyFamilies = new Set<string>();
  private readonly familiesWithEvidence = new Set<string>();
  private readonly referenced = new Set<string>();
  private hasPrintedChange = false;

  holdsBack(entry: OutboxEntry, family: string): boolean {
    const { type, record, removes } = entry;
    return (
      this.busyFamilies.has(family) ||
      this.records.has(`${type} ${record.id}`) ||
      this.records.has(`stop ${family}`) ||
      this.records.has(`facility ${family}`) ||
      referencesOf(entry).some((id) => this.records.has(`facility ${id}`) || this.records.has(`broker ${id}`)) ||
      (!!removes && this.referenced.has(record.id)) ||
      (sendsInvoice(entry) && this.familiesWithEvidence.has(family)) ||
      (laneOf(entry) === 'claims' && this.hasPrintedChange)
    );
  }

  /** A refused entry holds back only what can't do without it. */
  add(entry: OutboxEntry, family: string): void {
    const { type, record, failure } = entry;
    // Each profile entry holds only its own fields.
    if (type !== 'user') this.records.add(`${type} ${record.id}`);
    if (EVIDENCE.includes(type)) this.familiesWithEvidence.add(family);
    if (failure) return;
    if (laneOf(entry) !== 'uploads') this.busyFamilies.add(family);
    for (const id of referencesOf(entry)) this.referenced.add(id);
    this.hasPrintedChange ||= PRINTED.includes(type);
  }
}

/** A write that kept a refused one's place in line may name a broker or facility that was added after it. */
function namesLaterRecord(entry: OutboxEntry, entries: readonly OutboxEntry[]): boolean {
  const ids = referencesOf(entry);
  return (
    ids.length > 0 && entries.some(({ record, failure, removes }) => ids.includes(record.id) && !failure && !removes)
  );
}

/** The first entry of these lanes that waits for nothing. One pass, which ends there. */
export function nextToSend(
  entries: readonly OutboxEntry[],
  lanes: readonly Lane[],
  passedOver: ReadonlySet<number> = new Set(),
): OutboxEntry | undefined {
  if (!entries.some((entry) => lanes.includes(laneOf(entry)))) return undefined;
  const line = new Line();
  return entries.find((entry) => {
    const family = familyOf(entry);
    const isWanted = lanes.includes(laneOf(entry)) && !entry.heldFor && !entry.failure && !passedOver.has(entry.seq);
    if (isWanted && !line.holdsBack(entry, family) && !namesLaterRecord(entry, entries)) return true;
    line.add(entry, family);
    return false;
  });
}
