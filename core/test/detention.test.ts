import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateDetention, detentionLines, finalDetention, formatMoney, stopTimeZone, toInstant } from '../src';
import { aDetail, aFacility, chicago } from './builders';

const pay = (waitMin, freeMin, rateCents) => {
  const arrivedAt = chicago('08:00');
  const end = Date.parse(arrivedAt) + waitMin * 60_000;
  return formatMoney(calculateDetention({ appointmentAt: null, freeMin, rateCents }, arrivedAt, end).payCents);
};

describe('worked examples', () => {
  test.each([
    [300, 120, 7500, '$225.00'],
    [120, 120, 7500, '$0.00'],
    [121, 120, 7500, '$1.25'],
    [150, 120, 7500, '$37.50'],
    [121, 120, 5000, '$0.83'],
    [1, 0, 30, '$0.01'],
    [1, 0, 29, '$0.00'],
    [4320, 0, 50_000, '$36,000.00'],
  ])('%i min with %i free at %i cents pays %s', (waitMin, freeMin, rateCents, dollars) => {
    expect(pay(waitMin, freeMin, rateCents)).toBe(dollars);
  });

  test('an early arrival starts at the appointment', () => {
    const detention = finalDetention(aDetail({ arrived: '07:00', departed: '10:30' }));
    expect(detention).toMatchObject({ startedBy: 'appointment', billableMin: 30, lateMin: 0 });
  });

  test('a late arrival starts at Arrived', () => {
    const detention = finalDetention(aDetail({ arrived: '08:40', departed: '11:00' }));
    expect(detention).toMatchObject({ startedBy: 'arrival', billableMin: 20, lateMin: 40 });
  });

  test('leaving before the appointment is no wait at all', () => {
    expect(finalDetention(aDetail({ arrived: '06:00', departed: '07:00' }))).toMatchObject({ waitMin: 0, payCents: 0 });
  });

  test('59 seconds are not a minute', () => {
    expect(finalDetention(aDetail({ arrived: '08:00:01', departed: '10:01:00' })).billableMin).toBe(0);
  });
});

describe('stops across clock changes', () => {
  test.each([
    [
      'midnight',
      '2027-01-05T22:30:00-06:00',
      '2027-01-06T02:00:00-06:00',
      '10:30:00 PM CST',
      'Jan 6, 2:00:00 AM CST',
      '210 min',
    ],
    [
      'spring forward',
      '2027-03-14T01:00:00-06:00',
      '2027-03-14T05:00:00-05:00',
      '1:00:00 AM CST',
      '5:00:00 AM CDT',
      '180 min',
    ],
    [
      'fall back',
      '2026-11-01T00:00:00-05:00',
      '2026-11-01T03:00:00-06:00',
      '12:00:00 AM CDT',
      '3:00:00 AM CST',
      '240 min',
    ],
    [
      'the repeated hour',
      '2026-11-01T01:45:00-05:00',
      '2026-11-01T01:15:00-06:00',
      '1:45:00 AM CDT',
      '1:15:00 AM CST',
      '30 min',
    ],
    [
      'a long weekend',
      '2026-12-31T15:00:00-06:00',
      '2027-01-04T07:00:00-06:00',
      '3:00:00 PM CST',
      'Jan 4, 7:00:00 AM CST',
      '5,280 min',
    ],
  ])('%s', (_, arrivedAt, departedAt, ...printed) => {
    const terms = { appointmentAt: null, freeMin: 120, rateCents: 7500 };
    const lines = detentionLines(terms, calculateDetention(terms, arrivedAt, departedAt), 'America/Chicago');
    expect(lines.slice(0, 3).map(({ value }) => value)).toEqual(printed);
  });

  test("the zone is the dock's, not the phone's", () => {
    const detail = aDetail(undefined, { phoneTimeZone: 'America/Los_Angeles' });
    expect(stopTimeZone(detail)).toBe('America/Chicago');
    expect(stopTimeZone({ ...detail, facility: aFacility({ state: 'TX', lat: 31.76, lng: -106.48 }) })).toBe(
      'America/Denver',
    );
    expect(stopTimeZone({ ...detail, facility: aFacility({ state: 'AZ', lat: null, lng: null }) })).toBe(
      'America/Phoenix',
    );
    expect(stopTimeZone({ ...detail, facility: null })).toBe('America/Chicago');
    expect(stopTimeZone({ ...detail, facility: null, stamps: [] })).toBe('America/Los_Angeles');
  });
});

// Counts minute by minute and rounds by remainder, in integers, sharing nothing with the formula.
function oracle({ arrivedMs, appointmentMs, departedMs, freeMin, rateCents }) {
  const seconds = (ms) => BigInt(ms) / 1000n;
  const start = seconds(appointmentMs !== null && appointmentMs > arrivedMs ? appointmentMs : arrivedMs);
  let [waitMin, billableMin, sixtieths] = [0, 0, 0n];
  for (let second = start + 60n; second <= seconds(departedMs); second += 60n) {
    if (++waitMin <= freeMin) continue;
    billableMin += 1;
    sixtieths += BigInt(rateCents);
  }
  return { waitMin, billableMin, payCents: Number(sixtieths / 60n + (sixtieths % 60n >= 30n ? 1n : 0n)) };
}

const HOUR = 3_600_000;
const AWKWARD_MOMENTS = [
  '2027-01-06T06:00:00Z',
  '2027-03-14T08:00:00Z',
  '2026-11-01T07:00:00Z',
  '2028-03-01T05:00:00Z',
];
const stops = fc
  .record({
    around: fc.constantFrom(...AWKWARD_MOMENTS).map(Date.parse),
    arrives: fc.integer({ min: -6 * HOUR, max: 2 * HOUR }),
    appointment: fc.option(fc.integer({ min: -8 * HOUR, max: 4 * HOUR })),
    stays: fc.oneof(fc.integer({ min: 0, max: 10 * HOUR }), fc.integer({ min: 0, max: 120 * HOUR })),
    freeMin: fc.integer({ min: 0, max: 600 }),
    rateCents: fc.integer({ min: 1, max: 50_000 }),
  })
  .map(({ around, arrives, appointment, stays, ...terms }) => ({
    ...terms,
    arrivedMs: around + arrives,
    appointmentMs: appointment === null ? null : around + appointment,
    departedMs: around + arrives + stays,
  }));

const termsOf = (stop) => ({
  ...stop,
  appointmentAt: stop.appointmentMs === null ? null : toInstant(stop.appointmentMs),
});
const calculate = (stop) => calculateDetention(termsOf(stop), toInstant(stop.arrivedMs), stop.departedMs);

describe('for any stop', () => {
  test('the math agrees with the integer oracle', () => {
    fc.assert(
      fc.property(stops, (stop) => void expect(calculate(stop)).toMatchObject(oracle(stop))),
      { numRuns: 2000 },
    );
  });

  test('staying longer never pays less', () => {
    fc.assert(
      fc.property(
        stops,
        fc.nat(HOUR),
        (stop, more) => calculate({ ...stop, departedMs: stop.departedMs + more }).payCents >= calculate(stop).payCents,
      ),
    );
  });

  test("a clerk's subtraction of the printed times gives the printed wait", () => {
    const zones = fc.constantFrom('America/New_York', 'America/Chicago', 'America/Phoenix', 'America/Los_Angeles');
    fc.assert(
      fc.property(stops, zones, (stop, zone) => {
        const detention = calculate(stop);
        const [start, end, wait] = detentionLines(termsOf(stop), detention, zone).map(({ value }) => value);
        const dateOf = (ms) => new Date(ms).toLocaleDateString('en-US', { timeZone: zone });
        const read = (ms, printed) => Date.parse(`${dateOf(ms)} ${printed.replace(/^\w+ \d+, /, '')}`);
        const minutes = Math.floor((read(detention.endMs, end) - read(detention.startMs, start)) / 60_000);
        expect(wait).toBe(`${Math.max(0, minutes).toLocaleString('en-US')} min`);
      }),
    );
  });
});
