import type { BillingPlan, BillingStore, Receipt } from '@detention/core';

export interface PlanOffer {
  plan: BillingPlan;
  /** The amount billed each period, as the store words it: "$9.99". */
  price: string;
  /** The same amount in hundredths, only to compare the plans. */
  priceCents: number;
  /** The store's free trial, when this driver may still take it. */
  trialDays: number | null;
}

export type PurchaseOutcome =
  | { kind: 'purchased'; receipt: Receipt }
  /** Awaits approval or payment. Google gives a receipt already; Apple's turns up in `entitlement()`. */
  | { kind: 'pending'; receipt: Receipt | null }
  | { kind: 'cancelled' }
  | { kind: 'failed'; message: string };

/** The phone's store. It only hands over receipts: the server decides what they are worth. */
export interface Billing {
  store: BillingStore;
  /** Rejects when the store can't be reached. */
  getPlans(): Promise<PlanOffer[]>;
  /** `accountId` goes to Apple as `appAccountToken`, and to Google as `obfuscatedAccountId`. */
  purchase(plan: BillingPlan, accountId: string): Promise<PurchaseOutcome>;
  /** Asks the store for its account's purchases, and may show its sign-in. */
  restore(): Promise<Receipt[]>;
  /** The purchases that the store already holds on this phone. Never shows anything. */
  entitlement(): Promise<Receipt[]>;
}
