import type { BillingPlan, Subscription } from '@detention/core';

/** One transaction: a paid or trial stretch of a subscription. */
export interface ApplePeriod {
  id: string;
  signedMs: number;
  plan: BillingPlan;
  startsMs: number;
  endsMs: number;
  isTrial: boolean;
  isUpgraded: boolean;
  revokedMs: number | null;
}

export interface AppleRenewal {
  signedMs: number;
  autoRenews: boolean;
  isRetrying: boolean;
  graceEndsMs: number | null;
}

/** All that Apple has said about one subscription. A single receipt or notification has this shape too. */
export interface AppleFacts {
  store: 'apple';
  isTest: boolean;
  periods: ApplePeriod[];
  renewal: AppleRenewal | null;
}

/** Google's answer about one purchase token. */
export interface GoogleReading {
  /** Drawn before asking, so a slow answer can't overwrite a later one. */
  turn: number;
  plan: BillingPlan;
  status: Subscription['status'];
  endsMs: number | null;
  orderId: string | null;
  isTest: boolean;
  /** Set until Google hears that the driver got what they paid for. It refunds them after three days. */
  productToAcknowledge: string | null;
}

/** All that Google has said about one purchase token. A single answer has this shape too. */
export interface GoogleFacts {
  store: 'google';
  reading: GoogleReading | null;
  refundedOrderIds: string[];
  /** A plan change or a new sign-up gave the subscription another token. */
  isReplaced: boolean;
}

export type StoreFacts = AppleFacts | GoogleFacts;
