import sharp, { type Metadata, type Sharp } from 'sharp';
import { answerTasks } from '../helper-process';
import { withoutPngText } from './png-text';

export type PictureTask = { bytes: Buffer; mostBytes: number } & (
  { work: 'check'; mostPixels: number } | { work: 'strip' } | { work: 'print' }
);

/** Null for a picture that can't be decoded, and 'unchanged' saves sending a large one back. */
export type PictureAnswer = Buffer | 'unchanged' | null;

/** An interlaced or progressive picture can't be decoded strip by strip, so all of it lies in memory at once. */
const MOST_BYTES_DECODED = 160e6;
/** A strip is as wide as the picture, so 8 rows of 8 million pixels take 7 GB. A phone's panorama just fits. */
const MOST_WIDTH = 16_384;
/** Turning a picture holds all of it too. This is 400 dots per inch on a Letter page. */
const MOST_PIXELS_REDRAWN = 16e6;
/** sharp reads only the notes ahead of the pixels. More can follow them, or come with an appended picture. */
const NOTE_MARKS = ['Exif\0\0', 'eXIf', '<x:xmpmeta'];
const PRINTED_SIDES = [1_600, 1_280, 1_000, 700];
const NO_LARGER = { fit: 'inside', withoutEnlargement: true } as const;

sharp.cache(false);
sharp.concurrency(1);

function fitsInMemory({ isProgressive, width, height, channels, format, depth }: Metadata): boolean {
  const bytesPerSample = format === 'png' && depth === 'uchar' ? 1 : 2;
  return !isProgressive || width * height * channels * bytesPerSample <= MOST_BYTES_DECODED;
}

const hasNotes = (bytes: Buffer, { exif, xmp, iptc }: Metadata): boolean =>
  !!(exif ?? xmp ?? iptc) || NOTE_MARKS.some((mark) => bytes.includes(mark));

/** Upright, since the turn is one of the notes that go. It can come out far larger than it came in. */
async function redraw(
  picture: Sharp,
  facts: Metadata,
  mostBytes: number,
  mostPixels = MOST_PIXELS_REDRAWN,
): Promise<Buffer> {
  const { width, height } = facts.autoOrient;
  const pixels = Math.min(mostPixels, width * height);
  const upright = picture
    .clone()
    .autoOrient()
    .resize(Math.ceil(width * Math.sqrt(pixels / (width * height))));
  const drawn = await (facts.format === 'png' ? upright.png() : upright.jpeg({ quality: 88 })).toBuffer();
  return drawn.length <= mostBytes
    ? drawn
    : redraw(picture, facts, mostBytes, (0.8 * pixels * mostBytes) / drawn.length);
}

async function jpegWithin(picture: Sharp, mostBytes: number, [side, ...smaller] = PRINTED_SIDES): Promise<Buffer> {
  const jpeg = await picture.clone().resize(side, side, NO_LARGER).jpeg({ quality: 70 }).toBuffer();
  return jpeg.length <= mostBytes || smaller.length === 0 ? jpeg : jpegWithin(picture, mostBytes, smaller);
}

/** Decodes once, however many sizes it then has to try. */
async function shrink(picture: Sharp, mostBytes: number): Promise<Buffer> {
  const [side] = PRINTED_SIDES;
  const { data, info } = await picture
    .autoOrient()
    .resize(side, side, NO_LARGER)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jpegWithin(
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } }),
    mostBytes,
  );
}

async function handle(task: PictureTask): Promise<PictureAnswer> {
  const bytes = withoutPngText(task.bytes);
  const undrawn = bytes.length === task.bytes.length ? 'unchanged' : bytes;
  const picture = sharp(bytes, { failOn: 'error' });
  const facts = await picture.metadata();
  // Saves memory on a 16-bit picture. On a JPEG it would stop the decoder from shrinking as it reads.
  if (facts.depth !== 'uchar') picture.pipelineColourspace('srgb');
  if (task.work === 'strip' && !hasNotes(bytes, facts)) return undrawn;
  if (Math.max(facts.width, facts.autoOrient.width) > MOST_WIDTH) return null;
  if (task.work === 'print') return shrink(picture, task.mostBytes);
  if (task.work === 'check' && (facts.width * facts.height > task.mostPixels || !fitsInMemory(facts))) return null;
  if (hasNotes(bytes, facts)) return redraw(picture, facts, task.mostBytes);
  await picture.resize(16, 16, { fit: 'fill' }).raw().toBuffer();
  return undrawn;
}

answerTasks((task: PictureTask) => handle(task).catch(() => null));
