import { expect, it } from 'vitest';
import { formatDayRange, ownFigure, type Claim } from '../../src';
import { aDetail, chicago } from '../builders';

const waitedUntil = (departed: string) => aDetail({ arrived: '08:00', departed });
const claimed = (status: string, paidOn?: string) => ({
  ...aDetail(),
  claim: { status, billedAt: chicago('14:00'), closedAt: paidOn ? chicago('12:00', paidOn) : null } as Claim,
});

it('gives the middle wait of the finished stops, which one long night does not move', () => {
  const stops = [waitedUntil('09:30'), waitedUntil('23:00'), waitedUntil('10:05'), aDetail({ arrived: '08:00' })];
  expect(ownFigure('facility', stops)).toBe('You usually wait 2 h 5 min (3 stops)');
  expect(ownFigure('facility', stops.slice(0, 1))).toBe('You waited 1 h 30 min here');
  expect(ownFigure('facility', stops.slice(3))).toBeNull();
});

it('gives the days from the first invoice to payment, beside what is not paid', () => {
  const paid = [claimed('paid', '2027-01-15'), claimed('paid', '2027-01-25')];
  expect(ownFigure('broker', [...paid, claimed('denied', '2027-01-06'), aDetail()])).toBe(
    'Usually pays you in 15 days (2 claims) · 1 claim denied',
  );
  expect(ownFigure('broker', [paid[0]])).toBe('Paid you in 10 days');
  expect(ownFigure('broker', [claimed('paid', '2027-01-05')])).toBe('Paid you within a day');
  expect(ownFigure('broker', [claimed('open'), claimed('open')])).toBe('2 claims open');
  expect(ownFigure('broker', [aDetail()])).toBeNull();
});

it('names both years of a span that crosses New Year', () => {
  const day = (date: string) => Date.parse(date) / 86_400_000;
  expect(formatDayRange(day('2026-11-16'), day('2027-01-10'))).toBe('Nov 16, 2026 – Jan 10, 2027');
  expect(formatDayRange(day('2027-01-04'), day('2027-01-10'))).toBe('Jan 4 – Jan 10, 2027');
});
