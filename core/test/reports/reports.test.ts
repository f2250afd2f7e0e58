import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';
import {
  dateClaims,
  DAY_MS,
  dayFinder,
  firstDayOf,
  HOUR_MS,
  isoDay,
  reportablePeriod,
  taxReport,
  taxReportCsv,
  taxReportHtml,
  toInstant,
  weeklyReport,
  weeklyReportCsv,
  type Claim,
} from '../../src';
import { aUser, chicago } from '../builders';

const CHICAGO = 'America/Chicago';
const aClaim = (fields: Partial<Claim>) =>
  ({
    invoiceNo: 'DP-0001-0001',
    loadNo: '48213',
    brokerName: 'Example Freight',
    facilityName: 'Joliet Cold Storage',
    amountCents: 22500,
    billableMin: 180,
    status: 'open',
    billedAt: chicago('14:00'),
    payments: [],
    ...fields,
  }) as Claim;

const moment = fc.integer({ min: 0, max: (3 * 365 * DAY_MS) / 1000 }).map((s) => Date.UTC(2025, 0) + s * 1000);
const zone = fc.constantFrom(CHICAGO, 'America/Phoenix', 'Pacific/Guam', 'America/Havana', 'America/St_Johns');
const claims = fc.array(
  fc
    .record({
      billedAt: fc.option(moment.map(toInstant)),
      status: fc.constantFrom('open', 'paid', 'denied'),
      amountCents: fc.integer({ min: 1, max: 1e8 }),
      payments: fc.array(
        fc.record({
          cents: fc.integer({ min: 1, max: 1e8 }),
          receivedAt: moment.map(toInstant),
          removed: fc.boolean(),
        }),
        { maxLength: 3 },
      ),
      brokerName: fc.string(),
    })
    .map(aClaim),
);
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);
const rowsOf = (csv: string) => Papa.parse<string[]>(csv, { skipEmptyLines: true, delimiter: ',' }).data;

describe('dates', () => {
  it('agree with Intl, also around a change of the clocks', () => {
    const nearChange = fc
      .tuple(fc.constantFrom(Date.UTC(2026, 2, 8), Date.UTC(2026, 10, 1)), fc.integer({ min: -96, max: 192 }))
      .map(([day, quarters]) => day + (quarters * HOUR_MS) / 4);
    fc.assert(
      fc.property(fc.oneof(moment, nearChange), zone, (at, timeZone) => {
        expect(isoDay(dayFinder(timeZone)(at))).toBe(new Date(at).toLocaleDateString('sv-SE', { timeZone }));
      }),
    );
  });

  it('ask Intl by the calendar, not by the claim', () => {
    const asked = vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
    const year = Array.from({ length: 8_760 }, (_, hour) => toInstant(Date.UTC(2026, 0) + hour * HOUR_MS));
    dateClaims(
      year.map((billedAt) => aClaim({ billedAt })),
      CHICAGO,
    );
    expect(asked.mock.calls.length).toBeLessThan(120);
    asked.mockRestore();
  });
});

describe('reports', () => {
  it('count a claim as billed in the year it was sent and as paid in the year the money came', () => {
    const late = aClaim({
      billedAt: chicago('23:30', '2026-12-31'),
      status: 'paid',
      payments: [{ cents: 20000, receivedAt: chicago('09:00', '2027-02-03') }],
    });
    const dated = dateClaims([late], CHICAGO);
    expect(taxReport(dated, 2026).total).toMatchObject({ billedCents: 22500, paidCents: 0 });
    expect(taxReport(dated, 2027).months[1]).toMatchObject({ billedCents: 0, paidCents: 20000 });
    expect(taxReportCsv(taxReport(dated, 2027))).toBe(
      '\uFEFFInvoice,Load,Broker,Facility,Status,Date billed,Date paid,Billed in 2027 (USD),Paid in 2027 (USD)\r\n' +
        'DP-0001-0001,48213,Example Freight,Joliet Cold Storage,paid,2026-12-31,2027-02-03,0.00,200.00\r\n' +
        'Total,,,,,,,0.00,200.00\r\n',
    );
  });

  it('run weeks from Monday to Sunday', () => {
    const dated = dateClaims(
      [aClaim({ billedAt: chicago('23:59', '2027-01-03') }), aClaim({ billedAt: chicago('00:00', '2027-01-04') })],
      CHICAGO,
    );
    expect(rowsOf(weeklyReportCsv(weeklyReport(dated, firstDayOf(2027) + 5, 2))).slice(1)).toEqual([
      ['2026-12-28', '2027-01-03', '1', '180', '225.00', '0.00'],
      ['2027-01-04', '2027-01-10', '1', '180', '225.00', '0.00'],
      ['Total', '', '2', '360', '450.00', '0.00'],
    ]);
  });

  it('agree with the claims to the cent, by week, month, year and CSV line', () => {
    fc.assert(
      fc.property(claims, zone, (all, timeZone) => {
        const expected = [
          sum(all.map((claim) => (claim.billedAt ? claim.amountCents : 0))),
          sum(all.flatMap(({ payments }) => payments.map(({ cents, removed }) => (removed ? 0 : cents)))),
        ];
        const dated = dateClaims(all, timeZone);
        const years = [2024, 2025, 2026, 2027, 2028].map((year) => taxReport(dated, year));
        const { firstDay, lastDay } = reportablePeriod(dated, firstDayOf(2026));
        const cents = (cell: string) => Number(cell.replace('.', ''));
        for (const parts of [
          years.map(({ total }) => total),
          years.flatMap(({ months }) => months),
          weeklyReport(dated, lastDay, Math.ceil((lastDay - firstDay) / 7) + 1).weeks,
          years
            .flatMap((year) => rowsOf(taxReportCsv(year)).slice(1, -1))
            .map((row) => ({ billedCents: cents(row[7]), paidCents: cents(row[8]) })),
        ]) {
          expect([sum(parts.map((p) => p.billedCents)), sum(parts.map((p) => p.paidCents))]).toEqual(expected);
        }
      }),
    );
  });

  it.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '=1\n+1'])('keep %j as text in the CSV', (brokerName) => {
    const csv = taxReportCsv(taxReport(dateClaims([aClaim({ brokerName })], CHICAGO), 2027));
    expect(rowsOf(csv)[1][2]).toBe(`'${brokerName}`);
  });

  it.each([
    ...['0048213', '12E3', '1234567890123456', '3-14', 'MAR15', '1,200', '10.50', '5PM'].map((no) => [no, `'${no}`]),
    ...['48213', 'L-0048213', '48213B'].map((no) => [no, no]),
  ])('keep the load number %s from turning into another value', (loadNo, cell) => {
    expect(rowsOf(taxReportCsv(taxReport(dateClaims([aClaim({ loadNo })], CHICAGO), 2027)))[1][1]).toBe(cell);
  });

  it('keep markup as text in the printed report', () => {
    const report = taxReport(dateClaims([aClaim({ brokerName: '<img src=x>' })], CHICAGO), 2027);
    const html = taxReportHtml(report, aUser({ company: '<b>Co</b>' }), CHICAGO);
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).toContain('$225.00');
    expect(html).not.toMatch(/<img|<b>/);
  });
});
