import { z } from 'zod';
import { refusedAddressSchema } from './claim-facts';
import { emailSchema, idSchema, instantSchema, MAX_RECIPIENTS, orNull, sendToSchema } from './fields';

export const deliverySchema = z.enum(['queued', 'sent', 'failed']);
export type Delivery = z.infer<typeof deliverySchema>;

export const mailOutcomeFields = {
  /** Why the mail was refused, in words for the driver. */
  failure: z.string().nullable(),
  /** The server has no mail account, so it filed the message and delivered it to nobody. */
  undelivered: z.boolean(),
};

export const advanceNoticeSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  /** The stop's broker at the time. Null if it had none yet, and in release 0.1. */
  brokerId: orNull(idSchema),
  to: emailSchema,
  /** The other recipients. */
  cc: z
    .array(emailSchema)
    .max(MAX_RECIPIENTS - 1)
    .default([]),
  /** Those that were refused or bounced. */
  refused: z.array(refusedAddressSchema).default([]),
  status: deliverySchema,
  /** What the driver must do before it can leave. */
  held: orNull(z.string()),
  /** When the mail really left. */
  sentAt: instantSchema.nullable(),
  createdAt: instantSchema,
  ...mailOutcomeFields,
});
export type AdvanceNotice = z.infer<typeof advanceNoticeSchema>;

/** One id is one email. A retry after a failure is a new notice. */
export const advanceNoticeWriteSchema = advanceNoticeSchema.pick({ id: true, stopId: true }).extend({
  to: sendToSchema,
  /** Given by a phone, since the stop may get another broker while the notice waits for a signal. */
  brokerId: idSchema.nullish(),
  /** A phone's copy of a notice that the server lost. Nothing is mailed. */
  restored: advanceNoticeSchema.optional(),
});
export type AdvanceNoticeWrite = z.infer<typeof advanceNoticeWriteSchema>;
