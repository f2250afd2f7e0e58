import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { aBroker } from '@detention/core/testing';
import { describe, expect, it } from 'vitest';
import { aPhoto, call, okBody, saveStop, signUpAt, uploadFile } from '../support';
import { allFiles } from '../support/inspect';
import { helpersOf, smallDisk } from './machine';
import { encodedUpload, keepStamping, startInstance, tempFolder } from './rig';

const SETTINGS = { LOCAL_BILLING: '1', ACCOUNT_RATE_LIMIT: '1000000000' };
const PATIENTLY = { timeout: 120_000, interval: 200 };

it('prints and mails on when the PDF process is killed idle, killed at work, or frozen', async () => {
  const DATA_DIR = tempFolder();
  const server = await startInstance({ ...SETTINGS, DATA_DIR });
  const driver = await signUpAt(server.url);
  okBody(await driver.post('/billing/receipts', { store: 'local', plan: 'yearly' }));
  const printer = () => helpersOf(server.pid, 'pdf-worker')[0]!;
  const { stop } = await saveStop(driver);
  const print = async () => (await driver.get(`/stops/${stop.id}/invoice.pdf`)).status;

  expect(await print()).toBe(200);
  process.kill(printer(), 'SIGKILL');
  await sleep(500);
  expect(await print()).toBe(200);

  for (const [index, isKilled] of [true, false].entries()) {
    // Frozen first, so that the render is sure to be under way.
    const frozen = printer();
    process.kill(frozen, 'SIGSTOP');
    const stopId = (await saveStop(driver)).stop.id;
    okBody(await driver.put(`/claims/${randomUUID()}`, { stopId, to: 'ap@broker.example' }));
    await sleep(1_000);
    if (isKilled) process.kill(frozen, 'SIGKILL');
    await expect.poll(() => allFiles(join(DATA_DIR, 'mail')).catch(() => []), PATIENTLY).toHaveLength(index + 1);
  }
  expect(await server.stop()).toBe(0);
});

describe('a disk of 200 MB', () => {
  function fill(disk: string) {
    const { bavail, bsize } = statfsSync(disk);
    writeFileSync(join(disk, 'filler'), Buffer.alloc(bavail * bsize));
    return () => rmSync(join(disk, 'filler'));
  }

  it('takes files until space is low, then stamps only, says when it is full, and recovers', async () => {
    const disk = await smallDisk('size=200m');
    const server = await startInstance({ ...SETTINGS, DATA_DIR: disk, MIN_FREE_MB: '80' });
    const health = () => call(`${server.url}/health`, 'GET');
    const driver = await signUpAt(server.url);
    const { stop } = await saveStop(driver);
    const photo = Buffer.concat([await aPhoto()], 10e6);
    const codes = [];
    for (let count = 0; count < 20; count++)
      codes.push((await uploadFile(driver, { stopId: stop.id }, photo)).body.code);
    expect([...new Set(codes)]).toEqual([undefined, 'storage_low']);
    await saveStop(driver);

    const empty = fill(disk);
    await expect.poll(async () => (await health()).body.code, PATIENTLY).toBe('database_unwritable');
    await expect.poll(server.output, PATIENTLY).toContain('has under 20 MB free');
    expect((await driver.post('/brokers', aBroker())).body.code).toBe('cannot_save');
    empty();
    await expect.poll(async () => (await health()).status, PATIENTLY).toBe(200);
    await saveStop(driver);
    expect((await allFiles(disk)).filter((path) => path.endsWith('.part'))).toEqual([]);

    fill(disk);
    await server.stop();
    await expect(startInstance({ DATA_DIR: disk })).rejects.toThrow(/code 1:\nThe disk of .* is full\..*\n$/);
  });

  it('loses no acknowledged stamp when it fills in one instant, under writes', async () => {
    const disk = await smallDisk('size=200m');
    const settings = { ...SETTINGS, DATA_DIR: disk };
    const server = await startInstance(settings);
    const load = keepStamping(await Promise.all([1, 2, 3, 4].map(() => signUpAt(server.url))));
    await load.untilMore(100);
    process.kill(server.pid, 'SIGSTOP');
    const empty = fill(disk);
    process.kill(server.pid, 'SIGCONT');
    await sleep(5_000);
    await server.stop();
    empty();
    await startInstance({ ...settings, PORT: String(server.port) });
    await load.untilMore(100);
    await load.expectNoneLost();
  });
});

it('names a read-only DATA_DIR, with no stack', async () => {
  await expect(startInstance({ DATA_DIR: await smallDisk('ro,size=1m') })).rejects.toThrow(
    /code 1:\nCan't write to .*: the file system is read-only\..*\n$/,
  );
});

it('takes 2.5 MB in one request at 50 kbit/s, and cuts a request that stands still', async () => {
  const server = await startInstance({ DATA_DIR: tempFolder() });
  const driver = await signUpAt(server.url);
  const { stop } = await saveStop(driver);
  const { options, body } = await encodedUpload(driver, stop.id, Buffer.concat([await aPhoto()], 2.5e6));
  const [moving, still] = [1, 2].map(() => request(`${server.url}/attachments`, options));

  const cut = once(still!, 'error');
  still!.write(body.subarray(0, 6_250));
  for (let sent = 0; sent < body.length; sent += 6_250) {
    moving!.write(body.subarray(sent, sent + 6_250));
    await sleep(1_000);
  }
  expect((await once(moving!.end(), 'response'))[0].statusCode).toBe(200);
  expect((await cut)[0].code).toBe('ECONNRESET');
});
