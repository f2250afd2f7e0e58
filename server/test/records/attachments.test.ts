import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR_MS, MAX_ATTACHMENT_BYTES } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';
import { aPhoto, call, saveStop, uploadFile, type TestDriver } from '../support';
import { allFiles } from '../support/inspect';
import { sharedServer } from '../support/shared-server';

const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

const server = sharedServer({ settings: { LOG_LEVEL: 'silent' } });
let driver: TestDriver;
let stopId: string;
beforeEach(async () => {
  driver = await server.signUp();
  stopId = (await saveStop(driver, aDetail({}))).stop.id;
});

const storedFiles = async () => (await allFiles(server.dataDir)).filter((path) => path.includes(stopId));

it("serves a photo at the phone's link, with no account, until it is removed", async () => {
  const linkToken = randomBytes(16).toString('base64url');
  const link = `${server.url}/proof/${linkToken}`;
  expect(await call(link, 'GET')).toMatchObject({ status: 404, body: expect.stringContaining('has not arrived') });

  const photo = await aPhoto('png');
  const { body } = await uploadFile(driver, { stopId, linkToken }, photo);
  expect(body).toMatchObject({ mime: 'image/png', uploaded: true, remoteUrl: link });
  const proof = await call(link, 'GET');
  expect(proof.bytes).toEqual(photo);
  expect(Object.fromEntries(proof.headers)).toMatchObject({
    'content-type': 'image/png',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });

  await driver.delete(`/attachments/${body.id}`);
  expect((await call(link, 'GET')).status).toBe(404);
  expect(await storedFiles()).toEqual([]);
  expect((await uploadFile(driver, { stopId, id: body.id })).status).toBe(410);
});

it('takes the fields after the file, and the type from its bytes', async () => {
  const form = new FormData();
  form.append('file', new Blob([await aPhoto()], { type: 'application/pdf' }), '../../bol.pdf');
  for (const [name, value] of Object.entries({ id: randomUUID(), stopId, kind: 'bol' })) form.append(name, value);
  expect((await driver.post('/attachments', form)).body.mime).toBe('image/jpeg');
});

it('stores one file for repeats of an upload, also at once', async () => {
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => uploadFile(driver, { stopId, id })));
  expect(new Set(answers.map(({ body }) => body.remoteUrl))).toEqual(new Set([expect.stringContaining('/proof/')]));
  expect(await storedFiles()).toHaveLength(1);
});

it('refuses what is not a whole picture', async () => {
  const noise = sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });
  const refusals = [
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'), 415],
    [(await noise.jpeg().toBuffer()).subarray(0, 20_000), 422],
    [(await noise.png().toBuffer()).subarray(0, 200_000), 422],
    [Buffer.alloc(0), 400],
  ] as const;
  for (const [bytes, status] of refusals)
    expect(await uploadFile(driver, { stopId }, bytes)).toMatchObject({ status, body: { field: 'file' } });
  expect(await storedFiles()).toEqual([]);
});

it('takes 10 MB and not a byte more', async () => {
  const photo = await aPhoto();
  const padded = (size: number) => Buffer.concat([photo], size);
  expect((await uploadFile(driver, { stopId }, padded(MAX_ATTACHMENT_BYTES))).status).toBe(200);
  expect(await uploadFile(driver, { stopId }, padded(MAX_ATTACHMENT_BYTES + 1))).toMatchObject({
    status: 413,
    body: { code: 'file_too_large' },
  });
});

it('takes 20 photos for a stop, also when more come at once', async () => {
  const answers = await Promise.all(Array.from({ length: 23 }, () => uploadFile(driver, { stopId })));
  expect(answers.filter(({ status }) => status !== 200).map(({ body }) => body.code)).toEqual(
    Array(3).fill('too_many_files'),
  );
  expect(await storedFiles()).toHaveLength(20);
});

it('needs Pro for an ELD log, but not for its replay or its link', async () => {
  const fields = { id: randomUUID(), stopId, kind: 'eld' };
  expect((await uploadFile(driver, fields, PDF)).status).toBe(402);
  await server.grantPro(driver, server.clock.now() + HOUR_MS);
  const { body } = await uploadFile(driver, fields, PDF);
  server.clock.advance(HOUR_MS);
  expect((await uploadFile(driver, fields, PDF)).body).toEqual(body);
  expect((await call(body.remoteUrl, 'GET')).bytes).toEqual(PDF);
});

it('clears away a file whose upload broke off, and keeps the others', async () => {
  await uploadFile(driver, { stopId });
  const kept = await storedFiles();
  const { put } = server.context.storage;
  vi.spyOn(server.context.storage, 'put').mockImplementationOnce(async (key, bytes) => {
    await put(key, bytes);
    throw new Error('the connection broke');
  });
  expect((await uploadFile(driver, { stopId })).status).toBe(500);
  server.clock.advance(HOUR_MS);
  await server.runJobs();
  expect(await storedFiles()).toEqual(kept);
});
