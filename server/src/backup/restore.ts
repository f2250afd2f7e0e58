import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { authSecretPath } from '../auth/secret';
import { openDatabase } from '../db/open';
import type { Db } from '../db/types';
import { OperatorError } from '../operator-error';
import type { Config } from '../settings/config';
import { writeDurably } from '../storage/disk';
import { openStorage } from '../storage/open';
import type { Storage } from '../storage/types';
import { MANIFEST, manifestSchema, readArchive, type Manifest } from './archive';
import { holdMail } from './mail-hold';
import { applyMigrations, insertPage, knownMigrations, setSequences, tableNames, withoutForeignKeys } from './tables';

const TABLE_PAGE = /^tables\/([^/]+)\/\d+\.json$/;
/** No part may be "..", or a name could reach out of the storage. */
const STORED_FILE = /^files\/((?:(?!\.\.\/)[^/\\]+\/)*(?!\.\.$)[^/\\]+)$/;

/** Reads it to the end, so that a damaged archive is refused before anything is written. */
async function checkArchive(path: string): Promise<Manifest> {
  let manifest: unknown;
  try {
    for await (const { name, bytes } of readArchive(path)) {
      if (name === MANIFEST) manifest = JSON.parse(bytes.toString());
      else if (!TABLE_PAGE.test(name) && !STORED_FILE.test(name)) throw new Error(`it holds ${JSON.stringify(name)}`);
    }
  } catch (error) {
    throw new OperatorError(`${path} is damaged, or is not a backup: ${(error as Error).message}.`);
  }
  if (!manifest) throw new OperatorError(`${path} is not a backup: it has no ${MANIFEST}.`);
  const { data } = manifestSchema.safeParse(manifest);
  if (data && knownMigrations().some(({ folderMillis }) => folderMillis === data.migratedTo)) return data;
  throw new OperatorError(`${path} was made by a newer release. Upgrade, and then restore it.`);
}

/** The rows go into the tables as they were then, and take the same migrations as a database that was upgraded. */
async function load(tx: Db, storage: Storage, path: string, { migratedTo, sequences }: Manifest): Promise<void> {
  const migrations = knownMigrations();
  const applied = migrations.findIndex(({ folderMillis }) => folderMillis === migratedTo) + 1;
  await applyMigrations(tx, migrations.slice(0, applied));
  const tables = await tableNames(tx);
  await withoutForeignKeys(tx, async () => {
    // A migration may have added rows, which the archive holds too.
    for (const table of tables) await tx.execute(sql`delete from ${sql.identifier(table)}`);
    for await (const { name, bytes } of readArchive(path)) {
      const [table, key] = [TABLE_PAGE.exec(name)?.[1], STORED_FILE.exec(name)?.[1]];
      if (table && !tables.includes(table)) {
        throw new OperatorError(`The backup holds the table "${table}", which is not one of this server's.`);
      }
      if (table) await insertPage(tx, table, bytes.toString());
      if (key) await storage.put(key, bytes);
    }
  });
  await setSequences(tx, sequences);
  await applyMigrations(tx, migrations.slice(applied));
}

/** Only into an empty database, which stays empty if it fails: a restore never destroys anything. */
export async function restoreBackup(config: Config, log: Logger, path: string): Promise<Manifest> {
  const manifest = await checkArchive(path);
  const storage = await openStorage(config);
  const target = await openDatabase(config, log, { migrates: false });
  try {
    await target.db.transaction(async (tx) => {
      if ((await tableNames(tx)).length > 0) {
        const remedy = config.DATABASE_URL ? 'DATABASE_URL to a new database' : 'DATA_DIR to a new folder';
        throw new OperatorError(`This database is already in use, and a restore replaces nothing. Set ${remedy}.`);
      }
      await load(tx, storage, path, manifest);
      await holdMail(tx);
      if (config.AUTH_SECRET !== manifest.authSecret) {
        await writeDurably(authSecretPath(config), Buffer.from(manifest.authSecret));
      }
    });
    await target.db.execute(sql`analyze`);
  } finally {
    await target.close();
  }
  return manifest;
}
