import { z } from 'zod';
import { joinAddresses, readAddresses, splitAddresses } from '../text/addresses';

export const MAX_RATE_CENTS = 50_000;
export const MAX_FREE_MIN = 600;
export const MAX_PAID_CENTS = 100_000_000;

export const idSchema = z.guid('Must be a UUID.').toLowerCase();

/** Always UTC with milliseconds once parsed, so instants compare and sort as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Must be an ISO 8601 date and time with a zone.' })
  .refine((value) => /^2[01]/.test(value), { abort: true, error: 'The year must be from 2000 to 2199.' })
  .overwrite((value) => new Date(value).toISOString());

// PostgreSQL refuses both NUL and half of a surrogate pair.
const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true, error: `Use at most ${maxLength} characters.` })
    .refine((value) => !UNSTORABLE.test(value), 'Remove the invisible character from this text.');
}

/** A field that may be missing or null on the wire, and is null in both cases once parsed. */
export function orNull<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** For a form's optional text field. */
export function blankAsNull<Input>(schema: z.ZodType<string | null, Input>): z.ZodType<string | null, Input> {
  return schema.transform((text) => text || null);
}

export const MAX_RECIPIENTS = 3;

const EMAIL_HINT = 'Enter an email address like name@example.com.';
const isPlainAddress = (text: string): boolean => text.length <= 254 && z.regexes.email.test(text);

/** Addresses as people type or paste them. Once parsed they are bare, and joined by `joinAddresses`. */
function addressesSchema(most: number, tooMany: string): z.ZodString {
  return z
    .string(EMAIL_HINT)
    .trim()
    .toLowerCase()
    .max(600, { abort: true, error: EMAIL_HINT })
    .overwrite((text) => (isPlainAddress(text) ? text : joinAddresses(readAddresses(text) ?? [])))
    .refine((list) => splitAddresses(list).every(isPlainAddress), { abort: true, error: EMAIL_HINT })
    .refine((list) => splitAddresses(list).length <= most, tooMany);
}

export const emailSchema = addressesSchema(1, 'Enter just one address here.');
export const recipientsSchema = addressesSchema(MAX_RECIPIENTS, `Enter at most ${MAX_RECIPIENTS} addresses.`);
/** The API also takes the addresses as an array. */
export const sendToSchema = z.preprocess((to) => (Array.isArray(to) ? to.join() : to), recipientsSchema);

export const rateCentsSchema = z
  .int('The rate must be whole cents.')
  .positive('The rate must be above $0.')
  .max(MAX_RATE_CENTS, 'The rate can be at most $500 an hour.');

const FREE_MIN_HINT = `Free time must be whole minutes from 0 to ${MAX_FREE_MIN}.`;
export const freeMinSchema = z.int(FREE_MIN_HINT).min(0, FREE_MIN_HINT).max(MAX_FREE_MIN, FREE_MIN_HINT);

export const paidCentsSchema = z
  .int('The amount must be whole cents.')
  .positive('Enter the amount you received.')
  .max(MAX_PAID_CENTS, 'The amount can be at most $1,000,000.');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const versionSchema = z.int().min(0);

/** When each field was last changed; see `versions.ts`. */
export const versionsSchema = z
  .record(z.string().regex(/^[a-zA-Z]{1,30}$/), versionSchema)
  .refine((versions) => Object.keys(versions).length <= 60, 'Too many fields.');
export type Versions = z.infer<typeof versionsSchema>;
