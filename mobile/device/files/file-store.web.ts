import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { toPrintableDataUri } from '../photos/jpeg';
import type { FileStore, StoredFile } from '../ports';
import { DOWNLOAD_LIMIT_MS, fileNameOf } from './naming';

const store = createStore('detention-pay-files', 'attachments');
const objectUrls = new Map<string, string>();

const read = async ({ id }: StoredFile): Promise<File | null> => (await get<File>(id, store)) ?? null;

async function uri(file: StoredFile): Promise<string | null> {
  const stored = objectUrls.has(file.id) ? null : await read(file);
  if (stored) objectUrls.set(file.id, URL.createObjectURL(stored));
  return objectUrls.get(file.id) ?? null;
}

async function download(url: string): Promise<string> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_LIMIT_MS) });
  return URL.createObjectURL(await response.blob());
}

export const files: FileStore = {
  async keep(file, picked) {
    // Bytes and not the picked Blob, which only points at a file that the driver may move.
    const bytes = await (await fetch(picked.uri)).arrayBuffer();
    await set(file.id, new File([bytes], fileNameOf(file), { type: file.mime }), store);
    URL.revokeObjectURL(picked.uri);
  },
  uri,
  async bytes(file) {
    const stored = await read(file);
    return stored && new Uint8Array(await stored.arrayBuffer());
  },
  ids: () => keys<string>(store),
  async printableDataUri(file, remoteUrl) {
    try {
      return await toPrintableDataUri((await uri(file)) ?? (await download(remoteUrl)));
    } catch {
      return null;
    }
  },
  async remove({ id }) {
    await del(id, store);
    URL.revokeObjectURL(objectUrls.get(id) ?? '');
    objectUrls.delete(id);
  },
  removeAll: () => clear(store),
  async clearCache() {
    for (const url of objectUrls.values()) URL.revokeObjectURL(url);
    objectUrls.clear();
  },
};
