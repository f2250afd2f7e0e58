import { join } from 'node:path';
import type { Config } from '../settings/config';
import { diskStorage } from './disk';
import { openS3Storage } from './s3';
import type { Storage } from './types';

export async function openStorage(config: Config): Promise<Storage> {
  return config.S3_URL ? openS3Storage(config.S3_URL, config) : diskStorage(join(config.DATA_DIR, 'files'));
}
