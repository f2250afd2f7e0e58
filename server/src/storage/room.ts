import { MINUTE_MS } from '@detention/core';
import type { Context } from '../context';
import type { Job } from '../jobs';

export const MEGABYTE = 2 ** 20;

/** False while the free space is down to what is kept back for stamps and invoices. */
export async function hasRoomForUploads({ storage, config }: Context): Promise<boolean> {
  return (await storage.freeBytes()) >= config.MIN_FREE_MB * MEGABYTE;
}

export function roomWarningJob(context: Context): Job {
  return {
    name: 'free space',
    everyMs: MINUTE_MS,
    async run() {
      if (await hasRoomForUploads(context)) return;
      context.log.warn(`uploads are paused: the disk of DATA_DIR has under ${context.config.MIN_FREE_MB} MB free`);
    },
  };
}
