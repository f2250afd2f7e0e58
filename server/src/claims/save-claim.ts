import { DAY_MS, dueMails, reachedAddresses, toInstant, WITHDRAWAL, type Claim, type DueMail } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { v5 as derivedUuid } from 'uuid';
import { claims, sentInvoices, type ClaimRow, type SentInvoiceRow } from '../db/tables/claims';
import { mails, type MailRow } from '../db/tables/mail';
import { users } from '../db/tables/users';
import type { Db } from '../db/types';
import { idTaken } from '../http/errors';
import type { AccountWrite } from '../rows/write-account';
import { recountScores } from '../scores/recount';

/** A mail that is due later wakes this often to look again, so one found further ahead shows a clock that jumped. */
export const LONGEST_SLEEP_MS = 14 * DAY_MS;

export const wakeMs = (dueMs: number, nowMs: number): number => Math.min(dueMs, nowMs + LONGEST_SLEEP_MS);

/** The same for every try, so that a notice is queued once and a repeat carries the same Message-ID. */
export const noticeMailId = (invoiceId: string, notice: number, attempt = 0): string =>
  derivedUuid(attempt > 0 ? `${notice}.${attempt}` : String(notice), invoiceId);

export const claimBytes = (claim: Claim): number => Buffer.byteLength(JSON.stringify(claim));

export async function findClaim({ tx, user }: AccountWrite, id: string): Promise<ClaimRow | undefined> {
  const [row] = await tx
    .select()
    .from(claims)
    .where(and(eq(claims.id, id), eq(claims.ownerId, user.id)));
  return row;
}

/** Undefined for an invoice that this server never mailed, and once its stop is deleted. */
export async function findSentInvoice(
  db: Db,
  ownerId: string,
  stopId: string,
  serial: number,
): Promise<SentInvoiceRow | undefined> {
  const [sent] = await db
    .select()
    .from(sentInvoices)
    .where(and(eq(sentInvoices.ownerId, ownerId), eq(sentInvoices.stopId, stopId), eq(sentInvoices.serial, serial)));
  return sent;
}

async function queueEntry(
  { tx, user }: AccountWrite,
  { id: claimId, stopId }: Claim,
  { serial, notice, attempt }: DueMail,
): Promise<Pick<MailRow, 'id' | 'stopId' | 'topic'> | null> {
  if (notice === WITHDRAWAL) {
    // With no stop, so that it still leaves if the driver deletes that next.
    const id = derivedUuid(`${claimId}.${serial}.${attempt}`, user.id);
    return { id, stopId: null, topic: { kind: 'claimWithdrawal', claimId, serial, attempt } };
  }
  const sent = await findSentInvoice(tx, user.id, stopId, serial);
  if (!sent) return null;
  return {
    id: noticeMailId(sent.id, notice, attempt),
    stopId,
    topic: { kind: 'claimNotice', invoiceId: sent.id, notice, attempt },
  };
}

/** Mail that the claim no longer wants is left to be dropped by its check before leaving. */
async function queueDueMails(write: AccountWrite, claim: Claim, nowMs: number): Promise<string | null> {
  let dueNowId: string | null = null;
  for (const due of dueMails(claim, nowMs)) {
    const entry = await queueEntry(write, claim, due);
    if (!entry) continue;
    const dueAt = toInstant(wakeMs(due.dueMs, nowMs));
    await write.tx
      .insert(mails)
      .values({ ...entry, ownerId: write.user.id, dueAt })
      // One that has been tried is in a worker's hands, or waits out an error.
      .onConflictDoUpdate({ target: mails.id, set: { dueAt }, setWhere: eq(mails.attempts, 0) });
    if (due.dueMs <= nowMs) dueNowId = entry.id;
  }
  return dueNowId;
}

/** Stores a claim and all that follows from it. Returns the id of a mail that is due now, if there is one. */
export async function saveClaim(
  write: AccountWrite,
  claim: Claim & Partial<Pick<ClaimRow, 'facilityId'>>,
  stored: ClaimRow | undefined,
  nowMs: number,
): Promise<string | null> {
  const { tx, user, revision } = write;
  const lastMailAt =
    claim.mails
      .map(({ at }) => at)
      .sort()
      .at(-1) ?? null;
  const derived = { reached: reachedAddresses(claim), lastMailAt, sizeBytes: claimBytes(claim) };
  const row = { ...claim, ...derived, ownerId: user.id, revision };
  const [saved] = await tx
    .insert(claims)
    .values(row)
    .onConflictDoUpdate({ target: claims.id, set: row, setWhere: eq(claims.ownerId, user.id) })
    .returning();
  if (!saved) throw idTaken();
  if (claim.sentAt !== null && user.firstInvoiceSentAt === null) {
    await tx.update(users).set({ firstInvoiceSentAt: claim.sentAt }).where(eq(users.id, user.id));
  }
  const mailId = await queueDueMails(write, claim, nowMs);
  const scored = ['sentAt', 'reached', 'status', 'brokerId', 'facilityId'] as const;
  if (scored.some((field) => String(saved[field]) !== String(stored?.[field]))) {
    const targetIds = [saved, stored ?? saved].flatMap(({ brokerId, facilityId }) => [brokerId, facilityId]);
    await recountScores(tx, user.id, targetIds);
  }
  return mailId;
}
