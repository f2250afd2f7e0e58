import type { Attachment, AttachmentKind } from '@detention/core';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../http/errors';
import { checkedPicture } from './pictures';

const ACCEPTED: Record<AttachmentKind, { mimes: Attachment['mime'][]; message: string }> = {
  bol: { mimes: ['image/jpeg', 'image/png'], message: 'A BOL photo must be a JPEG or PNG picture.' },
  eld: {
    mimes: ['image/jpeg', 'image/png', 'application/pdf'],
    message: 'An ELD log must be a PDF, or a JPEG or PNG screenshot.',
  },
};

/** The type by the file's bytes, whatever its name says, and the bytes to keep. A picture must decode to its end. */
export async function inspectFile(
  ownerId: string,
  kind: AttachmentKind,
  bytes: Buffer,
): Promise<{ mime: Attachment['mime']; kept: Buffer }> {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mime = ACCEPTED[kind].mimes.find((accepted) => accepted === found?.mime);
  if (!mime) throw new ApiError(415, { code: 'file_type', field: 'file', message: ACCEPTED[kind].message });
  const kept = mime === 'application/pdf' ? bytes : await checkedPicture(ownerId, bytes);
  if (kept) return { mime, kept };
  const message = 'That picture is damaged or has too many pixels. Take it again, or pick a smaller one.';
  throw new ApiError(422, { code: 'file_damaged', field: 'file', message });
}
