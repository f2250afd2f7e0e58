import type { Claim } from '../models';
import { dayFinder, firstDayOf, mondayOf, type DayNumber } from '../time/days';

/** A claim with the dates on which it counts: billed when first sent, paid when the money came. */
export interface DatedClaim {
  claim: Claim;
  billedOn: DayNumber | null;
  paidOn: DayNumber | null;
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

export interface TaxLine extends DatedClaim {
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

export function dateClaims(claims: readonly Claim[], timeZone: string): DatedClaim[] {
  const dayAt = dayFinder(timeZone);
  const dayOf = (instant: string | null): DayNumber | null => (instant === null ? null : dayAt(Date.parse(instant)));
  return claims.map((claim) => ({
    claim,
    billedOn: dayOf(claim.billedAt),
    paidOn: claim.status === 'paid' ? dayOf(claim.closedAt) : null,
  }));
}

/** The days of the earliest and the latest entry, stretched to include `today`. */
export function reportablePeriod(claims: readonly DatedClaim[], today: DayNumber): Period {
  const period = { firstDay: today, lastDay: today };
  for (const { billedOn, paidOn } of claims) {
    period.firstDay = Math.min(period.firstDay, billedOn ?? today, paidOn ?? today);
    period.lastDay = Math.max(period.lastDay, billedOn ?? today, paidOn ?? today);
  }
  return period;
}

const isIn = ({ firstDay, lastDay }: Period, day: DayNumber | null): boolean =>
  day !== null && day >= firstDay && day <= lastDay;

const countedIn = (period: Period, claims: readonly DatedClaim[]): DatedClaim[] =>
  claims.filter(({ billedOn, paidOn }) => isIn(period, billedOn) || isIn(period, paidOn));

function totalsOf(period: Period, claims: readonly DatedClaim[]): PeriodTotals {
  const totals = { ...period, claimsBilled: 0, billableMin: 0, billedCents: 0, paidCents: 0 };
  for (const { claim, billedOn, paidOn } of claims) {
    if (isIn(period, paidOn)) totals.paidCents += claim.paidCents ?? 0;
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

export function taxReport(claims: readonly DatedClaim[], year: number): TaxReport {
  const months = (from: number, to: number): Period => ({
    firstDay: firstDayOf(year, from),
    lastDay: firstDayOf(year, to) - 1,
  });
  const period = months(0, 12);
  const counted = countedIn(period, claims);
  const sortDay = ({ billedOn, paidOn }: DatedClaim): number => billedOn ?? paidOn ?? 0;
  return {
    year,
    total: totalsOf(period, counted),
    months: Array.from({ length: 12 }, (_, month) => totalsOf(months(month, month + 1), counted)),
    lines: counted
      .sort((a, b) => sortDay(a) - sortDay(b) || (a.claim.invoiceNo < b.claim.invoiceNo ? -1 : 1))
      .map(({ claim, billedOn, paidOn }) => ({
        claim,
        billedOn,
        paidOn,
        billedCents: isIn(period, billedOn) ? claim.amountCents : 0,
        paidCents: isIn(period, paidOn) ? (claim.paidCents ?? 0) : 0,
      })),
  };
}
