const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const TEXT_CHUNKS = ['tEXt', 'zTXt', 'iTXt'];
/** A chunk's length, type and checksum. */
const FRAME_BYTES = 12;

/**
 * A PNG without its text, and any other file as it is. The text can hold EXIF, and the decoder inflates all of it
 * before it says anything about the picture: 4 GB from a file of 8 MB.
 */
export function withoutPngText(file: Buffer): Buffer {
  if (!file.subarray(0, SIGNATURE.length).equals(SIGNATURE)) return file;
  const kept = Buffer.alloc(file.length);
  let size = SIGNATURE.copy(kept);
  for (let start = size; start + FRAME_BYTES <= file.length;) {
    const [type, end] = [file.toString('latin1', start + 4, start + 8), start + FRAME_BYTES + file.readUInt32BE(start)];
    if (!TEXT_CHUNKS.includes(type)) size += file.copy(kept, size, start, end);
    start = end;
  }
  return kept.subarray(0, size);
}
