import { randomUUID } from 'node:crypto';
import { finalDetention } from '@detention/core';
import axios from 'axios';
import { afterEach, expect, test, vi } from 'vitest';
import { APP_VERSION } from '@/api/client';
import { serverCopy } from './support/server-copy';
import { openDepot } from './support/two-phones';

const { server, setUp, goOffline, goOnline } = await openDepot({ MIN_APP_VERSION: APP_VERSION });
afterEach(() => vi.restoreAllMocks());

/** Plays a newer server to the phones that start from now on, by changing each page of the real one. */
function changePages(change: (page: any, rows: Record<string, any>) => void) {
  const { request } = axios.Axios.prototype;
  return vi.spyOn(axios.Axios.prototype, 'request').mockImplementation(async function (this: unknown, config: any) {
    const response: any = await request.call(this, config);
    if (config.url === '/sync') {
      const [envelope, rows] = response.data.split('\n', 2).map((line) => JSON.parse(line));
      change(envelope, rows);
      response.data = `${JSON.stringify(envelope)}\n${JSON.stringify(rows)}`;
    }
    return response;
  });
}

test('a stored row that lacks a newer field reads with its default', async () => {
  const { a, stopId } = await setUp();
  goOffline();
  a.hardware.sqlite.run(
    "UPDATE records SET data = json_remove(data, '$.stepMin', '$.skipped', '$.edits', '$.setAside')",
  );
  await a.restart();
  const detail = await a.detail(stopId);
  expect([detail.stop.skipped, detail.stamps[0].edits, finalDetention(detail).payCents]).toEqual([[], [], 22_500]);
});

test('what a newer server sends is skipped, the rest syncs, and an update fetches it again', async () => {
  const { driver, a, detail, stopId } = await setUp();
  const newer = changePages((page, rows) => {
    page.user.plan = 'fleet';
    page.deleted.push({ type: 'trailer', id: randomUUID() });
    const id = randomUUID();
    page.ids.trailer = [id];
    rows[JSON.stringify(['trailer', id, id, null, null])] = { id };
    delete page.ids.rating;
    for (const record of Object.values(rows)) if (record.id === stopId) record.type = 'relay';
  });
  await a.restart();
  await driver.post('/stops', { ...detail.stop, loadNo: 'NEWER' });
  await driver.post('/brokers', { ...detail.broker, name: 'Renamed' });
  await a.sync();
  expect(a.account.sync.store.getState().reachable).toBe(true);
  expect(await a.detail(stopId)).toMatchObject({ stop: { loadNo: '48213' }, broker: { name: 'Renamed' } });

  newer.mockRestore();
  await a.restart();
  await a.sync();
  expect((await a.detail(stopId)).stop.loadNo).toBe('48213');
  a.kill();
  a.hardware.sqlite.run(
    "UPDATE settings SET value = json_set(value, '$.skippedBy', '0.0.1') WHERE key = 'syncProgress'",
  );
  await a.restart();
  await a.sync();
  expect([(await a.detail(stopId)).stop.loadNo, a.hardware.reportedErrors]).toEqual(['NEWER', []]);
});

test('the app names its version, and one that is too old is refused', async () => {
  const { a } = await setUp();
  const versions = new Set();
  server.setFaults(({ headers }) => void versions.add(headers['app-version']));
  await a.sync();
  expect([...versions]).toEqual([APP_VERSION]);
  const statusFor = async (version) =>
    (await server.request('GET', '/ping', undefined, { 'app-version': version })).status;
  expect([await statusFor('0.0.9'), await statusFor(APP_VERSION), await statusFor('0.10.0')]).toEqual([426, 204, 204]);
});

test('an app that must be updated says so, and stamping goes on', async () => {
  const { driver, a, stopId } = await setUp({});
  server.setFaults(() => ({ refuse: 426 }));
  await a.stamp(stopId, 'arrived');
  await a.sync();
  await a.stamp(stopId, 'dockIn');
  expect(a.account.sync.store.getState().needsUpdate).toBe(true);
  expect(a.unsent).toMatchObject([{ failure: null }, { failure: null }]);
  goOnline();
  await a.sync();
  expect([(await serverCopy(driver)).stamp.length, a.account.sync.store.getState().needsUpdate]).toEqual([2, false]);
});
