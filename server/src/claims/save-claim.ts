import { dueNotice, toInstant, type Claim } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { v5 as derivedUuid } from 'uuid';
import { claims, sentInvoices, type ClaimRow } from '../db/tables/claims';
import { mails } from '../db/tables/mail';
import { users } from '../db/tables/users';
import { idTaken } from '../http/errors';
import type { AccountWrite } from '../rows/write-account';
import { recountScores } from '../scores/recount';

type Targets = Pick<ClaimRow, 'brokerId' | 'facilityId'>;

/** The same for every attempt, so that a notice is queued once and a repeat carries the same Message-ID. */
export const noticeMailId = (invoiceId: string, notice: number): string => derivedUuid(String(notice), invoiceId);

export async function findClaim({ tx, user }: AccountWrite, id: string): Promise<ClaimRow | undefined> {
  const [row] = await tx
    .select()
    .from(claims)
    .where(and(eq(claims.id, id), eq(claims.ownerId, user.id)));
  return row;
}

/** Mail that a closed or corrected claim no longer wants is left to be dropped by its check before leaving. */
async function queueDueNotice({ tx, user }: AccountWrite, claim: Claim, nowMs: number): Promise<string | null> {
  const due = dueNotice(claim, nowMs);
  if (!due) return null;
  const [invoice] = await tx
    .select({ id: sentInvoices.id })
    .from(sentInvoices)
    .where(eq(sentInvoices.stopId, claim.stopId));
  if (!invoice) return null;
  const id = noticeMailId(invoice.id, due.notice);
  const topic = { kind: 'claimNotice', invoiceId: invoice.id, notice: due.notice } as const;
  await tx
    .insert(mails)
    .values({ id, ownerId: user.id, stopId: claim.stopId, topic, dueAt: toInstant(due.dueMs) })
    .onConflictDoNothing();
  return due.dueMs <= nowMs ? id : null;
}

/** Stores a claim and all that follows from it. Returns the id of a mail that is due now, if there is one. */
export async function saveClaim(
  write: AccountWrite,
  claim: Claim & Partial<Targets>,
  stored: ClaimRow | undefined,
  nowMs: number,
): Promise<string | null> {
  const { tx, user, revision } = write;
  const row = { ...claim, ownerId: user.id, revision };
  const [saved] = await tx
    .insert(claims)
    .values(row)
    .onConflictDoUpdate({ target: claims.id, set: row, setWhere: eq(claims.ownerId, user.id) })
    .returning();
  if (!saved) throw idTaken();
  if (claim.sentAt !== null && user.firstInvoiceSentAt === null) {
    await tx.update(users).set({ firstInvoiceSentAt: claim.sentAt }).where(eq(users.id, user.id));
  }
  const mailId = await queueDueNotice(write, claim, nowMs);
  const scored = ['sentAt', 'status', 'brokerId', 'facilityId'] as const;
  if (scored.some((field) => saved[field] !== stored?.[field])) {
    const targetIds = [saved, stored ?? saved].flatMap(({ brokerId, facilityId }) => [brokerId, facilityId]);
    await recountScores(tx, user.id, targetIds);
  }
  return mailId;
}
