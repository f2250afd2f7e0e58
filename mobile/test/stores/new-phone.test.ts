import { aBroker, aDetail, aFacility, aStop } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { readRow } from '@/sync/rows';
import { brokers, facilities } from '../../../server/src/db/tables/records';
import { writeAccount } from '../../../server/src/rows/write-account';
import { startPhone } from './support/phone';
import { serverCopy } from './support/server-copy';
import { collectMail, openDepot } from './support/two-phones';

const { server, setUp, addPhone, goOffline, goOnline } = await openDepot();
const TO = 'ap@broker.example';

const addPageOfBrokers = (ownerId: string) =>
  writeAccount(server.db, ownerId, ({ tx, revision }) =>
    tx.insert(brokers).values(Array.from({ length: 1_000 }, () => ({ ...aBroker(), ownerId, revision }))),
  );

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

test('a long restore shows the open stop after its first page, and all that it got when it is cut short', async () => {
  const driver = await server.signUp();
  await addPageOfBrokers(driver.id);
  const unbilled = await saveStop(driver);
  for (let page = 0; page < 3; page++) await addPageOfBrokers(driver.id);
  const open = await saveStop(driver, aDetail({ arrived: '08:00' }));

  let goOn!: () => void;
  const delay = new Promise<void>((resolve) => (goOn = resolve));
  const { cursor } = okBody(await driver.get('/sync'));
  server.setFaults(
    ({ path, query }) =>
      path === '/sync' &&
      query.get('since') !== '0' &&
      (query.get('since') === `${cursor}` ? { delay } : { drop: 'before' }),
  );
  const phone = await startPhone(server, driver);
  onTestFinished(phone.kill);
  const { stops, toInvoice } = phone.account;
  await expect.poll(() => stops.store.getState().currentId, { timeout: 30_000 }).toBe(open.stop.id);
  expect(toInvoice.store.getState()).toEqual([]);
  goOn();
  await phone.sync();
  await toInvoice.settled();
  expect(toInvoice.store.getState()).toMatchObject([{ detail: { stop: { id: unbilled.stop.id } } }]);
});

test('a long restore leaves the same rows as a phone that synced all along', async () => {
  const { driver, a, stopId } = await setUp();
  await a.account.claims.markSelfSent(stopId);
  const shared = aFacility({ source: 'preloaded' });
  await server.db.insert(facilities).values({ ...shared, revision: 1 });
  for (let page = 0; page < 7; page++) {
    await addPageOfBrokers(driver.id);
    okBody(await driver.post('/stops', aStop({ facilityId: shared.id, brokerId: null })));
    await a.sync();
  }
  await saveStop(driver, aDetail({ arrived: '08:00' }));
  await a.sync();
  const rowsOf = ({ hardware }) =>
    hardware.sqlite
      .exec('SELECT type, data, id, parent_id, sort_key, active, digest FROM records ORDER BY type, id')[0]
      .values.map(([type, data, ...keys]) => [readRow({ type, data }), keys]);
  expect(rowsOf(await addPhone(driver))).toEqual(rowsOf(a));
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
