import { buildInvoice, finalDetention, nextTapKind, revise, stampsInOrder } from '@detention/core';
import { aBroker, aStamp, aUser, chicago, JOLIET } from '@detention/core/testing';
import { okBody, startTestServer } from '@detention/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { cancelLabel } from '@/components/Stamps/pin-question';
import { startDriving } from './support/driving';
import { serverCopy } from './support/server-copy';
import { addPhoto } from './support/two-phones';

const server = await startTestServer({ preload: false });
afterAll(() => server.close());

const NEXT_DOOR = { ...JOLIET, lat: JOLIET.lat + 0.027 };
const kindsOf = ({ stamps }) => stampsInOrder(stamps).map(({ kind }) => kind);
const invoiceOf = (detail) =>
  buildInvoice({ ...detail, broker: aBroker(), stop: { ...detail.stop, loadNo: '1' } }, aUser(), {
    serverUrl: '',
    nowMs: 0,
  });

async function atPlannedStop() {
  const day = await startDriving(server);
  const facility = await day.addFacility();
  return { ...day, facility, stopId: await day.plan(facility.id) };
}

async function departedEarly() {
  const day = await atPlannedStop();
  for (const kind of ['arrived', 'dockIn', 'completed', 'departed']) await day.stampAt(day.stopId, kind, '08:00');
  await day.phone.sync();
  return day;
}

test('Log Stop shows the first of 08:00, 12:00 and 16:00, and a choice by hand until its stop ends', async () => {
  const { phone, facility, stopId, plan, currentId } = await atPlannedStop();
  const [, last] = [await plan(facility.id, '12:00'), await plan(facility.id, '16:00')];
  await phone.restart();
  expect(currentId()).toBe(stopId);
  phone.account.stops.choose(last);
  await phone.pass();
  await phone.restart();
  expect(currentId()).toBe(last);
  await phone.account.planning.setCancelled(last, true);
  await phone.account.planning.setCancelled(last, false);
  expect(currentId()).toBe(stopId);
});

test('planning 13 hours after Arrived leaves the open stop on Log Stop', async () => {
  const { facility, stopId, plan, stampAt, currentId } = await atPlannedStop();
  await stampAt(stopId, 'arrived', '08:00');
  await stampAt(stopId, 'dockIn', '21:00');
  await plan(facility.id, '23:00');
  expect(currentId()).toBe(stopId);
});

test('an early Departed is removed with no signal and tapped again, and the invoice names the first', async () => {
  const { phone, stopId, stampAt, currentId, addPhone } = await departedEarly();
  await expect(phone.account.corrections.remove(stopId, 'dockIn')).rejects.toThrow('later stamps first');
  server.setFaults(() => ({ drop: 'before' }));
  onTestFinished(() => server.setFaults(null));
  await phone.account.corrections.remove(stopId, 'departed');
  await phone.restart();
  expect([currentId(), nextTapKind(await phone.detail(stopId))]).toEqual([stopId, 'departed']);
  await stampAt(stopId, 'departed', '13:00');
  server.setFaults(null);
  await phone.sync();
  const invoice = invoiceOf(await (await addPhone()).detail(stopId));
  expect([invoice.amountCents, invoice.stamps[4].timeNotes]).toEqual([
    22_500,
    ['A stamp of 8:00:00 AM CST was removed'],
  ]);
});

test("a removed Departed puts the stop back on the other phone's Log Stop", async () => {
  const { phone, stopId, addPhone } = await departedEarly();
  const other = await addPhone();
  await phone.account.corrections.remove(stopId, 'departed');
  for (const each of [phone, other]) await each.sync();
  expect(other.account.stops.store.getState().currentId).toBe(stopId);
});

test('removing an Arrived that was tapped at a truck stop takes back the pin that it set, and no older one', async () => {
  const { phone, driver, addFacility, plan, stampAt, moveTo, question } = await startDriving(server);
  const { corrections, directory } = phone.account;
  const { id } = await addFacility({ pin: null });
  const [first, second] = [await plan(id), await plan(id, '15:00')];
  moveTo(NEXT_DOOR);
  await stampAt(first, 'arrived', '07:30');
  await phone.sync();
  await corrections.remove(first, 'arrived');
  expect(await directory.pinOf(id)).toBeNull();

  moveTo(JOLIET);
  await stampAt(first, 'arrived', '08:00');
  expect(question()).toBeUndefined();
  await stampAt(second, 'arrived', '15:00');
  await corrections.remove(second, 'arrived');
  await phone.sync();
  expect((await serverCopy(driver)).pin).toMatchObject([JOLIET]);
});

test("a removal outlasts another phone's stale edit and a restored server, and can be taken back", async () => {
  const { phone, driver, stopId, stampAt, addPhone } = await departedEarly();
  const [other, backup] = [await addPhone(), await server.backUp()];
  const early = stampsInOrder((await phone.detail(stopId)).stamps).at(-1);
  await phone.account.corrections.remove(stopId, 'departed');
  await stampAt(stopId, 'departed', '13:00');
  await phone.sync();
  okBody(await driver.post('/stamps', revise(early, { at: chicago('08:05') }, server.clock.now())));
  await server.restore(backup);
  for (const each of [phone, other, phone]) await each.sync();
  for (const each of [phone, other]) expect(finalDetention(await each.detail(stopId)).payCents).toBe(22_500);
  // Version 0.1 knows only `setAside`.
  expect((await serverCopy(driver)).stamp.find(({ id }) => id === early.id).setAside).toBe(true);

  await other.account.corrections.choose(stopId, early.id);
  for (const each of [other, phone]) await each.sync();
  expect(stampsInOrder((await phone.detail(stopId)).stamps).at(-1)).toMatchObject({ id: early.id, removedAt: null });
});

/** Departed at 08:00, removed, and tapped again at 13:00. */
async function departedTwice() {
  const day = await departedEarly();
  const { phone, stopId, stampAt } = day;
  const early = stampsInOrder((await phone.detail(stopId)).stamps).at(-1);
  await phone.account.corrections.remove(stopId, 'departed');
  const late = await stampAt(stopId, 'departed', '13:00');
  await phone.sync();
  server.setFaults(() => ({ drop: 'before' }));
  onTestFinished(() => server.setFaults(null));
  return { ...day, early, late };
}

test('of two choices made with no signal, the last stands', async () => {
  const { phone, stopId, early, late } = await departedTwice();
  for (const { id } of [early, late]) await phone.account.corrections.choose(stopId, id);
  server.clock.set(chicago('14:00'));
  server.setFaults(null);
  await phone.sync();
  expect(finalDetention(await phone.detail(stopId)).payCents).toBe(22_500);
});

test('a stamp that gave way to a choice does not count with no signal either', async () => {
  const { phone, stopId, early } = await departedTwice();
  await phone.account.corrections.choose(stopId, early.id);
  await phone.account.corrections.remove(stopId, 'departed');
  const offline = kindsOf(await phone.detail(stopId));
  server.setFaults(null);
  await phone.sync();
  expect([offline, kindsOf(await phone.detail(stopId))]).toEqual(Array(2).fill(['arrived', 'dockIn', 'completed']));
});

test("the driver's choice between two phones' stamps outlasts a server that is restored to only the first", async () => {
  const { phone, driver, stopId, addPhone } = await departedEarly();
  const backup = await server.backUp();
  server.clock.set(chicago('13:00'));
  const late = okBody(await driver.post('/stamps', aStamp(stopId, 'departed', chicago('13:00'))));
  await phone.sync();
  await phone.account.corrections.choose(stopId, late.id);
  await phone.sync();
  await server.restore(backup);
  await phone.sync();
  await phone.sync();
  for (const each of [phone, await addPhone()]) expect(finalDetention(await each.detail(stopId)).payCents).toBe(22_500);
  expect((await serverCopy(driver)).stamp.filter(({ setAside }) => setAside)).toMatchObject([{ at: chicago('08:00') }]);
});

test('the invoice keeps the first time of a stamp that was edited and then removed', async () => {
  const { phone, stopId, stampAt } = await departedEarly();
  server.clock.set(chicago('13:00'));
  await phone.account.corrections.setTime(stopId, 'departed', chicago('12:59'));
  await phone.account.corrections.remove(stopId, 'departed');
  await stampAt(stopId, 'departed', '13:00');
  expect(invoiceOf(await phone.detail(stopId)).stamps[4].timeNotes).toEqual([
    'A stamp of 12:59:00 PM CST, first logged 8:00:00 AM CST, was removed',
  ]);
});

test('a photo leaves no file behind when its stop is deleted while the camera is open', async () => {
  const { phone, stopId } = await departedEarly();
  const { pickers } = phone.account.device;
  const { pickPhotos } = pickers;
  pickers.pickPhotos = (...asked) => phone.account.planning.remove(stopId).then(() => pickPhotos(...asked));
  await expect(addPhoto(phone, stopId)).rejects.toThrow('deleted');
  expect(phone.hardware.files.size).toBe(0);
});

test('the zone crossings give their times, and Departed passes over the missed stamps', async () => {
  const { phone, stopId } = await atPlannedStop();
  for (const [kind, crossed, tapped] of [
    ['arrived', '07:57', '08:22'],
    ['departed', '13:00', '13:25'],
  ]) {
    server.clock.set(chicago(tapped));
    await phone.account.stamping.tap(stopId, kind, { crossedMs: Date.parse(chicago(crossed)), isLeaving: true });
    await phone.pass();
  }
  await phone.sync();
  const { amountCents, stamps } = invoiceOf(await phone.detail(stopId));
  expect([amountCents, stamps]).toMatchObject([
    22_500,
    [
      {
        time: 'Jan 5, 2027, 7:57:00 AM CST',
        timeNotes: ['Time of the zone crossing, confirmed by the driver at 8:22:00 AM CST'],
      },
      ...Array(3).fill({ time: null }),
      { time: 'Jan 5, 2027, 1:00:00 PM CST' },
    ],
  ]);
});

test.each([
  ['confirm', ['arrived', 'dockIn']],
  ['cancel', []],
])('a far-pin question survives a restart, and after %s is not asked again', async (choice, kinds) => {
  const { phone, driver, stopId, stampAt, moveTo, answer, question } = await atPlannedStop();
  moveTo(NEXT_DOOR);
  await stampAt(stopId, 'arrived', '08:00');
  await stampAt(stopId, 'dockIn', '08:01');
  await phone.restart();
  await phone.sync();
  expect(cancelLabel(question(), (await phone.detail(stopId)).stamps)).toBe('Cancel Arrived and Dock In');
  await answer(choice);
  await phone.restart();
  await phone.sync();
  const { stamp: stamps } = await serverCopy(driver);
  expect([question(), kindsOf({ stamps })]).toEqual([undefined, kinds]);
  expect(stamps.find(({ kind }) => kind === 'arrived').confirmedFar).toBe(choice === 'confirm');
});

test('Arrived at the dock of another planned stop moves there, with its time and no trace', async () => {
  const { phone, driver, stopId, addFacility, plan, stampAt, moveTo, answer, question, currentId } =
    await atPlannedStop();
  const otherId = await plan((await addFacility({ name: 'Next Door', pin: NEXT_DOOR })).id, '12:00');
  moveTo(NEXT_DOOR);
  await stampAt(stopId, 'arrived', '08:00');
  expect(question().otherStop.stop.id).toBe(otherId);
  server.clock.set(chicago('08:05'));
  await answer('otherStop');
  await phone.sync();
  expect(currentId()).toBe(otherId);
  expect((await serverCopy(driver)).stamp).toMatchObject([
    { stopId: otherId, at: chicago('08:00'), distanceFromPinM: 0 },
  ]);
});

test('Undo after "I\'m here now" takes no photo along', async () => {
  const { phone, driver } = await startDriving(server);
  const { stopId } = await phone.account.stamping.arriveNow();
  await addPhoto(phone, stopId);
  await phone.account.stamping.undo();
  await phone.pass();
  await phone.sync();
  expect(await serverCopy(driver)).toMatchObject({ stamp: [{ stopId }], attachment: [{ stopId }] });
});
