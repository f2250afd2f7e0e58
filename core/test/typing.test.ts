import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dollarsText,
  emailSchema,
  formatCount,
  formatMinutes,
  formatMoney,
  minutesText,
  parseDollars,
  parseMinutes,
  readTypedTime,
  toInstant,
  toTypedTime,
  typedFreeMinSchema,
  typedRateSchema,
} from '../src';

const errorOf = (schema, text) => schema.safeParse(text).error?.issues[0].message;

describe('a rate', () => {
  test.each([
    '$75',
    '75.00',
    ' 75 ',
    '75.',
    '$ 75',
    '75,00',
    '75/hr',
    '$75 per hour',
    '75 USD',
    '$75/hr.',
    '75 dollars an hour',
  ])('%j is $75', (text) => {
    expect(typedRateSchema.parse(text)).toBe(7500);
  });

  test.each([
    ['0', 'The rate must be above $0.'],
    ['-5', 'The rate must be above $0.'],
    ['500.01', 'The rate can be at most $500 an hour.'],
    ['1,250', 'The rate can be at most $500 an hour.'],
    ...['', '$', 'abc', '75.005', '1e2', '7 5', '7.5.0'].map((text) => [text, 'Enter dollars, like 75 or 62.50.']),
  ])('%j is refused', (text, message) => expect(errorOf(typedRateSchema, text)).toBe(message));

  test('reads back whatever the app prints', () => {
    fc.assert(
      fc.property(
        fc.nat(100_000_000),
        (cents) => parseDollars(formatMoney(cents)) === cents && parseDollars(dollarsText(cents)) === cents,
      ),
    );
  });
});

describe('free minutes', () => {
  test.each([
    ['0', 0],
    [' 600 ', 600],
    ['120 min', 120],
    ['2h', 120],
    ['1.5 Hours', 90],
    ['1.5', 90],
    ['1,5 h', 90],
    ['1.1 h', 66],
    ['2:00', 120],
    ['0:45', 45],
    ['1 hr 30 min', 90],
    ['1h30', 90],
    ['2 hrs.', 120],
    ['1 hour and 30 minutes', 90],
    ['2 min', 2],
    ['15', 15],
  ])('%j is %i', (text, minutes) => {
    expect(typedFreeMinSchema.parse(text)).toBe(minutes);
  });

  test.each(['-1', '601', '1.01', '1 30', '1:75', '', 'two', 'h'])('%j is refused', (text) =>
    expect(errorOf(typedFreeMinSchema, text)).toMatch(/minutes/),
  );

  test.each(['1', ' 2 ', '10'])('%j could be either unit, so the field asks', (text) =>
    expect(errorOf(typedFreeMinSchema, text)).toBe('Is that hours or minutes?'),
  );

  test('reads back whatever a field starts with', () => {
    for (let minutes = 0; minutes <= 600; minutes++)
      expect(typedFreeMinSchema.parse(minutesText(minutes))).toBe(minutes);
  });
});

test('minutes read back as the app prints them, with a comma for the thousands', () => {
  for (let minutes = 0; minutes <= 10_080; minutes += 60)
    expect([formatCount(minutes), formatMinutes(minutes)].map(parseMinutes)).toEqual([minutes, minutes]);
});

test('an email is one address whatever its case and spaces', () => {
  expect(emailSchema.parse(' Name@Example.com ')).toBe('name@example.com');
  for (const text of ['name', 'name@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
    expect(errorOf(emailSchema, text)).toMatch(/^Enter (an email|just one) address/);
  }
});

describe('a typed time', () => {
  const wall = (year, month, day, hour, minute) => ({ year, month, day, hour, minute, second: 0 });
  const read = (typed, pass = null) => readTypedTime({ wall: typed, pass }, 'America/Chicago');

  test('is refused in the hour that spring skips', () => {
    expect(read(wall(2027, 3, 14, 2, 30)).error).toMatch('Clocks skip that hour');
  });

  test('is never guessed in the hour that autumn repeats', () => {
    const repeated = wall(2026, 11, 1, 1, 30);
    expect([read(repeated).error, read(repeated, 0).at, read(repeated, 1).at]).toEqual([
      expect.stringMatching('comes twice'),
      '2026-11-01T06:30:00.000Z',
      '2026-11-01T07:30:00.000Z',
    ]);
  });

  test('reads back as the minute that was shown, in any zone, on either side of a change', () => {
    const zones = fc.constantFrom(
      'America/New_York',
      'America/Chicago',
      'America/Phoenix',
      'America/Anchorage',
      'Pacific/Guam',
    );
    const changes = fc.constantFrom(Date.UTC(2027, 2, 14, 8), Date.UTC(2026, 10, 1, 7));
    fc.assert(
      fc.property(zones, changes, fc.integer({ min: -300, max: 300 }), fc.nat(59), (zone, change, minutes, seconds) => {
        const minute = change + minutes * 60_000;
        expect(readTypedTime(toTypedTime(toInstant(minute + seconds * 1000), zone), zone)).toEqual({
          at: toInstant(minute),
        });
      }),
    );
  });
});
