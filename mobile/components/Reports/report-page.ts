import {
  formatDayNumber,
  formatDayRange,
  formatMonth,
  mondayOf,
  reportablePeriod,
  taxReport,
  weeklyReport,
  yearOfDay,
  type DayNumber,
  type PeriodTotals,
} from '@detention/core';
import type { Ledger, Report } from '@/stores/claims/reports';

export const WEEKS_SHOWN = 8;

export type ReportKind = 'weekly' | 'tax';

export interface ReportPage {
  report: Report;
  title: string;
  periods: PeriodTotals[];
  /** In the table's order. Weeks go newest first, back to the first claim, and a tax year as its forms do. */
  rows: PeriodTotals[];
  periodHeading: string;
  nameOf(period: PeriodTotals): string;
  /** Short enough for a bar. */
  labelOf(period: PeriodTotals): string;
  hasEarlier: boolean;
  hasLater: boolean;
}

type Layout = Omit<ReportPage, 'hasEarlier' | 'hasLater'>;

function weeksPage({ claims, today }: Ledger, step: number, startDay: DayNumber): Layout {
  const report = weeklyReport(claims, today + step * WEEKS_SHOWN * 7, WEEKS_SHOWN);
  return {
    report,
    // Too long for one line with both years, and then it breaks after the dash.
    title: formatDayRange(report.total.firstDay, report.total.lastDay).replace(/(\d{4} –) /, '$1\n'),
    periods: report.weeks,
    rows: report.weeks.filter(({ lastDay }) => lastDay >= startDay).reverse(),
    periodHeading: 'Week of',
    nameOf: ({ firstDay }) => (firstDay === mondayOf(today) ? 'This week' : formatDayNumber(firstDay)),
    labelOf: ({ firstDay }) => formatDayNumber(firstDay).replace(' ', '\n'),
  };
}

function yearPage({ claims, today }: Ledger, step: number): Layout {
  const report = taxReport(claims, yearOfDay(today) + step);
  return {
    report,
    title: `Tax year ${report.year}`,
    periods: report.months,
    rows: report.months,
    periodHeading: 'Month',
    nameOf: ({ firstDay }) => formatMonth(firstDay),
    labelOf: ({ firstDay }) => formatMonth(firstDay).slice(0, 1),
  };
}

/** Step 0 holds today, and -1 is the page before. */
export function reportPage(ledger: Ledger, kind: ReportKind, step: number): ReportPage {
  const { firstDay, lastDay } = reportablePeriod(ledger.claims, ledger.today);
  const page = kind === 'weekly' ? weeksPage(ledger, step, firstDay) : yearPage(ledger, step);
  return { ...page, hasEarlier: firstDay < page.report.total.firstDay, hasLater: lastDay > page.report.total.lastDay };
}
