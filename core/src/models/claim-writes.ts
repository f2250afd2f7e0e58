import { z } from 'zod';
import { claimSchema, claimStatusSchema } from './claim';
import { idSchema, instantSchema, paidCentsSchema, sendToSchema, textSchema, versionSchema } from './fields';

export const claimSendSchema = z.object({
  stopId: idSchema,
  to: sendToSchema,
  amountCents: z.int().min(0).optional(),
  /** Set for "I sent it myself": when the driver did. No mail is sent. */
  selfSentAt: instantSchema.optional(),
  /** Replaces an invoice that has changed, or sends it to other addresses, and restarts the notices. */
  corrected: z.boolean().optional(),
  /** With `corrected`, sends a denied, withdrawn or release 0.1 claim's invoice again though no change shows. */
  status: z.literal('open').optional(),
  /** If the invoice is now for another broker or for the driver's carrier, withdraws it from those who had it. */
  withdrawEarlier: z.boolean().optional(),
  /** The driver closed the claim before this send left the phone. It makes the claim and mails nothing. */
  cancelled: z.boolean().optional(),
  version: versionSchema.optional(),
});
export type ClaimSend = z.infer<typeof claimSendSchema>;

const paymentIdSchema = textSchema(64).min(1, 'Give the payment an id.');

export const claimChangeSchema = z
  .object({
    /** "open" undoes a mistaken close. */
    status: claimStatusSchema.optional(),
    /** With status "paid": all that was received. */
    paidCents: paidCentsSchema.nullish(),
    closedAt: instantSchema.nullish(),
    /** Adds a payment, or mends the one with this id. */
    payment: z.object({ id: paymentIdSchema, cents: paidCentsSchema, receivedAt: instantSchema }).optional(),
    removePayment: paymentIdSchema.optional(),
    /** Holds the notices until then. Null takes the approval back. */
    payBy: instantSchema.nullish(),
    /** Dates "I sent it myself" again. Null undoes it. */
    selfSentAt: instantSchema.nullish(),
    /** The invoice that `selfSentAt` is meant for. Once that is undone, the one before it is left alone. */
    serial: z.int().optional(),
    version: versionSchema.optional(),
  })
  .refine(
    ({ status, payment, removePayment, payBy, selfSentAt }) =>
      [status, payment, removePayment, payBy, selfSentAt].some((field) => field !== undefined),
    { path: ['status'], error: 'Give a status, a payment, or a stop and an address to send to.' },
  );
export type ClaimChange = z.infer<typeof claimChangeSchema>;

/** A phone's copy of a claim that the server lost, wholly or in part. Nothing is mailed. */
export const claimRestoreSchema = z.object({ restored: claimSchema });
export type ClaimRestore = z.infer<typeof claimRestoreSchema>;

/** A write whose version is not above the claim's is a replay. A payment and an approval are weighed by their own. */
export type ClaimWrite = ClaimSend | ClaimChange;

export function isClaimSend(write: ClaimWrite | ClaimRestore): write is ClaimSend {
  return 'stopId' in write;
}
