import { Directory, File, Paths } from 'expo-file-system';
import { reportError } from '../crash-reports';
import { toPrintableDataUri } from '../photos/jpeg';
import type { FileStore, StoredFile } from '../ports';
import { DOWNLOAD_LIMIT_MS, fileNameOf, idInFileName } from './naming';

// Worked out on each use, since iOS moves the app's folder at every update.
const folder = (): Directory => new Directory(Paths.document, 'attachments');
const placeOf = (file: StoredFile): File => new File(folder(), fileNameOf(file));

function localUri(file: StoredFile): string | null {
  const place = placeOf(file);
  return place.exists ? place.uri : null;
}

async function download(file: StoredFile, url: string): Promise<string> {
  const cached = new File(Paths.cache, fileNameOf(file));
  await File.downloadFileAsync(url, cached, { idempotent: true, signal: AbortSignal.timeout(DOWNLOAD_LIMIT_MS) });
  return cached.uri;
}

export const files: FileStore = {
  async keep(file, picked) {
    folder().create({ intermediates: true, idempotent: true });
    await new File(picked.uri).copy(placeOf(file), { overwrite: true });
  },
  uri: async (file) => localUri(file),
  bytes: async (file) => (placeOf(file).exists ? placeOf(file).bytes() : null),
  ids: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => idInFileName(name))
      : [],
  async printableDataUri(file, remoteUrl) {
    try {
      return await toPrintableDataUri(localUri(file) ?? (await download(file, remoteUrl)));
    } catch {
      return null;
    }
  },
  async remove(file) {
    const place = placeOf(file);
    if (place.exists) place.delete();
  },
  async removeAll() {
    if (folder().exists) folder().delete();
  },
  async clearCache() {
    for (const entry of new Directory(Paths.cache).list()) {
      // The system and other libraries keep files here too. One that won't go must not spare the rest.
      try {
        entry.delete();
      } catch (error) {
        reportError(error);
      }
    }
  },
};
