import { MAX_ATTACHMENT_BYTES, MINUTE_MS } from '@detention/core';
import { createHelper } from '../helper-process';
import type { PictureAnswer, PictureTask } from './picture-worker';

const MAX_MEGAPIXELS = 64;

/** One picture is decoded at a time, which bounds the memory. */
const decoder = createHelper<PictureTask, PictureAnswer>({
  module: new URL('picture-worker', import.meta.url),
  taskLimitMs: MINUTE_MS,
  idleLimitMs: 10 * MINUTE_MS,
});

async function decode(ownerId: string, task: PictureTask): Promise<Buffer | null> {
  const answer = await decoder.run(task, ownerId);
  return answer === 'unchanged' ? task.bytes : answer;
}

/** The picture without EXIF and the like, which may hold a position. Null if it is damaged or too large. */
export function checkedPicture(ownerId: string, bytes: Buffer): Promise<Buffer | null> {
  return decode(ownerId, { work: 'check', bytes, mostBytes: MAX_ATTACHMENT_BYTES, mostPixels: MAX_MEGAPIXELS * 1e6 });
}

/** The same for a picture that is already stored, and so is not refused for its size. */
export function strippedPicture(ownerId: string, bytes: Buffer): Promise<Buffer | null> {
  return decode(ownerId, { work: 'strip', bytes, mostBytes: MAX_ATTACHMENT_BYTES });
}

/** An upright JPEG as a data URI, as large as fits `mostBytes`. */
export async function printablePicture(ownerId: string, bytes: Buffer, mostBytes: number): Promise<string | null> {
  const jpeg = await decode(ownerId, { work: 'print', bytes, mostBytes });
  return jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
