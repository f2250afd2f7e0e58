import { z } from 'zod';
import { deliverySchema, mailOutcomeFields } from './advance-notice';
import { claimMailSchema, paymentSchema, sentInvoiceSchema } from './claim-facts';
import { withFacts } from './claim-upgrade';
import { emailSchema, idSchema, instantSchema, orNull, versionSchema } from './fields';

export const claimStatusSchema = z.enum(['open', 'paid', 'denied', 'withdrawn']);
export type ClaimStatus = z.infer<typeof claimStatusSchema>;

/** What `summarized` works out from the facts. It speaks of the invoice that stands. */
const summarySchema = z.object({
  amountCents: z.int(),
  billableMin: z.int(),
  /** When the invoice left, or null while its notice 1 has not. */
  sentAt: instantSchema.nullable(),
  /** When the first invoice of this claim left. Reports count it as billed on this date. */
  billedAt: instantSchema.nullable(),
  /** The first of the recipients. */
  to: emailSchema,
  noticesSent: z.int().min(0).max(4),
  nextNoticeAt: instantSchema.nullable(),
  /** The sum of the payments, or null with none. */
  paidCents: z.int().nullable(),
  selfSent: z.boolean(),
  /** The server lost this invoice and has only a phone's word for it, so no notice follows by itself. */
  restored: z.boolean().default(false),
  /** The latest notice's fate. */
  delivery: deliverySchema,
  ...mailOutcomeFields,
  history: z.array(z.object({ notice: z.int(), to: z.string(), sentAt: instantSchema, amountCents: z.int() })),
  fingerprint: z.string(),
  brokerId: orNull(idSchema),
  payee: orNull(z.string()),
  loadNo: z.string(),
  brokerName: z.string(),
  facilityName: z.string(),
});

const factsSchema = z.object({
  id: idSchema,
  /** The stop may have been deleted since; a closed claim outlives it for the tax report. */
  stopId: idSchema,
  stopType: orNull(z.enum(['pickup', 'delivery'])),
  /** When the truck arrived. */
  stopAt: orNull(instantSchema),
  invoiceNo: z.string(),
  createdAt: instantSchema,
  status: claimStatusSchema,
  /** For a paid claim, the date the last money was received. */
  closedAt: instantSchema.nullable(),
  /** The broker approved it, to be paid by this moment. */
  payBy: orNull(instantSchema),
  /** Guards `payBy` alone, so that an approval and a close from two phones both count. */
  approvalVersion: orNull(versionSchema),
  invoices: z.array(sentInvoiceSchema).default([]),
  mails: z.array(claimMailSchema).default([]),
  payments: z.array(paymentSchema).default([]),
  version: versionSchema,
});
export type ClaimFacts = z.infer<typeof factsSchema>;

export const claimSchema = factsSchema.extend(summarySchema.shape).overwrite(withFacts);
export type Claim = z.infer<typeof claimSchema>;
