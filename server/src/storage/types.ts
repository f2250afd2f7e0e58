/** Keys are paths of ids that start with the owner's, so that deleting an account removes one folder. */
export interface Storage {
  /** Resolves once the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** Removes the file with this key, or every file in the folder with this key. */
  remove(key: string): Promise<void>;
}
