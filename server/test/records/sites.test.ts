import { randomUUID } from 'node:crypto';
import { sitePin, stopTimeZone } from '@detention/core';
import { aDetail, aStop, chicago, JOLIET } from '@detention/core/testing';
import { afterAll, expect, test } from 'vitest';
import { importPlaces } from '../../src/directory/import/import-places';
import { readPlaces } from '../../src/directory/import/read-places';
import { loadStopDetail } from '../../src/rows/stop-detail';
import { okBody, saveStop, startTestServer } from '../support';

const server = await startTestServer({ preload: false, now: chicago('14:00') });
afterAll(() => server.close());
const driver = await server.signUp();

const importDock = (lat: number) =>
  importPlaces(
    server.db,
    readPlaces(Buffer.from(`name,city,state,lat,lng\nShared Dock,Joliet,IL,${lat},${JOLIET.lng}`)),
  );

test("an import that moves a shared pin leaves finished stops as they were, and tells their drivers' phones", async () => {
  await importDock(JOLIET.lat);
  const [facility] = okBody(await driver.get('/facilities?q=shared')).facilities;
  const [finished, planned] = [undefined, {}].map((times) => ({
    ...aDetail(times, { facilityId: facility.id }),
    facility,
  }));
  for (const detail of [finished, planned]) await saveStop(driver, detail);
  await importDock(41.6);
  const pinOf = async ({ stop }) => sitePin(await loadStopDetail({ publicUrl: '' }, server.db, driver.id, stop.id));
  expect([await pinOf(finished), await pinOf(planned)]).toMatchObject([
    { ...JOLIET, setByDriver: false },
    { lat: 41.6 },
  ]);
  const { stop } = okBody(await driver.get('/sync')).records;
  expect(stop.find(({ id }) => id === finished.stop.id).site.pin).toMatchObject(JOLIET);
});

test("another driver's pin at a shared dock is never this driver's", async () => {
  await importDock(JOLIET.lat);
  const [facility] = okBody(await driver.get('/facilities?q=shared')).facilities;
  const pin = { id: randomUUID(), facilityId: facility.id, lat: 41.7, lng: -88.2, setAt: chicago('06:00') };
  okBody(await (await server.signUp()).post('/pins', pin));
  const { stop } = await saveStop(driver, { ...aDetail({}, { facilityId: facility.id }), facility });
  expect((await loadStopDetail({ publicUrl: '' }, server.db, driver.id, stop.id)).ownPin).toBeNull();
});

test('a stop from a plain client at Williston is on Central time', async () => {
  const detail = aDetail();
  await saveStop(driver, { ...detail, facility: { ...detail.facility, state: 'ND', lat: 48.1468, lng: -103.6199 } });
  expect(stopTimeZone(await loadStopDetail({ publicUrl: '' }, server.db, driver.id, detail.stop.id))).toBe(
    'America/Chicago',
  );
});

test.each([
  [{ appointmentUntil: chicago('07:00') }, 'must end after'],
  [{ site: { timeZone: 'Central' } }, 'IANA time zone'],
])('a stop with %j is refused', async (fields, message) => {
  const { status, body } = await driver.post('/stops', { ...aStop(), ...fields });
  expect([status >= 400 && status < 500, JSON.stringify(body)]).toEqual([true, expect.stringContaining(message)]);
});
