import type { OutgoingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import type { FastifyReply } from 'fastify';
import { untilHangUpOr } from './hang-up';

const oneChunkAtATime = new Mutex();

/**
 * Answers with these chunks, asking for each only once the last is written. All paced answers together pass one
 * chunk a millisecond, about 50 MB/s. A socket takes megabytes before it pushes back, so a crowd of new readers
 * would otherwise fill every turn of the event loop, ahead of the stamps.
 */
export async function sendPaced(reply: FastifyReply, chunks: AsyncIterable<Uint8Array>): Promise<void> {
  const { raw, request } = reply.hijack();
  raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders);
  try {
    for await (const chunk of request.method === 'HEAD' ? [] : chunks) {
      await oneChunkAtATime.runExclusive(() => sleep(1));
      if (request.socket.destroyed) return;
      await untilHangUpOr(request, (done) => raw.write(chunk, done));
    }
    raw.end();
  } catch (error) {
    request.log.error({ err: error }, 'a file broke off');
    request.socket.destroy();
  }
}
