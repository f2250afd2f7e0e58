import { DAY_MS, MINUTE_MS, type Subscription } from '@detention/core';
import type { GoogleFacts } from '../../db/tables/store-facts';
import type { Standing } from '../standing';

export const NO_GOOGLE_FACTS: GoogleFacts = { store: 'google', reading: null, refundedOrderIds: [], isReplaced: false };

const ENTITLING: Subscription['status'][] = ['trial', 'active', 'cancelled', 'grace'];

/** Keeps the latest reading and every refund, so order and repetition make no difference. */
export function mergeGoogleFacts(known: GoogleFacts, heard: GoogleFacts): GoogleFacts {
  return {
    store: 'google',
    reading: (heard.reading?.turn ?? 0) > (known.reading?.turn ?? 0) ? heard.reading : known.reading,
    refundedOrderIds: [...new Set([...known.refundedOrderIds, ...heard.refundedOrderIds])].sort(),
    isReplaced: known.isReplaced || heard.isReplaced,
  };
}

export function googleStanding({ reading, refundedOrderIds, isReplaced }: GoogleFacts): Standing | null {
  if (!reading || isReplaced) return null;
  const { plan, endsMs, orderId, isTest } = reading;
  const status = orderId !== null && refundedOrderIds.includes(orderId) ? 'refunded' : reading.status;
  return { store: 'google', plan, status, isTest, endsMs, entitles: ENTITLING.includes(status) };
}

export const RETRY_MS = 5 * MINUTE_MS;

/** When to ask Google again unprompted, so that neither a failed call nor a lost notification costs a driver Pro. */
export function nextCheckMs(facts: GoogleFacts, nowMs: number): number | null {
  const standing = googleStanding(facts);
  if (!standing || standing.status === 'expired' || standing.status === 'refunded') return null;
  if (!standing.entitles) return nowMs + DAY_MS;
  return Math.max(nowMs + RETRY_MS, facts.reading?.productToAcknowledge ? 0 : (standing.endsMs ?? 0));
}
