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

  /** The answer's body, or null for a key that does not exist. */
  async function send(method: string, path: string, body?: Buffer): Promise<Buffer | null> {
    const response = await client.fetch(`${bucketUrl}/${path}`, {
      method,
      body: body && new Uint8Array(body),
      signal: AbortSignal.timeout(MINUTE_MS),
    });
    const answer = Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;
    const code = /<Code>(\w+)</.exec(answer.toString())?.[1];
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new Error(`S3 answered ${method} with ${response.status} ${code ?? response.statusText}`);
  }

  /** Our keys hold nothing that XML or a URL would escape. */
  async function firstKeysIn(folder: string): Promise<string[]> {
    const listing = String(await send('GET', `?list-type=2&prefix=${encodeURIComponent(`${folder}/`)}`));
    return listing.match(/(?<=<Key>)[^<]+/g) ?? [];
  }

  await firstKeysIn('start-check').catch((error: Error) => {
    const reason = error.cause instanceof Error ? error.cause.message : error.message;
    throw new OperatorError(`Could not list the bucket at S3_URL: ${reason}`);
  });

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    async remove(key) {
      for (let keys = await firstKeysIn(key); keys.length > 0; keys = await firstKeysIn(key)) {
        for (const each of keys) await send('DELETE', each);
      }
      await send('DELETE', key);
    },
  };
}
