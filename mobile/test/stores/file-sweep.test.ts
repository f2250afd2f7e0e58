import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import { aPhoto, okBody, saveStop, startTestServer, uploadFile } from '@detention/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { isMissingFile } from '@/stores/account/unsent';
import { FILES_ALWAYS_KEPT, KEPT_FOR_MS } from '@/sync/file-sweep';
import { startPhone } from './support/phone';

test('the phone gives up only old files that the server holds and that nothing open needs, and names those that a restore loses', async () => {
  const server = await startTestServer({ preload: false, now: chicago('14:00') });
  onTestFinished(server.close);
  const driver = await server.signUp();
  await server.grantPro(driver);
  const phone = await startPhone(server, driver);
  onTestFinished(phone.kill);
  const { files } = phone.hardware;
  const startMs = server.clock.now();
  const [photo, backup] = [new Blob([await aPhoto()]), await server.backUp()];

  async function stopWithFiles(count: number, takenMs: number, detail = aDetail()) {
    const stopId = (await saveStop(driver, detail)).stop.id;
    const upload = async () => okBody(await uploadFile(driver, { stopId, createdAt: toInstant(takenMs) })).id as string;
    const ids = await Promise.all(Array.from({ length: count }, upload));
    for (const id of ids) files.set(id, photo);
    return { stopId, ids };
  }
  const [over, claimed] = [await stopWithFiles(2, startMs - 1), await stopWithFiles(1, startMs - 1)];
  await stopWithFiles(1, startMs - 1, aDetail({ arrived: '08:00' }));
  const claimId = randomUUID();
  okBody(await driver.put(`/claims/${claimId}`, { stopId: claimed.stopId, to: 'ap@broker.example' }));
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

  await server.restore(backup);
  await phone.session.signOut();
  await phone.session.signIn(driver);
  await expect.poll(() => phone.sync().then(() => phone.unsent.length), { timeout: 60_000 }).toBe(2);
  const missing = phone.unsent.filter(isMissingFile).map(({ record }) => record.id);
  expect(missing.sort()).toEqual([...over.ids].sort());
  await phone.account.unsent.discardMissingFiles();
  expect([phone.unsent, (await phone.detail(over.stopId)).attachments]).toEqual([[], []]);

  // The file of the claim is old, but no backup has it since the phone sent it again.
  await phone.account.claims.change(claimId, { status: 'denied' });
  expect(await goneAfter(2 * DAY_MS)).toEqual(over.ids);
  expect(await goneAfter(KEPT_FOR_MS)).toEqual([...over.ids, ...claimed.ids]);
}, 120_000);
