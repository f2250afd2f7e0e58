import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  checkArrival,
  finalDetention,
  formatAppointment,
  likelierStop,
  mergeStop,
  ownPinFor,
  presentSite,
  revise,
  siteAt,
  stopTimeZone,
  withSite,
} from '../../src';
import { aDetail, aFacility, aStamp, chicago, JOLIET } from '../builders';

const inZone = (detail, timeZone, nowMs) => withSite(detail, { ...presentSite(detail), timeZone }, nowMs);
const sited = (detail) => ({ ...detail, stop: withSite(detail, presentSite(detail), 1) });

test('a zone changed on one phone and a time on another both hold, in either order', () => {
  const detail = sited(aDetail({}, { appointmentUntil: chicago('14:00') }));
  const rezoned = inZone(detail, 'America/Denver', 20);
  for (const retimedMs of [10, 30]) {
    const retimed = revise(detail.stop, { appointmentAt: chicago('09:00') }, retimedMs);
    for (const writes of [
      [rezoned, retimed, rezoned],
      [retimed, rezoned, retimed],
    ]) {
      const stop = writes.reduce(mergeStop, detail.stop);
      expect(formatAppointment(stop, stop.site.timeZone)).toBe('Jan 5, 2027, 9:00 AM to 2:00 PM MST');
    }
  }
});

test("the BOL's times stay as the dock wrote them, also when another phone changes the zone", () => {
  const detail = sited(aDetail());
  const written = revise(detail.stop, { bolInAt: chicago('08:00'), bolOutAt: chicago('13:00') }, 10);
  for (const stop of [
    inZone({ ...detail, stop: written }, 'America/Denver', 20),
    mergeStop(inZone(detail, 'America/Denver', 20), written),
  ]) {
    expect([stop.bolInAt, stop.bolOutAt]).toEqual([chicago('09:00'), chicago('14:00')]);
  }
});

test('an appointment in the hour that the new zone skips moves to the next', () => {
  const phoenix = {
    ...aDetail({}, { appointmentAt: '2027-03-14T09:30:00.000Z' }),
    facility: aFacility({ state: 'AZ', lat: null, lng: null }),
  };
  expect(formatAppointment(inZone(phoenix, 'America/Denver', 1), 'America/Denver')).toBe('Mar 14, 2027, 3:30 AM MDT');
});

test('a Williston stop of version 0.1 reads as it was typed, and keeps 8:00 when it gets the right zone', () => {
  const stored = aDetail({}, { appointmentAt: chicago('09:00'), phoneTimeZone: 'America/Chicago' });
  const detail = { ...stored, facility: { ...stored.facility, state: 'ND', lat: 48.1468, lng: -103.6199 } };
  expect(formatAppointment(detail.stop, stopTimeZone(detail))).toBe('Jan 5, 2027, 8:00 AM MST');
  const stop = mergeStop(detail.stop, withSite(detail, siteAt(detail, detail), 1));
  expect(formatAppointment(stop, stopTimeZone({ ...detail, stop }))).toBe('Jan 5, 2027, 8:00 AM CST');
});

test('a finished stop has the pin that stood at its time, or the one that its Arrived set', () => {
  const { stamps } = aDetail();
  const pin = (setAt, lat) => ({ id: randomUUID(), lat, lng: JOLIET.lng, setAt });
  const [before, after] = [pin(chicago('08:00'), 41.5), pin(chicago('15:00'), JOLIET.lat)];
  const pinning = stamps.map((stamp) => ({ ...stamp, distanceFromPinM: 0 }));
  expect([stamps, pinning, stamps.slice(0, 1)].map((each) => ownPinFor(each, [after, before]))).toEqual([
    before,
    after,
    after,
  ]);
});

test.each([
  ['07:00', '08:00', 0],
  ['10:00', '10:00', 0],
  ['14:00', '14:00', 0],
  ['14:20', '14:20', 20],
])('in a window of 8:00 to 14:00, arriving at %s starts the clock at %s, %i min late', (arrived, start, lateMin) => {
  const detail = aDetail({ arrived, departed: '18:00' }, { appointmentUntil: chicago('14:00') });
  expect(finalDetention(detail)).toMatchObject({ startMs: Date.parse(chicago(start)), lateMin });
});

const DENVER = { lat: 39.74, lng: -104.99 };
const NO_PIN = { lat: null, lng: null };
const north = (degrees) => ({ ...JOLIET, lat: JOLIET.lat + degrees });
const plannedAt = (fields) => {
  const facility = aFacility(fields);
  return { ...aDetail({}, { facilityId: facility.id }), facility };
};
const arrivedAt = (position) => aStamp(randomUUID(), 'arrived', chicago('08:00'), position);

test.each([
  [{}, north(0.005), 'fine', true],
  [{}, north(0.03), 'far', true],
  [{}, north(0.4), 'remote', true],
  [{ pinApproximate: true }, north(0.3), 'roughPin', true],
  [{ pinApproximate: true }, north(0.4), 'remote', true],
  [{ pinApproximate: true }, DENVER, 'remote', false],
  [NO_PIN, JOLIET, 'noPin', true],
  [NO_PIN, DENVER, 'remote', false],
])('Arrived at a Joliet facility with %j, from %j, is %s', (facility, position, finding, canSetPin) => {
  expect(checkArrival(plannedAt(facility), arrivedAt(position))).toMatchObject({ finding, canSetPin });
});

test('another planned stop is offered only where Arrived fits it and not its own', () => {
  const [own, nextDoor, inDenver] = [{}, north(0.03), { ...DENVER, state: 'CO', pinApproximate: true }].map(plannedAt);
  const offered = [JOLIET, north(0.03), north(0.1), DENVER].map((at) =>
    likelierStop(own, arrivedAt(at), [own, nextDoor, inDenver]),
  );
  expect(offered).toEqual([null, nextDoor, null, inDenver]);
});
