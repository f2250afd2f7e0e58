import { z } from 'zod';
import { freeMinSchema, rateCentsSchema } from '../models';

const DOLLARS = /^(-?)\$?(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2})|,(\d{1,2}))?$/;
const DOLLAR_SUFFIX = /(\$|usd)?((\/|per|an)(h|hr|hour))?$/;

/** Cents from "$75", "75.00", " 75 ", "75,50", "1,250" or "75/hr"; null for anything else. */
export function parseDollars(text: string): number | null {
  const match = DOLLARS.exec(text.toLowerCase().replace(/\s/g, '').replace(DOLLAR_SUFFIX, ''));
  // "7 5" could be 75 or 7.50.
  if (!match || !/\d/.test(text) || /\d\s+\d/.test(text)) return null;
  const [, signBefore, signAfter, whole = '', afterPoint, afterComma] = match;
  const cents = Number(whole.replace(/,/g, '')) * 100 + Number((afterPoint ?? afterComma ?? '').padEnd(2, '0'));
  return signBefore || signAfter ? -cents : cents;
}

/** Minutes from "120", "120 min", "2 h" or "1.5 hours"; null for anything else. */
export function parseMinutes(text: string): number | null {
  const match = /^(-?\d+(?:\.\d+)?)\s*(?:(h|hrs?|hours?)|m|mins?|minutes?)?$/i.exec(text.trim());
  return match && Number(match[1]) * (match[2] ? 60 : 1);
}

type TypedNumber = z.ZodType<number, string>;

function typedNumber(
  parse: (text: string) => number | null,
  hint: string,
  range: z.ZodType<number, number>,
): TypedNumber {
  return z
    .string()
    .transform((text, context) => {
      const value = text.length > 20 ? null : parse(text);
      if (value === null) context.addIssue(hint);
      return value ?? z.NEVER;
    })
    .pipe(range);
}

export function typedDollarsSchema(range: z.ZodType<number, number>): TypedNumber {
  return typedNumber(parseDollars, 'Enter dollars, like 75 or 62.50.', range);
}

export const typedRateSchema = typedDollarsSchema(rateCentsSchema);
export const typedFreeMinSchema = typedNumber(parseMinutes, 'Enter minutes, like 120.', freeMinSchema);

/** What a dollar field starts out holding: "75" or "62.50". */
export function dollarsText(cents: number): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}
