import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, formatCount, wallTimeAt, ZONE_NAMES } from '../src';

const CHANGES = ['2027-03-14T08:00Z', '2027-11-07T07:00Z', '2027-04-03T15:00Z'].map(Date.parse);

it('tells the time that Intl does, near a change of the clocks and far from one', () => {
  const nearChange = fc
    .tuple(fc.constantFrom(...CHANGES), fc.integer({ min: -DAY_MS, max: DAY_MS }))
    .map(([changeMs, offMs]) => changeMs + offMs);
  const moments = fc.oneof(nearChange, fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) }));
  const zones = fc.constantFrom(...Object.keys(ZONE_NAMES), 'America/St_Johns', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(moments, zones, (epochMs, timeZone) => {
      const parts = new Date(epochMs).toLocaleString('sv-SE', { timeZone }).split(/\D/).map(Number);
      expect(Object.values(wallTimeAt(epochMs, timeZone))).toEqual(parts);
    }),
    { numRuns: 2_000 },
  );
});

it('groups a count as Intl does', () => {
  fc.assert(fc.property(fc.integer(), (count) => formatCount(count) === count.toLocaleString('en-US')));
});
