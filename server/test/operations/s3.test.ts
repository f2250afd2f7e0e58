import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../src/settings/config';
import { openStorage } from '../../src/storage/open';

async function openAtStandIn(status: number, answer: string) {
  const service = createServer((_request, response) => response.writeHead(status).end(answer));
  await once(service.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => service.close().closeAllConnections());
  const S3_URL = `http://127.0.0.1:${(service.address() as AddressInfo).port}/pay`;
  return openStorage(readConfig({ S3_URL, S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' }));
}

it.each([
  ['a folder in a bucket', 404, '<Error><Code>NoSuchKey</Code></Error>'],
  ['a folder that has a marker', 200, ''],
  ['the service and no bucket', 200, '<ListAllMyBucketsResult></ListAllMyBucketsResult>'],
])('refuses an S3_URL that names %s, where deletions and backups would find no file', async (_name, status, answer) => {
  await expect(openAtStandIn(status, answer)).rejects.toThrow('not the address of a bucket');
});

it("lists a bucket's keys", async () => {
  const listing = '<ListBucketResult xmlns="s3"><Contents><Key>owner/stop/file</Key></Contents></ListBucketResult>';
  const keys = (await openAtStandIn(200, listing)).keys()[Symbol.asyncIterator]();
  expect((await keys.next()).value).toBe('owner/stop/file');
});
