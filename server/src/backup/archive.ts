import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { z } from 'zod';

/** An archive is a .tar.gz of the manifest, then `tables/<table>/<page>.json`, then `files/<key>`. */
export const MANIFEST = 'manifest.json';

export const manifestSchema = z.object({
  format: z.literal(1),
  madeAt: z.string(),
  /** The time stamp of the newest migration that the tables had been through. */
  migratedTo: z.number(),
  /** The last value of each that has given one. */
  sequences: z.record(z.string(), z.string()),
  authSecret: z.string(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Entry {
  name: string;
  bytes: Buffer;
}

/** `fill` adds the entries one at a time, so memory never holds more than one. */
export async function writeArchive(
  path: string,
  fill: (add: (entry: Entry) => Promise<void>) => Promise<void>,
): Promise<void> {
  const tar = pack();
  // Most of it is photos, which more effort would not shrink.
  const written = pipeline(tar, createGzip({ level: 1 }), createWriteStream(path, { mode: 0o600, flush: true }));
  const filled = fill(
    ({ name, bytes }) =>
      new Promise((resolve, reject) => {
        tar.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject);
      }),
  ).then(
    () => tar.finalize(),
    (error: Error) => tar.destroy(error),
  );
  await written.finally(() => filled);
}

/** Fails, at the latest after the last entry, if the archive is cut short or changed. */
export async function* readArchive(path: string): AsyncIterable<Entry> {
  const tar = extract();
  const read = pipeline(createReadStream(path), createGunzip(), tar);
  // The loop meets the same error first.
  read.catch(() => undefined);
  for await (const entry of tar) {
    const bytes = await buffer(entry);
    if (entry.header.type === 'file') yield { name: entry.header.name, bytes };
  }
  await read;
}
