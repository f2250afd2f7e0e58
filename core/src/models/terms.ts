import { z } from 'zod';
import { formatCount } from '../text/format';
import { orNull, textSchema } from './fields';

const MAX_AMOUNT_CENTS = 10_000_000;

function wholeNumber(least: number, most: number, unit: string): z.ZodInt {
  const hint = `Enter whole ${unit} from ${least} to ${formatCount(most)}.`;
  return z.int(hint).min(least, hint).max(most, hint);
}

export const amountCentsSchema = z
  .int('The amount must be whole cents.')
  .positive('The amount must be above $0.')
  .max(MAX_AMOUNT_CENTS, 'The amount can be at most $100,000.');
export const stepMinSchema = wholeNumber(1, 60, 'minutes');
export const layoverAfterMinSchema = wholeNumber(1, 10_080, 'minutes');
export const noticeLeadMinSchema = wholeNumber(0, 600, 'minutes');
export const submitWithinHoursSchema = wholeNumber(1, 2_160, 'hours');

/** A broker's terms beyond free time and rate. With these defaults, pay is the plain minute math. */
export const moreTermsSchema = z.object({
  clockEndsAt: z.enum(['departed', 'completed']).default('departed'),
  stepMin: stepMinSchema.default(1),
  stepRounding: z.enum(['up', 'down']).default('up'),
  capCents: orNull(amountCentsSchema),
  /** Counted before steps. The layover applies only with both of its fields. */
  layoverAfterMin: orNull(layoverAfterMinSchema),
  layoverCents: orNull(amountCentsSchema),
  /** The broker wants the advance notice this long before free time ends. */
  noticeLeadMin: orNull(noticeLeadMinSchema),
  /** The broker wants the invoice this soon after Departed. */
  submitWithinHours: orNull(submitWithinHoursSchema),
});
export type MoreTerms = z.infer<typeof moreTermsSchema>;

/** An amount that replaces the math. It belongs to one stop, so no broker remembers it. */
export const agreementSchema = z.object({
  agreedCents: orNull(amountCentsSchema),
  agreedReason: orNull(textSchema(120)),
});
export type Agreement = z.infer<typeof agreementSchema>;
