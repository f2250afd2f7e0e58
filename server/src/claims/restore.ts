import {
  isAdvanceNoticeAhead,
  restoredAdvanceNotice,
  restoredClaim,
  withoutSources,
  type AdvanceNotice,
  type Claim,
} from '@detention/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { claims } from '../db/tables/claims';
import { mails } from '../db/tables/mail';
import { ApiError, idTaken } from '../http/errors';
import { toRecord } from '../rows/models';
import { findWritable, isDeleted, putRow, requireStop } from '../rows/ownership';
import type { AccountWrite } from '../rows/write-account';
import { claimBytes, saveClaim } from './save-claim';

/* What phones give back after the database was restored from a backup. None of it mails anything. */

/** Room for a claim with every invoice that it can hold. */
export const MOST_CLAIM_BYTES = 1024 * 1024;

export async function restoreClaim({ clock }: Context, write: AccountWrite, copy: Claim): Promise<null> {
  const { tx, user } = write;
  const [row] = await tx
    .select()
    .from(claims)
    .where(and(eq(claims.stopId, copy.stopId), eq(claims.ownerId, user.id)));
  if (row && row.id !== copy.id) throw idTaken();
  const stored = row ? toRecord('claim', row) : null;
  const isStopDeleted = await isDeleted(tx, user.id, 'stop', copy.stopId);
  const claim = restoredClaim(stored, isStopDeleted ? { ...copy, invoices: withoutSources(copy) } : copy, clock());
  if (claim === stored) return null;
  // Copies are merged, so the limit on a request does not bound the claim.
  if (claimBytes(claim) > MOST_CLAIM_BYTES) {
    throw new ApiError(413, { code: 'too_large', message: 'A claim can hold at most 1 MB.' });
  }
  await saveClaim(write, claim, row, clock());
  return null;
}

export async function restoreAdvanceNotice(write: AccountWrite, copy: AdvanceNotice): Promise<null> {
  const { tx, user } = write;
  await requireStop(tx, user.id, copy.stopId);
  const stored = await findWritable(tx, user.id, 'advanceNotice', copy.id);
  if (stored && !isAdvanceNoticeAhead(copy, stored)) return null;
  await tx.delete(mails).where(and(eq(mails.ownerId, user.id), sql`${mails.topic} ->> 'noticeId' = ${copy.id}`));
  await putRow(write, 'advanceNotice', restoredAdvanceNotice(copy));
  return null;
}
