import { z } from 'zod';
import type { SqlValue } from '@/device/ports';

/** An answer whose short first line is for the app, and whose long second one is for SQLite. */
export interface TwoLines {
  first: string;
  second: SqlValue;
  secondAsText(): string;
}

/** React Native would pass bytes on as base64. */
export const TWO_LINES_AS = 'text';

export const twoLinesSchema = z.string().transform((text): TwoLines => {
  const lineEnd = text.indexOf('\n');
  const second = text.slice(lineEnd);
  return { first: text.slice(0, lineEnd), second, secondAsText: () => second };
});
