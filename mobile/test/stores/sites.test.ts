import { randomUUID } from 'node:crypto';
import {
  describePosition,
  finalDetention,
  formatAppointment,
  formatDateTime,
  HOUR_MS,
  sitePin,
  stampsInOrder,
  stopTimeZone,
  toInstant,
} from '@detention/core';
import { aDetail, chicago, JOLIET } from '@detention/core/testing';
import { okBody, saveStop, startTestServer } from '@detention/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { loadStopDetail } from '../../../server/src/rows/stop-detail';
import { startDriving } from './support/driving';

const server = await startTestServer({ preload: false });
afterAll(() => server.close());

const DALLAS = { lat: 32.78, lng: -96.8 };
const EL_PASO = { lat: 31.76, lng: -106.48 };
const DENVER = { lat: 39.74, lng: -104.99 };
const THREE_KM_NORTH = { ...JOLIET, lat: JOLIET.lat + 0.027 };

/** What a stop's invoice says of its times, distances and pay. */
function printed(detail) {
  const timeZone = stopTimeZone(detail);
  return {
    appointment: formatAppointment(detail.stop, timeZone),
    times: stampsInOrder(detail.stamps).map(({ at }) => formatDateTime(at, timeZone)),
    distances: stampsInOrder(detail.stamps).map((stamp) => describePosition(stamp, sitePin(detail))),
    payCents: finalDetention(detail)?.payCents,
  };
}
const onServer = (driver, stopId) => loadStopDetail({ publicUrl: '' }, server.db, driver.id, stopId);

async function everywhere({ phone, driver }, stopId) {
  const offline = printed(await phone.detail(stopId));
  await phone.pass();
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  expect([printed(await phone.detail(stopId)), printed(await onServer(driver, stopId))]).toEqual([offline, offline]);
  return offline;
}

test('a pin moved on a later visit leaves the earlier stop at 0 ft, until its driver corrects it', async () => {
  const day = await startDriving(server);
  const { id } = await day.addFacility();
  const [first, second] = [await day.plan(id), await day.plan(id, '15:00')];
  await day.stampAt(first, 'arrived', '08:00');
  day.moveTo(THREE_KM_NORTH);
  // The first stop is still open, as when Departed was forgotten.
  await day.stampAt(second, 'arrived', '15:00');
  await day.answer('movePin');
  for (const stopId of [first, second]) expect((await everywhere(day, stopId)).distances[0]).toMatch(/^0 ft/);
  await day.phone.account.directory.correctStopPin(first, THREE_KM_NORTH);
  expect((await everywhere(day, first)).distances[0]).toMatch(/^1.9 mi/);
});

test('a pinless El Paso dock added after Departed keeps 8:00 and bills $225', async () => {
  const day = await startDriving(server);
  const { stamping, planning, corrections } = day.phone.account;
  day.moveTo(EL_PASO);
  server.clock.set(chicago('08:00'));
  const { stopId } = await stamping.arriveNow();
  await day.phone.pass();
  server.clock.set(chicago('14:00'));
  await corrections.setTime(stopId, 'departed', chicago('14:00'));
  const { id } = await day.addFacility({ city: 'El Paso', state: 'TX', pin: null });
  expect(await planning.place(id, await day.phone.detail(stopId))).toMatchObject({
    site: { timeZone: 'America/Denver' },
    isZoneUnknown: false,
  });
  await planning.update(stopId, { facilityId: id, appointmentAt: chicago('09:00'), rateCents: 7500 });
  await day.phone.pass();
  expect(await everywhere(day, stopId)).toMatchObject({
    appointment: 'Jan 5, 2027, 8:00 AM MST',
    distances: [expect.stringMatching(/^0 ft/), expect.anything()],
    payCents: 22_500,
  });
});

test('"Wrong facility" for a dock in another zone gives back 8:00 and $225, after a restart too', async () => {
  const day = await startDriving(server);
  const stopId = await day.plan((await day.addFacility()).id);
  await day.stampAt(stopId, 'arrived', '07:00');
  server.clock.set(chicago('13:00'));
  await day.phone.account.corrections.setTime(stopId, 'departed', chicago('13:00'));
  const before = await everywhere(day, stopId);
  const atlanta = await day.addFacility({ state: 'GA', pin: { lat: 33.75, lng: -84.39 } });
  await day.phone.account.planning.update(stopId, { facilityId: atlanta.id });
  expect(printed(await day.phone.detail(stopId)).appointment).toBe('Jan 5, 2027, 8:00 AM EST');
  await day.phone.restart();
  await day.answer('cancel');
  expect(await everywhere(day, stopId)).toEqual({
    ...before,
    appointment: 'Jan 5, 2027, 8:00 AM CST',
    payCents: 22_500,
  });
});

test('a pinless dock in a split state needs its zone, and a zone chosen against the map holds and is remembered', async () => {
  const day = await startDriving(server);
  const { planning } = day.phone.account;
  const [texas, ohio] = [
    await day.addFacility({ state: 'TX', pin: null }),
    await day.addFacility({ state: 'OH', pin: null }),
  ];
  expect([await planning.place(texas.id), await planning.place(ohio.id)]).toMatchObject([
    { isZoneUnknown: true },
    { isZoneUnknown: false },
  ]);

  const { id } = await day.addFacility();
  const stopId = await day.plan(id);
  await planning.update(stopId, { timeZone: 'America/New_York' });
  day.moveTo(THREE_KM_NORTH);
  await day.stampAt(stopId, 'arrived', '08:00');
  await day.answer('movePin');
  expect((await everywhere(day, stopId)).appointment).toBe('Jan 5, 2027, 8:00 AM EST');
  expect((await planning.place(id)).site.timeZone).toBe('America/New_York');
});

test('clearing a pin that Arrived set clears it, on the other phone too', async () => {
  const day = await startDriving(server);
  const facility = await day.addFacility({ pin: null });
  const stopId = await day.plan(facility.id);
  await day.stampAt(stopId, 'arrived', '08:00');
  await everywhere(day, stopId);
  await day.phone.account.directory.save({ pin: null }, facility);
  expect((await everywhere(day, stopId)).distances).toEqual(['GPS ±26 ft']);
  for (const { account } of [day.phone, await day.addPhone()])
    expect(await account.directory.pinOf(facility.id)).toBeNull();
});

test('a facility that was picked by mistake does not keep the pin that Arrived gave it', async () => {
  const day = await startDriving(server);
  const [wrong, right] = [await day.addFacility({ pin: null }), await day.addFacility({ name: 'Right', pin: null })];
  const stopId = await day.plan(wrong.id);
  await day.stampAt(stopId, 'arrived', '08:00');
  await day.phone.account.planning.update(stopId, { facilityId: right.id });
  await day.phone.pass();
  expect((await everywhere(day, stopId)).distances[0]).toMatch(/^0 ft/);
  expect(await day.phone.account.records.list('pin')).toMatchObject([{ facilityId: right.id }]);
});

test.each([
  ['moves the pin', { pin: JOLIET }, THREE_KM_NORTH],
  ['moves the pin into another zone', { state: 'TX', pin: DALLAS }, EL_PASO],
  ['gives a pinless dock a pin in another zone', { state: 'TX', pin: null }, EL_PASO],
])('a phone that still takes a finished stop for planned, and %s, leaves it alone', async (_, fields, pin) => {
  const day = await startDriving(server);
  const facility = await day.addFacility(fields);
  day.moveTo(fields.pin ?? DALLAS);
  const stopId = await day.plan(facility.id);
  await day.phone.sync();
  const other = await day.addPhone();
  const { accessToken } = other.hardware.tokens;
  server.setFaults(({ headers }) => headers.authorization?.endsWith(accessToken) && { drop: 'before' });
  await day.stampAt(stopId, 'arrived', '07:00');
  server.clock.set(chicago('13:00'));
  await day.phone.account.corrections.setTime(stopId, 'departed', chicago('13:00'));
  const before = await everywhere(day, stopId);
  expect(before).toMatchObject({ distances: [expect.stringMatching(/^0 ft/), expect.anything()], payCents: 22_500 });

  await other.account.directory.setPin(facility, pin);
  server.setFaults(null);
  await other.sync();
  await day.phone.sync();
  expect([await everywhere(day, stopId), printed(await other.detail(stopId))]).toEqual([before, before]);
});

test('a planned stop follows its pin into another zone at 8:00, and is stamped against that pin', async () => {
  const day = await startDriving(server);
  const facility = await day.addFacility({ state: 'TX', pin: null });
  const stopId = await day.plan(facility.id);
  await day.phone.account.directory.setPin(facility, EL_PASO);
  expect((await everywhere(day, stopId)).appointment).toBe('Jan 5, 2027, 8:00 AM MST');
  day.moveTo(EL_PASO);
  await day.stampAt(stopId, 'arrived', '09:00');
  expect((await everywhere(day, stopId)).distances).toEqual(['0 ft from the pin · GPS ±26 ft']);
});

test("nothing done to a facility, a pin or another stop changes a finished stop's times, distances or pay", async () => {
  const place = fc.constantFrom(JOLIET, THREE_KM_NORTH, EL_PASO, DENVER);
  const step = fc.record({
    kind: fc.constantFrom('pin', 'clear', 'state', 'visit', 'zone', 'apiFacility', 'apiPin', 'apiClear', 'sync'),
    place,
    state: fc.constantFrom('IL', 'TX', 'CO'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.boolean(),
      fc.array(step, { minLength: 3, maxLength: 6 }),
      async (hasSite, hasPin, steps) => {
        const day = await startDriving(server);
        const { phone, driver } = day;
        const { directory, records } = phone.account;
        const { id } = await day.addFacility(hasPin ? {} : { pin: null });
        await phone.sync();
        // Without a site, as version 0.1 stored its stops.
        const stored = { ...aDetail({}, { facilityId: id, phoneTimeZone: 'America/Chicago' }), facility: null };
        const stopId = hasSite ? await day.plan(id) : (await saveStop(driver, stored)).stop.id;
        await phone.sync();
        await day.stampAt(stopId, 'arrived', '08:00');
        server.clock.set(chicago('13:00'));
        await phone.account.corrections.setTime(stopId, 'departed', chicago('13:00'));
        const before = await everywhere(day, stopId);

        for (const { kind, place, state } of steps) {
          server.clock.advance(HOUR_MS);
          const facility = await records.get('facility', id);
          await {
            pin: () => directory.save({ pin: place }, facility),
            clear: () => directory.save({ pin: null }, facility),
            state: () => directory.save({ state }, facility),
            zone: () => day.plan(id, '08:00', { timeZone: 'America/Denver' }),
            async visit() {
              day.moveTo(place);
              await phone.stamp(await day.plan(id), 'arrived');
              if (day.question()) await day.answer('movePin');
            },
            apiFacility: async () =>
              okBody(await driver.post('/facilities', { ...facility, ...place, state, versions: {} })),
            apiPin: async () =>
              okBody(
                await driver.post('/pins', {
                  id: randomUUID(),
                  facilityId: id,
                  ...place,
                  setAt: toInstant(server.clock.now()),
                }),
              ),
            apiClear: async () =>
              Promise.all((await records.list('pin')).map((pin) => driver.delete(`/pins/${pin.id}`))),
            sync: () => phone.sync(),
          }[kind]();
          expect(printed(await phone.detail(stopId)), kind).toEqual(before);
        }
        expect(await everywhere(day, stopId)).toEqual(before);
      },
    ),
    { numRuns: 12 },
  );
}, 120_000);
