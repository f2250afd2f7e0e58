import type { Readable } from 'node:stream';

/** Keys are paths of ids that start with the owner's, so that deleting an account removes one folder. */
export interface Storage {
  /** Resolves once the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** For a reader who may be slow. Read the stream to its end, or destroy it. */
  open(key: string): Promise<{ stream: Readable; sizeBytes: number } | null>;
  keys(): AsyncIterable<string>;
  /** Infinity where there is no telling. */
  freeBytes(): Promise<number>;
  /** Removes the file with this key, or every file in the folder with this key. */
  remove(key: string): Promise<void>;
}
