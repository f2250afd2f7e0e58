import { claimSchema, type Claim, type ReportedClaim } from '@detention/core';
import type { Foundation } from '../account/foundation';

/** What totals, reports and the search need of a claim. */
export type IndexedClaim = ReportedClaim & Pick<Claim, 'id' | 'createdAt' | 'paidCents'>;

/** In the order of the `digest` column. */
function fromDigest(digest: unknown[]): IndexedClaim {
  return {
    id: digest[0],
    createdAt: digest[1],
    status: digest[2],
    amountCents: digest[3],
    billableMin: digest[4],
    billedAt: digest[5],
    paidCents: digest[6],
    payments: digest[7],
    invoiceNo: digest[8],
    loadNo: digest[9],
    brokerName: digest[10],
    facilityName: digest[11],
  } as IndexedClaim;
}

/**
 * Every claim, newest first, in one row, since each row costs more to hand over than its text does.
 * An unsent claim has no digest, nor has one of an earlier release, whose payment has yet to be worked out.
 */
export async function readClaimIndex({
  database,
  userId,
}: Pick<Foundation, 'database' | 'userId'>): Promise<IndexedClaim[]> {
  const [row] = await database.all<{ claims: string | null }>(
    `SELECT group_concat(claim) AS claims FROM (
       SELECT coalesce(digest, data) AS claim, sort_key FROM latest
       WHERE owner = ? AND type = 'claim' AND sort_key IS NOT NULL ORDER BY sort_key DESC
     )`,
    [userId],
  );
  const claims: unknown[] = JSON.parse(`[${row?.claims ?? ''}]`);
  return claims.flatMap((claim) =>
    Array.isArray(claim) ? fromDigest(claim) : (claimSchema.safeParse(claim).data ?? []),
  );
}
