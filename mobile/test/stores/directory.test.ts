import { sitePin, type Facility } from '@detention/core';
import { aBroker, aDetail, aFacility, chicago, JOLIET } from '@detention/core/testing';
import { okBody, saveStop, startTestServer, type TestServer } from '@detention/server/testing';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { importPlaces } from '../../../server/src/directory/import/import-places';
import { readPlaces } from '../../../server/src/directory/import/read-places';
import { ratingOf } from '@/stores/directory/scores';
import { createSettings, THIS_PHONE } from '@/sync/settings';
import { GOOD_FIX } from './support/fake-device';
import { startPhone, type Phone } from './support/phone';

let server: TestServer;
let phone: Phone;
beforeAll(async () => void (server = await startTestServer({ now: chicago('14:00') })));
afterEach(() => {
  server.setFaults(null);
  phone.kill();
  expect(phone.hardware.reportedErrors).toEqual([]);
});
afterAll(() => server.close());

async function signIn() {
  const driver = await server.signUp();
  phone = await startPhone(server, driver);
  await phone.account.directory.update();
  return driver;
}

const importRows = (...rows: string[]) =>
  importPlaces(server.db, readPlaces(Buffer.from(['name,city,state,lat,lng', ...rows].join('\n'))));
const find = async (q: string, limit = 10) =>
  (await phone.account.directory.open(null)).search({ q }, limit).facilities;
const planAt = ({ id }: Facility) => phone.account.planning.plan({ ...aDetail().stop, facilityId: id, brokerId: null });

describe('the directory on the phone', () => {
  it('goes on from the last stored page after the signal drops', async () => {
    await signIn();
    await importRows(...Array.from({ length: 1_500 }, (_, n) => `Bulk ${n},Ely,NV,,`));
    let asked = 0;
    server.setFaults(({ path }) => path === '/facilities' && ++asked > 1 && { drop: 'before' });
    await phone.account.directory.update();
    await phone.restart();
    expect(await find('bulk', 2_000)).toHaveLength(1_000);
    server.setFaults(null);
    await phone.account.directory.update();
    expect(await find('bulk', 2_000)).toHaveLength(1_500);
  });

  it('offers the recent facilities while it first reads the shared list, in the places that they keep', async () => {
    const { facility } = await saveStop(await signIn());
    await phone.sync();
    await phone.restart();
    const early = [];
    const view = await phone.account.directory.open(null, (recent) => early.push(recent));
    await phone.account.directory.open(null, (recent) => early.push(recent));
    expect([...early, view].map(({ sharedList, search }) => [sharedList, search({}, 2).facilities])).toMatchObject([
      ['loading', [{ id: facility.id }]],
      ['listed', [{ id: facility.id }, { source: 'preloaded' }]],
    ]);
  });

  it('gives a planned stop the better pin that an import brings', async () => {
    await signIn();
    const [ramp] = await find('corwith');
    await phone.account.directory.keep(ramp);
    const stopId = await planAt(ramp);
    expect(sitePin(await phone.detail(stopId))).toBeNull();
    await importRows(`${ramp.name},Chicago,IL,41.82,-87.71`);
    await phone.account.directory.update();
    expect(sitePin(await phone.detail(stopId))).toEqual({ lat: 41.82, lng: -87.71, setByDriver: false });
    expect(await find('corwith')).toMatchObject([{ id: ramp.id, pinApproximate: false }]);
  });

  it('lets an edited pin replace the one that was set on arrival', async () => {
    await signIn();
    const { directory, outbox } = phone.account;
    const details = { name: 'Gate Yard', address: '', city: 'Joliet', state: 'IL', type: 'dock' as const };
    const facility = await directory.save({ ...details, pin: null });
    const stopId = await planAt(facility);
    const record = { id: phone.session.device.newId(), facilityId: facility.id, ...JOLIET, setAt: chicago('15:00') };
    await outbox.add([{ type: 'pin', record }]);
    expect(await directory.own(facility.id)).toMatchObject({ pin: JOLIET });
    await directory.save({ ...details, pin: { lat: 41.6, lng: -88.2 } }, facility);
    await phone.sync();
    expect(phone.unsent).toEqual([]);
    expect(sitePin(await phone.detail(stopId))).toMatchObject({ lat: 41.6, lng: -88.2 });
  });

  it('searches the copy that release 0.1.0 stored with no signal, and replaces it when there is', async () => {
    await signIn();
    const { id, hidden, ...old } = aFacility({ name: 'Quux Foods', source: 'preloaded' });
    const settings = createSettings(phone.account.database, THIS_PHONE);
    await settings.set('directory', { serverUrl: server.url, cursor: 9, pages: 2 });
    await settings.set('directory/0', []);
    await settings.set('directory/1', [{ facility: { id, ...old }, text: ' quux foods' }]);
    server.setFaults(() => ({ drop: 'before' }));
    await phone.restart();
    expect(await find('quux')).toMatchObject([{ id, hidden }]);
    server.setFaults(null);
    await phone.account.directory.update();
    expect([await find('quux'), (await find('corwith')).length]).toEqual([[], 1]);
  });

  it('hides a facility from the search on every phone, and leaves its stop whole', async () => {
    const driver = await signIn();
    const { stop, facility } = await saveStop(driver);
    await phone.sync();
    await phone.account.directory.save({ hidden: true }, (await phone.detail(stop.id)).facility);
    await phone.sync();
    expect(await find('100 example')).not.toContainEqual(expect.objectContaining({ id: facility.id }));
    expect(okBody(await driver.get('/sync')).records.facility).toMatchObject([{ id: facility.id, hidden: true }]);
    expect((await phone.detail(stop.id)).facility?.name).toBe(facility.name);
    expect(await phone.account.directory.findDuplicate(facility)).toMatchObject({ id: facility.id, hidden: true });
  });

  it('finds the shared place that a driver is about to add again', async () => {
    await signIn();
    const added = { name: 'WAL-MART Distribution Center, Inc.', address: '405 E Booth Rd', state: 'AR' };
    const { findDuplicate } = phone.account.directory;
    expect(await findDuplicate({ ...added, city: 'searcy' })).toMatchObject({ city: 'Searcy', source: 'preloaded' });
    expect(await findDuplicate({ ...added, city: 'Conway' })).toBeUndefined();
  });

  it('refuses a rough fix as a pin, but takes it for "nearest first"', async () => {
    await signIn();
    phone.hardware.locate = async () => ({ ...GOOD_FIX, accuracyM: 3_000 });
    await expect(phone.account.directory.locate({ exact: true })).rejects.toThrow(/too rough/);
    expect(await phone.account.directory.locate()).toEqual(JOLIET);
  });
});

describe('ratings', () => {
  it('stay one per stop, and do not carry over to another broker', async () => {
    const driver = await signIn();
    const { stop } = await saveStop(driver);
    const other = okBody(await driver.post('/brokers', aBroker({ name: 'Other', email: 'ap@other.example' })));
    await phone.sync();
    const { scores, planning } = phone.account;
    await Promise.all([
      scores.rate(stop.id, 'broker', { stars: 1 }),
      scores.rate(stop.id, 'broker', { comment: 'Slow' }),
    ]);
    expect((await phone.detail(stop.id)).ratings).toMatchObject([{ stars: 1, comment: 'Slow' }]);
    await planning.update(stop.id, { brokerId: other.id });
    expect(ratingOf(await phone.detail(stop.id), 'broker')).toBeUndefined();
    await scores.rate(stop.id, 'broker', { stars: 5 });
    await phone.sync();
    expect((await phone.detail(stop.id)).ratings).toMatchObject([{ targetId: other.id, stars: 5, comment: null }]);
    expect((await scores.fetch({ targetType: 'broker' })).scores).toMatchObject([{ name: 'Other', avgStars: 5 }]);
  });
});
