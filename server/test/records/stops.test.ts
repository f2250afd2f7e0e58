import { randomUUID } from 'node:crypto';
import { FIRST_VERSIONS, revise, stopSchema, toInstant } from '@detention/core';
import { aBroker, aDetail, aFacility, aStamp, aStop, chicago, JOLIET } from '@detention/core/testing';
import { beforeEach, describe, expect, it } from 'vitest';
import { saveStop, uploadFile, type TestDriver } from '../support';
import { allFiles } from '../support/inspect';
import { sharedServer } from '../support/shared-server';

const server = sharedServer({ preload: true });
let driver: TestDriver;
beforeEach(async () => void (driver = await server.signUp()));

const pull = async () => (await driver.get('/sync')).body;
const aPin = (facilityId: string) => ({ id: randomUUID(), facilityId, ...JOLIET, setAt: chicago('08:00') });

describe('stops', () => {
  it('takes the required fields alone, and leaves the others as they are on an update', async () => {
    const sent = { id: randomUUID(), type: 'pickup', freeMin: 60, rateCents: 5000 };
    const createdAt = toInstant(server.clock.now());
    expect((await driver.post('/stops', sent)).body).toStrictEqual(stopSchema.parse({ ...sent, createdAt }));
    await driver.post('/stops', { ...sent, skipped: ['dockIn'], termsConfirmed: false });
    expect((await driver.post('/stops', { ...sent, loadNo: '7' })).body).toMatchObject({
      loadNo: '7',
      skipped: ['dockIn'],
      termsConfirmed: false,
    });
  });

  it("keeps two phones' changes to different fields, and undoes neither on a replay", async () => {
    const stop = aStop({ versions: FIRST_VERSIONS });
    for (const write of [stop, revise(stop, { loadNo: 'A' }, 20), revise(stop, { freeMin: 30, loadNo: 'B' }, 10)])
      await driver.post('/stops', write);
    expect((await driver.post('/stops', stop)).body).toMatchObject({ loadNo: 'A', freeMin: 30 });
  });

  it('works the state out from the stamps, apart from "cancelled"', async () => {
    expect((await driver.post('/stops', aStop({ state: 'departed' }))).body.state).toBe('planned');
    const { stop } = await saveStop(driver, aDetail({ arrived: '08:00' }));
    expect((await driver.post('/stops', stop)).body.state).toBe('arrived');
    await driver.post('/stops', { ...stop, state: 'cancelled' });
    await driver.post('/stamps', aStamp(stop.id, 'dockIn', chicago('09:00')));
    expect((await pull()).records.stop.at(-1).state).toBe('cancelled');
    expect((await driver.post('/stops', stop)).body.state).toBe('docked');
  });

  it.each([
    ['rateCents', 0],
    ['rateCents', 50_001],
    ['freeMin', 601],
    ['appointmentAt', '2027-01-05 08:00'],
    ['loadNo', '\ud800'],
  ])('refuses %s = %j at its field', async (field, value) => {
    expect(await driver.post('/stops', { ...aStop(), [field]: value })).toMatchObject({ status: 400, body: { field } });
  });

  it('keeps a stop whose broker another phone has deleted', async () => {
    const broker = aBroker();
    const stop = aStop({ brokerId: broker.id, versions: FIRST_VERSIONS });
    expect(await driver.post('/stops', stop)).toMatchObject({ status: 404, body: { field: 'brokerId' } });
    await driver.post('/brokers', broker);
    await driver.delete(`/brokers/${broker.id}`);
    expect(await driver.post('/stops', stop)).toMatchObject({ status: 200, body: { brokerId: null } });
  });

  it('deletes a stop with its stamps and files, for good', async () => {
    const { stop, stamps } = await saveStop(driver);
    await uploadFile(driver, { stopId: stop.id });
    for (let time = 0; time < 2; time++) expect((await driver.delete(`/stops/${stop.id}`)).status).toBe(204);
    expect(await pull()).toMatchObject({
      records: { stop: [], stamp: [], attachment: [] },
      deleted: [{ type: 'stop', id: stop.id }],
    });
    expect((await allFiles(server.dataDir)).join()).not.toContain(stop.id);
    const lateWrites = [
      await driver.post('/stops', stop),
      await driver.post('/stamps', stamps[0]),
      await uploadFile(driver, { stopId: stop.id }),
    ];
    expect(lateWrites.map(({ status }) => status)).toEqual([410, 410, 410]);
  });

  it('refuses a stop that arrives after its own deletion', async () => {
    const stop = aStop();
    expect((await driver.delete(`/stops/${stop.id}`)).status).toBe(204);
    expect((await driver.post('/stops', stop)).status).toBe(410);
  });

  it('deletes a stop with a claim only once that is closed, and keeps the claim', async () => {
    const { stop } = await saveStop(driver);
    const claimPath = `/claims/${randomUUID()}`;
    await driver.put(claimPath, { stopId: stop.id, to: 'ap@broker.example', selfSentAt: chicago('14:00') });
    expect(await driver.delete(`/stops/${stop.id}`)).toMatchObject({ status: 409, body: { code: 'claim_open' } });
    await driver.put(claimPath, { status: 'paid', paidCents: 20_000 });
    expect((await driver.delete(`/stops/${stop.id}`)).status).toBe(204);
    expect((await pull()).records.claim).toMatchObject([{ amountCents: 22_500, paidCents: 20_000 }]);
  });
});

describe('facilities, pins and brokers', () => {
  it('lets a driver use and pin a preloaded facility, but not change it', async () => {
    const [shared] = (await driver.get('/facilities')).body.facilities;
    expect((await driver.post('/stops', aStop({ facilityId: shared.id }))).status).toBe(200);
    expect((await driver.post('/pins', aPin(shared.id))).status).toBe(200);
    expect((await driver.post('/facilities', { ...shared, name: 'Renamed' })).status).toBe(409);
    expect((await (await server.signUp()).delete(`/facilities/${shared.id}`)).status).toBe(404);
    expect((await pull()).records.facility).toEqual([shared]);
  });

  it("files a facility as the driver's own, whatever it claims", async () => {
    expect((await driver.post('/facilities', aFacility({ source: 'preloaded' }))).body.source).toBe('user');
  });

  it('edits a broker and a facility', async () => {
    const { broker, facility } = await saveStop(driver);
    await driver.post('/brokers', { ...broker, email: 'New@Broker.example' });
    await driver.post('/facilities', { ...facility, state: 'in' });
    expect((await pull()).records).toMatchObject({
      broker: [{ email: 'new@broker.example' }],
      facility: [{ state: 'IN' }],
    });
  });

  it('deletes a broker or facility only when no stop uses it, and the pins with it', async () => {
    const { stop, broker, facility } = await saveStop(driver);
    const pin = (await driver.post('/pins', aPin(facility!.id))).body;
    const paths = [`/brokers/${broker!.id}`, `/facilities/${facility!.id}`];
    for (const path of paths) expect((await driver.delete(path)).body.code).toBe('in_use');
    expect((await pull()).records.pin).toEqual([pin]);
    await driver.delete(`/stops/${stop.id}`);
    for (const path of paths) expect((await driver.delete(path)).status).toBe(204);
    expect((await pull()).deleted).toContainEqual({ type: 'pin', id: pin.id });
  });
});

describe('ratings', () => {
  const aRating = (stopId: string, targetId: string, stars: number) => ({
    id: randomUUID(),
    stopId,
    targetType: 'broker',
    targetId,
    stars,
  });

  it('keeps one per target per stop: a second id replaces the first', async () => {
    const { stop, broker } = await saveStop(driver);
    const [first, second] = [aRating(stop.id, broker!.id, 2), aRating(stop.id, broker!.id, 5)];
    await driver.post('/ratings', first);
    await driver.post('/ratings', second);
    expect((await driver.post('/ratings', first)).status).toBe(410);
    expect(await pull()).toMatchObject({ records: { rating: [second] }, deleted: [{ id: first.id }] });
  });

  it("refuses a target that is not the stop's", async () => {
    const [{ stop }, { broker }] = [await saveStop(driver), await saveStop(driver)];
    expect((await driver.post('/ratings', aRating(stop.id, broker!.id, 1))).body.code).toBe('rating_target');
  });
});
