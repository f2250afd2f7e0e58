import { HOUR_MS, MAX_ATTACHMENT_BYTES, hasRivalStamps, standingStamps } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import { aPhoto, saveStop, startTestServer } from '@detention/server/testing';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { startPhone } from './support/phone';
import { serverCopy } from './support/server-copy';

const server = await startTestServer({ preload: false });
afterAll(() => server.close());
afterEach(() => server.setFaults(null));

const PHOTO = new Blob([await aPhoto()], { type: 'image/jpeg' });
const goOffline = () => server.setFaults(() => ({ drop: 'before' }));
const goOnline = () => server.setFaults(null);

async function addPhone(driver) {
  const phone = await startPhone(server, driver);
  onTestFinished(phone.kill);
  await phone.sync();
  return phone;
}

async function setUp(times = {}) {
  server.clock.set(chicago('14:00'));
  const driver = await server.signUp();
  const { stop } = await saveStop(driver, aDetail(times));
  return { driver, stopId: stop.id, phone: await addPhone(driver) };
}

async function addPhotos(phone, stopId, ...blobs) {
  phone.hardware.picks = blobs;
  await phone.account.attachments.add(stopId, 'bol', 'gallery');
}

describe('the outbox', () => {
  test('sends stamps while an upload is stuck', async () => {
    const { driver, phone, stopId } = await setUp();
    server.setFaults(({ path }) => path === '/uploads' && { refuse: 503 });
    await addPhotos(phone, stopId, PHOTO);
    await phone.stamp(stopId, 'arrived');
    await phone.sync();
    expect(await serverCopy(driver)).toMatchObject({ stamp: [{ kind: 'arrived' }], attachment: [] });
    expect(phone.unsent).toMatchObject([{ type: 'attachment', failure: null }]);
  });

  test('shows a refusal, holds back only what depends on it, and sends it on Retry', async () => {
    const { driver, phone, stopId } = await setUp();
    server.setFaults(({ path }) => path === '/stops' && { refuse: 400 });
    const { stopId: refusedId } = await phone.account.stamping.arriveNow();
    await phone.pass();
    await phone.stamp(stopId, 'arrived');
    await phone.sync();
    await phone.restart();
    expect(phone.unsent).toMatchObject([
      { failure: { message: 'The server refused this.' } },
      { record: { stopId: refusedId }, failure: null },
    ]);
    goOnline();
    await phone.account.unsent.retry(() => true);
    await phone.sync();
    expect((await serverCopy(driver)).stamp).toHaveLength(2);
  });

  test("keeps an unsent change over a pull, and uncovers the server's copy on Discard", async () => {
    const { driver, phone, stopId } = await setUp();
    const { stop } = await phone.detail(stopId);
    await driver.post('/stops', { ...stop, loadNo: 'SERVER' });
    server.setFaults(({ path }) => path === '/stops' && { refuse: 400 });
    await phone.account.planning.update(stopId, { loadNo: 'PHONE' });
    await phone.sync();
    expect((await phone.detail(stopId)).stop.loadNo).toBe('PHONE');
    await phone.account.unsent.discard(phone.unsent[0]);
    expect((await phone.detail(stopId)).stop.loadNo).toBe('SERVER');
  });

  test('discarding a stop that never reached the server takes its stamps with it', async () => {
    const { phone } = await setUp();
    server.setFaults(({ path }) => path === '/stops' && { refuse: 400 });
    await phone.account.stamping.arriveNow();
    await phone.pass();
    await phone.sync();
    await phone.account.unsent.discard(phone.unsent[0]);
    expect(phone.unsent).toEqual([]);
  });

  test('keeps 20 photos of 10 MB at most, and says why it left one out', async () => {
    const { phone, stopId } = await setUp();
    goOffline();
    await expect(addPhotos(phone, stopId, new Blob([new Uint8Array(MAX_ATTACHMENT_BYTES + 1)]), PHOTO)).rejects.toThrow(
      'at most 10 MB',
    );
    await expect(addPhotos(phone, stopId, ...Array(20).fill(PHOTO))).rejects.toThrow('at most 20 BOL photos');
    expect([(await phone.detail(stopId)).attachments.length, phone.hardware.files.size]).toEqual([20, 20]);
  });

  test('deleting a stop removes its stamps and files on both sides', async () => {
    const { driver, phone, stopId } = await setUp({ arrived: '08:00' });
    await addPhotos(phone, stopId, PHOTO);
    await phone.sync();
    goOffline();
    await addPhotos(phone, stopId, PHOTO);
    await phone.account.planning.remove(stopId);
    goOnline();
    await phone.sync();
    expect(await serverCopy(driver)).toMatchObject({ stop: [], stamp: [], attachment: [] });
    expect([phone.unsent.length, phone.hardware.files.size]).toEqual([0, 0]);
  });
});

describe('two phones', () => {
  test('the later stamp is kept, its driver is told, and can choose it', async () => {
    const { driver, phone, stopId } = await setUp();
    const other = await addPhone(driver);
    const mine = await phone.account.stamping.tap(stopId, 'arrived');
    server.clock.advance(60_000);
    const theirs = await other.stamp(stopId, 'arrived');
    await other.sync();
    await phone.pass();
    await phone.sync();
    expect(phone.account.conflicts.getState().setAside.id).toBe(mine.id);
    expect(standingStamps((await phone.detail(stopId)).stamps).arrived.id).toBe(theirs.id);
    await phone.account.corrections.choose(stopId, mine.id);
    for (const each of [phone, other]) {
      await each.sync();
      const { stamps } = await each.detail(stopId);
      expect([standingStamps(stamps).arrived.id, hasRivalStamps(stamps)]).toEqual([mine.id, false]);
    }
  });

  test('leaving the later stamp out ends the warning on both phones', async () => {
    const { driver, phone, stopId } = await setUp();
    const other = await addPhone(driver);
    const mine = await phone.account.stamping.tap(stopId, 'arrived');
    const theirs = await other.stamp(stopId, 'arrived');
    await other.sync();
    await phone.pass();
    await phone.sync();
    expect(hasRivalStamps((await phone.detail(stopId)).stamps)).toBe(true);
    await phone.account.corrections.leaveOut(stopId, mine.id);
    for (const each of [phone, other]) {
      await each.sync();
      const { stamps } = await each.detail(stopId);
      expect([standingStamps(stamps).arrived.id, stamps.length, hasRivalStamps(stamps)]).toEqual([theirs.id, 2, false]);
    }
  });

  test('a stamp on a stop that the other deleted is not lost silently, and can be kept', async () => {
    const { driver, phone, stopId } = await setUp({ arrived: '08:00' });
    await phone.account.stamping.tap(stopId, 'dockIn');
    await driver.delete(`/stops/${stopId}`);
    await phone.sync();
    await phone.pass();
    await phone.sync();
    expect(phone.unsent).toMatchObject([{ type: 'stamp', failure: { code: 'deleted' } }]);
    await phone.account.unsent.keepAsNewStop(stopId);
    await phone.sync();
    const { stop, stamp } = await serverCopy(driver);
    expect(stamp.map(({ at }) => at).sort()).toEqual([chicago('08:00'), chicago('14:00')]);
    expect(await phone.account.records.list('stop')).toEqual(stop);
  });
});

describe('the session', () => {
  test('parallel 401s cause one refresh', async () => {
    const { phone } = await setUp();
    let refreshes = 0;
    server.setFaults(({ path }) => void (path === '/auth/refresh' && refreshes++));
    server.clock.advance(HOUR_MS);
    await Promise.all(Array.from({ length: 5 }, () => phone.account.client({ url: '/me' }, z.unknown())));
    expect(refreshes).toBe(1);
  });

  test('a lost refresh reply, a locked keychain and no signal sign nobody out', async () => {
    const { driver, phone, stopId } = await setUp();
    server.clock.advance(HOUR_MS);
    server.setFaults(({ path }) => path === '/auth/refresh' && { drop: 'after' });
    await phone.sync();
    goOffline();
    phone.hardware.isKeychainLocked = true;
    await phone.restart();
    await phone.stamp(stopId, 'arrived');
    await phone.sync();
    server.clock.advance(200 * HOUR_MS);
    phone.hardware.isKeychainLocked = false;
    goOnline();
    await phone.sync();
    expect((await serverCopy(driver)).stamp).toHaveLength(1);
  });

  test('a refused refresh token signs the driver out, and leaves the stops on the phone', async () => {
    const { phone } = await setUp();
    await server.request('POST', '/auth/logout', { refreshToken: phone.hardware.tokens.refreshToken });
    server.clock.advance(HOUR_MS);
    await phone.account.sync.syncNow();
    await expect.poll(() => phone.session.store.getState()).toMatchObject({ account: null, ending: 'ended' });
    expect(phone.hardware.sqlite.exec("SELECT id FROM records WHERE type = 'stop'")).toHaveLength(1);
  });

  test('unsent work survives sign-out, and is neither shown to nor sent as another account', async () => {
    const { driver, phone, stopId } = await setUp();
    await phone.account.stamping.tap(stopId, 'arrived');
    await phone.session.signOut();
    const stranger = await server.signUp();
    await phone.session.signIn(stranger);
    await phone.pass();
    await phone.sync();
    expect([
      phone.unsent,
      await phone.account.records.list('stop'),
      await phone.account.records.details([stopId]),
    ]).toEqual([[], [], []]);
    expect((await serverCopy(stranger)).stamp).toEqual([]);
    await phone.session.signOut();
    await phone.session.signIn(driver);
    await phone.sync();
    expect((await serverCopy(driver)).stamp).toMatchObject([{ at: chicago('14:00') }]);
  });

  test('an account deleted elsewhere leaves nothing on this phone', async () => {
    const { driver, phone } = await setUp();
    await driver.delete('/me');
    await phone.account.sync.syncNow();
    await expect.poll(() => phone.hardware.sqlite.exec('SELECT * FROM records')).toEqual([]);
  });

  test("deleting the account removes the phone's copy", async () => {
    const { driver, phone, stopId } = await setUp();
    await addPhotos(phone, stopId, PHOTO);
    await phone.session.deleteAccount();
    const { sqlite, files, tokens } = phone.hardware;
    const rows = ['records', 'outbox', 'settings'].flatMap((table) =>
      sqlite.exec(`SELECT * FROM ${table} WHERE owner = ?`, [driver.id]),
    );
    expect([rows, files.size, tokens]).toEqual([[], 0, null]);
  });
});
