import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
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

it('does the same for a picture that an earlier release stored', async () => {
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
