import {
  agreementSchema,
  amountCentsSchema,
  blankAsNull,
  dollarsText,
  hoursOrMinutes,
  layoverAfterMinSchema,
  layoverProblem,
  minutesText,
  moreTermsSchema,
  noticeLeadMinSchema,
  parseMinutes,
  stepMinSchema,
  submitWithinHoursSchema,
  typedDollarsSchema,
  typedFreeMinSchema,
  typedRateSchema,
  type Agreement,
  type MoreTerms,
  type Terms,
} from '@detention/core';
import { z } from 'zod';
import { Refusal } from '@/stores/errors';

type Typed<Value> = z.ZodType<Value, string>;

/** A bare number up to these was most likely meant as hours. */
const LAYOVER_HOURS = 24;
const NOTICE_HOURS = 4;

export function blankOr(schema: Typed<number>): Typed<number | null> {
  return blankAsNull(z.string().trim()).pipe(schema.nullable());
}

function typedMinutes(range: z.ZodInt, mostHours = 0): Typed<number> {
  return z
    .string()
    .refine((text) => hoursOrMinutes(text, mostHours) === null, {
      error: ({ input }) => `If that is hours, enter ${Number(input) * 60}. If not, "${String(input)} min".`,
    })
    .transform((text) => parseMinutes(text) ?? NaN)
    .pipe(range);
}

export const amountText = (cents: number | null): string => (cents === null ? '' : dollarsText(cents));
const typedAmount = blankOr(typedDollarsSchema(amountCentsSchema));

export const moreTermsFields = z.object({
  clockEndsAt: moreTermsSchema.shape.clockEndsAt.unwrap(),
  stepMin: blankOr(typedMinutes(stepMinSchema)).transform((minutes) => minutes ?? 1),
  stepRounding: moreTermsSchema.shape.stepRounding.unwrap(),
  capCents: typedAmount,
  layoverAfterMin: blankOr(typedMinutes(layoverAfterMinSchema, LAYOVER_HOURS)),
  layoverCents: typedAmount,
  noticeLeadMin: blankOr(typedMinutes(noticeLeadMinSchema, NOTICE_HOURS)),
  submitWithinHours: blankOr(
    z
      .string()
      .transform((text) => Number(text.replace(/\s*(h|hrs?|hours?)\.?$/i, '')))
      .pipe(submitWithinHoursSchema),
  ),
});
export type MoreTermsText = z.input<typeof moreTermsFields>;

export const termsFields = moreTermsFields.extend({ freeMin: typedFreeMinSchema, rateCents: typedRateSchema });

export const stopTermsFields = termsFields.extend({
  agreedCents: typedAmount,
  agreedReason: blankAsNull(agreementSchema.shape.agreedReason),
});
export type StopTermsText = z.input<typeof stopTermsFields>;

export function moreTermsText(terms: MoreTerms): MoreTermsText {
  return {
    clockEndsAt: terms.clockEndsAt,
    stepMin: terms.stepMin === 1 ? '' : String(terms.stepMin),
    stepRounding: terms.stepRounding,
    capCents: amountText(terms.capCents),
    layoverAfterMin: minutesText(terms.layoverAfterMin, LAYOVER_HOURS),
    layoverCents: amountText(terms.layoverCents),
    noticeLeadMin: minutesText(terms.noticeLeadMin, NOTICE_HOURS),
    submitWithinHours: String(terms.submitWithinHours ?? ''),
  };
}

export function termsText(terms: Terms): z.input<typeof termsFields> {
  return { ...moreTermsText(terms), freeMin: minutesText(terms.freeMin), rateCents: dollarsText(terms.rateCents) };
}

export function stopTermsText(terms: Terms, agreement?: Agreement): StopTermsText {
  return {
    ...termsText(terms),
    agreedCents: amountText(agreement?.agreedCents ?? null),
    agreedReason: agreement?.agreedReason ?? '',
  };
}

/** Refuses half of a pair, at the field that is missing. */
export function requireWholeTerms(terms: MoreTerms & Partial<Agreement>): void {
  const problem = layoverProblem(terms);
  if (problem) throw new Refusal(problem);
  if (terms.agreedCents && !terms.agreedReason) {
    throw new Refusal({ code: 'invalid', field: 'agreedReason', message: 'Say why, such as "agreed by phone".' });
  }
}
