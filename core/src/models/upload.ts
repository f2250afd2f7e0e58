import { z } from 'zod';
import { attachmentSchema, attachmentUploadSchema } from './attachment';

/** Small enough for one bar of signal. Only a file's last piece may be smaller. */
export const MIN_PIECE_BYTES = 16 * 1024;
/** A phone encodes each piece on the thread that takes taps, so they stay small on good signal too. */
export const MAX_PIECE_BYTES = 256 * 1024;

export const uploadStartSchema = attachmentUploadSchema.extend({ sizeBytes: z.int().min(1, 'The file is empty.') });
export type UploadStart = z.infer<typeof uploadStartSchema>;

/** Send on from `receivedBytes` until `attachment` is there. */
export const uploadStateSchema = z.object({ receivedBytes: z.int().min(0), attachment: attachmentSchema.nullable() });
export type UploadState = z.infer<typeof uploadStateSchema>;
