import Papa from 'papaparse';
import { isoDay, type DayNumber } from '../time/days';
import type { PeriodTotals, TaxReport, WeeklyReport } from './reports';

type Cell = string | number;

// Papa Parse's own pattern misses a formula that runs over two lines.
const FORMULA_START = /^[=+\-@\t\r]/;
/** Without it Excel reads accented names in the wrong encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
/** What a spreadsheet takes for a number, a date, a time or a truth value. */
const READS_AS_VALUE = new RegExp(`^(true|false|(?=.*\\d)([\\d\\s.,:/$%()e+-]|[ap]m?$|${MONTH}(?![a-z]))+)$`, 'i');
/** The only such text that it shows again as it was. */
const SHORT_WHOLE_NUMBER = /^[1-9]\d{0,10}$/;

const textCell = (text: string): string =>
  READS_AS_VALUE.test(text) && !SHORT_WHOLE_NUMBER.test(text) ? `'${text}` : text;
const dollars = (cents: number): string => (cents / 100).toFixed(2);
const dayCell = (day: DayNumber | null): string => (day === null ? '' : isoDay(day));

function toCsv(rows: Cell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

export function weeklyReportCsv({ weeks, total }: WeeklyReport): string {
  const figures = (period: PeriodTotals): Cell[] => [
    period.claimsBilled,
    period.billableMin,
    dollars(period.billedCents),
    dollars(period.paidCents),
  ];
  return toCsv([
    ['Week start', 'Week end', 'Claims billed', 'Billable minutes', 'Billed (USD)', 'Paid (USD)'],
    ...weeks.map((week) => [isoDay(week.firstDay), isoDay(week.lastDay), ...figures(week)]),
    ['Total', '', ...figures(total)],
  ]);
}

export function taxReportCsv({ year, lines, total }: TaxReport): string {
  const texts = ['Invoice', 'Load', 'Broker', 'Facility', 'Status', 'Date billed', 'Date paid'];
  return toCsv([
    [...texts, `Billed in ${year} (USD)`, `Paid in ${year} (USD)`],
    ...lines.map(({ claim, billedOn, paidOn, billedCents, paidCents }) => [
      claim.invoiceNo,
      ...[claim.loadNo, claim.brokerName, claim.facilityName].map(textCell),
      claim.status,
      dayCell(billedOn),
      dayCell(paidOn),
      dollars(billedCents),
      dollars(paidCents),
    ]),
    ['Total', ...texts.slice(1).map(() => ''), dollars(total.billedCents), dollars(total.paidCents)],
  ]);
}
