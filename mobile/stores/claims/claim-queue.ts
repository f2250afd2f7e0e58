import { claimHold, isClaimSend, type Claim, type ClaimSend, type ClaimWrite, type Problem } from '@detention/core';
import type { OutboxEntry } from '@/sync/outbox';
import { sendsMail } from '@/sync/send-order';
import type { Foundation } from '../account/foundation';

const STOP_CHANGED: Problem = {
  code: 'amount_changed',
  message: 'The stop changed while this was waiting for a signal. Check the invoice and send it again.',
};

export function queuedSend({ type, request }: OutboxEntry): ClaimSend | null {
  return type === 'claim' && request && isClaimSend(request as ClaimWrite) ? (request as ClaimSend) : null;
}

export function queuesEmail(entry: OutboxEntry): boolean {
  return queuedSend(entry) !== null && sendsMail(entry);
}

/** It may have reached the server with its answer lost, and later writes need the claim that it makes. */
export function cancelledSend(entry: OutboxEntry): OutboxEntry['request'] {
  return { ...queuedSend(entry), cancelled: true } as ClaimSend;
}

/** A claim's writes that the server has not confirmed. */
export interface ClaimQueue {
  /** From the first that was refused or would send an email: those that a later decision may overtake. */
  undecided(claimId: string): OutboxEntry[];
  /** Lines the requests up last, in place of `replaced`. Screens show `claim` until the server has answered. */
  put(claim: Claim, requests: OutboxEntry['request'][], replaced?: OutboxEntry[]): Promise<void>;
}

export function createClaimQueue({ outbox, profile, records, onRecordsChange }: Foundation): ClaimQueue {
  // The outbox goes in order, so an invoice would otherwise leave ahead of the edit that makes it untrue.
  onRecordsChange(async () => {
    const waiting = outbox.store.getState().entries.filter((entry) => !entry.failure && queuesEmail(entry));
    if (waiting.length === 0) return;
    const details = await records.details(waiting.flatMap((entry) => queuedSend(entry)?.stopId ?? []));
    const untrue = details.filter((detail) => {
      const hold = claimHold(detail, profile.store.getState().user);
      return hold === 'amount' || hold === 'broker';
    });
    const isUntrue = (entry: OutboxEntry): boolean =>
      waiting.includes(entry) && untrue.some(({ claim }) => claim?.id === entry.record.id);
    if (untrue.length > 0) await outbox.setFailure(isUntrue, STOP_CHANGED);
  });

  return {
    undecided(claimId) {
      const own = outbox.store
        .getState()
        .entries.filter(({ type, record }) => type === 'claim' && record.id === claimId);
      const first = own.findIndex((entry) => entry.failure || queuesEmail(entry));
      return first < 0 ? [] : own.slice(first);
    },
    put: (record, requests, replaced = []) =>
      outbox.add(
        requests.map((request) => ({ type: 'claim', record, request })),
        (entry) => replaced.some(({ seq }) => seq === entry.seq),
      ),
  };
}
