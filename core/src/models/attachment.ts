import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** BOLs, rate confirmations and receipts together, as photos or PDFs. */
export const MAX_PHOTOS_PER_STOP = 20;
export const MAX_ELD_LOGS_PER_STOP = 5;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

export const attachmentKindSchema = z.enum(['bol', 'rateCon', 'receipt', 'eld']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

/** 128 random bits or more, made by the phone so that an invoice printed offline has its links. */
export const linkTokenSchema = z.string().regex(/^[A-Za-z0-9_-]{22,64}$/, 'Must be 22 to 64 URL-safe characters.');

export const attachmentSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  kind: attachmentKindSchema,
  mime: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  linkToken: linkTokenSchema,
  createdAt: instantSchema,
  uploaded: z.boolean(),
  remoteUrl: z.string().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** The text parts of `POST /attachments`; the bytes go in the part named `file`. */
export const attachmentUploadSchema = attachmentSchema
  .pick({ id: true, stopId: true, kind: true, linkToken: true, createdAt: true })
  .partial({ linkToken: true, createdAt: true });
export type AttachmentUpload = z.infer<typeof attachmentUploadSchema>;
