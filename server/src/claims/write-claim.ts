import {
  applyClaimChange,
  applyClaimSend,
  isVoid,
  latestInvoice,
  printInvoice,
  type ClaimChange,
  type ClaimSend,
  type Problem,
} from '@detention/core';
import type { Context } from '../context';
import { sentInvoices } from '../db/tables/claims';
import { ApiError, idTaken, notFound } from '../http/errors';
import { toRecord } from '../rows/models';
import { deleteRow, isDeleted } from '../rows/ownership';
import { requireFeature } from '../rows/require-feature';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';
import type { AccountWrite } from '../rows/write-account';
import { countSend } from './daily-limit';
import { findClaim, saveClaim } from './save-claim';

const CONFLICTS = new Set([
  ...['amount_changed', 'claim_exists', 'claim_closed', 'claim_withdrawn', 'stop_deleted'],
  ...['payments_exceed', 'not_self_sent', 'has_payments'],
]);

const STOP_DELETED: Problem = {
  code: 'stop_deleted',
  message: "Its stop was deleted, so this claim can't be reopened.",
};

function refusal(problem: Problem): ApiError {
  if (problem.code === 'invalid') return new ApiError(400, problem);
  return new ApiError(CONFLICTS.has(problem.code) ? 409 : 422, problem);
}

/** Returns the id of a mail that is due now, if there is one. */
export async function sendClaim(
  context: Context,
  write: AccountWrite,
  id: string,
  send: ClaimSend,
): Promise<string | null> {
  const { tx, user } = write;
  const nowMs = context.clock();
  const detail = await loadStopDetail(context, tx, user.id, send.stopId);
  const stored = await findClaim(write, id);
  if (stored && stored.stopId !== send.stopId) throw idTaken();

  if (detail.claim && detail.claim.id !== id && isVoid(detail.claim)) {
    await deleteRow(write, 'claim', detail.claim.id);
    detail.claim = null;
  }

  const source = { detail, user: toUser(user, nowMs) };
  const outcome = applyClaimSend(id, send, { ...source, nowMs, filesMail: !context.config.SMTP_URL });
  if ('effect' in outcome && outcome.effect === 'none') return null;
  const isEmailed = send.selfSentAt === undefined && !send.cancelled;
  if (isEmailed) requireFeature(context, user, 'sendInvoice');
  if ('problem' in outcome) throw refusal(outcome.problem);
  if (isEmailed) await countSend(write, 'invoice', nowMs);
  if (outcome.effect === 'retry') return saveClaim(write, outcome.claim, stored, nowMs);

  if (isEmailed) {
    const sent = latestInvoice(outcome.claim);
    const invoice = printInvoice(source, sent, context.publicUrl);
    await tx.insert(sentInvoices).values({ ownerId: user.id, stopId: send.stopId, serial: sent.serial, invoice });
  }
  return saveClaim(write, { ...outcome.claim, facilityId: detail.stop.facilityId }, stored, nowMs);
}

export async function changeClaim(
  { clock }: Context,
  write: AccountWrite,
  id: string,
  change: ClaimChange,
): Promise<string | null> {
  const stored = await findClaim(write, id);
  if (!stored) throw notFound('claim');
  const nowMs = clock();
  const claim = toRecord('claim', stored);
  const outcome = applyClaimChange(claim, change, nowMs);
  if ('problem' in outcome) throw refusal(outcome.problem);
  if (outcome.claim === claim) return null;
  const reopens = outcome.claim.status === 'open' && claim.status !== 'open';
  if (reopens && (await isDeleted(write.tx, write.user.id, 'stop', claim.stopId))) throw refusal(STOP_DELETED);
  return saveClaim(write, outcome.claim, stored, nowMs);
}
