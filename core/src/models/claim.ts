import { z } from 'zod';
import { emailSchema, idSchema, instantSchema, paidCentsSchema, versionSchema } from './fields';

export const deliverySchema = z.enum(['queued', 'sent', 'failed']);
export type Delivery = z.infer<typeof deliverySchema>;

const mailOutcome = {
  /** Why the mail was refused, in words for the driver. */
  failure: z.string().nullable(),
  /** The server has no mail account, so it filed the message and delivered it to nobody. */
  undelivered: z.boolean(),
};

export const advanceNoticeSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  to: emailSchema,
  status: deliverySchema,
  /** When the mail really left. */
  sentAt: instantSchema.nullable(),
  createdAt: instantSchema,
  ...mailOutcome,
});
export type AdvanceNotice = z.infer<typeof advanceNoticeSchema>;

/** One id is one email. A retry after a failure is a new notice. */
export const advanceNoticeWriteSchema = advanceNoticeSchema.pick({ id: true, stopId: true, to: true }).extend({
  /** A phone's copy of a notice that the server lost. Nothing is mailed. */
  restored: advanceNoticeSchema.optional(),
});
export type AdvanceNoticeWrite = z.infer<typeof advanceNoticeWriteSchema>;

export const claimStatusSchema = z.enum(['open', 'paid', 'denied']);
export type ClaimStatus = z.infer<typeof claimStatusSchema>;

export const claimSchema = z.object({
  id: idSchema,
  /** The stop may have been deleted since; a closed claim outlives it for the tax report. */
  stopId: idSchema,
  amountCents: z.int(),
  billableMin: z.int(),
  /** When the present invoice left, or null while its notice 1 has not. */
  sentAt: instantSchema.nullable(),
  /** When the first invoice of this claim left. Reports count it as billed on this date. */
  billedAt: instantSchema.nullable(),
  to: emailSchema,
  noticesSent: z.int().min(0).max(4),
  nextNoticeAt: instantSchema.nullable(),
  status: claimStatusSchema,
  paidCents: z.int().nullable(),
  /** For a paid claim, the date the money was received. */
  closedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  selfSent: z.boolean(),
  /** The server lost this invoice and has only a phone's word for it, so no notice follows by itself. */
  restored: z.boolean().default(false),
  /** The latest notice's fate. */
  delivery: deliverySchema,
  ...mailOutcome,
  history: z.array(z.object({ notice: z.int(), to: z.string(), sentAt: instantSchema, amountCents: z.int() })),
  invoiceNo: z.string(),
  /** `invoiceFingerprint` of the stop when it was invoiced. */
  fingerprint: z.string(),
  loadNo: z.string(),
  brokerName: z.string(),
  facilityName: z.string(),
  version: versionSchema,
});
export type Claim = z.infer<typeof claimSchema>;

export const claimSendSchema = z.object({
  stopId: idSchema,
  to: emailSchema,
  amountCents: z.int().min(0).optional(),
  /** Set for "I sent it myself": when the driver did. No mail is sent. */
  selfSentAt: instantSchema.optional(),
  /** Replaces the invoice of an open claim and restarts its notices. */
  corrected: z.boolean().optional(),
  version: versionSchema.optional(),
});
export type ClaimSend = z.infer<typeof claimSendSchema>;

/** Status "open" undoes a mistaken close. */
export const claimStatusChangeSchema = z
  .object({
    status: claimStatusSchema,
    paidCents: paidCentsSchema.nullish(),
    closedAt: instantSchema.nullish(),
    version: versionSchema.optional(),
  })
  .refine((change) => change.status !== 'paid' || typeof change.paidCents === 'number', {
    path: ['paidCents'],
    error: 'Enter the amount you received.',
  });
export type ClaimStatusChange = z.infer<typeof claimStatusChangeSchema>;

/** A phone's copy of a claim that the server lost, wholly or in part. Nothing is mailed. */
export const claimRestoreSchema = z.object({ restored: claimSchema });
export type ClaimRestore = z.infer<typeof claimRestoreSchema>;

/** A write whose version is not above the claim's is a replay, and changes nothing. */
export type ClaimWrite = ClaimSend | ClaimStatusChange;
