import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import { okBody, saveStop, startTestServer, uploadFile } from '@detention/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { FILES_ALWAYS_KEPT, KEPT_FOR_MS } from '@/sync/file-sweep';
import { startPhone } from './support/phone';

test('the phone gives up only old files that the server holds and that nothing open needs', async () => {
  const server = await startTestServer({ preload: false, now: chicago('14:00') });
  onTestFinished(server.close);
  const driver = await server.signUp();
  await server.grantPro(driver);
  const phone = await startPhone(server, driver);
  onTestFinished(phone.kill);
  const { files } = phone.hardware;
  const startMs = server.clock.now();

  async function stopWithFiles(count: number, takenMs: number, detail = aDetail()) {
    const stopId = (await saveStop(driver, detail)).stop.id;
    const upload = async () => okBody(await uploadFile(driver, { stopId, createdAt: toInstant(takenMs) })).id as string;
    const ids = await Promise.all(Array.from({ length: count }, upload));
    for (const id of ids) files.set(id, new Blob(['photo']));
    return { stopId, ids };
  }
  const [over, claimed] = [await stopWithFiles(2, startMs - 1), await stopWithFiles(1, startMs - 1)];
  await stopWithFiles(1, startMs - 1, aDetail({ arrived: '08:00' }));
  okBody(await driver.put(`/claims/${randomUUID()}`, { stopId: claimed.stopId, to: 'ap@broker.example' }));
  for (let count = 0; count < FILES_ALWAYS_KEPT; count += 20) await stopWithFiles(20, startMs);
  files.set('of another account', new Blob(['photo']));
  await phone.sync();
  const all = [...files.keys()];

  async function goneAfter(ms: number) {
    server.clock.advance(ms);
    await phone.sync();
    return all.filter((id) => !files.has(id));
  }
  expect(await goneAfter(KEPT_FOR_MS - DAY_MS)).toEqual([]);
  // With no signal, it can't know that the server still has them.
  server.setFaults(() => ({ drop: 'before' }));
  expect(await goneAfter(2 * DAY_MS)).toEqual([]);
  server.setFaults(null);
  expect(await goneAfter(0)).toEqual(over.ids);

  const [evicted] = (await phone.detail(over.stopId)).attachments;
  expect(await phone.account.attachments.uri(evicted)).toBe(evicted.remoteUrl);
});
