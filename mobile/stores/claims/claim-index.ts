import { claimSchema, type Claim, type ReportedClaim } from '@detention/core';
import type { Foundation } from '../account/foundation';

/** What totals, reports and the search need of a claim. */
export type IndexedClaim = ReportedClaim & Pick<Claim, 'id' | 'createdAt' | 'paidCents'>;

/**
 * Every claim, newest first. SQLite leaves out what was sent, which is most of a claim's size, unless an earlier
 * release stored the row and its payment has yet to be worked out.
 */
export async function readClaimIndex({
  database,
  userId,
}: Pick<Foundation, 'database' | 'userId'>): Promise<IndexedClaim[]> {
  const rows = await database.all<{ data: string }>(
    `SELECT CASE WHEN data -> 'payments' IS NULL THEN data
       ELSE json_remove(data, '$.invoices', '$.mails', '$.history', '$.fingerprint') END AS data, sort_key
     FROM latest WHERE owner = ? AND type = 'claim' AND sort_key IS NOT NULL ORDER BY sort_key DESC`,
    [userId],
  );
  return rows.flatMap(({ data }) => {
    const claim = JSON.parse(data);
    return claim.payments ? claim : (claimSchema.safeParse(claim).data ?? []);
  });
}
