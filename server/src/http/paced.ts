import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

const oneChunkAtATime = new Mutex();

async function* takingTurns(source: Readable): AsyncIterable<Buffer> {
  for await (const chunk of source) {
    await oneChunkAtATime.runExclusive(() => sleep(1));
    yield chunk;
  }
}

/**
 * All paced streams together pass one chunk a millisecond, about 50 MB/s. A socket takes megabytes before it
 * pushes back, so a crowd of new readers would otherwise fill every turn of the event loop, ahead of the stamps.
 */
export const paced = (source: Readable): Readable => Readable.from(takingTurns(source), { objectMode: false });
