import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';
import type { Pace } from '../spare-time';
import { untilHangUpOr } from './hang-up';

/**
 * Answers with these chunks, asking for each only once the last is written. A socket takes megabytes before it
 * pushes back, so with no pace a crowd of new readers would fill every turn of the event loop, ahead of the stamps.
 */
export async function sendPaced(reply: FastifyReply, chunks: AsyncIterable<Uint8Array>, pace: Pace): Promise<void> {
  const { raw, request } = reply.hijack();
  raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders);
  try {
    for await (const chunk of request.method === 'HEAD' ? [] : chunks) {
      await pace();
      if (request.socket.destroyed) return;
      await untilHangUpOr(request, (done) => raw.write(chunk, done));
    }
    raw.end();
  } catch (error) {
    request.log.error({ err: error }, 'a file broke off');
    request.socket.destroy();
  }
}
