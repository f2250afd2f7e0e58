import {
  applyClaimSend,
  applyClaimStatus,
  buildInvoice,
  type ClaimSend,
  type ClaimStatusChange,
  type Problem,
} from '@detention/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sentInvoices } from '../db/tables/claims';
import { ApiError, idTaken, notFound } from '../http/errors';
import { toRecord } from '../rows/models';
import { isDeleted } from '../rows/ownership';
import { requireFeature } from '../rows/require-feature';
import { loadStopDetail } from '../rows/stop-detail';
import { toUser } from '../rows/user';
import type { AccountWrite } from '../rows/write-account';
import { countSend } from './daily-limit';
import { findClaim, saveClaim } from './save-claim';

const CONFLICTS = new Set(['amount_changed', 'claim_exists', 'claim_closed']);

const refusal = (problem: Problem): ApiError => new ApiError(CONFLICTS.has(problem.code) ? 409 : 422, problem);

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

  const outcome = applyClaimSend(id, detail, send, nowMs);
  if ('effect' in outcome && outcome.effect === 'none') return null;
  const isEmailed = send.selfSentAt === undefined;
  if (isEmailed) requireFeature(context, user, 'sendInvoice');
  if ('problem' in outcome) throw refusal(outcome.problem);
  if (isEmailed) await countSend(write, 'invoice', nowMs);
  if (outcome.effect === 'retry') return saveClaim(write, outcome.claim, stored, nowMs);

  const invoice = buildInvoice(detail, toUser(user, nowMs), { serverUrl: context.publicUrl, nowMs, reissue: true });
  await tx.delete(sentInvoices).where(eq(sentInvoices.stopId, send.stopId));
  if (isEmailed) await tx.insert(sentInvoices).values({ ownerId: user.id, stopId: send.stopId, invoice });
  const { brokerId, facilityId } = detail.stop;
  return saveClaim(write, { ...outcome.claim, brokerId, facilityId }, stored, nowMs);
}

export async function changeClaimStatus(
  { clock }: Context,
  write: AccountWrite,
  id: string,
  change: ClaimStatusChange,
): Promise<string | null> {
  const stored = await findClaim(write, id);
  if (!stored) throw notFound('claim');
  const nowMs = clock();
  const claim = toRecord('claim', stored);
  const changed = applyClaimStatus(claim, change, nowMs);
  if (changed === claim) return null;
  if (changed.status === 'open' && (await isDeleted(write.tx, write.user.id, 'stop', claim.stopId))) {
    throw new ApiError(409, {
      code: 'stop_deleted',
      message: "Its stop was deleted, so this claim can't be reopened.",
    });
  }
  return saveClaim(write, changed, stored, nowMs);
}
