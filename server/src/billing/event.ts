import type { StoreFacts } from '../db/tables/store-facts';
import { appleStanding, mergeAppleFacts } from './apple/facts';
import { googleStanding, mergeGoogleFacts } from './google/facts';
import type { Standing } from './standing';

/** Something that a store has verifiably said about one purchase. */
export interface PurchaseEvent {
  /** Apple's environment and original transaction id, or Google's purchase token. */
  key: string;
  facts: StoreFacts;
  /** The account that the app attached to the payment, and when that payment was made. */
  buyer: { accountId: string; paidMs: number } | null;
  /** An earlier purchase that this one carries on from. */
  follows?: { key: string; replaces: boolean };
}

export function mergeFacts(known: StoreFacts, heard: StoreFacts): StoreFacts {
  if (known.store === 'apple' && heard.store === 'apple') return mergeAppleFacts(known, heard);
  if (known.store === 'google' && heard.store === 'google') return mergeGoogleFacts(known, heard);
  throw new Error('A purchase belongs to one store.');
}

export function standingOf(facts: StoreFacts): Standing | null {
  return facts.store === 'apple' ? appleStanding(facts) : googleStanding(facts);
}
