import { idSchema } from '@detention/core';
import { z } from 'zod';
import type { AppleRenewal } from '../../db/tables/store-facts';
import type { AppleConfig } from '../../settings/billing';
import type { PurchaseEvent } from '../event';
import { invalidReceipt, otherApp, otherProduct } from '../refusals';
import { verifyAppleSignature } from './signature';

const environmentSchema = z.enum(['Production', 'Sandbox']);

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: environmentSchema,
  signedDate: z.int(),
  purchaseDate: z.int(),
  expiresDate: z.int().optional(),
  revocationDate: z.int().optional(),
  isUpgraded: z.boolean().default(false),
  offerDiscountType: z.string().optional(),
  appAccountToken: idSchema.optional().catch(undefined),
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({
  originalTransactionId: z.string(),
  environment: environmentSchema,
  signedDate: z.int(),
  autoRenewStatus: z.int(),
  isInBillingRetryPeriod: z.boolean().default(false),
  gracePeriodExpiresDate: z.int().optional(),
});

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.int(),
  data: z
    .object({
      bundleId: z.string(),
      appAppleId: z.int().optional(),
      environment: environmentSchema,
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

const ENDING_TYPES = ['EXPIRED', 'GRACE_PERIOD_EXPIRED'];
const CHANGING_TYPES = [
  ...ENDING_TYPES,
  ...['SUBSCRIBED', 'DID_RENEW', 'OFFER_REDEEMED', 'RENEWAL_EXTENDED', 'DID_FAIL_TO_RENEW'],
  ...['DID_CHANGE_RENEWAL_PREF', 'DID_CHANGE_RENEWAL_STATUS', 'REFUND', 'REVOKE', 'REFUND_REVERSED'],
];

async function open<Payload>(jws: string, schema: z.ZodType<Payload>, config: AppleConfig): Promise<Payload> {
  try {
    return schema.parse(await verifyAppleSignature(jws, config.rootSha256));
  } catch {
    throw invalidReceipt();
  }
}

async function openTransaction(jws: string, config: AppleConfig): Promise<Transaction> {
  const transaction = await open(jws, transactionSchema, config);
  if (transaction.bundleId !== config.bundleId) throw otherApp();
  return transaction;
}

function toEvent(transaction: Transaction, renewal: AppleRenewal | null, config: AppleConfig): PurchaseEvent | null {
  const { environment, expiresDate, purchaseDate, appAccountToken } = transaction;
  const plan = config.products.get(transaction.productId);
  if (!plan || expiresDate === undefined) return null;
  const period = {
    id: transaction.transactionId,
    signedMs: transaction.signedDate,
    plan,
    startsMs: purchaseDate,
    endsMs: expiresDate,
    isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
    isUpgraded: transaction.isUpgraded,
    revokedMs: transaction.revocationDate ?? null,
  };
  return {
    key: `${environment}:${transaction.originalTransactionId}`,
    // App Review buys in the sandbox against the live server, so those purchases count, flagged as tests.
    facts: { store: 'apple', isTest: environment === 'Sandbox', periods: [period], renewal },
    buyer: appAccountToken ? { accountId: appAccountToken, paidMs: purchaseDate } : null,
  };
}

export async function readAppleReceipt(signedTransaction: string, config: AppleConfig): Promise<PurchaseEvent> {
  const event = toEvent(await openTransaction(signedTransaction, config), null, config);
  if (!event) throw otherProduct();
  return event;
}

/** Null for a genuine notification that changes nothing here. */
export async function readAppleNotification(signedPayload: string, config: AppleConfig): Promise<PurchaseEvent | null> {
  const { notificationType, signedDate, data } = await open(signedPayload, notificationSchema, config);
  if (!data) return null;
  const { bundleId, appAppleId, environment, signedTransactionInfo, signedRenewalInfo } = data;
  if (bundleId !== config.bundleId || (environment === 'Production' && appAppleId !== config.appId)) throw otherApp();
  if (!CHANGING_TYPES.includes(notificationType) || !signedTransactionInfo) return null;

  const transaction = await openTransaction(signedTransactionInfo, config);
  const info = signedRenewalInfo ? await open(signedRenewalInfo, renewalSchema, config) : null;
  const isSameSubscription =
    !info || (info.environment === environment && info.originalTransactionId === transaction.originalTransactionId);
  if (transaction.environment !== environment || !isSameSubscription) throw invalidReceipt();

  // An ending takes effect at once, whatever later dates its parts still carry.
  const latestMs = ENDING_TYPES.includes(notificationType) ? signedDate : Infinity;
  const capped = (dateMs: number | undefined): number | undefined => dateMs && Math.min(dateMs, latestMs);
  const renewal = info && {
    signedMs: info.signedDate,
    autoRenews: info.autoRenewStatus === 1,
    isRetrying: info.isInBillingRetryPeriod,
    graceEndsMs: notificationType === 'EXPIRED' ? null : (capped(info.gracePeriodExpiresDate) ?? null),
  };
  return toEvent({ ...transaction, expiresDate: capped(transaction.expiresDate) }, renewal, config);
}
