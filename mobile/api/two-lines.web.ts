import { z } from 'zod';
import type { TwoLines } from './two-lines';

const LINE_FEED = 10;

/** A blob is gathered off the screen's thread. Text would be decoded there, only to be encoded again for SQLite. */
export const TWO_LINES_AS = 'blob';

const toText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export const twoLinesSchema = z.instanceof(Blob).transform(async (blob): Promise<TwoLines> => {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const lineEnd = bytes.indexOf(LINE_FEED);
  const second = bytes.subarray(lineEnd);
  return { first: toText(bytes.subarray(0, lineEnd)), second, secondAsText: () => toText(second) };
});
