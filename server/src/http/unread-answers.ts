import { createCapacity } from './capacity';
import { clientKey } from './guards';
import { untilHangUpOr } from './hang-up';
import type { App } from './types';

const LARGE_BYTES = 64 * 1024;

/** An answer that was made whole stays in memory until its reader takes it, however long that reader stalls. */
export function boundUnreadAnswers(app: App): void {
  const files = createCapacity({ perAccount: 6, inAll: 24, noun: 'downloads' });
  // No bound on all together, or a few strangers could stop everybody's sync.
  const pages = createCapacity({ perAccount: 16, inAll: Infinity, noun: 'requests' });

  app.addHook('onSend', (request, reply, payload, send) => {
    const isWhole = typeof payload === 'string' || Buffer.isBuffer(payload);
    if (request.method !== 'GET' || !isWhole || payload.length < LARGE_BYTES) return send();
    const sendAndWait = (): Promise<void> =>
      untilHangUpOr(request, (done) => {
        reply.raw.once('finish', done);
        send();
      });
    (typeof payload === 'string' ? pages : files)(clientKey(request), sendAndWait).catch((refusal: Error) => {
      void reply.removeHeader('content-disposition');
      send(refusal);
    });
  });
}
