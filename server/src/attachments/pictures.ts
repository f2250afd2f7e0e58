import { MINUTE_MS } from '@detention/core';
import { createHelper } from '../helper-process';
import type { PictureTask } from './picture-worker';

const MAX_MEGAPIXELS = 64;

/** One picture is decoded at a time, which bounds the memory. It answers null for one that it can't decode. */
const decoder = createHelper<PictureTask, Buffer | null>({
  module: new URL('picture-worker', import.meta.url),
  taskLimitMs: MINUTE_MS,
  idleLimitMs: 10 * MINUTE_MS,
});

/** The picture without EXIF and the like, which may hold a position. Null if it is damaged or too large. */
export function checkedPicture(ownerId: string, bytes: Buffer): Promise<Buffer | null> {
  return decoder.run({ work: 'check', bytes, mostPixels: MAX_MEGAPIXELS * 1e6 }, ownerId);
}

/** The same for a picture that is already stored, and so is not refused for its size. */
export function strippedPicture(ownerId: string, bytes: Buffer): Promise<Buffer | null> {
  return decoder.run({ work: 'strip', bytes }, ownerId);
}

/** An upright JPEG as a data URI, as large as fits `mostBytes`. */
export async function printablePicture(ownerId: string, bytes: Buffer, mostBytes: number): Promise<string | null> {
  const jpeg = await decoder.run({ work: 'print', bytes, mostBytes }, ownerId);
  return jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
