import sharp, { type Metadata, type Sharp } from 'sharp';
import { answerTasks } from '../helper-process';

export type PictureTask = { bytes: Buffer } & (
  { work: 'check'; mostPixels: number } | { work: 'strip' } | { work: 'print'; mostBytes: number }
);

/** An interlaced or progressive picture can't be decoded strip by strip, so all of it lies in memory at once. */
const MOST_BYTES_DECODED = 160e6;
/** Turning a picture holds all of it too. This is 400 dots per inch on a Letter page. */
const MOST_PIXELS_REDRAWN = 16e6;
const PRINTED_SIDES = [1_600, 1_280, 1_000, 700];

sharp.cache(false);
sharp.concurrency(1);

function fitsInMemory({ isProgressive, width, height, channels, format, depth }: Metadata): boolean {
  const bytesPerSample = format === 'png' && depth === 'uchar' ? 1 : 2;
  return !isProgressive || width * height * channels * bytesPerSample <= MOST_BYTES_DECODED;
}

const hasNotes = ({ exif, xmp, iptc, comments }: Metadata): boolean => !!(exif ?? xmp ?? iptc ?? comments);

/** Upright, since the turn is one of the notes that go. */
function redraw(picture: Sharp, { format, autoOrient: { width, height } }: Metadata): Promise<Buffer> {
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS_REDRAWN / (width * height)));
  const upright = picture.autoOrient().resize(Math.ceil(width * scale));
  return (format === 'png' ? upright.png() : upright.jpeg({ quality: 88 })).toBuffer();
}

async function shrink(picture: Sharp, mostBytes: number, [side, ...smaller] = PRINTED_SIDES): Promise<Buffer> {
  const jpeg = await picture
    .clone()
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
  return jpeg.length <= mostBytes || smaller.length === 0 ? jpeg : shrink(picture, mostBytes, smaller);
}

async function handle(task: PictureTask): Promise<Buffer | null> {
  const picture = sharp(task.bytes, { failOn: 'error' });
  if (task.work === 'print') return shrink(picture, task.mostBytes);
  const facts = await picture.metadata();
  if (task.work === 'check' && (facts.width * facts.height > task.mostPixels || !fitsInMemory(facts))) return null;
  if (hasNotes(facts)) return redraw(picture, facts);
  await picture.resize(16, 16, { fit: 'fill' }).raw().toBuffer();
  return task.bytes;
}

answerTasks((task: PictureTask) => handle(task).catch(() => null));
