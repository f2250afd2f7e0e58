import {
  dateClaims,
  DAY_MS,
  dayFinder,
  isoDay,
  taxReportCsv,
  taxReportHtml,
  toInstant,
  weeklyReportCsv,
  weeklyReportHtml,
  type DatedClaim,
  type DayNumber,
  type TaxReport,
  type WeeklyReport,
} from '@detention/core';
import type { Foundation } from '../account/foundation';
import { readClaimIndex } from './claim-index';

export type Report = WeeklyReport | TaxReport;

export interface Ledger {
  claims: DatedClaim[];
  today: DayNumber;
}

export interface Reports {
  /** Every claim on this phone, dated in the phone's zone. With `weeks`, only enough for a report of the last so many. */
  readLedger(weeks?: number): Promise<Ledger>;
  share(report: Report, format: 'csv' | 'pdf'): Promise<void>;
}

export function createReports(foundation: Foundation): Reports {
  const { device, profile } = foundation;
  return {
    async readLedger(weeks) {
      // A day more, for the week in which the clocks change.
      const since = weeks ? toInstant(device.clock() - (7 * weeks + 1) * DAY_MS) : undefined;
      const timeZone = device.timeZone();
      return {
        claims: dateClaims(await readClaimIndex(foundation, since), timeZone),
        today: dayFinder(timeZone)(device.clock()),
      };
    },
    share(report, format) {
      const isTax = 'year' in report;
      const fileName = `detention-${isTax ? `tax-report-${report.year}` : `weeks-to-${isoDay(report.total.lastDay)}`}.${format}`;
      if (format === 'csv') {
        return device.documents.outputCsv('share', fileName, isTax ? taxReportCsv(report) : weeklyReportCsv(report));
      }
      const heading = [profile.store.getState().user, device.timeZone()] as const;
      const html = async (): Promise<string> =>
        isTax ? taxReportHtml(report, ...heading) : weeklyReportHtml(report, ...heading);
      return device.documents.outputPdf('share', { fileName, html });
    },
  };
}
