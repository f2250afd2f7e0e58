import { Mutex } from 'async-mutex';
import sharp from 'sharp';

/** All of an invoice's photos. As a mail attachment that is about 8 MB, under the common limit of 10. */
export const PHOTO_BUDGET_BYTES = 6_000_000;

const LONGEST_SIDES = [1_600, 1_280, 1_000, 700];

// sharp shares Node's four pool threads with file writes and password hashes, so it gets one of them.
const oneAtATime = new Mutex();

/** An upright JPEG as a data URI, as large as fits `mostBytes`. Null for a file that can't be decoded. */
export async function printablePhoto(original: Buffer, mostBytes: number): Promise<string | null> {
  let jpeg: Buffer | null = null;
  for (const side of LONGEST_SIDES) {
    const resized = sharp(original)
      .autoOrient()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 });
    jpeg = await oneAtATime.runExclusive(() => resized.toBuffer()).catch(() => null);
    if (!jpeg || jpeg.length <= mostBytes) break;
  }
  return jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
