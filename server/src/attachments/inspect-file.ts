import type { Attachment, AttachmentKind } from '@detention/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../http/errors';

const MAX_MEGAPIXELS = 64;

const ACCEPTED: Record<AttachmentKind, { mimes: Attachment['mime'][]; message: string }> = {
  bol: { mimes: ['image/jpeg', 'image/png'], message: 'A BOL photo must be a JPEG or PNG picture.' },
  eld: {
    mimes: ['image/jpeg', 'image/png', 'application/pdf'],
    message: 'An ELD log must be a PDF, or a JPEG or PNG screenshot.',
  },
};

/** The type by the file's bytes, whatever its name says. A picture must decode to its end. */
export async function inspectFile(kind: AttachmentKind, bytes: Buffer): Promise<Attachment['mime']> {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mime = ACCEPTED[kind].mimes.find((accepted) => accepted === found?.mime);
  if (!mime) throw new ApiError(415, { code: 'file_type', field: 'file', message: ACCEPTED[kind].message });
  if (mime === 'application/pdf') return mime;
  try {
    await sharp(bytes, { failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .resize(16, 16, { fit: 'fill' })
      .raw()
      .toBuffer();
    return mime;
  } catch {
    const message = `That picture is damaged or over ${MAX_MEGAPIXELS} megapixels. Take or pick it again.`;
    throw new ApiError(422, { code: 'file_damaged', field: 'file', message });
  }
}
