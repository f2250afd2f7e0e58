import { describe, expect, it } from 'vitest';
import { brokerPool, facilityPool, formatPayPct, formatStars, scoreFigures, type Broker } from '../../src';
import { aBroker, aFacility } from '../builders';

const poolOf = (fields: Partial<Broker>) => brokerPool(aBroker(fields), new Set(['gmail.com']));

describe('score pools', () => {
  it.each(['MC-123456', 'mc# 0123456', '123456', '123,456', 'MC No. 123 456', 'DOT 7654321 / MC123456'])(
    'reads %s as one MC number',
    (mcNumber) => expect(poolOf({ mcNumber })).toMatchObject({ key: 'mc:123456', detail: 'MC 123456' }),
  );

  it.each([null, '', 'n/a', '000000', 'DOT 7654321'])('falls back on the company domain for %s', (mcNumber) => {
    expect(poolOf({ mcNumber })).toMatchObject({ key: 'domain:broker.example', detail: null });
  });

  it('keeps brokers on a public mail service apart', () => {
    expect(poolOf({ email: 'a@gmail.com' }).key).not.toBe(poolOf({ email: 'b@gmail.com' }).key);
  });

  it('never publishes an email address that was typed as a name', () => {
    expect(poolOf({ name: 'Acme (pat@gmail.com)' }).name).toBe('Acme');
    expect(poolOf({ name: 'pat@gmail.com' }).name).toBe('Unnamed');
  });

  it('pools a facility however it is spelled, but not across states', () => {
    const key = facilityPool(aFacility({ name: 'Wal-Mart Café & Co.', city: 'St. Louis' })).key;
    expect(facilityPool(aFacility({ name: 'WALMART cafe and co', city: 'Saint Louis' })).key).toBe(key);
    expect(facilityPool(aFacility({ name: 'Wal-Mart Café & Co.', city: 'St. Louis', state: 'MO' })).key).not.toBe(key);
  });
});

describe('score figures', () => {
  it('needs three claims for a pay share', () => {
    const two = scoreFigures({ voiceSum: 0, raterCount: 0, ratingCount: 0, claimsSent: 2, claimsPaid: 2 });
    expect([formatStars(two), formatPayPct(two)]).toEqual(['No ratings yet', 'Not enough data']);
    const three = scoreFigures({ voiceSum: 9, raterCount: 2, ratingCount: 2, claimsSent: 3, claimsPaid: 2 });
    expect([formatStars(three), formatPayPct(three)]).toEqual(['4.5 from 2 ratings', '67% of 3 claims paid']);
  });
});
