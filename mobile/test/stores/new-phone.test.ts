import { expect, onTestFinished, test } from 'vitest';
import { createHardware } from './support/fake-device';
import { launchOn, startPhone } from './support/phone';
import { serverCopy } from './support/server-copy';
import { collectMail, openDepot } from './support/two-phones';

const { server, setUp, addPhone, goOffline, goOnline } = await openDepot();
const TO = 'ap@broker.example';

test('a new phone that loses the signal is not restored, and mends itself', async () => {
  const { driver } = await setUp();
  server.setFaults(({ path }) => path === '/sync' && { drop: 'before' });
  const phone = await addPhone(driver);
  expect(phone.account.sync.store.getState()).toMatchObject({ restoring: true, reachable: false });
  goOnline();
  phone.hardware.connectionListeners.forEach((listener) => listener());
  await expect.poll(() => phone.account.sync.store.getState().restoring, { timeout: 20_000 }).toBe(false);
  expect(await phone.account.records.list('stop')).toHaveLength(1);
});

test('a sign-in shows the account once its open stop is here, or after a second without it', async () => {
  const { driver, stopId } = await setUp({ arrived: '08:00' });
  const quick = await startPhone(server, driver);
  onTestFinished(quick.kill);
  expect(quick.account.stops.store.getState().currentId).toBe(stopId);

  server.setFaults(({ path }) => path === '/sync' && { delay: new Promise(() => undefined) });
  const slow = await launchOn(createHardware(server.url, server.clock.now));
  onTestFinished(slow.kill);
  const signingIn = slow.session.signIn(driver);
  await expect.poll(() => slow.hardware.waits.map(({ ms }) => ms)).toContain(1_000);
  expect(slow.account).toBeNull();
  await slow.pass(1_000);
  await signingIn;
  expect(slow.account.sync.store.getState().restoring).toBe(true);
});

test("a copy of a phone's backup takes an id of its own, sends the stamps and holds the mail", async () => {
  const { driver, a, stopId } = await setUp({ arrived: '08:00' });
  goOffline();
  await a.stamp(stopId, 'dockIn');
  await a.account.claims.sendAdvanceNotice(stopId, TO);
  const { deviceId } = a.account;
  a.kill();
  Object.assign(a.hardware, { tokens: null, deviceId: null });
  goOnline();
  await collectMail(server);
  await a.restart();
  await expect.poll(() => a.session.store.getState().ending).toBe('ended');
  await a.session.signIn(driver);
  await a.sync();
  expect(a.account.deviceId).not.toBe(deviceId);
  expect(a.unsent).toMatchObject([{ type: 'advanceNotice', failure: { code: 'may_have_left' } }]);
  expect([(await serverCopy(driver)).stamp.length, await collectMail(server)]).toEqual([2, []]);
});
