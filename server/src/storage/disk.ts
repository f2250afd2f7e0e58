import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { freeBytesAt } from '../data-dir';
import type { Storage } from './types';

const DRAFT = '.part';
const CHUNK_BYTES = 64 * 1024;

export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** The files below a folder that may be changing, as paths with forward slashes. */
export async function* filesBelow(root: string, folder = ''): AsyncIterable<string> {
  for (const entry of (await readdir(join(root, folder), { withFileTypes: true }).catch(nullIfMissing)) ?? []) {
    if (entry.isDirectory()) yield* filesBelow(root, `${folder}${entry.name}/`);
    else yield folder + entry.name;
  }
}

/** One buffer serves the whole file. A new one for each chunk costs a full garbage collection every 20 MB. */
async function* chunksOf(file: FileHandle): AsyncIterable<Uint8Array> {
  const buffer = Buffer.alloc(CHUNK_BYTES);
  for (;;) {
    const { bytesRead } = await file.read(buffer);
    if (bytesRead === 0) return;
    yield buffer.subarray(0, bytesRead);
  }
}

export function diskStorage(dataDir: string): Storage {
  const root = join(dataDir, 'files');
  return {
    put: (key, bytes) => writeDurably(join(root, key), bytes),
    get: (key) => readFile(join(root, key)).catch(nullIfMissing),
    async open(key) {
      const file = await open(join(root, key)).catch(nullIfMissing);
      return file && { sizeBytes: (await file.stat()).size, chunks: chunksOf(file), close: () => file.close() };
    },
    async *keys() {
      for await (const key of filesBelow(root)) if (!key.endsWith(DRAFT)) yield key;
    },
    freeBytes: async () => freeBytesAt(existsSync(root) ? root : dataDir),
    async remove(key) {
      const folder = dirname(join(root, key));
      // With the drafts that a crash left of it.
      const drafts = ((await readdir(folder).catch(nullIfMissing)) ?? []).filter(
        (name) => name.startsWith(`${basename(key)}.`) && name.endsWith(DRAFT),
      );
      for (const name of [basename(key), ...drafts]) await rm(join(folder, name), { recursive: true, force: true });
    },
  };
}

/** After a crash the file is either whole or absent. */
export async function writeDurably(path: string, bytes: Buffer): Promise<void> {
  const firstMade = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomUUID()}${DRAFT}`;
  try {
    await writeFile(draft, bytes, { mode: 0o600, flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  // Windows can't open a folder to sync it.
  if (process.platform === 'win32') return;
  for (let entry = path; entry !== dirname(firstMade ?? path); entry = dirname(entry)) {
    const folder = await open(dirname(entry), 'r');
    await folder.sync().finally(() => folder.close());
  }
}
