import type { Agreement, MoreTerms, Stop } from '../models';

export type PayTerms = Pick<Stop, 'rateCents'> & Partial<MoreTerms & Agreement>;

/** One term that changed the pay, with what the stop comes to after it. */
export type Adjustment = { payCents: number } & (
  { kind: 'step'; billedMin: number } | { kind: 'cap' | 'layover' | 'agreed' }
);

export interface Pay {
  /** The minute math, before any adjustment. */
  minuteCents: number;
  adjustments: Adjustment[];
  payCents: number;
}

const centsFor = (minutes: number, rateCents: number): number => Math.round((minutes * rateCents) / 60);

function adjustmentsTo(billableMin: number, terms: PayTerms): Adjustment[] {
  const { rateCents, stepMin = 1, stepRounding, capCents, layoverAfterMin, layoverCents, agreedCents } = terms;
  if (agreedCents) return [{ kind: 'agreed', payCents: agreedCents }];
  if (layoverAfterMin && layoverCents && billableMin >= layoverAfterMin) {
    return [{ kind: 'layover', payCents: layoverCents }];
  }
  const billedMin = (stepRounding === 'down' ? Math.floor : Math.ceil)(billableMin / stepMin) * stepMin;
  const steppedCents = centsFor(billedMin, rateCents);
  const adjustments: Adjustment[] = [];
  if (billedMin !== billableMin) adjustments.push({ kind: 'step', billedMin, payCents: steppedCents });
  if (capCents && steppedCents > capCents) adjustments.push({ kind: 'cap', payCents: capCents });
  return adjustments;
}

export function payFor(billableMin: number, terms: PayTerms): Pay {
  const minuteCents = centsFor(billableMin, terms.rateCents);
  const adjustments = adjustmentsTo(billableMin, terms);
  return { minuteCents, adjustments, payCents: adjustments[adjustments.length - 1]?.payCents ?? minuteCents };
}
