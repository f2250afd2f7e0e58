import type { ReadableStream } from 'node:stream/web';
import { MINUTE_MS } from '@detention/core';
import { AwsClient } from 'aws4fetch';
import { OperatorError } from '../operator-error';
import type { Config } from '../settings/config';
import type { Storage } from './types';

/** `bucketUrl` may name the bucket in its host or in its path. */
export async function openS3Storage(bucketUrl: string, config: Config): Promise<Storage> {
  const client = new AwsClient({
    service: 's3',
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    retries: 2,
  });

  /** Null for a key that does not exist. */
  async function request(method: string, path: string, signal: AbortSignal, body?: Buffer): Promise<Response | null> {
    const response = await client.fetch(`${bucketUrl}/${path}`, {
      method,
      body: body && new Uint8Array(body),
      signal,
      // A compressed answer would not say how long the file is.
      headers: { 'accept-encoding': 'identity' },
    });
    if (response.ok) return response;
    const code = /<Code>(\w+)</.exec(await response.text())?.[1];
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new Error(`S3 answered ${method} with ${response.status} ${code ?? response.statusText}`);
  }

  async function send(method: string, path: string, body?: Buffer): Promise<Buffer | null> {
    const response = await request(method, path, AbortSignal.timeout(MINUTE_MS), body);
    return response && Buffer.from(await response.arrayBuffer());
  }

  /** One page of them. Our keys hold nothing that XML would escape. */
  async function listKeys(filter: { prefix: string } | { 'start-after': string }): Promise<string[]> {
    const listing = String(await send('GET', `?list-type=2&${new URLSearchParams(filter)}`));
    // A folder's address stores and serves files too, but deletions and backups would find none in it.
    if (!listing.includes('<ListBucketResult'))
      throw new Error('this is not the address of a bucket. Name no folder in it');
    return listing.match(/(?<=<Key>)[^<]+/g) ?? [];
  }

  const firstKeysIn = (folder: string): Promise<string[]> => listKeys({ prefix: `${folder}/` });

  await firstKeysIn('start-check').catch((error: Error) => {
    const reason = error.cause instanceof Error ? error.cause.message : error.message;
    throw new OperatorError(`Could not list the bucket at S3_URL: ${reason}`);
  });

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    async open(key) {
      // Only the start of the answer has a deadline: the rest goes at the reader's pace.
      const late = new AbortController();
      const deadline = setTimeout(() => late.abort(), MINUTE_MS);
      const response = await request('GET', key, late.signal).finally(() => clearTimeout(deadline));
      if (!response) return null;
      const sizeBytes = Number(response.headers.get('content-length'));
      return { sizeBytes, chunks: response.body as ReadableStream<Uint8Array>, close: async () => late.abort() };
    },
    async *keys() {
      let page = await listKeys({ prefix: '' });
      for (let last = page.at(-1); last; last = page.at(-1)) {
        yield* page;
        page = await listKeys({ 'start-after': last });
      }
    },
    freeBytes: async () => Infinity,
    async remove(key) {
      for (let keys = await firstKeysIn(key); keys.length > 0; keys = await firstKeysIn(key)) {
        for (const each of keys) await send('DELETE', each);
      }
      await send('DELETE', key);
    },
  };
}
