import { z } from 'zod';
import { freeMinSchema, MAX_FREE_MIN, rateCentsSchema } from '../models';

const DOLLARS = /^(-?)\$?(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2})|,(\d{1,2}))?$/;
const DOLLAR_SUFFIX = /(\$|usd|dollars?)?((\/|per|an)(h|hrs?|hour)\.?|hourly)?$/;

/** Cents from "$75", "75.00", " 75 ", "75,50", "1,250" or "75/hr"; null for anything else. */
export function parseDollars(text: string): number | null {
  const match = DOLLARS.exec(text.toLowerCase().replace(/\s/g, '').replace(DOLLAR_SUFFIX, ''));
  // "7 5" could be 75 or 7.50.
  if (!match || !/\d/.test(text) || /\d\s+\d/.test(text)) return null;
  const [, signBefore, signAfter, whole = '', afterPoint, afterComma] = match;
  const cents = Number(whole.replace(/,/g, '')) * 100 + Number((afterPoint ?? afterComma ?? '').padEnd(2, '0'));
  return signBefore || signAfter ? -cents : cents;
}

const HOURS_AND_MINUTES = /^(?:(\d*[.,]?\d+)(?:h|hrs?|hours?)\.?(?:,|and|&)?)?(?:(\d+)(?:(?:m|mins?|minutes?)\.?)?)?$/;
const CLOCK_STYLE = /^(\d{1,2}):([0-5]\d)(?:h|hrs?|hours?)?\.?$/;
const BARE_FRACTION = /^\d*[.,]\d+$/;
const THOUSANDS_COMMA = /(\d),(?=\d{3}(?!\d))/;
/** Free time is at most ten hours, so a bare number up to here could be either unit. */
const MOST_HOURS = MAX_FREE_MIN / 60;

/** Minutes from "120", "1,200 min", "2 h", "1.5", "2:00" or "1 hr 30 min"; null for anything else. */
export function parseMinutes(text: string): number | null {
  const typed = text.toLowerCase().replace(THOUSANDS_COMMA, '$1').replace(/\s/g, '');
  // "1 30" could be 90 or 130.
  if (!/\d/.test(typed) || /\d\s+\d/.test(text)) return null;
  const match = CLOCK_STYLE.exec(typed) ?? HOURS_AND_MINUTES.exec(BARE_FRACTION.test(typed) ? `${typed}h` : typed);
  if (!match) return null;
  const [, hours = '0', minutes = '0'] = match;
  // Rounded only as far as 1.1 × 60 needs, so that "1.01 h" is still no whole minute.
  return Number((Number(hours.replace(',', '.')) * 60).toFixed(6)) + Number(minutes);
}

/** The number in a text such as "2", which could mean hours or minutes. Null for any other. */
export function hoursOrMinutes(text: string, mostHours = MOST_HOURS): number | null {
  const count = /^\s*\d{1,2}\s*$/.test(text) ? Number(text) : 0;
  return count > 0 && count <= mostHours ? count : null;
}

/** What a field of minutes starts out holding: "120", or "10 min" where the number alone could be hours. */
export function minutesText(minutes: number | null, mostHours = MOST_HOURS): string {
  const text = String(minutes ?? '');
  return hoursOrMinutes(text, mostHours) ? `${text} min` : text;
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
      const value = text.length > 30 ? null : parse(text);
      if (value === null) context.addIssue(hint);
      return value ?? z.NEVER;
    })
    .pipe(range);
}

export function typedDollarsSchema(range: z.ZodType<number, number>): TypedNumber {
  return typedNumber(parseDollars, 'Enter dollars, like 75 or 62.50.', range);
}

export const typedRateSchema = typedDollarsSchema(rateCentsSchema);
export const typedFreeMinSchema: TypedNumber = z
  .string()
  .refine((text) => hoursOrMinutes(text) === null, 'Is that hours or minutes?')
  .pipe(typedNumber(parseMinutes, 'Enter minutes or hours, like 120 or 2:00.', freeMinSchema));

/** What a dollar field starts out holding: "75" or "62.50". */
export function dollarsText(cents: number): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}
