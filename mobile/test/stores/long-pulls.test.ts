import { aDetail, aFacility, aStop, chicago } from '@detention/core/testing';
import { addBrokers, okBody, saveStop } from '@detention/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { readRow } from '@/sync/rows';
import { facilities } from '../../../server/src/db/tables/records';
import { startPhone } from './support/phone';
import { serverCopy } from './support/server-copy';
import { openDepot } from './support/two-phones';

const { server, setUp, addPhone, goOnline } = await openDepot();

const addPageOfBrokers = (ownerId: string) => addBrokers(server, ownerId, 1_000);
const dropLaterPages = () =>
  server.setFaults(({ path, query }) => path === '/sync' && query.get('since') !== '0' && { drop: 'before' });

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
  for (let page = 0; page < 10; page++) {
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

test('a restore goes on from where it was, after a restart too, once its pages are slow to come', async () => {
  const driver = await server.signUp();
  for (let page = 0; page < 3; page++) await addPageOfBrokers(driver.id);
  const { cursor } = okBody(await driver.get('/sync'));
  server.setFaults(({ path, query }) => {
    if (path === '/sync') server.clock.advance(5_000);
    return path === '/sync' && query.get('since') !== '0' && { drop: 'before' };
  });
  const phone = await addPhone(driver);
  const asked: number[] = [];
  phone.kill();
  server.setFaults(({ path, query }) => void (path === '/sync' && asked.push(Number(query.get('since')))));
  await phone.restart();
  await phone.sync();
  expect([Math.min(...asked), (await phone.account.records.list('broker')).length]).toEqual([cursor, 3_000]);
});

test('a phone that was killed in its restore gives a restored server the page that it had stored', async () => {
  const driver = await server.signUp();
  server.setFaults(({ path }) => path === '/sync' && { drop: 'before' });
  const phone = await addPhone(driver);
  const backup = await server.backUp();
  const { stop } = await saveStop(driver);
  for (let page = 0; page < 2; page++) await addPageOfBrokers(driver.id);
  dropLaterPages();
  await phone.sync();
  phone.kill();
  await server.restore(backup);
  goOnline();
  await phone.restart();
  await phone.sync();
  expect((await serverCopy(driver)).stop).toMatchObject([{ id: stop.id }]);
});

test('a long pull from a restored server undoes neither an edit nor a deletion that the server lost', async () => {
  const { driver, a, stopId } = await setUp();
  await addPageOfBrokers(driver.id);
  const doomed = await a.account.planning.plan({ loadNo: 'DOOMED' });
  await a.sync();
  for (let page = 0; page < 6; page++) await addPageOfBrokers(driver.id);
  const backup = await server.backUp();
  await a.account.corrections.setTime(stopId, 'departed', chicago('13:30'));
  await a.account.planning.remove(doomed);
  await a.sync();
  await server.restore(backup);
  await a.sync();
  await a.sync();
  const held = await serverCopy(driver);
  expect(held.stop.map(({ id }) => id)).toEqual([stopId]);
  expect(held.stamp.find(({ kind }) => kind === 'departed').at).toBe(chicago('13:30'));
  expect([a.unsent, held.broker.length]).toEqual([[], 7_001]);
});
