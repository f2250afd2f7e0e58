import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MAX_ATTACHMENT_BYTES, MAX_PIECE_BYTES, MIN_PIECE_BYTES } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { aPhoto, call, okBody, saveStop, uploadFile, type TestDriver } from '../support';
import { allFiles } from '../support/inspect';
import { pieceUpload } from '../support/pieces';
import { sharedServer } from '../support/shared-server';

const PIECE = MIN_PIECE_BYTES;

const server = sharedServer({ settings: { LOG_LEVEL: 'silent', UPLOAD_MB_PER_DAY: '10' } });
let driver: TestDriver;
let stopId: string;
beforeEach(async () => {
  driver = await server.signUp();
  stopId = (await saveStop(driver, aDetail({}))).stop.id;
});
afterEach(() => void vi.restoreAllMocks());

const storedFiles = async () => (await allFiles(server.dataDir)).filter((path) => path.includes(stopId));
const photoOf = async (sizeBytes: number) =>
  Buffer.concat([await aPhoto(), Buffer.alloc(sizeBytes, 'abcdefg')], sizeBytes);

async function begunUpload(bytes?: Buffer) {
  const upload = pieceUpload(driver, { stopId }, bytes ?? (await photoOf(2 * PIECE + 5)));
  okBody(await upload.begin());
  okBody(await upload.send(0, PIECE));
  return upload;
}

describe('an upload in pieces', () => {
  it('goes on where it stopped, whatever is repeated or out of turn', async () => {
    const photo = await photoOf(3 * PIECE + 5);
    const upload = await begunUpload(photo);
    for (const answer of [await upload.begin(), await upload.send(0, 2 * PIECE), await upload.send(2 * PIECE)])
      expect(answer.body).toEqual({ receivedBytes: PIECE, attachment: null });

    const raced = await Promise.all([2, 2, 3].map((pieces) => upload.send(PIECE, pieces * PIECE)));
    const { receivedBytes } = raced[0]!.body;
    expect(raced.map(({ body }) => body.receivedBytes)).toEqual(Array(3).fill(receivedBytes));
    expect(await storedFiles()).toHaveLength(2);

    const { attachment } = okBody(await upload.send(receivedBytes));
    expect((await call(attachment.remoteUrl, 'GET')).bytes).toEqual(photo);
    for (const replay of [await upload.begin(), await upload.send(receivedBytes)])
      expect(replay.body.attachment).toEqual(attachment);
    expect(await storedFiles()).toHaveLength(1);
  });

  it('starts again when a restore lost a piece', async () => {
    const upload = await begunUpload();
    await server.context.storage.remove(`${driver.id}/${stopId}`);
    expect((await upload.send(PIECE)).body).toEqual({ receivedBytes: 0, attachment: null });
    expect((await upload.send(0)).body.attachment.uploaded).toBe(true);
  });

  it('keeps its pieces when the last step fails, and finishes with no more bytes', async () => {
    const upload = await begunUpload();
    const { put } = server.context.storage;
    vi.spyOn(server.context.storage, 'put').mockImplementationOnce(put).mockRejectedValueOnce(new Error('down'));
    expect((await upload.send(PIECE)).status).toBe(500);
    expect((await upload.begin()).body.attachment.uploaded).toBe(true);
  });

  it('is refused before its bytes where that can be known, and leaves none otherwise', async () => {
    const begin = (fields: object) =>
      driver.post('/uploads', { id: randomUUID(), stopId, kind: 'bol', sizeBytes: 9, ...fields });
    expect((await begin({ kind: 'eld' })).status).toBe(402);
    expect((await begin({ sizeBytes: MAX_ATTACHMENT_BYTES + 1 })).status).toBe(413);
    const upload = await begunUpload(Buffer.alloc(2 * PIECE + MAX_PIECE_BYTES / 2));
    expect((await upload.send(PIECE, PIECE + 1)).status).toBe(400);
    expect((await upload.send(PIECE)).body.code).toBe('file_type');
    const large = pieceUpload(driver, { stopId }, Buffer.alloc(MAX_PIECE_BYTES + 1));
    await large.begin();
    expect((await large.send(0)).status).toBe(413);
    expect(await storedFiles()).toEqual([]);
  });

  it('takes no piece from another account', async () => {
    const { id } = await begunUpload();
    const stranger = pieceUpload(await server.signUp(), { stopId, id }, Buffer.alloc(3 * PIECE));
    expect([(await stranger.begin()).status, (await stranger.send(PIECE)).status]).toEqual([404, 404]);
  });

  it.each([
    ['the photo is removed', (id: string) => driver.delete(`/attachments/${id}`)],
    ['the stop is deleted', () => driver.delete(`/stops/${stopId}`)],
    ['it has stood for a week', () => (server.clock.advance(7 * DAY_MS), server.runJobs())],
  ])('leaves nothing when %s', async (_name, end) => {
    const upload = await begunUpload();
    await end(upload.id);
    expect(await storedFiles()).toEqual([]);
    expect((await upload.send(PIECE)).status).toBe(404);
  });
});

describe('"later"', () => {
  it("is the answer past the day's limit, which deleting does not reset and others do not share", async () => {
    const photo = await photoOf(4e6);
    const first = okBody(await uploadFile(driver, { stopId }, photo));
    const resumed = await begunUpload(photo);
    server.clock.advance(HOUR_MS);
    expect((await uploadFile(driver, { stopId, id: first.id }, photo)).status).toBe(200);
    await driver.delete(`/attachments/${first.id}`);

    for (const { status, body, headers } of [
      await uploadFile(driver, { stopId }, photo),
      await pieceUpload(driver, { stopId }, photo).begin(),
    ])
      expect([status, body.code, headers.get('retry-after')]).toEqual([429, 'upload_limit', '3600']);
    expect((await resumed.begin()).body.receivedBytes).toBe(PIECE);
    const other = await server.signUp();
    okBody(await uploadFile(other, { stopId: (await saveStop(other)).stop.id }, photo));
    server.clock.advance(23 * HOUR_MS);
    expect((await uploadFile(driver, { stopId }, photo)).status).toBe(200);
  });

  it.each(['whole', 'in pieces'])('counts what is stored of a picture that grew, sent %s', async (way) => {
    const raw = { width: 2_000, height: 2_000, channels: 3 } as const;
    const photo = await sharp(randomBytes(12e6), { raw }).withExif({}).jpeg({ quality: 5 }).toBuffer();
    const upload = pieceUpload(driver, { stopId }, photo);
    if (way === 'whole') okBody(await uploadFile(driver, { stopId }, photo));
    else okBody(await upload.begin().then(() => upload.send(0, photo.length)));
    const { size } = statSync(join(server.dataDir, (await storedFiles())[0]!));
    expect(size).toBeGreaterThan(1.5 * photo.length);
    const begin = (sizeBytes: number) => pieceUpload(driver, { stopId }, Buffer.alloc(sizeBytes)).begin();
    const left = 10 * 2 ** 20 - size;
    expect([(await begin(left + 1)).status, (await begin(left)).status]).toEqual([429, 200]);
  });

  it('is not the answer for what was uploaded while the clock ran a year ahead', async () => {
    const [photo, nowMs] = [await photoOf(4e6), server.clock.now()];
    server.clock.advance(365 * 24 * HOUR_MS);
    for (let count = 0; count < 2; count++) okBody(await uploadFile(driver, { stopId }, photo));
    server.clock.set(nowMs);
    expect((await uploadFile(driver, { stopId }, photo)).status).toBe(200);
  });

  it('is the answer while space is low, and stamps still go in', async () => {
    const upload = await begunUpload();
    const low = vi.spyOn(server.context.storage, 'freeBytes').mockResolvedValue(499 * 2 ** 20);
    for (const answer of [await uploadFile(driver, { stopId }), await upload.begin(), await upload.send(PIECE)])
      expect(answer).toMatchObject({ status: 503, body: { code: 'storage_low' } });
    await saveStop(driver);
    expect((await server.request('GET', '/health')).body.warning).toContain('uploads are paused');
    low.mockRestore();
    expect((await upload.send(PIECE)).body.attachment.uploaded).toBe(true);
  });

  it("is the answer to one account's pile of stalled uploads, until they end", async () => {
    const headers = {
      authorization: `Bearer ${driver.session.accessToken}`,
      'content-type': 'multipart/form-data; boundary=x',
    };
    const stalled = Array.from({ length: 5 }, () => request(`${server.url}/attachments`, { method: 'POST', headers }));
    const hangUp = () => stalled.forEach((each) => each.destroy());
    onTestFinished(hangUp);
    const start = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    for (const each of stalled) each.on('error', () => undefined).write(start);
    const [refusal] = await Promise.any(stalled.map((each) => once(each, 'response')));
    expect(refusal.statusCode).toBe(429);
    const photo = await photoOf(5e6);
    hangUp();
    await expect.poll(async () => (await uploadFile(driver, { stopId }, photo)).status, { timeout: 20_000 }).toBe(200);
  });
});
