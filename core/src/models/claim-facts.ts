import { z } from 'zod';
import { emailSchema, idSchema, instantSchema, MAX_PAID_CENTS, MAX_RECIPIENTS, orNull, versionSchema } from './fields';

/* What happened to a claim. Entries are never taken out, so two copies of a claim can always be merged. */

const addressesSchema = z.array(emailSchema).min(1);

export const refusedAddressSchema = z.object({ address: emailSchema, reason: z.string() });
export type RefusedAddress = z.infer<typeof refusedAddressSchema>;

/** One sending of the invoice, by us or by the driver. */
export const sentInvoiceSchema = z.object({
  /** Names it within its claim, and rises with each sending. */
  serial: z.int(),
  /** The serial of the first sending that printed the same. */
  edition: z.int(),
  /** The date on the invoice. */
  issuedAt: instantSchema,
  to: addressesSchema.max(MAX_RECIPIENTS),
  /** The earlier invoices that these recipients had. */
  replaces: z.array(z.object({ to: addressesSchema, issuedAt: instantSchema })),
  selfSent: z.boolean(),
  /** A leased-on driver's record for their own carrier. */
  isRecord: z.boolean(),
  /** "I sent it myself" was a mistake. */
  undone: z.boolean(),
  /** The status that this sending ended, and that undoing it brings back. */
  reopened: orNull(z.enum(['denied', 'withdrawn'])),
  amountCents: z.int(),
  billableMin: z.int(),
  /** This and `payee` are null where an earlier release did not keep them. */
  brokerId: idSchema.nullable(),
  payee: z.string().nullable(),
  brokerName: z.string(),
  facilityName: z.string(),
  loadNo: z.string(),
  /** `invoiceFingerprint` of the stop. Empty for an invoice of which only the amount is known. */
  fingerprint: z.string(),
  /** The records that it was printed from, as JSON. Only an edition's first sending has them. */
  source: z.string().nullable(),
});
export type SentInvoice = z.infer<typeof sentInvoiceSchema>;

/** In place of a notice's number, for the mail that takes an invoice back. */
export const WITHDRAWAL = 0;

export const claimMailSchema = z.object({
  /** Its invoice's. */
  serial: z.int(),
  notice: z.int().min(WITHDRAWAL).max(4),
  /** Rises each time that the driver has a failed mail sent again. */
  attempt: z.int().min(0),
  to: addressesSchema,
  status: z.enum(['queued', 'sent', 'failed', 'cancelled']),
  /** When it left or was refused, and until then when it was queued. */
  at: instantSchema,
  /** What it asked for. */
  amountCents: z.int(),
  failure: z.string().nullable(),
  /** Those of `to` that were refused or bounced. */
  refused: z.array(refusedAddressSchema),
  undelivered: z.boolean(),
  /** What the driver must do before it can leave. */
  held: z.string().nullable(),
  /** The server lost it, and has only a phone's word for it. */
  restored: z.boolean(),
});
export type ClaimMail = z.infer<typeof claimMailSchema>;
export type ClaimMailKey = Pick<ClaimMail, 'serial' | 'notice' | 'attempt'>;

export const paymentSchema = z.object({
  id: z.string(),
  cents: z.int().positive().max(MAX_PAID_CENTS),
  receivedAt: instantSchema,
  /** Worked out from the total that a close gave, and so changed by the next such total. */
  fromTotal: z.boolean(),
  removed: z.boolean(),
  version: versionSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
