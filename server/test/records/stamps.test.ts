import { randomUUID } from 'node:crypto';
import { editedStamp, FIRST_VERSIONS, MINUTE_MS, revise, stampSchema, toInstant } from '@detention/core';
import { aDetail, aStamp, chicago } from '@detention/core/testing';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { sessions } from '../../src/db/tables/auth';
import { prepareStampedStop, prepareStampInsert } from '../../src/records/stamp-queries';
import { loadStopDetail } from '../../src/rows/stop-detail';
import { saveStop, type TestDriver } from '../support';
import { sharedServer } from '../support/shared-server';

const server = sharedServer();
let driver: TestDriver;
beforeEach(async () => void (driver = await server.signUp()));

const plannedStopId = async () => (await saveStop(driver, aDetail({}))).stop.id;
const stored = (stopId: string) => loadStopDetail(server.context, server.db, driver.id, stopId);
const pull = async (since = 0) => (await driver.get(`/sync?since=${since}`)).body;

it('takes the required fields alone, and answers with the whole model', async () => {
  const sent = { id: randomUUID(), stopId: await plannedStopId(), kind: 'arrived', at: '2027-01-05T08:00:00-06:00' };
  const { body } = await driver.post('/stamps', sent);
  expect(body).toStrictEqual(stampSchema.parse(sent));
  expect(body.at).toBe('2027-01-05T14:00:00.000Z');
});

it('stores every field as sent', async () => {
  const stamp = aStamp(await plannedStopId(), 'arrived', chicago('08:00:07'), {
    lat: 41.52512345678901,
    distanceFromPinM: 3001.5,
    confirmedFar: true,
    locationIssue: 'mocked',
    originalAt: chicago('07:58'),
    edits: [{ at: chicago('08:00:07'), editedAt: chicago('09:00') }],
    clockOffsetMs: -400_000_000_000,
    backwardsClockAt: chicago('07:00'),
    deviceId: randomUUID(),
    versions: { id: 1, at: 1_799_000_000_000 },
  });
  await driver.post('/stamps', stamp);
  expect((await pull()).records.stamp).toStrictEqual([stamp]);
});

it("moves the stop's state with each stamp, and tells other phones", async () => {
  const stopId = await plannedStopId();
  const steps = [
    ['arrived', '08:00', ['arrived']],
    ['checkin', '08:05', []],
    ['dockIn', '10:00', ['docked']],
    ['completed', '12:00', ['completed']],
    ['departed', '13:00', ['departed']],
  ] as const;
  for (const [kind, time, states] of steps) {
    const { cursor } = await pull();
    await driver.post('/stamps', aStamp(stopId, kind, chicago(time)));
    expect((await pull(cursor)).records).toMatchObject({ stop: states.map((state) => ({ state })), stamp: [{ kind }] });
  }
});

it('changes nothing on a replay, also after an edit', async () => {
  const { stamps } = await saveStop(driver);
  const edited = (await driver.post('/stamps', { ...stamps[3], at: chicago('13:20') })).body;
  expect(edited).toMatchObject({ at: chicago('13:20'), originalAt: chicago('13:00') });
  const { cursor } = await pull();
  expect((await driver.post('/stamps', stamps[3])).body).toEqual(edited);
  expect(await pull(cursor)).toMatchObject({ cursor, records: { stamp: [] } });
});

it('keeps the first time through many edits, and the newest edit whichever arrives last', async () => {
  const first = aStamp(await plannedStopId(), 'arrived', chicago('08:00'), { versions: FIRST_VERSIONS });
  const older = editedStamp(first, chicago('07:50'), [], server.clock.now() - MINUTE_MS);
  const newer = editedStamp(older, chicago('07:40'), [], server.clock.now());
  for (const write of [first, newer, older, first]) await driver.post('/stamps', write);
  expect((await stored(first.stopId)).stamps).toEqual([newer]);
});

it('acceptance check 11: the server refuses Departed before Completed with an order error', async () => {
  const { stamps, stop } = await saveStop(driver);
  expect(await driver.post('/stamps', { ...stamps[3], at: chicago('12:00') })).toMatchObject({
    status: 422,
    body: { code: 'stamp_order', field: 'at' },
  });
  expect((await stored(stop.id)).stamps).toEqual(stamps);
});

it('refuses an edit into the future, beyond what two clocks may differ by', async () => {
  const { stamps } = await saveStop(driver);
  const editTo = (minutes: number) =>
    driver.post('/stamps', { ...stamps[3], at: toInstant(server.clock.now() + minutes * MINUTE_MS) });
  expect((await editTo(3)).body.code).toBe('stamp_in_future');
  expect((await editTo(1)).status).toBe(200);
});

it('lets one stamp stand when phones stamp at once, and the driver choose another', async () => {
  const stopId = await plannedStopId();
  const rivals = [0, 1, 2, 3, 4, 5].map((minute) =>
    aStamp(stopId, 'arrived', chicago(`08:0${minute}`), { deviceId: randomUUID(), versions: FIRST_VERSIONS }),
  );
  const answers = await Promise.all([...rivals, ...rivals].map((stamp) => driver.post('/stamps', stamp)));
  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 200));
  const { stamps } = await stored(stopId);
  expect(stamps.map(({ at }) => at)).toEqual(rivals.map(({ at }) => at));
  expect(stamps.filter(({ setAside }) => !setAside)).toHaveLength(1);

  const chosen = stamps.find(({ setAside }) => setAside)!;
  await driver.post('/stamps', revise(chosen, { setAside: false }, server.clock.now()));
  expect((await stored(stopId)).stamps.filter(({ setAside }) => !setAside)).toMatchObject([{ id: chosen.id }]);
});

it('stores nothing without a lock once the account has changed since the stop was read', async () => {
  const stopId = await plannedStopId();
  const [ours, theirs] = ['08:00', '08:01'].map((time) => aStamp(stopId, 'arrived', chicago(time)));
  const [session] = await server.db.select().from(sessions).where(eq(sessions.ownerId, driver.id));
  const stale = await prepareStampedStop(server.db)({ userId: driver.id, sessionId: session!.id }, ours!);
  await driver.post('/stamps', theirs);
  expect(await prepareStampInsert(server.db)(stale, ours!)).toBe(false);
  expect((await stored(stopId)).stamps).toMatchObject([{ id: theirs!.id }]);
});

it('steps the state back when a stamp is deleted, and refuses its replay', async () => {
  const { stamps, stop } = await saveStop(driver);
  expect((await driver.delete(`/stamps/${stamps[3]!.id}`)).status).toBe(204);
  expect((await stored(stop.id)).stop.state).toBe('completed');
  expect(await driver.post('/stamps', stamps[3])).toMatchObject({ status: 410, body: { code: 'deleted' } });
});

it('never moves a stamp to another stop', async () => {
  const { stamps } = await saveStop(driver);
  const stopId = await plannedStopId();
  expect((await driver.post('/stamps', { ...stamps[0], stopId })).status).toBe(409);
  expect(await stored(stopId)).toMatchObject({ stop: { state: 'planned' }, stamps: [] });
});
