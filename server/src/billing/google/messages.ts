import { idSchema, type Subscription } from '@detention/core';
import { z } from 'zod';
import type { GoogleFacts } from '../../db/tables/store-facts';
import type { Products } from '../../settings/billing';
import type { PurchaseEvent } from '../event';
import { NO_GOOGLE_FACTS } from './facts';
import type { PlaySubscription } from './play-api';

const STATUS_BY_STATE: Record<string, Subscription['status']> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
};
const NEVER_PAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];
const SUBSCRIPTION_REVOKED = 12;

/** A reason to read a purchase, and what is known of a refund, which the reading does not show. */
export interface GooglePrompt {
  purchaseToken: string;
  refundedOrderId?: string;
  isRevoked?: boolean;
}

/** Null when the purchase holds none of our products. */
export function toGoogleEvent(
  prompt: GooglePrompt,
  subscription: PlaySubscription,
  turn: number,
  products: Products,
): PurchaseEvent | null {
  // During a deferred plan change, the item that is yet to begin has no expiry.
  const [item] = subscription.lineItems
    .filter(({ productId }) => products.has(productId))
    .sort((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
  const plan = item && products.get(item.productId);
  if (!plan) return null;

  const { subscriptionState: state, linkedPurchaseToken, outOfAppPurchaseContext: resumed } = subscription;
  const status = STATUS_BY_STATE[state] ?? 'expired';
  const orderId = item.latestSuccessfulOrderId ?? null;
  const refundedOrderId = prompt.isRevoked ? orderId : prompt.refundedOrderId;
  const awaitsUs = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const facts: GoogleFacts = {
    ...NO_GOOGLE_FACTS,
    refundedOrderIds: refundedOrderId ? [refundedOrderId] : [],
    reading: {
      turn,
      plan,
      status: status === 'active' && item.offerPhase?.freeTrial ? 'trial' : status,
      endsMs: item.expiryTime ?? null,
      orderId,
      isTest: subscription.testPurchase !== undefined,
      productToAcknowledge: awaitsUs ? item.productId : null,
    },
  };

  const account = subscription.externalAccountIdentifiers ?? resumed?.expiredExternalAccountIdentifiers;
  const accountId = idSchema.safeParse(account?.obfuscatedExternalAccountId).data;
  const earlierToken = linkedPurchaseToken ?? resumed?.expiredPurchaseToken;
  return {
    key: prompt.purchaseToken,
    facts,
    buyer: accountId ? { accountId, paidMs: subscription.startTime ?? 0 } : null,
    follows: earlierToken ? { key: earlierToken, replaces: !NEVER_PAID_STATES.includes(state) } : undefined,
  };
}

const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ notificationType: z.int(), purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string(), orderId: z.string().optional() }).optional(),
});

/** Null for anything but news of this app's subscriptions. Pub/Sub would resend what we refused, for days. */
export function readGoogleNotification(base64: string, packageName: string): GooglePrompt | null {
  let notification: z.infer<typeof notificationSchema>;
  try {
    notification = notificationSchema.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
  } catch {
    return null;
  }
  if (notification.packageName !== packageName) return null;
  const { subscriptionNotification: change, voidedPurchaseNotification: refund } = notification;
  if (refund) return { purchaseToken: refund.purchaseToken, refundedOrderId: refund.orderId };
  if (!change) return null;
  return { purchaseToken: change.purchaseToken, isRevoked: change.notificationType === SUBSCRIPTION_REVOKED };
}
