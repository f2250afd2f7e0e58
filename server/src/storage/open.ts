import { requireWritable } from '../data-dir';
import type { Config } from '../settings/config';
import { diskStorage } from './disk';
import { openS3Storage } from './s3';
import type { Storage } from './types';

export async function openStorage(config: Config, { writes } = { writes: true }): Promise<Storage> {
  if (config.S3_URL) return openS3Storage(config.S3_URL, config);
  if (writes) requireWritable(config.DATA_DIR);
  return diskStorage(config.DATA_DIR);
}
