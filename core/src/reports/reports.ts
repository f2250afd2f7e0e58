import { paymentsOf } from '../claims/standing';
import type { Claim } from '../models';
import { dayFinder, firstDayOf, mondayOf, type DayNumber } from '../time/days';

export type ReportedClaim = Pick<
  Claim,
  | 'invoiceNo'
  | 'loadNo'
  | 'brokerName'
  | 'facilityName'
  | 'status'
  | 'amountCents'
  | 'billableMin'
  | 'billedAt'
  | 'payments'
>;

/** A claim with the dates on which it counts: billed when first sent, and each payment when it came. */
export interface DatedClaim {
  claim: ReportedClaim;
  billedOn: DayNumber | null;
  /** Oldest first. */
  payments: { paidOn: DayNumber; cents: number }[];
}

export interface Period {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

export interface PeriodTotals extends Period {
  claimsBilled: number;
  billableMin: number;
  billedCents: number;
  paidCents: number;
}

export interface WeeklyReport {
  total: PeriodTotals;
  /** Monday to Sunday, oldest first. */
  weeks: PeriodTotals[];
}

/** A claim has one line, and one more for each further payment of the year. */
export interface TaxLine extends Omit<DatedClaim, 'payments'> {
  paidOn: DayNumber | null;
  /** Zero where that side of the claim fell in another year. */
  billedCents: number;
  paidCents: number;
}

export interface TaxReport {
  year: number;
  total: PeriodTotals;
  months: PeriodTotals[];
  lines: TaxLine[];
}

export function dateClaims(claims: readonly ReportedClaim[], timeZone: string): DatedClaim[] {
  const dayAt = dayFinder(timeZone);
  const dayOf = (instant: string | null): DayNumber | null => (instant === null ? null : dayAt(Date.parse(instant)));
  return claims.map((claim) => ({
    claim,
    billedOn: dayOf(claim.billedAt),
    payments: paymentsOf(claim).map(({ receivedAt, cents }) => ({ paidOn: dayAt(Date.parse(receivedAt)), cents })),
  }));
}

/** The days of the earliest and the latest entry, stretched to include `today`. */
export function reportablePeriod(claims: readonly DatedClaim[], today: DayNumber): Period {
  const period = { firstDay: today, lastDay: today };
  for (const { billedOn, payments } of claims) {
    period.firstDay = Math.min(period.firstDay, billedOn ?? today, payments[0]?.paidOn ?? today);
    period.lastDay = Math.max(period.lastDay, billedOn ?? today, payments.at(-1)?.paidOn ?? today);
  }
  return period;
}

const isIn = ({ firstDay, lastDay }: Period, day: DayNumber | null): boolean =>
  day !== null && day >= firstDay && day <= lastDay;

const countedIn = (period: Period, claims: readonly DatedClaim[]): DatedClaim[] =>
  claims.filter(
    ({ billedOn, payments }) => isIn(period, billedOn) || payments.some(({ paidOn }) => isIn(period, paidOn)),
  );

function totalsOf(period: Period, claims: readonly DatedClaim[]): PeriodTotals {
  const totals = { ...period, claimsBilled: 0, billableMin: 0, billedCents: 0, paidCents: 0 };
  for (const { claim, billedOn, payments } of claims) {
    for (const { paidOn, cents } of payments) if (isIn(period, paidOn)) totals.paidCents += cents;
    if (!isIn(period, billedOn)) continue;
    totals.claimsBilled += 1;
    totals.billableMin += claim.billableMin;
    totals.billedCents += claim.amountCents;
  }
  return totals;
}

/** `weekCount` weeks, the last of which holds `endDay`. */
export function weeklyReport(claims: readonly DatedClaim[], endDay: DayNumber, weekCount: number): WeeklyReport {
  const period = { firstDay: mondayOf(endDay) - 7 * (weekCount - 1), lastDay: mondayOf(endDay) + 6 };
  const counted = countedIn(period, claims);
  const mondays = Array.from({ length: weekCount }, (_, week) => period.firstDay + 7 * week);
  return {
    total: totalsOf(period, counted),
    weeks: mondays.map((firstDay) => totalsOf({ firstDay, lastDay: firstDay + 6 }, counted)),
  };
}

function taxLines(period: Period, { claim, billedOn, payments }: DatedClaim): TaxLine[] {
  const billedCents = isIn(period, billedOn) ? claim.amountCents : 0;
  const counted = payments.filter(({ paidOn }) => isIn(period, paidOn));
  if (counted.length === 0)
    return [{ claim, billedOn, paidOn: payments[0]?.paidOn ?? null, billedCents, paidCents: 0 }];
  return counted.map(({ paidOn, cents }, index) => ({
    claim,
    billedOn,
    paidOn,
    billedCents: index === 0 ? billedCents : 0,
    paidCents: cents,
  }));
}

const monthsOf = (year: number, from = 0, to = 12): Period => ({
  firstDay: firstDayOf(year, from),
  lastDay: firstDayOf(year, to) - 1,
});

export function yearTotals(claims: readonly DatedClaim[], year: number): PeriodTotals {
  return totalsOf(monthsOf(year), claims);
}

export function taxReport(claims: readonly DatedClaim[], year: number): TaxReport {
  const period = monthsOf(year);
  const counted = countedIn(period, claims);
  const sortDay = ({ billedOn, payments }: DatedClaim): number => billedOn ?? payments[0]?.paidOn ?? 0;
  return {
    year,
    total: yearTotals(counted, year),
    months: Array.from({ length: 12 }, (_, month) => totalsOf(monthsOf(year, month, month + 1), counted)),
    lines: counted
      .sort((a, b) => sortDay(a) - sortDay(b) || (a.claim.invoiceNo < b.claim.invoiceNo ? -1 : 1))
      .flatMap((claim) => taxLines(period, claim)),
  };
}
