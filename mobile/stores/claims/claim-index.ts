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

const CLAIMS =
  "SELECT coalesce(digest, data) AS claim, sort_key FROM latest WHERE owner = ?1 AND type = 'claim' AND sort_key IS NOT NULL";
/** Billed before ?2, and paid before then or never. The few that were paid in parts don't count as earlier. */
const IS_EARLIER = `coalesce(digest ->> 5, ?2) < ?2 AND coalesce(digest ->> '$[7][0].receivedAt', '') < ?2
  AND digest -> '$[7][1]' IS NULL`;
const SINCE = `${CLAIMS} AND NOT (${IS_EARLIER}) UNION ALL SELECT * FROM (${CLAIMS} AND ${IS_EARLIER} LIMIT 1)`;

/**
 * Every claim, newest first. With `since`, in no order, and of the earlier ones only one, to show that there are
 * such. One that an earlier release stored has no digest, since its payment has yet to be worked out.
 */
export async function readClaimIndex(
  { database, userId }: Pick<Foundation, 'database' | 'userId'>,
  since?: string,
): Promise<IndexedClaim[]> {
  // In one row, since each row costs more to hand over than its text does.
  const [row] = await database.all<{ claims: string | null }>(
    `SELECT group_concat(claim) AS claims FROM (${since ? SINCE : `${CLAIMS} ORDER BY sort_key DESC`})`,
    since ? [userId, since] : [userId],
  );
  const claims: unknown[] = JSON.parse(`[${row?.claims ?? ''}]`);
  return claims.flatMap((claim) =>
    Array.isArray(claim) ? fromDigest(claim) : (claimSchema.safeParse(claim).data ?? []),
  );
}
