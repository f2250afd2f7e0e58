import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { connect, type Socket } from 'node:net';
import { MAX_ATTACHMENT_BYTES } from '@detention/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { attachments } from '../../src/db/tables/records';
import { aPhoto, call, okBody, saveStop, uploadFile, type TestDriver } from '../support';
import { sharedServer } from '../support/shared-server';

const server = sharedServer();
let driver: TestDriver;
let stopId: string;
beforeAll(async () => {
  driver = await server.signUp();
  stopId = (await saveStop(driver)).stop.id;
});

/** 64×48 as stored, and on its side. */
const taggedPhoto = async (format: 'jpeg' | 'png') =>
  sharp(await aPhoto(format))
    .withExif({ IFD0: { Artist: 'Home address' }, IFD3: { GPSLatitude: '41/1 31/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();

async function expectBareAndUpright(link: string) {
  const { bytes } = await call(link, 'GET');
  const { exif, width, height } = await sharp(bytes).metadata();
  expect([exif, width, height, bytes.includes('Home address')]).toEqual([undefined, 48, 64, false]);
}

it.each(['jpeg', 'png'] as const)('serves a %s without its EXIF, and upright', async (format) => {
  const photo = await taggedPhoto(format);
  expect(photo.includes('Home address')).toBe(true);
  await expectBareAndUpright(okBody(await uploadFile(driver, { stopId }, photo)).remoteUrl);
});

it('finds EXIF that stands behind the pixels', async () => {
  const png = await taggedPhoto('png');
  const [start, end] = [png.indexOf('eXIf') - 4, png.indexOf('IEND') - 4];
  const after = start + png.readUInt32BE(start) + 12;
  const parts = [png.subarray(0, start), png.subarray(after, end), png.subarray(start, after), png.subarray(end)];
  // As ImageMagick writes a PNG, and as a camera appends a second picture.
  for (const photo of [Buffer.concat(parts), Buffer.concat([await aPhoto(), await taggedPhoto('jpeg')])]) {
    const { bytes } = await call(okBody(await uploadFile(driver, { stopId }, photo)).remoteUrl, 'GET');
    expect([photo.includes('Home address'), bytes.includes('Home address')]).toEqual([true, false]);
  }
});

it("drops a PNG's text wherever it stands, and leaves its pixels alone", async () => {
  const png = await aPhoto('png');
  const texts = ['tEXt', 'zTXt', 'iTXt'].map((type) => Buffer.from(`\0\0\0\x0c${type}Home address----`));
  const photo = Buffer.concat([png.subarray(0, 33), ...texts, png.subarray(33, -12), ...texts, png.subarray(-12)]);
  const { bytes } = await call(okBody(await uploadFile(driver, { stopId }, photo)).remoteUrl, 'GET');
  expect(bytes).toEqual(png);
});

it('keeps a picture within the limit on files when dropping its EXIF makes it grow', async () => {
  const raw = { width: 4_000, height: 4_000, channels: 3 } as const;
  const photo = await sharp(randomBytes(48e6), { raw }).withExif({}).jpeg({ quality: 75 }).toBuffer();
  const { bytes } = await call(okBody(await uploadFile(driver, { stopId }, photo)).remoteUrl, 'GET');
  expect((await sharp(bytes).metadata()).width).toBeLessThan(raw.width);
  expect(bytes.length).toBeLessThanOrEqual(MAX_ATTACHMENT_BYTES);
});

it('strips a picture that an earlier release stored', async () => {
  const { id, remoteUrl } = okBody(await uploadFile(driver, { stopId }));
  const [row] = await server.db
    .update(attachments)
    .set({ isStripped: false })
    .where(eq(attachments.id, id))
    .returning();
  await server.context.storage.put(row!.storageKey, await taggedPhoto('jpeg'));
  await Promise.all([expectBareAndUpright(remoteUrl), expectBareAndUpright(remoteUrl)]);
});

it('takes no picture that would have to lie whole in a great deal of memory', async () => {
  const large = sharp({ create: { width: 5_300, height: 5_300, channels: 3, background: 'gray' } });
  const upload = async (progressive: boolean) =>
    uploadFile(driver, { stopId }, await large.jpeg({ progressive }).toBuffer());
  expect((await upload(true)).body.code).toBe('file_damaged');
  expect((await upload(false)).status).toBe(200);
});

it('takes a long screenshot, but no picture that is as wide, stored or turned', async () => {
  const strip = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'gray' } });
  const statuses = [];
  for (const picture of [strip(8, 16_385), strip(16_385, 8), strip(8, 16_385).withMetadata({ orientation: 6 })])
    statuses.push((await uploadFile(driver, { stopId }, await picture.png().toBuffer())).status);
  expect(statuses).toEqual([200, 422, 422]);
});

it("bounds the stalled readers of one account's links, and frees their places", async () => {
  const large = Buffer.concat([await aPhoto()], MAX_ATTACHMENT_BYTES);
  const { remoteUrl } = okBody(await uploadFile(driver, { stopId }, large));
  const readers = Array.from({ length: 34 }, () => get(remoteUrl, { agent: false }).on('error', () => undefined));
  const hangUp = () => readers.forEach((reader) => reader.destroy());
  onTestFinished(hangUp);
  const answers = await Promise.all(readers.map(async (each) => (await once(each, 'response'))[0] as IncomingMessage));
  expect(answers.filter(({ statusCode }) => statusCode === 429)).toHaveLength(2);

  const other = await server.signUp();
  const others = okBody(await uploadFile(other, { stopId: (await saveStop(other)).stop.id }));
  expect((await call(others.remoteUrl, 'GET')).status).toBe(200);
  hangUp();
  await expect.poll(async () => (await call(remoteUrl, 'GET')).bytes.length, { timeout: 20_000 }).toBe(large.length);
});

it('frees the places of requests that were queued on one connection when it hangs up', async () => {
  const large = Buffer.concat([await aPhoto()], MAX_ATTACHMENT_BYTES);
  const { remoteUrl } = okBody(await uploadFile(driver, { stopId }, large));
  const { hostname, port, pathname } = new URL(remoteUrl);
  const status = async () => (await call(remoteUrl, 'HEAD')).status;
  const sockets: Socket[] = [];
  // One connection after another, since the request that asks holds a place for a moment too.
  function queueMore() {
    sockets.push(connect(Number(port), hostname));
    sockets.at(-1)!.write(`GET ${pathname} HTTP/1.1\r\nHost: a\r\n\r\n`.repeat(5));
    return status();
  }
  await expect.poll(queueMore, { timeout: 20_000 }).toBe(429);
  for (const socket of sockets) socket.destroy();
  const statuses = () => Promise.all(Array.from({ length: 32 }, status));
  await expect.poll(statuses, { timeout: 20_000 }).toEqual(Array(32).fill(200));
});
