import {
  advanceNoticeLetter,
  applyClaimSend,
  applyClaimStatus,
  finalDetention,
  isClaimOutdated,
  nextVersion,
  toInstant,
  type AdvanceNotice,
  type ClaimSend,
  type ClaimStatusChange,
  type Problem,
  type StopDetail,
} from '@detention/core';
import { Refusal } from '@/api/errors';
import type { OutboxEntry } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';
import { createInvoices, type Invoices } from './invoices';

const NEEDS_PRO: Problem = { code: 'pro_required', message: 'Sending the invoice to the broker needs Pro.' };
const ALREADY_SENT: Problem = { code: 'already_sent', field: 'to', message: 'This invoice has already gone there.' };

/** Each action is on disk when it resolves, and reaches the server through the outbox. */
export interface Claims {
  invoices: Invoices;
  /** Emails the invoice as it now stands: a first send, a retry or a correction. Gives the claim's id. */
  send(stopId: string, to: string): Promise<string>;
  markSelfSent(stopId: string): Promise<string>;
  setStatus(claimId: string, change: Omit<ClaimStatusChange, 'version'>): Promise<void>;
  /** Gives up a change that the server refused, and those queued behind it. */
  discardRefused(claimId: string): Promise<void>;
  sendAdvanceNotice(stopId: string, to: string): Promise<void>;
}

export function createClaims(foundation: Foundation): Claims {
  const { device, outbox, profile, records, serverClock, stops } = foundation;

  async function discardRefused(claimId: string): Promise<void> {
    const isOwn = ({ type, record }: OutboxEntry): boolean => type === 'claim' && record.id === claimId;
    if (outbox.store.getState().entries.some((entry) => isOwn(entry) && entry.failure)) await outbox.discard(isOwn);
  }

  async function queueSend(stopId: string, fields: (detail: StopDetail) => Omit<ClaimSend, 'stopId'>): Promise<string> {
    // Taking the stop's id lets two phones that both send make one claim.
    const id = await stops.act(stopId, async ({ claim }) => claim?.id ?? stopId);
    await discardRefused(id);
    return stops.act(stopId, async (detail) => {
      const request: ClaimSend = {
        stopId,
        amountCents: finalDetention(detail)?.payCents,
        corrected: isClaimOutdated(detail),
        version: nextVersion(detail.claim?.version, serverClock.now()),
        ...fields(detail),
      };
      const outcome = applyClaimSend(id, detail, request, serverClock.now());
      if ('problem' in outcome) throw new Refusal(outcome.problem);
      if (outcome.effect !== 'none') await outbox.add([{ type: 'claim', record: outcome.claim, request }]);
      else if (!request.selfSentAt) throw new Refusal(ALREADY_SENT);
      return id;
    });
  }

  return {
    invoices: createInvoices(foundation),
    discardRefused,
    async send(stopId, to) {
      if (!profile.canUse('sendInvoice')) throw new Refusal(NEEDS_PRO);
      // A refused follow-up goes on where it stopped. Anything else starts again from notice 1.
      return queueSend(stopId, (detail) => ({
        to,
        corrected: detail.claim?.delivery !== 'failed' || isClaimOutdated(detail),
      }));
    },
    markSelfSent: (stopId) =>
      queueSend(stopId, ({ claim, broker }) => ({
        to: (claim?.selfSent ? claim.to : broker?.email) ?? '',
        selfSentAt: toInstant(serverClock.now()),
      })),
    async setStatus(claimId, change) {
      await discardRefused(claimId);
      const claim = await records.get('claim', claimId);
      if (!claim) throw new Refusal({ code: 'not_found', message: 'This claim was never sent.' });
      const nowMs = serverClock.now();
      // Dated here, since the server may hear of it days later.
      const closedAt = change.status === 'open' ? null : (change.closedAt ?? toInstant(nowMs));
      const request = { ...change, closedAt, version: nextVersion(claim.version, nowMs) };
      await outbox.add([{ type: 'claim', record: applyClaimStatus(claim, request, nowMs), request }]);
    },
    sendAdvanceNotice: (stopId, to) =>
      stops.act(stopId, async (detail) => {
        const letter = advanceNoticeLetter(detail, profile.store.getState().user, serverClock.now());
        if ('message' in letter) throw new Refusal(letter);
        const request = { id: device.newId(), stopId, to };
        const record: AdvanceNotice = {
          ...request,
          status: 'queued',
          sentAt: null,
          createdAt: toInstant(serverClock.now()),
          failure: null,
          undelivered: false,
        };
        await outbox.add(
          [{ type: 'advanceNotice', record, request }],
          (entry) => entry.type === 'advanceNotice' && entry.record.stopId === stopId && entry.failure !== null,
        );
      }),
  };
}
