import { join } from 'node:path';
import type { Config } from '../config';
import { diskStorage } from './disk';
import type { Storage } from './types';

export async function openStorage(config: Config): Promise<Storage> {
  return diskStorage(join(config.DATA_DIR, 'files'));
}
