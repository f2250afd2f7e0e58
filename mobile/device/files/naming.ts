import { SECOND_MS } from '@detention/core';
import type { StoredFile } from '../ports';

/** An invoice with a link in place of a photo is better than no invoice. */
export const DOWNLOAD_LIMIT_MS = 10 * SECOND_MS;

const EXTENSIONS: Record<StoredFile['mime'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export function fileNameOf({ id, mime }: StoredFile): string {
  return `${id}.${EXTENSIONS[mime]}`;
}

export const idInFileName = (name: string): string => name.replace(/\.\w+$/, '');
