import type { FastifyRequest } from 'fastify';

/** Resolves on `done`, or when the client hangs up, which an answer queued behind another never hears by itself. */
export function untilHangUpOr({ socket }: FastifyRequest, start: (done: () => void) => void): Promise<void> {
  return new Promise((resolve) => {
    function done(): void {
      socket.off('close', done);
      resolve();
    }
    socket.on('close', done);
    start(done);
    if (socket.destroyed) done();
  });
}
