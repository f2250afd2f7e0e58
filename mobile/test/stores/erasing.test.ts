import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@detention/core';
import { okBody } from '@detention/server/testing';
import { expect, test, vi } from 'vitest';
import { createHardware } from './support/fake-device';
import { launchOn } from './support/phone';
import { addPhoto, openDepot, PHOTO } from './support/two-phones';

const { server, setUp, goOffline, goOnline } = await openDepot();

async function aPhoneWithWork() {
  const { driver, a: phone, stopId } = await setUp();
  await phone.account.profile.save({ name: 'Findable Name', remitTo: '7 Findable Street' });
  await addPhoto(phone, stopId);
  await phone.sync();
  await phone.sync();
  const clearCache = vi.spyOn(phone.session.device.files, 'clearCache');
  /** What of the account can be found in the bytes of the database, or among the files. */
  function traces() {
    const bytes = Buffer.from(phone.hardware.sqlite.export());
    const words = ['Findable', driver.email, driver.id, 'RC-7731', '41.525', 'Example Freight'];
    return [...words.filter((word) => bytes.includes(word)), ...phone.hardware.files.keys()];
  }
  expect(traces()).toHaveLength(7);
  return { driver, phone, stopId, traces, clearCache };
}

const reconnect = (phone) => Promise.all([...phone.hardware.connectionListeners].map((listener) => listener()));

test('deleting the account leaves no byte of it, and empties the cache', async () => {
  const { phone, traces, clearCache } = await aPhoneWithWork();
  await phone.session.deleteAccount();
  expect([traces(), phone.session.store.getState().ending]).toEqual([[], 'deleted']);
  expect(clearCache).toHaveBeenCalled();
});

test('a photo that the app died before listing goes with the account', async () => {
  const { phone, traces } = await aPhoneWithWork();
  phone.hardware.files.set('with no row', PHOTO);
  await phone.session.deleteAccount();
  expect(traces()).toEqual([]);
});

test("deleting an account leaves another account's unsent photo on the phone", async () => {
  const { driver, phone, stopId } = await aPhoneWithWork();
  goOffline();
  await addPhoto(phone, stopId);
  await phone.session.signOut();
  goOnline();
  const kept = [...phone.hardware.files.keys()];
  await phone.session.signIn(await server.signUp());
  await addPhoto(phone, await phone.account.planning.plan({}));
  await phone.session.deleteAccount();
  expect([...phone.hardware.files.keys()]).toEqual(kept);
  await phone.session.signIn(driver);
  await phone.sync();
  expect(okBody(await driver.get('/sync')).records.attachment).toHaveLength(2);
});

test('a deletion whose overwriting fails still ends, and is finished later', async () => {
  const { phone, traces, clearCache } = await aPhoneWithWork();
  clearCache.mockRejectedValueOnce(new Error('The disk is full'));
  await phone.session.deleteAccount();
  expect(phone.session.store.getState().ending).toBe('deleted');
  expect(phone.hardware.reportedErrors.splice(0)).toHaveLength(1);
  await reconnect(phone);
  expect(traces()).toEqual([]);
});

test('an account that the first release deleted is overwritten after the update', async () => {
  const hardware = createHardware(server.url, server.clock.now);
  hardware.sqlite.exec(await readFile(new URL('../fixtures/phone-1.sql', import.meta.url), 'utf8'));
  hardware.sqlite.exec("DELETE FROM records; DELETE FROM outbox; DELETE FROM settings WHERE key != 'deviceId'");
  const hasTrace = () => Buffer.from(hardware.sqlite.export()).includes('Example Freight');
  expect(hasTrace()).toBe(true);
  const phone = await launchOn(hardware);
  await reconnect(phone);
  phone.kill();
  expect(hasTrace()).toBe(false);
});

test('signing out clears the same way, and with no signal at the next contact', async () => {
  const { phone, traces } = await aPhoneWithWork();
  goOffline();
  await phone.session.signOut();
  expect(traces()).toHaveLength(7);
  goOnline();
  await reconnect(phone);
  expect([traces(), phone.session.store.getState().ending]).toEqual([[], null]);
});

test('a phone that was signed out by the server keeps the account until it is deleted', async () => {
  const { driver, phone, traces } = await aPhoneWithWork();
  await server.request('POST', '/auth/logout', { refreshToken: phone.hardware.tokens.refreshToken });
  server.clock.advance(HOUR_MS);
  await phone.account.sync.syncNow();
  await expect.poll(() => phone.session.store.getState().ending).toBe('ended');
  await reconnect(phone);
  expect(traces()).toHaveLength(7);
  okBody(await driver.delete('/me'));
  await reconnect(phone);
  expect([traces(), phone.session.store.getState().ending]).toEqual([[], 'deleted']);
});

test.each([
  ['alone', false],
  ['with the signal', true],
])(
  'when the answer to Delete is lost %s, the app still ends by saying that the account is gone',
  async (_, staysCut) => {
    const { phone, traces } = await aPhoneWithWork();
    let isCut = false;
    server.setFaults(({ method }) =>
      method === 'DELETE' ? ((isCut = staysCut), { drop: 'after' }) : isCut && { drop: 'before' },
    );
    const failed = await phone.session.deleteAccount().then(
      () => false,
      () => true,
    );
    expect(failed).toBe(staysCut);
    goOnline();
    await reconnect(phone);
    await expect.poll(() => phone.session.store.getState().ending).toBe('deleted');
    expect(traces()).toEqual([]);
  },
);

test('a purchase that the server has not heard of outlasts a sign-out', async () => {
  const { driver, phone } = await aPhoneWithWork();
  server.setFaults(({ path }) => path === '/billing/receipts' && { drop: 'before' });
  expect(await phone.account.billing.purchase('monthly')).toEqual({ kind: 'unreported' });
  await phone.session.signOut();
  await phone.restart();
  goOnline();
  await phone.session.signIn(driver);
  await expect.poll(async () => okBody(await driver.get('/me')).plan, { timeout: 20_000 }).toBe('pro');
});
