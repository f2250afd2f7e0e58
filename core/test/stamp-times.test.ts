import { expect, test } from 'vitest';
import { crossingOffer, formatStampTime, HOUR_MS, lateDeparture, longStayWith, timeToTypeFrom } from '../src';
import { aDetail, aStamp, chicago, JOLIET } from './builders';

const CHICAGO = 'America/Chicago';
const ms = (time, day?) => Date.parse(chicago(time, day));
const { stop, stamps } = aDetail({ arrived: '08:00', dockIn: '10:41' });

test('a row names its day and zone only where they could be mistaken', () => {
  const rows = (all, nowMs, timeZone = CHICAGO) =>
    all.map((stamp) => formatStampTime(stamp, all, CHICAGO, { nowMs, timeZone }));
  const overClockChange = [
    aStamp(stop.id, 'dockIn', '2026-11-01T06:40:00Z'),
    aStamp(stop.id, 'completed', '2026-11-01T07:10:00Z'),
  ];
  const overnight = [stamps[0], aStamp(stop.id, 'dockIn', chicago('01:00', '2027-01-06'))];
  expect(rows(stamps, ms('12:00'))).toEqual(['8:00 AM', '10:41 AM']);
  expect(rows(stamps, ms('12:00'), 'America/Denver')).toEqual(['8:00 AM CST', '10:41 AM CST']);
  expect(rows(stamps, ms('12:00', '2027-01-08'))).toEqual(['Jan 5, 8:00 AM', 'Jan 5, 10:41 AM']);
  expect(rows(overnight, ms('02:00', '2027-01-06'))).toEqual(['Jan 5, 8:00 AM', 'Jan 6, 1:00 AM']);
  expect(rows(overClockChange, Date.parse('2026-11-01T08:00:00Z'))).toEqual(['1:40 AM CDT', '1:10 AM CST']);
});

test('typing a forgotten Departed starts now on the same day, and at the last stamp on any other', () => {
  const from = (nowMs) => timeToTypeFrom('departed', stamps, CHICAGO, nowMs);
  expect([from(ms('14:00')), from(ms('14:00', '2027-01-08'))]).toEqual([chicago('14:00'), chicago('10:41')]);
});

test('a typed time is questioned where it begins or ends a stay of over 12 hours', () => {
  expect(['20:00', '21:00'].map((time) => longStayWith('departed', chicago(time), stamps))).toEqual([
    null,
    13 * HOUR_MS,
  ]);
  const long = aDetail({ arrived: '08:00', departed: '23:00' }).stamps;
  expect(longStayWith('dockIn', chicago('12:00'), long)).toBeNull();
});

test('a late Departed that gets the right hour but keeps the wrong day is still questioned', () => {
  const tappedLate = [...stamps, aStamp(stop.id, 'departed', chicago('14:00', '2027-01-08'))];
  expect(longStayWith('departed', chicago('13:00', '2027-01-08'), tappedLate)).toBe(77 * HOUR_MS);
});

test('a crossing is offered only to its own stop, and not once a later stamp is made', () => {
  const offered = (made, side, time, stopId = stop.id) =>
    crossingOffer({ stop, stamps: made }, { stopId, side, atMs: ms(time) })?.kind;
  expect([offered([], 'inside', '07:50'), offered(stamps, 'outside', '11:00')]).toEqual(['arrived', 'departed']);
  expect([
    offered(stamps, 'inside', '07:50'),
    offered(stamps, 'outside', '09:00'),
    offered([], 'outside', '09:00'),
    offered([], 'inside', '07:50', 'another'),
  ]).toEqual(Array(4).fill(undefined));
});

test('a Departed is questioned when it was tapped miles down the road or after 12 hours, until its time is given', () => {
  const detail = aDetail({ arrived: '08:00' });
  const north = (degrees) => ({ lat: JOLIET.lat + degrees });
  const leaving = (time, fields, arrival = {}) =>
    lateDeparture({
      ...detail,
      stamps: [{ ...detail.stamps[0], ...arrival }, aStamp(detail.stop.id, 'departed', chicago(time), fields)],
    });
  expect(leaving('16:00', north(2))).toEqual({ meters: expect.closeTo(222_600, -3) });
  expect(leaving('21:00', {})).toEqual({ stayMs: 13 * HOUR_MS });
  expect([
    leaving('16:00', north(0.05)),
    leaving('16:00', north(2), north(2)),
    leaving('16:00', { ...north(0.1), accuracyM: 5_000 }),
    leaving('16:00', { lat: null, lng: null }),
    leaving('16:00', { ...north(2), crossingConfirmedAt: chicago('18:00') }),
    leaving('13:00', { ...north(2), originalAt: chicago('16:00') }),
  ]).toEqual(Array(6).fill(null));
});
