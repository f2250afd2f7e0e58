import { attachmentSchema, type Attachment } from '@detention/core';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../http/errors';
import { checkedPicture } from './pictures';

/** The type by the file's bytes, whatever its name says, and the bytes to keep. A picture must decode to its end. */
export async function inspectFile(ownerId: string, bytes: Buffer): Promise<{ mime: Attachment['mime']; kept: Buffer }> {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mime = attachmentSchema.shape.mime.options.find((accepted) => accepted === found?.mime);
  if (!mime)
    throw new ApiError(415, { code: 'file_type', field: 'file', message: 'The file must be a JPEG, a PNG or a PDF.' });
  const kept = mime === 'application/pdf' ? bytes : await checkedPicture(ownerId, bytes);
  if (kept) return { mime, kept };
  const message = 'That picture is damaged or has too many pixels. Take it again, or pick a smaller one.';
  throw new ApiError(422, { code: 'file_damaged', field: 'file', message });
}
