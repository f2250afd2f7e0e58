import { DAY_MS } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { aPhoto, call, saveStop, startTestServer } from '@detention/server/testing';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { messageOf } from '@/stores/errors';
import { startPhone } from './support/phone';

const server = await startTestServer({ preload: false, settings: { UPLOAD_MB_PER_DAY: '10' } });
afterAll(() => server.close());
afterEach(() => server.setFaults(null));

const photoOf = async (sizeBytes: number) =>
  Buffer.concat([await aPhoto(), Buffer.alloc(sizeBytes, 'abcdefg')], sizeBytes);

async function setUp() {
  const driver = await server.signUp();
  const stopId = (await saveStop(driver, aDetail({}))).stop.id;
  const phone = await startPhone(server, driver);
  onTestFinished(phone.kill);
  await phone.sync();
  async function addPhoto(bytes: Buffer) {
    phone.hardware.picks = [new Blob([bytes], { type: 'image/jpeg' })];
    await phone.account.attachments.add(stopId, 'bol', 'gallery');
    await phone.sync();
  }
  const onServer = async () => (await call((await phone.detail(stopId)).attachments[0].remoteUrl!, 'GET')).bytes;
  return { phone, stopId, addPhoto, onServer };
}

test('a file gets through a signal that drops every other piece, with its progress in view', async () => {
  const { phone, addPhoto, onServer } = await setUp();
  const [photo, shares] = [await photoOf(500_000), [] as number[]];
  phone.account.sync.uploading.subscribe((moving) => moving && shares.push(moving.share));
  let pieces = 0;
  server.setFaults(({ method }) => method === 'PUT' && ++pieces % 2 === 0 && { drop: pieces % 4 ? 'before' : 'after' });
  await addPhoto(photo);
  expect((await onServer()).equals(photo)).toBe(true);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(new Set(shares).size).toBeGreaterThan(3);
  expect(phone.account.sync.uploading.getState()).toBeNull();
});

test('a file goes on after a restart, and no byte that arrived is sent again', async () => {
  const { phone, addPhoto, onServer } = await setUp();
  const photo = await photoOf(900_000);
  let [arrived, cutAt] = [0, 300_000];
  server.setFaults(({ method, headers }) => {
    if (arrived >= cutAt) return { drop: 'before' };
    if (method === 'PUT') arrived += Number(headers['content-length']);
  });
  await addPhoto(photo);
  expect(phone.unsent).toMatchObject([{ type: 'attachment', failure: null }]);
  await phone.restart();
  cutAt = Infinity;
  await phone.sync();
  expect([(await onServer()).equals(photo), arrived]).toEqual([true, photo.length]);
});

test('a file starts again when the server has forgotten its pieces', async () => {
  const { addPhoto, onServer } = await setUp();
  const photo = await photoOf(300_000);
  let pieces = 0;
  const forget = () => (server.clock.advance(7 * DAY_MS), server.runJobs());
  server.setFaults(({ method }) => method === 'PUT' && ++pieces === 2 && { delay: forget() });
  await addPhoto(photo);
  expect((await onServer()).equals(photo)).toBe(true);
});

test("a file past the day's limit says why, holds up no stamp, and goes the next day", async () => {
  const { phone, stopId, addPhoto } = await setUp();
  for (const sizeBytes of [6e6, 5e6]) await addPhoto(await photoOf(sizeBytes));
  await phone.stamp(stopId, 'arrived');
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ failure: null, delay: { message: expect.stringContaining('10 MB a day') } }]);
  server.clock.advance(DAY_MS);
  await phone.sync();
  expect(phone.unsent).toEqual([]);
});

test('a full phone is named as the cause of a stamp that was not saved', async () => {
  const { phone, stopId } = await setUp();
  const { sqlite } = phone.hardware;
  sqlite.exec(
    'CREATE TABLE filler (bytes); CREATE TRIGGER fills AFTER INSERT ON outbox BEGIN INSERT INTO filler VALUES (zeroblob(1e6)); END',
  );
  sqlite.exec('PRAGMA max_page_count = 1');
  expect(await phone.stamp(stopId, 'arrived').catch(messageOf)).toContain('out of storage');
});

test.each([
  new DOMException('', 'QuotaExceededError'),
  new Error("That file isn't a photo.", { cause: new Error('write failed: ENOSPC (No space left on device)') }),
  new Error('“a.jpg” couldn’t be copied because there isn’t enough space.'),
])('and of a photo: %s', (error) => expect(messageOf(error)).toContain('out of storage'));
