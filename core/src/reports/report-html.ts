import { paperDocument, paragraph, ruledTable, sectionTitle, sideBySide, type Content } from '../documents';
import { labelledAuthority } from '../invoices/wording';
import type { User } from '../models';
import { formatCount, formatMoney } from '../text/format';
import { formatDayRange, formatMonth, isoDay, type DayNumber } from '../time/days';
import type { PeriodTotals, TaxReport, WeeklyReport } from './reports';

export type Carrier = Pick<User, 'name' | 'company' | 'mcNumber'>;

export const REPORT_BASIS =
  'Billed counts on the date an invoice was first sent, and each payment on the date it came.';

function reportPage(
  title: string,
  total: PeriodTotals,
  carrier: Carrier,
  timeZone: string,
  ...tables: Content[]
): string {
  const figure = (label: string, cents: number): Content => [
    paragraph(label, { color: 'muted', above: 12 }),
    paragraph(formatMoney(cents), { size: 16, bold: true }),
  ];
  return paperDocument(
    title,
    paragraph(title, { size: 18, bold: true, color: 'green' }),
    paragraph([carrier.company, carrier.name, labelledAuthority(carrier.mcNumber)].filter(Boolean).join(' · '), {
      size: 11,
    }),
    paragraph(`${formatDayRange(total.firstDay, total.lastDay)}, in ${timeZone} time`, { color: 'muted', above: 3 }),
    paragraph(REPORT_BASIS, { color: 'muted' }),
    sideBySide([30, figure('Billed', total.billedCents)], [70, figure('Paid', total.paidCents)]),
    tables,
  );
}

function totalsTable(
  title: string,
  periods: PeriodTotals[],
  total: PeriodTotals,
  nameOf: (period: PeriodTotals) => string,
): Content {
  const figures = ({ claimsBilled, billableMin, billedCents, paidCents }: PeriodTotals): string[] => [
    formatCount(claimsBilled),
    formatCount(billableMin),
    formatMoney(billedCents),
    formatMoney(paidCents),
  ];
  const columns = ['Claims billed', 'Billable minutes', 'Billed', 'Paid'].map((name) => ({
    title: name,
    percent: 18,
    align: 'right' as const,
  }));
  return [
    sectionTitle(`By ${title}`),
    ruledTable(
      [{ title, percent: 28 }, ...columns],
      periods.map((period) => [nameOf(period), ...figures(period)]),
      ['Total', ...figures(total)],
    ),
  ];
}

export function weeklyReportHtml({ weeks, total }: WeeklyReport, carrier: Carrier, timeZone: string): string {
  const table = totalsTable('Week', [...weeks].reverse(), total, ({ firstDay, lastDay }) =>
    formatDayRange(firstDay, lastDay),
  );
  return reportPage('Weekly detention totals', total, carrier, timeZone, table);
}

export function taxReportHtml({ year, months, lines, total }: TaxReport, carrier: Carrier, timeZone: string): string {
  const date = (day: DayNumber | null, otherwise = ''): string => (day === null ? otherwise : isoDay(day));
  const money = (cents: number): string => (cents > 0 ? formatMoney(cents) : '');
  const claims = ruledTable(
    [
      { title: 'Invoice and load', percent: 16 },
      { title: 'Broker and facility', percent: 30 },
      { title: 'Date billed', percent: 13 },
      { title: 'Date paid', percent: 13 },
      { title: `Billed in ${year}`, percent: 14, align: 'right' },
      { title: `Paid in ${year}`, percent: 14, align: 'right' },
    ],
    lines.map(({ claim, billedOn, paidOn, billedCents, paidCents }) => [
      [paragraph(claim.invoiceNo), paragraph(claim.loadNo, { color: 'muted' })],
      [paragraph(claim.brokerName), paragraph(claim.facilityName, { color: 'muted' })],
      date(billedOn),
      date(paidOn, claim.status === 'denied' ? 'Denied' : 'Open'),
      money(billedCents),
      money(paidCents),
    ]),
    ['Total', '', '', '', formatMoney(total.billedCents), formatMoney(total.paidCents)],
  );
  const byMonth = totalsTable('Month', months, total, ({ firstDay }) => formatMonth(firstDay));
  return reportPage(`Detention tax report ${year}`, total, carrier, timeZone, byMonth, sectionTitle('Claims'), claims);
}
