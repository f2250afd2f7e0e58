import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../settings/config';
import { writeDurably } from '../storage/disk';

export const authSecretPath = (config: Config): string => join(config.DATA_DIR, 'auth-secret');

/** AUTH_SECRET, or one made at the first start and kept beside the embedded database. */
export async function loadAuthSecret(config: Config): Promise<string> {
  if (config.AUTH_SECRET) return config.AUTH_SECRET;
  const path = authSecretPath(config);
  if (!existsSync(path)) await writeDurably(path, Buffer.from(randomBytes(32).toString('hex')));
  return readFile(path, 'utf8');
}
