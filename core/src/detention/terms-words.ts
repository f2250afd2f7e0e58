import type { Agreement, MoreTerms } from '../models';
import { formatMinutes, formatMoney, formatRate } from '../text/format';
import type { Terms } from './terms';

const said = (phrases: (string | false | 0 | null)[]): string[] => phrases.filter((each) => typeof each === 'string');

/** A phrase for each term that can change the pay. None for the plain minute math. */
export function payPhrases(terms: MoreTerms): string[] {
  const { clockEndsAt, stepMin, stepRounding, capCents, layoverAfterMin, layoverCents } = terms;
  return said([
    clockEndsAt === 'completed' && 'until Completed',
    stepMin > 1 && `in ${stepMin}-min steps rounded ${stepRounding}`,
    capCents && `at most ${formatMoney(capCents)}`,
    layoverAfterMin &&
      layoverCents &&
      `a flat ${formatMoney(layoverCents)} layover from ${formatMinutes(layoverAfterMin)}`,
  ]);
}

export function agreementPhrase({ agreedCents, agreedReason }: Partial<Agreement>): string | null {
  return agreedCents ? `${formatMoney(agreedCents)} agreed${agreedReason ? ` (${agreedReason})` : ''}` : null;
}

/** Everything behind "More terms" that is set. An agreed amount stands in for the terms that it replaces. */
export function moreTermsPhrases(terms: MoreTerms & Partial<Agreement>): string[] {
  const { noticeLeadMin, submitWithinHours } = terms;
  const agreement = agreementPhrase(terms);
  return said([
    ...(agreement ? [agreement] : payPhrases(terms)),
    noticeLeadMin !== null && `notice ${formatMinutes(noticeLeadMin)} before free time ends`,
    submitWithinHours && `invoice within ${submitWithinHours} h`,
  ]);
}

/** "120 min free, $40.00 / h, at most $200.00" */
export function describeTerms(terms: Terms & Partial<Agreement>): string {
  return [`${formatMinutes(terms.freeMin)} free`, formatRate(terms.rateCents), ...moreTermsPhrases(terms)].join(', ');
}
