import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/throwaway-postgres.mjs';
import { aPhoto, call, okBody, saveStop, signUpAt, uploadFile } from '../support';
import { allFiles } from '../support/inspect';
import { pieceUpload } from '../support/pieces';
import { postgresRig, runCommand, startInstance, tempFolder } from './rig';

async function startSeaweed() {
  const folder = tempFolder();
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identities = [
    { name: 'drill', credentials: [{ accessKey, secretKey }], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort();
  }
  const flags = {
    ...ports,
    ip: '127.0.0.1',
    dir: folder,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'filer.localSocket': 'filer.sock',
    's3.localSocket': 's3.sock',
  };
  const weed = spawn('weed', ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)], {
    cwd: folder,
    stdio: 'ignore',
  });
  const exited = once(weed, 'exit');
  onTestFinished(async () => void (weed.kill('SIGKILL') && (await exited)));

  const bucket = `http://127.0.0.1:${ports['s3.port']}/detention`;
  const client = new AwsClient({
    service: 's3',
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    retries: 0,
  });
  await expect
    .poll(async () => (await client.fetch(bucket, { method: 'PUT' })).status, { timeout: 90_000, interval: 500 })
    .toBe(200);
  return {
    settings: { S3_URL: bucket, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    keys: async () => (await (await client.fetch(`${bucket}?list-type=2`)).text()).match(/(?<=<Key>)[^<]+/g) ?? [],
  };
}

it.skipIf(spawnSync('weed', ['version']).error)(
  'shares files between instances through SeaweedFS (needs weed on PATH)',
  async () => {
    const seaweed = await startSeaweed();
    const settings = { ...(await postgresRig()).settings, ...seaweed.settings };
    await expect(startInstance({ ...settings, S3_SECRET_ACCESS_KEY: 'mistyped' })).rejects.toThrow(
      /Could not list the bucket.* 403/,
    );
    await expect(startInstance({ ...settings, S3_URL: `${settings.S3_URL}-typo` })).rejects.toThrow('NoSuchBucket');
    const [first, second] = await Promise.all([
      startInstance(settings),
      startInstance({ ...settings, DATA_DIR: tempFolder() }),
    ]);

    const driver = await signUpAt(first.url);
    const onSecond = (method: string, path: string) =>
      call(second.url + path, method, undefined, { authorization: `Bearer ${driver.session.accessToken}` });
    const photo = Buffer.concat([await aPhoto()], 9_000_000);
    const [kept, dropped] = [await saveStop(driver), await saveStop(driver)];
    const uploads = [];
    for (const { stop } of [kept, kept, dropped, dropped])
      uploads.push(okBody(await uploadFile(driver, { stopId: stop.id }, photo)));
    expect((await onSecond('GET', `/proof/${uploads[0].linkToken}`)).bytes.equals(photo)).toBe(true);
    expect((await onSecond('GET', `/stops/${kept.stop.id}/invoice.pdf`)).bytes.includes('/Subtype /Image')).toBe(true);
    expect(await allFiles(settings.DATA_DIR)).toEqual([]);

    const inPieces = pieceUpload(driver, { stopId: kept.stop.id }, photo.subarray(0, 40_000));
    for (const step of [inPieces.begin, () => inPieces.send(0, 20_000)]) okBody(await step());
    const [archive, onDisk] = [join(tempFolder(), 'pay.tar.gz'), { DATA_DIR: tempFolder() }];
    await runCommand(settings, 'backup', archive);
    await runCommand(onDisk, 'restore', archive);
    expect((await allFiles(join(onDisk.DATA_DIR, 'files'))).sort()).toEqual(await seaweed.keys());
    okBody(await inPieces.send(20_000));
    okBody(await driver.delete(`/attachments/${inPieces.id}`));

    okBody(await driver.post('/billing/receipts', { store: 'local', plan: 'yearly' }));
    okBody(await driver.put(`/claims/${randomUUID()}`, { stopId: kept.stop.id, to: 'ap@broker.example' }));
    await expect.poll(seaweed.keys, { timeout: 30_000 }).toHaveLength(5);
    await onSecond('DELETE', `/attachments/${uploads[0].id}`);
    expect(await seaweed.keys()).toHaveLength(4);
    await onSecond('DELETE', `/stops/${dropped.stop.id}`);
    expect(await seaweed.keys()).toHaveLength(2);
    await onSecond('DELETE', '/me');
    expect(await seaweed.keys()).toEqual([]);
  },
);
