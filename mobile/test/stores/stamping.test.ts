import { HOUR_MS, standingStamps } from '@detention/core';
import { aDetail, aFacility, chicago, JOLIET } from '@detention/core/testing';
import { saveStop, startTestServer } from '@detention/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DOUBLE_TAP_MS } from '@/stores/stamps/stamping';
import { GOOD_FIX } from './support/fake-device';
import { startPhone } from './support/phone';
import { serverCopy } from './support/server-copy';

const server = await startTestServer({ preload: false });
afterAll(() => server.close());

const FAR_FIX = { ...GOOD_FIX, lat: JOLIET.lat + 0.027 };

async function atPlannedStop(facilityFields = {}) {
  server.clock.set(chicago('08:00'));
  const driver = await server.signUp();
  const facility = aFacility(facilityFields);
  const { stop } = await saveStop(driver, { ...aDetail({}, { facilityId: facility.id }), facility });
  const phone = await startPhone(server, driver);
  onTestFinished(phone.kill);
  await phone.sync();
  const onServer = async () => {
    await phone.pass();
    await phone.sync();
    return serverCopy(driver);
  };
  const answer = (choice) => phone.account.pinCheck.store.getState().questions[0].answer(choice);
  return { phone, stopId: stop.id, facility, onServer, answer };
}

test('a stamp has the time of the tap, not of the fix, and waits for the fix before it is sent', async () => {
  const { phone, stopId, onServer } = await atPlannedStop();
  let giveFix;
  phone.hardware.locate = () => new Promise((resolve) => (giveFix = resolve));
  await phone.account.stamping.tap(stopId, 'arrived');
  expect((await onServer()).stamp).toEqual([]);
  server.clock.advance(14_000);
  giveFix(GOOD_FIX);
  expect((await onServer()).stamp).toMatchObject([{ at: chicago('08:00'), ...JOLIET, distanceFromPinM: 0 }]);
});

test('an app that dies waiting for GPS comes back with the stamp, location unavailable', async () => {
  const { phone, stopId, onServer } = await atPlannedStop();
  phone.hardware.locate = () => new Promise(() => undefined);
  await phone.account.stamping.tap(stopId, 'arrived');
  await phone.restart();
  expect((await onServer()).stamp).toMatchObject([{ at: chicago('08:00'), lat: null }]);
});

test('a double tap makes one stamp, even where the next button has come under the finger', async () => {
  const { phone, stopId, onServer } = await atPlannedStop();
  const { tap } = phone.account.stamping;
  await Promise.all([tap(stopId, 'arrived'), tap(stopId, 'arrived')]);
  await tap(stopId, 'dockIn');
  expect((await onServer()).stamp).toMatchObject([{ kind: 'arrived' }]);
});

test('undo leaves no trace, not even the pin that the stamp set, and ends with its window', async () => {
  const { phone, stopId, onServer } = await atPlannedStop({ lat: null, lng: null });
  await phone.account.stamping.tap(stopId, 'arrived');
  await phone.pass(DOUBLE_TAP_MS);
  await phone.sync();
  await phone.account.stamping.undo();
  expect(await onServer()).toMatchObject({ stamp: [], pin: [], stop: [{ state: 'planned' }] });
  await phone.stamp(stopId, 'arrived');
  await phone.account.stamping.undo();
  expect(await onServer()).toMatchObject({ stamp: [{ kind: 'arrived' }], pin: [JOLIET] });
});

test('undoing "I\'m here now" takes its stop away too', async () => {
  const { phone, onServer } = await atPlannedStop();
  await phone.account.stamping.arriveNow();
  await phone.account.stamping.undo();
  expect(await onServer()).toMatchObject({ stamp: [], stop: [{ termsConfirmed: true }] });
});

test.each([
  ['cancel', { stamp: [], pin: [] }],
  ['confirm', { stamp: [{ at: chicago('08:00'), confirmedFar: true, distanceFromPinM: 3006 }], pin: [] }],
  [
    'movePin',
    { stamp: [{ at: chicago('08:00'), confirmedFar: false, distanceFromPinM: 0 }], pin: [{ lat: FAR_FIX.lat }] },
  ],
])('far from the pin, nothing is sent until the driver answers %s', async (choice, expected) => {
  const { phone, stopId, onServer, answer } = await atPlannedStop();
  phone.hardware.locate = async () => FAR_FIX;
  await phone.stamp(stopId, 'arrived');
  expect((await onServer()).stamp).toEqual([]);
  server.clock.advance(40_000);
  answer(choice);
  expect(await onServer()).toMatchObject(expected);
});

test('only Arrived asks about the pin, and a mocked position may not move it', async () => {
  const { phone, stopId, answer } = await atPlannedStop();
  const questions = () => phone.account.pinCheck.store.getState().questions;
  phone.hardware.locate = async () => ({ ...FAR_FIX, locationIssue: 'mocked' });
  await phone.stamp(stopId, 'arrived');
  expect(questions()).toMatchObject([{ canSetPin: false }]);
  answer('confirm');
  await phone.stamp(stopId, 'dockIn');
  expect(questions()).toEqual([]);
});

test('after "I\'m here now" the pin is checked when the facility is chosen, and Cancel keeps the stamp', async () => {
  const { phone, facility, onServer, answer } = await atPlannedStop();
  phone.hardware.locate = async () => FAR_FIX;
  const { stopId } = await phone.account.stamping.arriveNow();
  await onServer();
  for (const [choice, facilityId, confirmedFar] of [
    ['cancel', null, false],
    ['confirm', facility.id, true],
  ]) {
    await phone.account.planning.update(stopId, { facilityId: facility.id });
    await phone.pass();
    answer(choice);
    const { stop, stamp } = await onServer();
    expect([stop.find(({ id }) => id === stopId), stamp]).toMatchObject([{ facilityId }, [{ confirmedFar }]]);
  }
});

test('a forgotten Departed does not block the next Arrived', async () => {
  const { phone, stopId, onServer } = await atPlannedStop();
  await phone.stamp(stopId, 'arrived');
  server.clock.advance(20 * HOUR_MS);
  const next = await phone.account.stamping.arriveNow();
  expect(phone.account.stops.store.getState()).toMatchObject({
    currentId: next.stopId,
    activeIds: [next.stopId, stopId],
  });
  expect((await onServer()).stop.map(({ state }) => state)).toEqual(['arrived', 'arrived']);
});

test('a wrong clock is noted on the stamp, and one that runs backwards keeps the order', async () => {
  const { phone, stopId, onServer } = await atPlannedStop();
  phone.hardware.clock = () => server.clock.now() + HOUR_MS;
  await phone.sync();
  await phone.stamp(stopId, 'arrived');
  phone.hardware.clock = server.clock.now;
  await phone.sync();
  await phone.stamp(stopId, 'dockIn');
  expect(standingStamps((await onServer()).stamp)).toMatchObject({
    arrived: { at: chicago('09:00'), clockOffsetMs: HOUR_MS },
    dockIn: { at: chicago('09:00'), clockOffsetMs: null, backwardsClockAt: chicago('08:00') },
  });
});

test('a typed-in stamp is marked, has no position, and must be in order', async () => {
  const { phone, stopId, onServer } = await atPlannedStop();
  const { setTime } = phone.account.corrections;
  await setTime(stopId, 'arrived', chicago('07:30'));
  await expect(setTime(stopId, 'dockIn', chicago('07:29'))).rejects.toThrow("Dock In can't be before Arrived");
  await expect(setTime(stopId, 'dockIn', chicago('08:01'))).rejects.toThrow('in the future');
  expect((await onServer()).stamp).toMatchObject([{ enteredLater: true, lat: null }]);
});

test('an 8:00 appointment stays 8:00 local when the pin shows the dock to be in another zone than its state', async () => {
  const { phone, stopId, onServer } = await atPlannedStop({ city: 'El Paso', state: 'TX', lat: null, lng: null });
  phone.hardware.locate = async () => ({ ...GOOD_FIX, lat: 31.76, lng: -106.48 });
  await phone.stamp(stopId, 'arrived');
  expect((await onServer()).stop).toMatchObject([{ appointmentAt: new Date('2027-01-05T08:00-07:00').toISOString() }]);
});
