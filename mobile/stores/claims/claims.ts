import {
  applyClaimChange,
  applyClaimSend,
  finalDetention,
  isComparable,
  isNotice,
  latestInvoice,
  nextVersion,
  REPLACED_BEFORE_LEAVING,
  summarized,
  toInstant,
  usualRecipients,
  withQueueCancelled,
  type Claim,
  type ClaimChange,
  type ClaimMail,
  type ClaimSend,
  type Problem,
  type StopDetail,
} from '@detention/core';
import { Mutex } from 'async-mutex';
import { Refusal } from '@/api/errors';
import type { Foundation } from '../account/foundation';
import { createAdvanceNotices, type AdvanceNotices } from './advance-notices';
import { createClaimList, type ClaimList } from './claim-list';
import { cancelledSend, createClaimQueue, queuedSend, queuesEmail } from './claim-queue';
import { createInvoices, type Invoices } from './invoices';

const NEEDS_PRO: Problem = { code: 'pro_required', message: 'Sending the invoice to the broker needs Pro.' };
const ALREADY_SENT: Problem = { code: 'already_sent', field: 'to', message: 'This invoice has already gone there.' };

const failureKey = (claimId: string): string => `knownFailure:${claimId}`;
const tryOf = ({ serial, attempt }: ClaimMail): string => `${serial}.${attempt}`;

/** Each action is on disk when it resolves, and reaches the server through the outbox. */
export interface Claims extends AdvanceNotices {
  invoices: Invoices;
  list: ClaimList;
  /** Emails the invoice as it now stands: a first send, a retry or a correction. Gives the claim's id. */
  send(stopId: string, to: string, options?: Pick<ClaimSend, 'withdrawEarlier'>): Promise<string>;
  markSelfSent(stopId: string): Promise<string>;
  /** Closing a claim cancels an email that is still on this phone. */
  change(claimId: string, change: Omit<ClaimChange, 'version'>): Promise<void>;
  /** Gives up a write that the server refused. Payments queued behind it stay. */
  discardRefused(claimId: string): Promise<void>;
  /** Whether the driver has put away, on this phone, the news that this resend failed. */
  knowsOfFailure(claimId: string, resend: ClaimMail): Promise<boolean>;
  acknowledgeFailure(claimId: string, resend: ClaimMail): Promise<void>;
}

export function createClaims(foundation: Foundation): Claims {
  const { outbox, profile, records, serverClock, settings, stops } = foundation;
  const queue = createClaimQueue(foundation);
  // Not the stops' own lock, since a claim outlives its stop.
  const writing = new Mutex();

  async function requireClaim(claimId: string): Promise<Claim> {
    const claim = await records.get('claim', claimId);
    if (!claim) throw new Refusal({ code: 'not_found', message: 'This claim was never sent.' });
    return claim;
  }

  async function queueSend(
    detail: StopDetail,
    fields: Pick<ClaimSend, 'to' | 'selfSentAt' | 'withdrawEarlier'>,
  ): Promise<string> {
    const stopId = detail.stop.id;
    // Taking the stop's id lets two phones that both send make one claim.
    const id = detail.claim?.id ?? stopId;
    const nowMs = serverClock.now();
    const overtaken = queue.undecided(id);
    const earlierSends = overtaken.flatMap((entry) => queuedSend(entry) ?? []);
    const shown = await records.get('claim', id);
    const claim =
      shown && overtaken.some(queuesEmail)
        ? summarized(withQueueCancelled(shown, REPLACED_BEFORE_LEAVING, isNotice), nowMs)
        : shown;
    const insists =
      (claim && (claim.status !== 'open' || !isComparable(claim))) || earlierSends.some(({ status }) => status);
    const request: ClaimSend = {
      stopId,
      amountCents: finalDetention(detail)?.payCents,
      corrected: true,
      status: insists ? 'open' : undefined,
      version: nextVersion(claim?.version, nowMs),
      ...fields,
      withdrawEarlier: fields.withdrawEarlier ?? earlierSends.at(-1)?.withdrawEarlier,
    };
    const { user } = profile.store.getState();
    const outcome = applyClaimSend(id, request, { detail: { ...detail, claim }, user, nowMs });
    if ('problem' in outcome) throw new Refusal(outcome.problem);
    if (outcome.effect !== 'none' || earlierSends.length > 0) {
      const kept = overtaken.filter((entry) => !entry.failure && !queuedSend(entry)).map((entry) => entry.request);
      await queue.put(outcome.claim, [request, ...kept], overtaken);
    } else if (!request.selfSentAt) throw new Refusal(ALREADY_SENT);
    return id;
  }

  async function queueChange(claimId: string, change: Omit<ClaimChange, 'version'>): Promise<void> {
    const claim = await requireClaim(claimId);
    const nowMs = serverClock.now();
    const closes = change.status !== undefined && change.status !== 'open';
    const seen = Math.max(claim.version, claim.approvalVersion ?? 0, ...claim.payments.map(({ version }) => version));
    const serial = change.selfSentAt === undefined ? undefined : latestInvoice(claim).serial;
    // Dated here, since the server may hear of it days later.
    const request = {
      ...(closes && { closedAt: toInstant(nowMs) }),
      ...change,
      serial,
      version: nextVersion(seen, nowMs),
    };
    const outcome = applyClaimChange(claim, request, nowMs);
    if ('problem' in outcome) throw new Refusal(outcome.problem);
    const overtaken = closes ? queue.undecided(claimId) : [];
    const kept = overtaken
      .filter((entry) => !entry.failure || queuedSend(entry))
      .map((entry) => (queuesEmail(entry) || entry.failure ? cancelledSend(entry) : entry.request));
    await queue.put(outcome.claim, [...kept, request], overtaken);
  }

  async function discardRefused(claimId: string): Promise<void> {
    const undecided = queue.undecided(claimId);
    const refused = undecided.find(({ failure }) => failure);
    if (!refused) return;
    const later = undecided.filter(({ seq }) => seq > refused.seq);
    if (later.length === 0 || !queuedSend(refused)) return outbox.discard(({ seq }) => seq === refused.seq);
    const requests = [cancelledSend(refused), ...later.map(({ request }) => request)];
    await queue.put(await requireClaim(claimId), requests, [refused, ...later]);
  }

  return {
    ...createAdvanceNotices(foundation),
    invoices: createInvoices(foundation),
    list: createClaimList(foundation),
    async send(stopId, to, options) {
      if (!profile.canUse('sendInvoice')) throw new Refusal(NEEDS_PRO);
      return writing.runExclusive(() => stops.act(stopId, (detail) => queueSend(detail, { to, ...options })));
    },
    markSelfSent: (stopId) =>
      writing.runExclusive(() =>
        stops.act(stopId, (detail) =>
          queueSend(detail, {
            to: usualRecipients({ detail, user: profile.store.getState().user }) || (detail.broker?.email ?? ''),
            selfSentAt: toInstant(serverClock.now()),
          }),
        ),
      ),
    change: (claimId, change) => writing.runExclusive(() => queueChange(claimId, change)),
    discardRefused: (claimId) => writing.runExclusive(() => discardRefused(claimId)),
    knowsOfFailure: async (claimId, mail) => (await settings.get(failureKey(claimId))) === tryOf(mail),
    acknowledgeFailure: (claimId, mail) => settings.set(failureKey(claimId), tryOf(mail)),
  };
}
