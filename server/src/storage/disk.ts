import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Storage } from './types';

export function diskStorage(root: string): Storage {
  return {
    put: (key, bytes) => writeDurably(join(root, key), bytes),
    get: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (key) => rm(join(root, key), { recursive: true, force: true }),
  };
}

/** After a crash the file is either whole or absent. */
export async function writeDurably(path: string, bytes: Buffer): Promise<void> {
  const firstMade = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomUUID()}.part`;
  await writeFile(draft, bytes, { mode: 0o600, flush: true });
  await rename(draft, path);
  // Windows can't open a folder to sync it.
  if (process.platform === 'win32') return;
  for (let entry = path; entry !== dirname(firstMade ?? path); entry = dirname(entry)) {
    const folder = await open(dirname(entry), 'r');
    await folder.sync().finally(() => folder.close());
  }
}
