import type { Logger } from 'pino';
import type { Config } from '../settings/config';
import type { Database } from './types';

export async function openDatabase(config: Config, log: Logger, options = { migrates: true }): Promise<Database> {
  if (config.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(config.DATABASE_URL, config.DATABASE_POOL_SIZE, log, options);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(config.DATA_DIR, log, options);
}
