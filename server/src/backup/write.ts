import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { desc } from 'drizzle-orm';
import type { Logger } from 'pino';
import { loadAuthSecret } from '../auth/secret';
import { openDatabase } from '../db/open';
import { attachments } from '../db/tables/records';
import type { Database, Db } from '../db/types';
import { OperatorError } from '../operator-error';
import type { Config } from '../settings/config';
import { openStorage } from '../storage/open';
import { MANIFEST, writeArchive, type Entry, type Manifest } from './archive';
import { copyLiveDatabase } from './hot-copy';
import { newestMigration, rowPages, sequenceValues, tableNames } from './tables';

const FILES_LOOKED_FOR = 100;

type AddEntry = (entry: Entry) => Promise<void>;

const nothingAt = (place: string): OperatorError => new OperatorError(`There is no database to back up at ${place}.`);

/** Never migrated, so that a backup taken with a newer release changes nothing. */
async function openSource(config: Config, log: Logger, workFolder: string): Promise<Database> {
  if (config.DATABASE_URL) return openDatabase(config, log, { migrates: false });
  const live = join(config.DATA_DIR, 'database');
  if (!existsSync(live)) throw nothingAt(config.DATA_DIR);
  await copyLiveDatabase(live, join(workFolder, 'database'));
  return openDatabase({ ...config, DATA_DIR: workFolder }, log, { migrates: false });
}

/** Returns the keys of the newest files that the rows name. */
async function addDatabase(config: Config, tx: Db, add: AddEntry): Promise<string[]> {
  const tables = await tableNames(tx);
  if (!tables.includes('users')) throw nothingAt(config.DATABASE_URL ? 'DATABASE_URL' : config.DATA_DIR);
  const manifest: Manifest = {
    format: 1,
    madeAt: new Date().toISOString(),
    migratedTo: await newestMigration(tx),
    sequences: await sequenceValues(tx),
    authSecret: await loadAuthSecret(config),
  };
  await add({ name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) });
  for (const table of tables) {
    let page = 0;
    for await (const json of rowPages(tx, table)) {
      await add({ name: `tables/${table}/${page++}.json`, bytes: Buffer.from(json) });
    }
  }
  const newest = await tx
    .select({ key: attachments.storageKey })
    .from(attachments)
    .orderBy(desc(attachments.createdAt))
    .limit(FILES_LOOKED_FOR);
  return newest.map(({ key }) => key);
}

/** A file is stored before its row, so every row has its file here unless it has been deleted since. Counts them. */
async function addFiles(config: Config, expectedKeys: string[], add: AddEntry): Promise<number> {
  const storage = await openStorage(config, { writes: false });
  let fileCount = 0;
  let isRightPlace = expectedKeys.length === 0;
  for await (const key of storage.keys()) {
    const bytes = await storage.get(key);
    if (!bytes) continue;
    await add({ name: `files/${key}`, bytes });
    fileCount++;
    isRightPlace ||= expectedKeys.includes(key);
  }
  if (isRightPlace) return fileCount;
  const place = config.S3_URL ? 'the bucket at S3_URL' : config.DATA_DIR;
  throw new OperatorError(`This database's files are not in ${place}. Use the server's DATA_DIR and S3 settings.`);
}

/** One instant of the database, and then the files. The archive appears whole or not at all. Counts the files. */
export async function writeBackup(config: Config, log: Logger, path: string): Promise<number> {
  const workFolder = await mkdtemp(`${path}.part-`);
  const draft = join(workFolder, 'archive');
  let fileCount = 0;
  try {
    await writeArchive(draft, async (add) => {
      const source = await openSource(config, log, workFolder);
      const expectedKeys = await source.db
        .transaction((tx) => addDatabase(config, tx, add), {
          isolationLevel: 'repeatable read',
          accessMode: 'read only',
        })
        .finally(() => source.close());
      fileCount = await addFiles(config, expectedKeys, add);
    });
    await rename(draft, path);
    return fileCount;
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
}
