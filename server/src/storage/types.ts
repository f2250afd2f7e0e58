export interface OpenFile {
  sizeBytes: number;
  /** The next chunk may overwrite the last, so be done with each before asking for more. */
  chunks: AsyncIterable<Uint8Array>;
  close(): Promise<void>;
}

/** Keys are paths of ids that start with the owner's, so that deleting an account removes one folder. */
export interface Storage {
  /** Resolves once the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** For a reader who may be slow. Close it afterwards. */
  open(key: string): Promise<OpenFile | null>;
  keys(): AsyncIterable<string>;
  /** Infinity where there is no telling. */
  freeBytes(): Promise<number>;
  /** Removes the file with this key, or every file in the folder with this key. */
  remove(key: string): Promise<void>;
}
