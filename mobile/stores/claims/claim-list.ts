import {
  dateClaims,
  dayFinder,
  queryWords,
  searchWords,
  yearOfDay,
  yearTotals,
  type Claim,
  type ClaimStatus,
  type StopDetail,
} from '@detention/core';
import type { Foundation } from '../account/foundation';
import type { IndexedClaim } from './claim-index';
import { createLiveIndex, sortKeyOf } from './live-index';

export interface ClaimFilter {
  /** Null for all. */
  status: ClaimStatus | null;
  query: string;
}

export interface ListedClaim {
  claim: Claim;
  /** Only for an open claim, which a change to its stop can put on hold. */
  detail: StopDetail | null;
}

export interface ClaimTotals {
  /** What is still open of the invoices that went out. */
  waitingCents: number;
  paidThisYearCents: number;
}

export interface ClaimList {
  /** Newest first. Pass the last item of one page to get the next. */
  page(filter: ClaimFilter, limit: number, after?: ListedClaim): Promise<ListedClaim[]>;
  totals(): Promise<ClaimTotals>;
}

export function createClaimList(foundation: Foundation): ClaimList {
  const { device, records } = foundation;
  const indexed = createLiveIndex(foundation);
  const words = new WeakMap<IndexedClaim, string>();

  function wordsOf(claim: IndexedClaim): string {
    const { brokerName, facilityName, loadNo, invoiceNo } = claim;
    if (!words.has(claim)) words.set(claim, searchWords(`${brokerName} ${facilityName} ${loadNo} ${invoiceNo}`));
    return words.get(claim) ?? '';
  }

  async function matching({ status, query }: ClaimFilter, limit: number, after?: Claim): Promise<Claim[]> {
    // Drivers know a load by its last digits, so a number matches inside a word too.
    const wanted = queryWords(query).map((word) => (/^\d/.test(word) ? word : ` ${word}`));
    if (!status && wanted.length === 0) return records.page('claim', limit, after);
    const found = (await indexed()).filter(
      (claim) =>
        (!after || sortKeyOf(claim) < sortKeyOf(after)) &&
        (!status || claim.status === status) &&
        wanted.every((word) => wordsOf(claim).includes(word)),
    );
    const claims = await Promise.all(found.slice(0, limit).map(({ id }) => records.get('claim', id)));
    return claims.filter((claim) => claim !== null);
  }

  return {
    async page(filter, limit, after) {
      const claims = await matching(filter, limit, after?.claim);
      const details = await records.details(
        claims.filter(({ status }) => status === 'open').map(({ stopId }) => stopId),
      );
      return claims.map((claim) => ({ claim, detail: details.find(({ stop }) => stop.id === claim.stopId) ?? null }));
    },
    async totals() {
      const claims = await indexed();
      const timeZone = device.timeZone();
      const year = yearOfDay(dayFinder(timeZone)(device.clock()));
      return {
        waitingCents: claims
          .filter(({ status, billedAt }) => status === 'open' && billedAt)
          .reduce((sum, { amountCents, paidCents }) => sum + Math.max(0, amountCents - (paidCents ?? 0)), 0),
        paidThisYearCents: yearTotals(dateClaims(claims, timeZone), year).paidCents,
      };
    },
  };
}
