import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const LEAST_CHARACTERS = 64 * 1024;
const CHUNK_BYTES = 512 * 1024;

/**
 * An `onSend` hook that compresses a long text in one step, and leaves every other case to the plugin. The plugin's
 * stream needs several turns of a thread that is by then making the next page of a restore.
 */
export async function gzipWhole(request: FastifyRequest, reply: FastifyReply, payload: unknown): Promise<unknown> {
  const takesGzip = String(request.headers['accept-encoding']).split(/, */).includes('gzip');
  if (!takesGzip || typeof payload !== 'string' || payload.length < LEAST_CHARACTERS) return payload;
  void reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  return promisify(gzip)(payload, { chunkSize: CHUNK_BYTES });
}
